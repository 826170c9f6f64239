import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { minTarget, radius, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Shown before the chevron, such as a badge. */
  trailing?: ReactNode;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A row that leads somewhere. Put one or several in a card. */
export function ListRow({ title, detail, icon, trailing, onPress, isDisabled }: Props): ReactNode {
  return (
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={styles.row}>
      {icon && <Icon name={icon} color="accent" />}
      <Stack gap="none" grows>
        <Text weight={600}>{title}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {trailing}
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.badge,
  },
});
