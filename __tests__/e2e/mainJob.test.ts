import { builtCommand, startServerProcess } from '../../scripts/serverProcess';
import { button, desktop, expect, inspect, openTab, shown, test } from '../support/browser';
import { scratchFolder } from '../support/demoTemplate';
import { dayFromNow } from '../support/hiring';
import { accept, apply, offer, post } from '../support/mainJobSteps';

// The command itself on the built-in database, as `npm start` runs it.
const asStarted = test.extend({
  // oxlint-disable-next-line no-empty-pattern
  async demo({}, use) {
    const demo = await startServerProcess([
      ...builtCommand,
      'demo',
      '--port=0',
      `--data=${scratchFolder()}`,
    ]);
    await use(demo);
    await demo.stop();
  },
});

asStarted(
  'a locum job goes from posting at $300/hour to an accepted offer',
  async ({ open, api }) => {
    const clock = await api('facility@example.com');
    const facility = await open(null);
    await expect(shown(facility, 'Demo')).toBeVisible();
    await inspect(facility, 'sign-in');
    await button(facility, /Example Valley Imaging/).click();
    const title = 'Spring neuro cover';
    await post(facility, {
      type: 'Locum',
      rate: '300',
      title,
      days: [await dayFromNow(clock, 20), await dayFromNow(clock, 24)],
    });

    const radiologist = await open(null);
    await button(radiologist, /Dana Testwell/).click();
    await apply(radiologist, title, '$300/hour');
    await offer(facility, title, 'Platform fee 15%: $45.00 per hour');
    await accept(radiologist, title);

    const postings = await clock.all('/postings');
    expect(postings.find((posting) => posting.title === title)).toMatchObject({
      status: 'filled',
      startOn: await dayFromNow(clock, 20),
      endOn: await dayFromNow(clock, 24),
    });
  },
);

test('a $500,000 permanent offer, accepted, creates a $75,000 invoice', async ({ open, api }) => {
  const facility = await open('facility@example.com', '/', desktop);
  const title = 'Staff neuroradiologist';
  await post(facility, {
    type: 'Permanent',
    rate: '500k',
    title,
    days: [await dayFromNow(await api('facility@example.com'), 40)],
  });

  const radiologist = await open('radiologist@example.com');
  await apply(radiologist, title, '$500,000/year');
  await offer(facility, title, 'Placement fee: $75,000.00');
  await accept(radiologist, title);

  await openTab(facility, 'Billing');
  await expect(facility.getByRole('row').nth(1)).toContainText('$75,000.00');
  await inspect(facility, 'billing');
});
