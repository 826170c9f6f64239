import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Outbox } from '@/helpers/client/Outbox';
import { cursorOfGap, mergeEntries } from '@/helpers/rules/threads';
import { chatRoutes, type Conversation, type ThreadEntry } from '@/types/chat';
import type { HeldMessage } from '@/types/outbox';
import type { Remote, RemoteList } from '@/types/remote';
import { useIsOnline } from './connection';
import { OutboxContext } from './live';
import { useAppSelector } from './store/createStore';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';
import { useListed } from './store/useListed';

const useList = defineList(chatRoutes.list, ['conversations']);
const useOneConversation = defineRead(chatRoutes.read, ['conversations']);
// Not tagged 'conversations', since each new message comes by the socket. A reconnection and a
// hiring step both refresh 'applications'.
const useThreadPage = defineRead(chatRoutes.listThread, ['applications']);
const useMarkRead = defineWrite(chatRoutes.markRead, ['conversations']);

const wholeList = { query: {} };

export function useConversations(): RemoteList<Conversation> {
  return useList(wholeList);
}

/** Opens at once from the list's own row, which also serves offline. */
export function useConversation(id: string): Remote<Conversation> {
  const one = useOneConversation({ params: { id } });
  const row = useListed(chatRoutes.list, id);
  const isRowNewer = (row?.latest?.sequence ?? 0) > (one.data?.latest?.sequence ?? 0);
  const isGone = one.failure?.status === 404;
  return { ...one, data: isGone ? undefined : isRowNewer ? row : (one.data ?? row) };
}

/**
 * A thread, newest first. It fetches what was missed by itself, and older pages when asked. While
 * it cannot, it still ends with `latest`, which the conversation's row has shown.
 */
export function useThread(id: string, latest?: ThreadEntry | null): RemoteList<ThreadEntry> {
  const entries = useAppSelector((state) => state.chat.threads[id]);
  const [olderThan, setOlderThan] = useState<number>();
  const cursor = (entries && cursorOfGap(entries)) ?? olderThan;
  const newest = useThreadPage({ params: { id }, query: {} });
  const older = useThreadPage(
    cursor ? { params: { id }, query: { cursor: String(cursor) } } : null,
  );
  const previewed = (!useIsOnline() || newest.failure) && latest;
  const known = entries ?? newest.data?.items;
  const data = useMemo(
    () => (previewed ? mergeEntries([previewed], known ?? []) : known),
    [known, previewed],
  );
  const oldest = data?.at(-1)?.sequence ?? 1;
  return {
    data,
    failure: newest.failure ?? older.failure,
    refresh: newest.failure || !cursor ? newest.refresh : older.refresh,
    hasMore: oldest > 1,
    loadMore: () => oldest > 1 && setOlderThan(oldest),
  };
}

export function useOutbox(): Outbox {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error('This screen needs a signed-in account.');
  return outbox;
}

export function useAllHeldMessages(): HeldMessage[] {
  return useAppSelector((state) => state.chat.held);
}

/** This device's messages to a conversation that the server does not have yet, oldest first. */
export function useHeldMessages(id: string): HeldMessage[] {
  const held = useAllHeldMessages();
  const entries = useAppSelector((state) => state.chat.threads[id]);
  return useMemo(
    () =>
      held.filter(
        ({ conversationId, clientId }) =>
          conversationId === id &&
          !entries?.some((entry) => entry.kind === 'message' && entry.clientId === clientId),
      ),
    [entries, held, id],
  );
}

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks the thread as read up to `sequence`, but not in a hidden tab or a phone in a pocket. */
export function useReadMark(id: string, sequence: number | undefined, unreadCount: number): void {
  const markRead = useMarkRead();
  const isInFront = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
  const isSeen = useIsFocused() && isInFront;
  const isOnline = useIsOnline();
  const isDue = isSeen && isOnline && unreadCount > 0;
  useEffect(() => {
    if (isDue && sequence) void markRead({ params: { id }, body: { sequence } });
  }, [id, isDue, markRead, sequence]);
}
