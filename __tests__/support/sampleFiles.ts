import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import type { Client } from './client';

export function samplePdf(text = 'A made-up document') {
  const pdf = new PDFDocument();
  pdf.text(text).end();
  return buffer(pdf);
}

/** A JPEG that says where it was taken. */
export function samplePhoto() {
  return sharp({ create: { width: 320, height: 200, channels: 3, background: 'teal' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '36/1 44/1 0/1' } })
    .jpeg()
    .toBuffer();
}

export function fileForm(content: Buffer, name: string) {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(content)]), name);
  return form;
}

/** Gives `{fileRef, name, kind, sizeBytes}`. */
export async function upload(client: Client, content?: Buffer, name = 'Sample.pdf') {
  return client.post('/files', fileForm(content ?? (await samplePdf()), name));
}
