import { release as r } from './release';
import type { Stage } from './stage';

export async function addPeople(stage: Stage) {
  await r.downloadList(stage.demo.ctx);
  await stage.operator();
  const valley = await stage.facility('valley', 'Made-up Valley Imaging');
  await stage.facility('harbor', 'Pretend Harbor Radiology Group');
  const dana = await stage.radiologist('dana', 'Dana Madeup, MD');
  await stage.radiologist('omar', 'Omar Pretendson, DO');
  await stage.radiologist('lucja', 'Łucja Exampleska, MD');
  await stage.radiologist('leaver', 'Lee Fictional, MD');
  await r.addColleague(valley, () => stage.signIn('colleague'), 'colleague@example.com');
  await dana.post('/me/push-tokens', { token: 'ExponentPushToken[made-up]' });
  await dana.patch('/me/notifications', { topic: 'jobAlerts', byEmail: false });
}

/** Packets and their items in every state, one of them a namesake on the exclusion list. */
export async function addPackets(stage: Stage) {
  const { operator } = stage.people;
  const today = await r.dayFromNow(operator, 0);

  const newcomer = await stage.signIn('newcomer');
  await r.onboard(newcomer, { fullName: 'Noor Namesake, MD', licenceStates: ['CA', 'WA', 'TX'] });
  for (const name of ['id', 'selfieMatch']) await r.sendAndApprove(operator, newcomer, name);
  await r.send(newcomer, 'CA');
  await r.send(newcomer, 'WA');
  await r.decide(operator, newcomer, 'WA', 'The scan is cut off.');
  stage.ids.pendingLicence = (await r.itemOf(newcomer, 'CA')).id;

  const pending = await stage.signIn('pending');
  await r.onboard(pending, { fullName: 'Pat Pendington, MD' });
  for (const { kind, licenceState, status } of (await pending.get('/packet')).items)
    if (status === 'missing') await r.send(pending, licenceState ?? kind);

  const lapsed = await stage.radiologist('lapsed', 'Lane Lapsedale, MD');
  for (const state of ['CA', 'TX'])
    await r.sendAndApprove(operator, lapsed, state, r.plusDays(today, 20));
  const waiting = await stage.radiologist('waiting', 'Wren Waitley, MD');
  for (const state of ['CA', 'TX'])
    await r.sendAndApprove(operator, waiting, state, r.plusDays(today, 20));
}

/** What is short-lived, and so comes last. Gives the private half of a passkey. */
export async function addSignIns(stage: Stage) {
  const { valley, dana, waiting } = stage.people;
  await r.send(waiting, 'CA');
  await dana.put(`/packet/identity-shares/${valley.user.facilityId}`, { isShared: true });
  await valley.post('/team/invitations', { emails: ['invited@example.com'] });
  await valley.post('/auth/code', { email: 'undecided@example.com' });
  await stage.signIn('roleless');

  const authenticator = new r.Authenticator(stage.demo.url);
  const credential = authenticator.create(await dana.post('/me/passkeys/options'));
  await dana.post('/me/passkeys', { credential, name: 'Made-up phone' });
  await dana.post('/auth/passkey/options');
  return { id: credential.id, key: authenticator.keys.privateKey.export({ format: 'jwk' }) };
}

/** Leaves the registries' jobs waiting, with an exclusion that is found but not yet announced. */
export async function addLookups(stage: Stage) {
  const { ctx, standIns } = stage.demo;
  const { harbor } = stage.people;
  const barred = await stage.radiologist('barred', 'Bo Barredson, MD');
  await r.offerTo(harbor, await r.applyTo(barred, await r.postJob(harbor)));
  const { npi } = (await barred.get('/me')).radiologist;
  await stage.hold('registries', 'work');
  standIns.exclusionList = {
    body: r.leieFile([...r.demoExclusions, { LASTNAME: 'BARREDSON', FIRSTNAME: 'BO', NPI: npi }]),
  };
  await r.downloadList(ctx);
  await r.screenDuePackets(ctx);
  await r.onboard(await stage.signIn('unchecked'), { fullName: 'Una Checked, MD' });
  await ctx.db.execute(`update exclusion_list set download_due_at = loaded_at`);
}
