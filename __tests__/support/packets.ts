import { plusDays } from '@/helpers/calendar/days';
import { madeUpNpi } from '../../server/demo/seed/people';
import type { Client } from './client';
import { samplePhoto, upload } from './sampleFiles';

let serial = 50_000;

export const nextNpi = () => madeUpNpi(++serial);

/** Makes a signed-in account a radiologist with an empty packet. */
export async function onboard(client: Client, changes = {}) {
  const details = {
    fullName: 'Robin Trialson, MD',
    npi: nextNpi(),
    subspecialties: ['neuro'],
    licenceStates: ['CA'],
    ...changes,
  };
  await client.post('/onboarding/radiologist', details);
  return details;
}

/** One item of the caller's packet, named by its kind or by a licence's state. */
export async function itemOf(radiologist: Client, name: string) {
  const { items } = await radiologist.get('/packet');
  return items.find(({ kind, licenceState }) => (licenceState ?? kind) === name);
}

export async function packetStatusOf(radiologist: Client) {
  return (await radiologist.get('/me')).radiologist.packetStatus;
}

/** Uploads a fitting file and sends it for review. A licence runs for 400 days unless told. */
export async function send(radiologist: Client, name: string, expiresOn?: string) {
  const item = await itemOf(radiologist, name);
  const file = ['id', 'selfieMatch'].includes(name)
    ? await upload(radiologist, await samplePhoto(), 'Photo.jpg')
    : await upload(radiologist);
  if (item.licenceState)
    expiresOn ??= plusDays((await radiologist.get('/demo/clock')).now.slice(0, 10), 400);
  await radiologist.post(`/packet/items/${item.id}/document`, { fileRef: file.fileRef, expiresOn });
  return file;
}

export async function reviewOf(operator: Client, radiologist: Client, name: string) {
  return operator.get(`/verification-items/${(await itemOf(radiologist, name)).id}`);
}

/** Approves an item as it now stands, or rejects it if there is a reason. Gives the whole reply. */
export async function tryToDecide(
  operator: Client,
  radiologist: Client,
  name: string,
  reason?: string,
) {
  const { id, revision } = await reviewOf(operator, radiologist, name);
  const path = `/verification-items/${id}/${reason ? 'reject' : 'approve'}`;
  return operator.call('POST', path, { revision, reason });
}

export async function decide(...decision: Parameters<typeof tryToDecide>) {
  const { status, body } = await tryToDecide(...decision);
  if (status !== 200) throw new Error(`${status} ${body.detail}`);
}

export async function sendAndApprove(
  operator: Client,
  radiologist: Client,
  name: string,
  expiresOn?: string,
) {
  const file = await send(radiologist, name, expiresOn);
  await decide(operator, radiologist, name);
  return file;
}
