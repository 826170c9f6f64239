import { spawnSync } from 'node:child_process';
import { utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { builtCommand } from '../../scripts/serverProcess';
import { demoExclusions, leieFile } from '../../server/demo/standIns/leieSample';
import { emptyDatabase, scratchFolder } from '../support/demoTemplate';

test('exclusions import refuses a list that is empty or old, and a short one unless told', async () => {
  const env = { ...process.env, DATABASE_URL: await emptyDatabase() };
  const file = join(scratchFolder(), 'UPDATED.csv');
  const run = (rows, flags: string[] = [], ageDays = 0) => {
    writeFileSync(file, leieFile(rows));
    utimesSync(file, new Date(), new Date(Date.now() - ageDays * 86_400_000));
    return spawnSync(
      process.execPath,
      [...builtCommand.slice(1), 'exclusions', 'import', file, ...flags],
      {
        env,
        encoding: 'utf8',
      },
    );
  };
  const allowShorter = ['--allow-shorter'];
  expect(run(demoExclusions)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/has 3 rows.*monthly supplement.*--allow-shorter/),
  });
  expect(run(demoExclusions, allowShorter, 150)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('over 45 days ago'),
  });
  expect(run(demoExclusions, allowShorter)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Loaded 3 rows'),
  });
  expect(run([], allowShorter)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^The file has 0 rows.*\n$/),
  });
});
