import type { Block, Column, Table } from './blocks';
import { widthOf, type LineBreaker, type Run } from './LineBreaker';

export const margin = 54;
const cellGap = 10;
const rowPadding = 5;
const headingHeight = 18;
const firstLinesHeight = 60;
/** Noto Sans's own, in parts of the size. Signs from other fonts stand on the same line. */
const ascent = 1.069;
const lineHeight = 1.362;
const ruleColour = '#DFE5EC';

const ink = '#0E1B2A';
const muted = '#55657A';
const styles = {
  brand: { font: 'bold', size: 10, colour: '#0B6B6B' },
  title: { font: 'bold', size: 20, colour: ink },
  subtitle: { font: 'regular', size: 12, colour: muted },
  heading: { font: 'bold', size: 11, colour: ink },
  body: { font: 'regular', size: 10, colour: ink },
  total: { font: 'bold', size: 10, colour: ink },
  label: { font: 'regular', size: 10, colour: muted },
  small: { font: 'regular', size: 8.5, colour: muted },
} as const;
type Style = keyof typeof styles;

interface Cell extends Required<Omit<Column, 'title'>> {
  text: string;
  style: Style;
}

/** Sets blocks one under another, turning pages as they fill. */
export class Typesetter {
  constructor(
    private readonly doc: PDFKit.PDFDocument,
    private readonly lineBreaker: LineBreaker,
  ) {}

  private get width(): number {
    return this.doc.page.width - 2 * margin;
  }

  private linesOf(text: string, style: Style, width: number): Run[][] {
    return this.lineBreaker.linesOf(text, styles[style], width);
  }

  /** Leaves the page's cursor under the line. */
  private line(runs: Run[], style: Style, left: number, top: number): void {
    const { size, colour } = styles[style];
    let x = left;
    for (const { font, text, width } of runs) {
      this.doc.font(font).fontSize(size).fillColor(colour);
      this.doc.text(text, x, top + size * ascent, { lineBreak: false, baseline: 'alphabetic' });
      x += width;
    }
    this.doc.y = top + size * lineHeight;
  }

  /** Starts a new page if this much does not fit, and says whether it did. */
  private makeRoom(height: number): boolean {
    const isFull = this.doc.y + height > this.doc.page.maxY();
    if (isFull) this.doc.addPage();
    return isFull;
  }

  paragraph(text: string, style: Style, spaceAfter = 6): void {
    for (const runs of this.linesOf(text, style, this.width)) {
      this.makeRoom(styles[style].size * lineHeight);
      this.line(runs, style, margin, this.doc.y);
    }
    this.doc.y += spaceAfter;
  }

  private heightOf(cells: Cell[]): number {
    return Math.max(
      ...cells.map(
        ({ text, style, width }) =>
          this.linesOf(text, style, width - cellGap).length * styles[style].size * lineHeight,
      ),
    );
  }

  private row(cells: Cell[], height: number): void {
    const top = this.doc.y;
    let left = margin;
    for (const { text, style, width, align } of cells) {
      this.doc.y = top;
      for (const runs of this.linesOf(text, style, width - cellGap))
        this.line(runs, style, align === 'right' ? left + width - widthOf(runs) : left, this.doc.y);
      left += width;
    }
    this.doc.y = top + height;
  }

  /** Keeps the heading on one page with this much of what follows it. */
  private heading(text: string, heightBelow: number): void {
    this.doc.y += 4;
    this.makeRoom(headingHeight + heightBelow);
    this.paragraph(text, 'heading', 2);
  }

  private facts(facts: [string, string][], title?: string): void {
    const labelWidth = 130;
    const rows = facts.map(([label, value]) => {
      const cells: Cell[] = [
        { text: label, style: 'label', width: labelWidth, align: 'left' },
        { text: value, style: 'body', width: this.width - labelWidth, align: 'left' },
      ];
      return { cells, height: this.heightOf(cells) + 2 };
    });
    const total = rows.reduce((sum, { height }) => sum + height, 0);
    if (title) this.heading(title, total);
    else this.makeRoom(total);
    for (const { cells, height } of rows) this.row(cells, height);
    this.doc.y += 8;
  }

  private ruledRow(cells: Cell[], onNewPage?: () => void): void {
    const height = this.heightOf(cells) + rowPadding;
    if (this.makeRoom(height + rowPadding)) onNewPage?.();
    this.doc.y += rowPadding;
    this.row(cells, height);
    const { y } = this.doc;
    this.doc.moveTo(margin, y).lineTo(margin + this.width, y);
    this.doc.lineWidth(0.75).stroke(ruleColour);
  }

  private table({ columns, rows, totals = [] }: Table): void {
    const fixedWidth = columns.reduce((sum, { width = 0 }) => sum + width, 0);
    const share = (this.width - fixedWidth) / columns.filter(({ width }) => !width).length;
    const cellsOf = (texts: string[], style: Style): Cell[] =>
      columns.map(({ width = share, align = 'left' }, index) => ({
        text: texts[index] ?? '',
        style,
        width,
        align,
      }));
    const titles = columns.map(({ title }) => title);
    const header = (): void => this.ruledRow(cellsOf(titles, 'small'));

    this.makeRoom(firstLinesHeight);
    header();
    for (const texts of rows) this.ruledRow(cellsOf(texts, 'body'), header);
    for (const texts of totals) this.ruledRow(cellsOf(texts, 'total'), header);
    this.doc.y += 10;
  }

  block(block: Block): void {
    if ('heading' in block) this.heading(block.heading, firstLinesHeight);
    else if ('text' in block) this.paragraph(block.text, 'body');
    else if ('smallPrint' in block) this.paragraph(block.smallPrint, 'small');
    else if ('facts' in block) this.facts(block.facts, block.title);
    else this.table(block.table);
  }

  footers(title: string): void {
    const { count } = this.doc.bufferedPageRange();
    for (let page = 0; page < count; page++) {
      this.doc.switchToPage(page);
      const text = `${title} · Page ${page + 1} of ${count}`;
      for (const runs of this.linesOf(text, 'small', Infinity))
        this.line(runs, 'small', margin, this.doc.page.height - 40);
    }
  }
}
