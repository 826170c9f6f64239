import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { palettes, tightUnder, wideFrom, type Colors } from './tokens';

export function useScheme(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= wideFrom;
}

export function useIsTight(): boolean {
  return useWindowDimensions().width < tightUnder;
}

/** Makes a hook that gives a component's styles in the current colours. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(describe(palettes.light)),
    dark: StyleSheet.create(describe(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
