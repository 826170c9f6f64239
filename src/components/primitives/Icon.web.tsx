import codePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import type { ReactNode } from 'react';
import { styleFor } from '../theme/styleFor';
import { useColors } from '../theme/useTheme';
import type { IconProps } from './Icon.types';
import { PlainText } from './Plain';
import { inkOf } from './Text';

export type { IconName } from './Icon.types';

const squareOf = styleFor((size: number) => ({
  width: size,
  height: size,
  flexShrink: 0,
  fontFamily: 'Feather',
  fontSize: size,
  userSelect: 'none' as const,
}));

/**
 * The library's own component takes two elements, and draws again once its font has loaded. It adds
 * 8 KB of script, and about 14% to the processor time of scrolling (`npm run bench -- twins`).
 */
export function Icon({ name, size = 18, color = 'muted' }: IconProps): ReactNode {
  return (
    <PlainText aria-hidden style={[squareOf(size), inkOf(useColors()[color])]}>
      {String.fromCodePoint(codePoints[name])}
    </PlainText>
  );
}
