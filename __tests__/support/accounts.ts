import pg from 'pg';
import type { Client } from './client';

export const someBankDetails = {
  holderName: 'Zoë Núñez',
  routingNumber: '231380104',
  accountNumber: '000987654321',
  accountType: 'savings',
};

export const ageSignIns = `update sessions set signed_in_at = now() - interval '11 minutes'`;

/** Runs a statement on the database of a server in another process. */
export async function runSql(connectionString: string | undefined, statement: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

/** Invites an address, whose owner signs in and accepts. */
export async function addColleague(
  member: Client,
  signIn: (email: string) => Promise<Client>,
  email: string,
) {
  await member.post('/team/invitations', { emails: [email] });
  const colleague = await signIn(email);
  const [invitation] = (await colleague.get('/me')).invitations;
  await colleague.post(`/invitations/${invitation!.id}/accept`);
  return colleague;
}
