import { Command } from 'commander';
import { email } from '@/types/fields';
import { assignRole, findOrCreateUser } from '../accounts/users';
import { audit } from '../platform/audit';
import type { Context } from '../platform/context';
import { StartupError } from '../platform/problems';
import { withRealContext } from './realContext';

async function addOperator(ctx: Context, address: string): Promise<void> {
  const user = await findOrCreateUser(ctx, address);
  if (user.role === 'operator') return;
  if (user.role)
    throw new StartupError(
      `${address} is a ${user.role} account. An operator needs an address of their own.`,
    );
  await assignRole(ctx, user.id, 'operator');
  await audit(ctx, { actorId: null, action: 'operator added', subjectId: user.id });
}

export const operatorCommand = new Command('operator').description('manage operators');

operatorCommand
  .command('add <email>')
  .description('make an operator account in the database at DATABASE_URL')
  .action(async (given: string) => {
    const { data: address } = email.safeParse(given);
    if (!address) throw new StartupError(`"${given}" is not an e-mail address.`);
    await withRealContext((ctx) => ctx.transaction(() => addOperator(ctx, address)));
    console.log(`${address} is an operator, and signs in with a code like anyone else.`);
  });
