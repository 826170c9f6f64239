import { release as r } from './release';
import type { Stage } from './stage';

async function signed(facility, radiologist, job, offer = {}) {
  const { agreement } = await r.hire(facility, radiologist, job, offer);
  return r.signBoth(facility, radiologist, agreement);
}

/** August to early December 2026: work, placements, claims, invoices, bank files and returns.
 * Gives a bank file that went out. */
export async function addHistory(stage: Stage) {
  const { ids } = stage;
  const { operator, valley, harbor, dana, omar, lucja, leaver } = stage.people;
  const { partTime, perRead, permanent } = r.jobsByType;
  const period = { startOn: '2026-09-01', endOn: '2027-01-29' };
  const hourly = await signed(valley, dana, { ...period, title: 'Stroke cover' });
  const shifts = await signed(valley, omar, { ...partTime, startOn: period.startOn });
  const reads = await signed(harbor, lucja, { ...perRead, ...period, expectedQuantity: 900 });
  const leavers = await signed(harbor, leaver, { ...period, rateCents: 33_333 });
  ids.hourly = hourly.id;

  async function workIn(month: string) {
    await stage.turnTo(`${month}-20`);
    const on = (date: string, entry = {}) => ({ workDate: `${month}-${date}`, ...entry });
    await r.confirmedWork(valley, dana, hourly, on('08', { hours: 9.25, note: 'Busy night.' }));
    await r.confirmedWork(valley, dana, hourly, on('09'));
    await r.confirmedWork(valley, omar, shifts, on('10', { shifts: 1 }));
    await r.confirmedWork(harbor, lucja, reads, on('11', { reads: 67 }));
    await r.confirmedWork(harbor, leaver, leavers, on('12', { hours: 7.75 }));
  }
  const invoiceOf = async (agreement) => (await r.invoicesFor(operator, agreement)).at(-1);
  const pay = async (agreement) => r.pay(operator, await invoiceOf(agreement));
  async function sendBankFile() {
    const { id } = await operator.post('/bank/files');
    return { id, content: (await operator.post(`/bank/files/${id}/download`)).content };
  }

  await workIn('2026-09');
  await stage.turnTo('2026-10-05');
  await pay(hourly);
  await pay(reads);
  await operator.post(`/bank/files/${(await operator.post('/bank/files')).id}/void`);
  await sendBankFile();

  await workIn('2026-10');
  const log = (workDate: string) => r.logWork(dana, hourly, { workDate });
  const dispute = ({ id }) =>
    valley.post(`/timesheet-entries/${id}/dispute`, { reason: 'Our log shows 6 hours.' });
  const rejected = await dispute(await log('2026-10-16'));
  await log('2026-10-17');
  const placed = (title: string, radiologist) =>
    signed(valley, radiologist, { ...permanent, title, startOn: '2026-10-26' });
  const placements: Record<string, any> = {};
  for (const [index, title] of ['open', 'unused', 'used', 'credited', 'refunded', 'kept'].entries())
    placements[title] = await placed(`Staff post ${index + 1}`, index % 2 ? omar : lucja);
  for (const name of ['used', 'refunded', 'kept']) await pay(placements[name]);
  ids.placement = placements.kept.id;
  for (const decision of ['void', null]) {
    const { agreement } = await r.hire(harbor, omar, permanent);
    await omar.post(`/agreements/${agreement.id}/cancel`, { reason: 'My plans changed.' });
    const { id } = await invoiceOf(agreement);
    if (decision) await operator.post(`/cancelled-placements/${id}/decision`, { decision });
    else ids.invoiceUnderReview = id;
  }

  await stage.turnTo('2026-11-05');
  await pay(hourly);
  await pay(reads);
  const bankFile = await sendBankFile();
  const sent = r.entriesIn(bankFile.content);
  const to = (name: string) => sent.find((entry) => entry.name.includes(name));
  await stage.withKey('operator', 'POST', '/bank/returns', {
    content: r.returnFile([
      { ...to('PRETENDSON'), code: 'R03' },
      { trace: to('EXAMPLESKA').trace, code: 'C01', corrected: '000555009999' },
    ]),
  });

  const settlements = {
    open: [],
    unused: ['replaced'],
    used: ['replaced'],
    credited: ['replaced', 'refunded'],
    refunded: ['refunded'],
  };
  for (const [name, steps] of Object.entries(settlements)) {
    const opened = await valley.post(`/agreements/${placements[name].id}/guarantee-claims`, {
      reason: 'Left for family reasons.',
      lastDayOn: '2026-11-03',
      wantsCredit: name === 'refunded',
    });
    const { id } = opened.claim ?? opened;
    for (const status of steps) await operator.post(`/guarantee-claims/${id}/settle`, { status });
    if (name === 'open') ids.openClaim = id;
  }
  const freeOffer = async (name: string) => {
    const posting = await dana.get(`/postings/${placements[name].postingId}`);
    const application = await r.applyTo(dana, posting);
    return r.offerTo(valley, application, { feeCents: 0, startOn: '2027-02-01' });
  };
  await dana.post(`/offers/${(await freeOffer('used')).id}/accept`);

  await workIn('2026-11');
  const coast = await stage.facility('coast', 'Imaginary Coast Hospital');
  const job = { ...partTime, rateCents: 41_000, rateUnit: 'hour', shiftHours: null };
  await r.confirmedWork(coast, lucja, await r.startWork(coast, lucja, job));
  await r.offerTo(
    valley,
    await r.applyTo(lucja, await r.postJob(valley, { title: 'Lapsed offer' })),
  );

  await stage.turnTo('2026-12-10');
  await operator.post(`/timesheet-entries/${rejected.id}/decision`, {
    outcome: 'reject',
    reason: 'The PACS log shows no reads.',
  });
  await pay(reads);
  await r.confirmedWork(valley, dana, hourly, { workDate: '2026-12-01' });
  ids.disputedEntry = (await dispute(await log('2026-12-02'))).id;
  const entries = `/agreements/${hourly.id}/timesheet-entries`;
  const entry = { workDate: '2026-12-03', hours: 6.5 };
  ids.submittedEntry = (await stage.withKey('dana', 'POST', entries, entry)).id;
  ids.freeOffer = (await freeOffer('unused')).id;

  await harbor.post(`/agreements/${leavers.id}/end`, { reason: 'The backlog is cleared.' });
  await leaver.delete('/me');
  delete stage.people.leaver;
  return bankFile;
}
