import { button, expect, openTab, shown, test } from '../../support/browser';
import { applyTo, offerTo, postJob } from '../../support/hiring';
import { say } from '../../support/socket';

test('Acceptance check 10: a thread is still visible and readable once its posting is filled', async ({
  api,
  open,
}) => {
  const [facility, passedOver, hired] = await Promise.all(
    ['facility', 'radiologist', 'radiologist2'].map((name) => api(`${name}@example.com`)),
  );
  const posting = await postJob(facility, { title: 'Autumn cover' });
  const { conversationId } = await applyTo(passedOver, posting);
  await say(facility, conversationId, 'Are you free in the first week?');
  await say(passedOver, conversationId, 'From the Tuesday on.');
  const offer = await offerTo(facility, await applyTo(hired, posting));
  await hired.post(`/offers/${offer.id}/accept`);
  expect((await facility.get(`/postings/${posting.id}`)).status).toBe('filled');

  const page = await open('radiologist@example.com');
  await openTab(page, 'Messages');
  await button(page, /Example Valley Imaging.*Autumn cover/).click();
  await expect(shown(page, 'Are you free in the first week?')).toBeVisible();
  await expect(shown(page, 'From the Tuesday on.')).toBeVisible();
});
