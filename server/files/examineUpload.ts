import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { fileTypeFromFile } from 'file-type';
import type { FileKind } from '@/types/files';
import { invalid, type Problem } from '../platform/problems';
import { cleanPhoto, maxMegapixels, maxScanPages, type PhotoRefusal } from './photo/cleanPhoto';

const photoTypes = ['jpg', 'png', 'heic', 'webp', 'avif', 'tif'];
/** Old Office files share one container. Only Word's holds a stream of this name. */
const wordStreamName = Buffer.from('WordDocument', 'utf16le');

const photoRefusals: Record<PhotoRefusal, string> = {
  tooLarge: `That photo has too many pixels: at most ${maxMegapixels.cameraJpeg} megapixels for a camera's JPEG, and ${maxMegapixels.other} for any other. Choose a smaller one.`,
  tooManyPages: `That scan has more than ${maxScanPages} pages. Save it as a PDF and try again.`,
  damaged: 'That photo is damaged and cannot be read. Take or export it again.',
};

export function badFile(message: string): Problem {
  return invalid([{ field: 'file', message }]);
}

/** Scanners and portals leave bytes before a PDF's header, and readers look through 1,024 for it. */
async function hasPdfHeader(path: string): Promise<boolean> {
  return (await buffer(createReadStream(path, { end: 1023 }))).includes('%PDF-');
}

/** Decides a file's type by its content. Gives that, and the path of the bytes to keep. */
export async function examineUpload(path: string): Promise<{ kind: FileKind; path: string }> {
  if ((await stat(path)).size === 0) throw badFile('That file is empty.');
  const extension = (await fileTypeFromFile(path).catch(() => undefined))?.ext;
  if (extension === 'pdf' || extension === 'docx') return { kind: extension, path };
  if (!extension && (await hasPdfHeader(path))) return { kind: 'pdf', path };
  if (extension === 'cfb' && (await readFile(path)).includes(wordStreamName))
    return { kind: 'doc', path };
  if (!extension || !photoTypes.includes(extension)) {
    const found =
      extension && extension !== 'cfb' ? ` Its content is ${extension.toUpperCase()}.` : '';
    throw badFile(
      `That is not a PDF, a Word file or a photo, whatever its name says.${found} Save it as a PDF and try again.`,
    );
  }
  const cleanPath = `${path}-clean`;
  const outcome = await cleanPhoto({ from: path, to: cleanPath, extension });
  if ('refusal' in outcome) throw badFile(photoRefusals[outcome.refusal]);
  return { kind: outcome.kind, path: cleanPath };
}
