import {
  fileKinds,
  maxFileBytes,
  tooLargeMessage,
  type FileInfo,
  type LocalFile,
  type PickedFile,
} from '@/types/files';
import type { Outcome } from '@/types/remote';
import { makeLocalFile, saveLocalFile, uploadForm } from '../device/localFiles';
import { send } from './callRoute';

const timeout = 300_000;
const retryDelays = [300, 1000, 2500];

/** Tries three more times when the server gives no verdict. A refusal is final, and says why. */
export async function uploadFile(
  picked: PickedFile,
  onProgress: (fraction: number) => void,
): Promise<Outcome<FileInfo>> {
  if ((picked.sizeBytes ?? 0) > maxFileBytes)
    return { error: { status: 413, message: tooLargeMessage, errors: [] } };
  for (let attempt = 0; ; attempt++) {
    onProgress(0);
    const outcome = await send<FileInfo>({
      method: 'POST',
      url: '/files',
      data: await uploadForm(picked),
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    const { error } = outcome;
    if (!error || (typeof error.status === 'number' && error.status < 500)) return outcome;
    const delay = retryDelays[attempt];
    if (delay === undefined) return { error: { ...error, message: 'Upload failed, try again' } };
    await new Promise((resolve) => setTimeout(resolve, delay));
  }
}

export async function downloadFile({
  fileRef,
  name,
  kind,
}: Omit<FileInfo, 'sizeBytes'>): Promise<Outcome<LocalFile>> {
  const { data, error } = await send<ArrayBuffer>({
    url: `/files/${fileRef}`,
    responseType: 'arraybuffer',
    timeout,
  });
  if (!error) return { data: makeLocalFile(name, new Uint8Array(data), fileKinds[kind].mimeType) };
  return {
    error:
      error.status === 404 ? { ...error, message: 'This file is no longer yours to see.' } : error,
  };
}

/** Fetches a file that the server writes on request, and hands it to the user. */
export async function saveExport(
  { path, givesFile }: { path: string; givesFile: readonly [string] },
  name: string,
  params?: object,
): Promise<Outcome<unknown>> {
  const outcome = await send<ArrayBuffer>({
    url: path,
    params,
    responseType: 'arraybuffer',
    timeout,
  });
  if (!outcome.error)
    await saveLocalFile(makeLocalFile(name, new Uint8Array(outcome.data), givesFile[0]));
  return outcome;
}
