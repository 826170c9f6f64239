import { button, expect, inspect, shown, test } from '../../support/browser';
import { applyTo, dayFromNow, postJob, skipDays } from '../../support/hiring';
import { packetStatusOf, sendAndApprove } from '../../support/packets';

test('Acceptance check 3: a licence that expired yesterday lapses the packet, and facilities see the badge', async ({
  api,
  open,
}) => {
  const radiologist = await api('newcomer@example.com');
  await sendAndApprove(
    await api('operator@example.com'),
    radiologist,
    'CA',
    await dayFromNow(radiologist, 1),
  );
  const posting = await postJob(await api('facility@example.com'));
  await applyTo(radiologist, posting);

  const own = await open('newcomer@example.com', '/verification');
  await expect(shown(own, 'Expires soon. Send the renewed licence.')).toBeVisible();
  await inspect(own, 'checklist-expiring');

  await skipDays(radiologist, 2);
  expect(await packetStatusOf(radiologist)).toBe('lapsed');

  const facility = await open('facility@example.com', `/postings/${posting.id}`);
  await expect(shown(facility, 'Licence expired').first()).toBeVisible();
  await shown(facility, 'Priya Demoson, MD').click();
  await button(facility, /Review packet/).click();
  await expect(facility.getByTestId('packet summary')).toContainText('Licence expired');
  await expect(facility.getByTestId('packet summary')).toContainText('a screen, not credentialing');
  await expect(facility.getByRole('group', { name: 'California licence' })).toContainText(
    'Expired',
  );
  await expect(
    facility.getByRole('group', { name: 'Government ID' }).getByRole('button'),
  ).toHaveCount(0);
  await inspect(facility, 'packet');
  await facility.getByRole('group', { name: 'Board certificate' }).getByRole('button').click();
  await expect(facility.getByTestId('pdf page')).toContainText('Board certificate');

  await expect(button(own, 'Renew: California licence')).toBeVisible();
  await inspect(own, 'checklist-lapsed');
});
