import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { JobCard } from '@/components/jobs/JobCard';
import { ActionTiles, type Action } from '@/components/primitives/ActionTiles';
import { Badge } from '@/components/primitives/Badge';
import { useFeedback } from '@/components/primitives/Feedback';
import { Stack } from '@/components/primitives/Stack';
import { formatCount } from '@/helpers/format/money';
import { isEditable } from '@/helpers/rules/postingStates';
import { useFacility, useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import {
  useClosePosting,
  useDeletePosting,
  useMarkApplicantsSeen,
  usePosting,
} from '@/hooks/postings';
import type { Posting } from '@/types/postings';
import { deleteDraftQuestion } from './DraftList';
import { DuplicateSheet } from './DuplicateSheet';
import { ShareSheet } from './ShareSheet';
import { StatusBadge } from './StatusBadge';

const closeQuestion = {
  title: 'Close this posting?',
  message: 'It leaves the feed, and its open offers are withdrawn.',
  confirmLabel: 'Close posting',
  isDestructive: true,
};

function Actions({ posting }: { posting: Posting }): ReactNode {
  const go = useGo();
  const { confirm, report } = useFeedback();
  const closePosting = useClosePosting();
  const deletePosting = useDeletePosting();
  const [sheet, setSheet] = useState<'duplicate' | 'share'>();
  const { id, status } = posting;
  const params = { id };
  const isOpen = status === 'open';

  async function close(): Promise<void> {
    if (await confirm(closeQuestion)) report(await closePosting({ params }), 'Posting closed');
  }

  async function remove(): Promise<void> {
    if (
      (await confirm(deleteDraftQuestion)) &&
      report(await deletePosting({ params }), 'Draft deleted')
    )
      go.back();
  }

  const actions: (Action | false)[] = [
    isEditable(status) && {
      icon: 'edit-2',
      label: isOpen ? 'Edit' : 'Edit and publish',
      onPress: () => go.to('EditPosting', params),
    },
    status !== 'draft' && {
      icon: 'copy',
      label: 'Duplicate',
      onPress: () => setSheet('duplicate'),
    },
    isOpen && { icon: 'share', label: 'Share', onPress: () => setSheet('share') },
    isOpen &&
      posting.isLocked && {
        icon: 'refresh-cw',
        label: 'Repost',
        spokenLabel: 'Close and repost',
        onPress: () => go.to('EditPosting', { id, repost: 'yes' }),
      },
    isOpen && { icon: 'x-circle', label: 'Close', onPress: close, needsConnection: true },
    posting.publishedAt === null && {
      icon: 'trash-2',
      label: 'Delete',
      onPress: remove,
      needsConnection: true,
    },
  ];
  return (
    <>
      <ActionTiles actions={actions.filter((action) => action !== false)} />
      {sheet === 'duplicate' && (
        <DuplicateSheet posting={posting} onClose={() => setSheet(undefined)} />
      )}
      {sheet === 'share' && <ShareSheet posting={posting} onClose={() => setSheet(undefined)} />}
    </>
  );
}

/** A facility's own posting and what it can do with it, above its applicants. */
export function PostingHeader({ postingId }: { postingId: string }): ReactNode {
  const today = useToday();
  const facility = useFacility();
  const isFocused = useIsFocused();
  const markSeen = useMarkApplicantsSeen();
  const posting = usePosting({ params: { id: postingId } }).data;
  const [newCount, setNewCount] = useState(0);
  const isOwn = posting?.facilityId === facility.id;
  const showsApplicants = isOwn && posting.isLocked && isFocused;
  useEffect(() => {
    if (!showsApplicants) return;
    void markSeen({ params: { id: postingId } }).then(({ data }) =>
      setNewCount(data?.newlySeen ?? 0),
    );
  }, [showsApplicants, markSeen, postingId]);
  if (!isOwn) return null;

  const { status, openings, openingsTaken, isPublic } = posting;
  return (
    <Stack gap="sm">
      <JobCard
        job={posting}
        today={today}
        badges={
          <>
            <StatusBadge status={status} />
            {newCount > 0 && (
              <Badge tone="warning" icon="bell" label={formatCount(newCount, 'new applicant')} />
            )}
            {openings > 1 && <Badge icon="users" label={`${openingsTaken} of ${openings} hired`} />}
            {isPublic && status === 'open' && <Badge icon="globe" label="Public page" />}
          </>
        }
      />
      <Actions posting={posting} />
    </Stack>
  );
}
