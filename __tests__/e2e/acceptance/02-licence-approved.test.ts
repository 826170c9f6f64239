import { button, desktop, expect, inspect, shown, test } from '../../support/browser';
import { postJob } from '../../support/hiring';
import { packetStatusOf } from '../../support/packets';

test('Acceptance check 2: once the operator approves the licence, the packet is verified and Apply is enabled', async ({
  api,
  open,
}) => {
  const posting = await postJob(await api('facility@example.com'));
  const radiologist = await open('newcomer@example.com', `/jobs/${posting.id}`);
  await expect(button(radiologist, 'Finish verification')).toBeVisible();

  const operator = await open('operator@example.com', '/queue', desktop);
  await button(operator, /California licence.*Priya Demoson/).click();
  await expect(operator.getByTestId('pdf page')).toContainText('Priya Demoson');
  await inspect(operator, 'review-licence');
  await button(operator, 'Approve').click();
  await expect(shown(operator, 'Nothing to review')).toBeVisible();

  expect(await packetStatusOf(await api('newcomer@example.com'))).toBe('verified');
  await expect(button(radiologist, 'Apply')).toBeEnabled();
});
