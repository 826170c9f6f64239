import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import {
  maxMegapixels,
  maxScanPages,
  type PhotoOrder,
  type PhotoOutcome,
  type PhotoRefusal,
} from './cleanPhoto';
import { scanToPdf } from './scanToPdf';

sharp.cache(false);

const maxSide = 4096;

/** What heic-decode gives. Its published types lack the sizes and `dispose`. */
type HeicImages = {
  width: number;
  height: number;
  decode(): Promise<{ data: Uint8ClampedArray }>;
}[] & { dispose(): void };

type Opened = Sharp[] | PhotoRefusal;

function exceeds(megapixels: number, size: { width: number; height: number }): boolean {
  return size.width * size.height > megapixels * 1_000_000;
}

/** sharp's own builds cannot decode an iPhone's HEIC. Its further images are views of one scene. */
async function openHeic(path: string): Promise<Opened> {
  const { default: heic } = await import('heic-decode');
  const images = (await heic.all({ buffer: await readFile(path) })) as unknown as HeicImages;
  try {
    const [first] = images;
    if (!first) return 'damaged';
    if (exceeds(maxMegapixels.other, first)) return 'tooLarge';
    const { width, height } = first;
    const { data } = await first.decode();
    return [sharp(data, { raw: { width, height, channels: 4 } })];
  } finally {
    images.dispose();
  }
}

/** Only a TIFF has pages. What other formats call so are the frames of an animation. */
async function openPages(path: string): Promise<Opened> {
  const open = (page: number): Sharp =>
    sharp(path, { page, autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { format, isProgressive, pages = 1 } = await open(0).metadata();
  const count = format === 'tiff' ? pages : 1;
  if (count > maxScanPages) return 'tooManyPages';
  const limit = maxMegapixels[format === 'jpeg' && !isProgressive ? 'cameraJpeg' : 'other'];
  const opened = Array.from({ length: count }, (_, page) => open(page));
  for (const page of opened) if (exceeds(limit, await page.metadata())) return 'tooLarge';
  return opened;
}

/**
 * Writes the photo anew, upright and without its metadata, which may tell where it was taken.
 * A scan of several pages becomes a PDF.
 */
export async function rewritePhoto({ from, to, extension }: PhotoOrder): Promise<PhotoOutcome> {
  try {
    const pages = await (extension === 'heic' ? openHeic(from) : openPages(from));
    if (typeof pages === 'string') return { refusal: pages };
    const [photo] = pages;
    if (!photo || pages.length > 1) {
      await scanToPdf(pages, to);
      return { kind: 'pdf' };
    }
    photo.resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true });
    const kind = extension === 'png' ? 'png' : 'jpg';
    await (
      kind === 'png' ? photo.png() : photo.flatten({ background: 'white' }).jpeg({ quality: 90 })
    ).toFile(to);
    return { kind };
  } catch {
    return { refusal: 'damaged' };
  }
}
