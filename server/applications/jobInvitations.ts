import { and, eq, not, sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { applications, jobInvitations } from './tables';

export type Invitee = Pick<
  typeof jobInvitations.$inferSelect,
  'radiologistId' | 'fromApplicationId'
>;

/** For a row of `jobInvitations`: whether its radiologist has applied to its posting. */
export const isAnswered = sql`exists (select from ${applications} as answer
  where answer.radiologist_id = ${jobInvitations.radiologistId}
    and answer.posting_id = ${jobInvitations.postingId})`;

/** Gives those who had not been invited to the posting before. */
export async function inviteToPosting(
  ctx: Context,
  postingId: string,
  invitees: Invitee[],
): Promise<Invitee[]> {
  if (invitees.length === 0) return [];
  const createdAt = ctx.clock.now();
  return ctx.db
    .insert(jobInvitations)
    .values(invitees.map((invitee) => ({ ...invitee, postingId, createdAt })))
    .onConflictDoNothing()
    .returning();
}

export function unansweredInvitees(ctx: Context, postingId: string): Promise<Invitee[]> {
  const { radiologistId, fromApplicationId } = jobInvitations;
  return ctx.db
    .select({ radiologistId, fromApplicationId })
    .from(jobInvitations)
    .where(and(eq(jobInvitations.postingId, postingId), not(isAnswered)));
}

export async function eraseInvitationsOf(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(jobInvitations).where(eq(jobInvitations.radiologistId, userId));
}
