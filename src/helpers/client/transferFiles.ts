import { bookingRoutes } from '@/types/bookings';
import {
  fileKinds,
  maxFileBytes,
  tooLargeMessage,
  type FileInfo,
  type LocalFile,
  type PickedFile,
} from '@/types/files';
import type { Outcome } from '@/types/remote';
import { makeLocalFile, uploadForm } from '../device/localFiles';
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

export async function downloadCalendar(): Promise<Outcome<LocalFile>> {
  const { data, error } = await send<ArrayBuffer>({
    url: bookingRoutes.calendar.path,
    responseType: 'arraybuffer',
  });
  return error
    ? { error }
    : { data: makeLocalFile('Work.ics', new Uint8Array(data), 'text/calendar') };
}
