import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { styleFor } from '../theme/styleFor';
import { radius, space, tones, type Tone } from '../theme/tokens';
import { useColors } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  const { ink, fill } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, fillOf(useColors()[fill])]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text variant="tiny" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

const fillOf = styleFor((backgroundColor: string) => ({ backgroundColor }));

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.badge },
});
