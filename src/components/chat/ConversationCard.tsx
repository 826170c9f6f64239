import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/helpers/format/money';
import { formatActivity, formatPreview } from '@/helpers/wording/thread';
import type { Conversation } from '@/types/chat';
import type { Day } from '@/types/fields';
import { Avatar } from '../primitives/Avatar';
import { Card } from '../primitives/Card';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useIsLargeText } from '../theme/textSize';
import { radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';

interface Props {
  conversation: Conversation;
  readerId: string;
  today: Day;
  /** Takes the preview's place when something written here has not gone. */
  warning?: string;
  onPress: () => void;
}

export function ConversationCard({
  conversation,
  readerId,
  today,
  warning,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const { withName, jobTitle, latest, lastMessageAt, unreadCount } = conversation;
  const isLargeText = useIsLargeText();
  const isUnread = unreadCount > 0;
  return (
    <Card testID="conversation" onPress={onPress}>
      <Row gap="md">
        {!isLargeText && <Avatar name={withName} />}
        <Stack gap="none" grows>
          <Row spreads>
            <Text weight={600} numberOfLines={1} ellipsizeMode="tail">
              {withName}
            </Text>
            <Text variant="small" color={isUnread ? 'accent' : 'muted'} isTabular>
              {formatActivity(lastMessageAt, today)}
            </Text>
          </Row>
          <Text variant="small" color="muted" numberOfLines={1} ellipsizeMode="tail">
            {jobTitle}
          </Text>
          <Row spreads style={styles.preview}>
            <Text
              color={warning ? 'warning' : isUnread ? 'text' : 'muted'}
              weight={isUnread ? 500 : 400}
              numberOfLines={1}
              ellipsizeMode="tail"
              grows
            >
              {warning ?? (latest ? formatPreview(latest, readerId) : 'No messages yet')}
            </Text>
            {isUnread && (
              <View
                role="img"
                aria-label={formatCount(unreadCount, 'unread message')}
                style={styles.count}
              >
                <Text variant="tiny" color="onAccent" isCentered>
                  {unreadCount > 99 ? '99+' : unreadCount}
                </Text>
              </View>
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  preview: { marginTop: space.xs },
  count: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
