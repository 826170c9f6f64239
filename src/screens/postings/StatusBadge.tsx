import type { ReactNode } from 'react';
import { Badge } from '@/components/primitives/Badge';
import { postingStatusLabels } from '@/helpers/format/labels';
import type { PostingStatus } from '@/types/postings';

export function StatusBadge({ status }: { status: PostingStatus }): ReactNode {
  return (
    <Badge label={postingStatusLabels[status]} tone={status === 'open' ? 'accent' : 'neutral'} />
  );
}
