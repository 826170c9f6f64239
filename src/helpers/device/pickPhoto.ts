import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedFile } from '@/types/files';

/** A phone keeps its photos apart from its files. */
export const hasPhotoLibrary: boolean = true;

export async function pickPhoto(): Promise<PickedFile | null> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images', quality: 0.9 })).assets?.[0];
  return asset
    ? { uri: asset.uri, name: asset.fileName ?? 'Photo', sizeBytes: asset.fileSize }
    : null;
}
