import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { useColors } from '../theme/useTheme';

export type IconName = keyof typeof Feather.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, size = 18, color = 'muted' }: IconProps): ReactNode {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={useColors()[color]} />
    </View>
  );
}
