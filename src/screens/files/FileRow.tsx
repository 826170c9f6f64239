import { useState, type ReactNode } from 'react';
import { isViewable } from '@/components/files/FileContent';
import { useFeedback } from '@/components/primitives/Feedback';
import { ListRow } from '@/components/primitives/ListRow';
import { downloadFile } from '@/helpers/client/transferFiles';
import { saveLocalFile } from '@/helpers/device/localFiles';
import { formatFileFacts } from '@/helpers/format/files';
import { useGo } from '@/hooks/navigation';
import type { FileInfo } from '@/types/files';

/** Opens a PDF or a photo in the viewer, and hands a Word file to the share sheet or downloads it. */
export function FileRow({
  file,
  title = file.name,
}: {
  file: FileInfo;
  title?: string;
}): ReactNode {
  const go = useGo();
  const { report } = useFeedback();
  const [isFetching, setIsFetching] = useState(false);

  async function open(): Promise<void> {
    if (isViewable(file.kind)) return go.to('File', { id: file.fileRef });
    setIsFetching(true);
    const outcome = await downloadFile(file);
    setIsFetching(false);
    if (outcome.data) await saveLocalFile(outcome.data);
    else report(outcome, '');
  }

  return (
    <ListRow
      icon={file.kind === 'jpg' || file.kind === 'png' ? 'image' : 'file-text'}
      title={title}
      detail={isFetching ? 'Fetching…' : formatFileFacts(file)}
      isDisabled={isFetching}
      onPress={() => void open()}
    />
  );
}
