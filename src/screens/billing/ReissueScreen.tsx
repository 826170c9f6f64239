import { useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { CheckRow } from '@/components/primitives/CheckRow';
import { ListScreen } from '@/components/primitives/ListScreen';
import { PendingScreen } from '@/components/primitives/Screen';
import { EmptyState } from '@/components/primitives/States';
import { SumRow } from '@/components/primitives/SumRow';
import { Text } from '@/components/primitives/Text';
import { formatDay } from '@/helpers/format/dates';
import { formatWork } from '@/helpers/format/invoices';
import { formatMoney } from '@/helpers/format/money';
import { formatEntryCount } from '@/helpers/format/timesheets';
import { canReissue, totalWithout } from '@/helpers/rules/ledger';
import { joinFacts } from '@/helpers/wording/job';
import { useToday } from '@/hooks/account';
import { useInvoice, useInvoiceEntries, useVoidAndReissue } from '@/hooks/billing';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { useSheet } from '@/hooks/sheet';
import { voidRequest, type InvoiceEntry } from '@/types/invoices';
import { ReasonSheet } from '../reasons/ReasonSheet';

export default function ReissueScreen({ route }: ScreenProps<'ReissueInvoice'>): ReactNode {
  const go = useGo();
  const today = useToday();
  const params = { id: route.params.id };
  const remote = useInvoice({ params });
  const list = useInvoiceEntries({ params, query: { limit: 100 } });
  const voidAndReissue = useVoidAndReissue();
  const asking = useSheet<true>();
  const [wrong, setWrong] = useState<InvoiceEntry[]>([]);
  const frame = { title: 'Void and reissue', onBack: go.back };
  const invoice = remote.data;
  if (!invoice) return <PendingScreen {...frame} remote={remote} />;

  const isPossible = canReissue(invoice);
  const newCents = totalWithout(invoice, wrong);
  const outcome = [
    wrong.length > 0 && `${formatEntryCount(wrong.length)} will be disputed.`,
    newCents > 0
      ? `A new invoice for ${formatMoney(newCents)} is due on the same day, ${formatDay(invoice.dueOn, today)}.`
      : 'Nothing is left to bill, so no invoice replaces it.',
    'This cannot be undone.',
  ];
  return (
    <>
      <ListScreen
        {...frame}
        list={isPossible ? list : { ...list, data: [], hasMore: false }}
        lead={
          isPossible && (
            <Text>
              Check the wrong entries on {invoice.number}. They go back to disputed, and the rest
              are billed again. Check none if only the address or PO number has changed.
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="lock"
            title={`${invoice.number} cannot be reissued`}
            message="Only an open monthly invoice with no payment on it can be."
          />
        }
        renderItem={(entry) => {
          const others = wrong.filter(({ id }) => id !== entry.id);
          const isChecked = others.length < wrong.length;
          return (
            <CheckRow
              label={joinFacts(formatDay(entry.workDate, today), formatWork(entry))}
              detail={joinFacts(entry.radiologistName, entry.title)}
              isChecked={isChecked}
              onPress={() => setWrong(isChecked ? others : [...others, entry])}
            />
          );
        }}
        footer={
          isPossible && (
            <>
              <SumRow label="New total" cents={newCents} kind="total" />
              <Button label="Continue" onPress={() => asking.open(true)} needsConnection />
            </>
          )
        }
      />
      {asking.subject && (
        <ReasonSheet
          sheet={asking}
          title={`Void ${invoice.number}?`}
          message={outcome.filter(Boolean).join(' ')}
          rule={voidRequest.shape.reason}
          hint="The facility reads this, and so does each radiologist whose entry you checked."
          confirmLabel="Void invoice"
          success="Invoice voided"
          isDestructive
          send={(reason) =>
            voidAndReissue({
              params,
              body: { reason, entryIds: wrong.map(({ id }) => id) },
              shown: invoice,
            })
          }
          onSent={({ replacedBy }) => go.instead('Invoice', { id: (replacedBy ?? invoice).id })}
        />
      )}
    </>
  );
}
