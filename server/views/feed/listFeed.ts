import { plusDays } from '@/helpers/rules/days';
import type { Page } from '@/types/contract';
import type { FeedCard, FeedQuery } from '@/types/feed';
import type { Radiologist } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { toPage } from '../../platform/paging';
import { hasEnded } from '../../postings/postingLife';
import { rankJobs, type RankedCard } from './rankJobs';
import { searchFor } from './search';
import { readViewer } from './viewer';

export async function listFeed(
  ctx: Context,
  { userId }: Radiologist,
  query: FeedQuery,
): Promise<Page<FeedCard>> {
  const viewer = await readViewer(ctx, userId);
  const search = searchFor(userId, viewer, query);
  const latestToday = plusDays(ctx.clock.now().slice(0, 10), 1);
  // A job stays open from its facility's midnight until the next sweep, and must not show then.
  const isOver = (card: RankedCard): boolean =>
    card.endOn !== null && card.endOn < latestToday && hasEnded(ctx, card);

  const count = query.limit + 1;
  const cards: (RankedCard & FeedCard)[] = [];
  for (let { cursor } = query; cards.length < count;) {
    const ranked = await rankJobs(ctx, search, cursor, count);
    for (const card of ranked) {
      if (!isOver(card)) cards.push(Object.assign(card, { licenceFit: viewer.fitIn(card.state) }));
    }
    if (ranked.length < count) break;
    cursor = ranked.at(-1)?.position;
  }
  return toPage(cards, query);
}
