import { expect, onTestFinished, test } from 'vitest';
import { builtCommand, startServerProcess } from '../../scripts/serverProcess';
import { backstage, facilityToken } from '../support/backstage';
import { Client } from '../support/client';
import { emptyDatabase, scratchFolder } from '../support/demoTemplate';
import { serveSettings, startMailServer } from '../support/realService';

// Well short of the 30 seconds after which a silent mail server is given up on.
const soon = { timeout: 12_000 };

test("a recipient that hangs holds up neither the next person's code nor other mail", async () => {
  const [mail, databaseUrl] = [await startMailServer(), await emptyDatabase()];
  const token = await backstage(databaseUrl, (ctx) => facilityToken(ctx, 'hiring@example.com'));
  const server = await startServerProcess([...builtCommand, 'serve'], {
    ...serveSettings,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.url,
    FILES_DIR: scratchFolder(),
  });
  onTestFinished(() => server.stop('SIGKILL').then(mail.stop));

  const ways = {
    code: (email) => new Client(server.url).post('/auth/code', { email }),
    invitation: (email) =>
      new Client(server.url, token).post('/team/invitations', { emails: [email] }),
  };
  for (const [name, send] of Object.entries(ways)) {
    const [slow, next] = [`slow.${name}@example.com`, `next.${name}@example.com`];
    mail.answers.set(slow, 'hangs');
    await send(slow);
    await expect.poll(() => mail.triesFor(slow), soon).toBe(1);
    await send(next);
    await expect.poll(() => mail.received.map(({ to }) => to), soon).toContain(next);
  }
});
