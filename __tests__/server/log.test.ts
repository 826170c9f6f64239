import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../../server/platform/log';
import { emptyDatabase } from '../support/demoTemplate';

test('no line of what a user wrote reaches the log with an error, and its frames do', async () => {
  const db = drizzle(await emptyDatabase());
  onTestFinished(() => db.$client.end());
  const text = 'SECRET "SECRET" Meet me\n    at SECRET (the clinic:1:1)\nSECRET';
  for (const [fail, cause] of [
    [() => db.execute(sql`select ${text}::text, 1 / 0`), 'division by zero'],
    [() => db.execute(sql`select ${text}::uuid`), 'invalid input syntax for type uuid'],
    [async () => JSON.parse(text), 'is not valid JSON'],
  ] as const) {
    let line = '';
    const log = createLog('error', { write: (written) => void (line += written) });
    await fail().catch((error) => log.error({ err: error }, 'It failed'));
    expect(line).not.toContain('SECRET');
    expect(JSON.parse(line).err).toMatchObject({
      message: expect.stringContaining(cause),
      stack: expect.stringMatching(/^ {4}at /),
    });
  }
});
