import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { PickedFile } from '@/types/files';

/** True while a file is dragged over the view. Only the web has drag and drop. */
export function useFileDrop(
  _target: RefObject<View | null>,
  _onDrop: (file: PickedFile) => void,
): boolean {
  return false;
}
