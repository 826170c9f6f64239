import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { builtCommand } from '../../scripts/serverProcess';
import { demoExclusions, leieFile } from '../../server/demo/standIns/leieSample';
import { emptyDatabase, scratchFolder } from '../support/demoTemplate';

test('exclusions import loads a list, and refuses one with only its header', async () => {
  const env = { ...process.env, DATABASE_URL: await emptyDatabase() };
  const file = join(scratchFolder(), 'UPDATED.csv');
  const run = (rows) => {
    writeFileSync(file, leieFile(rows));
    return spawnSync(process.execPath, [...builtCommand.slice(1), 'exclusions', 'import', file], {
      env,
      encoding: 'utf8',
    });
  };
  expect(run(demoExclusions)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Loaded 3 rows'),
    stderr: expect.stringContaining('monthly supplement'),
  });
  expect(run([])).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^The file has 0 rows.*\n$/),
  });
});
