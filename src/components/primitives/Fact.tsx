import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { PlainView } from './Plain';
import { Row } from './Stack';
import { Text } from './Text';
import { TwoLines } from './TwoLines';

/** One quiet line on a card. */
export function FactLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row align="flex-start">
      <PlainView style={styles.icon}>
        <Icon name={icon} size={14} />
      </PlainView>
      <Text variant="small" color="muted" grows>
        {text}
      </Text>
    </Row>
  );
}

/** A fact in a detail view, with its finer print beneath. */
export function Fact({
  icon,
  text,
  detail,
}: {
  icon: IconName;
  text: string;
  detail?: string | null;
}): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <PlainView style={styles.icon}>
        <Icon name={icon} />
      </PlainView>
      <TwoLines text={text} detail={detail} />
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 2 } });
