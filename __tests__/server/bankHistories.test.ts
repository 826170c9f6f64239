import { parse, validate } from 'achkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bankAccount,
  confirmedWork,
  entriesIn,
  pay,
  returnFile,
  skipMonths,
} from '../support/billing';
import type { Client } from '../support/client';
import { useTestServer } from '../support/testServer';
import { startWork } from '../support/work';

const server = useTestServer();
let accountSerial = 1_000_000;

type Entry = ReturnType<typeof entriesIn>[number];

/** Plays against a bank that keeps its own record of the deposits that stand. */
async function play(choices: number[], seen: Set<string>) {
  const { operator } = server;
  const facility = await server.newFacility();
  const newAccount = (radiologist: Client) =>
    radiologist.put('/me/payout-details', {
      ...bankAccount,
      accountNumber: String(++accountSerial),
      isBusiness: accountSerial % 2 === 0,
    });
  /** By the amount that each is owed. */
  const payees = new Map<number, Client>();
  for (const hours of [1, 2.25, 3.5, 4.75]) {
    const radiologist = await server.newRadiologist();
    await newAccount(radiologist);
    await confirmedWork(facility, radiologist, await startWork(facility, radiologist), { hours });
    payees.set(hours * 30_000, radiologist);
  }
  await skipMonths(operator);
  await pay(operator, (await facility.all('/invoices'))[0]);

  let standing: Entry[] = [];
  async function makeFile() {
    if ((await operator.get('/bank/summary')).dueCount === 0) return undefined;
    const { id } = await operator.post('/bank/files');
    const { content } = await operator.post(`/bank/files/${id}/download`);
    expect(validate(content).errors).toEqual([]);
    seen.add(
      parse(content)
        .batches.map(({ sec }) => sec)
        .join('+'),
    );
    return { id, entries: entriesIn(content) };
  }
  async function sendFile() {
    const entries = (await makeFile())?.entries ?? [];
    const paid = standing.map(({ amountCents }) => amountCents);
    expect(entries.filter(({ amountCents }) => paid.includes(amountCents))).toEqual([]);
    standing.push(...entries);
  }
  async function comeBack(entry: Entry) {
    standing = standing.filter((one) => one !== entry);
    const content = returnFile([{ ...entry, code: 'R02' }]);
    const [{ outcome }] = (await operator.post('/bank/returns', { content })).results;
    seen.add(outcome);
    if (outcome === 'failed') await newAccount(payees.get(entry.amountCents)!);
  }

  for (const choice of choices) {
    const isSet = (bit: number) => (choice >> bit) % 2 === 1;
    for (const entry of standing.filter((_one, at) => isSet(at) || at === choice % 4))
      await comeBack(entry);
    const { id, entries } = (await makeFile())!;
    await operator.post(`/bank/files/${id}/void`);
    // The bank took the void file, or some of it.
    const taken = entries.filter((_one, at) => at === 0 || isSet(4 + at) || isSet(8));
    standing.push(...taken);
    // Until the first return, nothing can tell the product so.
    if (isSet(9)) standing.push(...(await makeFile())!.entries);
    await comeBack(taken[0]!);
    await sendFile();

    for (const { id: trace, payoutId, status } of await operator.all(
      `/bank/files/${id}/deposits`,
    )) {
      if (status !== 'doubtful') continue;
      const finding = taken.some((one) => one.trace === trace) ? 'paid' : 'notPaid';
      seen.add(finding);
      await operator.post(`/bank/files/${id}/finding`, { finding, payoutId });
      await sendFile();
    }
    for (const { status, amountCents } of await operator.all(`/bank/files/${id}/deposits`)) {
      const paid = standing.filter((one) => one.amountCents === amountCents);
      expect(paid).toHaveLength(status === 'duplicate' ? 2 : 1);
      if (status !== 'duplicate') continue;
      seen.add(status);
      await comeBack(paid[Number(isSet(10))]!);
    }
    await sendFile();
    for (const [amountCents, radiologist] of payees) {
      const paid = standing.filter((one) => one.amountCents === amountCents);
      expect(await radiologist.all('/payouts')).toMatchObject(
        paid.map(({ accountNumber }) => ({
          status: 'sent',
          accountLast4: accountNumber.slice(-4),
        })),
      );
      expect((await radiologist.get('/me/tax-details')).years).toMatchObject([
        { totalCents: amountCents },
      ]);
    }
  }
}

test(
  'once a void file is known to be taken, nothing is sent twice and the books match the bank',
  { timeout: 180_000 },
  async () => {
    await server.operator.post('/bank/files');
    const seen = new Set<string>();
    const history = fc.array(fc.noBias(fc.nat(2 ** 11)), { minLength: 4, maxLength: 4 });
    for (const choices of fc.sample(history, 4)) await play(choices, seen);
    expect([...seen]).toEqual(
      expect.arrayContaining([
        'PPD+CCD',
        'duplicate',
        'failed',
        'notPaid',
        'paid',
        'paidByAnother',
      ]),
    );
    expect(seen).not.toContain('unmatched');
  },
);
