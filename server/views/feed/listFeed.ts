import { plusDays } from '@/helpers/calendar/days';
import { worksWithin } from '@/helpers/rules/feedOrder';
import type { Page } from '@/types/contract';
import type { FeedCard, FeedQuery } from '@/types/feed';
import type { Radiologist } from '../../platform/actor';
import { todayIn } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { JsonText } from '../../platform/http/jsonText';
import { toPage } from '../../platform/paging';
import { hasEnded } from '../../postings/postingLife';
import { rankJobs } from './rankJobs';
import { searchFor } from './search';
import type { RankedJob } from './statements';
import { viewerOf } from './viewer';

export async function listFeed(
  ctx: Context,
  radiologist: Radiologist,
  query: FeedQuery,
): Promise<JsonText<Page<FeedCard>>> {
  const latestToday = plusDays(ctx.clock.now().slice(0, 10), 1);
  const search = searchFor(
    radiologist.userId,
    viewerOf(ctx, radiologist),
    query,
    plusDays(latestToday, -2),
  );
  // A job stays open from its facility's midnight until the next sweep, and must not show then.
  const isOver = (job: RankedJob): boolean => job.lastOpenDay < latestToday && hasEnded(ctx, job);
  // The statement knows no facility's today, so dates that begin near it are checked again.
  const beginsNearToday =
    (query.from ?? query.until) !== undefined && (query.from ?? '') < latestToday;
  const shows = (job: RankedJob): boolean =>
    !isOver(job) &&
    (!beginsNearToday ||
      worksWithin(JSON.parse(job.card), query, todayIn(ctx.clock, job.timeZone)));

  const count = query.limit + 1;
  const jobs: RankedJob[] = [];
  for (let { cursor } = query; jobs.length < count;) {
    const ranked = await rankJobs(ctx, search, cursor, count);
    jobs.push(...ranked.filter(shows));
    if (ranked.length < count) break;
    cursor = ranked.at(-1)?.position;
  }
  const { items, nextCursor } = toPage(jobs, query);
  const cards = items.map((job) => job.card).join();
  return `{"items":[${cards}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
