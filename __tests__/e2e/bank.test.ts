import { readFileSync } from 'node:fs';
import { validate } from 'achkit';
import pg from 'pg';
import {
  bankAccount,
  confirmedWork,
  entriesIn,
  invoicesFor,
  pay,
  returnFile,
  skipMonths,
} from '../support/billing';
import { expectToast, card } from '../support/billingScreens';
import { button, expect, field, inspect, openTab, shown, test } from '../support/browser';
import { hire, jobsByType, skipDays } from '../support/hiring';
import { pdfText } from '../support/pdf';
import { samplePdf } from '../support/sampleFiles';
import { startWork } from '../support/work';

async function makeAndDownload(page) {
  await page.getByRole('radio', { name: /^Due/ }).click();
  await button(page, 'Make bank file').click();
  await button(page, 'Make file').click();
  const saved = page.waitForEvent('download');
  await card(page, 'bank file', 'Not downloaded')
    .getByRole('button', { name: /^Download/ })
    .click();
  const download = await saved;
  expect(download.suggestedFilename()).toMatch(/^payouts-.*\.ach$/);
  const content = readFileSync(await download.path(), 'utf8');
  expect(validate(content).errors).toEqual([]);
  return entriesIn(content);
}

async function importFile(page, name: string, content: string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import returns').click();
  await (await chooser).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}

test('the operator sends a payout, voids its file, and mends its return', async ({ open, api }) => {
  const operator = await open('operator@example.com', '/bank');
  await expect(card(operator, 'payout', '$5,329.00')).toContainText(/\$5,329\.00.*Omar Sampleton/);
  await inspect(operator, 'bank-due');
  await makeAndDownload(operator);
  await card(operator, 'bank file', '$5,329.00').getByRole('button', { name: /^Void/ }).click();
  await button(operator, 'Void file').click();
  await expectToast(operator, /^File voided/);
  const [entry] = await makeAndDownload(operator);
  expect(entry).toMatchObject({ amountCents: 532_900 });
  await inspect(operator, 'bank-files');

  await importFile(operator, 'statement.csv', 'date,amount\n');
  await expect(operator.getByRole('alert')).toContainText('This is not a NACHA file');
  await button(operator, 'Done').click();
  await importFile(operator, 'RETURN.ACH', returnFile([{ ...entry!, code: 'R02' }]));
  await expect(shown(operator, /The account is closed\. The payout failed/)).toBeVisible();
  await inspect(operator, 'bank-import');
  await button(operator, 'Done').click();

  const radiologist = await open('radiologist2@example.com', '/payouts');
  await expect(card(radiologist, 'earning', '$5,329.00')).toContainText(
    /Failed.*The account is closed/,
  );
  await inspect(radiologist, 'payouts-failed');
  await button(radiologist, 'Fix bank details').click();
  await expect(radiologist).toHaveURL(/bank-details/);

  // He deletes his account instead, so the operator writes to him and enters the new details.
  await (await api('radiologist2@example.com')).delete('/me');
  await operator.getByRole('radio', { name: /^Held/ }).click();
  await expect(card(operator, 'payout', '$5,329.00')).toContainText(
    'Write to radiologist2@example.com',
  );
  await inspect(operator, 'bank-held');
  await button(operator, 'Enter bank details').click();
  await field(operator, 'Account holder').fill(bankAccount.holderName);
  await field(operator, 'Routing number').fill(bankAccount.routingNumber);
  await button(operator, 'Close').click();
  await button(operator, 'Enter bank details').click();
  await field(operator, 'Account number').fill(bankAccount.accountNumber);
  await button(operator, 'Save bank details').click();
  await expectToast(operator, /^Bank details saved/);
  expect(await makeAndDownload(operator)).toMatchObject([
    { amountCents: 532_900, accountNumber: bankAccount.accountNumber },
  ]);
});

test('the operator takes a payment back, and voids a cancelled placement', async ({
  open,
  api,
}) => {
  const member = await api('facility@example.com');
  const { agreement } = await hire(
    member,
    await api('radiologist@example.com'),
    jobsByType.permanent,
  );
  const facility = await open('facility@example.com', `/agreements/${agreement.id}`);
  await button(facility, 'Cancel agreement').click();
  await field(facility, 'Reason (optional)').fill('Plans changed.');
  await button(facility, 'Cancel it').click();
  await expect(shown(facility, /cancelled this agreement on .* Plans changed/)).toBeVisible();

  const operator = await open('operator@example.com', '/cases');
  const waiting = button(operator, /^Cancelled placements.*1 waiting/);
  await waiting.waitFor();
  await inspect(operator, 'cases');
  await waiting.click();
  await expect(card(operator, 'invoice', '$75,000.00')).toContainText(/\$75,000\.00Under review/);
  await inspect(operator, 'cancelled-placements');
  await card(operator, 'invoice', '$75,000.00').click();
  await expect(operator.getByTestId('cancellation')).toContainText('Plans changed.');
  await inspect(operator, 'placement-review');
  await button(operator, 'Void invoice').click();
  await button(operator, 'Confirm').click();
  await expect(shown(operator, 'Nothing is due on this invoice.')).toBeVisible();
  expect(await invoicesFor(member, agreement)).toMatchObject([{ status: 'void' }]);
  await button(operator, 'Back').click();
  await expect(shown(operator, 'Nothing to decide')).toBeVisible();

  await button(operator, 'Back').click();
  await openTab(operator, 'Billing');
  await operator.getByRole('radio', { name: 'Paid' }).click();
  await button(operator, /^\$6,128\.35/).click();
  await button(operator, 'Take back the payment of $6,128.35').click();
  await button(operator, 'Take back').click();
  await expect(button(operator, 'Record a payment')).toBeVisible();

  await skipDays(member, 31);
  await operator.reload();
  await expect(card(operator, 'invoice', '$6,128.35')).toContainText('Overdue');
});

test('after a restore the operator marks what was sent, and is warned of an old list', async ({
  open,
  api,
  demo,
}) => {
  const client = await api('operator@example.com');
  const database = new pg.Client(demo.databaseUrl);
  await database.connect();
  await database.query(`update installation set value = 'another' where key = 'database identity'`);
  await skipDays(client, 0.01);
  await database.query(
    `update exclusion_list set published_at = published_at - interval '150 days'`,
  );
  await database.end();

  const operator = await open('operator@example.com', '/bank');
  await expect(shown(operator, /^The database was restored/)).toBeVisible();
  await expect(button(operator, 'Make bank file')).toBeHidden();
  await inspect(operator, 'bank-restored');
  const check = operator.getByTestId('restore check');
  await button(operator, /^Mark as sent: Omar/).click();
  await expect(check).toContainText('1 payout marked$5,329.00');
  await operator.getByRole('radio', { name: 'Marked (1)' }).click();
  await button(operator, /^Undo: Omar/).waitFor();
  await inspect(operator, 'bank-marked');
  await button(operator, /^Undo: Omar/).click();
  await operator.getByRole('radio', { name: 'Due (1)' }).click();
  await button(operator, /^Mark as sent: Omar/).click();
  await expect(check).toContainText('1 payout marked');

  await button(operator, 'Finish the check').click();
  await button(operator, 'Resume bank files').click();
  await expect(shown(operator, /^Payouts went out since the backup/).first()).toBeVisible();
  await inspect(operator, 'bank-restore-check');
  await field(operator, 'Last trace number').fill('99999999 0000042');
  await button(operator, 'Resume bank files').click();
  await expectToast(operator, /^Check finished/);
  await expect(check).toBeHidden();
  await expect(shown(operator, 'No payouts are due')).toBeVisible();

  await openTab(operator, 'Queue');
  await expect(shown(operator, /^The exclusion list dates from/)).toBeVisible();
  await inspect(operator, 'queue-old-list');
  const radiologist = await open('radiologist2@example.com', '/payouts');
  await expect(card(radiologist, 'earning', '$5,329.00')).toContainText('Sent to your bank');
});

async function download(page, name: string | RegExp) {
  const saved = page.waitForEvent('download');
  await button(page, name).click();
  return readFileSync(await (await saved).path());
}

test('a company is paid by a file that was voided in error, and its year adds up', async ({
  open,
  api,
}) => {
  const radiologist = await open('radiologist@example.com', '/account');
  await button(radiologist, /^Paid as/).click();
  await field(radiologist, "Company's legal name (optional)").fill('Night Reads, PLLC');
  await button(radiologist, 'Save').click();
  await expect(shown(radiologist, 'W-9 of Night Reads, PLLC')).toBeVisible();
  const chooser = radiologist.waitForEvent('filechooser');
  await button(radiologist, 'Choose a file').first().click();
  await (await chooser).setFiles({ name: 'W-9.pdf', mimeType: '', buffer: await samplePdf() });
  await expectToast(radiologist, 'W-9 saved');
  await button(radiologist, 'Back').click();
  await button(radiologist, /^Bank details/).click();
  async function enterDetails(page, { routingNumber, accountNumber }) {
    await button(page, 'Change bank details').click();
    await field(page, 'Account holder').fill('Night Reads');
    await field(page, 'Routing number').fill(routingNumber);
    await field(page, 'Account number').fill(accountNumber);
  }
  await enterDetails(radiologist, bankAccount);
  await radiologist.getByRole('switch', { name: 'Business account' }).click();
  await inspect(radiologist, 'business-account');
  await button(radiologist, 'Save').click();
  await expect(shown(radiologist, 'Business checking ending in 6789')).toBeVisible();

  const [member, reader, client] = await Promise.all(
    ['facility', 'radiologist', 'operator'].map((name) => api(`${name}@example.com`)),
  );
  const agreement = await startWork(member, reader);
  await confirmedWork(member, reader, agreement, { hours: 10 });
  await skipMonths(client);
  await pay(client, (await invoicesFor(member, agreement))[0]);
  const file = await client.post('/bank/files');
  await skipDays(client, 6);
  const operator = await open('operator@example.com', '/bank');
  await operator.getByRole('radio', { name: 'Files' }).click();
  await button(operator, `Download ${file.name}`).click();
  const entry = entriesIn(String(await download(operator, 'Download anyway')))[0]!;
  await client.post(`/bank/files/${file.id}/void`);
  await importFile(operator, 'RETURN.ACH', returnFile([{ ...entry, code: 'R02' }]));
  await button(operator, 'Open that file').waitFor();
  await inspect(operator, 'void-file-import');
  await button(operator, 'Open that file').click();
  await expect(card(operator, 'deposit', '$3,000.00')).toContainText(/In doubt.*Business account/);
  await inspect(operator, 'void-file-taken');
  await button(operator, /^It was not paid:/).click();
  await button(operator, 'Count as not paid').click();
  await button(operator, /^It was paid after all: \$3,000\.00/).click();
  await button(operator, 'Count as paid').click();
  await expect(card(operator, 'deposit', '$3,000.00')).toContainText('Sent');

  await button(operator, 'Back').click();
  await button(operator, /^Yearly totals/).click();
  await expect(card(operator, 'yearly total', 'Night Reads')).toContainText('$3,000.00W-9 on file');
  await inspect(operator, 'yearly-totals');
  expect(String(await download(operator, 'Download CSV'))).toMatch(
    /"Night Reads, PLLC".*3000\.00,On file/,
  );
  await radiologist.goto(new URL('/account/paid-as', radiologist.url()).href);
  const statement = new RegExp(`^Statement for ${file.effectiveOn.slice(0, 4)}`);
  expect(await pdfText(await download(radiologist, statement))).toMatch(
    /Paid to Night Reads, PLLC.*\$3,000\.00/,
  );
  await inspect(radiologist, 'paid-as');

  const returned = await open('radiologist2@example.com', '/account/bank-details');
  await enterDetails(returned, entry);
  await button(returned, 'Save').click();
  await button(returned, 'It works again').waitFor();
  await inspect(returned, 'same-account');
  await button(returned, 'It works again').click();
  await expectToast(returned, 'Bank details saved');
});
