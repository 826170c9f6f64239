import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';

export function ProgressBar({
  fraction,
  label = 'Uploading',
}: {
  fraction: number;
  label?: string;
}): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${Math.max(percent, 4)}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
