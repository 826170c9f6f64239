import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import type { RouteInput } from '@/helpers/client/callRoute';
import type { InputOf, Page, RouteContract } from '@/types/contract';
import type { Failure, ItemOf, RemoteList } from '@/types/remote';
import type { Tag } from '@/types/tags';
import { api, endpointName, startCall } from './api';
import { useLastReply } from './useLastReply';

/** Makes the hook that reads a paged route, page after page. Passing it null fetches nothing. */
export function defineList<C extends RouteContract>(
  contract: C,
  shows: Tag[],
): (input: InputOf<C> | null) => RemoteList<ItemOf<C>> & { fetchedAt?: number } {
  const name = endpointName(contract) as 'list';
  const { useInfiniteQuery } = api.injectEndpoints({
    endpoints: (build) => ({
      [name]: build.infiniteQuery<Page<ItemOf<C>>, RouteInput, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => page.nextCursor,
        },
        query: ({ queryArg, pageParam }) =>
          startCall(contract, { ...queryArg, query: { ...queryArg.query, cursor: pageParam } }),
        providesTags: shows,
      }),
    }),
  }).endpoints[name];

  return function useList(input) {
    const {
      currentData,
      error,
      refetch,
      isFetching,
      hasNextPage,
      fetchNextPage,
      fulfilledTimeStamp,
    } = useInfiniteQuery((input as RouteInput | null) ?? skipToken);
    const last = useLastReply(contract, input, currentData === undefined) as
      | Page<ItemOf<C>>
      | undefined;
    return {
      data: useMemo(
        () => currentData?.pages.flatMap((page) => page.items) ?? last?.items,
        [currentData, last],
      ),
      failure: error as Failure | undefined,
      fetchedAt: fulfilledTimeStamp,
      refresh: refetch,
      hasMore: currentData ? hasNextPage : !!last?.nextCursor,
      loadMore() {
        if (hasNextPage && !isFetching) void fetchNextPage();
      },
    };
  };
}
