import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type { Sharp } from 'sharp';

/** A US Letter page's long side, in points, and in pixels at 300 to the inch. */
const pagePoints = 792;
const pagePixels = 3300;

/** Each page keeps the shape of its picture. */
export async function scanToPdf(pages: Sharp[], path: string): Promise<void> {
  const { default: PdfDocument } = await import('pdfkit');
  const doc = new PdfDocument({ autoFirstPage: false });
  for (const page of pages) {
    const { data, info } = await page
      .resize(pagePixels, pagePixels, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer({ resolveWithObject: true });
    const scale = pagePoints / Math.max(info.width, info.height);
    const [width, height] = [info.width * scale, info.height * scale];
    doc.addPage({ size: [width, height], margin: 0 }).image(data, 0, 0, { width, height });
  }
  doc.end();
  await pipeline(doc, createWriteStream(path));
}
