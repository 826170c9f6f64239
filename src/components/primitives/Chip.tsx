import type { ReactNode } from 'react';
import { minTarget, radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  isChosen?: boolean;
  isDisabled?: boolean;
  spokenLabel?: string;
  trailingIcon?: IconName;
  tabIndex?: -1;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isChosen = false,
  isDisabled,
  spokenLabel,
  trailingIcon,
  tabIndex,
}: Props): ReactNode {
  const styles = useStyles();
  const color = isChosen ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : isChosen}
      disabled={isDisabled}
      tabIndex={tabIndex}
      onPress={() => onPress()}
      style={[styles.chip, isChosen && styles.chosen]}
    >
      {isChosen && !trailingIcon && <Icon name="check" size={15} color={color} />}
      <Text variant="label" weight={500} color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: minTarget,
    minWidth: minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
