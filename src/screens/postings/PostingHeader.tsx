import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CoverCard } from '@/components/jobs/CoverCard';
import { JobCard } from '@/components/jobs/JobCard';
import { ActionTiles, type Action } from '@/components/primitives/ActionTiles';
import { Badge } from '@/components/primitives/Badge';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { Section } from '@/components/primitives/Section';
import { Stack } from '@/components/primitives/Stack';
import { useIsWide } from '@/components/theme/useTheme';
import { isEditable } from '@/helpers/rules/postingStates';
import { useFacility, useToday } from '@/hooks/account';
import { useCover } from '@/hooks/cover';
import { useGo } from '@/hooks/navigation';
import { useStoredEdit } from '@/hooks/postingEdits';
import { useDeletePosting, usePosting } from '@/hooks/postings';
import { useSheet } from '@/hooks/sheet';
import type { PostingDetail } from '@/types/postings';
import { deleteDraftQuestion } from './DraftList';
import { DuplicateSheet } from './DuplicateSheet';
import { InviteSheet } from './InviteSheet';
import { ShareSheet } from './ShareSheet';
import { StatusBadge } from './StatusBadge';
import { useAskToClose } from './useAskToClose';

function Actions({ posting }: { posting: PostingDetail }): ReactNode {
  const go = useGo();
  const { confirm, report } = useFeedback();
  const close = useAskToClose(posting);
  const deletePosting = useDeletePosting();
  const duplicating = useSheet<true>();
  const [isSharing, setIsSharing] = useState(false);
  const [isInviting, setIsInviting] = useState(false);
  const { id, status } = posting;
  const params = { id };
  const isOpen = status === 'open';

  async function remove(): Promise<void> {
    if (
      (await confirm(deleteDraftQuestion)) &&
      report(await deletePosting({ params, shown: posting }), 'Draft deleted')
    )
      go.back();
  }

  const actions: (Action | false)[] = [
    isEditable(status) && {
      icon: 'edit-2',
      label: status === 'draft' ? 'Edit and publish' : 'Edit',
      onPress: () => go.to('EditPosting', params),
    },
    status !== 'draft' && {
      icon: 'copy',
      label: 'Duplicate',
      onPress: () => duplicating.open(true),
    },
    isOpen && { icon: 'user-plus', label: 'Invite', onPress: () => setIsInviting(true) },
    isOpen && { icon: 'share', label: 'Share', onPress: () => setIsSharing(true) },
    isOpen &&
      posting.isLocked && {
        icon: 'refresh-cw',
        label: 'Repost',
        spokenLabel: 'Close and repost',
        onPress: () => go.to('EditPosting', { id, repost: 'yes' }),
      },
    (isOpen || status === 'filled') && {
      icon: 'x-circle',
      label: 'Close',
      onPress: close,
      needsConnection: true,
    },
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
      {duplicating.subject && <DuplicateSheet posting={posting} sheet={duplicating} />}
      {isInviting && <InviteSheet postingId={id} onClose={() => setIsInviting(false)} />}
      {isSharing && <ShareSheet posting={posting} onClose={() => setIsSharing(false)} />}
    </>
  );
}

/** A facility's own posting and what it can do with it, above its applicants. */
export function PostingHeader({ postingId }: { postingId: string }): ReactNode {
  const go = useGo();
  const today = useToday();
  const isWide = useIsWide();
  const unsaved = useStoredEdit(postingId);
  const facility = useFacility();
  const posting = usePosting({ params: { id: postingId } }).data;
  const cover = useCover({ params: { id: postingId } }).data;
  if (posting?.facilityId !== facility.id) return null;

  const { status, isPublic, takenDownReason } = posting;
  const job = (
    <Stack gap="sm" grows={isWide}>
      <JobCard
        job={posting}
        omitsFacility
        today={today}
        badges={
          <>
            <StatusBadge status={status} />
            {isPublic && status === 'open' && <Badge icon="globe" label="Public page" />}
          </>
        }
      />
      <Button
        kind="link"
        icon="file-text"
        label="Read the whole posting"
        onPress={() => go.to('Posting', { id: postingId })}
      />
    </Stack>
  );
  const management = (
    <Stack gap="sm" grows={isWide}>
      <Notice
        icon="edit-3"
        message={unsaved && 'This device has changes to it that are not saved.'}
      >
        <Button
          kind="link"
          label="Review my changes"
          onPress={() => go.to('EditPosting', { id: postingId })}
        />
      </Notice>
      {takenDownReason === null ? (
        <Actions posting={posting} />
      ) : (
        <Notice
          tone="warning"
          message={`An operator took this posting down. The reason: ${takenDownReason}`}
        />
      )}
      {cover && cover.hires.length + cover.liveOffers.length > 0 && (
        <Section title="Coverage">
          <CoverCard job={posting} cover={cover} today={today} />
        </Section>
      )}
    </Stack>
  );
  return (
    <Stack gap={isWide ? 'xl' : 'sm'} style={isWide && styles.abreast}>
      {job}
      {management}
    </Stack>
  );
}

const styles = StyleSheet.create({ abreast: { flexDirection: 'row' } });
