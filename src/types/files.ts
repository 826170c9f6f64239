import * as z from 'zod';
import { route } from './contract';
import { id } from './fields';

export const maxFileBytes = 20 * 1024 * 1024;
export const tooLargeMessage = 'That file is larger than 20 MB. Choose a smaller one.';

/** What is stored. Photos of any other type become JPEG, and a scan of several pages a PDF. */
export const fileKinds = {
  pdf: { label: 'PDF', mimeType: 'application/pdf' },
  doc: { label: 'DOC', mimeType: 'application/msword' },
  docx: {
    label: 'DOCX',
    mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  },
  jpg: { label: 'JPEG', mimeType: 'image/jpeg' },
  png: { label: 'PNG', mimeType: 'image/png' },
} as const;
export type FileKind = keyof typeof fileKinds;

export const documentKinds = ['pdf', 'doc', 'docx'] as const;
export const imageKinds = ['jpg', 'png'] as const;
export const pdfOrImageKinds = ['pdf', ...imageKinds] as const;
export const allFileKinds = [...documentKinds, ...imageKinds] as const;

export const fileInfo = z.object({
  fileRef: id,
  name: z.string(),
  kind: z.enum(allFileKinds),
  sizeBytes: z.int(),
});
export type FileInfo = z.infer<typeof fileInfo>;

/** A file on the device, as a picker or the camera hands it over. */
export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes?: number;
}

const byFileRef = z.object({ fileRef: id });

export const fileRoutes = {
  upload: route({
    method: 'POST',
    path: '/files',
    summary: 'Stores the multipart field "file": a PDF, Word file or photo of up to 20 MB',
    access: ['radiologist', 'facility'],
    takesFile: true,
    response: fileInfo,
  }),
  download: route({
    method: 'GET',
    path: '/files/:fileRef',
    summary: "A file's bytes, for those who may read it",
    access: 'signedIn',
    params: byFileRef,
    response: z.unknown(),
    givesFile: Object.values(fileKinds).map((kind) => kind.mimeType),
  }),
  describe: route({
    method: 'GET',
    path: '/files/:fileRef/info',
    summary: "A file's name, type and size",
    access: 'signedIn',
    params: byFileRef,
    response: fileInfo,
  }),
};

/** A copy on this device. */
export interface LocalFile {
  uri: string;
  name: string;
}
