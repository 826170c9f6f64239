import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, Platform, StyleSheet, View } from 'react-native';
import { HeldBubble } from '@/components/chat/HeldBubble';
import { Button } from '@/components/primitives/Button';
import { Cue } from '@/components/primitives/Cue';
import { useFeedback } from '@/components/primitives/Feedback';
import { invertedKeys } from '@/components/primitives/invertedKeys';
import { Notice } from '@/components/primitives/Notice';
import { usePageStyle } from '@/components/primitives/ScreenFrame';
import { Pending } from '@/components/primitives/States';
import { Unpinned } from '@/components/theme/textSize';
import { space } from '@/components/theme/tokens';
import { formatUnseen } from '@/helpers/wording/thread';
import { useHeldMessages, useOutbox, useReadMark } from '@/hooks/chat';
import { useIsOnline } from '@/hooks/connection';
import type { Conversation, ThreadEntry } from '@/types/chat';
import type { HeldMessage } from '@/types/outbox';
import type { RemoteList } from '@/types/remote';
import { ThreadRow } from './ThreadRow';

/** Within this many points of the end, the newest entry counts as in view. */
const nearNewest = 40;
/** A browser does this by itself. */
const holdStillUnlessAtNewest = { minIndexForVisible: 0, autoscrollToTopThreshold: nearNewest };

interface Props {
  conversation: Conversation;
  thread: RemoteList<ThreadEntry>;
  onStepPress: () => void;
}

/** Drawn from the bottom up, so that older pages join without moving what is being read. */
export function Thread({ conversation, thread, onStepPress }: Props): ReactNode {
  const page = usePageStyle('single');
  const outbox = useOutbox();
  const { confirm } = useFeedback();
  const held = useHeldMessages(conversation.id);
  const isOnline = useIsOnline();
  const { data: entries, failure } = thread;
  const rows = useMemo(() => [...[...held].reverse(), ...(entries ?? [])], [entries, held]);

  // The newest entry at the moment when the reader scrolled away from it.
  const [leftAt, setLeftAt] = useState<number>();
  const newest = entries?.[0]?.sequence;
  const seen = leftAt ?? newest;
  useReadMark(conversation.id, seen, conversation.unreadCount);
  const unseen = entries?.filter(({ sequence }) => sequence > (seen ?? 0)) ?? [];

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
    <View style={styles.fill}>
      <Unpinned>
        <FlatList
          ref={list}
          inverted
          {...invertedKeys}
          role="log"
          aria-label="Messages"
          tabIndex={0}
          data={rows}
          keyExtractor={(row) => ('id' in row ? row.id : row.clientId)}
          initialNumToRender={20}
          onEndReached={thread.loadMore}
          onScroll={({ nativeEvent }) =>
            setLeftAt(nativeEvent.contentOffset.y > nearNewest ? seen : undefined)
          }
          scrollEventThrottle={16}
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
            !isOnline ? (
              <Notice message={thread.hasMore && 'Earlier messages show when you reconnect.'} />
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
      </Unpinned>
      <Cue
        edge="bottom"
        label={unseen.length > 0 && formatUnseen(unseen)}
        onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingVertical: space.md },
  held: { paddingTop: space.sm },
});
