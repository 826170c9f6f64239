import { expect, test } from 'vitest';
import { plusDays } from '@/helpers/calendar/days';
import { feeCases, jobAt } from '../support/feeCases';
import { applyTo, dayFromNow, offerTo, postJob } from '../support/hiring';
import { useTestServer } from '../support/testServer';
import { logWork, signBoth } from '../support/work';

const server = useTestServer();

function entriesFor({ rateUnit, quantity }) {
  if (rateUnit === 'read') return [{ reads: quantity }];
  if (rateUnit === 'shift') return Array.from({ length: quantity }, () => ({ shifts: 1 }));
  if (rateUnit === 'salary') return [];
  return Array.from({ length: Math.ceil(quantity / 24) }, (_, day) => ({
    hours: Math.min(24, quantity - day * 24),
  }));
}

const firstOfNextMonth = (day) => `${plusDays(`${day.slice(0, 8)}01`, 31).slice(0, 8)}01`;

test('each fee case is offered at its fee line and no other, and invoiced to the cent', async () => {
  const facility = await server.newFacility();
  const goTo = (day) => facility.post('/demo/clock', { now: `${day}T20:00:00Z` });
  const startOn = firstOfNextMonth(await dayFromNow(facility, 0));

  const hires: any[] = [];
  for (const row of feeCases) {
    const radiologist = await server.newRadiologist();
    const application = await applyTo(radiologist, await postJob(facility, jobAt(row, startOn)));
    for (const feeCents of [row.feeLineCents - 1, row.feeLineCents + 1])
      await expect(offerTo(facility, application, { feeCents })).rejects.toThrow('409');
    const offer = await offerTo(facility, application, { feeCents: row.feeLineCents });
    const agreement = await radiologist.post(`/offers/${offer.id}/accept`);
    expect(agreement).toMatchObject({ rateCents: row.rateCents, feeCents: row.feeLineCents });
    await signBoth(facility, radiologist, agreement);
    hires.push({ row, radiologist, agreement });
  }

  await goTo(plusDays(startOn, 20));
  for (const { row, radiologist, agreement } of hires) {
    for (const [day, entry] of entriesFor(row).entries()) {
      const { id } = await logWork(radiologist, agreement, {
        workDate: plusDays(startOn, day),
        ...entry,
      });
      await facility.post(`/timesheet-entries/${id}/confirm`);
    }
  }
  await goTo(firstOfNextMonth(startOn));

  const lines = (await facility.all('/invoices')).flatMap((invoice) => invoice.lines);
  for (const { row, agreement } of hires) {
    expect(lines.filter((line) => line.agreementId === agreement.id)).toMatchObject([
      { lineTotalCents: row.rateUnit === 'salary' ? 0 : row.workCents, feeCents: row.feeCents },
    ]);
  }
});
