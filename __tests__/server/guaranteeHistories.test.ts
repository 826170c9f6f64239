import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pay } from '../support/billing';
import { applyTo, dayFromNow, jobsByType, offerTo, postJob } from '../support/hiring';
import { useTestServer } from '../support/testServer';
import { signBoth } from '../support/work';

const server = useTestServer();

interface Hired {
  id: string;
  isSigned: boolean;
  isFree: boolean;
  /** The fee that this placement was charged, or that the one which it replaces was. */
  fee: { cents: number; isPaid: boolean };
}

/** One job's story, beside a model that knows nothing of postings. */
async function play(choices: number[], seen: Set<string>) {
  const { operator } = server;
  const facility = await server.newFacility();
  const startOn = await dayFromNow(facility, 10);
  const ids = [
    (await postJob(facility, { ...jobsByType.permanent, openings: 1 + (choices[0]! % 2) })).id,
  ];
  const readAll = () => Promise.all(ids.map((id) => facility.get(`/postings/${id}`)));
  const readOpen = async () => (await readAll()).filter(({ status }) => status === 'open');
  const hires: Hired[] = [];
  const unused: { claimId: string; fee: Hired['fee'] }[] = [];
  let [owedCents, refundCents, refundedCents] = [0, 0, 0];

  const settle = (id, status) =>
    operator.post(`/guarantee-claims/${id}/settle`, { status, reason: 'Not so.' });
  async function credit(claimId, fee: Hired['fee']) {
    refundedCents += (await settle(claimId, 'refunded')).refundCents;
    owedCents -= fee.cents;
    if (fee.isPaid) refundCents += fee.cents;
  }

  for (const choice of choices) {
    const pick = <T>(all: T[], salt: number) => all[Math.floor(choice / salt) % all.length]!;
    const open = await readOpen();
    const posting = pick(open, 7);
    const leaver = pick(hires, 11);
    async function claim() {
      hires.splice(hires.indexOf(leaver), 1);
      return (await facility.post(`/agreements/${leaver.id}/guarantee-claims`, { reason: 'Left.' }))
        .id;
    }
    const steps = {
      async hire() {
        const radiologist = await server.newRadiologist();
        const replaces = unused.shift();
        const feeCents = replaces ? 0 : Math.floor((posting.rateCents * 15 + 50) / 100);
        const offer = await offerTo(facility, await applyTo(radiologist, posting), { feeCents });
        const agreement = await radiologist.post(`/offers/${offer.id}/accept`);
        const [isSigned, isPaid] = [pick([true, true, false], 13), pick([true, false], 17)];
        if (isSigned) await signBoth(facility, radiologist, agreement);
        if (isPaid && !replaces) await pay(operator, (await facility.all('/invoices'))[0]);
        owedCents += feeCents;
        hires.push({
          id: agreement.id,
          isSigned,
          isFree: !!replaces,
          fee: replaces?.fee ?? { cents: feeCents, isPaid },
        });
        if (replaces) seen.add('free hire');
      },
      async repost() {
        ids.push(
          (
            await facility.post(`/postings/${posting.id}/repost`, {
              rateCents: posting.rateCents + 1_000_003,
            })
          ).id,
        );
      },
      async duplicate() {
        ids.push((await facility.post(`/postings/${pick(ids, 19)}/duplicate`, { startOn })).id);
      },
      close: () => facility.post(`/postings/${posting.id}/close`),
      async replace() {
        const claimId = await claim();
        await settle(claimId, 'replaced');
        unused.push({ claimId, fee: leaver.fee });
        const expected = open.length > 0 ? open.map(({ id }) => id) : [ids.at(-1)];
        // An unsigned agreement is cancelled, which returns its own place too.
        expect((await readOpen()).map(({ id }) => id)).toEqual(
          leaver.isSigned ? expected : expect.arrayContaining(expected),
        );
      },
      async credit() {
        await credit(await claim(), leaver.fee);
        expect((await facility.get(`/agreements/${leaver.id}`)).status).toBe(
          leaver.isSigned ? 'ended' : 'cancelled',
        );
        if (leaver.isFree) seen.add('free credit');
      },
      refuse: async () => settle(await claim(), 'refused'),
      async giveUp() {
        const { claimId, fee } = unused.pop()!;
        await credit(claimId, fee);
      },
    };
    const name = pick(
      [
        'duplicate',
        ...(posting ? ['hire', 'hire', 'hire', 'hire', 'repost', 'close'] : []),
        ...(leaver ? ['replace', 'replace', 'replace', 'credit', 'refuse'] : []),
        ...(unused.length > 0 ? ['giveUp'] : []),
      ],
      1,
    );
    seen.add(name);
    await steps[name]();
    const standing = (await facility.all('/invoices')).filter(
      ({ status }) => status !== 'credited',
    );
    expect(
      standing.reduce((sum, { totalCents }) => sum + totalCents, 0),
      name,
    ).toBe(owedCents);
    expect(refundedCents, name).toBe(refundCents);
  }
}

test(
  'through reposts, duplicates and claims, each fee buys one hire who stays or comes back once',
  { timeout: 180_000 },
  async () => {
    const seen = new Set<string>();
    const history = fc.array(fc.noBias(fc.nat(1e9)), { minLength: 22, maxLength: 22 });
    for (const choices of fc.sample(history, 6)) await play(choices, seen);
    expect([...seen].sort()).toEqual([
      'close',
      'credit',
      'duplicate',
      'free credit',
      'free hire',
      'giveUp',
      'hire',
      'refuse',
      'replace',
      'repost',
    ]);
  },
);
