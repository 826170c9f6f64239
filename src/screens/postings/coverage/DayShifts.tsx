import type { ReactNode } from 'react';
import { ShiftBadge } from '@/components/coverage/ShiftBadge';
import { Card } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { Section } from '@/components/primitives/Section';
import { Row } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { formatDay } from '@/helpers/format/dates';
import { formatMoney, formatRate } from '@/helpers/format/money';
import type { Shift } from '@/helpers/rules/coverageShifts';
import { totalOfShifts } from '@/helpers/rules/coverageTotals';
import { groupedBy } from '@/helpers/rules/groupedBy';
import { formatDailyHours } from '@/helpers/wording/days';
import { joinFacts } from '@/helpers/wording/job';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import type { Day } from '@/types/fields';

/** One person's shift, or a posting's open places on a day. */
function ShiftCard({ alike }: { alike: [Shift, ...Shift[]] }): ReactNode {
  const go = useGo();
  const [{ day, status, posting, holder, hours, rate, portion }] = alike;
  const { workCents, feeCents } = totalOfShifts(alike);
  const where = joinFacts(posting.siteName, formatDailyHours(hours));
  // Five shifts expected over ten days leave some days no share, and such a day is not free.
  const cost =
    workCents > 0
      ? `${formatMoney(workCents + feeCents)} with the fee`
      : 'Beyond the expected total';

  function open(): void {
    if (!holder) go.to('Applicants', { id: posting.id, day });
    else if (status === 'hired') go.to('Agreement', { id: holder.id });
    else go.to('Application', { id: holder.applicationId });
  }

  return (
    <Card gap="xs" onPress={open} testID="shift">
      <Row spreads wraps>
        <Text weight={600}>{posting.title}</Text>
        <ShiftBadge status={status} count={alike.length} />
      </Row>
      {where !== '' && (
        <Text variant="small" color="muted">
          {where}
        </Text>
      )}
      <Row spreads wraps>
        <Text>{formatRate(rate.rateCents, rate.rateUnit)}</Text>
        <Text variant="small" color="muted">
          {portion ? cost : 'No stated quantity'}
        </Text>
      </Row>
      <Row gap="xs">
        <Text weight={600} color="accent">
          {holder?.radiologistName ?? 'Applicants for this day'}
        </Text>
        <Icon name="chevron-right" color="accent" />
      </Row>
    </Card>
  );
}

export function DayShifts({ day, shifts = [] }: { day: Day; shifts?: Shift[] }): ReactNode {
  const groups = groupedBy(shifts, ({ holder, posting }) => (holder ?? posting).id);
  return (
    <Section title={formatDay(day, useToday())}>
      {shifts.length === 0 && <Text color="muted">No shifts on this day.</Text>}
      {[...groups].map(([id, alike]) => (
        <ShiftCard key={id} alike={alike} />
      ))}
    </Section>
  );
}
