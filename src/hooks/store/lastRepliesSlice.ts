import {
  createSlice,
  isFulfilled,
  isRejectedWithValue,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Failure } from '@/types/remote';

/** The reads that show at once on a return visit, and offline. Nothing from a packet or a bank. */
const offlineEndpoints = new Set([
  'GET /feed',
  'GET /jobs/:id',
  'GET /saved-jobs',
  'GET /applications',
  'GET /bookings',
  'GET /conversations',
  'GET /conversations/:id',
]);
const maxReplies = 100;

export interface LastReply {
  key: string;
  /** For a list, its first page. */
  reply: unknown;
}

interface QueryMeta {
  arg?: { endpointName?: string; originalArgs?: unknown };
}

export function replyKey(endpointName: string, input: unknown): string {
  return `${endpointName} ${JSON.stringify(input)}`;
}

function keyOf(meta: unknown): string | undefined {
  const { endpointName = '', originalArgs } = (meta as QueryMeta).arg ?? {};
  return offlineEndpoints.has(endpointName) ? replyKey(endpointName, originalArgs) : undefined;
}

/**
 * The latest replies, newest first. RTK Query's own cache cannot serve offline: it forgets what
 * no screen shows as soon as a write or a refresh frame touches its tags.
 */
export const lastRepliesSlice = createSlice({
  name: 'lastReplies',
  initialState: [] as LastReply[],
  reducers: {
    repliesRestored: (_state, { payload }: PayloadAction<LastReply[]>) => payload,
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(isFulfilled, (replies, { meta, payload }) => {
        const key = keyOf(meta);
        if (!key) return replies;
        const reply = (payload as { pages?: unknown[] }).pages?.[0] ?? payload;
        // A later page of a list leaves its first as it was, so there is nothing new to store.
        if (original(replies)?.[0]?.reply === reply) return replies;
        return [{ key, reply }, ...replies.filter((last) => last.key !== key)].slice(0, maxReplies);
      })
      .addMatcher(isRejectedWithValue, (replies, { meta, payload }) => {
        const key = keyOf(meta);
        const { status } = payload as Failure;
        const isGone = key && (status === 403 || status === 404);
        return isGone ? replies.filter((last) => last.key !== key) : replies;
      }),
});

export const { repliesRestored } = lastRepliesSlice.actions;
