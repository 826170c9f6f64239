import { readFile } from 'node:fs/promises';
import type { Sharp } from 'sharp';

export const maxMegapixels = 50;
const maxPixels = maxMegapixels * 1_000_000;
const maxSide = 4096;

/** What heic-decode gives. Its published types lack the sizes and `dispose`. */
type HeicImages = {
  width: number;
  height: number;
  decode(): Promise<{ data: Uint8ClampedArray }>;
}[] & { dispose(): void };

export class PhotoTooLarge extends Error {}

async function openPhoto(path: string, isHeic: boolean): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  if (!isHeic) {
    const photo = sharp(path, { limitInputPixels: false, failOn: 'error' });
    const { width, height } = await photo.metadata();
    if (width * height > maxPixels) throw new PhotoTooLarge();
    return photo;
  }
  // sharp's own builds cannot decode an iPhone's HEIC.
  const { default: heic } = await import('heic-decode');
  const images = (await heic.all({ buffer: await readFile(path) })) as unknown as HeicImages;
  try {
    const [first] = images;
    if (!first || first.width * first.height > maxPixels) throw new PhotoTooLarge();
    const { width, height } = first;
    const { data } = await first.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

// One photo at a time, since a decoded one can take hundreds of megabytes.
let lastInLine: Promise<unknown> = Promise.resolve();

/** Writes the photo anew, upright and without its metadata, which may tell where it was taken. */
export function cleanPhoto(from: string, to: string, extension: string): Promise<'jpg' | 'png'> {
  const cleaning = lastInLine.then(async () => {
    const photo = (await openPhoto(from, extension === 'heic'))
      .autoOrient()
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true });
    const kind = extension === 'png' ? 'png' : 'jpg';
    await (
      kind === 'png' ? photo.png() : photo.flatten({ background: 'white' }).jpeg({ quality: 90 })
    ).toFile(to);
    return kind;
  });
  lastInLine = cleaning.catch(() => {});
  return cleaning;
}
