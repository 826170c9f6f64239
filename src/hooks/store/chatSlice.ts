import { createSlice, isFulfilled, type PayloadAction } from '@reduxjs/toolkit';
import { mergeEntries } from '@/helpers/rules/threads';
import { chatRoutes, type ThreadEntry } from '@/types/chat';
import type { Page } from '@/types/contract';
import type { HeldMessage } from '@/types/outbox';
import { endpointName } from './api';

interface Chat {
  /** By conversation, newest first: all that was fetched, delivered or kept on the device. */
  threads: Record<string, ThreadEntry[]>;
  held: HeldMessage[];
}

function take({ threads }: Chat, entries: ThreadEntry[]): void {
  const id = entries[0]?.conversationId;
  if (id) threads[id] = mergeEntries(threads[id] ?? [], entries);
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState: { threads: {}, held: [] } as Chat,
  reducers: {
    /** Entries of one conversation. */
    entriesArrived: (chat, { payload }: PayloadAction<ThreadEntry[]>) => take(chat, payload),
    outboxChanged(chat, { payload }: PayloadAction<HeldMessage[]>) {
      chat.held = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isFulfilled, (chat, { meta, payload }) => {
      const query = meta.arg as { endpointName?: string };
      if (query.endpointName === endpointName(chatRoutes.listThread))
        take(chat, (payload as Page<ThreadEntry>).items);
    }),
});

export const { entriesArrived, outboxChanged } = chatSlice.actions;
