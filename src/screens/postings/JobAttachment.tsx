import type { ReactNode } from 'react';
import { Card, Divider } from '@/components/primitives/Card';
import { Fact } from '@/components/primitives/Fact';
import { ListRow } from '@/components/primitives/ListRow';
import { openLink } from '@/helpers/device/links';
import { formatFileFacts } from '@/helpers/format/files';
import type { Posting } from '@/types/postings';
import { FileRow } from '../files/FileRow';

/** A job's full description, as a file, a link or both. */
export function JobAttachment({
  job: { attachment, attachmentUrl },
  isPreview,
}: {
  /** In a sheet, where the viewer would open behind it, the file is only named. */
  isPreview?: boolean;
  job: Pick<Posting, 'attachment' | 'attachmentUrl'>;
}): ReactNode {
  if (!attachment && !attachmentUrl) return null;
  return (
    <Card gap="sm">
      {attachment &&
        (isPreview ? (
          <Fact icon="file-text" text={attachment.name} detail={formatFileFacts(attachment)} />
        ) : (
          <FileRow file={attachment} />
        ))}
      {attachment && attachmentUrl && <Divider />}
      {attachmentUrl && (
        <ListRow
          icon="external-link"
          title="Full job description"
          detail={`Opens ${new URL(attachmentUrl).hostname}`}
          onPress={() => void openLink(attachmentUrl)}
        />
      )}
    </Card>
  );
}
