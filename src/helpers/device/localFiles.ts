import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { v4 as uuid } from 'uuid';
import type { LocalFile, PickedFile } from '@/types/files';

export const saveLabel: string = 'Share';

const openedFolder = 'opened';
/** Where Expo's camera and pickers leave what they hand over, ID photos included. */
const pickedFolders = ['Camera', 'ImagePicker', 'DocumentPicker'];

export function makeLocalFile(
  name: string,
  content: Uint8Array<ArrayBuffer> | string,
  _mimeType: string,
): LocalFile {
  const file = new File(
    Paths.cache,
    openedFolder,
    uuid(),
    name.replace(/[^\p{L}\p{N} ()._-]/gu, '_'),
  );
  file.create({ intermediates: true });
  file.write(content);
  return { uri: file.uri, name };
}

export function discardLocalFile({ uri }: LocalFile): void {
  const file = new File(uri);
  if (file.exists) file.parentDirectory.delete();
}

/** Also those that the share sheet was given, which may be read long after it closes. */
export function discardAllLocalFiles(): void {
  for (const name of [openedFolder, ...pickedFolders]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** Through the share sheet on a phone, and as a download on the web. */
export async function saveLocalFile({ uri }: LocalFile): Promise<void> {
  await shareAsync(uri);
}

export async function printLocalFile({ uri }: LocalFile): Promise<void> {
  // iOS reports a closed print dialog as an error.
  await printAsync({ uri }).catch(() => {});
}

export function readPickedText({ uri }: PickedFile): Promise<string> {
  return new File(uri).text();
}

export function readPickedBytes({ uri }: PickedFile): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}

/** The picker hands over a copy in the app's cache, which for a worklist holds patients' details. */
export function discardPickedFile({ uri }: PickedFile): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** React Native's FormData reads the file itself. The server decides the type by content. */
export async function uploadForm({ uri, name }: PickedFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', { uri, name, type: 'application/octet-stream' } as unknown as Blob);
  return form;
}
