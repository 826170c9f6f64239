import { and, eq, getTableColumns } from 'drizzle-orm';
import type { PostingCover } from '@/types/cover';
import { radiologists } from '../accounts/tables';
import { readHires } from '../agreements/hires';
import { offers } from '../offers/tables';
import type { FacilityMember } from '../platform/actor';
import type { Context } from '../platform/context';
import { readOwnPosting } from '../postings/readPosting';

export async function readPostingCover(
  ctx: Context,
  member: FacilityMember,
  id: string,
): Promise<PostingCover> {
  const { openings, unneeded } = await readOwnPosting(ctx, member, id);
  const liveOffers = await ctx.db
    .select({ ...getTableColumns(offers), radiologistName: radiologists.fullName })
    .from(offers)
    .innerJoin(radiologists, eq(radiologists.userId, offers.radiologistId))
    .where(and(eq(offers.postingId, id), eq(offers.status, 'sent')))
    .orderBy(offers.position);
  return { hires: await readHires(ctx, id), liveOffers, openings, unneeded };
}
