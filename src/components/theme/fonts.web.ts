import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import vietnamese from '@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2';
import { Asset } from 'expo-asset';
import type { TextStyle } from 'react-native';
import type { Weight } from './tokens';

// The browser fetches a subset only when a page uses one of its letters.
for (const [file, unicodeRange] of [
  [vietnamese, 'U+0300-0329, U+1EA0-1EF9'],
  [latinExtended, 'U+0100-02FF, U+1E00-1E9F'],
  [latin, 'U+0000-00FF, U+2000-206F, U+20AC, U+2122, U+2212'],
] as const) {
  const source = `url("${Asset.fromModule(file).uri}")`;
  document.fonts.add(
    new FontFace('Inter', source, { weight: '100 900', display: 'swap', unicodeRange }),
  );
}

export function fontOf(weight: Weight): TextStyle {
  return { fontFamily: 'Inter, system-ui, sans-serif', fontWeight: weight };
}

export function useAppFonts(): boolean {
  return true;
}
