import type { Page } from '@playwright/test';
import { plusDays } from '@/helpers/calendar/days';
import {
  button,
  desktop,
  expect,
  field,
  inspect,
  openTab,
  pickDays,
  shown,
  test,
} from '../support/browser';
import { applyTo, jobBody, mondayNextMonth, offerTo, postJob } from '../support/hiring';
import { nextNpi } from '../support/packets';
import { expectToast, publish, tick, unfoldDetails } from '../support/postingForm';

const email = 'facility@example.com';

/** Picks a file whose upload hangs until the returned function is called. */
async function startUpload(page: Page, buttonName: string, name: string) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/api/v1/files', (route) => released.then(() => route.continue()), {
    times: 1,
  });
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  const sent = page.waitForRequest('**/api/v1/files');
  await (await chooser).setFiles({ name, mimeType: '', buffer: Buffer.from('%PDF-1.4\n%%EOF\n') });
  await sent;
  return release;
}

async function expectReloadToAsk(page: Page) {
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();
}

test('a file reaches its draft or its message, however the screen is left', async ({
  open,
  api,
}) => {
  const client = await api(email);
  const { conversationId } = await applyTo(
    await api('radiologist@example.com'),
    await postJob(client),
  );
  const page = await open(email, '/post');
  await field(page, 'Rate').fill('310');
  await unfoldDetails(page);
  const arrive = await startUpload(page, 'Choose a file', 'Duties.pdf');
  await expectReloadToAsk(page);
  await button(page, 'Back').click();
  await expect(shown(page, 'A file is still uploading')).toBeVisible();
  await inspect(page, 'still-uploading');
  await button(page, 'Wait for it').click();
  await button(page, 'Save as draft').press('Enter');
  await expect(button(page, 'Save as draft')).toHaveAttribute('aria-busy', 'true');
  await expect(shown(page, 'Draft saved')).toHaveCount(0);
  arrive();
  await expectToast(page, 'Draft saved');
  await expect(page).toHaveURL(/\/postings$/);
  expect((await client.get('/posting-drafts')).items[0].form.attachment?.name).toBe('Duties.pdf');

  const thread = `/messages/${conversationId}`;
  await page.goto(thread);
  await field(page, 'Message').fill('The schedule is attached.');
  const arriveLate = await startUpload(page, 'Attach a file', 'Schedule.pdf');
  await button(page, 'Back').click();
  await button(page, 'Wait for it').click();
  arriveLate();
  await expect(button(page, 'Remove Schedule.pdf')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).not.toHaveURL(thread);
  await page.goto(thread);
  await expect(field(page, 'Message')).toHaveValue('The schedule is attached.');
  await button(page, 'Send').click();
  await expect
    .poll(async () => (await client.all(`/conversations/${conversationId}/messages`))[0])
    .toMatchObject({ body: 'The schedule is attached.', attachment: { name: 'Schedule.pdf' } });

  // Nothing is left behind to ask about.
  await button(page, 'Back').click();
  await openTab(page, 'Account');
  await button(page, 'Sign out').click();
  await expectToast(page, 'Signed out');
});

test("an edit shows a colleague's values, loses only what clashes, and outlives its posting", async ({
  open,
  api,
}) => {
  const client = await api(email);
  const { id } = await postJob(client);
  const page = await open(email, `/postings/${id}/edit`);
  await field(page, 'Rate').fill('310');
  await field(page, 'Title').fill('My own title');
  await client.patch(`/postings/${id}`, { rateCents: 36_000, pacs: 'OtherView' });
  await page.reload();
  await expect(page.getByTestId('clash')).toHaveText('Rate, yours$310/hourRate, theirs$360/hour');
  await expect(page.getByTestId('their change')).toHaveText('PACS, nowOtherView');
  await inspect(page, 'edit-clash');
  await button(page, 'Use their version').click();
  await expect(field(page, 'Rate')).toHaveValue('$360');
  await button(page, 'Undo my changes').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('My own title');

  await client.post(`/postings/${id}/close`);
  await page.goto(`/postings/${id}`);
  await inspect(page, 'posting-unsaved');
  await button(page, 'Review my changes').click();
  await button(page, 'Keep my changes in a new draft').click();
  await expect(page).toHaveURL(/draft=/);
  expect(await publish(page, client)).toMatchObject({
    title: 'My own title',
    rateCents: 36_000,
    pacs: 'OtherView',
  });
});

test('text typed offline survives an attempt to sign out, and a colleague publishing its draft', async ({
  open,
  api,
}) => {
  const client = await api(email);
  const page = await open(email, '/account', desktop);
  await expect(button(page, 'Sign out')).toBeVisible();
  await openTab(page, 'Postings');
  await button(page, 'Post a job').click();
  await field(page, 'Rate').fill('300');
  await unfoldDetails(page);
  await expect(shown(page, 'Draft saved')).toBeVisible();
  const [{ id }] = (await client.get('/posting-drafts')).items;
  const { version } = await client.get(`/posting-drafts/${id}`);

  await page.context().setOffline(true);
  await field(page, 'Description').fill('Written in a tunnel.');
  await openTab(page, 'Account');
  await button(page, 'Sign out').click();
  await expect(shown(page, '1 posting draft not sent yet')).toBeVisible();
  await inspect(page, 'sign-out-unsent');
  await button(page, 'Stay signed in').click();

  const draft = { id, knownVersions: [version] };
  await client.post('/postings', await jobBody(client, { rateCents: 33_000, draft }));
  await page.context().setOffline(false);
  await page.goto(`/post?draft=${id}`);
  await button(page, 'See the posting').click();
  await expect(shown(page, 'This device has changes to it that are not saved.')).toBeVisible();
  await button(page, 'Review my changes').click();
  await button(page, 'Save changes').click();
  await expectToast(page, 'Changes saved');
  expect(await client.get(`/postings/${id}`)).toMatchObject({
    title: 'Night cover',
    rateCents: 33_000,
    descriptionText: 'Written in a tunnel.',
  });
  await expect(button(page, 'Review my changes')).toHaveCount(0);
});

test('Change more keeps the dates that were picked, and the suggested title follows them', async ({
  open,
  api,
}) => {
  const client = await api(email);
  const monday = await mondayNextMonth(client);
  const { id } = await postJob(client, {
    title: 'Weekend neuroradiology locum cover',
    subspecialties: ['neuro'],
    weekdays: [0, 6],
    startOn: plusDays(monday, 5),
    endOn: plusDays(monday, 6),
    expectedQuantity: 20,
  });
  const page = await open(email, `/postings/${id}`);
  await button(page, 'Duplicate').click();
  await tick(page, 'Saturday', 'Sunday');
  await pickDays(page, plusDays(monday, 7), plusDays(monday, 11));
  await button(page, 'Change more').click();
  await expect(field(page, 'Title')).toHaveValue('Neuroradiology locum cover');
  expect(await publish(page, client)).toMatchObject({
    startOn: plusDays(monday, 7),
    endOn: plusDays(monday, 11),
    weekdays: null,
    expectedQuantity: 50,
  });
});

test('onboarding and invitations outlast a reload, and what is never stored asks first', async ({
  open,
}) => {
  const page = await open('first-visit@example.com');
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  const npi = nextNpi();
  await button(page, /^Radiologist/).click();
  await field(page, 'Full name').fill('Robin Trialson, MD');
  await field(page, 'NPI').fill(npi.slice(0, 4));
  await tick(page, 'Neuro');
  await page.reload();
  await expect(field(page, 'Full name')).toHaveValue('Robin Trialson, MD');
  await expect(field(page, 'NPI')).toHaveValue(npi.slice(0, 4));
  await field(page, 'NPI').fill(npi);
  await button(page, /^Licence states/).click();
  await page.getByRole('dialog').getByText('California').click();
  await button(page, 'Done').click();
  await button(page, 'Continue').click();
  await field(page, 'Account number').fill('90817263');
  await expectReloadToAsk(page);
  expect(await stored()).not.toContain('90817263');

  await button(page, 'Back').click();
  await button(page, 'Back').press('Enter');
  await button(page, /^Facility/).press('Enter');
  await field(page, 'Facility name').fill('Made-up Imaging');
  await field(page, 'City').fill('Austin');
  await button(page, /^State/).click();
  await page.getByRole('dialog').getByText('Texas').click();
  await page.reload();
  await expect(field(page, 'Facility name')).toHaveValue('Made-up Imaging');
  await expect(button(page, /^Time zone.*Central/)).toBeVisible();
  await button(page, 'Continue').click();
  await expect(shown(page, 'No postings yet')).toBeVisible();
  await expect.poll(stored).not.toContain('onboarding');

  await page.goto('/account/team');
  await field(page, 'Invite colleagues').fill('ann@example.com, bo@exa');
  await page.reload();
  await expect(field(page, 'Invite colleagues')).toHaveValue('ann@example.com, bo@exa');
  await page.goto('/account/profile');
  await field(page, 'City').click();
  await page.keyboard.type(' North');
  await expectReloadToAsk(page);
});

test('a sheet keeps its document through a reload, and asks before one drops its text', async ({
  open,
  api,
}) => {
  const radiologist = 'radiologist@example.com';
  const facility = await api(email);
  const application = await applyTo(await api(radiologist), await postJob(facility));
  await offerTo(facility, application);
  const page = await open(radiologist, '/verification');
  const openSheet = () => button(page, /^Replace.*CV/).click();
  await openSheet();
  (await startUpload(page, 'Choose a file', 'New CV.pdf'))();
  await expect(button(page, 'Remove New CV.pdf')).toBeVisible();
  await page.reload();
  await openSheet();
  await expect(button(page, 'Remove New CV.pdf')).toBeVisible();

  await page.goto(`/applications/${application.id}`);
  await button(page, 'Decline').click();
  await page.getByRole('dialog').getByRole('textbox').fill('My dates have changed.');
  await expectReloadToAsk(page);
});
