import { useMemo } from 'react';
import type { ReplyOf, RouteContract } from '@/types/contract';
import { endpointName } from './api';
import { useAppSelector } from './createStore';
import { keptKey } from './keptSlice';

/** The last reply to this call, unless an earlier release kept it in a shape that no longer fits. */
export function useKeptReply<C extends RouteContract>(
  contract: C,
  input: unknown,
  isNeeded: boolean,
): ReplyOf<C> | undefined {
  const key = isNeeded && keptKey(endpointName(contract), input);
  const reply = useAppSelector((state) => state.kept.find((kept) => kept.key === key)?.reply);
  return useMemo(
    () => (reply ? (contract.response.safeParse(reply).data as ReplyOf<C>) : undefined),
    [contract, reply],
  );
}
