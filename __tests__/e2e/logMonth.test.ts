import type { Page } from '@playwright/test';
import { plusDays } from '@/helpers/calendar/days';
import { formatShortDay } from '@/helpers/format/dates';
import { invoicesFor, skipMonths } from '../support/billing';
import { card, expectToast, sumRow } from '../support/billingScreens';
import {
  button,
  countTaps,
  expect,
  field,
  inspect,
  openTab,
  shown,
  test,
} from '../support/browser';
import { dayFromNow, jobsByType } from '../support/hiring';
import { textOf, workbookOf } from '../support/tableFiles';
import { logWork, startWork } from '../support/work';

const [member, doctor] = ['facility2@example.com', 'radiologist2@example.com'];

/** An agreement that began on a 1st, seen on the next 1st. */
async function aMonthLater(api, jobOn: (day: (date: number) => string) => object) {
  const [facility, radiologist] = [await api(member), await api(doctor)];
  await skipMonths(facility);
  const first = await dayFromNow(facility, 0);
  const day = (date: number) => plusDays(first, date - 1);
  const agreement = await startWork(facility, radiologist, jobOn(day));
  await skipMonths(facility);
  const cell = (page: Page, date: number, what: string) =>
    field(page, `${formatShortDay(day(date), day(date))}, ${what}`);
  return { facility, radiologist, agreement, day, cell };
}

const priceList = () => ({
  ...jobsByType.perRead,
  rateCents: 1200,
  modalities: ['xray', 'ultrasound', 'ct', 'mri'],
  otherRates: Object.entries({ ultrasound: 2800, ct: 4500, mri: 6000, stat: 200 }).map(
    ([kind, rateCents]) => ({ kind, rateCents }),
  ),
});

async function pick(page: Page, name: string, bytes: Uint8Array | string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

test('1,415 reads go from a file to submitted in 6 taps, are confirmed in 3, and no patient leaves the page', async ({
  api,
  open,
}) => {
  const { facility, agreement, day, cell } = await aMonthLater(api, priceList);
  const study = (at: number, date = 1 + (at % 17)) => [
    `ZQXA${at}`,
    `ZQXM${at}`,
    'Zqxpatient, Madeup',
    ['CR', 'DX', 'US', 'CT', 'MR'][at % 5]!,
    `${day(date)} 08:30`,
    at < 20 ? 'STAT' : 'Routine',
  ];
  const rows = [
    [
      'Accession Number',
      'Patient MRN',
      'Patient Name',
      'Modality',
      'Report Finalized Date',
      'Priority',
    ],
    ...Array.from({ length: 1415 }, (_, at) => study(at)),
    study(30),
    study(2000, 0),
  ];
  const phone = await open(doctor);
  const sent: string[] = [];
  phone.context().on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
  phone.on('console', (line) => sent.push(line.text()));
  phone.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => sent.push(String(payload))),
  );
  await phone.reload();

  const taps = await countTaps(phone);
  await openTab(phone, 'Work');
  await button(phone, 'Timesheet: Night cover').click();
  await button(phone, 'Log a month').click();
  await inspect(phone, 'month-empty');
  await pick(phone, 'zqx worklist.xlsx', await workbookOf({ Reads: rows }));
  await expect(phone.getByTestId('worklist')).toContainText(
    /1,415 reads counted.*1 repeated study \(row 1417\).*1 read outside the agreement/,
  );
  await expect(phone.getByTestId('grid totals')).toHaveText(
    ['566', '283', '283', '283', '20'].join(''),
  );
  await expect(sumRow(phone, '17 days')).toContainText('$44,471.00');
  await inspect(phone, 'month-filled');
  const stored = JSON.stringify([
    await phone.context().storageState({ indexedDB: true }),
    await phone.evaluate(() => JSON.stringify(sessionStorage)),
  ]);
  await button(phone, 'Submit').click();
  await expectToast(phone, /to confirm$/);
  const tapInPicker = 1;
  expect((await taps()) + tapInPicker).toBe(6);
  expect(stored).toContain(`${day(17)} ct`);
  expect(sent.join()).toContain('shownQuantity');
  expect(stored + sent.join()).not.toMatch(/zqx/i);

  const desk = await open(member);
  const deskTaps = await countTaps(desk);
  await openTab(desk, 'Timesheets');
  await expect(sumRow(desk, '566 X-ray reads at $12')).toContainText('$6,792.00');
  await expect(sumRow(desk, 'Total')).toContainText('$51,141.65');
  await inspect(desk, 'month-waiting');
  await button(desk, /^Confirm 85: /).click();
  await button(desk, 'Confirm 85 entries').click();
  await expectToast(desk, 'Confirmed 85 entries');
  expect(await deskTaps()).toBe(3);

  await test.step('the same export adds nothing, and a longer one only its new reads', async () => {
    await button(phone, 'Log a month').click();
    await pick(phone, 'again.csv', textOf(rows));
    await expect(phone.getByTestId('worklist')).toContainText('1,415 reads');
    await expect(button(phone, 'Already submitted')).toBeDisabled();
    await button(phone, 'Use another file').click();
    await pick(phone, 'longer.csv', textOf([...rows, study(3003, 18)]));
    await expect(cell(phone, 18, 'CT reads')).toHaveValue('1');
    await button(phone, 'Submit').click();
    await button(desk, /^Confirm 1: /).click();
    await button(desk, 'Confirm 1 entry').click();
    await expectToast(desk, 'Confirmed 1 entry');
  });

  await test.step('the 8th invoices it, and a line opens its own entries', async () => {
    await phone.goto('/payouts');
    await expect(card(phone, 'earning', '284 CT reads')).toContainText(
      /close, on \w+ 8.*Expected around/,
    );
    await inspect(phone, 'month-payouts');
    await skipMonths(facility);
    const [invoice] = await invoicesFor(facility, agreement);
    expect(invoice.totalCents).toBe(5_114_165 + 5175);
    await desk.goto(`/billing/${invoice.id}`);
    await card(desk, 'invoice line', 'STAT')
      .getByRole('button', { name: 'Timesheet entries' })
      .click();
    await expect(card(desk, 'entry', 'STAT').first()).toContainText(`On invoice ${invoice.number}`);
    await expect(card(desk, 'entry', 'MRI')).toHaveCount(0);
    await inspect(desk, 'month-line');
  });
});

test('a wrong file is refused, and correcting a pasted list replaces what it had filled', async ({
  api,
  open,
}) => {
  const { agreement, day, cell } = await aMonthLater(api, priceList);
  const phone = await open(doctor, `/agreements/${agreement.id}/timesheet/month`);
  await cell(phone, 9, 'MRI reads').fill('4');
  await pick(phone, 'report.pdf', '%PDF-1.7\n');
  await expect(phone.getByRole('alert').filter({ hasText: 'PDF' })).toContainText('CSV');
  await inspect(phone, 'month-refused');
  await button(phone, 'Use another file').click();

  await button(phone, 'Paste rows').click();
  await field(phone, 'Rows').fill(
    textOf(
      [
        ['Date Signed', 'Other', 'Modality', 'Radiologist'],
        [day(2), day(3), 'CT', 'Testwell, Dana'],
        [day(2), day(3), 'MR', 'Sampleton, Omar'],
      ],
      '\t',
    ),
  );
  await button(phone, 'Read the rows').click();
  await button(phone, /^Your name in the file/).click();
  await phone.getByRole('dialog').getByText('Sampleton, Omar').click();
  await expect(cell(phone, 2, 'MRI reads')).toHaveValue('1');
  await button(phone, 'Check the columns').click();
  await button(phone, /^B: Other/).click();
  await phone.getByRole('radio', { name: 'Date signed' }).click();
  await button(phone, 'Done').click();
  await expect(cell(phone, 3, 'MRI reads')).toHaveValue('1');
  await expect(sumRow(phone, '2 days')).toContainText('$300.00');
  expect(JSON.stringify(await phone.context().storageState({ indexedDB: true }))).not.toContain(
    'Testwell, Dana',
  );
  await button(phone, 'Discard').click();
  await button(phone, 'Discard changes').click();
  await expect(sumRow(phone, '0 days')).toBeVisible();
  await phone.setViewportSize({ width: 320, height: 640 });
  await expect(shown(phone, 'Scroll sideways for all 5 rates.')).toBeVisible();
});

test('scheduled shifts fill the grid, slips are marked, and a confirmation is taken back', async ({
  api,
  open,
}) => {
  const { radiologist, agreement, day, cell } = await aMonthLater(api, (on) => ({
    ...{ rateCents: 320_000, rateUnit: 'shift', shiftHours: 8 },
    ...{ endOn: on(9), days: [1, 3, 5, 7, 9].map(on) },
  }));
  const phone = await open(doctor, `/agreements/${agreement.id}/timesheet`);
  await button(phone, 'Log a month').click();
  await button(phone, 'Log the scheduled days').click();
  await cell(phone, 3, 'shifts').fill('8');
  await phone.reload();
  await expect(shown(phone, /8 shifts last more than 24 hours/)).toBeVisible();
  await expect(button(phone, 'Submit')).toBeDisabled();
  await inspect(phone, 'month-slip');
  await cell(phone, 3, 'shifts').fill('1');

  await logWork(radiologist, agreement, { shifts: 2, hours: 16 });
  await expect(shown(phone, /1, shifts: now 2, was 0/)).toBeVisible();
  await button(phone, 'Continue with these changes').click();
  await expect(sumRow(phone, '5 days')).toContainText('$16,000.00');
  await inspect(phone, 'month-shifts');
  await button(phone, 'Submit').click();
  await button(phone, 'Submit anyway').click();
  await expectToast(phone, /to confirm$/);

  await logWork(radiologist, agreement, { workDate: day(9), shifts: 1 });
  const desk = await open(member, '/timesheets');
  await expect(desk.getByTestId('running total')).toContainText(
    /6 shifts.*\$22,080\.00.*5 shifts.*\$18,400\.00/,
  );
  await inspect(desk, 'month-marked');
  await button(desk, /^Confirm 5: /).click();
  await expect(desk.getByRole('dialog')).toContainText('leaves out 1 marked entry');
  await button(desk, 'Confirm 5 entries').click();
  await button(desk, /^Review: /).click();
  await expect(card(desk, 'entry', 'Repeats a day')).toContainText('Submitted');
  await button(desk, /^Take back the confirmation of .* 9$/).click();
  await expect(sumRow(desk, 'Confirmed, 4 shifts')).toContainText('$12,800.00');
  await inspect(desk, 'month-review');
});

test('a wrong export leaves nothing behind, and one of two months asks only for what is new', async ({
  api,
  open,
}) => {
  const { facility, agreement, day, cell } = await aMonthLater(api, priceList);
  const today = await dayFromNow(facility, 0);
  const phone = await open(doctor, `/agreements/${agreement.id}/timesheet/month`);
  const pickTotals = (...rows: string[][]) =>
    pick(phone, 'totals.csv', textOf([['Date', 'CT', 'MRI'], ...rows]));
  await cell(phone, 2, 'CT reads').fill('4');
  await pickTotals([day(2), '50', '60'], [day(3), '70', '80']);
  await expect(phone.getByTestId('worklist')).toContainText('replaced 1 figure');
  await button(phone, 'Use another file').click();
  await expect(sumRow(phone, '1 day')).toContainText('$180.00');

  await pickTotals([day(2), '4', '1'], [today, '2', '0']);
  await expect(shown(phone, /also has work that is not submitted/)).toBeVisible();
  await button(phone, 'Submit').click();
  await expect(sumRow(phone, '1 day')).toContainText('$90.00');
  await button(phone, 'Use another file').click();
  await pickTotals([day(2), '4', '1'], [today, '3', '0']);
  await expect(sumRow(phone, '1 day')).toContainText('$135.00');
  await expect(shown(phone, /also has work that is not submitted/)).toBeHidden();

  await button(phone, 'Use another file').click();
  await pickTotals([day(2), '3', '1']);
  await button(phone, 'Submit').click();
  await expect(phone.getByRole('dialog')).toContainText('Less than you submitted before');
  await inspect(phone, 'month-shorter');
});
