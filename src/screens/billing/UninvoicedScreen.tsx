import type { ReactNode } from 'react';
import { AmountHeading } from '@/components/billing/AmountHeading';
import { Card, Divider } from '@/components/primitives/Card';
import { FactLine } from '@/components/primitives/Fact';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Notice } from '@/components/primitives/Notice';
import { EmptyState } from '@/components/primitives/States';
import { SumRow } from '@/components/primitives/SumRow';
import { Text } from '@/components/primitives/Text';
import { formatMonth, formatShortDay } from '@/helpers/format/dates';
import { formatWork } from '@/helpers/format/invoices';
import { formatCount, formatMoney } from '@/helpers/format/money';
import { joinFacts } from '@/helpers/wording/job';
import { useToday } from '@/hooks/account';
import { useUninvoicedWork } from '@/hooks/books';
import { useGo } from '@/hooks/navigation';

export default function UninvoicedScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  const remote = useUninvoicedWork({});
  const work = remote.data;
  return (
    <ListScreen
      title="Not yet invoiced"
      onBack={go.back}
      list={{ ...remote, data: work?.lines, hasMore: false, loadMore() {} }}
      lead={
        work &&
        work.count > 0 && (
          <>
            <Card gap="sm">
              <SumRow label="Confirmed work" cents={work.workCents} />
              <SumRow label="Platform fee" cents={work.feeCents} />
              <Divider />
              <SumRow label="Total" cents={work.workCents + work.feeCents} kind="total" />
            </Card>
            <Notice
              message={
                work.count > work.lines.length &&
                `The sums are of ${formatCount(work.count, 'line')}. The first ${work.lines.length} are listed.`
              }
            />
          </>
        )
      }
      empty={
        <EmptyState
          icon="check-circle"
          title="All confirmed work is invoiced"
          message="Work shows here from when you confirm it until its invoice is issued."
        />
      }
      renderItem={(line) => (
        <Card
          gap="xs"
          onPress={() => go.to('Timesheet', { id: line.agreementId, month: line.workMonth })}
        >
          <AmountHeading
            cents={line.workCents + line.feeCents}
            standing={{ label: `Invoice on ${formatShortDay(line.invoicedOn, today)}` }}
          />
          <Text weight={600}>{line.radiologistName}</Text>
          <FactLine icon="briefcase" text={joinFacts(line.title, formatMonth(line.workMonth))} />
          <FactLine
            icon="clock"
            text={`${formatWork(line)}, plus a fee of ${formatMoney(line.feeCents)}`}
          />
        </Card>
      )}
    />
  );
}
