import { useCallback, useRef } from 'react';
import { v4 as uuid } from 'uuid';
import type { RouteInput } from '@/helpers/client/callRoute';
import { isTransient, signInEnded } from '@/helpers/client/failure';
import type { InputOf, ReplyOf, RouteContract } from '@/types/contract';
import type { Outcome } from '@/types/remote';
import { api, endpointName, type Tag } from './api';
import { useAppDispatch } from './createStore';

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
      [name]: build.mutation<ReplyOf<C>, RouteInput>({
        query: (input) => ({ contract, input }),
        invalidatesTags: changes,
      }),
    }),
  }).endpoints[name];

  return function useWrite() {
    const dispatch = useAppDispatch();
    // Kept until the server gives a verdict, so that "Try again" cannot do the same thing twice.
    const unanswered = useRef<{ request: string; key: string }>(undefined);
    return useCallback(
      async (input) => {
        const request = JSON.stringify(input);
        if (unanswered.current?.request !== request) unanswered.current = { request, key: uuid() };
        const call = { ...(input as RouteInput), idempotencyKey: unanswered.current.key };
        const { data, error } = await dispatch(initiate(call, { track: false }));
        // RTK Query gives an error of its own, with no status, for a call that it gave up.
        const failure = error && ('status' in error ? error : signInEnded);
        if (!failure || !isTransient(failure)) unanswered.current = undefined;
        return (failure ? { error: failure } : { data }) as Outcome<ReplyOf<C>>;
      },
      [dispatch],
    );
  };
}
