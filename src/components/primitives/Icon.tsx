import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme/useTheme';
import type { IconProps } from './Icon.types';

export type { IconName } from './Icon.types';

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, size = 18, color = 'muted' }: IconProps): ReactNode {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={useColors()[color]} />
    </View>
  );
}
