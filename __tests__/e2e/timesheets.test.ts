import type { Page } from '@playwright/test';
import { monthOf, plusDays } from '@/helpers/calendar/days';
import { closingDay } from '@/helpers/calendar/months';
import { formatDay } from '@/helpers/format/dates';
import { skipMonths } from '../support/billing';
import { button, desktop, expect, field, inspect, shown, test } from '../support/browser';
import { jobsByType, skipDays } from '../support/hiring';
import { logWork, startWork } from '../support/work';

const entry = (page: Page, text: string) =>
  page.getByTestId('entry').filter({ hasText: text, visible: true });

test('work is logged, disputed, corrected and confirmed, and the operator decides the rest', async ({
  api,
  open,
}) => {
  const facility = await api('facility2@example.com');
  const radiologist = await api('radiologist2@example.com');
  await skipMonths(facility);
  const agreement = await startWork(facility, radiologist, jobsByType.perRead);
  const phone = await open('radiologist2@example.com', '/work');

  await test.step('the radiologist logs work and sees its value', async () => {
    await button(phone, 'Timesheet: Night cover').click();
    await button(phone, 'Log work').click();
    await field(phone, 'Reads').fill('1,000');
    await expect(phone.getByTestId('sum: 1,000 reads at $12.35/read')).toContainText('$12,350.00');
    await field(phone, 'Hours').fill('7.1');
    await button(phone, 'Submit').click();
    await expect(shown(phone, /Enter hours in quarter steps/)).toBeVisible();
    await button(phone, 'Close').click();
    await button(phone, 'Log work').click();
    await expect(field(phone, 'Reads')).toHaveValue('1,000');
    await field(phone, 'Hours').fill('7:30');
    await inspect(phone, 'timesheet-log');
    await button(phone, 'Submit').click();
    await expect(entry(phone, '1,000 reads (7.5 hours)')).toContainText('Submitted');
  });

  await skipDays(facility, 2);
  const workDate = (days: number) => ({ workDate: plusDays(agreement.startOn, days) });
  const mistaken = await logWork(radiologist, agreement, { ...workDate(1), reads: 20, hours: 2 });
  await logWork(radiologist, agreement, { ...workDate(2), reads: 30, hours: 3 });
  const desk = await open('facility2@example.com', '/timesheets', desktop);

  await test.step('the facility disputes one entry, and confirms only what it was shown', async () => {
    await expect(desk.getByTestId('totals')).toContainText(/\$14,912\.63.*3 entries/);
    await desk.getByRole('link', { name: /Night cover/ }).click();
    await button(desk, /^Dispute 1,000 reads/).click();
    await field(desk, 'Reason').fill('Our PACS shows 100.');
    await inspect(desk, 'timesheets-dispute');
    await button(desk, 'Dispute entry').click();
    await button(desk, 'Confirm all 2').waitFor();
    await inspect(desk, 'timesheets-to-confirm');
    await button(desk, 'Confirm all 2').click();
    await radiologist.put(`/timesheet-entries/${mistaken.id}`, { ...mistaken, reads: 25 });
    await button(desk, 'Confirm 2 entries').click();
    await expect(shown(desk, 'Confirmed 1 entry. Left out 1 that changed meanwhile')).toBeVisible();
    await expect(entry(desk, '25 reads')).toContainText('Submitted');
  });

  await test.step('the radiologist corrects it, and the facility confirms', async () => {
    await phone.reload();
    await expect(entry(phone, '1,000 reads')).toContainText('Our PACS shows 100.');
    await inspect(phone, 'timesheet');
    await button(phone, /^Correct 1,000 reads/).click();
    await field(phone, 'Reads').fill('100');
    await button(phone, 'Resubmit').click();
    // The list moves when the correction arrives, which would split a click in two.
    await expect(button(phone, /^Delete 100 reads/)).toBeVisible();
    await expect(shown(phone, /1,0\d\d reads/)).toHaveCount(0);
    await button(phone, /^Delete 25 reads/).click();
    await button(phone, 'Delete entry').click();
    await expect(entry(phone, '25 reads')).toHaveCount(0);

    await desk.goto(`/agreements/${agreement.id}/timesheet?month=${agreement.startOn.slice(0, 7)}`);
    await button(desk, /^Confirm 100 reads/).click();
    await button(desk, 'Confirm entry').click();
    await expect(desk.getByTestId('sum: Confirmed, 130 reads')).toContainText('$1,605.50');
    await expect(desk.getByTestId('sum: Platform fee 15%')).toContainText('$240.83');
    await inspect(desk, 'timesheet-facility');
  });

  await test.step('shift work is billed by the shift, and a reopened form has the new day', async () => {
    const byShift = await startWork(facility, radiologist, jobsByType.partTime);
    await phone.goto(`/agreements/${byShift.id}/timesheet`);
    await button(phone, 'Log work').click();
    await expect(field(phone, 'Shifts')).toHaveValue('1');
    await expect(field(phone, 'Hours')).toHaveValue('8');
    await field(phone, 'Hours').fill('6');
    await button(phone, 'Submit').click();
    await expect(entry(phone, '1 shift (6 hours)')).toContainText('$3,200.00');

    await button(phone, 'Log work').click();
    await expect(shown(phone, /^Already logged on this day: 1 shift/)).toBeVisible();
    await field(phone, 'Shifts').fill('2');
    await button(phone, 'Close').click();
    await skipDays(facility, 2);
    await button(phone, 'Log work').click();
    const today = plusDays(byShift.startOn, 2);
    await expect(phone.getByRole('dialog')).toContainText(formatDay(today, today));
    await expect(field(phone, 'Hours')).toHaveValue('16');
    await button(phone, 'Close').click();
    await phone.goto(`/agreements/${agreement.id}/timesheet`);
  });

  await test.step('the agreement ends, and the operator confirms what was left', async () => {
    await button(desk, 'Agreement').click();
    await button(desk, 'End agreement').click();
    await field(desk, 'Reason (optional)').fill('Our own reader is back.');
    await button(desk, 'End it').click();
    await expect(shown(desk, /ended this agreement on .* Our own reader is back/)).toBeVisible();

    await logWork(radiologist, agreement, { reads: 41, hours: 4 });
    const lateOn = plusDays(closingDay(monthOf(agreement.startOn)), 7);
    await facility.post('/demo/clock', { now: `${lateOn}T20:00:00Z` });
    await phone.reload();
    await expect(entry(phone, '41 reads')).toContainText('Overdue');
    await skipDays(facility, 25);
    const operator = await open('operator@example.com', '/cases/timesheets', desktop);
    await entry(operator, '41 reads').waitFor();
    await inspect(operator, 'timesheets-overdue');
    await button(operator, /^Confirm 41 reads/).click();
    await field(operator, 'Reason').fill('The facility did not answer.');
    await field(operator, 'Reads to confirm').fill('30');
    await inspect(operator, 'timesheets-part');
    await button(operator, 'Confirm entry').click();
    await expect(shown(operator, 'Entry confirmed')).toBeVisible();
    await phone.reload();
    await expect(entry(phone, '41 reads')).toContainText(
      /30 reads.*did not answer.*reduced by the operator.*Confirmed/,
    );
  });
});
