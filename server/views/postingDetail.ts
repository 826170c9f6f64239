import { and, eq } from 'drizzle-orm';
import type { PostingDetail } from '@/types/postings';
import { offers } from '../offers/tables';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import type { PostingRow } from '../postings/readPosting';

export async function detailOf(
  ctx: Context,
  reader: Actor,
  posting: PostingRow,
): Promise<PostingDetail> {
  const isLive = and(eq(offers.postingId, posting.id), eq(offers.status, 'sent'));
  const isOwn = reader.facilityId === posting.facilityId;
  return { ...posting, liveOfferCount: isOwn ? await ctx.db.$count(offers, isLive) : 0 };
}
