import { StyleSheet, type TextStyle } from 'react-native';

/**
 * Makes a style for each value as it is first asked for. The web compiles such a style once, and
 * one that is written inline on every render.
 */
export function styleFor<Value, Style extends TextStyle>(
  describe: (value: Value) => Style,
): (value: Value) => Style {
  const styles = new Map<Value, Style>();
  return (value) => {
    let style = styles.get(value);
    if (!style) styles.set(value, (style = StyleSheet.create({ style: describe(value) }).style));
    return style;
  };
}
