import type { ReactNode } from 'react';
import { daysBetween } from '@/helpers/calendar/days';
import { formatDay } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import { guaranteeDays } from '@/helpers/rules/guarantee';
import { joinFacts } from '@/helpers/wording/job';
import type { Day } from '@/types/fields';
import type { Claim, ClaimStatus, Placement } from '@/types/guarantee';
import { Badge } from '../primitives/Badge';
import { Card } from '../primitives/Card';
import { Fact } from '../primitives/Fact';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

const badges = {
  open: { label: 'Open', tone: 'warning' },
  replaced: { label: 'Replacement', tone: 'accent' },
  refunded: { label: 'Credited', tone: 'accent' },
  refused: { label: 'Refused', tone: 'danger' },
} as const satisfies Record<ClaimStatus, object>;

function outcomeOf({
  status,
  wantsCredit,
  replacement,
  refundCents,
  refusalReason,
}: Claim): string {
  if (status === 'refused') return `Refused: ${refusalReason}`;
  if (status === 'open') return `Asks for ${wantsCredit ? 'a credit' : 'a free replacement'}`;
  if (status === 'refunded') {
    return refundCents > 0
      ? `Fee credited, with a refund of ${formatMoney(refundCents)}`
      : 'Fee credited. Nothing is due.';
  }
  if (replacement?.status === 'used') return 'The free replacement has been used';
  return wantsCredit
    ? 'Asks for a credit in place of the unused replacement'
    : `The next placement for this job carries a fee of ${formatMoney(0)}`;
}

export function PlacementHeading({
  placement,
  children,
}: {
  placement: Placement;
  children?: ReactNode;
}): ReactNode {
  return (
    <Row align="flex-start">
      <Stack gap="none" grows>
        <Text variant="heading">{placement.radiologistName}</Text>
        <Text variant="small" color="muted">
          {joinFacts(placement.title, placement.facilityName)}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

interface Props {
  claim: Claim;
  today: Day;
  /** What the reader can do with it. */
  children?: ReactNode;
}

export function ClaimCard({ claim, today, children }: Props): ReactNode {
  const { placement, status, lastDayOn } = claim;
  const day = daysBetween(placement.startOn, lastDayOn);
  const start = formatDay(placement.startOn, today);
  return (
    <Card testID="claim">
      <PlacementHeading placement={placement}>
        <Badge {...badges[status]} />
      </PlacementHeading>
      <Fact
        icon="calendar"
        text={`Left ${formatDay(lastDayOn, today)}`}
        detail={
          day < 0 ? `Before the start on ${start}` : `Day ${day} of ${guaranteeDays}, from ${start}`
        }
      />
      <Fact icon="message-square" text={claim.reason} />
      <Fact
        icon="shield"
        text={outcomeOf(claim)}
        detail={
          placement.firstFeeCents
            ? `This hire was free. The fee first charged was ${formatMoney(placement.firstFeeCents)}.`
            : `The fee for this hire was ${formatMoney(placement.feeCents)}.`
        }
      />
      {children}
    </Card>
  );
}
