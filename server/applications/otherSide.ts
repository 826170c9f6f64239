import { eq } from 'drizzle-orm';
import type { Tag } from '@/types/tags';
import type { Context } from '../platform/context';
import { refreshScreens } from '../platform/notify';
import { applications, jobInvitations } from './tables';

/** Both show who the other side is, and how they and the job stand. */
const shownIn: Tag[] = ['applications', 'conversations'];

/** For a change to a radiologist: their name, packet or account. */
export async function refreshFacilitiesOf(ctx: Context, userId: string): Promise<void> {
  const to = await ctx.db
    .selectDistinct({ facilityId: applications.facilityId })
    .from(applications)
    .where(eq(applications.radiologistId, userId));
  if (to.length > 0) await refreshScreens(ctx, shownIn, to);
}

/** For a change to a facility: its name, standing or account. */
export async function refreshApplicantsOf(ctx: Context, facilityId: string): Promise<void> {
  const to = await ctx.db
    .selectDistinct({ userId: applications.radiologistId })
    .from(applications)
    .where(eq(applications.facilityId, facilityId));
  if (to.length > 0) await refreshScreens(ctx, shownIn, to);
}

/** For a change to a posting: those who applied or are invited to it. */
export async function refreshFollowersOf(ctx: Context, postingId: string): Promise<void> {
  const to = await ctx.db
    .select({ userId: applications.radiologistId })
    .from(applications)
    .where(eq(applications.postingId, postingId))
    .union(
      ctx.db
        .select({ userId: jobInvitations.radiologistId })
        .from(jobInvitations)
        .where(eq(jobInvitations.postingId, postingId)),
    );
  if (to.length > 0) await refreshScreens(ctx, shownIn, to);
}
