import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { readCompanyName } from '../../server/billing/tax/companies';
import { readFileBytes } from '../../server/files/files';
import {
  bankAccount,
  confirmedWork,
  entriesIn,
  pay,
  returnFile,
  skipMonths,
} from '../support/billing';
import type { Client } from '../support/client';
import { dayFromNow, hire, jobsByType } from '../support/hiring';
import { pdfText } from '../support/pdf';
import { upload } from '../support/sampleFiles';
import { useTestServer } from '../support/testServer';
import { startWork } from '../support/work';

const server = useTestServer();
const companyName = '=Night Reads, PLLC';

async function sendW9(radiologist: Client, more = {}) {
  const { fileRef } = await upload(radiologist);
  await radiologist.put('/me/w9', { fileRef, ...more });
  return fileRef;
}

const statusOf = async (client: Client, fileRef) =>
  (await client.call('GET', `/files/${fileRef}`)).status;

test('a company stands in new agreements, and not in earlier or permanent ones', async () => {
  const { facility } = server;
  const radiologist = await server.newRadiologist();
  const parties = async ({ agreement }) =>
    (await facility.get(`/agreements/${agreement.id}`)).clauses[0].text;
  const earlier = await hire(facility, radiologist);
  await expect(radiologist.put('/me/paid-as', { companyName: '夜 LLC' })).rejects.toThrow(
    /400.*cannot show 夜/,
  );
  await radiologist.put('/me/paid-as', { companyName });
  const later = await hire(facility, radiologist);
  expect(await parties(later)).toContain(`works through ${companyName}`);
  expect(await parties(earlier)).not.toContain(companyName);
  expect(await parties(await hire(facility, radiologist, jobsByType.permanent))).not.toContain(
    companyName,
  );

  const fileRef = await sendW9(radiologist);
  await radiologist.delete('/me');
  expect(await parties(later)).not.toContain(companyName);
  await server.ctx.jobs.drain();
  await expect(readFileBytes(server.ctx, fileRef)).rejects.toThrow();
});

test('totals follow the year of the deposit and the payee, and a W-9 outlives its account', async () => {
  const { operator } = server;
  const year = Number((await dayFromNow(operator, 0)).slice(0, 4)) + 1;
  await operator.post('/bank/files');
  await operator.post('/demo/clock', { now: `${year}-10-05T17:00:00Z` });
  const facility = await server.newFacility();
  const radiologist = await server.newRadiologist({ fullName: 'Zoë Reader' });
  await radiologist.put('/me/payout-details', bankAccount);
  async function earn(hours: number) {
    const agreement = await startWork(facility, radiologist, { rateCents: 30_001 });
    await confirmedWork(facility, radiologist, agreement, { hours });
    await skipMonths(operator);
    await pay(operator, (await facility.all('/invoices'))[0]);
    return operator.post('/bank/files');
  }
  const csvOf = async (one: number) =>
    parse(String((await operator.call('GET', `/bank/yearly-totals/csv?year=${one}`)).body), {
      columns: true,
      bom: true,
    });

  await earn(1);
  await radiologist.put('/me/paid-as', { companyName });
  const [replaced, fileRef] = [await sendW9(radiologist), await sendW9(radiologist)];
  await earn(2.5);
  const january = await earn(4);
  expect(await csvOf(year)).toMatchObject([
    { Payee: `'${companyName}`, Kind: 'Company', 'Total paid': '750.03', 'W-9': 'On file' },
    { Payee: 'Zoë Reader', Kind: 'Person', 'Total paid': '300.01', 'W-9': 'Missing' },
  ]);
  expect((await radiologist.get('/me/tax-details')).years).toEqual([
    { year: year + 1, totalCents: 120_004 },
    { year, totalCents: 105_004 },
  ]);
  expect(
    await pdfText((await radiologist.call('GET', `/earnings/statement?year=${year}`)).body),
  ).toMatch(
    /\$1,050\.04.*Paid to Zoë Reader.*\$300\.01.*Paid to =Night Reads.*\$750\.03.*not a tax form/,
  );
  const { content } = await operator.post(`/bank/files/${january.id}/download`);
  await operator.post('/bank/returns', {
    content: returnFile([{ ...entriesIn(content)[0]!, code: 'R02' }]),
  });
  expect(await csvOf(year + 1)).toEqual([]);

  const readers = [radiologist, operator, facility, server.radiologist2];
  expect(await Promise.all(readers.map((one) => statusOf(one, fileRef)))).toEqual([
    200, 200, 404, 404,
  ]);
  expect(await statusOf(operator, replaced)).toBe(404);
  const shared = (await radiologist.get('/packet')).items.find((item) => item.kind === 'cv');
  await expect(radiologist.put('/me/w9', { fileRef: shared.fileRef })).rejects.toThrow('400');
  await expect(sendW9(radiologist, { companyName: 'Other LLC' })).rejects.toThrow(
    /400.*not paid under/,
  );
  await sendW9(radiologist, { companyName: '' });

  await radiologist.delete('/me');
  await skipMonths(operator, 2);
  expect(await statusOf(operator, fileRef)).toBe(200);
  expect(await operator.all(`/bank/yearly-totals?year=${year}&limit=1`)).toMatchObject([
    { companyName, totalCents: 75_003, email: null, w9: { fileRef } },
    { companyName: '', radiologistName: 'Zoë Reader', w9: { kind: 'pdf' } },
  ]);
});

test('pay sent after a deletion counts toward the company, whose name is then forgotten', async () => {
  const { operator, ctx } = server;
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  await radiologist.put('/me/payout-details', { ...bankAccount, isBusiness: true });
  await radiologist.put('/me/paid-as', { companyName });
  const fileRef = await sendW9(radiologist);
  await confirmedWork(facility, radiologist, await startWork(facility, radiologist), { hours: 10 });
  await radiologist.delete('/me');
  await skipMonths(operator);
  await pay(operator, (await facility.all('/invoices'))[0]);
  const { effectiveOn } = await operator.post('/bank/files');

  await skipMonths(operator, 3);
  const totals = await operator.all(`/bank/yearly-totals?year=${effectiveOn.slice(0, 4)}`);
  expect(totals.filter((one) => one.radiologistId === radiologist.user.id)).toMatchObject([
    { companyName, totalCents: 300_000, w9: { fileRef } },
  ]);
  expect(await readCompanyName(ctx, radiologist.user.id)).toBe('');
});
