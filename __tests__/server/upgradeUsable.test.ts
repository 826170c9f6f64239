import { createPrivateKey } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { claimSecretKey } from '../../server/platform/installation';
import { Authenticator } from '../support/authenticator';
import {
  entriesIn,
  invoicesFor,
  pay,
  payoutsFor,
  returnFile,
  skipMonths,
} from '../support/billing';
import { Client } from '../support/client';
import { applyTo, offerTo } from '../support/hiring';
import { say } from '../support/socket';
import { logWork, signBoth } from '../support/work';
import { query, storedReleases } from '../upgrade/storedRelease';
import { useUpgradedServer } from '../upgrade/upgradedServer';

const types = ['locum', 'partTime', 'perRead', 'permanent'];

// One story: each test goes on from the one before.
describe.each(storedReleases)('work begun under $version', (release) => {
  const server = useUpgradedServer(release);
  const { ids, passkey, bankFile } = release.scene;

  test('queued jobs of every kind run, and do what they were queued for', async () => {
    const { harbor, unchecked, barred, operator } = server.people;
    const waiting = async () =>
      (
        await query(
          server.databaseUrl,
          `select distinct data->>'name' as kind from pgboss.job
          where name <> 'sweep' and data ? 'data' and state <> 'completed'`,
        )
      ).map(({ kind }) => kind);
    expect((await waiting()).length).toBeGreaterThanOrEqual(13);
    await server.ctx.storage.get(ids.erasedFile).then((bytes) => bytes.destroy());
    await server.startJobs();
    // The first round moves them to today's queues.
    await server.ctx.jobs.drain();
    const sent = await operator.all('/demo/outbox?of=everyone');

    expect(await waiting()).toEqual([]);
    expect(server.errors).toEqual([]);
    for (const path of [`/agreements/${ids.undrawnAgreement}`, `/invoices/${ids.undrawnInvoice}`]) {
      const pdf = await harbor.get(`/files/${(await harbor.get(path)).pdfRef}`);
      expect(pdf.toString('latin1', 0, 5)).toBe('%PDF-');
    }
    expect(sent.map(({ channel, to }) => `${channel} ${to.split('@')[0]}`)).toEqual(
      expect.arrayContaining([
        ...['undecided', 'invited', 'leaver', 'billing.harbor', 'dana'].map((to) => `email ${to}`),
        'push dana',
      ]),
    );
    expect(JSON.stringify(sent)).not.toMatch(/undefined|NaN|\[object/);
    const npiCheck = (await unchecked.get('/packet')).items.find(({ kind }) => kind === 'npi');
    expect(npiCheck.status).toBe('verified');
    expect(await barred.all('/applications')).toMatchObject([{ offer: { status: 'withdrawn' } }]);
    await expect(server.ctx.storage.get(ids.erasedFile)).rejects.toThrow('ENOENT');
  });

  test('the secret key, a passkey and an invitation still work', async () => {
    await claimSecretKey(server.ctx.db, server.ctx.settings.secretKey);
    const authenticator = Object.assign(new Authenticator(server.url), {
      credentialId: Buffer.from(passkey.id, 'base64url'),
      keys: { privateKey: createPrivateKey({ key: passkey.key, format: 'jwk' }) },
    });
    const nobody = new Client(server.url);
    const credential = authenticator.get(await nobody.post('/auth/passkey/options'));
    const { user } = await nobody.post('/auth/passkey', { credential });
    expect(user.email).toBe('dana@example.com');

    const invited = await Client.signIn(server.url, 'invited@example.com');
    await invited.post(`/invitations/${(await invited.get('/me')).invitations[0].id}/accept`);
    expect((await invited.get('/me')).facility?.name).toBe('Made-up Valley Imaging');
  });

  test.each(types)('hiring for a %s job goes on from each step', async (type) => {
    const { valley, dana, omar, lucja } = server.people;
    const id = (what: string) => ids[`${type} ${what}`];

    const published = await valley.patch(`/postings/${id('draft')}`, { status: 'open' });
    expect((await applyTo(dana, published)).status).toBe('applied');

    const application = await valley.get(`/applications/${id('application')}`);
    const { offer } = (await dana.all('/applications')).find(
      (each) => each.offer?.id === id('offer'),
    );
    const agreement = await dana.post(`/offers/${id('offer')}/accept`);
    expect(agreement).toMatchObject({
      rateCents: application.job.rateCents + 100,
      startOn: offer.startOn,
    });
    expect((await signBoth(valley, dana, agreement)).status).toBe('signed');
    expect((await valley.get(`/postings/${id('open')}`)).status).toBe('filled');

    const signed = await lucja.post(`/agreements/${id('half-signed')}/sign`, {
      typedName: 'Łucja',
    });
    expect(signed.status).toBe('signed');
    expect((await signBoth(valley, omar, { id: id('unsigned') })).status).toBe('signed');

    const next = await valley.get(`/postings/${id('leftover') ?? id('draft')}`);
    expect((await offerTo(valley, await applyTo(lucja, next))).status).toBe('sent');
  });

  test('a chat, a review, a claim and a free replacement go on', async () => {
    const { valley, dana, operator } = server.people;
    await say(dana, ids.conversation, 'Still here.');
    const [latest, earlier] = await valley.all(`/conversations/${ids.conversation}/messages`);
    expect([latest.body, earlier.body]).toEqual(['Still here.', 'Yes 🙂 Here is my CV.']);

    const item = `/verification-items/${ids.pendingLicence}`;
    await operator.post(`${item}/approve`, { revision: (await operator.get(item)).revision });
    expect((await operator.get(item)).status).toBe('verified');

    const [refund] = await operator.all('/refunds');
    expect(refund).toMatchObject({ cause: 'credited', mayHaveBeenSent: true, sentOn: null });
    const credited = await operator.get(`/invoices/${refund.invoiceId}`);
    expect(credited.payments).toMatchObject([
      { amountCents: refund.amountCents, receivedOn: credited.paidOn },
    ]);
    await expect(operator.delete(`/invoices/${credited.id}/payment`)).rejects.toThrow(
      'may have been',
    );

    await operator.post(`/guarantee-claims/${ids.openClaim}/settle`, { status: 'refunded' });
    const claim = (await operator.all('/guarantee-claims')).find(({ id }) => id === ids.openClaim);
    expect(claim.status).toBe('refunded');
    await operator.post(`/cancelled-placements/${ids.invoiceUnderReview}/decision`, {
      decision: 'void',
    });
    expect((await operator.get(`/invoices/${ids.invoiceUnderReview}`)).status).toBe('void');
    expect((await dana.post(`/offers/${ids.freeOffer}/accept`)).feeCents).toBe(0);
  });

  test('work is confirmed, billed once, paid, sent to the bank and returned', async () => {
    const { valley, dana, operator } = server.people;
    const agreement = { id: ids.hourly };
    await valley.post(`/timesheet-entries/${ids.submittedEntry}/confirm`);
    await dana.put(`/timesheet-entries/${ids.disputedEntry}`, { workDate: '2026-12-02', hours: 6 });
    await valley.post(`/timesheet-entries/${ids.disputedEntry}/confirm`);
    const added = await logWork(dana, agreement, { workDate: '2026-12-04', hours: 1 });
    await valley.post(`/timesheet-entries/${added.id}/confirm`);
    await skipMonths(operator);

    // 8 + 6 + 6.5 + 1 hours at $300, and 15%.
    const invoices = await invoicesFor(valley, agreement);
    expect(invoices.map(({ status }) => status)).toEqual(['paid', 'paid', 'open', 'open']);
    expect(invoices[3].lines).toMatchObject([{ lineTotalCents: 645_000, feeCents: 96_750 }]);
    expect(new Set((await operator.all('/invoices')).map(({ number }) => number)).size).toBe(
      (await operator.all('/invoices')).length,
    );

    for (const invoice of invoices.slice(2)) await pay(operator, invoice);
    const download = async ({ id }) => (await operator.post(`/bank/files/${id}/download`)).content;
    const isDanas = ({ name }) => name.includes('MADEUP');
    const made = entriesIn(await download(await operator.post('/bank/files')));
    // This payout was already waiting, and its account is the one that a notice of change gave.
    expect(made).toContainEqual(
      expect.objectContaining({ accountNumber: '000555009999', amountCents: 328_000 }),
    );
    const deposits = made.filter(isDanas);
    expect(deposits.map(({ accountNumber }) => accountNumber)).toContain('000555001001');
    expect(deposits.reduce((sum, { amountCents }) => sum + amountCents, 0)).toBe(517_500 + 645_000);

    expect(await download(bankFile)).toBe(bankFile.content);
    const earlier = entriesIn(bankFile.content).find(isDanas)!;
    expect(deposits.map(({ trace }) => trace)).not.toContain(earlier.trace);
    await operator.post('/bank/returns', { content: returnFile([{ ...earlier, code: 'R02' }]) });
    const failed = (await payoutsFor(dana, agreement)).filter(({ status }) => status === 'failed');
    expect(failed).toMatchObject([{ periodMonth: '2026-10', amountCents: 517_500 }]);
  });
});
