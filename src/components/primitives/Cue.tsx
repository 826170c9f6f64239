import type { ReactNode } from 'react';
import { View } from 'react-native';
import { minTarget, radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** Nothing shows without one, but a screen reader is told when one comes. */
  label: string | false;
  /** The end of the list at which the news waits. */
  edge: 'top' | 'bottom';
  onPress: () => void;
}

/** Floats over a list and offers what has arrived, so that no row moves under the reader. */
export function Cue({ label, edge, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={[styles.place, styles[edge]]}>
      {label && (
        <Touchable onPress={onPress} aria-label={label} style={styles.pill}>
          <Icon name={edge === 'top' ? 'arrow-up' : 'arrow-down'} color="onAccent" />
          <Text weight={600} color="onAccent">
            {label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  place: { position: 'absolute', alignSelf: 'center', maxWidth: '90%', zIndex: 1 },
  top: { top: space.sm },
  bottom: { bottom: space.md },
  pill: {
    minHeight: minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  },
}));
