import { use, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useIsLargeText } from '../theme/textSize';
import { controlHeight, minTarget, radius, space, type ColorName } from '../theme/tokens';
import { makeStyles, useColors } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { OnlineContext } from './OnlineContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Kind = 'primary' | 'secondary' | 'danger' | 'link';

interface Props {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores taps. */
  onPress: () => unknown;
  kind?: Kind;
  icon?: IconName;
  /** What a screen reader says, when the label alone is ambiguous. */
  spokenLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Disables it while offline. */
  needsConnection?: boolean;
  grows?: boolean;
}

const inks: Record<Kind, ColorName> = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'danger',
  link: 'accent',
};

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  spokenLabel,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isOnline = use(OnlineContext);
  const [isPending, setIsPending] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunning = useRef(false);
  const isBusy = isPending || props.isBusy === true;

  async function press(): Promise<void> {
    if (isRunning.current || isBusy) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return (
    <Touchable
      actsOnce
      onPress={() => void press()}
      disabled={props.isDisabled || (props.needsConnection && !isOnline)}
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      style={[
        styles.base,
        styles[kind],
        props.grows && (isLargeText ? styles.growsFromLabel : styles.grows),
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-label="Working" size={18} color={colors[inks[kind]]} />
      ) : (
        icon && <Icon name={icon} color={inks[kind]} />
      )}
      <Text weight={600} color={inks[kind]} isCentered={kind !== 'link'}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
}): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={useStyles().icon}>
      <Icon name={icon} size={20} color={color} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  base: {
    minHeight: controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  danger: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  link: {
    minHeight: minTarget,
    minWidth: minTarget,
    paddingHorizontal: 0,
    alignSelf: 'flex-start',
  },
  grows: { flex: 1 },
  growsFromLabel: { flexGrow: 1, maxWidth: '100%' },
  icon: {
    width: minTarget,
    height: minTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
}));
