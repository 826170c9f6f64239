import type { ComponentType } from 'react';
import { Text, View, type TextProps, type ViewProps } from 'react-native';

type Shared = 'children' | 'style' | 'testID' | 'role' | `aria-${string}`;

export type PlainViewProps = Pick<ViewProps, (Shared & keyof ViewProps) | 'accessible'>;
export type PlainTextProps = Pick<
  TextProps,
  (Shared & keyof TextProps) | 'numberOfLines' | 'selectable' | 'maxFontSizeMultiplier'
>;

// A view and a text that only draw, which lets the web do far less for them. Nothing measures or
// touches them, and a view that holds an absolute child must say `position: 'relative'`.
export const PlainView: ComponentType<PlainViewProps> = View;
export const PlainText: ComponentType<PlainTextProps> = Text;
