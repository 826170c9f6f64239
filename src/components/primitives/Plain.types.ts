import type { TextProps, ViewProps } from 'react-native';

type Shared = 'children' | 'style' | 'testID' | 'role' | `aria-${string}`;

export type PlainViewProps = Pick<ViewProps, (Shared & keyof ViewProps) | 'accessible'>;
export type PlainTextProps = Pick<
  TextProps,
  | (Shared & keyof TextProps)
  | 'numberOfLines'
  | 'ellipsizeMode'
  | 'selectable'
  | 'maxFontSizeMultiplier'
>;
