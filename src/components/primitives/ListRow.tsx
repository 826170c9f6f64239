import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../theme/textSize';
import { minTarget, radius, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';
import { TwoLines } from './TwoLines';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Shown before the chevron, such as a badge. Large text moves it beneath. */
  trailing?: ReactNode;
  onPress: () => void;
  isDisabled?: boolean;
  /** Cuts a long title short. */
  titleLines?: number;
}

/** A row that leads somewhere. Put one or several in a card. */
export function ListRow({
  title,
  detail,
  icon,
  trailing,
  onPress,
  isDisabled,
  titleLines,
}: Props): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={styles.row}>
      {icon && <Icon name={icon} color="accent" />}
      <TwoLines text={title} detail={detail} weight={600} textLines={titleLines}>
        {isLargeText && trailing && <Row>{trailing}</Row>}
      </TwoLines>
      {!isLargeText && trailing}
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
