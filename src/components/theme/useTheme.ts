import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors } from './tokens';

type Scheme = keyof typeof palettes;

export const SchemeContext = createContext<Scheme>('light');
export const WidthContext = createContext<'tight' | 'usual' | 'wide'>('usual');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

export function useIsWide(): boolean {
  return use(WidthContext) === 'wide';
}

export function useIsTight(): boolean {
  return use(WidthContext) === 'tight';
}

/** Makes a hook that gives a component's styles in the current colours. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(describe(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
