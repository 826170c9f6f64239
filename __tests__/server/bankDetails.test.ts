import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { correctBankDetails, readBankDetails } from '../../server/accounts/payoutAccounts';
import { payoutAccounts } from '../../server/accounts/tables';
import { seal, unseal } from '../../server/platform/sealing';
import { ageSignIns, someBankDetails } from '../support/accounts';
import { useTestServer } from '../support/testServer';

const server = useTestServer();
const stored = async ({ user }) => (await readBankDetails(server.ctx, [user.id])).get(user.id);

test('sealed text opens only with its key and its label, unaltered', () => {
  const keyholder = { settings: { secretKey: 'one' } };
  const sealed = seal(keyholder, 'label', 'Zoë');
  expect(unseal(keyholder, 'label', sealed)).toBe('Zoë');
  expect(seal(keyholder, 'label', 'Zoë')).not.toBe(sealed);
  expect(() => unseal(keyholder, 'other', sealed)).toThrow();
  expect(() => unseal({ settings: { secretKey: 'two' } }, 'label', sealed)).toThrow();
  expect(() => unseal(keyholder, 'label', sealed.slice(0, -4))).toThrow();
});

test('details given at onboarding are encrypted, and come back as the last four digits', async () => {
  const client = await server.as('zoe@example.com');
  const about = {
    fullName: 'Zoë Núñez',
    npi: '2999 999-990',
    subspecialties: ['body'],
    licenceStates: ['CA'],
  };
  const join = (changes) =>
    client.call('POST', '/onboarding/radiologist', { ...about, ...changes });
  expect((await join({ npi: '2999999991' })).body.errors[0].field).toBe('npi');
  const mistyped = await join({
    payoutDetails: { ...someBankDetails, routingNumber: '231380105' },
  });
  expect(mistyped.body.errors[0].field).toBe('payoutDetails.routingNumber');

  const { body } = await join({
    payoutDetails: { ...someBankDetails, routingNumber: '2313-8010 4' },
  });
  expect(body.payoutAccount).toEqual({
    accountLast4: '4321',
    accountType: 'savings',
    isBusiness: false,
    updatedAt: expect.any(String),
  });
  expect(await stored(client)).toEqual(someBankDetails);
  expect(JSON.stringify([body, await server.ctx.db.select().from(payoutAccounts)])).not.toMatch(
    /231380104|987654321/,
  );
});

test('a change needs a fresh sign-in, which a code gives in place, and mails a notice', async () => {
  const client = server.radiologist;
  const change = () =>
    client.call('PUT', '/me/payout-details', { ...someBankDetails, accountNumber: '55557777' });
  await server.ctx.db.execute(sql.raw(ageSignIns));
  expect(await change()).toMatchObject({
    status: 403,
    body: { errors: [{ field: 'freshSignIn' }] },
  });
  expect(await client.call('POST', '/auth/renew', { code: '111111' })).toMatchObject({
    status: 403,
    body: { detail: 'Code not accepted' },
  });
  expect((await stored(client))!.holderName).toBe('Dana Testwell');

  await client.post('/auth/renew', { code: '000000' });
  expect((await change()).body.accountLast4).toBe('7777');
  const notice = (await server.mailTo(client.user.email)).find(
    ({ subject }) => subject === 'Your bank details were changed',
  );
  expect(notice!.text).toContain('savings account ending in 7777');
});

test("a bank's correction applies only to the account that was paid", async () => {
  const client = await server.newRadiologist();
  await client.put('/me/payout-details', someBankDetails);
  const correct = (paidTo) =>
    correctBankDetails(server.ctx, client.user.id, paidTo, { accountNumber: '11112222' });
  expect(await correct({ ...someBankDetails, accountNumber: '99990000' })).toBe(false);
  expect(await correct(someBankDetails)).toBe(true);
  expect(await stored(client)).toEqual({ ...someBankDetails, accountNumber: '11112222' });
});
