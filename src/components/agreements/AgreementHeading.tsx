import type { ComponentProps, ReactNode } from 'react';
import { formatShortDay } from '@/helpers/format/dates';
import { typeLabels } from '@/helpers/format/labels';
import { formatShortSpan } from '@/helpers/format/schedule';
import { awaitsSignatureOf, otherSide } from '@/helpers/rules/agreements';
import type { AgreementSummary } from '@/types/agreements';
import type { Day } from '@/types/fields';
import type { Side } from '@/types/vocabulary';
import { Rate } from '../jobs/Rate';
import { Badge } from '../primitives/Badge';
import { FactLine } from '../primitives/Fact';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { ExclusionNotice } from './ExclusionNotice';

interface Props {
  agreement: AgreementSummary;
  reader: Side;
  today: Day;
}

export function agreementStanding({
  agreement,
  reader,
  today,
}: Props): ComponentProps<typeof Badge> {
  const { status, endOn } = agreement;
  if (awaitsSignatureOf(agreement, reader)) return { label: 'Your turn to sign', tone: 'warning' };
  if (status === 'awaitingSignatures') return { label: `Waiting for the ${otherSide(reader)}` };
  if (status !== 'signed') return { label: status === 'ended' ? 'Ended' : 'Cancelled' };
  if (endOn !== null && endOn < today) return { label: 'Completed' };
  return { label: 'Signed', tone: 'accent', icon: 'check' };
}

export function formatAgreedDates(agreement: AgreementSummary, today: Day): string {
  return agreement.endOn === null
    ? `From ${formatShortDay(agreement.startOn, today)}`
    : formatShortSpan(agreement, today);
}

/** The rate, the standing, the other side and the dates. Put it in a card. */
export function AgreementHeading(props: Props): ReactNode {
  const { agreement, reader, today } = props;
  const dates = formatAgreedDates(agreement, today);
  return (
    <Stack gap="xs">
      <Rate pay={agreement} today={today} badge={<Badge {...agreementStanding(props)} />} />
      <Text variant="heading">{agreement.title}</Text>
      <FactLine
        icon={reader === 'facility' ? 'user' : 'briefcase'}
        text={agreement[`${otherSide(reader)}Name`]}
      />
      <FactLine icon="calendar" text={`${typeLabels[agreement.type]} · ${dates}`} />
      {agreement.status !== 'cancelled' && <ExclusionNotice about={agreement} />}
    </Stack>
  );
}
