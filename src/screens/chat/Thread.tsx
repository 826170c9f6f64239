import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, Platform, StyleSheet, View } from 'react-native';
import { HeldBubble } from '@/components/chat/HeldBubble';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { usePageStyle } from '@/components/primitives/ScreenFrame';
import { Pending } from '@/components/primitives/States';
import { space } from '@/components/theme/tokens';
import { useHeldMessages, useOutbox } from '@/hooks/chat';
import type { ThreadEntry } from '@/types/chat';
import type { HeldMessage } from '@/types/outbox';
import type { RemoteList } from '@/types/remote';
import { ThreadRow } from './ThreadRow';

/** A browser does this by itself. */
const holdStillUnlessAtNewest = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface Props {
  conversationId: string;
  thread: RemoteList<ThreadEntry>;
  onStepPress: () => void;
}

/** Drawn from the bottom up, so that older pages join without moving what is being read. */
export function Thread({ conversationId, thread, onStepPress }: Props): ReactNode {
  const page = usePageStyle('single');
  const outbox = useOutbox();
  const { confirm } = useFeedback();
  const held = useHeldMessages(conversationId);
  const { data: entries, failure } = thread;
  const rows = useMemo(() => [...[...held].reverse(), ...(entries ?? [])], [entries, held]);

  const list = useRef<FlatList<ThreadEntry | HeldMessage>>(null);
  const justWritten = held.at(-1)?.clientId;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  async function deleteHeld({ clientId }: HeldMessage): Promise<void> {
    const isSure = await confirm({
      title: 'Delete this message?',
      message: 'It was never sent, and cannot be brought back.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isSure) await outbox.discard(clientId);
  }

  if (!entries && held.length === 0) {
    return (
      <View style={[page, styles.fill, styles.content]}>
        <Pending remote={thread} />
      </View>
    );
  }
  return (
    <FlatList
      ref={list}
      inverted
      role="log"
      aria-label="Messages"
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => ('id' in row ? row.id : row.clientId)}
      initialNumToRender={20}
      onEndReached={thread.loadMore}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={Platform.select({ native: holdStillUnlessAtNewest })}
      style={styles.fill}
      contentContainerStyle={[page, styles.content]}
      renderItem={({ item, index }) =>
        'id' in item ? (
          <ThreadRow
            entry={item}
            older={entries?.[index - held.length + 1]}
            newer={entries?.[index - held.length - 1]}
            onStepPress={onStepPress}
          />
        ) : (
          <View style={styles.held}>
            <HeldBubble
              message={item}
              onRetry={() => outbox.retry(item)}
              onDelete={() => deleteHeld(item)}
            />
          </View>
        )
      }
      ListFooterComponent={
        failure?.status === 'unreachable' ? (
          <Notice message="Some messages may be missing until you reconnect." />
        ) : failure ? (
          <Notice tone="warning" message={`Some messages may be missing. ${failure.message}`}>
            <Button
              kind="link"
              label="Try again"
              needsConnection
              onPress={async () => await thread.refresh()}
            />
          </Notice>
        ) : thread.hasMore ? (
          <ActivityIndicator aria-label="Loading more" />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingVertical: space.md },
  held: { paddingTop: space.sm },
});
