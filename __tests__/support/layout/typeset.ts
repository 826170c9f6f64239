import type { Font } from 'fontkit';
import type { Span } from './hostTree';
import { nodeRequire } from './nodeRequire';

const fontFiles = {
  Inter400: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  Inter500: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  Inter600: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  Inter700: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  feather: '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf',
};
const fonts: Record<string, Font> = {};

/** Inter stands in for the system's font, which is about as wide. */
export function fontOf({ fontFamily }: Span['style']) {
  const file = fontFiles[fontFamily] ?? fontFiles.Inter400;
  return (fonts[file] ??= nodeRequire('fontkit').openSync(nodeRequire.resolve(file)));
}

export const shape = (text: string, style: Span['style']) =>
  fontOf(style).layout(text, style.fontVariant?.includes('tabular-nums') ? ['tnum'] : []);

const widthsInEms = new Map<string, number>();

function emsOf(text: string, style: Span['style']) {
  const key = `${style.fontFamily} ${style.fontVariant} ${text}`;
  if (!widthsInEms.has(key))
    widthsInEms.set(key, shape(text, style).advanceWidth / fontOf(style).unitsPerEm);
  return widthsInEms.get(key)!;
}

/** Text that a line cannot end within. */
export interface Piece {
  text: string;
  style: Span['style'];
  size: number;
  lineHeight: number;
  width: number;
  /** Without the space after it, which may hang past the end of a line. */
  inkWidth: number;
}

function pieceOf(text: string, { style, size, lineHeight }: Omit<Piece, 'width' | 'inkWidth'>) {
  const widthOf = (part: string) =>
    emsOf(part, style) * size + (style.letterSpacing ?? 0) * part.length;
  const ink = text.replace(/[ \n]+$/, '');
  const inkWidth = widthOf(ink);
  const width = inkWidth + widthOf(text.slice(ink.length).replace('\n', ''));
  return { text, style, size, lineHeight, width, inkWidth };
}

/** The common cases of Unicode's line breaking: after a space, a dash or a slash. */
const breaks = /(?<=\n)|(?<= )(?![ \n])|(?<=\S[–—])(?=\S)|(?<=\S[-/])(?=\p{L})/u;

/** Cuts text into words, each word being its pieces in different styles. */
export function wordsAt(spans: Span[], fontScale: number): Piece[][] {
  let end = 0;
  const whole = spans.map(({ text }) => text).join('');
  const wordEnds = new Set(whole.split(breaks).map((word) => (end += word.length)));
  const words: Piece[][] = [[]];
  end = 0;
  for (const { text, style, maxScale } of spans) {
    const scale = Math.min(fontScale, maxScale);
    const size = (style.fontSize ?? 14) * scale;
    const { ascent, descent, unitsPerEm } = fontOf(style);
    const lineHeight = style.lineHeight * scale || ((ascent - descent) / unitsPerEm) * size;
    for (const part of text.split(breaks)) {
      words.at(-1)!.push(pieceOf(part, { text, style, size, lineHeight }));
      if (wordEnds.has((end += part.length))) words.push([]);
    }
  }
  return words.filter((word) => word.length > 0);
}

export interface Line {
  pieces: Piece[];
  width: number;
  height: number;
}

export interface Paragraph {
  lines: Line[];
  /** The words that were too long for a line, and were cut between letters. */
  broken: string[];
  didWrap: boolean;
}

export const depthOf = (lines: Line[]) => lines.reduce((sum, { height }) => sum + height, 0);

function inkWidthOf(word: Piece[]) {
  const last = word.at(-1)!;
  return word.reduce((sum, { width }) => sum + width, last.inkWidth - last.width);
}

/** Rounding to pixels can take this much from a box that was measured to fit. */
const slack = 0.5;

export function typeset(words: Piece[][], width: number): Paragraph {
  const paragraph: Paragraph = { lines: [], broken: [], didWrap: false };
  let line: Line | undefined;
  let x = 0;

  function place(word: Piece[]) {
    if (line && x + inkWidthOf(word) > width + slack) {
      paragraph.didWrap = true;
      line = undefined;
    }
    if (!line) {
      paragraph.lines.push((line = { pieces: [], width: 0, height: 0 }));
      x = 0;
    }
    line.width = x + inkWidthOf(word);
    for (const piece of word) {
      line.pieces.push(piece);
      line.height = Math.max(line.height, piece.lineHeight);
      x += piece.width;
    }
    if (word.at(-1)!.text.endsWith('\n')) line = undefined;
  }

  for (const word of words) {
    if (inkWidthOf(word) <= width + slack) place(word);
    else {
      paragraph.broken.push(word.map(({ text }) => text.trim()).join(''));
      for (const piece of word) for (const letter of piece.text) place([pieceOf(letter, piece)]);
    }
  }
  return paragraph;
}
