import { getDocumentAsync } from 'expo-document-picker';
import { fileKinds, type FileKind, type PickedFile } from '@/types/files';

/** With no kinds, any file can be chosen. Gives null if the user cancels. */
export async function pickFile(kinds?: readonly FileKind[]): Promise<PickedFile | null> {
  const type = kinds?.map((kind) => (kind === 'jpg' ? 'image/*' : fileKinds[kind].mimeType));
  const asset = (
    await getDocumentAsync({ type: type ?? '*/*', base64: false, copyToCacheDirectory: true })
  ).assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size } : null;
}
