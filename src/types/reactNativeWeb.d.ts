declare module 'react-native-web' {
  import type { ReactElement } from 'react';

  /** Makes a DOM element from React Native's styles and accessibility props. */
  export function unstable_createElement(tag: string, props: object): ReactElement;
}
