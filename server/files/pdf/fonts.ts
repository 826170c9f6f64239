import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Font } from 'fontkit';

const fontFiles = {
  regular: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  bold: '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
  signs: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  emoji: '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
};
export type FontName = keyof typeof fontFiles;
export type Weight = 'regular' | 'bold';

/** DejaVu Sans also has Arabic and Hebrew, whose words would be set in the wrong order. */
const sign = /[\u2000-\u2bff]|\p{Math}/u;

interface Typeface {
  open(): Font;
  has(character: string): boolean;
}
export type Fonts = Record<FontName, Typeface>;

async function readFonts(): Promise<Fonts> {
  const { create } = await import('fontkit');
  function read(name: FontName): Typeface {
    const bytes = readFileSync(createRequire(import.meta.url).resolve(fontFiles[name]));
    const first = create(bytes) as Font;
    // Decoding the layout tables is most of a PDF's cost, so documents share those. They must not
    // share a font, which remembers for each glyph the characters that it first stood for.
    const shared = (table: string): PropertyDescriptor => ({
      get: () => Reflect.get(first, table),
    });
    return {
      open: () => Object.create(create(bytes), { GPOS: shared('GPOS'), GSUB: shared('GSUB') }),
      has: (character) => first.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    };
  }
  return {
    regular: read('regular'),
    bold: read('bold'),
    signs: read('signs'),
    emoji: read('emoji'),
  };
}

let loaded: Promise<Fonts> | undefined;

export function loadFonts(): Promise<Fonts> {
  return (loaded ??= readFonts());
}

/** Noto Sans covers Latin, Greek, Cyrillic and Devanagari, alike in both weights. */
export function fontFor(character: string, weight: Weight, fonts: Fonts): FontName | undefined {
  if (fonts[weight].has(character)) return weight;
  if (sign.test(character) && fonts.signs.has(character)) return 'signs';
  return fonts.emoji.has(character) ? 'emoji' : undefined;
}

/** The characters of a name that Noto Sans lacks, each once. */
export async function unprintableIn(name: string): Promise<string[]> {
  const { regular } = await loadFonts();
  return [...new Set(name.normalize())].filter((character) => !regular.has(character));
}
