import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Fault } from './faults';
import { isInput, isScroller } from './hostTree';
import { heightOf, widthOf, type Box, type Rect } from './layOut';
import { nodeRequire } from './nodeRequire';
import { fontOf, shape, type Piece } from './typeset';

export interface View {
  layers: Box[];
  faults: Fault[];
  keyboardTop?: number;
}

const at = (rect: Rect) =>
  `x="${rect.left}" y="${rect.top}" width="${widthOf(rect)}" height="${heightOf(rect)}"`;
const cropped = (rect: Rect, content: string) =>
  `<svg ${at(rect)} viewBox="${rect.left} ${rect.top} ${widthOf(rect)} ${heightOf(rect)}">${content}</svg>`;

function drawPiece({ text, style, size }: Piece, x: number, middle: number) {
  const { ascent, descent, unitsPerEm } = fontOf(style);
  const scale = size / unitsPerEm;
  const { glyphs, positions } = shape(text.replace('\n', ''), style);
  let pen = 0;
  const paths = glyphs.map((glyph, index) => {
    const path = `<path transform="translate(${pen})" d="${glyph.path.toSVG()}"/>`;
    pen += positions[index].xAdvance + (style.letterSpacing ?? 0) / scale;
    return path;
  });
  const baseline = middle + ((ascent + descent) / 2) * scale;
  return `<g fill="${style.color ?? 'black'}" transform="translate(${x} ${baseline}) scale(${scale} ${-scale})">${paths.join('')}</g>`;
}

function drawText({ host, inner, paragraph }: Box) {
  const lines = paragraph!.lines.slice(0, host.props.numberOfLines);
  const share = { center: 0.5, right: 1 }[host.style.textAlign] ?? 0;
  const isOneLineInput = isInput(host) && !host.props.multiline;
  let y = inner.top + (isOneLineInput ? (heightOf(inner) - lines[0].height) / 2 : 0);
  let drawn = '';
  for (const line of lines) {
    let x = inner.left + (widthOf(inner) - line.width) * share;
    for (const piece of line.pieces) {
      drawn += drawPiece(piece, x, y + line.height / 2);
      x += piece.width;
    }
    y += line.height;
  }
  return isInput(host) ? cropped(inner, drawn) : drawn;
}

function draw(box: Box, faults: Fault[]): string {
  const { backgroundColor = 'none', borderColor, borderWidth, borderRadius = 0 } = box.host.style;
  const corner = Math.min(borderRadius, heightOf(box) / 2);
  const content = box.paragraph
    ? drawText(box)
    : box.children.map((child) => draw(child, faults)).join('');
  return [
    `<rect ${at(box)} rx="${corner}" fill="${backgroundColor}" stroke="${borderWidth ? borderColor : 'none'}"/>`,
    isScroller(box.host) ? cropped(box, content) : content,
    faults.some((fault) => fault.box === box) ? `<rect ${at(box)} fill="#f003" stroke="red"/>` : '',
  ].join('');
}

/** Draws the views side by side, with their faults in red. */
export async function savePicture(folder: string, name: string, views: View[]) {
  let x = 0;
  const drawn = views.map(({ layers, faults, keyboardTop }) => {
    const [screen] = layers;
    const keyboard = keyboardTop
      ? `<rect ${at({ ...screen, top: keyboardTop })} fill="#999c"/>`
      : '';
    const content = layers.map((layer) => draw(layer, faults)).join('') + keyboard;
    const placed = `<g transform="translate(${x})">${cropped(screen, content)}</g>`;
    x += screen.right + 16;
    return placed;
  });
  const height = Math.max(...views.map(({ layers }) => layers[0].bottom));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${x}" height="${height}">${drawn.join('')}</svg>`;
  mkdirSync(folder, { recursive: true });
  await nodeRequire('sharp')(Buffer.from(svg), { unlimited: true })
    .flatten({ background: '#444' })
    .toFile(join(folder, `${name.replace(/\W+/g, '-')}.png`));
}
