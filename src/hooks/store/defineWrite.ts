import { useCallback, useRef } from 'react';
import { v4 as uuid } from 'uuid';
import type { RouteInput } from '@/helpers/client/callRoute';
import { isTransient } from '@/helpers/client/failure';
import type { InputOf, ReplyOf, RouteContract } from '@/types/contract';
import type { Outcome } from '@/types/remote';
import type { Tag } from '@/types/tags';
import { api, endpointName, startCall, type Call } from './api';
import { useAppDispatch, useAppSelector } from './createStore';

export type Write<C extends RouteContract> = (input: InputOf<C>) => Promise<Outcome<ReplyOf<C>>>;

/**
 * Makes the hook that writes to a route. What it changes is fetched again afterwards, also
 * after a refusal, since that often means that the screen was out of date.
 */
export function defineWrite<C extends RouteContract>(
  contract: C,
  changes: readonly Tag[],
): () => Write<C> {
  const name = endpointName(contract) as 'write';
  const { initiate } = api.injectEndpoints({
    endpoints: (build) => ({
      [name]: build.mutation<ReplyOf<C>, Call>({
        query: (call) => call,
        invalidatesTags: changes,
      }),
    }),
  }).endpoints[name];

  return function useWrite() {
    const dispatch = useAppDispatch();
    const userId = useAppSelector(({ session }) => session.account?.user.id);
    // Kept until the server gives a verdict, so that "Try again" cannot do the same thing twice.
    const unanswered = useRef<{ request: string; key: string }>(undefined);
    return useCallback(
      async (input) => {
        const request = JSON.stringify(input);
        if (unanswered.current?.request !== request) unanswered.current = { request, key: uuid() };
        const idempotencyKey = unanswered.current.key;
        const call = startCall(contract, { ...(input as RouteInput), idempotencyKey, userId });
        await dispatch(initiate(call, { track: false }));
        // The cache gives up on a call when its user leaves, but the caller still needs the verdict.
        const outcome = await call.outcome;
        if (!outcome.error || !isTransient(outcome.error)) unanswered.current = undefined;
        return outcome as Outcome<ReplyOf<C>>;
      },
      [dispatch, userId],
    );
  };
}
