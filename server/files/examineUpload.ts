import { readFile, stat } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import type { FileKind } from '@/types/files';
import { invalid, type Problem } from '../platform/problems';
import { cleanPhoto, maxMegapixels } from './photo/cleanPhoto';

const photoTypes = ['jpg', 'png', 'heic', 'webp', 'avif', 'tif'];
/** Old Office files share one container. Only Word's holds a stream of this name. */
const wordStreamName = Buffer.from('WordDocument', 'utf16le');

export function badFile(message: string): Problem {
  return invalid([{ field: 'file', message }]);
}

/** Decides a file's type by its content. Gives that, and the path of the bytes to keep. */
export async function examineUpload(path: string): Promise<{ kind: FileKind; path: string }> {
  if ((await stat(path)).size === 0) throw badFile('That file is empty.');
  const extension = (await fileTypeFromFile(path).catch(() => undefined))?.ext;
  if (extension === 'pdf' || extension === 'docx') return { kind: extension, path };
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
  if (outcome === 'tooLarge')
    throw badFile(`That photo has more than ${maxMegapixels} megapixels. Choose a smaller one.`);
  if (outcome === 'damaged')
    throw badFile('That photo is damaged and cannot be read. Take or export it again.');
  return { kind: outcome, path: cleanPath };
}
