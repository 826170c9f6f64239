import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, formatMoney } from '@/helpers/format/money';
import { shiftStatuses, type Shift } from '@/helpers/rules/coverageShifts';
import { siteNameOf, titlesOf, totalOfShifts } from '@/helpers/rules/coverageTotals';
import { feePercent } from '@/helpers/rules/fees';
import { groupedBy } from '@/helpers/rules/groupedBy';
import { formatTitles } from '@/helpers/wording/coverage';
import { Card, Divider } from '../primitives/Card';
import { FactLine } from '../primitives/Fact';
import { Row, Stack } from '../primitives/Stack';
import { SumRow } from '../primitives/SumRow';
import { Text } from '../primitives/Text';
import { useIsWide } from '../theme/useTheme';
import { ShiftBadge } from './ShiftBadge';

/** A sum of nothing but unknowns is unknown, and not $0.00. */
function formatCost(shifts: Shift[]): string {
  const { workCents, feeCents } = totalOfShifts(shifts);
  const isUnknown = shifts.length > 0 && shifts.every(({ portion }) => !portion);
  return isUnknown ? 'No estimate' : formatMoney(workCents + feeCents);
}

const formatShiftCount = (shifts: Shift[]): string =>
  formatCount(shifts.filter(({ isScheduled }) => isScheduled).length, 'shift');

export function StatusTotals({ shifts }: { shifts: Shift[] }): ReactNode {
  const isWide = useIsWide();
  const byStatus = groupedBy(shifts, ({ status }) => status);
  const unpriced = titlesOf(shifts.filter(({ portion }) => !portion));
  const unscheduled = titlesOf(
    shifts.filter(({ portion, isScheduled }) => portion && !isScheduled),
  );
  const lines = shiftStatuses.map((status) => {
    const own = byStatus.get(status) ?? [];
    return (
      <Row key={status} spreads wraps accessible testID={`total: ${status}`}>
        <Row wraps>
          <ShiftBadge status={status} />
          <Text variant="heading">{formatShiftCount(own)}</Text>
        </Row>
        <Text weight={600} isTabular>
          {formatCost(own)}
        </Text>
      </Row>
    );
  });
  return (
    <Stack gap="sm">
      {isWide ? (
        <Row align="stretch" gap="md">
          {lines.map((line) => (
            <Stack key={line.key} grows>
              <Card fills>{line}</Card>
            </Stack>
          ))}
        </Row>
      ) : (
        <Card>{lines}</Card>
      )}
      <FactLine
        icon="info"
        text={[
          `Estimates, with the ${feePercent}% fee.`,
          unpriced.length > 0 &&
            `Not in the sums, since no quantity is stated: ${formatTitles(unpriced)}.`,
          unscheduled.length > 0 && `In the sums, with no set days: ${formatTitles(unscheduled)}.`,
        ]
          .filter(Boolean)
          .join(' ')}
      />
    </Stack>
  );
}

export function SiteTotals({ shifts }: { shifts: Shift[] }): ReactNode {
  const { workCents, feeCents } = totalOfShifts(shifts);
  return (
    <Card gap="sm" testID="site totals">
      {[...groupedBy(shifts, ({ posting }) => siteNameOf(posting))].map(([site, own]) => (
        <Row key={site} spreads align="flex-start" accessible>
          <Text variant="small" style={styles.site}>
            {site}, {formatShiftCount(own)}
          </Text>
          <Text variant="small" isTabular>
            {formatCost(own)}
          </Text>
        </Row>
      ))}
      {workCents > 0 && (
        <>
          <Divider />
          <SumRow kind="minor" label="Radiologists receive" cents={workCents} />
          <SumRow kind="minor" label={`Platform fee ${feePercent}%`} cents={feeCents} />
          <SumRow kind="total" label="If all fill" cents={workCents + feeCents} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ site: { flexShrink: 1 } });
