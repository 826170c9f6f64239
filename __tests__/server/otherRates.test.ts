import { expect, test } from 'vitest';
import { plusDays } from '@/helpers/calendar/days';
import { formatAmount, formatMoney } from '@/helpers/format/money';
import { invoicesFor, pay, payoutsFor, skipMonths } from '../support/billing';
import {
  applyTo,
  hire,
  jobBody,
  mondayNextMonth,
  offerBody,
  offerTo,
  postJob,
  skipDays,
} from '../support/hiring';
import { rateCases, withFees } from '../support/otherRates';
import { pdfText } from '../support/pdf';
import { useTestServer } from '../support/testServer';
import { signBoth, startWork } from '../support/work';

const server = useTestServer();
const refusalOf = ({ status, body }) => [status, body.errors?.[0]?.field, body.detail];

test('every published case holds from posting to payout', async () => {
  const { operator } = server;
  const hires = [];
  for (const one of rateCases(await mondayNextMonth(operator))) {
    const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
    const { posting, agreement } = await hire(facility, radiologist, {
      ...one.job,
      openings: 2,
      isPublic: true,
    });
    await signBoth(facility, radiologist, agreement);
    hires.push({ ...one, facility, radiologist, agreement });

    const card = (await radiologist.all('/feed')).find(({ id }) => id === posting.id);
    expect(card.otherRates).toEqual(one.job.otherRates);
    const publicPage = await (await fetch(`${server.url}/public/jobs/${posting.id}`)).text();
    const { text } = agreement.clauses.find(({ heading }) => heading.endsWith('Pay and fee'));
    for (const { rateCents, feeLineCents } of one.lines) {
      expect(publicPage).toContain(formatAmount(rateCents));
      expect(text).toContain(formatAmount(rateCents));
      expect(text).toContain(`Platform fee 15%: ${formatMoney(feeLineCents)} per`);
    }
    expect(text.includes('own wRVU figures govern')).toBe(/wRVU|call/.test(one.about));
  }

  await skipMonths(operator);
  await skipDays(operator, 20);
  for (const { facility, radiologist, agreement, entries } of hires)
    for (const entry of entries) {
      const { id } = await radiologist.post(`/agreements/${agreement.id}/timesheet-entries`, entry);
      await facility.post(`/timesheet-entries/${id}/confirm`);
    }
  await skipMonths(operator);
  await server.ctx.jobs.drain();

  for (const { facility, radiologist, agreement, lines, totalCents } of hires) {
    const [invoice] = await invoicesFor(facility, agreement);
    const pdf = await pdfText(await facility.get(`/files/${invoice.pdfRef}`));
    expect(invoice.totalCents).toBe(totalCents);
    expect(invoice.lines).toHaveLength(lines.length);
    for (const { kind, rateCents, quantity, feeLineCents, workCents, feeCents } of lines) {
      expect(invoice.lines.find((line) => line.rateKind === kind)).toMatchObject({
        ...{ rateCents, quantity, feeCents },
        ...{ offerFeeCents: feeLineCents, lineTotalCents: workCents },
      });
      for (const cents of [feeLineCents, workCents, feeCents])
        expect(pdf).toContain(formatMoney(cents));
    }
    await pay(operator, invoice);
    const payouts = await payoutsFor(radiologist, agreement);
    expect(new Set(payouts.map((payout) => payout.amountCents))).toEqual(
      new Set(lines.map((line) => line.workCents)),
    );
    const inAll = formatMoney(lines.reduce((sum, line) => sum + line.workCents, 0));
    const mail = await server.mailTo(radiologist.user.email);
    expect(mail.filter(({ text }) => text.includes('has paid for your work'))).toMatchObject([
      { subject: expect.stringContaining(inAll) },
    ]);
  }
});

test('a bad rate names its field and posts nothing', async () => {
  const facility = await server.newFacility();
  const monday = await mondayNextMonth(facility);
  const weekdays = { startOn: monday, endOn: plusDays(monday, 4) };
  const reads = { type: 'perRead', rateUnit: 'read', rateCents: 1200 };
  const rate = (kind, more = {}) => ({ kind, rateCents: 4000, ...more });
  for (const [changes, otherRates, field, words] of [
    [{}, [rate('call'), rate('call')], 'otherRates', 'given twice'],
    [{}, [rate('stat')], 'otherRates', 'does not go with a rate per hour'],
    [{}, [rate('extraHour')], 'otherRates', 'does not go with'],
    [{ ...reads, rateUnit: 'wrvu' }, [rate('stat')], 'otherRates', 'per wRVU'],
    [reads, [rate('mri')], 'otherRates', 'MRI has a price'],
    [reads, [rate('ct', { rateCents: 1100 })], 'otherRates', 'less than the main rate'],
    [weekdays, [rate('weekend')], 'otherRates', 'on a weekend'],
    [
      weekdays,
      [rate('holiday', { days: [plusDays(monday, 9)] })],
      'otherRates',
      'None of these holidays',
    ],
    [{ weekdays: [0, 6] }, [rate('weekend')], 'rateCents', 'never be paid'],
    [{}, [rate('holiday')], 'otherRates', 'count as holidays'],
    [{}, [rate('extraWrvu')], 'otherRates', 'included'],
    [{}, [rate('extraWrvu', { included: 1.234 })], 'otherRates.0.included', 'two decimals'],
    [{}, [rate('callBack', { rateCents: 500_001 })], 'otherRates', 'at most $5,000/hour'],
  ]) {
    const reply = await facility.call(
      'POST',
      '/postings',
      await jobBody(facility, { ...changes, otherRates }),
    );
    expect(refusalOf(reply)).toEqual([400, field, expect.stringContaining(words)]);
  }
  expect(await facility.all('/postings')).toEqual([]);
});

test('rates lock, outlive a change of dates, and follow a duplicate where they apply', async () => {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const monday = await mondayNextMonth(facility);
  const { job } = rateCases(monday)[1];
  const [weekend, extraHour] = job.otherRates;
  const posting = await postJob(facility, job);
  const path = `/postings/${posting.id}`;
  const duplicate = (from, to) =>
    facility.post(`${path}/duplicate`, {
      startOn: plusDays(monday, from),
      endOn: plusDays(monday, to),
    });
  expect(await duplicate(7, 9)).toMatchObject({ rateCents: 320_000, otherRates: [extraHour] });
  expect(await duplicate(12, 13)).toMatchObject({ rateCents: 400_000, otherRates: [extraHour] });

  const application = await applyTo(radiologist, posting);
  expect(
    refusalOf(await facility.call('PATCH', path, { otherRates: [weekend] })).slice(0, 2),
  ).toEqual([403, 'otherRates']);
  await facility.patch(path, { otherRates: [extraHour, weekend], endOn: plusDays(monday, 4) });
  await facility.patch(path, { endOn: job.endOn });

  const send = async (otherRates) =>
    refusalOf(
      await facility.call(
        'POST',
        `/applications/${application.id}/offers`,
        offerBody(application, { otherRates }),
      ),
    );
  const lower = withFees([{ ...weekend, rateCents: 390_000 }, extraHour]);
  expect(await send(undefined)).toEqual([
    400,
    'otherRates',
    expect.stringContaining('Give the rate for'),
  ]);
  expect(await send([...lower, { kind: 'call', rateCents: 100, feeCents: 15 }])).toEqual([
    400,
    'otherRates',
    expect.stringContaining('no rate for'),
  ]);
  expect(await send([{ ...lower[0], feeCents: 60_000 }, lower[1]])).toEqual([
    409,
    undefined,
    expect.stringContaining('$585.00 per weekend shift'),
  ]);
  expect(await send(lower)).toEqual([
    400,
    'confirmLowerRate',
    expect.stringContaining('$4,000 per weekend shift'),
  ]);
  await offerTo(facility, application, { otherRates: lower, confirmLowerRate: true });
  expect((await server.mailTo(radiologist.user.email)).map(({ text }) => text).join()).toContain(
    'Weekend: $100 below the posted $4,000.',
  );
  expect((await facility.post(`${path}/repost`, { rateCents: 330_000 })).otherRates).toHaveLength(
    2,
  );
});

test('an entry must fit its rate and its day', async () => {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const [list, , , withCall, byWrvu] = rateCases(await mondayNextMonth(facility));
  const logger = async ({ job: { startOn, endOn, ...job } }) => {
    const agreement = await startWork(facility, radiologist, job);
    return async (entry) =>
      refusalOf(
        await radiologist.call('POST', `/agreements/${agreement.id}/timesheet-entries`, {
          workDate: agreement.startOn,
          ...entry,
        }),
      ).slice(0, 2);
  };
  const [reads, shifts, wrvus] = [await logger(list), await logger(withCall), await logger(byWrvu)];
  const fine = [200, undefined];
  expect(await reads({ rateKind: 'pet', reads: 1 })).toEqual([400, 'rateKind']);
  expect(await reads({ rateKind: 'stat', reads: 1, hours: 1 })).toEqual([400, 'hours']);
  expect(await wrvus({ wrvus: 1.234 })).toEqual([400, 'wrvus']);
  expect(await shifts({ rateKind: 'weekend', shifts: 1 })).toEqual([400, 'rateKind']);
  expect(await shifts({ rateKind: 'extraHour', hours: 1 })).toEqual([400, 'rateKind']);
  expect(await shifts({ shifts: 8, hours: 1 })).toEqual([400, 'shifts']);
  expect(await shifts({ shifts: 2, hours: 10 })).toEqual([400, 'hours']);
  expect(await shifts({ shifts: 2, hours: 11 })).toEqual(fine);
  expect(await shifts({ shifts: 1, hours: 1 })).toEqual([400, 'shifts']);
  expect(await shifts({ rateKind: 'callBack', hours: 13 })).toEqual(fine);
  expect(await shifts({ rateKind: 'call', shifts: 1 })).toEqual(fine);
  expect(await shifts({ rateKind: 'call', shifts: 1 })).toEqual([400, 'shifts']);
});
