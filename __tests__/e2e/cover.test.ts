import { plusDays } from '@/helpers/calendar/days';
import { formatDay } from '@/helpers/format/dates';
import { formatDayRuns } from '@/helpers/wording/days';
import { button, expect, field, inspect, pickDays, shown, test } from '../support/browser';
import {
  applyTo,
  dayFromNow,
  jobsByType,
  mondayNextMonth,
  offerTo,
  postJob,
} from '../support/hiring';
import {
  chooseDates,
  expectToast,
  publish,
  radio,
  tick,
  unfoldDetails,
} from '../support/postingForm';
import { startWork } from '../support/work';

const email = 'facility@example.com';
const nights = {
  title: 'Eight nights',
  rateCents: 320_000,
  rateUnit: 'shift',
  dailyStartTime: '21:00',
  dailyEndTime: '07:00',
  dailyStartZone: 'America/Los_Angeles',
};

async function select(page, label: string, option: string) {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('dialog').getByText(option, { exact: true }).click();
}

test('three radiologists fill eight nights, one cancels, and those nights alone return', async ({
  open,
  api,
}) => {
  const client = await api(email);
  const [today, startOn] = [await dayFromNow(client, 0), await mondayNextMonth(client)];
  const days = Array.from({ length: 8 }, (_, at) => plusDays(startOn, at));
  const posting = await postJob(client, { ...nights, startOn, endOn: days[7] });
  const runs = (from: number, to: number) => formatDayRuns(days.slice(from, to), today);
  const night = (page, day) =>
    page.getByRole('checkbox', { name: new RegExp(`^${formatDay(day, today)}(,|$)`) });

  async function applyFor(account: string, wanted: string[], total: string) {
    const page = await open(account, `/jobs/${posting.id}`);
    await button(page, 'Apply').click();
    await expect(
      page.getByRole('dialog').getByText('$25,600 for 8 shifts. You keep all of it.'),
    ).toBeVisible();
    for (const day of days) if (!wanted.includes(day)) await night(page, day).click();
    await field(page, 'Note (optional)').fill('Happy to work nights.');
    await expect(shown(page, `${total}. You keep all of it.`)).toBeInViewport();
    if (wanted[0] === startOn) await inspect(page, 'apply-days');
    await button(page, 'Send application').click();
    await button(page, 'See your application').click();
    return page;
  }
  async function accept(page) {
    await button(page, 'Accept offer').click();
    await button(page, 'Accept').click();
    await expect(button(page, 'Sign agreement')).toBeVisible();
  }
  const dana = await applyFor('radiologist@example.com', days.slice(0, 3), '$9,600 for 3 shifts');
  const omar = await applyFor('radiologist2@example.com', days.slice(2, 7), '$16,000 for 5 shifts');
  const lucja = await applyFor('lucja@example.com', days.slice(7), '$3,200 for 1 shift');

  const facility = await open(email, `/postings/${posting.id}`);
  async function startOffer(day: string) {
    await facility.goto(`/postings/${posting.id}`);
    await select(facility, 'Applicants for', formatDay(day, today));
    await expect(facility.getByTestId('applicant')).toHaveCount(1);
    await button(facility, 'Make offer').click();
  }
  async function send() {
    await button(facility, 'Send offer').click();
    await expectToast(facility, 'Your offer is on its way');
  }
  await expect(shown(facility, `Applied for ${runs(2, 7)}`)).toBeVisible();
  await startOffer(days[0]);
  await expect(shown(facility, `Once accepted, ${runs(3, 8)} stay open.`)).toBeVisible();
  await send();
  await startOffer(days[3]);
  await expect(shown(facility, '“Happy to work nights.”')).toBeVisible();
  await expect(shown(facility, /^Dana Testwell, MD also holds an offer for/)).toBeVisible();
  await inspect(facility, 'offer-days');
  await night(facility, days[2]).click();
  await expect(shown(facility, /also holds an offer/)).toHaveCount(0);
  await expect(facility.getByTestId('sum: Estimated total')).toContainText('$14,720.00');
  await send();
  await accept(dana);
  await facility.goto(`/postings/${posting.id}`);
  await expect(facility.getByTestId('coverage')).toContainText(`${runs(3, 7)}Offered to Omar`);
  await inspect(facility, 'coverage');
  await accept(omar);
  await startOffer(days[7]);
  await expect(shown(facility, 'Once accepted, this fills the posting.')).toBeVisible();
  await send();
  await accept(lucja);
  expect((await client.get(`/postings/${posting.id}`)).status).toBe('filled');

  await button(omar, 'Cancel agreement').click();
  await button(omar, 'Cancel it').click();
  await expectToast(omar, 'Agreement cancelled');
  await postJob(await api('facility2@example.com'), {
    ...nights,
    title: 'Clashing nights',
    startOn: days[2],
    endOn: days[4],
  });
  await dana.goto('/jobs');
  await expect(button(dana, /Eight nights/)).toContainText(`${runs(3, 7)} · 4 of 8 nights open`);
  await expect(button(dana, /Eight nights/)).toContainText('$12,800 in all');
  await expect(button(dana, /Clashing nights.*You work/)).toBeVisible();
  await inspect(dana, 'feed-part-covered');
  await dana.goto('/work');
  await expect(button(dana, /Eight nights/).first()).toBeVisible();
  await inspect(dana, 'agenda');
  const download = dana.waitForEvent('download');
  await button(dana, 'Add to calendar').click();
  expect((await download).suggestedFilename()).toBe('Work.ics');
});

test('a posting takes times, a rotation, further states and a site, which the next one offers', async ({
  open,
  api,
}) => {
  const client = await api(email);
  const monday = await mondayNextMonth(client);
  await postJob(client, {
    siteName: 'North clinic',
    city: 'Madera',
    pacs: 'Mock PACS',
    credentialingWeeks: 3,
  });
  const page = await open(email, '/postings');
  await button(page, 'Post a job').click();
  await field(page, 'Rate').fill('$4,500/night');
  await button(page, /^Dates:/).click();
  await radio(page, 'Rotation').click();
  await pickDays(page, monday, plusDays(monday, 20));
  await expect(shown(page, /7 on, 7 off · 14 days$/)).toBeVisible();
  await inspect(page, 'rotation');
  await button(page, 'Done').click();
  await tick(page, 'Neuro', 'CT');
  await radio(page, 'Remote').click();
  await button(page, 'Patients in further states').click();
  await select(page, 'Further states', 'Arizona');
  await button(page, 'Done').click();
  await inspect(page, 'post-states');
  await unfoldDetails(page);
  await select(page, 'Daily start time', '9:00 PM');
  await select(page, 'End time', '7:00 AM');
  await page.getByRole('switch', { name: 'One radiologist for all days' }).click();
  await inspect(page, 'post-times');
  await field(page, 'Site').fill('Night desk');
  await expect(field(page, 'Shift length')).toHaveValue('10 hours');
  const posted = await publish(page, client);
  expect(posted).toMatchObject({
    shiftHours: 10,
    dailyEndTime: '07:00',
    otherStates: ['AZ'],
    allDaysRequired: true,
    siteName: 'Night desk',
  });
  expect(posted.days).toHaveLength(14);

  await button(page, 'Post a job').click();
  await radio(page, 'Part-time').click();
  await field(page, 'Rate').fill('300');
  await chooseDates(page, [monday, plusDays(monday, 4)]);
  await tick(page, 'Neuro', 'CT', 'North clinic');
  expect(await publish(page, client)).toMatchObject({
    ...{ startOn: monday, endOn: plusDays(monday, 4), workMode: 'onSite', otherStates: [] },
    ...{ siteName: 'North clinic', city: 'Madera', pacs: 'Mock PACS', credentialingWeeks: 3 },
  });

  await button(page, 'Post a job').click();
  const carried = page.getByTestId('carried over');
  await expect(carried).toContainText('North clinic');
  await field(page, 'City').fill('Clovis');
  await expect(carried).toHaveText(/^On.site in Clovis/);
});

test('a facility invites those who worked for it, and is asked about a place that an ending leaves', async ({
  open,
  api,
}) => {
  const [client, omar] = [await api(email), await api('radiologist2@example.com')];
  const agreement = await startWork(client, omar, { ...jobsByType.partTime, openings: 3 });
  const { id } = await postJob(client, { title: 'Spring cover' });
  const radiologist = await open('radiologist2@example.com', '/applications');
  const page = await open(email, `/postings/${id}`);
  await button(page, 'Invite').click();
  await expect(page.getByRole('checkbox', { name: /Omar/ })).toBeChecked();
  await inspect(page, 'invite');
  await button(page, /^Invite \d/).click();
  await expect(radiologist.getByTestId('invitations')).toContainText('Spring cover');
  await inspect(radiologist, 'invitations');

  await page.goto(`/postings/${agreement.postingId}`);
  await button(page, 'Close and repost').click();
  await unfoldDetails(page);
  await field(page, 'Openings').fill('2');
  await expect(shown(page, /^2 openings in all, 1 taken/)).toBeVisible();
  await button(page, 'Close and repost').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close and repost' }).click();
  await expectToast(page, 'Reposted. Your applicants are invited.');
  const [{ id: repostId }] = (await client.get('/postings?limit=1')).items;
  const repost = await client.get(`/postings/${repostId}`);
  expect(repost).toMatchObject({ openings: 2, openingsTaken: 1 });
  const dana = await api('radiologist@example.com');
  await dana.post(`/offers/${(await offerTo(client, await applyTo(dana, repost))).id}/accept`);

  await page.goto(`/agreements/${agreement.id}`);
  await button(page, 'End agreement').click();
  await button(page, 'End it').click();
  await expect(button(page, 'Reopen the place')).toBeVisible();
  await inspect(page, 'left-place');
  expect((await client.get(`/postings/${repostId}`)).status).toBe('filled');
  await button(page, 'Reopen the place').click();
  await expect(button(page, 'Close the posting')).toBeVisible();
  expect((await client.get(`/postings/${repostId}`)).status).toBe('open');
});
