import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import { maxMegapixels, type PhotoOrder, type PhotoOutcome } from './cleanPhoto';

sharp.cache(false);

const maxPixels = maxMegapixels * 1_000_000;
const maxSide = 4096;

/** What heic-decode gives. Its published types lack the sizes and `dispose`. */
type HeicImages = {
  width: number;
  height: number;
  decode(): Promise<{ data: Uint8ClampedArray }>;
}[] & { dispose(): void };

/** Null if it has too many pixels. */
async function openPhoto(path: string, isHeic: boolean): Promise<Sharp | null> {
  if (!isHeic) {
    const photo = sharp(path, { limitInputPixels: false, failOn: 'error' });
    const { width, height } = await photo.metadata();
    return width * height > maxPixels ? null : photo;
  }
  // sharp's own builds cannot decode an iPhone's HEIC.
  const { default: heic } = await import('heic-decode');
  const images = (await heic.all({ buffer: await readFile(path) })) as unknown as HeicImages;
  try {
    const [first] = images;
    if (!first || first.width * first.height > maxPixels) return null;
    const { width, height } = first;
    const { data } = await first.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

/** Writes the photo anew, upright and without its metadata, which may tell where it was taken. */
export async function rewritePhoto({ from, to, extension }: PhotoOrder): Promise<PhotoOutcome> {
  try {
    const photo = await openPhoto(from, extension === 'heic');
    if (!photo) return 'tooLarge';
    photo.autoOrient().resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true });
    const kind = extension === 'png' ? 'png' : 'jpg';
    await (
      kind === 'png' ? photo.png() : photo.flatten({ background: 'white' }).jpeg({ quality: 90 })
    ).toFile(to);
    return kind;
  } catch {
    return 'damaged';
  }
}
