import { fontFor, type FontName, type Fonts, type Weight } from './fonts';

export interface TextStyle {
  font: Weight;
  size: number;
}

/** Characters that are set in one font. */
export interface Run {
  font: FontName;
  text: string;
  width: number;
}

const graphemes = new Intl.Segmenter();
/** They choose between a sign's plain and coloured forms, or mark where a word may break. */
const printsNothing = /[\ufe00-\ufe0f\u00ad]/g;

function asCode(character: string): string {
  const code = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
  return `[U+${code.padStart(4, '0')}]`;
}

export function widthOf(runs: Run[]): number {
  return runs.reduce((sum, { width }) => sum + width, 0);
}

/** Breaks text into lines of runs. pdfkit's own wrapping can measure only one font at a time. */
export class LineBreaker {
  /** Whether a character that every font lacks was written as its code, such as [U+674E]. */
  hasWrittenCodes = false;

  constructor(
    private readonly doc: PDFKit.PDFDocument,
    private readonly fonts: Fonts,
  ) {}

  private runsOf(text: string, style: TextStyle): Run[] {
    const runs: Omit<Run, 'width'>[] = [];
    for (const character of text) {
      const found = fontFor(character, style.font, this.fonts);
      this.hasWrittenCodes ||= !found;
      const font = found ?? style.font;
      const shown = found ? character : asCode(character);
      const last = runs.at(-1);
      if (last?.font === font) last.text += shown;
      else runs.push({ font, text: shown });
    }
    return runs.map((run) => ({
      ...run,
      width: this.doc.font(run.font).fontSize(style.size).widthOfString(run.text),
    }));
  }

  private wrap(paragraph: string, style: TextStyle, maxWidth: number): string[] {
    const measure = (text: string): number => widthOf(this.runsOf(text, style));
    const pieces = paragraph
      .split(/(?<= )/)
      .flatMap((word) =>
        measure(word.trimEnd()) > maxWidth
          ? [...graphemes.segment(word)].map(({ segment }) => segment)
          : word,
      );
    const lines = [''];
    let used = 0;
    for (const piece of pieces) {
      const visible = piece.trimEnd();
      if (used > 0 && visible && used + measure(visible) > maxWidth) {
        lines.push('');
        used = 0;
      }
      lines[lines.length - 1] += piece;
      used += measure(piece);
    }
    return lines;
  }

  linesOf(text: string, style: TextStyle, maxWidth: number): Run[][] {
    return text
      .normalize()
      .replace(printsNothing, '')
      .replaceAll('\t', '    ')
      .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
      .flatMap((paragraph) => this.wrap(paragraph, style, maxWidth))
      .map((line) => this.runsOf(line.trimEnd(), style));
  }
}
