import type { ReactNode } from 'react';
import { View } from 'react-native';
import { minTarget, radius } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactNode {
  const words = name
    .replace(/,.*/, '')
    .replace(/^Dr\.? /, '')
    .split(' ');
  const initials = words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('');
  return (
    <View aria-hidden style={useStyles().avatar}>
      <Text weight={600} color="accent" maxFontSizeMultiplier={1.2}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  avatar: {
    width: minTarget,
    height: minTarget,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
}));
