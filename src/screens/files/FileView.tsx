import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FileContent } from '@/components/files/FileContent';
import { useLocalCopy } from '@/hooks/files';
import type { FileInfo } from '@/types/files';

/** A PDF or an image within a page. */
export function FileView({ file, height = 420 }: { file: FileInfo; height?: number }): ReactNode {
  return (
    <View style={{ height, overflow: 'hidden' }}>
      <FileContent kind={file.kind} copy={useLocalCopy(file)} />
    </View>
  );
}
