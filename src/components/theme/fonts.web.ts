import feather from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf';
import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import vietnamese from '@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2';
import type { TextStyle } from 'react-native';
import type { Weight } from './tokens';

function addFont(family: string, url: string, descriptors: FontFaceDescriptors): FontFace {
  const font = new FontFace(family, `url("${url}")`, descriptors);
  document.fonts.add(font);
  return font;
}

function addInter(url: string, unicodeRange: string): FontFace {
  return addFont('Inter', url, { weight: '100 900', display: 'swap', unicodeRange });
}

// The browser fetches these two only when a page uses one of their letters.
addInter(vietnamese, 'U+0300-0329, U+1EA0-1EF9');
addInter(latinExtended, 'U+0100-02FF, U+1E00-1E9F');

// Every screen needs these. Asked for now, they arrive before it and it is laid out only once.
for (const font of [
  addInter(latin, 'U+0000-00FF, U+2000-206F, U+20AC, U+2122, U+2212'),
  addFont('Feather', feather, { display: 'block' }),
])
  font.load().catch(() => {});

export function fontOf(weight: Weight): TextStyle {
  return { fontFamily: 'Inter, system-ui, sans-serif', fontWeight: weight };
}

export function useAppFonts(): boolean {
  return true;
}
