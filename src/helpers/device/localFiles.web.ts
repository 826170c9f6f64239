import type { LocalFile, PickedFile } from '@/types/files';

export const saveLabel: string = 'Download';

export function makeLocalFile(
  name: string,
  content: Uint8Array<ArrayBuffer> | string,
  mimeType: string,
): LocalFile {
  return { name, uri: URL.createObjectURL(new Blob([content], { type: mimeType })) };
}

export function discardLocalFile({ uri }: LocalFile): void {
  URL.revokeObjectURL(uri);
}

/** A page's copies are in memory only, and go with it. */
export function discardAllLocalFiles(): void {}

export async function saveLocalFile({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** Opens the browser's own viewer, which prints every page at full quality. */
export async function printLocalFile({ uri }: LocalFile): Promise<void> {
  window.open(uri, '_blank');
}

export async function readPickedText({ uri }: PickedFile): Promise<string> {
  return (await fetch(uri)).text();
}

export async function readPickedBytes({ uri }: PickedFile): Promise<ArrayBuffer> {
  return (await fetch(uri)).arrayBuffer();
}

export const discardPickedFile: (file: PickedFile) => void = discardLocalFile;

export async function uploadForm({ uri, name }: PickedFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', await (await fetch(uri)).blob(), name);
  return form;
}
