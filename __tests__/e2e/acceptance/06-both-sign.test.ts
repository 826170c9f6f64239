import {
  button,
  desktop,
  expect,
  field,
  inspect,
  openTab,
  shown,
  test,
} from '../../support/browser';
import { hire } from '../../support/hiring';

test('Acceptance check 6: both parties sign, and a PDF is stored for both', async ({
  api,
  open,
}) => {
  const facility = await api('facility@example.com');
  const radiologist = await api('radiologist@example.com');
  const { agreement } = await hire(facility, radiologist);

  const phone = await open('radiologist@example.com', '/work');
  await button(phone, 'Read and sign: Night cover').waitFor();
  await inspect(phone, 'work');
  await button(phone, 'Read and sign: Night cover').click();
  await expect(shown(phone, /Platform fee 15%: \$45\.00 per hour/)).toBeVisible();
  await inspect(phone, 'agreement-to-sign');
  await button(phone, 'Sign agreement').click();
  await field(phone, 'Your full name').fill('李 Nguyễn');
  await button(phone, 'Agree and sign').click();
  await expect(shown(phone, /The signed PDF cannot show 李/)).toBeVisible();
  await inspect(phone, 'agreement-signing');
  await field(phone, 'Your full name').fill('Łucja Nguyễn');
  await button(phone, 'Agree and sign').click();
  await expect(shown(phone, 'Waiting for the facility')).toBeVisible();

  const desk = await open('facility@example.com', '/', desktop);
  await openTab(desk, 'Agreements, 1 waiting');
  await button(desk, 'Read and sign: Night cover').waitFor();
  await inspect(desk, 'agreements');
  await button(desk, 'Read and sign: Night cover').click();
  await button(desk, 'Sign agreement').click();
  await field(desk, 'Your full name').fill('Fran Facility');
  await button(desk, 'Agree and sign').click();
  await expect(shown(desk, 'Signed')).toBeVisible();
  await expect(shown(desk, 'View, share or print')).toBeVisible();
  await inspect(desk, 'agreement-signed');

  await phone.reload();
  for (const page of [desk, phone]) {
    await button(page, /^Signed PDF/).click();
    const lastPage = page.getByTestId('pdf page').nth(1);
    await lastPage.scrollIntoViewIfNeeded();
    await expect(lastPage).toContainText('Łucja Nguyễn');
    await expect(button(page, 'Print')).toBeEnabled();
  }
  const signed = await facility.get(`/agreements/${agreement.id}`);
  expect(signed.status).toBe('signed');
  expect(await facility.get(`/files/${signed.pdfRef}`)).toEqual(
    await radiologist.get(`/files/${signed.pdfRef}`),
  );

  await phone.goto(`/agreements/${agreement.id}/timesheet`);
  await button(phone, 'Skip to the first day').waitFor();
  await inspect(phone, 'timesheet-not-started');
  await button(phone, 'Skip to the first day').click();
  await button(phone, 'Skip ahead').click();
  await expect(button(phone, 'Log work')).toBeVisible();
});
