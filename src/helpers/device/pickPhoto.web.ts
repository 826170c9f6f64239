import { imageKinds, type PickedFile } from '@/types/files';
import { pickFile } from './pickFile';

export const hasPhotoLibrary: boolean = false;

export function pickPhoto(): Promise<PickedFile | null> {
  return pickFile(imageKinds);
}
