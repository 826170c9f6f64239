import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Pinned } from '../theme/textSize';
import { space, tones, type Tone } from '../theme/tokens';
import { useColors } from '../theme/useTheme';

function Banner({
  tone,
  icon,
  title,
  detail,
}: {
  tone: Tone;
  icon: IconName;
  title: string;
  detail: string;
}): ReactNode {
  const { ink, fill } = tones[tone];
  return (
    <Row role="status" style={[styles.banner, { backgroundColor: useColors()[fill] }]}>
      <Icon name={icon} size={13} color={ink} />
      <Pinned>
        <Text variant="tiny" color={ink} style={styles.title}>
          {title}
        </Text>
        <Text variant="tiny" weight={400} color={ink}>
          {detail}
        </Text>
      </Pinned>
    </Row>
  );
}

export function DemoMark(): ReactNode {
  return (
    <Banner tone="accent" icon="info" title="Demo" detail="Every person and job here is made up." />
  );
}

export function OfflineBanner(): ReactNode {
  return (
    <Banner
      tone="warning"
      icon="wifi-off"
      title="Offline"
      detail="Some actions wait until you reconnect."
    />
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: space.xs },
  title: { flexShrink: 0 },
});
