import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { filterParams, filtersAsText } from '@/helpers/rules/feedFilters';
import { countInCommon, holdOrder, passesFilters } from '@/helpers/rules/feedOrder';
import type { FeedCard, FeedFilters } from '@/types/feed';
import type { RemoteList } from '@/types/remote';
import { useAccount, useToday } from './account';
import { useFeed, useJobNews, withNews } from './feed';
import { useLongAbsence } from './live';
import { useOwnPacket } from './verification';

export type FeedRow = FeedCard & { isFresh?: boolean; isGone?: boolean };

interface SteadyFeed extends RemoteList<FeedRow> {
  /** Jobs that belong among those on screen, and wait to be asked for. */
  newCount: number;
  showNew(): void;
}

/** Jobs published since the feed was fetched that would stand within its loaded pages. */
function useAnnouncedIds(list: RemoteList<FeedCard>, filters: FeedFilters): string[] {
  const news = useJobNews();
  const today = useToday();
  const own = useAccount().radiologist?.subspecialties;
  const items = useOwnPacket(filters.licensed ? {} : null).data?.items;
  const last = list.hasMore ? list.data?.at(-1) : undefined;
  return useMemo(() => {
    const licensedIn = (items ?? []).flatMap(({ status, licenceState }) =>
      status === 'verified' && licenceState ? licenceState : [],
    );
    const least = last ? countInCommon(last, own ?? []) : 0;
    return Object.values(news).flatMap((job) =>
      job.isNew &&
      countInCommon(job, own ?? []) >= least &&
      passesFilters(job, filters, licensedIn, today)
        ? job.id
        : [],
    );
  }, [filters, items, last, news, own, today]);
}

/**
 * The feed, in which no row comes, goes or moves while it is on screen, unless the reader asks. A
 * job that closes says so in its place, and is gone once they have looked elsewhere.
 */
export function useSteadyFeed(filters: FeedFilters): SteadyFeed {
  const list = useFeed({ query: filterParams(filters) });
  const { data: fetched, fetchedAt } = list;
  const news = useJobNews();
  const isFocused = useIsFocused();
  const open = fetched?.filter(({ id }) => (news[id]?.status ?? 'open') === 'open');

  // What was fetched before the reader asked is a stand-in, which the next answer replaces whole.
  const ask = { search: filtersAsText(filters), standInAt: fetchedAt, freshIds: [] as string[] };
  const [asked, setAsked] = useState(ask);
  if (asked.search !== ask.search) setAsked(ask);
  useLongAbsence(() => setAsked(ask));

  const inputs = { fetched, fetchedAt, news, isFocused, asked };
  const [drawn, setDrawn] = useState<{ inputs?: typeof inputs; rows?: FeedRow[] }>({});
  if (!shallowEqual(inputs, drawn.inputs)) {
    const isFresh = ({ id }: FeedCard): boolean => asked.freshIds.includes(id);
    const wanted = open && [
      ...open.filter(isFresh).map((job) => ({ ...job, isFresh: true })),
      ...open.filter((job) => !isFresh(job)),
    ];
    const isHeld =
      isFocused && drawn.inputs?.asked === asked && drawn.inputs.fetchedAt !== asked.standInAt;
    const rows = isHeld && wanted ? holdOrder(drawn.rows ?? [], wanted, list.hasMore) : wanted;
    setDrawn({ inputs, rows: rows?.map((job) => withNews(job, news)) });
  }

  const announcedIds = useAnnouncedIds(list, filters);
  const known = new Set([...(drawn.rows ?? []).map(({ id }) => id), ...asked.freshIds]);
  const newIds = [...new Set([...announcedIds, ...(open ?? []).map(({ id }) => id)])].filter(
    (id) => !known.has(id),
  );

  function askAgain(freshIds: string[]): Promise<unknown> {
    setAsked({ ...ask, freshIds });
    return list.refresh();
  }

  return {
    ...list,
    data: drawn.rows,
    refresh: () => askAgain([]),
    newCount: fetched ? newIds.length : 0,
    showNew: () => void askAgain(newIds),
  };
}
