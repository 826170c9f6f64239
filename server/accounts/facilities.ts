import { eq } from 'drizzle-orm';
import type { FacilityDetails } from '@/types/accounts';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { announce } from '../platform/events';
import { screensOutdated } from '../platform/notify';
import { refused } from '../platform/problems';
import { statement, type Given } from '../platform/statement';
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

const selectFacility = statement((db, { id }: Given<{ id: string }>) =>
  db.select().from(facilities).where(eq(facilities.id, id)),
);

export async function readFacility(ctx: Context, id: string): Promise<FacilityRow> {
  return only(await selectFacility(ctx, { id }));
}

export async function saveFacility(
  ctx: Context,
  facilityId: string,
  after: FacilityDetails,
): Promise<void> {
  const before = await readFacility(ctx, facilityId);
  await ctx.db.update(facilities).set(after).where(eq(facilities.id, facilityId));
  await announce(ctx, facilityChanged, { facilityId, before, after });
  await announce(ctx, screensOutdated, [{ facilityId }]);
}

const lockStanding = statement((db, { id }: Given<{ id: string }>) =>
  db
    .select({ suspendedAt: facilities.suspendedAt })
    .from(facilities)
    .where(eq(facilities.id, id))
    .for('share'),
);

/**
 * Refuses a suspended facility. The lock lasts until the caller commits, so that a suspension
 * waits for it, and then finds whatever it published.
 */
export async function requireGoodStanding(ctx: Context, facilityId: string): Promise<void> {
  const { suspendedAt } = only(await lockStanding(ctx, { id: facilityId }));
  if (suspendedAt) throw refused('This facility is suspended, so it cannot hire for now.');
}
