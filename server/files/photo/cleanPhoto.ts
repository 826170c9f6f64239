import { sideProcess } from '../sideProcess';

export const maxMegapixels = 50;

export interface PhotoOrder {
  from: string;
  to: string;
  extension: string;
}
export type PhotoOutcome = 'jpg' | 'png' | 'tooLarge' | 'damaged';

/** A HEIC takes seconds of JavaScript to decode, and any photo can take hundreds of megabytes. */
export const cleanPhoto = sideProcess<PhotoOrder, PhotoOutcome>('photoProcess', import.meta.url);
