import { button, expect, field, inspect, shown, test } from '../../support/browser';
import { mondayNextMonth } from '../../support/hiring';
import { fillLocum, publish, unfoldDetails } from '../../support/postingForm';
import { samplePdf } from '../../support/sampleFiles';

test('Acceptance check 4: a radiologist sees exactly $300/hour, and the PDF opens', async ({
  open,
  api,
}) => {
  const client = await api('facility@example.com');
  const facility = await open('facility@example.com', '/post');
  await fillLocum(facility, '300', await mondayNextMonth(client));
  await unfoldDetails(facility);

  async function choose(name: string, buffer: Buffer) {
    const chooser = facility.waitForEvent('filechooser');
    await button(facility, 'Choose a file').click();
    await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer });
  }
  await choose('Notes.pdf', Buffer.from('Only text, under the name of a PDF.'));
  await expect(facility.getByRole('alert')).toContainText('not a PDF');
  await choose('Night Cover (v2).pdf', await samplePdf('Overnight neuroradiology, in full'));
  await expect(button(facility, /^Night Cover \(v2\)\.pdf/)).toBeVisible();
  await field(facility, 'Link').fill('example.org/job');
  await inspect(facility, 'post-with-file');
  const posting = await publish(facility, client);
  expect(posting.attachmentUrl).toBe('https://example.org/job');

  const radiologist = await open('radiologist@example.com', `/jobs/${posting.id}`);
  await expect(radiologist.getByTestId('rate').filter({ visible: true })).toHaveText('$300/hour');
  await expect(shown(radiologist, 'Opens example.org')).toBeVisible();
  await button(radiologist, /^Night Cover \(v2\)\.pdf/).click();
  await expect(radiologist.getByTestId('pdf page')).toContainText(
    'Overnight neuroradiology, in full',
  );
});
