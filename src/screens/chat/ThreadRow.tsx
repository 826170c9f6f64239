import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bubble } from '@/components/chat/Bubble';
import { StepLine } from '@/components/chat/StepLine';
import { Text } from '@/components/primitives/Text';
import { space } from '@/components/theme/tokens';
import { dayAt } from '@/helpers/calendar/days';
import {
  formatSender,
  formatThreadDay,
  formatTime,
  removedAttachment,
} from '@/helpers/wording/thread';
import { useAccount, useNow } from '@/hooks/account';
import type { Message, ThreadEntry } from '@/types/chat';
import { FileRow } from '../files/FileRow';

const runMilliseconds = 5 * 60_000;

/** One person's messages in quick succession share the caption under the last. */
function isFollowedUp(message: Message, newer: ThreadEntry | undefined): boolean {
  return (
    newer?.kind === 'message' &&
    newer.senderId === message.senderId &&
    Date.parse(newer.sentAt) - Date.parse(message.sentAt) < runMilliseconds
  );
}

export function attachmentOf({ attachment, body }: Message): ReactNode {
  if (attachment)
    return (
      <View style={styles.file}>
        <FileRow file={attachment} />
      </View>
    );
  return body === '' ? <Text color="muted">{removedAttachment}</Text> : null;
}

interface Props {
  entry: ThreadEntry;
  older: ThreadEntry | undefined;
  newer: ThreadEntry | undefined;
  onStepPress: () => void;
}

export function ThreadRow({ entry, older, newer, onStepPress }: Props): ReactNode {
  const { user } = useAccount();
  const today = dayAt(useNow());
  const day = dayAt(entry.sentAt);
  const missing = older ? entry.sequence - older.sequence - 1 : 0;
  return (
    <View style={styles.row}>
      {missing > 0 && (
        <Text variant="small" color="muted" isCentered style={styles.day}>
          {`${missing} more here, not on this device yet`}
        </Text>
      )}
      {(!older || dayAt(older.sentAt) !== day) && (
        <Text variant="tiny" color="muted" isCentered style={styles.day}>
          {formatThreadDay(day, today)}
        </Text>
      )}
      {entry.kind === 'step' ? (
        <StepLine step={entry} onPress={onStepPress} />
      ) : (
        <Bubble
          isOwnSide={entry.senderSide === user.role}
          body={entry.body}
          attachment={attachmentOf(entry)}
          caption={
            !isFollowedUp(entry, newer) && (
              <Text variant="tiny" weight={400} color="muted" style={styles.caption}>
                {`${formatSender(entry, user.id)} · ${formatTime(entry.sentAt)}`}
              </Text>
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.xs },
  file: { minWidth: 220 },
  day: { paddingVertical: space.sm },
  caption: { paddingBottom: space.sm, paddingHorizontal: space.xs },
});
