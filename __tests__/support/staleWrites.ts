import { plusDays } from '@/helpers/calendar/days';
import { recordRestore } from '../../server/billing/restores';
import { addColleague, someBankDetails } from './accounts';
import { confirmedWork, invoicesFor, pay, receive, skipMonths } from './billing';
import type { Client } from './client';
import { applyTo, hire, jobsByType, offerBody, offerTo, postJob } from './hiring';
import { itemOf, reviewOf, send, sendAndApprove } from './packets';
import type { TestServer } from './testServer';
import { logWork, startWork } from './work';

/** A record that changes between being read and being written to. */
export interface Stale {
  caller: Client;
  /** The id in the write's path. */
  id?: string;
  read(): Promise<any>;
  change(): Promise<unknown>;
  /** The write's body for a record as read. `shown` is added for a route that declares it. */
  body?(record): object;
  /** What the refusal tells the user. */
  says: RegExp;
}

type Parties = { server: TestServer; facility: Client; radiologist: Client; operator: Client };
export type Scene = (parties: Parties) => Promise<Stale>;

const reason = () => ({ reason: 'A reason.' });
const find = async (client: Client, list: string, id: string) =>
  (await client.all(list)).find((item) => item.id === id);

const withChanges =
  (scene: Scene, changes: (parties: Parties, stale: Stale) => Partial<Stale>): Scene =>
  async (parties) => {
    const stale = await scene(parties);
    return { ...stale, ...changes(parties, stale) };
  };
const withBody = (scene: Scene, body: Stale['body']) => withChanges(scene, () => ({ body }));

const rateRaised =
  (status = 'open'): Scene =>
  async ({ facility }) => {
    const { id } = await postJob(facility, { status });
    return {
      caller: facility,
      id,
      read: () => facility.get(`/postings/${id}`),
      change: () => facility.patch(`/postings/${id}`, { rateCents: 36_000 }),
      says: /Rate: now \$360\/hour, was \$300\/hour/,
    };
  };

const atRevision = withChanges(rateRaised(), () => ({
  body: ({ revision }) => ({ revision, title: 'Day cover' }),
  says: /Someone else changed this posting/,
}));

const moveJob = (facility: Client, { id, startOn }) =>
  facility.patch(`/postings/${id}`, { startOn: plusDays(startOn, 1) });

const offerSent =
  (side: 'facility' | 'radiologist'): Scene =>
  async (parties) => {
    const { facility, radiologist } = parties;
    const application = await applyTo(radiologist, await postJob(facility));
    return {
      caller: parties[side],
      id: application.id,
      read: () => parties[side].get(`/applications/${application.id}`),
      change: () => offerTo(facility, application, { rateCents: 40_000 }),
      says: /A new offer of \$400\/hour is awaiting an answer/,
    };
  };

const offerOnPosting: Scene = async (parties) => {
  const stale = await offerSent('facility')(parties);
  const { postingId } = await stale.read();
  const read = () => parties.facility.get(`/postings/${postingId}`);
  return { ...stale, id: postingId, read, says: /Open offers: now 1, was 0/ };
};

const offerMet =
  (side: 'facility' | 'radiologist', by: 'revising' | 'declining' | 'moving'): Scene =>
  async (parties) => {
    const { facility, radiologist } = parties;
    const application = await applyTo(radiologist, await postJob(facility));
    const { id } = await offerTo(facility, application);
    const revision = offerBody(application, { rateCents: 40_000 });
    const [change, says] = {
      revising: [
        () => facility.post(`/offers/${id}/revise`, revision),
        /Offer: now \$400\/hour, was \$300\/hour/,
      ] as const,
      declining: [
        () => radiologist.post(`/offers/${id}/decline`),
        /The offer of \$300\/hour is now declined/,
      ] as const,
      moving: [
        () => facility.patch(`/postings/${application.postingId}`, { workMode: 'remote' }),
        /Posted place: now .*Remote, was .*On site/,
      ] as const,
    }[by];
    const read = () => parties[side].get(`/applications/${application.id}`);
    return { caller: parties[side], id, read, change, says };
  };

const entryMet =
  (side: 'facility' | 'radiologist' | 'operator', by: 'correcting' | 'disputing'): Scene =>
  async (parties) => {
    const { facility, radiologist } = parties;
    const agreement = await startWork(facility, radiologist);
    const { id, workDate } = await logWork(radiologist, agreement);
    const path = `/timesheet-entries/${id}`;
    return {
      caller: parties[side],
      id,
      read: () => find(facility, `/agreements/${agreement.id}/timesheet-entries`, id),
      ...(by === 'correcting'
        ? {
            change: () => radiologist.put(path, { workDate, hours: 12 }),
            says: /Work: now 12 hours on .*, was 8 hours on/,
          }
        : {
            change: () => facility.post(`${path}/dispute`, reason()),
            says: /Status: now disputed \(“A reason.”\), was submitted/,
          }),
    };
  };

const invoicePaid: Scene = async ({ facility, radiologist, operator }) => {
  const { agreement } = await hire(facility, radiologist, jobsByType.permanent);
  await facility.post(`/agreements/${agreement.id}/cancel`, reason());
  const [invoice] = await invoicesFor(facility, agreement);
  return {
    caller: operator,
    id: invoice.id,
    read: () => operator.get(`/invoices/${invoice.id}`),
    change: () => pay(operator, invoice),
    says: /Status: now paid, was open/,
  };
};

const paymentReplaced: Scene = async (parties) => {
  const stale = await invoicePaid(parties);
  const { totalCents } = await stale.change().then(stale.read);
  const path = `/invoices/${stale.id}/payment`;
  return {
    ...stale,
    async change() {
      await parties.operator.delete(path);
      await parties.operator.post(path, { amountCents: totalCents, reference: 'CHECK 7' });
    },
    says: /Payment: now “CHECK 7”, was “WIRE 1”/,
  };
};

const partArrived: Scene = async (parties) => {
  const stale = await invoicePaid(parties);
  return {
    ...stale,
    change: () => receive(parties.operator, stale, 2500),
    says: /Received: now \$25.00, was \$0.00/,
  };
};

const refundSent: Scene = async (parties) => {
  const { operator } = parties;
  const invoice = await invoicePaid(parties);
  const { id } = (await receive(operator, invoice, 8_000_000)).refunds[0]!;
  return {
    caller: operator,
    id,
    read: async () => (await invoice.read()).refunds[0],
    change: () => operator.post(`/refunds/${id}/sent`, { reference: 'ACH 4' }),
    says: /Sent as: now “ACH 4”, was none/,
  };
};

/** An unpaid invoice for $2,400 of work, whose payout is due once it is paid. */
async function billedWork({ facility, radiologist, operator }: Parties) {
  await radiologist.put('/me/payout-details', someBankDetails);
  const agreement = await startWork(facility, radiologist);
  await confirmedWork(facility, radiologist, agreement);
  await skipMonths(operator);
  return (await invoicesFor(facility, agreement))[0];
}

async function openClaim({ facility, radiologist }: Parties) {
  const { id } = await startWork(facility, radiologist, jobsByType.permanent);
  return facility.post(`/agreements/${id}/guarantee-claims`, reason());
}

const documentReplaced: Scene = async ({ radiologist, operator }) => {
  await send(radiologist, 'cv');
  return {
    caller: operator,
    id: (await itemOf(radiologist, 'cv')).id,
    read: () => reviewOf(operator, radiologist, 'cv'),
    change: () => send(radiologist, 'cv'),
    body: ({ revision }) => ({ revision, ...reason() }),
    says: /changed/,
  };
};

const suspended: Scene = async ({ facility, operator }) => {
  const id = facility.user.facilityId;
  return {
    caller: operator,
    id,
    read: () => find(operator, '/moderation/facilities', id),
    change: () => operator.post(`/facilities/${id}/suspend`, { reason: 'Unpaid invoices.' }),
    says: /Suspension: now “Unpaid invoices.”, was none/,
  };
};

/** For each write that names what was shown, a way in which that goes out of date. */
export const staleWrites: Record<string, Scene> = {
  'PATCH /postings/:id': atRevision,
  'POST /postings/:id/repost': offerOnPosting,
  'POST /schedule-imports': async ({ facility }) => ({
    caller: facility,
    read: () => facility.get('/posted-schedule'),
    change: () => postJob(facility),
    body: ({ version }) => ({ version }),
    says: /Your postings have changed/,
  }),
  'POST /postings/:id/close': offerOnPosting,
  'DELETE /postings/:id': rateRaised('draft'),
  'POST /postings/:id/duplicate': withBody(rateRaised(), ({ startOn, endOn }) => ({
    startOn,
    endOn,
  })),
  'POST /postings/:id/take-down': withChanges(rateRaised(), ({ operator }, { id }) => ({
    caller: operator,
    read: () => operator.get(`/postings/${id}`),
    body: reason,
  })),
  'POST /postings/:id/applications': withChanges(rateRaised(), (parties, { id, read }) => ({
    caller: parties.radiologist,
    read: () => parties.radiologist.get(`/jobs/${id}`),
    change: async () => moveJob(parties.facility, await read()),
    body: ({ termsVersion }) => ({ termsVersion }),
    says: /Dates: now .*, was /,
  })),

  'POST /applications/:id/reject': offerSent('facility'),
  'POST /applications/:id/withdraw': offerSent('radiologist'),
  'POST /applications/:id/offers': withChanges(offerSent('facility'), ({ facility }, { read }) => ({
    change: async () => moveJob(facility, (await read()).job),
    body: offerBody,
    says: /Posted dates: now .*, was /,
  })),
  'POST /offers/:id/revise': withBody(offerMet('facility', 'moving'), offerBody),
  'POST /offers/:id/accept': offerMet('radiologist', 'moving'),
  'POST /offers/:id/decline': offerMet('radiologist', 'revising'),
  'POST /offers/:id/withdraw': offerMet('facility', 'declining'),
  'POST /timesheet-entries/:id/confirm': entryMet('facility', 'disputing'),
  'POST /timesheet-entries/:id/unconfirm': entryMet('facility', 'correcting'),
  async 'POST /agreements/:id/timesheet-cells'({ facility, radiologist }) {
    const agreement = await startWork(facility, radiologist);
    return {
      caller: radiologist,
      id: agreement.id,
      read: () => radiologist.get(`/agreements/${agreement.id}/timesheet-cells`),
      change: () => logWork(radiologist, agreement),
      body: ({ cells }) => ({
        cells: [
          { workDate: agreement.startOn, quantity: 6, shownQuantity: cells[0]?.quantity ?? 0 },
        ],
      }),
      says: /hours: now 8, was 0/,
    };
  },
  'POST /timesheet-entries/:id/dispute': withBody(entryMet('facility', 'correcting'), reason),
  'POST /timesheet-entries/:id/decision': withBody(entryMet('operator', 'correcting'), () => ({
    outcome: 'confirm',
    ...reason(),
  })),
  'PUT /timesheet-entries/:id': withBody(entryMet('radiologist', 'disputing'), ({ workDate }) => ({
    workDate,
    hours: 7,
  })),
  'DELETE /timesheet-entries/:id': entryMet('radiologist', 'correcting'),

  'POST /invoices/:id/payment': withBody(invoicePaid, ({ totalCents }) => ({
    amountCents: totalCents,
    reference: 'WIRE 2',
  })),
  'POST /cancelled-placements/:id/decision': withBody(invoicePaid, () => ({ decision: 'keep' })),
  'DELETE /invoices/:id/payment': paymentReplaced,
  'POST /invoices/:id/write-off': withBody(partArrived, reason),
  'POST /invoices/:id/void': withBody(partArrived, reason),
  'DELETE /invoices/:id/write-off': partArrived,
  'POST /refunds/:id/sent': withBody(refundSent, () => ({ reference: 'ACH 5' })),
  'DELETE /refunds/:id/sent': refundSent,
  async 'POST /bank/files'(parties) {
    const { operator } = parties;
    const invoice = await billedWork(parties);
    return {
      caller: operator,
      read: () => operator.get('/bank/summary'),
      change: () => pay(operator, invoice),
      body: ({ dueCents }) => ({ totalCents: dueCents }),
      says: /Due: now \$[\d,.]+, was \$/,
    };
  },
  async 'POST /bank/restore-check'(parties) {
    const { operator, radiologist, server } = parties;
    await pay(operator, await billedWork(parties));
    await server.ctx.transaction(() => recordRestore(server.ctx));
    const [payout] = await radiologist.all('/payouts');
    return {
      caller: operator,
      read: async () => (await operator.get('/bank/summary')).restore,
      change: () => operator.post(`/bank/payouts/${payout!.id}/already-sent`),
      body: () => ({ lastTrace: '999999990000001' }),
      says: /Marked as sent: now \$[\d,.]+, was \$0/,
    };
  },
  async 'POST /bank/files/:id/void'(parties) {
    const { operator } = parties;
    await pay(operator, await billedWork(parties));
    const { id } = await operator.post('/bank/files');
    return {
      caller: operator,
      id,
      read: () => find(operator, '/bank/files', id),
      change: () => operator.post(`/bank/files/${id}/download`),
      says: /File: now downloaded, was not downloaded/,
    };
  },

  async 'POST /guarantee-claims/:id/settle'(parties) {
    const { operator } = parties;
    const { id } = await openClaim(parties);
    return {
      caller: operator,
      id,
      read: () => find(operator, '/guarantee-claims', id),
      change: () => operator.post(`/guarantee-claims/${id}/settle`, { status: 'replaced' }),
      body: () => ({ status: 'refunded' }),
      says: /Status: now replaced, was open/,
    };
  },

  'POST /verification-items/:id/approve': documentReplaced,
  'POST /verification-items/:id/reject': documentReplaced,
  async 'POST /verification-items/:id/reopen'({ radiologist, operator }) {
    return {
      caller: operator,
      id: (await itemOf(radiologist, 'cv')).id,
      read: () => reviewOf(operator, radiologist, 'cv'),
      change: () => sendAndApprove(operator, radiologist, 'cv'),
      body: ({ revision }) => ({ revision, reason: 'A second look.' }),
      says: /changed while you were looking/,
    };
  },
  async 'DELETE /packet/licences/:id'({ radiologist, operator }) {
    await radiologist.post('/packet/licences', { state: 'NM' });
    return {
      caller: radiologist,
      id: (await itemOf(radiologist, 'NM')).id,
      read: () => itemOf(radiologist, 'NM'),
      change: () => sendAndApprove(operator, radiologist, 'NM'),
      says: /Status: now verified, was missing/,
    };
  },

  async 'POST /reports/:id/decision'({ facility, radiologist, operator }) {
    const { conversationId } = await applyTo(radiologist, await postJob(facility));
    await facility.post(`/conversations/${conversationId}/reports`, { reason: 'Rude.' });
    const [{ id }] = await operator.all('/reports');
    return {
      caller: operator,
      id,
      read: () => operator.get(`/reports/${id}`),
      change: () =>
        operator.post(`/reports/${id}/decision`, { outcome: 'upheld', reason: 'It is.' }),
      body: () => ({ outcome: 'dismissed', reason: 'It is not.' }),
      says: /Report: now upheld, was open/,
    };
  },
  'POST /facilities/:id/suspend': withBody(suspended, reason),
  'POST /facilities/:id/reinstate': suspended,
  'DELETE /me': async ({ facility, radiologist }) => ({
    caller: radiologist,
    read: () => radiologist.get('/me/deletion'),
    change: () => startWork(facility, radiologist),
    says: /Agreements that end: now 1, was 0/,
  }),
  async 'PUT /me/facility'({ server, facility }) {
    const colleague = await addColleague(facility, server.as, `colleague.${facility.user.email}`);
    const read = async () => (await facility.get('/me')).facility;
    return {
      caller: facility,
      read,
      change: async () =>
        colleague.put('/me/facility', { ...(await read()), billingEmail: 'ap@example.com' }),
      body: (details) => ({ ...details, city: 'Clovis' }),
      says: /Billing contact: now ap@example.com, was /,
    };
  },
  async 'PUT /me/radiologist'({ radiologist }) {
    const read = async () => (await radiologist.get('/me')).radiologist;
    return {
      caller: radiologist,
      read,
      change: async () =>
        radiologist.put('/me/radiologist', { ...(await read()), subspecialties: ['body'] }),
      body: (profile) => profile,
      says: /Subspecialties: now Body, was Neuro/,
    };
  },
};
