import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { FacilityDetails } from '@/types/accounts';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { announce } from '../platform/events';
import { refused } from '../platform/problems';
import { facilityChanged } from './events';
import { facilities } from './tables';
import { assignRole } from './users';

export type FacilityRow = typeof facilities.$inferSelect;

export async function registerFacility(
  ctx: Context,
  userId: string,
  details: FacilityDetails,
): Promise<FacilityRow> {
  const facility = only(
    await ctx.db
      .insert(facilities)
      .values({ ...details, createdAt: ctx.clock.now() })
      .returning(),
  );
  await assignRole(ctx, userId, 'facility', facility.id);
  return facility;
}

export async function readFacility(ctx: Context, id: string): Promise<FacilityRow> {
  return only(await ctx.db.select().from(facilities).where(eq(facilities.id, id)));
}

export async function saveFacility(
  ctx: Context,
  facilityId: string,
  after: FacilityDetails,
): Promise<void> {
  const before = await readFacility(ctx, facilityId);
  await ctx.db.update(facilities).set(after).where(eq(facilities.id, facilityId));
  await announce(ctx, facilityChanged, { facilityId, before, after });
}

/**
 * Refuses a suspended facility. The lock lasts until the caller commits, so that a suspension
 * waits for it, and then finds whatever it published.
 */
export async function requireGoodStanding(ctx: Context, facilityId: string): Promise<void> {
  const { suspendedAt } = only(
    await ctx.db.select().from(facilities).where(eq(facilities.id, facilityId)).for('share'),
  );
  if (suspendedAt) throw refused('This facility is suspended, so it cannot hire for now.');
}

/** Gives the facility, unless it was suspended already. */
export async function markSuspended(
  ctx: Context,
  id: string,
  reason: string,
): Promise<FacilityRow | undefined> {
  const [suspended] = await ctx.db
    .update(facilities)
    .set({ suspendedAt: ctx.clock.now(), suspensionReason: reason })
    .where(and(eq(facilities.id, id), isNull(facilities.suspendedAt)))
    .returning();
  return suspended;
}

/** Gives the facility, unless it was not suspended. */
export async function liftSuspension(ctx: Context, id: string): Promise<FacilityRow | undefined> {
  const [reinstated] = await ctx.db
    .update(facilities)
    .set({ suspendedAt: null, suspensionReason: null })
    .where(and(eq(facilities.id, id), isNotNull(facilities.suspendedAt)))
    .returning();
  return reinstated;
}

export async function setBillingEmail(
  ctx: Context,
  id: string,
  billingEmail: string,
): Promise<void> {
  await ctx.db.update(facilities).set({ billingEmail }).where(eq(facilities.id, id));
}

export async function markFacilityClosed(ctx: Context, id: string): Promise<void> {
  await ctx.db.update(facilities).set({ closedAt: ctx.clock.now() }).where(eq(facilities.id, id));
}
