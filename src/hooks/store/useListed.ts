import { useMemo } from 'react';
import type { Page, RouteContract } from '@/types/contract';
import type { ItemOf } from '@/types/remote';
import { ofAnyRelease } from '@/types/stored';
import { api, endpointName } from './api';
import { useAppSelector, type AppState } from './createStore';

type Rows = Page<Record<string, unknown>>;

function pagesOf(state: AppState, name: string): (Rows | undefined)[] {
  const loaded = Object.values(state[api.reducerPath].queries).flatMap((query) =>
    query?.endpointName === name ? (query.data as { pages: Rows[] } | undefined)?.pages : [],
  );
  const kept = state.lastReplies.filter(({ key }) => key.startsWith(`${name} `));
  return [...loaded, ...kept.map(({ reply }) => reply as Rows)];
}

/** A record's row in a list that was loaded or kept, to show when the record cannot be fetched. */
export function useListed<C extends RouteContract>(
  list: C,
  id: string | false,
  field = 'id',
): ItemOf<C> | undefined {
  const row = useAppSelector((state) =>
    id
      ? pagesOf(state, endpointName(list))
          .flatMap((page) => page?.items ?? [])
          .find((item) => item[field] === id)
      : undefined,
  );
  // An earlier release may have kept it in an older shape.
  return useMemo(() => {
    const page =
      row && ofAnyRelease(list.response).safeParse({ items: [row], nextCursor: null }).data;
    return (page as Page<ItemOf<C>> | undefined)?.items[0];
  }, [list, row]);
}
