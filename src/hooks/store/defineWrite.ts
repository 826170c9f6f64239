import { useCallback, useRef } from 'react';
import { v4 as uuid } from 'uuid';
import type { RouteInput } from '@/helpers/client/callRoute';
import { isTransient } from '@/helpers/client/failure';
import type { InputOf, ReplyOf, RouteContract, ShownOf } from '@/types/contract';
import type { Outcome } from '@/types/remote';
import type { Tag } from '@/types/tags';
import { api, endpointName, startCall, type Call } from './api';
import { useAppDispatch, useAppSelector } from './createStore';

/** Optional for other callers, but a screen must say what it showed. */
type Shown<C extends RouteContract> = 'shown' extends keyof C ? { shown: ShownOf<C> } : unknown;

export type Write<C extends RouteContract> = (
  input: InputOf<C> & Shown<C>,
) => Promise<Outcome<ReplyOf<C>>>;

/** Sends only those of the record's values that the write rests on. */
function requestFor(
  contract: RouteContract,
  { shown, ...input }: RouteInput & { shown?: unknown },
): RouteInput {
  return contract.shown
    ? { ...input, body: { ...(input.body as object), shown: contract.shown.parse(shown) } }
    : input;
}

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
      async (given) => {
        const input = requestFor(contract, given as RouteInput);
        const request = JSON.stringify(input);
        if (unanswered.current?.request !== request) unanswered.current = { request, key: uuid() };
        const idempotencyKey = unanswered.current.key;
        const call = startCall(contract, { ...input, idempotencyKey, userId });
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
