import { button, expect, field, inspect, shown, test } from '../../support/browser';
import { applyTo, postJob } from '../../support/hiring';
import { expectToast, newestPosting } from '../../support/postingForm';

test('Acceptance check 12: with one applicant, an edit of the rate is refused with an explanation', async ({
  open,
  api,
}) => {
  const client = await api('facility@example.com');
  const posting = await postJob(client);
  const page = await open('facility@example.com', `/postings/${posting.id}/edit`);
  await field(page, 'Rate').fill('320');
  // The application lands just ahead of the edit, so the screen cannot have known of it.
  await page.route(`**/postings/${posting.id}`, async (route) => {
    if (route.request().method() === 'PATCH')
      await applyTo(await api('radiologist@example.com'), posting);
    await route.continue();
  });
  const edit = page.waitForResponse((reply) => reply.request().method() === 'PATCH');
  await button(page, 'Save changes').click();
  expect((await edit).status()).toBe(403);
  await expect(button(page, 'Keep $300/hour')).toBeVisible();
  await expect(page.getByRole('alert').first()).toContainText(
    'Someone has applied at this rate, so the rate and the terms that set its worth are locked.',
  );
  expect((await client.get(`/postings/${posting.id}`)).rateCents).toBe(30_000);
  await expect(field(page, 'Rate')).not.toBeEditable();
  await expect(
    shown(page, 'Locked, because someone has applied on these terms.').first(),
  ).toBeVisible();
  await inspect(page, 'edit-locked');

  // The way out keeps what was typed.
  await button(page, 'Close and repost').click();
  await expect(field(page, 'Rate')).toHaveValue('$320');
  await expect(field(page, 'Rate')).toBeEditable();
  await button(page, 'Close and repost').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close and repost' }).click();
  await expectToast(page, 'Reposted. Your applicants are invited.');
  expect(await newestPosting(client)).toMatchObject({
    rateCents: 32_000,
    status: 'open',
    isLocked: false,
  });
  expect(await client.get(`/postings/${posting.id}`)).toMatchObject({
    rateCents: 30_000,
    status: 'closed',
  });
});
