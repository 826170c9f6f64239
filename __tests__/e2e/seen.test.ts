import { plusDays } from '@/helpers/calendar/days';
import { pay } from '../support/billing';
import { button, desktop, expect, field, inspect, pickDays, shown, test } from '../support/browser';
import { applyTo, offerBody, offerTo, postJob } from '../support/hiring';
import { send } from '../support/packets';
import { logWork, startWork } from '../support/work';

test('a question closes with its screen, and when the sign-in ends', async ({ open, api }) => {
  const [facility, reader] = [
    await api('facility@example.com'),
    await api('radiologist@example.com'),
  ];
  const application = await applyTo(reader, await postJob(facility));
  await offerTo(facility, application, { rateCents: 44_400 });
  const page = await open('radiologist@example.com', '/applications');
  await button(page, /Night cover/).click();
  await button(page, 'Withdraw application').click();
  await expect(page.getByRole('dialog')).toContainText('Withdraw your application?');
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, /Night cover/).click();
  await button(page, 'Accept offer').dblclick();
  await expect(page.getByRole('dialog')).toContainText('$444/hour');
  await reader.post('/auth/sign-out-elsewhere');
  await expect(button(page, /Dana Testwell/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await reader.get(`/applications/${application.id}`)).status).toBe('offered');
});

test('a double click approves one item', async ({ open, api }) => {
  const operator = await api('operator@example.com');
  await send(await api('radiologist2@example.com'), 'TX');
  const [first, ...rest] = await operator.all('/verification-items');
  const page = await open('operator@example.com', `/queue/${first.id}`, desktop);
  await button(page, 'Approve').click();
  await expect(page).not.toHaveURL(new RegExp(first.id));
  await button(page, 'Approve').hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await button(page, 'Reject').click();
  await expect(shown(page, 'Reject with this reason')).toBeVisible();
  expect(await operator.all('/verification-items')).toEqual(rest);
});

const changed = 'This changed while you were looking at it.';

test('an offer that is revised, sent or declined meanwhile is never answered unseen', async ({
  open,
  api,
}) => {
  const [client, reader] = [
    await api('facility@example.com'),
    await api('radiologist@example.com'),
  ];
  const application = await applyTo(reader, await postJob(client));
  const address = `/applications/${application.id}`;
  const offers = async () => (await client.get(address)).offers;

  const facility = await open('facility@example.com', address);
  await button(facility, 'Decline').click();
  const first = await offerTo(client, application);
  await button(facility, 'Decline applicant').click();
  await expect(shown(facility, /^Nothing was done.*A new offer of \$300\/hour/)).toBeVisible();
  expect(await offers()).toMatchObject([{ status: 'sent' }]);
  await inspect(facility, 'changed-refusal');

  const radiologist = await open('radiologist@example.com', address);
  await button(radiologist, 'Decline').click();
  await field(radiologist, 'Reason (optional)').fill('Too far away.');
  await client.post(`/offers/${first.id}/revise`, offerBody(application, { rateCents: 40_000 }));
  await expect(shown(radiologist, 'Offer: now $400/hour, was $300/hour')).toBeVisible();
  await expect(button(radiologist, 'Decline offer')).toHaveCount(0);
  await inspect(radiologist, 'changed-offer');

  await facility.goto(`${address}/offer`);
  await field(facility, 'Rate per hour').fill('410');
  await button(radiologist, 'Continue with these changes').click();
  await button(radiologist, 'Decline offer').click();
  await expect(shown(facility, 'The offer of $400/hour is now declined')).toBeVisible();
  await expect(facility.getByRole('heading', { name: 'Revise offer' })).toBeVisible();
  await inspect(facility, 'changed-revise');
  await button(facility, 'Continue with these changes').click();
  await button(facility, 'Send offer').click();
  await expect(shown(facility, 'Offer sent · waiting for the radiologist')).toBeVisible();
  expect(await offers()).toMatchObject([
    { rateCents: 41_000, status: 'sent' },
    { rateCents: 40_000, status: 'declined', declineReason: 'Too far away.' },
    { rateCents: 30_000, status: 'withdrawn' },
  ]);
});

test('a half-typed offer follows its posting to new dates', async ({ open, api }) => {
  const client = await api('facility@example.com');
  const posting = await postJob(client);
  const { id } = await applyTo(await api('radiologist@example.com'), posting);
  const page = await open('facility@example.com', `/applications/${id}/offer`);
  await field(page, 'Rate per hour').fill('320');
  await page.goto('/account');
  const dates = { startOn: plusDays(posting.startOn, 90), endOn: plusDays(posting.startOn, 94) };
  await client.patch(`/postings/${posting.id}`, dates);

  await page.goto(`/applications/${id}/offer`);
  await expect(shown(page, /^The posting has moved/)).toBeVisible();
  await inspect(page, 'offer-moved');
  await button(page, 'Send offer').click();
  await expect(shown(page, 'Offer sent · waiting for the radiologist')).toBeVisible();
  expect((await client.get(`/applications/${id}`)).offer).toMatchObject({
    rateCents: 32_000,
    ...dates,
  });
});

test("a duplicate and a profile wait until a colleague's edit has been seen", async ({
  open,
  api,
}) => {
  const colleague = await api('facility@example.com');
  const posting = await postJob(colleague, {
    rateCents: 300_000,
    rateUnit: 'shift',
    shiftHours: 8,
  });
  const page = await open('facility@example.com', `/postings/${posting.id}`);
  await button(page, 'Duplicate').click();
  await pickDays(page, plusDays(posting.endOn, 1), plusDays(posting.endOn, 2));
  await colleague.patch(`/postings/${posting.id}`, { rateCents: 360_000 });
  // Whether or not the screen has heard of the edit yet.
  await button(page, 'Publish')
    .click({ timeout: 1000 })
    .catch(() => {});
  await expect(shown(page, 'Rate: now $3,600/shift, was $3,000/shift')).toBeVisible();
  expect((await colleague.get('/postings')).items[0].id).toBe(posting.id);
  await inspect(page, 'changed-duplicate');
  await button(page, 'Continue with these changes').click();
  await button(page, 'Publish').click();
  await expect(shown(page, 'Published')).toBeVisible();

  await page.goto('/account/profile');
  await field(page, 'City').fill('Clovis');
  const { facility } = await colleague.get('/me');
  await colleague.put('/me/facility', { ...facility, billingEmail: 'ap@example.com' });
  await expect(shown(page, /^Billing contact: now ap@example.com/)).toBeVisible();
  await inspect(page, 'changed-profile');
  await button(page, 'Continue with these changes').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Profile saved')).toBeVisible();
  expect((await colleague.get('/me')).facility).toMatchObject({
    city: 'Clovis',
    billingEmail: 'ap@example.com',
  });
  await field(page, 'City').fill('Madera');
  await expect(button(page, 'Save')).toBeVisible();
  await expect(shown(page, changed)).toHaveCount(0);
});

test('an entry that is corrected or disputed meanwhile is neither confirmed nor resubmitted unseen', async ({
  open,
  api,
}) => {
  const [client, reader] = [
    await api('facility@example.com'),
    await api('radiologist@example.com'),
  ];
  const agreement = await startWork(client, reader);
  const entry = await logWork(reader, agreement);
  const path = `/timesheet-entries/${entry.id}`;
  const facility = await open('facility@example.com', `/agreements/${agreement.id}/timesheet`);
  await button(facility, /^Confirm 8 hours/).click();
  await reader.put(path, { ...entry, hours: 12 });
  await button(facility, 'Confirm entry').click();
  await expect(
    shown(facility, /^Nothing was done.*Work: now 12 hours .*, was 8 hours/),
  ).toBeVisible();

  const radiologist = await open(
    'radiologist@example.com',
    `/agreements/${agreement.id}/timesheet`,
  );
  await button(radiologist, /^Correct 12 hours/).click();
  await field(radiologist, 'Hours').fill('11');
  await client.post(`${path}/dispute`, { reason: 'We count 9.' });
  await expect(
    shown(radiologist, 'Status: now disputed (“We count 9.”), was submitted'),
  ).toBeVisible();
  await inspect(radiologist, 'changed-entry');
  await button(radiologist, 'Continue with these changes').click();
  await button(radiologist, 'Resubmit').click();
  await expect(button(facility, /^Confirm 11 hours/)).toBeVisible();
});

test('no bank file is made for more than was asked about', async ({ open, api }) => {
  const operator = await api('operator@example.com');
  const page = await open('operator@example.com', '/bank');
  await button(page, 'Make bank file').click();
  await expect(shown(page, 'Pay out $5,329.00?')).toBeVisible();
  const files = await operator.all('/bank/files');
  for (const invoice of await operator.all('/invoices?status=open')) await pay(operator, invoice);
  await button(page, 'Make file').click();
  await expect(shown(page, /^Nothing was done.*Due: now .*, was \$5,329\.00/)).toBeVisible();
  expect(await operator.all('/bank/files')).toEqual(files);
});
