import { randomUUID } from 'node:crypto';
import { blankPostingForm } from '@/helpers/rules/postingForm';
import { capabilities } from '../../server/capabilities';
import { DeliveryError, recordFault } from '../../server/platform/deliveryFaults';
import { addColleague, someBankDetails } from './accounts';
import { Authenticator } from './authenticator';
import { confirmedWork, receive, returnFile, skipMonths } from './billing';
import { applyTo, dayFromNow, hire, jobBody, jobsByType, offerTo, postJob } from './hiring';
import { itemOf } from './packets';
import { upload } from './sampleFiles';
import { say } from './socket';
import type { TestServer } from './testServer';
import { logWork, signBoth, startWork } from './work';

/** The server's own route table, so that a new route cannot escape the tests that walk it. */
export const everyRoute: any[] = capabilities
  .flatMap(({ routes = [] }) => routes)
  .map((route) => route.contract);

export const nameOf = ({ method, path }) => `${method} ${path}`;

/** One facility and one radiologist with one of everything between them. */
export async function setScene(server: TestServer) {
  const { operator } = server;
  const facility = await server.newFacility();
  const radiologist = await server.newRadiologist();
  await radiologist.put('/me/payout-details', someBankDetails);

  const agreement = await startWork(facility, radiologist);
  await confirmedWork(facility, radiologist, agreement);
  const placement = await hire(facility, radiologist, jobsByType.permanent);
  await signBoth(facility, radiologist, placement.agreement);
  await skipMonths(operator);
  const today = await dayFromNow(facility, 0);
  const [invoice] = await facility.all('/invoices');
  const { refunds } = await receive(operator, invoice, invoice.totalCents + 100);
  const bankFile = await operator.post('/bank/files');
  const entry = await logWork(radiologist, agreement, { workDate: today });

  const startsToday = await hire(facility, radiologist, {
    ...jobsByType.permanent,
    startOn: today,
  });
  await signBoth(facility, radiologist, startsToday.agreement);
  const claim = await facility.post(`/agreements/${startsToday.agreement.id}/guarantee-claims`, {
    reason: 'Left.',
    leftOn: today,
  });

  const posting = await postJob(facility);
  const application = await applyTo(radiologist, posting);
  const offer = await offerTo(facility, application);
  await say(radiologist, application.conversationId, 'Hello');
  await radiologist.post(`/conversations/${application.conversationId}/reports`, {
    reason: 'Rude.',
  });
  const [report] = await operator.all('/reports');
  const colleague = await addColleague(facility, server.as, `colleague.${facility.user.email}`);
  const [invitation] = (
    await facility.post('/team/invitations', { emails: [`invited.${facility.user.email}`] })
  ).invitations;
  const authenticator = new Authenticator(server.url);
  const credential = authenticator.create(await radiologist.post('/me/passkeys/options'));
  await radiologist.post('/me/passkeys', { credential });
  const assertion = authenticator.get(await radiologist.post('/auth/passkey/options'));
  const [passkey] = await radiologist.all('/me/passkeys');
  const licence = await itemOf(radiologist, 'CA');
  const { fileRef } = await upload(radiologist);
  const unpublished = await postJob(facility, { status: 'draft' });
  const draftId = randomUUID();
  const draft = {
    form: blankPostingForm((await facility.get('/me')).facility),
    version: randomUUID(),
    knownVersions: [],
  };
  await facility.put(`/posting-drafts/${draftId}`, draft);

  await recordFault(server.ctx, new DeliveryError('mail', 'A made-up fault.'));
  const [fault] = (await operator.get('/delivery-faults')).faults;

  /** By the part of a path that comes before its parameter. */
  const ids = {
    postings: posting.id,
    jobs: posting.id,
    'saved-jobs': posting.id,
    applications: application.id,
    offers: offer.id,
    conversations: application.conversationId,
    reports: report.id,
    agreements: agreement.id,
    'timesheet-entries': entry.id,
    invoices: invoice.id,
    refunds: refunds[0]!.id,
    'cancelled-placements': placement.agreement.id,
    'guarantee-claims': claim.claim?.id ?? claim.id,
    'bank/files': bankFile.id,
    'bank/payouts': (await radiologist.all('/payouts'))[0]!.id,
    'bank/payees': radiologist.user.id,
    facilities: facility.user.facilityId,
    'team/members': colleague.user.id,
    'team/invitations': invitation.id,
    invitations: invitation.id,
    'me/passkeys': passkey.id,
    'packet/items': licence.id,
    'packet/licences': licence.id,
    'verification-items': licence.id,
    'packet/identity-shares': facility.user.facilityId,
    files: fileRef,
    'failed-jobs': randomUUID(),
    'delivery-faults': fault.id,
    'posting-drafts': draftId,
  };

  /** A valid value for each field that some route requires. */
  const fields = {
    ...(await jobBody(facility)),
    ...someBankDetails,
    email: 'someone@example.com',
    emails: ['someone@example.com'],
    code: '123456',
    credential: { ...credential, response: { ...credential.response, ...assertion.response } },
    ...draft,
    name: 'Test Imaging',
    kind: 'facility',
    city: 'Fresno',
    timeZone: 'America/Los_Angeles',
    billingEmail: 'billing@example.com',
    fullName: 'Test Reader',
    companyName: 'Test Reads, PLLC',
    npi: '1234567893',
    licenceStates: ['CA'],
    fileRef,
    isShared: true,
    revision: 1,
    termsVersion: 1,
    feeCents: 4500,
    terms: 'Final reads.',
    reason: 'A reason.',
    typedName: 'Some Name',
    workDate: today,
    hours: 1,
    entries: [entry],
    cells: [{ workDate: today, quantity: 9 }],
    outcome: 'confirm',
    decision: 'void',
    amountCents: invoice.totalCents,
    reference: 'WIRE 2',
    content: returnFile([{ trace: '999999990000001', code: 'R03' }]),
    topic: 'offers',
    token: 'ExponentPushToken[test]',
  };

  function pathOf({ path }, id?: string) {
    return path.replace(/^\/(.+)\/:\w+/, (_match, before) => {
      if (!ids[before]) throw new Error(`The scene has no id for ${path}. Add one.`);
      return `/${before}/${id ?? ids[before]}`;
    });
  }

  const queryOf = ({ query }) =>
    query?.safeParse({}).error ? `?from=${today}&until=${today}` : '';

  function bodyOf(route) {
    if (!route.body) return undefined;
    const required = Object.entries<any>(route.body.shape).filter(
      ([, schema]) => !schema.safeParse(undefined).success,
    );
    const body = Object.fromEntries(
      required.map(([name, schema]) => [
        name,
        schema.safeParse(fields[name]).success ? fields[name] : schema.options?.[0],
      ]),
    );
    const { error } = route.body.safeParse(body);
    if (error)
      throw new Error(`The scene has no valid body for ${nameOf(route)}: ${error.message}`);
    return body;
  }

  return { facility, radiologist, operator, colleague, ids, unpublished, pathOf, queryOf, bodyOf };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
