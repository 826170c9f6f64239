import { randomUUID } from 'node:crypto';
import { release as r } from './release';
import type { Stage } from './stage';

const details = {
  city: 'Fresno',
  descriptionText: 'A made-up job.\n\nIt has “quotes”, a \\ and <b>tags</b>.',
  attachmentUrl: 'https://example.org/job',
  dailyStartTime: '07:30',
  dailyStartZone: 'America/Los_Angeles',
  studiesPerDay: 60,
  callDuty: 'fromHome',
  readKind: 'final',
  malpracticeCover: 'facilityWithTail',
  travelCover: 'stipend',
  pacs: 'Pretend PACS',
  credentialingWeeks: 4,
};

/** Between them: picked days, weekdays without an end, a plain range, and a start alone. */
const jobs = {
  locum: {
    startOn: '2027-01-04',
    endOn: '2027-01-22',
    days: ['2027-01-04', '2027-01-05', '2027-01-13', '2027-01-22'],
    expectedQuantity: 32,
  },
  partTime: { startOn: '2027-01-05', weekdays: [2, 4] },
  perRead: { startOn: '2027-01-04', endOn: '2027-01-22', expectedQuantity: 400 },
  permanent: { startOn: '2027-03-01', bonusCents: 5_000_000, leaveWeeks: 8, partnershipYears: 2 },
};

async function addPostingsOf(stage: Stage, type: string) {
  const { valley, dana, omar, lucja } = stage.people;
  const body = (what: string, changes = {}) =>
    r.jobBody(valley, {
      ...r.jobsByType[type],
      ...details,
      ...jobs[type],
      title: `${what} ${type} job`,
      ...changes,
    });
  const post = async (what: string, changes = {}) =>
    valley.post('/postings', await body(what, changes));
  const name = (what: string, { id }) => (stage.ids[`${type} ${what}`] = id);
  const accept = (radiologist, { id }) => radiologist.post(`/offers/${id}/accept`);

  name('draft', await post('Unpublished', { status: 'draft' }));

  const open = await stage.withKey('valley', 'POST', '/postings', await body('Open'));
  name('open', open);
  await dana.put(`/saved-jobs/${open.id}`);
  name('application', await r.applyTo(omar, open));
  const applied = await stage.withKey('dana', 'POST', `/postings/${open.id}/applications`, {
    termsVersion: open.termsVersion,
    note: 'Free on all of those days.',
  });
  const offers = `/applications/${applied.id}/offers`;
  const first = await stage.withKey('valley', 'POST', offers, r.offerBody(applied));
  const higher = r.offerBody(applied, { rateCents: open.rateCents + 100 });
  name('offer', await valley.post(`/offers/${first.id}/revise`, higher));

  const partFilled = await post('Part-filled', { openings: 2 });
  const offer = await r.offerTo(valley, await r.applyTo(lucja, partFilled));
  const agreement = await stage.withKey('lucja', 'POST', `/offers/${offer.id}/accept`);
  await valley.post(`/agreements/${agreement.id}/sign`, { typedName: 'Fran Facility' });
  name('half-signed', agreement);
  const declined = await r.offerTo(valley, await r.applyTo(omar, partFilled));
  await omar.post(`/offers/${declined.id}/decline`, { reason: 'The dates no longer suit.' });

  const corrected = await post('Reposted');
  await r.offerTo(valley, await r.applyTo(omar, corrected));
  await valley.post(`/postings/${corrected.id}/repost`, { rateCents: corrected.rateCents + 500 });

  const fewerDays = {
    locum: { endOn: '2027-01-05', days: ['2027-01-04', '2027-01-05'], expectedQuantity: 16 },
    partTime: { weekdays: [2], endOn: '2027-02-23' },
    perRead: { endOn: '2027-01-10', expectedQuantity: 150 },
  }[type];
  const filled = await post('Filled', type === 'partTime' ? { endOn: '2027-02-25' } : {});
  const taken = await r.offerTo(valley, await r.applyTo(omar, filled), fewerDays);
  await r.applyTo(lucja, filled);
  name('unsigned', await accept(omar, taken));
  if (fewerDays) name('leftover', await valley.post(`/offers/${taken.id}/leftover-days`));
  return applied;
}

/** Postings of each type in each state, with their applications, offers, chat and drafts. */
export async function addHiring(stage: Stage) {
  const { operator, valley, harbor, colleague, dana, omar, lucja } = stage.people;
  const applications: any[] = [];
  for (const type of Object.keys(jobs)) applications.push(await addPostingsOf(stage, type));

  const { conversationId } = applications[0];
  stage.ids.conversation = conversationId;
  await r.say(valley, conversationId, 'Could you start at 7 AM?');
  const socket = await r.TestSocket.open(dana);
  await socket.say(conversationId, 'Yes 🙂 Here is my CV.', {
    attachmentRef: (await r.upload(dana, undefined, 'Made-up CV.pdf')).fileRef,
  });
  socket.socket.close();
  await colleague.post(`/conversations/${conversationId}/read`);

  const remote = await r.postJob(harbor, {
    workMode: 'remote',
    isPublic: true,
    attachmentRef: (await r.upload(harbor)).fileRef,
  });
  stage.ids.unlocked = (await r.postJob(valley, { title: 'No applicants yet' })).id;
  await lucja.post(`/applications/${(await r.applyTo(lucja, remote)).id}/withdraw`);
  await harbor.post(`/applications/${(await r.applyTo(omar, remote)).id}/reject`);
  await harbor.post(
    `/offers/${(await r.offerTo(harbor, await r.applyTo(dana, remote))).id}/withdraw`,
  );
  await harbor.post(`/postings/${remote.id}/applicants-seen`);

  const suspended = await stage.facility('suspended', 'Imaginary Suspended Clinic');
  const reason = 'A made-up complaint.';
  await operator.post(`/postings/${(await r.postJob(suspended)).id}/take-down`, { reason });
  await operator.post(`/facilities/${suspended.user.facilityId}/suspend`, { reason });
  const closed = await stage.facility('closed', 'Mock Closed Center');
  await r.postJob(closed);
  await closed.delete('/me');
  delete stage.people.closed;

  const forms = [
    { ...r.blankPostingForm((await valley.get('/me')).facility), rate: '$34' },
    ...(await Promise.all(
      Object.keys(jobs).map(async (type) =>
        r.postingFormOf(await valley.get(`/postings/${stage.ids[`${type} open`]}`)),
      ),
    )),
  ];
  forms[1].attachment = await r.upload(valley);
  for (const form of forms) {
    const draft = { form, version: randomUUID(), knownVersions: [] };
    await colleague.put(`/posting-drafts/${randomUUID()}`, draft);
  }
}

/** With mail and push held, so that theirs are left waiting. */
export async function addUnsentMail(stage: Stage) {
  const { operator, harbor, dana } = stage.people;
  await dana.post('/auth/code', { email: 'unsure@example.com' });
  await stage.demo.ctx.jobs.drain();
  await stage.hold('mail', 'push');
  const { id } = await operator.post('/bank/files');
  await operator.post(`/bank/files/${id}/download`);
  await r.hire(harbor, dana, r.jobsByType.permanent);
  await stage.demo.ctx.jobs.boss.drain('work');
}

/** With every queue held. */
export async function addUndrawnDocuments(stage: Stage) {
  const { operator, coast, harbor, lucja } = stage.people;
  const { agreement } = await r.hire(harbor, lucja, r.jobsByType.permanent);
  await r.signBoth(harbor, lucja, agreement);
  stage.ids.undrawnAgreement = agreement.id;
  stage.ids.undrawnInvoice = (await r.invoicesFor(operator, agreement))[0].id;
  const [{ id, totalCents }] = await coast.all('/invoices');
  const payment = { amountCents: totalCents, reference: 'WIRE 2' };
  await stage.withKey('operator', 'POST', `/invoices/${id}/payment`, payment);

  const erased = await stage.signIn('erased');
  await r.onboard(erased, { fullName: 'Era Sedwell, MD' });
  stage.ids.erasedFile = (await r.send(erased, 'CA')).fileRef;
  await erased.delete('/me');
  delete stage.people.erased;
}
