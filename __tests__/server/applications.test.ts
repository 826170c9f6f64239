import { expect, test } from 'vitest';
import { applyTo, offerTo, postJob } from '../support/hiring';
import { useTestServer } from '../support/testServer';

const server = useTestServer();

test('withdrawing declines the live offer, and applying again renews the same application', async () => {
  const { facility, radiologist } = server;
  const posting = await postJob(facility);
  const application = await applyTo(radiologist, posting);
  await offerTo(facility, application);

  expect(await radiologist.post(`/applications/${application.id}/withdraw`)).toMatchObject({
    status: 'withdrawn',
    offer: { status: 'declined' },
  });
  await expect(offerTo(facility, application)).rejects.toThrow('409');
  expect(await applyTo(radiologist, posting)).toMatchObject({
    id: application.id,
    conversationId: application.conversationId,
    status: 'applied',
  });
  await expect(applyTo(radiologist, posting)).rejects.toThrow('409 You have already applied');
});
