import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tones, type Tone } from '../theme/tokens';
import { useColors } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  /** Nothing is drawn without one, so a failure that may be absent can be passed as it is. */
  message: string | null | undefined | false;
  tone?: Exclude<Tone, 'neutral'>;
  icon?: IconName;
  /** Actions under the message. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'accent', icon, children }: Props): ReactNode {
  const colors = useColors();
  const { ink, fill } = tones[tone];
  useAnnouncement(tone === 'danger' && message);
  if (!message) return null;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon ?? (tone === 'accent' ? 'info' : 'alert-circle')} color={ink} />
      <Stack gap="xs" grows>
        <Text variant="small" weight={500} color={ink}>
          {message}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.md, borderRadius: radius.control } });
