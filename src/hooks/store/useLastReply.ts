import { useMemo } from 'react';
import type { ReplyOf, RouteContract } from '@/types/contract';
import { ofAnyRelease } from '@/types/stored';
import { endpointName } from './api';
import { useAppSelector } from './createStore';
import { replyKey } from './lastRepliesSlice';

/** The last reply to this call, unless an earlier release kept it in a shape that no longer fits. */
export function useLastReply<C extends RouteContract>(
  contract: C,
  input: unknown,
  isNeeded: boolean,
): ReplyOf<C> | undefined {
  const key = isNeeded && replyKey(endpointName(contract), input);
  const reply = useAppSelector(
    (state) => state.lastReplies.find((last) => last.key === key)?.reply,
  );
  return useMemo(
    () =>
      reply ? (ofAnyRelease(contract.response).safeParse(reply).data as ReplyOf<C>) : undefined,
    [contract, reply],
  );
}
