import { skipToken } from '@reduxjs/toolkit/query/react';
import type { RouteInput } from '@/helpers/client/callRoute';
import type { InputOf, ReplyOf, RouteContract } from '@/types/contract';
import type { Failure, Remote } from '@/types/remote';
import type { Tag } from '@/types/tags';
import { api, endpointName, startCall } from './api';
import { useLastReply } from './useLastReply';

/** Makes the hook that reads a route. Passing it null fetches nothing. */
export function defineRead<C extends RouteContract>(
  contract: C,
  shows: Tag[],
): (input: InputOf<C> | null) => Remote<ReplyOf<C>> {
  // The name is only known at run time, so the types go by a stand-in.
  const name = endpointName(contract) as 'read';
  const { useQuery } = api.injectEndpoints({
    endpoints: (build) => ({
      [name]: build.query<ReplyOf<C>, RouteInput>({
        query: (input) => startCall(contract, input),
        providesTags: shows,
      }),
    }),
  }).endpoints[name];

  return function useRead(input) {
    const { currentData, error, refetch } = useQuery((input as RouteInput | null) ?? skipToken);
    const last = useLastReply(contract, input, currentData === undefined);
    return { data: currentData ?? last, failure: error as Failure | undefined, refresh: refetch };
  };
}
