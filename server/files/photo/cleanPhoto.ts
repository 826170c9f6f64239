import { sideProcess } from '../sideProcess';

/** A camera's JPEG is shrunk while it is read. Any other photo is held whole in memory. */
export const maxMegapixels = { cameraJpeg: 201, other: 65 };
export const maxScanPages = 30;

export interface PhotoOrder {
  from: string;
  to: string;
  extension: string;
}
export type PhotoRefusal = 'tooLarge' | 'tooManyPages' | 'damaged';
export type PhotoOutcome = { kind: 'jpg' | 'png' | 'pdf' } | { refusal: PhotoRefusal };

/** A HEIC takes seconds of JavaScript to decode, and any photo can take hundreds of megabytes. */
export const cleanPhoto = sideProcess<PhotoOrder, PhotoOutcome>('photoProcess', import.meta.url);
