import { expect, test } from 'vitest';
import { addColleague } from '../support/accounts';
import { hire, jobsByType } from '../support/hiring';
import { useTestServer } from '../support/testServer';
import { startWork } from '../support/work';

const server = useTestServer();
const harmless = {
  agreementsEnded: 0,
  agreementsCancelled: 0,
  isLastMember: false,
  isLastOperator: false,
};

test('a deletion says beforehand which agreements it ends, and ends just those', async () => {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  await startWork(facility, radiologist);
  await hire(facility, radiologist);
  const live = { ...harmless, agreementsEnded: 1, agreementsCancelled: 1 };
  expect(await radiologist.get('/me/deletion')).toEqual(live);
  expect(await facility.get('/me/deletion')).toEqual({ ...live, isLastMember: true });

  const colleague = await addColleague(facility, server.as, `c.${facility.user.email}`);
  expect(await facility.get('/me/deletion')).toEqual(harmless);
  await facility.delete('/me');
  expect(await radiologist.get('/me/deletion')).toEqual(live);
  await radiologist.delete('/me');
  const statuses = (await colleague.all('/agreements')).map(({ status }) => status);
  expect(statuses.sort()).toEqual(['cancelled', 'ended']);
  expect(await colleague.get('/me/deletion')).toEqual({ ...harmless, isLastMember: true });
});

test('the only operator is told so', async () => {
  expect(await server.operator.get('/me/deletion')).toEqual({ ...harmless, isLastOperator: true });
  expect(await (await server.as('no.role@example.com')).get('/me/deletion')).toEqual(harmless);
});

test.each(['is removed', 'leaves'])(
  'a billing contact who %s gets no more invoices',
  async (how) => {
    const founder = await server.newFacility();
    const contact = await addColleague(founder, server.as, `contact.${founder.user.email}`);
    const other = await addColleague(founder, server.as, `other.${founder.user.email}`);
    const { facility } = await founder.get('/me');
    await founder.put('/me/facility', { ...facility, billingEmail: contact.user.email });
    await founder.delete(`/team/members/${other.user.id}`);
    expect((await founder.get('/me')).facility.billingEmail).toBe(contact.user.email);

    await (how === 'leaves' ? contact : founder).delete(`/team/members/${contact.user.id}`);
    await hire(founder, await server.newRadiologist(), jobsByType.permanent);
    const subjects = async ({ user }) =>
      (await server.mailTo(user.email)).map(({ subject }) => subject).join('\n');
    await expect.poll(() => subjects(founder), { timeout: 30_000 }).toMatch(/^Invoice .* for \$/m);
    expect(await subjects(founder)).toContain('New billing contact');
    expect(await subjects(contact)).not.toMatch(/Invoice|billing/);
  },
);
