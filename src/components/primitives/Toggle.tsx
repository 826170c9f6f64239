import type { ReactNode } from 'react';
import { View } from 'react-native';
import { minTarget, radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import { Touchable } from './Touchable';
import { TwoLines } from './TwoLines';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A switch whose whole row can be tapped. */
export function Toggle({ label, hint, value, onChange, isDisabled }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <TwoLines text={label} detail={hint} weight={500} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.badge,
  },
  track: {
    width: 48,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.inputEdge,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.surface },
}));
