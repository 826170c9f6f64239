import { escape, unescape } from 'node:querystring';
import type { FileKind } from '@/types/files';
import { withoutMarks } from '@/types/visibleText';

/** React Native percent-encodes the whole name of a form's file. Browsers do so only with quotes. */
function asOnTheDevice(given: string): string {
  const decoded = unescape(given);
  return escape(decoded) === given ? decoded : given.replaceAll('%22', '"');
}

/** The name is the uploader's, but the ending always tells the truth. */
export function storedName(given: string, kind: FileKind): string {
  const stem = withoutMarks(asOnTheDevice(given))
    .normalize()
    .replace(/[\p{Cc}/\\]/gu, '')
    .replace(/\.[a-z][a-z0-9]{1,3}$/i, '')
    .trim();
  return `${[...stem].slice(0, 120).join('') || 'File'}.${kind}`;
}
