import { eq } from 'drizzle-orm';
import type { FacilityDetails } from '@/types/accounts';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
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

export async function readFacility(ctx: Context, facilityId: string): Promise<FacilityRow> {
  return only(await ctx.db.select().from(facilities).where(eq(facilities.id, facilityId)));
}
