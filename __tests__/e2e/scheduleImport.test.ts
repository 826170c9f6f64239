import { readFileSync } from 'node:fs';
import { plusDays } from '@/helpers/calendar/days';
import { formatDay } from '@/helpers/format/dates';
import { sumRow } from '../support/billingScreens';
import {
  button,
  countTaps,
  desktop,
  expect,
  field,
  inspect,
  shown,
  test,
} from '../support/browser';
import { applyTo, dayFromNow, mondayNextMonth, offerTo } from '../support/hiring';
import { expectToast } from '../support/postingForm';
import { textOf, workbookOf } from '../support/tableFiles';

const email = 'facility@example.com';

/** Forty open shifts of five kinds, one of them with no rate, among some that are covered. */
function quarter(monday: string) {
  const kinds = [
    [14, 'Day general', 'Main campus', '8:00 AM', '4:00 PM', '$3,200'],
    [8, 'Evening emergency', 'Main campus', '3:00 PM', '11:00 PM', '3400'],
    [10, 'Overnight', 'Remote', '9:00 PM', '7:00 AM', '4.5k'],
    [6, 'Mammography', 'North clinic', '8:00 AM', '4:00 PM', '3600'],
    [2, 'Weekend general', 'Main campus', '8:00 AM', '6:00 PM', ''],
  ];
  return [
    ['Date', 'Shift', 'Site', 'Start', 'End', 'Rate', 'Radiologist'],
    ...kinds.flatMap(([count, ...kind], offset) =>
      Array.from({ length: count }, (_, at) => [
        plusDays(monday, offset + at * 4),
        ...kind,
        'OPEN',
      ]),
    ),
    [monday, 'Overnight', 'Remote', '9:00 PM', '7:00 AM', '', 'Dr. Colleaguename'],
    ['2/31/2030', 'Overnight', 'Remote', '9:00 PM', '7:00 AM', '4500', 'OPEN'],
  ];
}

async function paste(page, rows) {
  await button(page, 'Paste rows').click();
  await field(page, 'Rows').fill(textOf(rows, '\t'));
  await button(page, 'Read the rows').click();
}

test('forty shifts go from a file to published in at most 20 taps, and then show on the calendar', async ({
  open,
  api,
}) => {
  const [client, dana, omar] = [
    await api(email),
    await api('radiologist@example.com'),
    await api('radiologist2@example.com'),
  ];
  const [today, monday] = [await dayFromNow(client, 0), await mondayNextMonth(client)];
  const page = await open(email, '/postings', desktop);
  const sent = [];
  page.on('request', (request) => sent.push(request.postData()));
  const group = (name) => page.getByRole('group', { name, exact: true });
  const taps = await countTaps(page);
  await button(page, 'Import a schedule').click();
  await inspect(page, 'import-start');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const buffer = Buffer.from(await workbookOf({ Notes: [['Made up']], Quarter: quarter(monday) }));
  await (await chooser).setFiles({ name: 'Schedule.xlsx', mimeType: '', buffer });
  await expect(shown(page, /^40 open shifts to post\./)).toBeVisible();
  await expect(shown(page, /^Row 43: /)).toBeVisible();
  await page
    .getByRole('radiogroup', { name: /^Where the file/ })
    .getByRole('radio', { name: 'Shift' })
    .click();
  await inspect(page, 'import-preview');
  await group('Overnight').getByRole('checkbox', { name: 'Emergency' }).click();
  await button(page, 'Publish 5 postings').click();
  await expect(shown(page, 'Weekend general: A rate is needed.')).toBeVisible();
  await group('Weekend general').getByRole('textbox').click();
  await page.keyboard.type('4000');
  await expect(sumRow(page, 'If 40 shifts fill')).toContainText('$168,590.00');
  await button(page, 'Publish 5 postings').click();
  await expectToast(page, 'Published 5 postings');
  expect(await taps()).toBeLessThanOrEqual(20);
  expect(sent.join() + (await page.evaluate(() => JSON.stringify(localStorage)))).not.toContain(
    'Colleaguename',
  );

  const { id } = (await client.all('/postings')).find(({ title }) => title === 'Day general');
  const offerDay = async (radiologist, offset) =>
    offerTo(
      client,
      await applyTo(radiologist, { id, termsVersion: 1 }, { days: [plusDays(monday, offset)] }),
    );
  await dana.post(`/offers/${(await offerDay(dana, 0)).id}/accept`);
  await offerDay(omar, 4);
  await button(page, /^Site:/).click();
  await page.getByRole('dialog').getByText('Main campus').click();
  await expect(page.getByTestId('total: hired')).toContainText('1 shift$3,680.00');
  await expect(page.getByTestId('total: offered')).toContainText('1 shift$3,680.00');
  await expect(page.getByTestId('shift')).toContainText('Dana Testwell, MD');
  await inspect(page, 'coverage-calendar');
  const download = page.waitForEvent('download');
  await button(page, 'Download as CSV').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(
    `${monday},Hired,Day general,Main campus,08:00,16:00,"Dana Testwell, MD",1,shift,3200.00,3200.00,480.00,3680.00`,
  );
  const openDay = formatDay(plusDays(monday, 8), today);
  await button(page, new RegExp(`^${openDay}, `)).click();
  await button(page, /Day general.*Applicants for this day/).click();
  await expect(button(page, `Applicants for: ${openDay}`)).toBeVisible();

  const nextWeek = quarter(monday).slice(0, -1);
  nextWeek[3][0] = plusDays(monday, 9);
  await page.goto('/import');
  await paste(page, nextWeek);
  await expect(shown(page, /^1 open shift to post\..*39 already posted/)).toBeVisible();
  await page.getByRole('radio', { name: 'Shift' }).click();
  await page.getByRole('checkbox', { name: /^Remove from Day general/ }).click();
  await inspect(page, 'import-again');
  await button(page, 'Publish 1 posting and remove 1 day').click();
  await expectToast(page, 'Published 1 posting and removed 1 day');
  expect((await client.get(`/postings/${id}`)).days).toHaveLength(13);
});

test('a corrected column is remembered for that layout', async ({ open, api }) => {
  const rows = [
    ['Date', 'Shift', 'Zed'],
    [await mondayNextMonth(await api(email)), 'Neuro', 'Annex'],
  ];
  const page = await open(email, '/import');
  await paste(page, rows);
  await button(page, 'Check the columns').click();
  await inspect(page, 'import-columns');
  await button(page, /^C: Zed/).click();
  await page.getByRole('dialog').getByText('Site', { exact: true }).click();
  await expect(page.getByTestId('shift group')).toContainText('Annex');
  await page.reload();
  await paste(page, rows);
  await expect(page.getByTestId('shift group')).toContainText('Annex');
});

test('what was typed stays when a corrected file is chosen', async ({ open, api }) => {
  const monday = await mondayNextMonth(await api(email));
  const rowsWith = (day) => [
    ['Date', 'Shift'],
    [monday, 'Neuro'],
    [day, 'Neuro'],
  ];
  const page = await open(email, '/import');
  await paste(page, rowsWith('2/31/2030'));
  await field(page, 'Rate').fill('3200/shift');
  await field(page, 'Hours in a shift').fill('8');
  await button(page, 'Use another file').click();
  await paste(page, rowsWith(plusDays(monday, 1)));
  await expect(sumRow(page, 'If 2 shifts fill')).toContainText('$7,360.00');
});
