import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startServerProcess } from '../../scripts/serverProcess';
import { test as base, button, expect, field, shown } from '../support/browser';
import { copyOfDemo } from '../support/demoTemplate';
import { applyTo, postJob } from '../support/hiring';
import { samplePdf } from '../support/sampleFiles';
import { say } from '../support/socket';

const test = base.extend<{ checkout: string }>({
  // Metro follows no link out of its project, so the copy gets hard links, on the same disk.
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async checkout({}, use, { outputDir }) {
    const folder = join(outputDir, 'checkout');
    execFileSync('git', ['checkout-index', '--all', `--prefix=${folder}/`]);
    execFileSync('cp', ['-al', 'node_modules', folder]);
    await use(folder);
    rmSync(folder, { recursive: true });
  },

  async demo({ checkout }, use) {
    const { data, databaseUrl } = await copyOfDemo();
    const options = ['--port=0', `--data=${data}`, `--database-url=${databaseUrl}`];
    // What npm runs. Its shell would not pass on the signal to stop.
    const command = ['env', '-C', checkout, 'node_modules/.bin/tsx', 'scripts/dev.ts'];
    const dev = await startServerProcess([...command, ...options]);
    await use(dev);
    await dev.stop();
  },
});

test('npm run dev reloads the app and the server, and carries the socket and files', async ({
  checkout,
  api,
  open,
}) => {
  function edit(file: string, from: string, to: string) {
    const source = readFileSync(join(checkout, file), 'utf8');
    expect(source).toContain(from);
    writeFileSync(join(checkout, file), source.replace(from, to));
  }
  const facility = await api('facility@example.com');
  const radiologist = await api('radiologist@example.com');
  const { conversationId } = await applyTo(radiologist, await postJob(facility));
  const slowly = { timeout: 300_000 };
  const page = await open('facility@example.com', '/privacy');
  await page.goto(`/messages/${conversationId}`, slowly);

  const chooser = page.waitForEvent('filechooser', slowly);
  await button(page, 'Attach a file').click(slowly);
  const buffer = await samplePdf('Nights in May');
  await (await chooser).setFiles({ name: 'Rota.pdf', mimeType: '', buffer });
  await expect(button(page, 'Remove Rota.pdf')).toBeVisible();
  await field(page, 'Message').fill('Typed before the change');

  edit('src/components/chat/ComposerButtons.tsx', 'Attach a file', 'Attach anything');
  await expect(button(page, 'Attach anything')).toBeVisible(slowly);
  await expect(field(page, 'Message')).toHaveValue('Typed before the change');

  edit('server/platform/http/webApp.ts', 'There is no such route.', 'The server has changed.');
  const refusal = async () => (await facility.call('GET', '/none').catch(() => {}))?.body.detail;
  await expect.poll(refusal, slowly).toContain('The server has changed.');

  await say(radiologist, conversationId, 'Sent after the restart');
  await expect(shown(page, 'Sent after the restart')).toBeVisible(slowly);
  await button(page, 'Send').click();
  await button(page, /^(?!Remove).*Rota\.pdf/).click();
  await expect(page.getByText('Nights in May')).toBeAttached(slowly);
});
