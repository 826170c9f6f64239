import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle, type ViewStyle } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import type { PlainTextProps, PlainViewProps } from './Plain.types';

// react-native-web's View and Text each run a dozen hooks for layout events and gestures. These
// make the same elements without them. With the library's, scrolling the feed takes about 18% more
// processor time (`npm run bench -- twins`).

export function PlainView({ accessible: _onlyOnPhones, ...props }: PlainViewProps): ReactNode {
  return createElement('div', { ...props, style: [defaults.view$raw, props.style] });
}

export function PlainText({
  maxFontSizeMultiplier: _browsersZoomInstead,
  selectable: _alwaysOnTheWeb,
  ellipsizeMode: _alwaysTheTail,
  numberOfLines,
  ...props
}: PlainTextProps): ReactNode {
  if (numberOfLines) return <Text {...props} numberOfLines={numberOfLines} />;
  return createElement('span', { ...props, style: [defaults.text$raw, props.style] });
}

const bare = { boxSizing: 'border-box', margin: 0, padding: 0 } as const;

// A name that ends in $raw becomes one class, which every other style overrides.
const defaults = StyleSheet.create({
  view$raw: {
    ...bare,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    minWidth: 0,
    minHeight: 0,
    border: '0 solid',
    listStyle: 'none',
  } as ViewStyle,
  text$raw: {
    ...bare,
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    overflowWrap: 'break-word',
    // Each text runs in the direction of its own script.
    unicodeBidi: 'plaintext',
  } as object as TextStyle,
});
