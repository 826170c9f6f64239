import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Font } from 'fontkit';

function readNotoSans(style: string): Buffer {
  const path = `@expo-google-fonts/noto-sans/${style}/NotoSans_${style}.ttf`;
  return readFileSync(createRequire(import.meta.url).resolve(path));
}

interface Fonts {
  regular(): Font;
  bold(): Font;
  /** The two weights have the same characters. */
  has(character: string): boolean;
}

async function readFonts(): Promise<Fonts> {
  const { create } = await import('fontkit');
  // Decoding the layout tables is most of a PDF's cost, so documents share those. They must not share
  // a font, which remembers for each glyph the characters that it first stood for.
  const opener = (style: string): (() => Font) => {
    const bytes = readNotoSans(style);
    const first = create(bytes);
    const shared = (table: string): PropertyDescriptor => ({
      get: () => Reflect.get(first, table),
    });
    return () => Object.create(create(bytes), { GPOS: shared('GPOS'), GSUB: shared('GSUB') });
  };
  const regular = opener('400Regular');
  const face = regular();
  return {
    regular,
    bold: opener('600SemiBold'),
    has: (character) => face.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  };
}

let fonts: Promise<Fonts> | undefined;

/** Noto Sans covers Latin, Greek, Cyrillic and Devanagari. */
export function loadFonts(): Promise<Fonts> {
  return (fonts ??= readFonts());
}

/** The characters of a line of text that a PDF could not show as themselves, each once. */
export async function unprintableIn(line: string): Promise<string[]> {
  const { has } = await loadFonts();
  return [...new Set(line.normalize())].filter((character) => !has(character));
}

/** Writes each character that the fonts lack as its code, such as [U+674E], so none is lost. */
export function printable(text: string, { has }: Fonts): string {
  return text
    .normalize()
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replaceAll('\t', '    ')
    // pdfkit takes seconds to split a word of thousands of letters, so offer it breaks.
    .replace(/[^ \n]{70}(?=[^ \n])/gu, '$&\u200b')
    .replace(/[^\n -~]/gu, (character) => {
      const code = (character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0');
      return has(character) ? character : `[U+${code}]`;
    });
}
