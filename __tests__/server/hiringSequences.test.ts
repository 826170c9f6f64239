import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayFromNow, jobsByType, offerBody, postJob, skipDays } from '../support/hiring';
import { useTestServer } from '../support/testServer';

const server = useTestServer();

interface Candidate {
  status: string | null;
  /** Oldest first. */
  offers: string[];
  applicationId?: string;
  offerId?: string;
  agreementId?: string;
}

/** The rules, written apart from the product's own tables. Each gives whether the step is allowed. */
class Model {
  candidates: Candidate[] = [0, 1, 2].map(() => ({ status: null, offers: [] }));
  posting = 'open';
  taken = 0;
  invoices = 0;

  constructor(readonly openings: number) {}

  private endOffer(one: Candidate, offer: string, status: string) {
    if (one.status !== 'offered') return false;
    one.offers[one.offers.length - 1] = offer;
    one.status = status;
    return true;
  }

  private leave(one: Candidate, offer: string, status: string) {
    if (!['applied', 'offered', 'declined'].includes(one.status!)) return false;
    this.endOffer(one, offer, status);
    one.status = status;
    return true;
  }

  apply(one: Candidate) {
    if (this.posting !== 'open' || ![null, 'withdrawn'].includes(one.status)) return false;
    one.status = 'applied';
    return true;
  }

  offer(one: Candidate) {
    if (this.posting !== 'open' || !['applied', 'declined'].includes(one.status!)) return false;
    one.offers.push('sent');
    one.status = 'offered';
    return true;
  }

  accept(one: Candidate) {
    if (!this.endOffer(one, 'accepted', 'accepted')) return false;
    this.invoices++;
    if (++this.taken === this.openings) {
      this.posting = 'filled';
      this.wait();
    }
    return true;
  }

  cancel(one: Candidate) {
    if (one.status !== 'accepted') return false;
    one.status = 'declined';
    this.taken--;
    if (this.posting === 'filled') this.posting = 'open';
    return true;
  }

  close() {
    if (this.posting === 'closed') return false;
    this.posting = 'closed';
    this.candidates.forEach((one) => this.withdrawOffer(one));
    return true;
  }

  wait() {
    this.candidates.forEach((one) => this.endOffer(one, 'expired', 'applied'));
    return true;
  }

  revise = (one: Candidate) => this.withdrawOffer(one) && this.offer(one);
  withdrawOffer = (one: Candidate) => this.endOffer(one, 'withdrawn', 'applied');
  decline = (one: Candidate) => this.endOffer(one, 'declined', 'declined');
  withdraw = (one: Candidate) => this.leave(one, 'declined', 'withdrawn');
  reject = (one: Candidate) => this.leave(one, 'withdrawn', 'rejected');
}

const weights = {
  apply: 8,
  offer: 14,
  accept: 7,
  cancel: 4,
  revise: 3,
  withdrawOffer: 2,
  decline: 4,
  withdraw: 2,
  reject: 1,
  wait: 1,
  close: 1,
};
const step = fc.tuple(
  fc.constantFrom(
    ...Object.entries(weights).flatMap(([name, weight]) => Array<string>(weight).fill(name)),
  ),
  fc.nat(2),
);

test('any sequence of hiring steps is allowed or refused just as the rules say', async () => {
  const radiologists = [server.radiologist, server.radiologist2, await server.newRadiologist()];
  const succeeded = new Set<string>();

  async function run(openings: number, steps: [string, number][]) {
    const facility = await server.newFacility();
    const startOn = await dayFromNow(facility, 400);
    const posting = await postJob(facility, { ...jobsByType.permanent, openings, startOn });
    const terms = offerBody({ job: posting });
    const model = new Model(openings);

    for (const [name, who] of [['apply', 0], ['apply', 1], ...steps] as [string, number][]) {
      const [one, radiologist] = [model.candidates[who], radiologists[who]];
      const { applicationId, offerId, agreementId } = one;
      const [client, path, body] = {
        apply: [
          radiologist,
          `/postings/${posting.id}/applications`,
          { termsVersion: posting.termsVersion },
        ],
        offer: [facility, `/applications/${applicationId}/offers`, terms],
        revise: [facility, `/offers/${offerId}/revise`, terms],
        withdrawOffer: [facility, `/offers/${offerId}/withdraw`],
        accept: [radiologist, `/offers/${offerId}/accept`],
        decline: [radiologist, `/offers/${offerId}/decline`],
        cancel: [radiologist, `/agreements/${agreementId}/cancel`],
        withdraw: [radiologist, `/applications/${applicationId}/withdraw`],
        reject: [facility, `/applications/${applicationId}/reject`],
        close: [facility, `/postings/${posting.id}/close`],
        wait: [],
      }[name] as any[];
      if (path?.includes('undefined')) continue;
      const isAllowed = model[name](one);
      if (isAllowed) succeeded.add(name);
      if (name === 'wait') {
        await skipDays(facility, 7);
        continue;
      }
      const reply = await client.call('POST', path, body);
      expect(reply.status, `${name}: ${reply.body.detail}`).toBe(isAllowed ? 200 : 409);
      const made = {
        apply: 'applicationId',
        offer: 'offerId',
        revise: 'offerId',
        accept: 'agreementId',
      }[name];
      if (isAllowed && made) one[made] = reply.body.id;
    }

    for (const { applicationId, status, offers } of model.candidates.filter((one) => one.status)) {
      const read = await facility.get(`/applications/${applicationId}`);
      expect([read.status, read.offers.map((offer) => offer.status).reverse()]).toEqual([
        status,
        offers,
      ]);
    }
    expect(await facility.get(`/postings/${posting.id}`)).toMatchObject({
      status: model.posting,
      openingsTaken: model.taken,
    });
    expect(await facility.all('/invoices')).toHaveLength(model.invoices);
  }

  const steps = fc.array(step, { minLength: 25, maxLength: 35 });
  await fc.assert(fc.asyncProperty(fc.integer({ min: 1, max: 2 }), steps, run), {
    numRuns: 12,
    unbiased: true,
  });
  expect([...succeeded].sort()).toEqual(Object.keys(weights).sort());
});
