import { buffer } from 'node:stream/consumers';
import { productName } from '@/helpers/format/labels';
import type { PdfContent } from './blocks';
import { loadFonts } from './fonts';
import { LineBreaker } from './LineBreaker';
import { margin, Typesetter } from './Typesetter';

const codeNote =
  'A Unicode number in square brackets stands for a character that the fonts of this document lack. ' +
  'The app shows the character itself.';

/** A US Letter PDF with its fonts embedded. Any text is safe to pass. */
export async function drawPdf(content: PdfContent): Promise<Buffer> {
  const { title, subtitle, createdAt, blocks } = content;
  const [{ default: PdfDocument }, fonts] = await Promise.all([import('pdfkit'), loadFonts()]);
  const doc = new PdfDocument({
    size: 'LETTER',
    margin,
    lang: 'en-US',
    bufferPages: true,
    info: { Title: title, Creator: productName, CreationDate: new Date(createdAt) },
  });
  // pdfkit also takes a font that is already open, which its types do not say.
  for (const [name, typeface] of Object.entries(fonts))
    doc.registerFont(name, typeface.open() as unknown as Buffer);

  const lineBreaker = new LineBreaker(doc, fonts);
  const typesetter = new Typesetter(doc, lineBreaker);
  typesetter.paragraph(productName, 'brand', 2);
  typesetter.paragraph(title, 'title', subtitle ? 0 : 12);
  if (subtitle) typesetter.paragraph(subtitle, 'subtitle', 12);
  for (const block of blocks) typesetter.block(block);
  if (lineBreaker.hasWrittenCodes) typesetter.paragraph(codeNote, 'small');
  typesetter.footers(title);
  doc.end();
  return buffer(doc);
}
