import { parse, validate } from 'achkit';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { erasePayees, readBankDetails, readKeptEmail } from '../../server/accounts/payoutAccounts';
import { auditEntries } from '../../server/platform/tables';
import { deleteAccount } from '../../server/workflows/deleteAccount';
import {
  bankAccount,
  confirmedWork,
  entriesIn,
  invoicesFor,
  pay,
  returnFile,
  skipMonths,
} from '../support/billing';
import { skipDays } from '../support/hiring';
import { useTestServer } from '../support/testServer';
import { startWork } from '../support/work';

const server = useTestServer();
const otherAccount = { ...bankAccount, accountNumber: '555000111', accountType: 'savings' };

// Each test starts with nothing due.
beforeEach(async () => void (await server.operator.call('POST', '/bank/files')));

/** Ten confirmed hours at $300. */
async function worked(account: object | null = bankAccount) {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  if (account) await radiologist.put('/me/payout-details', account);
  const agreement = await startWork(facility, radiologist);
  await confirmedWork(facility, radiologist, agreement, { hours: 10 });
  return { facility, radiologist, agreement };
}

async function invoiced(account?: object | null) {
  const scene = await worked(account);
  await skipMonths(scene.facility);
  return { ...scene, invoice: (await invoicesFor(scene.facility, scene.agreement))[0] };
}

async function sendFile() {
  const file = await server.operator.post('/bank/files');
  const { content } = await server.operator.post(`/bank/files/${file.id}/download`);
  expect(validate(content).errors).toEqual([]);
  return { file, content, entries: entriesIn(content), trace: entriesIn(content)[0]!.trace };
}

async function sent() {
  const scene = await invoiced();
  await pay(server.operator, scene.invoice);
  return { ...scene, ...(await sendFile()) };
}

async function importFile(content: string) {
  const { results } = await server.operator.post('/bank/returns', { content });
  return results.map(({ outcome }) => outcome);
}

const detailsOf = async ({ user }) => (await readBankDetails(server.ctx, [user.id])).get(user.id);

const statuses = async (replies) => (await Promise.all<any>(replies)).map((r) => r.status).sort();

test('a period goes from confirmed to sent, for the whole work value', async () => {
  const { operator } = server;
  const { facility, radiologist, agreement } = await worked();
  const amountCents = 300_000;
  expect(await radiologist.get('/earnings/summary')).toMatchObject({
    unbilled: [{ stage: 'awaitingClose', amountCents }],
    comingCents: amountCents,
    needs: null,
  });
  await skipMonths(facility);
  expect(await radiologist.all('/earnings')).toMatchObject([{ stage: 'awaitingPayment' }]);
  expect(await radiologist.all('/payouts')).toEqual([]);

  const [invoice] = await invoicesFor(facility, agreement);
  const path = `/invoices/${invoice.id}/payment`;
  const payment = { amountCents: 345_000, reference: 'CHQ 12' };
  expect((await facility.call('POST', path, payment)).status).toBe(403);
  const short = await operator.call('POST', path, { ...payment, amountCents: 344_999 });
  expect(short).toMatchObject({ status: 400, body: { errors: [{ field: 'amountCents' }] } });
  expect(await statuses([1, 2, 3].map(() => operator.call('POST', path, payment)))).toEqual([
    200, 409, 409,
  ]);
  expect(await radiologist.all('/payouts')).toMatchObject([
    {
      status: 'scheduled',
      amountCents,
      agreementId: agreement.id,
      periodMonth: invoice.periodMonth,
    },
  ]);

  await operator.delete(path);
  expect(await radiologist.all('/payouts')).toEqual([]);
  await pay(operator, invoice);
  expect(await statuses([1, 2, 3].map(() => operator.call('POST', '/bank/files')))).toEqual([
    200, 403, 403,
  ]);
  expect(await radiologist.all('/earnings')).toMatchObject([
    { stage: 'sent', accountLast4: '6789' },
  ]);
  expect(await radiologist.get('/earnings/summary')).toMatchObject({
    comingCents: 0,
    sentCents: amountCents,
  });
  expect((await operator.call('DELETE', path)).status).toBe(403);
  expect(await facility.get(`/invoices/${invoice.id}`)).toMatchObject({ status: 'paid' });
});

test('a file gives the same bytes again, logs each download, and is stored sealed', async () => {
  const { operator, ctx } = server;
  const { radiologist, file, content, entries } = await sent();
  expect(entries).toMatchObject([
    { code: '22', accountNumber: '000123456789', amountCents: 300_000 },
  ]);
  await radiologist.put('/me/payout-details', otherAccount);
  const path = `/bank/files/${file.id}/download`;
  const again = await operator.call('POST', path, undefined, { 'idempotency-key': 'again' });
  expect(again.body).toEqual({ name: file.name, content });
  expect((await radiologist.call('POST', path)).status).toBe(403);

  const logged = await ctx.db
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.subjectId, file.id));
  expect(logged.filter(({ action }) => action === 'bank file downloaded')).toHaveLength(2);
  const { rows } = await ctx.db.execute(sql`
    select table_name from information_schema.tables
    where table_schema in ('public', 'pgboss')
      and query_to_xml(format('select t::text from %I.%I t', table_schema, table_name), false, false, '')::text
        like ${`%${bankAccount.accountNumber}%`}`);
  expect(rows).toEqual([]);
});

test('voiding a file schedules its payouts again, under new traces, and the payment stands', async () => {
  const { operator } = server;
  const { radiologist, invoice, file, trace } = await sent();
  await operator.post(`/bank/files/${file.id}/void`);
  expect(await radiologist.all('/payouts')).toMatchObject([{ status: 'scheduled' }]);
  expect((await operator.call('POST', `/bank/files/${file.id}/download`)).status).toBe(403);
  await expect(operator.delete(`/invoices/${invoice.id}/payment`)).rejects.toThrow(
    /403.*has entered a bank file/,
  );
  expect((await operator.get(`/invoices/${invoice.id}`)).canTakeBackPayment).toBe(false);

  const second = await sendFile();
  expect(second.entries).toMatchObject([{ amountCents: 300_000 }]);
  expect(second.trace).not.toBe(trace);
  expect(second.file.name).not.toBe(file.name);
  expect((await operator.call('POST', `/bank/files/${file.id}/void`)).status).toBe(409);
  const stale = returnFile([{ trace, code: 'R03', amountCents: 300_000 }]);
  expect(await importFile(stale)).toEqual(['paidByAnother']);
  await skipMonths(operator, 3);
  expect((await operator.call('POST', `/bank/files/${second.file.id}/void`)).status).toBe(403);
  expect(await radiologist.all('/payouts')).toMatchObject([{ status: 'sent' }]);
});

test('a return fails the payout with one prompt, and new details send it again', async () => {
  const { operator } = server;
  const { facility, radiologist, agreement, file, trace } = await sent();
  expect(await importFile(returnFile([{ trace, code: 'R03', amountCents: 1 }]))).toEqual([
    'unmatched',
  ]);
  const returned = returnFile([{ trace, code: 'R03', amountCents: 300_000 }]).replace(
    / *\n/g,
    '\r\n',
  );
  expect(await importFile(returned)).toEqual(['failed']);
  expect(await importFile(returned)).toEqual(['alreadyImported']);
  expect(await radiologist.all('/payouts')).toMatchObject([
    { status: 'failed', returnCode: 'R03' },
  ]);
  expect(await radiologist.get('/tab-counts')).toMatchObject({ Payouts: 1 });
  const mail = await server.mailTo(radiologist.user.email);
  expect(mail.filter(({ subject }) => subject.includes('payout failed'))).toMatchObject([
    { text: expect.stringContaining('/account/bank-details') },
  ]);
  expect((await operator.call('POST', `/bank/files/${file.id}/void`)).status).toBe(403);
  const byOperator = await operator.call(
    'PUT',
    `/bank/payees/${radiologist.user.id}`,
    otherAccount,
  );
  expect(byOperator.status).toBe(403);

  // The next month's pay waits too, since it would go to the same account.
  await confirmedWork(facility, radiologist, agreement, { hours: 1 });
  await skipMonths(facility);
  await pay(operator, (await invoicesFor(facility, agreement))[1]);
  expect(await operator.get('/bank/summary')).toEqual({ dueCount: 0, dueCents: 0, heldCount: 2 });

  await radiologist.put('/me/payout-details', otherAccount);
  expect((await sendFile()).entries).toMatchObject([
    { code: '32', accountNumber: '555000111', amountCents: 300_000 },
    { code: '32', accountNumber: '555000111', amountCents: 30_000 },
  ]);
  expect(await importFile(returned)).toEqual(['alreadyImported']);
  expect(await radiologist.all('/payouts')).toMatchObject([{ status: 'sent' }, { status: 'sent' }]);
});

test('a notice of change is no failure, and a return to an old account needs no prompt', async () => {
  const { radiologist, trace } = await sent();
  const notice = returnFile([
    { trace, code: 'C01', corrected: '777000222' },
    { trace, code: 'C02', corrected: '123456789' },
  ]);
  expect(await importFile(notice)).toEqual(['corrected', 'notCorrected']);
  expect(await importFile(notice)).toEqual(['alreadyImported', 'alreadyImported']);
  expect(await radiologist.all('/payouts')).toMatchObject([{ status: 'sent' }]);

  const returned = returnFile([{ trace, code: 'R04', amountCents: 300_000 }]);
  expect(await importFile(returned)).toEqual(['scheduledAgain']);
  const { content, entries } = await sendFile();
  expect(entries).toMatchObject([{ routingNumber: '999999992', accountNumber: '777000222' }]);
  await expect(importFile(content)).rejects.toThrow(/400.*holds no returns/);
  await expect(importFile('%PDF-1.7')).rejects.toThrow(/400.*not a NACHA file/);
});

test('a payout waits for bank details that were never given', async () => {
  const { operator } = server;
  const { radiologist, invoice } = await invoiced(null);
  await pay(operator, invoice);
  expect(await operator.all('/bank/payouts?show=held')).toMatchObject([{ hold: 'noBankDetails' }]);
  expect(await radiologist.get('/earnings/summary')).toMatchObject({ needs: 'bankDetails' });
  expect((await operator.call('POST', '/bank/files')).status).toBe(403);
  await radiologist.put('/me/payout-details', bankAccount);
  expect((await sendFile()).entries).toMatchObject([{ amountCents: 300_000 }]);
});

test('a deleted radiologist is paid, and forgotten once nothing can come back', async () => {
  const { operator, ctx } = server;
  const { facility, radiologist, agreement } = await worked();
  const idle = await server.newRadiologist();
  await idle.put('/me/payout-details', bankAccount);
  const { id, email } = radiologist.user;
  for (const userId of [id, idle.user.id])
    await ctx.transaction(() =>
      deleteAccount(ctx, { userId, role: 'radiologist', facilityId: null } as any),
    );
  const kept = async () => [...(await readBankDetails(ctx, [id, idle.user.id])).keys()];
  expect(await kept()).toEqual([id]);

  await skipMonths(facility, 4);
  await pay(operator, (await invoicesFor(facility, agreement))[0]);
  const { trace } = await sendFile();
  await importFile(returnFile([{ trace, code: 'R02', amountCents: 300_000 }]));
  expect((await server.mailTo(email)).map(({ text }) => text).join()).toContain(
    'account is closed',
  );
  await skipMonths(facility, 3);
  expect(await operator.all('/bank/payouts?show=held')).toMatchObject([{ contactEmail: email }]);

  await operator.put(`/bank/payees/${id}`, otherAccount);
  expect((await sendFile()).entries).toMatchObject([{ accountNumber: '555000111' }]);
  await skipDays(facility, 60);
  expect(await kept()).toEqual([id]);
  await skipDays(facility, 6);
  expect(await kept()).toEqual([]);
  expect(await readKeptEmail(ctx, id)).toBeUndefined();
});

test('a return or a notice about another account changes nothing', async () => {
  const { radiologist, trace } = await sent();
  const about = { trace, accountNumber: '555000111' };
  const answers = [
    { ...about, code: 'R03', amountCents: 300_000 },
    { ...about, code: 'C01', corrected: '777000222' },
  ];
  expect(await importFile(returnFile(answers))).toEqual(['unmatched', 'unmatched']);
  expect(await radiologist.all('/payouts')).toMatchObject([{ status: 'sent' }]);
  expect(await detailsOf(radiologist)).toEqual(bankAccount);
});

test('a notice is applied whole or not at all, and a sound one can follow a damaged one', async () => {
  const { radiologist, trace } = await sent();
  const notice = (corrected) => importFile(returnFile([{ trace, code: 'C06', corrected }]));
  expect(await notice(`${'123456'.padEnd(20)}99`)).toEqual(['notCorrected']);
  expect(await detailsOf(radiologist)).toEqual(bankAccount);
  expect(await notice('123456 22')).toEqual(['corrected']);
  expect(await detailsOf(radiologist)).toEqual({ ...bankAccount, accountNumber: '123456' });
});

test('the operator enters a payee of whom nothing was kept, who is forgotten in turn', async () => {
  const { operator, ctx } = server;
  const { radiologist, invoice } = await invoiced();
  await radiologist.delete('/me');
  await erasePayees(ctx, [radiologist.user.id]);
  await pay(operator, invoice);
  expect(await operator.all('/bank/payouts?show=held')).toMatchObject([
    { hold: 'noBankDetails', isPayeeDeleted: true, contactEmail: null },
  ]);
  await operator.put(`/bank/payees/${radiologist.user.id}`, otherAccount);
  expect((await sendFile()).entries).toMatchObject([
    { accountNumber: '555000111', amountCents: 300_000 },
  ]);
  await skipDays(operator, 66);
  expect(await detailsOf(radiologist)).toBeUndefined();
  expect(server.mailbox.filter(({ to }) => !to.includes('@'))).toEqual([]);
});

/** A payout of $3,000 to each account, all due. */
async function dueTo(...accounts: object[]) {
  const scenes: Awaited<ReturnType<typeof worked>>[] = [];
  for (const account of accounts) scenes.push(await worked(account));
  await skipMonths(server.operator);
  for (const { facility, agreement } of scenes)
    await pay(server.operator, (await invoicesFor(facility, agreement))[0]);
  return scenes.map(({ radiologist }) => radiologist);
}

test('a return from a void file holds its other payouts, and stops the file that repeats them', async () => {
  const { operator } = server;
  const [closed, paid, refused] = await dueTo(bankAccount, otherAccount, otherAccount);
  const { file, entries } = await sendFile();
  await operator.post(`/bank/files/${file.id}/void`);
  const next = await operator.post('/bank/files');

  const content = returnFile([{ ...entries[0]!, code: 'R02' }]);
  expect(await operator.post('/bank/returns', { content })).toMatchObject({
    takenFiles: [{ id: file.id, doubtfulCount: 2 }],
  });
  const find = (body) => operator.post(`/bank/files/${file.id}/finding`, body);
  await expect(operator.post(`/bank/files/${next.id}/download`)).rejects.toThrow(
    /403.*repeats 2 payouts/,
  );
  await expect(find({ finding: 'paid' })).rejects.toThrow(/403.*Void that file first/);
  await operator.post(`/bank/files/${next.id}/void`);
  const held = { hold: 'voidFileTaken', takenFileId: file.id };
  expect(await operator.all('/bank/payouts?show=held')).toMatchObject([
    held,
    held,
    { hold: 'returned' },
  ]);

  await find({ finding: 'notPaid', payoutId: (await refused.all('/payouts'))[0].id });
  await find({ finding: 'paid' });
  await expect(find({ finding: 'notPaid' })).rejects.toThrow('409');
  expect(await operator.post('/bank/returns', { content })).toMatchObject({
    results: [{ outcome: 'alreadyImported' }],
    takenFiles: [],
  });
  expect(await paid.all('/payouts')).toMatchObject([
    { status: 'sent', effectiveOn: file.effectiveOn, accountLast4: '0111' },
  ]);
  expect((await server.mailTo(paid.user.email)).map(({ subject }) => subject)).toContain(
    '$3,000.00 was sent after all',
  );
  expect((await sendFile()).entries).toMatchObject([{ accountNumber: otherAccount.accountNumber }]);

  expect(await closed.all('/payouts')).toMatchObject([{ status: 'failed', returnCode: 'R02' }]);
  const subjects = (await server.mailTo(closed.user.email)).map(({ subject }) => subject);
  expect(subjects.filter((subject) => subject.includes('failed'))).toHaveLength(1);
  await closed.put('/me/payout-details', otherAccount);
  expect((await sendFile()).entries).toHaveLength(1);
});

test('two returns make one mail that names both, and the closed account does not release them', async () => {
  const { operator } = server;
  const { facility, radiologist, agreement } = await worked();
  await confirmedWork(facility, radiologist, await startWork(facility, radiologist), { hours: 1 });
  await skipMonths(facility);
  await pay(operator, (await invoicesFor(facility, agreement))[0]);
  await importFile(returnFile((await sendFile()).entries.map((one) => ({ ...one, code: 'R02' }))));
  const mail = await server.mailTo(radiologist.user.email);
  expect(mail.filter(({ subject }) => subject.includes('failed'))).toMatchObject([
    {
      subject: expect.stringMatching(/^2 payouts/),
      text: expect.stringMatching(/\$3,000\.00.*\$300\.00/s),
    },
  ]);

  const save = (changes = {}) =>
    radiologist.put('/me/payout-details', { ...bankAccount, ...changes });
  for (const changes of [
    {},
    { holderName: 'Rae R' },
    { accountType: 'savings' },
    { accountNumber: '123456789' },
  ])
    await expect(save(changes)).rejects.toThrow(/400.*The account is closed/);
  expect(await operator.get('/bank/summary')).toMatchObject({ dueCount: 0, heldCount: 2 });
  await save(otherAccount);
  await expect(save()).rejects.toThrow(/400.*came back from this account/);
  await save({ confirmSameAccount: true });
  expect(await detailsOf(radiologist)).toEqual(bankAccount);
  expect((await sendFile()).entries).toHaveLength(2);
});

test('a file pays businesses in their own batch, lists who is in it, and warns once it is late', async () => {
  const { operator } = server;
  const business = { ...otherAccount, holderName: 'Night Reads LLC', isBusiness: true };
  const [company, person] = await dueTo(business, otherAccount);
  await skipDays(operator, 8);
  const { updatedAt } = await person.put('/me/payout-details', bankAccount);
  await skipDays(operator, 6);
  expect(await operator.all('/bank/payouts')).toMatchObject([
    { detailsChangedAt: updatedAt },
    { detailsChangedAt: null },
  ]);
  const { file, content, entries } = await sendFile();
  expect(parse(content).batches).toMatchObject([
    { sec: 'PPD', description: 'PAYROLL', entries: [{ account: bankAccount.accountNumber }] },
    { sec: 'CCD', entries: [{ account: business.accountNumber }] },
  ]);
  expect(entries[0]!.trace < entries[1]!.trace).toBe(true);
  expect(await operator.all(`/bank/files/${file.id}/deposits?limit=1`)).toMatchObject([
    {
      holderName: 'NIGHT READS LLC',
      isBusiness: true,
      amountCents: 300_000,
      detailsChangedAt: null,
    },
    { accountLast4: '6789', isBusiness: false, detailsChangedAt: updatedAt },
  ]);

  await importFile(
    returnFile([{ ...entries[1]!, amountCents: 0, code: 'C01', corrected: '777000222' }]),
  );
  expect(await detailsOf(company)).toEqual({ ...business, accountNumber: '777000222' });
  await skipDays(operator, 6);
  expect(await operator.post(`/bank/files/${file.id}/download`)).toMatchObject({
    content,
    warning: expect.stringContaining('which has passed'),
  });
});

test('a notice of change also shows that a void file was taken, and a wrong finding is corrected', async () => {
  const { operator } = server;
  const { radiologist, file, trace } = await sent();
  const [{ id: payoutId }] = await radiologist.all('/payouts');
  const find = (finding, isCorrection = true) =>
    operator.post(`/bank/files/${file.id}/finding`, { finding, payoutId, isCorrection });
  const due = async () => (await operator.get('/bank/summary')).dueCents;
  await expect(find('notPaid')).rejects.toThrow('409');
  await operator.post(`/bank/files/${file.id}/void`);
  await expect(find('paid')).rejects.toThrow('409');
  await importFile(returnFile([{ trace, code: 'C01', corrected: '777000222' }]));
  expect(await due()).toBe(0);

  await find('paid', false);
  await expect(find('notPaid', false)).rejects.toThrow('409');
  await find('notPaid');
  await expect(find('notPaid')).rejects.toThrow('409');
  expect(await due()).toBe(300_000);
  await find('paid');
  expect(await due()).toBe(0);
  expect(await radiologist.all('/payouts')).toMatchObject([{ status: 'sent' }]);
});
