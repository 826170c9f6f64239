import { useMemo, type ReactNode } from 'react';
import { Badge } from '@/components/primitives/Badge';
import { Cell } from '@/components/primitives/table/Cell';
import type { Column, TableSpec } from '@/components/primitives/table/columns';
import { WaitingBadges } from '@/components/timesheets/WaitingMonthCard';
import { formatMonth } from '@/helpers/format/dates';
import { formatAmount, formatCount, formatMoney } from '@/helpers/format/money';
import { formatQuantityOf } from '@/helpers/format/rateKinds';
import { formatEntryCount } from '@/helpers/format/timesheets';
import type { Charge } from '@/helpers/rules/fees';
import { sumOf } from '@/helpers/rules/sortRows';
import { batchOf, chargeForMonths, waitingTotals } from '@/helpers/rules/waitingMonths';
import { formatRateTotal, nameOfMonth } from '@/helpers/wording/timesheets';
import { useGo } from '@/hooks/navigation';
import { groupDigits } from '@/types/digits';
import type { WaitingMonth } from '@/types/timesheetMonths';
import { ConfirmAllButton } from './Review';

const withFee = ({ workCents, feeCents }: Charge): number => workCents + feeCents;

function Cost({ months }: { months: WaitingMonth[] }): ReactNode {
  const charge = chargeForMonths(months);
  return (
    <Cell text={formatMoney(withFee(charge))} detail={`Fee ${formatMoney(charge.feeCents)}`} />
  );
}

function Logged({ month: { runningTotal, rateUnit } }: { month: WaitingMonth }): ReactNode {
  if (!runningTotal) return <Cell text="No estimate" />;
  const { logged, estimated, isMonthly } = runningTotal;
  const expected = formatQuantityOf({ ...estimated, rateKind: null, rateUnit });
  return (
    <Cell
      text={`${groupDigits(logged.quantity)} of ${expected}${isMonthly ? ' a month' : ''}`}
      detail={`${formatAmount(withFee(logged))} of ${formatAmount(withFee(estimated))}`}
    />
  );
}

const columns: Column<WaitingMonth>[] = [
  {
    heading: 'Radiologist',
    width: 135,
    cell: ({ radiologistName, title }) => <Cell text={radiologistName} detail={title} />,
    sortBy: ({ radiologistName }) => radiologistName,
    total: (all) => formatCount(all.length, 'timesheet'),
  },
  {
    heading: 'Month',
    width: 95,
    cell: ({ month }) => formatMonth(month),
    sortBy: ({ month }) => month,
  },
  {
    heading: 'Work',
    width: 200,
    cell: (month) => (
      <Cell
        text={waitingTotals(month)
          .map((total) => formatRateTotal(total, month))
          .join('\n')}
      />
    ),
  },
  {
    heading: 'Against estimate',
    width: 155,
    isOptional: true,
    cell: (month) => <Logged month={month} />,
    sortBy: ({ runningTotal }) =>
      runningTotal && runningTotal.logged.quantity / runningTotal.estimated.quantity,
  },
  {
    heading: 'With fee',
    width: 120,
    isNumeric: true,
    cell: (month) => <Cost months={[month]} />,
    sortBy: (month) => withFee(chargeForMonths([month])),
    total: (all) => <Cost months={all} />,
  },
  {
    heading: 'Waiting',
    width: 160,
    cell: (month) => (
      <>
        <WaitingBadges month={month} />
        {month.isExcluded && (
          <Badge tone="danger" icon="alert-circle" label="On the exclusion list" />
        )}
        <ConfirmAllButton kind="link" batch={batchOf([month])} subject={nameOfMonth(month)} />
      </>
    ),
    sortBy: ({ entries }) => entries.length,
    total: (all) => formatEntryCount(sumOf(all, ({ entries }) => entries.length)),
  },
];

export function useWaitingTable(): Required<TableSpec<WaitingMonth>> {
  const go = useGo();
  return useMemo(
    () => ({ columns, onOpen: ({ agreementId: id, month }) => go.to('Timesheet', { id, month }) }),
    [go],
  );
}
