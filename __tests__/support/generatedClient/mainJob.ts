// openApi.test.ts copies this beside a client that it has generated, checks its types, and runs it.
import * as api from './generated';
import { createClient } from './generated/client';

async function signIn(baseUrl: string, email: string) {
  const { data } = await api.signInVerifyCode({
    client: createClient({ baseUrl }),
    body: { email, code: '000000' },
    throwOnError: true,
  });
  return { client: createClient({ baseUrl, auth: data.token }), throwOnError: true } as const;
}

export async function runMainJob(baseUrl: string, startOn: string, description: File) {
  const facility = await signIn(baseUrl, 'facility@example.com');
  const radiologist = await signIn(baseUrl, 'radiologist@example.com');

  const { data: file } = await api.fileUpload({ ...facility, body: { file: description } });
  const job: api.NewPostingInput = {
    type: 'locum',
    title: 'Night cover',
    subspecialties: ['neuro', 'msk'],
    state: 'CA',
    modalities: ['ct'],
    rateCents: 30_000,
    rateUnit: 'hour',
    startOn,
    endOn: startOn,
    attachmentRef: file.fileRef,
    status: 'open',
  };
  const post = () =>
    api.postingCreate({ ...facility, body: job, headers: { 'Idempotency-Key': 'night-cover' } });
  const posting: api.Posting = (await post()).data;
  const repeat = (await post()).data;

  const { data: feed } = await api.feedList({
    ...radiologist,
    query: { type: ['locum', 'perRead'], state: ['CA'], minRateCents: 30_000, rateUnit: 'hour' },
  });
  const card = feed.items.find(({ id }) => id === posting.id);
  const download = await api.fileDownload({ ...radiologist, path: { fileRef: file.fileRef } });
  const attachment: Blob = download.data;
  const { data: application } = await api.applicationCreate({
    ...radiologist,
    path: { id: posting.id },
    body: { termsVersion: posting.termsVersion },
  });

  const offerWith = (feeCents: number) => ({
    path: { id: application.id },
    body: { rateCents: 30_000, feeCents, startOn, terms: 'Final reads.' },
  });
  const wrongFee = await api.offerSend({ client: facility.client, ...offerWith(1) });
  const refusal: api.Problem = wrongFee.error!;
  const offer: api.Offer = (await api.offerSend({ ...facility, ...offerWith(4500) })).data;
  const accepted = await api.offerAccept({ ...radiologist, path: { id: offer.id } });

  const path = { id: accepted.data.id };
  await api.agreementSign({ ...facility, path, body: { typedName: 'Fran Facility' } });
  await api.agreementSign({ ...radiologist, path, body: { typedName: 'Rae Radiologist' } });
  const { data: entry } = await api.timesheetAdd({
    ...radiologist,
    path,
    body: { workDate: startOn, hours: 8 },
  });
  const confirmed = await api.timesheetConfirm({ ...facility, path: { id: entry.id } });

  // @ts-expect-error A posting's type is one of a few words.
  job.type = 'volunteer';
  return { posting, repeat, card, attachment, refusal, offer, entry: confirmed.data };
}
