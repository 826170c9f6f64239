import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sideProcess } from '../../server/files/sideProcess';
import { scratchFolder } from '../support/demoTemplate';

test('a child process that crashes or hangs fails its own file alone, and an idle one ends', async () => {
  const script = join(scratchFolder(), 'child.mjs');
  writeFileSync(
    script,
    `process.on('message', ({ does }) => {
      if (does === 'crash') process.exit(3);
      if (does === 'answer') process.send(process.pid);
    });`,
  );
  const ask = sideProcess<{ does: string }, number>('child', pathToFileURL(script).href);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());

  await expect(ask({ does: 'crash' })).rejects.toThrow('ended with 3');
  const hung = ask({ does: 'nothing' }).catch((error) => error.message);
  const next = ask({ does: 'answer' });
  await vi.advanceTimersByTimeAsync(120_000);
  expect(await hung).toContain('ended with SIGKILL');
  const pid = await next;

  await vi.advanceTimersByTimeAsync(30_000);
  vi.useRealTimers();
  await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow('ESRCH'), 10_000);
});
