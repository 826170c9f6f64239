import { createContext, use, useEffect, useState } from 'react';
import { downloadFile, uploadFile } from '@/helpers/client/transferFiles';
import { discardLocalFile } from '@/helpers/device/localFiles';
import { formatWrongKind } from '@/helpers/format/files';
import {
  fileRoutes,
  type FileInfo,
  type FileKind,
  type LocalFile,
  type PickedFile,
} from '@/types/files';
import type { Outcome, Remote } from '@/types/remote';
import { useAppDispatch } from './store/createStore';
import { defineRead } from './store/defineRead';
import { sessionRefused } from './store/sessionSlice';

export const useFileInfo = defineRead(fileRoutes.describe, []);

/** The uploads of one page. */
export interface Uploads {
  isUploading: boolean;
  /** Waits for those under way. False if one failed, which its field then shows. */
  allArrived(): Promise<boolean>;
  track(upload: Promise<FileInfo | null>): Promise<FileInfo | null>;
}

export const UploadsContext = createContext<Uploads | null>(null);

export function useUploads(): Uploads {
  const uploads = use(UploadsContext);
  if (!uploads) throw new Error('Only a page can upload files.');
  return uploads;
}

export interface Uploader {
  /** From 0 to 1 while an upload is under way. */
  progress: number | null;
  problem: string | undefined;
  /** Gives null if it failed, and `problem` then says why. */
  upload(picked: PickedFile): Promise<FileInfo | null>;
}

export function useUpload(kinds: readonly FileKind[]): Uploader {
  const dispatch = useAppDispatch();
  const { track } = useUploads();
  const [progress, setProgress] = useState<number | null>(null);
  const [problem, setProblem] = useState<string>();

  async function upload(picked: PickedFile): Promise<FileInfo | null> {
    setProblem(undefined);
    const { data: file, error } = await uploadFile(picked, setProgress);
    setProgress(null);
    if (file && kinds.includes(file.kind)) return file;
    if (error?.status === 401) dispatch(sessionRefused());
    setProblem(file ? formatWrongKind(file.kind, kinds) : error.message);
    return null;
  }
  return { progress, problem, upload: (picked) => track(upload(picked)) };
}

/** A copy of the file on this device, for as long as the caller is on screen. */
export function useLocalCopy({ fileRef, name, kind }: FileInfo): Remote<LocalFile> {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<Outcome<LocalFile>>();

  useEffect(() => {
    let isWanted = true;
    const download = downloadFile({ fileRef, name, kind });
    void download.then((outcome) => isWanted && setResult(outcome));
    return () => {
      isWanted = false;
      setResult(undefined);
      void download.then(({ data }) => data && discardLocalFile(data));
    };
  }, [fileRef, name, kind, attempt]);

  return {
    data: result?.data,
    failure: result?.error,
    refresh: async () => setAttempt(attempt + 1),
  };
}
