import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { formatStanding } from '@/helpers/wording/standing';
import { announce } from '../../server/platform/events';
import { radiologistExcluded } from '../../server/verification/events';
import { packets } from '../../server/verification/tables';
import { applyTo, offerBody, offerTo, postJob } from '../support/hiring';
import { useTestServer } from '../support/testServer';
import { signBoth } from '../support/work';

const server = useTestServer();
const subjectsFor = async ({ user }) =>
  (await server.mailTo(user.email)).map((mail) => mail.subject);

test('withdrawing declines the live offer, and applying again renews the same application', async () => {
  const { facility, radiologist } = server;
  const posting = await postJob(facility);
  const application = await applyTo(radiologist, posting);
  await offerTo(facility, application);

  expect(await radiologist.post(`/applications/${application.id}/withdraw`)).toMatchObject({
    status: 'withdrawn',
    offer: { status: 'declined' },
  });
  await expect(offerTo(facility, application)).rejects.toThrow('409');
  expect(await applyTo(radiologist, posting)).toMatchObject({
    id: application.id,
    conversationId: application.conversationId,
    status: 'applied',
  });
  await expect(applyTo(radiologist, posting)).rejects.toThrow('409 You have already applied');
});

test('declining an applicant withdraws their offer, tells them and is final', async () => {
  const { facility, facility2 } = server;
  const radiologist = await server.newRadiologist();
  const posting = await postJob(facility);
  const application = await applyTo(radiologist, posting);
  const offer = await offerTo(facility, application);
  const reject = `/applications/${application.id}/reject`;

  await expect(facility2.post(reject)).rejects.toThrow('404');
  expect(await facility.post(reject)).toMatchObject({
    status: 'rejected',
    offer: { status: 'withdrawn' },
  });
  await expect(radiologist.post(`/offers/${offer.id}/accept`)).rejects.toThrow('withdrawn');
  await expect(applyTo(radiologist, posting)).rejects.toThrow('409');
  await expect(offerTo(facility, application)).rejects.toThrow('has been declined');
  expect(await subjectsFor(radiologist)).toContain('Your application: Night cover');
});

test('whose turn it is follows the offer, each signature and a cancellation', async () => {
  const facility = await server.newFacility();
  const radiologist = await server.newRadiologist();
  const posting = await postJob(facility);
  const application = await applyTo(radiologist, posting);
  async function expectStanding(text, facilityWaits, radiologistWaits) {
    const read = await radiologist.get(`/applications/${application.id}`);
    expect(formatStanding(read, 'radiologist')).toBe(text);
    expect(await facility.all(`/postings/${posting.id}/applications?turn=mine`)).toHaveLength(
      facilityWaits,
    );
    expect(await radiologist.all('/applications?turn=mine')).toHaveLength(radiologistWaits);
  }
  const accept = async () =>
    radiologist.post(`/offers/${(await offerTo(facility, application)).id}/accept`);

  await expectStanding('Applied · waiting for the facility', 1, 0);
  const first = await accept();
  await expectStanding('Offer accepted · your turn to sign', 1, 1);
  await radiologist.post(`/agreements/${first.id}/sign`, { typedName: 'Rae' });
  await expectStanding('Offer accepted · waiting for the facility to sign', 1, 0);
  await facility.post(`/agreements/${first.id}/cancel`);
  await expectStanding('Agreement cancelled', 0, 0);

  const second = await accept();
  expect(second.id).not.toBe(first.id);
  await signBoth(facility, radiologist, second);
  await expectStanding('Agreement signed', 0, 0);
  await expect(radiologist.post(`/applications/${application.id}/withdraw`)).rejects.toThrow(
    'cancel or end the agreement',
  );
});

test("an excluded radiologist's applications end, and facilities can neither see nor touch them", async () => {
  const { ctx } = server;
  const facility = await server.newFacility();
  const radiologist = await server.newRadiologist();
  const posting = await postJob(facility);
  const application = await applyTo(radiologist, posting);
  const offer = await offerTo(facility, application);
  await applyTo(radiologist, await postJob(facility));

  const userId = radiologist.user.id;
  await ctx.transaction(async () => {
    await ctx.db.update(packets).set({ isExcluded: true }).where(eq(packets.userId, userId));
    await announce(ctx, radiologistExcluded, { userId });
  });

  expect(await facility.all(`/postings/${posting.id}/applications`)).toEqual([]);
  expect((await facility.get('/tab-counts')).Postings).toBe(0);
  for (const [method, path, body] of [
    ['GET', `/applications/${application.id}`],
    ['POST', `/applications/${application.id}/reject`],
    ['POST', `/applications/${application.id}/offers`, offerBody(application)],
    ['POST', `/offers/${offer.id}/revise`, offerBody(application)],
    ['POST', `/offers/${offer.id}/withdraw`],
  ] as [string, string, unknown?][]) {
    expect((await facility.call(method, path, body)).status, path).toBe(404);
  }
  expect(await radiologist.all('/applications')).toMatchObject([
    { status: 'withdrawn' },
    { status: 'withdrawn', offer: { status: 'withdrawn' } },
  ]);
  expect(await subjectsFor(facility)).toContain('An applicant is no longer available');
});

test('deleting an account ends what is live and erases notes and reasons', async () => {
  const { facility } = server;
  const radiologist = await server.newRadiologist();
  const posting = await postJob(facility);
  const application = await radiologist.post(`/postings/${posting.id}/applications`, {
    termsVersion: posting.termsVersion,
    note: 'Call me on my mobile.',
  });
  const { id } = await offerTo(facility, application);
  await radiologist.post(`/offers/${id}/decline`, { reason: 'My daughter is ill.' });
  await offerTo(facility, application);

  await radiologist.delete('/me');
  expect(await facility.get(`/applications/${application.id}`)).toMatchObject({
    status: 'withdrawn',
    note: '',
    radiologist: { fullName: 'Deleted user' },
    offers: [{ status: 'withdrawn' }, { status: 'declined', declineReason: null }],
  });
});

test('a note holds 1,000 characters, and terms that changed meanwhile are refused', async () => {
  const { facility, radiologist } = server;
  const posting = await postJob(facility);
  const edited = await facility.patch(`/postings/${posting.id}`, { rateCents: 28_000 });
  const send = (note) =>
    radiologist.post(`/postings/${posting.id}/applications`, {
      termsVersion: edited.termsVersion,
      note,
    });

  await expect(applyTo(radiologist, posting)).rejects.toThrow("409 This job's terms changed");
  await expect(send('x'.repeat(1001))).rejects.toThrow('at most 1,000 characters');
  expect((await send('x'.repeat(1000))).note).toHaveLength(1000);
});
