import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayAt, monthOf, plusDays } from '@/helpers/calendar/days';
import { closingDay, plusMonths } from '@/helpers/calendar/months';
import { invoiceDayOf } from '@/helpers/rules/closes';
import { kindsBeside, totalsByRate, unitOf } from '@/helpers/rules/pay';
import { modalities, rateKinds, timeZones } from '@/types/vocabulary';
import { savePayoutAccount } from '../../server/accounts/payoutAccounts';
import { makeBankFile } from '../../server/billing/bank/makeBankFile';
import { voidBankFile } from '../../server/billing/bank/voidBankFile';
import { readBooks } from '../../server/billing/books';
import { closeMonths } from '../../server/billing/closeMonths';
import { eraseSettledPayees } from '../../server/billing/payees';
import { deposits, payouts } from '../../server/billing/payoutTables';
import { billedEntries, invoiceLines, invoices } from '../../server/billing/tables';
import { createContext } from '../../server/platform/context';
import { Problem } from '../../server/platform/problems';
import { addEntry, correctEntry, deleteEntry } from '../../server/timesheets/logWork';
import { confirmEntry, disputeEntry } from '../../server/timesheets/reviewWork';
import { timesheetEntries } from '../../server/timesheets/tables';
import { deleteAccount } from '../../server/workflows/deleteAccount';
import { bankAccount } from '../support/billing';
import { copyAgreement } from '../support/bulkAgreements';
import { expectBooksToMatchBank, moneyWeights, takeMoneyStep } from '../support/moneySteps';
import { withFees } from '../support/otherRates';
import { useTestServer } from '../support/testServer';
import { startWork } from '../support/work';

const server = useTestServer();

const weighted = (weights: Record<string, number>) =>
  fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  );
const anyStep = fc.record({
  action: weighted({
    logAndConfirm: 9,
    log: 4,
    confirm: 6,
    dispute: 3,
    correct: 2,
    deleteEntry: 1,
    deleteAccount: 1,
  }),
  pick: fc.nat(99),
  daysAgo: fc.nat(20),
  quarters: fc.integer({ min: 1, max: 48 }),
});
const anyMoneyStep = fc.record({ action: weighted(moneyWeights), pick: fc.nat(99) });
const anyCents = fc.integer({ min: 301, max: 199_999 });
const anyRate = fc.record({
  rateCents: anyCents,
  rateUnit: fc.constantFrom('hour', 'read', 'shift', 'shift', 'wrvu'),
  /** For each kind that fits the unit: its rate, or null for a job without it. */
  others: fc.array(fc.option(anyCents), {
    minLength: rateKinds.length,
    maxLength: rateKinds.length,
  }),
});

function withOtherRates({ others, ...main }, holidays: string[]) {
  const otherRates = kindsBeside[main.rateUnit].flatMap((kind, at) =>
    others[at]
      ? { kind, rateCents: others[at], ...(kind === 'holiday' && { days: holidays }) }
      : [],
  );
  return { ...main, otherRates: withFees(otherRates), modalities };
}

function someWork(hire, pick: number, quarters: number) {
  const kinds = hire.otherRates.map(({ kind }) =>
    ['weekend', 'holiday'].includes(kind) ? null : kind,
  );
  const rateKind = [null, ...kinds][pick % (kinds.length + 1)];
  const quantities = {
    hour: { hours: quarters / 4 },
    read: { reads: quarters * 3 },
    shift: { shifts: rateKind ? 1 : 1 + (quarters % 2) },
    wrvu: { wrvus: (quarters * 137) / 100 },
  };
  return { rateKind, ...quantities[unitOf(rateKind, hire.rateUnit)] };
}

// Months, days and hours from the start. On each 1st and 8th, some time zones have turned and some not.
const moments = [
  [0, 12, 12],
  [0, 25, 12],
  [1, 1, 6],
  [1, 1, 9],
  [1, 8, 6],
  [2, 1, 5],
  [2, 9, 12],
  [4, 1, 7],
  [4, 2, 12],
] as const;
// Runs of the month close before each moment's steps: missed, single, or several at once.
const runs = [1, 0, 2, 0, 1, 3, 0, 1, 2];

const anyHistory = fc.record({
  timeZone: fc.constantFrom(...timeZones),
  rates: fc.array(anyRate, { minLength: 1, maxLength: 2 }),
  steps: fc.array(anyStep, { minLength: moments.length, maxLength: moments.length }),
  moneySteps: fc.array(fc.array(anyMoneyStep, { maxLength: 1 }), {
    minLength: moments.length,
    maxLength: moments.length,
  }),
});

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

test('200 random histories bill each confirmed entry once, and pay out what was paid', async () => {
  const template = await startWork(await server.newFacility(), await server.newRadiologist());
  const plans = fc.sample(anyHistory, { numRuns: 200, unbiased: true });
  const holidays = Array.from({ length: 40 }, (_, at) => plusDays(template.startOn, at * 5));
  const made = await copyAgreement(
    server.ctx,
    template.id,
    plans.map((plan) => ({
      ...plan,
      rates: plan.rates.map((rate) => withOtherRates(rate, holidays)),
    })),
  );
  const firstMonth = plusMonths(monthOf(template.startOn), 1);
  let now = server.ctx.clock.now();
  // The real use cases on a clock of their own, without the mail and PDFs of some 500 invoices.
  const ctx = createContext(
    { ...server.ctx, clock: { now: () => now, realNow: () => now } },
    { enqueue: async () => {} } as any,
    server.ctx.reactions,
  );
  const operator: any = { role: 'operator', userId: server.operator.user.id };
  const done: Record<string, number> = {};
  const attempt = async (action: string, work: () => Promise<unknown>) => {
    try {
      const result = await ctx.transaction(work);
      // A transaction may run twice, so a step notes what it moved only once it has committed.
      if (typeof result === 'function') result();
      if (result !== false) done[action] = (done[action] ?? 0) + 1;
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
    }
  };
  const histories = made.map((one, index) => ({
    ...one,
    steps: plans[index]!.steps,
    // Half of the facilities never pay, which keeps the run short.
    moneySteps: index % 2 === 0 ? plans[index]!.moneySteps : [],
    bank: { in: 0, out: 0 },
    entries: [] as { id: string; hire: any }[],
    deleted: new Set<string>(),
  }));
  for (const { radiologistId } of made.flatMap((one) => one.agreements))
    await savePayoutAccount(ctx, radiologistId, bankAccount as any);

  async function take(history: (typeof histories)[number], { action, pick, daysAgo, quarters }) {
    const { facilityId, memberId, entries, deleted } = history;
    const member: any = { role: 'facility', userId: memberId, facilityId };
    const entry = entries.at(-1 - (pick % Math.min(entries.length, 2)));
    const isNew = action.startsWith('log') || action === 'deleteAccount' || !entry;
    const hire = isNew ? history.agreements[pick % history.agreements.length]! : entry.hire;
    const doctor: any = { role: 'radiologist', userId: hire.radiologistId, facilityId: null };
    const work = {
      workDate: plusDays(dayAt(now, history.timeZone), -daysAgo),
      ...someWork(hire, pick, quarters),
    };
    if (action === 'confirm') return !!entry && confirmEntry(ctx, member, entry.id);
    if (action === 'dispute')
      return !!entry && disputeEntry(ctx, member, entry.id, { reason: 'Too long.' });
    if (deleted.has(doctor.userId)) return false;
    if (action === 'correct') return !!entry && correctEntry(ctx, doctor, entry.id, work);
    if (action === 'deleteEntry') return !!entry && deleteEntry(ctx, doctor, entry.id);
    if (action === 'deleteAccount') return deleted.add(doctor.userId) && deleteAccount(ctx, doctor);
    const { id } = await addEntry(ctx, doctor, hire.id, work);
    entries.push({ id, hire });
    if (action === 'logAndConfirm') await confirmEntry(ctx, member, id);
  }

  const asIssued = new Map<string, string>();
  async function expectIssuedUnchanged() {
    const lines = await ctx.db.select().from(invoiceLines).orderBy(invoiceLines.position);
    const all = await ctx.db.select().from(invoices);
    for (const { status, paidOn, voidReason, remindedOn, pdfRef, mailedAt, ...invoice } of all) {
      const text = JSON.stringify([invoice, lines.filter((line) => line.invoiceId === invoice.id)]);
      expect(text).toBe(asIssued.get(invoice.id) ?? text);
      asIssued.set(invoice.id, text);
    }
    expect(all).toHaveLength(asIssued.size);
  }

  for (const [index, [months, date, hour]] of moments.entries()) {
    const day = plusDays(`${plusMonths(firstMonth, months)}-01`, date - 1);
    now = `${day}T${String(hour).padStart(2, '0')}:00:00.000Z`;
    const closing = Promise.all(Array.from({ length: runs[index]! }, () => closeMonths(ctx)));
    // Every other time, the steps race the close.
    if (index % 2 === 0) await closing;
    const queue = [...histories];
    const takeTurns = async () => {
      for (let history; (history = queue.pop());) {
        const step = history.steps[index];
        await attempt(step.action, () => take(history, step));
        for (const { action: actions, pick } of history.moneySteps[index] ?? [])
          for (const action of actions.split(' '))
            await attempt(action, () => takeMoneyStep(ctx, operator, history, { action, pick }));
      }
    };
    await Promise.all([closing, takeTurns(), takeTurns(), takeTurns()]);
    if (index === 5) await attempt('void', async () => voidBankFile(ctx, await makeBankFile(ctx)));
    if (index === 6) await attempt('file', () => makeBankFile(ctx));
    await eraseSettledPayees(ctx);
    await expectBooksToMatchBank(ctx, histories);
    await expectIssuedUnchanged();
  }
  now = `${closingDay(plusMonths(firstMonth, 4))}T17:00:00.000Z`;
  await closeMonths(ctx);
  await attempt('file', () => makeBankFile(ctx));
  await expectIssuedUnchanged();

  const allEntries = await ctx.db.select().from(timesheetEntries);
  const allInvoices = await ctx.db.select().from(invoices);
  const allLines = await ctx.db.select().from(invoiceLines);
  const allPayouts = await ctx.db.select().from(payouts);
  const allDeposits = await ctx.db.select().from(deposits);
  const lineOf = new Map(
    (await ctx.db.select().from(billedEntries)).map(({ entryId, lineId }) => [entryId, lineId]),
  );
  const closedOn = ({ replacesId, issuedOn }) =>
    replacesId ? closedOn(allInvoices.find(({ id }) => id === replacesId)!) : issuedOn;
  let lateCount = 0;
  for (const { facilityId, timeZone, agreements } of histories) {
    const entries = allEntries.filter((entry) => entry.facilityId === facilityId);
    const own = allInvoices.filter(
      (one) => one.facilityId === facilityId && one.kind === 'monthly' && one.status !== 'void',
    );
    const confirmed = entries.filter((entry) => entry.status === 'confirmed');
    expect(entries.filter((entry) => lineOf.has(entry.id))).toEqual(confirmed);
    const invoicedOn = (entry) =>
      invoiceDayOf(monthOf(entry.workDate), dayAt(entry.confirmedAt, timeZone));
    expect(own.map(closedOn).sort()).toEqual([...new Set(confirmed.map(invoicedOn))].sort());

    for (const invoice of own) {
      const lines = allLines.filter((line) => line.invoiceId === invoice.id);
      expect(invoice.lineTotalCents).toBe(sum(lines.map((line) => line.lineTotalCents)));
      expect(invoice.feeCents).toBe(sum(lines.map((line) => line.feeCents)));
      for (const line of lines) {
        const billed = confirmed.filter(
          (entry) =>
            entry.agreementId === line.agreementId &&
            entry.rateKind === line.rateKind &&
            monthOf(entry.workDate) === line.workMonth &&
            invoicedOn(entry) === closedOn(invoice),
        );
        expect(confirmed.filter((entry) => lineOf.get(entry.id) === line.id)).toEqual(billed);
        const hire = agreements.find(({ id }) => id === line.agreementId)!;
        const { rateCents, feeCents } =
          hire.otherRates.find(({ kind }) => kind === line.rateKind) ?? hire;
        const hundredths = sum(billed.map((entry) => Math.round(entry.quantity * 100)));
        const workCents = Math.floor((rateCents * hundredths + 50) / 100);
        expect(line.offerFeeCents).toBe(feeCents);
        expect(
          totalsByRate(
            hire,
            billed.map((entry) => ({ ...entry, month: line.workMonth })),
          ),
        ).toMatchObject([{ workCents, feeCents: line.feeCents }]);
        expect(line.lineTotalCents).toBe(workCents);
        expect(line.feeCents).toBe(Math.floor((workCents * 15 + 50) / 100));
        if (line.workMonth !== invoice.periodMonth) lateCount++;

        const paidOut = allPayouts.filter((payout) => payout.lineId === line.id);
        const expected = { amountCents: workCents, status: 'sent' };
        expect(paidOut).toMatchObject(invoice.status === 'paid' ? [expected] : []);
        for (const { id } of paidOut) {
          const live = allDeposits.filter((one) => one.payoutId === id && one.status === 'sent');
          expect(live).toHaveLength(1);
        }
      }
    }
  }
  // Each cent in the bank is a fee, pay to send, a part payment or a refund to send.
  const { months, payOwed, partPaymentsCents, refundsOwedCents } = await readBooks(ctx);
  expect(
    sum(
      months.map((one) => one.receivedCents - one.refundedCents - one.paidOutCents - one.feesCents),
    ),
  ).toBe(payOwed.scheduledCents + payOwed.failedCents + partPaymentsCents + refundsOwedCents);

  // The histories must really have reached each kind of event.
  expect(new Set(allLines.map((line) => line.rateKind))).toEqual(new Set([null, ...rateKinds]));
  expect(lateCount).toBeGreaterThan(50);
  for (const action of [
    'confirm',
    'dispute',
    'correct',
    'deleteEntry',
    'pay',
    'writeOff',
    'reissue',
    'deleteAccount',
  ])
    expect(done[action], action).toBeGreaterThan(5);
  for (const action of [...Object.keys(moneyWeights).join(' ').split(' '), 'void', 'file'])
    expect(done[action], action).toBeGreaterThan(0);
});
