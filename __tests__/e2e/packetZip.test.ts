import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { button, expect, inspect, shown, test } from '../support/browser';
import { applyTo, postJob } from '../support/hiring';

test('a packet downloads as one ZIP, and a refusal says why', async ({ api, open }) => {
  const posting = await postJob(await api('facility@example.com'));
  const { id } = await applyTo(await api('radiologist@example.com'), posting);
  const page = await open('facility@example.com', `/applications/${id}/packet`);
  const arriving = page.waitForEvent('download');
  await button(page, 'Download all as a ZIP').click();
  const download = await arriving;
  expect(download.suggestedFilename()).toBe('Packet Dana Testwell MD.zip');
  expect(Object.keys(unzipSync(await readFile(await download.path())))).toEqual(
    expect.arrayContaining(['00 Cover sheet.pdf', 'CV.pdf']),
  );
  await inspect(page, 'packet-zip');

  const detail = 'Too many packet downloads. Try again in 5 minutes.';
  const json = { type: 'about:blank', title: 'Too Many Requests', status: 429, detail };
  await page.route('**/packet/zip', (route) => route.fulfill({ status: 429, json }));
  await button(page, 'Download all as a ZIP').press('Enter');
  await expect(shown(page, detail)).toBeVisible();
});
