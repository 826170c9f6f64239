import { and, eq } from 'drizzle-orm';
import type { AgreementStatus } from '@/types/agreements';
import type { DeletionEffects } from '@/types/me';
import { readTeam } from '../accounts/team';
import { listOperators } from '../accounts/users';
import { isNotOver } from '../agreements/agreements';
import { agreements } from '../agreements/tables';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';

/** What deleting the account would do to others. */
export async function readDeletionEffects(ctx: Context, actor: Actor): Promise<DeletionEffects> {
  const { userId, facilityId, role } = actor;
  const isLastMember = !!facilityId && (await readTeam(ctx, facilityId)).members.length === 1;
  // A team's agreements go on for as long as anyone is left in it.
  const areTheirs =
    facilityId && isLastMember
      ? eq(agreements.facilityId, facilityId)
      : eq(agreements.radiologistId, userId);
  const countLive = (status: AgreementStatus): Promise<number> =>
    ctx.db.$count(agreements, and(areTheirs, eq(agreements.status, status), isNotOver(ctx)));
  return {
    agreementsEnded: await countLive('signed'),
    agreementsCancelled: await countLive('awaitingSignatures'),
    isLastMember,
    isLastOperator: role === 'operator' && (await listOperators(ctx)).length === 1,
  };
}
