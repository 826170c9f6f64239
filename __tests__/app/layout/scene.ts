import { ageSignIns, runSql } from '../../support/accounts';
import {
  confirmedWork,
  entriesIn,
  invoicesFor,
  pay,
  receive,
  returnFile,
  skipMonths,
} from '../../support/billing';
import { Client } from '../../support/client';
import { failDeliveries } from '../../support/failedDeliveries';
import { addFailedJobs } from '../../support/failedJobs';
import { applyTo, dayFromNow, hire, jobsByType, offerTo, postJob } from '../../support/hiring';
import { logWork, signBoth, startWork } from '../../support/work';

const emails = {
  facility: 'facility@example.com',
  radiologist: 'radiologist@example.com',
  operator: 'operator@example.com',
  unverified: 'unverified@example.com',
  newcomer: 'someone.with.a.long.address@radiology.example.com',
};
export type Person = keyof typeof emails;

const title = 'Overnight neuroradiology and musculoskeletal cover';

/** Adds to the demo, so that each screen has a record to show and each sheet a way to open. */
export async function setScene({ url, databaseUrl }) {
  const people = {} as Record<Person, Client>;
  for (const [person, email] of Object.entries(emails))
    people[person] = await Client.signIn(url, email);
  const { facility, radiologist, operator, unverified } = people;

  // The demo's waiting payout comes back from the bank after its radiologist has gone.
  const bankFile = await operator.post('/bank/files');
  const { content } = await operator.post(`/bank/files/${bankFile.id}/download`);
  await (await Client.signIn(url, 'radiologist2@example.com')).delete('/me');
  const returns = entriesIn(content).map((entry) => ({ ...entry, code: 'R03' }));
  await operator.post('/bank/returns', { content: returnFile(returns) });
  const facility2 = await Client.signIn(url, 'facility2@example.com');
  const paidFor = await startWork(facility2, radiologist);
  for (const agreement of [paidFor, await startWork(facility2, radiologist)])
    await confirmedWork(facility2, radiologist, agreement);
  // Its open timesheets fall overdue.
  await skipMonths(operator, 3);

  // A company is paid by a void file, which the bank took.
  await radiologist.put('/me/paid-as', { companyName: 'Testwell Overnight Teleradiology, PLLC' });
  await pay(operator, (await invoicesFor(facility2, paidFor))[0]);
  const takenFile = await operator.post('/bank/files');
  const [taken] = entriesIn((await operator.post(`/bank/files/${takenFile.id}/download`)).content);
  await operator.post(`/bank/files/${takenFile.id}/void`);
  const notice = { ...taken!, amountCents: 0, code: 'C01', corrected: '777000222' };
  await operator.post('/bank/returns', { content: returnFile([notice]) });
  const [{ payoutId }] = await operator.all(`/bank/files/${takenFile.id}/deposits`);
  await operator.post(`/bank/files/${takenFile.id}/finding`, { finding: 'paid', payoutId });
  await runSql(databaseUrl, addFailedJobs);

  await unverified.post('/onboarding/radiologist', {
    // On the exclusion list, which leaves the operator a match to judge.
    fullName: 'Noor Namesake, MD',
    npi: '1234567893',
    subspecialties: ['neuro'],
    licenceStates: ['CA', 'MA'],
  });

  const apply = async (changes = {}) =>
    applyTo(radiologist, await postJob(facility, { title, ...changes }));
  const applied = await apply();
  const [offered, appliedForGood] = [await apply(), await apply(jobsByType.permanent)];
  await offerTo(facility, offered);
  const unsigned = await hire(facility, radiologist, { title });
  const working = await startWork(facility, radiologist, { title });
  await logWork(radiologist, working);
  await confirmedWork(facility, radiologist, working, { hours: 2 });

  const week = { title, endOn: await dayFromNow(facility, 16), expectedQuantity: 56 };
  const appliedForSome = await apply(week);
  const other = await Client.signIn(url, 'lucja@example.com');
  const forOneDay = { days: [appliedForSome.job.startOn] };
  await offerTo(
    facility,
    await applyTo(other, { ...appliedForSome.job, termsVersion: 1 }, forOneDay),
  );
  const otherRates = [
    { kind: 'weekend', rateCents: 37_550 },
    { kind: 'holiday', rateCents: 49_999, days: [week.endOn] },
    { kind: 'call', rateCents: 100_000 },
    { kind: 'callBack', rateCents: 30_000 },
    { kind: 'extraWrvu', rateCents: 4250, included: 60 },
  ];
  const priceList = {
    ...jobsByType.perRead,
    modalities: ['xray', 'ct'],
    otherRates: [{ kind: 'ct', rateCents: 4550 }],
  };
  const invitedTo = await postJob(facility, week);
  await facility.post(`/postings/${invitedTo.id}/invitations`);

  const today = await dayFromNow(facility, 0);
  async function place(changes = {}) {
    const { agreement } = await hire(facility, radiologist, {
      ...jobsByType.permanent,
      ...changes,
    });
    return signBoth(facility, radiologist, agreement);
  }
  const [placed, claimed] = [await place({ startOn: today }), await place({ startOn: today })];
  await facility.post(`/agreements/${claimed.id}/guarantee-claims`, {
    reason: 'Moved away.',
    leftOn: today,
  });
  const cancelled = await hire(facility, radiologist, jobsByType.permanent);
  await facility.post(`/agreements/${cancelled.agreement.id}/cancel`, { reason: 'No budget.' });

  const [, overpaid, paidShort] = await facility.all('/invoices');
  await receive(operator, overpaid, overpaid.totalCents + 2500);
  await receive(operator, paidShort, paidShort.totalCents - 2500);

  const waiting = await operator.all('/verification-items');
  const decided = await operator.all('/verification-decisions');
  const { items: documents } = await radiologist.get('/packet');
  const talks = await radiologist.all('/conversations');
  const talk = talks.find(({ withName }) => withName.includes('Teleradiology'));
  await radiologist.post(`/conversations/${talk.id}/reports`, {
    reason: 'Asks me to go around you.',
  });
  const records = {
    openJob: (await postJob(facility, { title })).id,
    draft: (await postJob(facility, { title, status: 'draft' })).id,
    posting: applied.job.id,
    applied: applied.id,
    appliedForSome: appliedForSome.id,
    shared: appliedForSome.job.id,
    week: invitedTo.id,
    withRates: (await postJob(facility, { ...week, otherRates })).id,
    appliedWithRates: (await apply({ ...week, otherRates })).id,
    byModality: (await startWork(facility, radiologist, priceList)).id,
    appliedPartTime: (await apply(jobsByType.partTime)).id,
    appliedPerRead: (await apply(jobsByType.perRead)).id,
    appliedForGood: appliedForGood.id,
    offered: offered.id,
    conversation: offered.conversationId,
    talk: talk.id,
    report: (await operator.all('/reports'))[0].id,
    unsigned: unsigned.agreement.id,
    working: working.id,
    placed: placed.id,
    claimed: claimed.id,
    bankFile: takenFile.id,
    invoice: (await facility.all('/invoices')).find(({ status }) => status === 'open').id,
    monthly: (await facility.all('/invoices')).find(
      (one) => one.periodMonth && one.status === 'open',
    ).id,
    overpaid: overpaid.id,
    paidShort: paidShort.id,
    review: waiting[0].id,
    namesake: waiting.find(({ kind }) => kind === 'exclusion').id,
    approvedId: decided.find(({ kind }) => kind === 'id').id,
    file: documents.find(({ kind, fileRef }) => kind === 'licence' && fileRef).fileRef,
  };

  await runSql(
    databaseUrl,
    `insert into restores (noticed_at, invoice_series) values (now(), 'A')`,
  );
  await failDeliveries(databaseUrl, records.invoice);
  await runSql(databaseUrl, ageSignIns);
  return { people, records };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
export type RecordName = keyof Scene['records'];
