import { screen } from '@testing-library/react-native';
import { plusDays } from '@/helpers/calendar/days';
import { formatDay } from '@/helpers/format/dates';
import { formatDayRuns } from '@/helpers/wording/days';
import { Client } from '../support/client';
import { applyTo, dayFromNow, postJob } from '../support/hiring';
import { launchApp, runDemoServer, signOut, tap, tapLink } from '../support/nativeApp';

runDemoServer();

async function switchTo(account) {
  await tapLink('/account');
  await signOut();
  await tap(account);
  await screen.findAllByRole('link', { name: /^Account/ });
}

test('three radiologists fill eight days, one cancels, and those days alone return', async () => {
  const signIn = (name) => Client.signIn(process.env.EXPO_PUBLIC_SERVER_URL, `${name}@example.com`);
  const [facility, lucja] = [await signIn('facility'), await signIn('lucja')];
  const today = await dayFromNow(facility, 0);
  const days = Array.from({ length: 8 }, (_, at) => plusDays(today, 10 + at));
  const posting = await postJob(facility, {
    ...{ title: 'Eight days', startOn: days[0], endOn: days[7] },
    ...{ rateCents: 320_000, rateUnit: 'shift', shiftHours: 8 },
  });

  async function applyFor(wanted, total) {
    await tapLink(`/jobs/${posting.id}`);
    await tap('Apply');
    for (const day of days)
      if (!wanted.includes(day)) await tap(`${formatDay(day, today)}, $3,200`, 'checkbox');
    await screen.findByText(`${total}. You keep all of it.`);
    await tap('Send application');
    await screen.findByText('See your application');
  }
  async function accept({ id }) {
    await tapLink(`/applications/${id}`);
    await tap('Accept offer');
    await tap('Accept');
    await screen.findByText('Sign agreement');
  }

  launchApp();
  await tap(/Dana Testwell/);
  await screen.findByText('Eight days');
  await applyFor(days.slice(0, 3), '$9,600 for 3 shifts');
  await switchTo(/Omar Sampleton/);
  await applyFor(days.slice(3, 7), '$12,800 for 4 shifts');
  await applyTo(lucja, posting, { days: days.slice(7) });

  await switchTo(/Example Valley Imaging/);
  const applications = await facility.all(`/postings/${posting.id}/applications`);
  for (const { id } of applications) {
    await tapLink(`/applications/${id}/offer`);
    await tap('Send offer');
    await screen.findByText('Offer sent · waiting for the radiologist');
  }
  const [ofLucja, ofOmar, ofDana] = await facility.all(`/postings/${posting.id}/applications`);
  await lucja.post(`/offers/${ofLucja.offer.id}/accept`);
  await switchTo(/Dana Testwell/);
  await accept(ofDana);
  await switchTo(/Omar Sampleton/);
  await accept(ofOmar);
  expect((await facility.get(`/postings/${posting.id}`)).status).toBe('filled');

  await tap('Cancel agreement');
  await tap('Cancel it');
  await screen.findByText('Agreement cancelled');
  await switchTo(/Dana Testwell/);
  expect(await screen.findByRole('button', { name: /Eight days/ })).toHaveTextContent(
    `${formatDayRuns(days.slice(3, 7), today)} · 4 of 8 days open`,
    { exact: false },
  );
});
