import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import type { PickedFile } from '@/types/files';

export function useFileDrop(
  target: RefObject<View | null>,
  onDrop: (file: PickedFile) => void,
): boolean {
  const [isOver, setIsOver] = useState(false);
  const take = useEffectEvent((file: File) =>
    onDrop({ uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size }),
  );

  useEffect(() => {
    const element = target.current as unknown as HTMLElement;
    const listening = new AbortController();
    const onDrag = (event: DragEvent): void => {
      event.preventDefault();
      setIsOver(event.type === 'dragover');
      const file = event.type === 'drop' ? event.dataTransfer?.files[0] : undefined;
      if (file) take(file);
    };
    for (const type of ['dragover', 'dragleave', 'drop'] as const)
      element.addEventListener(type, onDrag, listening);
    return () => listening.abort();
  }, [target]);
  return isOver;
}
