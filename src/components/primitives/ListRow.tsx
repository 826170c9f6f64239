import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { minTarget, radius, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { TwoLines } from './TwoLines';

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
      <TwoLines text={title} detail={detail} weight={600} />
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
