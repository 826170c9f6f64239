import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Fact } from '@/components/primitives/Fact';
import { useFeedback } from '@/components/primitives/Feedback';
import { IfUnchanged } from '@/components/primitives/IfUnchanged';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { Row } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { useIsWide } from '@/components/theme/useTheme';
import { formatShortDay } from '@/helpers/format/dates';
import { isApproved, needsIdFor, type Verdict } from '@/helpers/rules/packets';
import { formatItemName, formatItemReason, itemStatusLabels } from '@/helpers/wording/packets';
import { reviewChanges } from '@/helpers/wording/recordChanges';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { useSeen } from '@/hooks/seen';
import { useSheet } from '@/hooks/sheet';
import { useApprove, useReview } from '@/hooks/verification';
import type { ItemKind } from '@/types/packets';
import type { Review } from '@/types/verification';
import { Evidence } from './Evidence';
import { RejectSheet } from './RejectSheet';
import { ReopenDecision } from './ReopenDecision';

const whatToCheck: Record<ItemKind, string> = {
  id: 'Approve if it is a current government ID in the name on the profile and in the registry.',
  selfieMatch: 'Approve if the selfie and the ID show the same person.',
  npi: "The registry's record is not a plain match. Approve only if it is this person's own, active NPI.",
  exclusion:
    'Compare each birth date with the ID. Approve if every row is someone else, and reject if one is this person.',
  licence: 'Approve if the name, the state and the expiry date agree with the document.',
  board: "Approve if it is a radiology board's certificate in this name.",
  cv: "Approve if it is this person's CV.",
  malpractice: 'Approve if it shows current malpractice cover in this name.',
};

function Decision({ review }: { review: Review }): ReactNode {
  const go = useGo();
  const approve = useApprove();
  const { report } = useFeedback();
  const seen = useSeen(review, reviewChanges);
  const { revision } = seen.record;
  const rejecting = useSheet<true>();
  const lacksId = (verdict: Verdict): boolean => needsIdFor(review.kind, verdict) && !review.idFile;

  function moveOn(nextId: string | null): void {
    if (nextId) go.instead('Review', { id: nextId });
    else go.to('Queue');
  }

  async function accept(): Promise<void> {
    const outcome = await approve({ params: { id: review.id }, body: { revision } });
    report(outcome, `${formatItemName(review)} approved`);
    if (outcome.data) moveOn(outcome.data.nextId);
  }

  return (
    <>
      {!review.queuedAt ? (
        <Notice message="This item is no longer waiting for a decision." />
      ) : (
        <IfUnchanged seen={seen} continueLabel="Review the new version">
          <Row gap="md">
            <Button
              kind="danger"
              label="Reject"
              isDisabled={lacksId('reject')}
              onPress={() => rejecting.open(true)}
              needsConnection
              grows
            />
            <Button
              label="Approve"
              isDisabled={lacksId('approve')}
              onPress={accept}
              needsConnection
              grows
            />
          </Row>
        </IfUnchanged>
      )}
      {rejecting.subject && (
        <RejectSheet review={review} revision={revision} sheet={rejecting} onRejected={moveOn} />
      )}
    </>
  );
}

/** A replacement that was rejected is not what the approval rests on. */
function whatStands(review: Review): Review {
  return isApproved(review) && !review.queuedAt
    ? { ...review, submittedFile: null, submittedExpiresOn: null }
    : review;
}

function Subject({ review }: { review: Review }): ReactNode {
  const { expiresOn, submittedExpiresOn, queuedAt, status } = review;
  const lastDay = submittedExpiresOn ?? expiresOn;
  return (
    <Card>
      <Fact icon="user" text={review.fullName} detail={`NPI ${review.npi}`} />
      {lastDay && (
        <Fact
          icon="calendar"
          text={`Expires ${formatShortDay(lastDay)}`}
          detail={
            submittedExpiresOn &&
            expiresOn &&
            `Replaces the licence on file, whose last day is ${formatShortDay(expiresOn)}`
          }
        />
      )}
      {!queuedAt && <Fact icon="shield" text={itemStatusLabels[status]} />}
      <Notice tone="warning" message={formatItemReason(review)} />
      {queuedAt && (
        <Text variant="small" color="muted">
          {whatToCheck[review.kind]}
        </Text>
      )}
    </Card>
  );
}

export default function ReviewScreen({ route }: ScreenProps<'Review'>): ReactNode {
  const go = useGo();
  const remote = useReview({ params: { id: route.params.id } });
  const isWide = useIsWide();
  const review = remote.data && whatStands(remote.data);
  if (!review) return <PendingScreen title="Review" onBack={go.back} remote={remote} />;
  return (
    <Screen
      title={formatItemName(review)}
      onBack={go.back}
      onRefresh={remote.refresh}
      aside={isWide && <Subject review={review} />}
      footer={
        review.canReopen ? (
          <ReopenDecision key={review.id} review={review} />
        ) : (
          <Decision key={review.id} review={review} />
        )
      }
    >
      {!isWide && <Subject review={review} />}
      <Evidence review={review} />
    </Screen>
  );
}
