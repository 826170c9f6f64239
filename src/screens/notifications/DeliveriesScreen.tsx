import type { ReactNode } from 'react';
import { InvoiceCard } from '@/components/billing/InvoiceCard';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { FactLine } from '@/components/primitives/Fact';
import { useFeedback } from '@/components/primitives/Feedback';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Stack } from '@/components/primitives/Stack';
import { EmptyState, Pending } from '@/components/primitives/States';
import { Text } from '@/components/primitives/Text';
import { formatMoment } from '@/helpers/format/dates';
import { formatCount } from '@/helpers/format/money';
import { useToday } from '@/hooks/account';
import { useBouncedInvoices } from '@/hooks/billing';
import { useGo } from '@/hooks/navigation';
import { useClearDeliveryFault, useDeliveryFaults } from '@/hooks/notifications';
import type { DeliveryFault } from '@/types/notifications';

const titles = {
  mail: 'Mail was not sent',
  push: 'Push was not delivered',
  storage: 'A file was not saved or read',
};

function FaultCard({ id, channel, cause, count, firstAt, lastAt }: DeliveryFault): ReactNode {
  const { report } = useFeedback();
  const clear = useClearDeliveryFault();
  return (
    <Card gap="md" testID="delivery-fault">
      <Stack gap="sm">
        <Text variant="heading">{titles[channel]}</Text>
        <Text selectable>{cause}</Text>
        <FactLine icon="clock" text={`Last on ${formatMoment(lastAt)}`} />
        {count > 1 && (
          <FactLine
            icon="repeat"
            text={`${formatCount(count, 'time')} since ${formatMoment(firstAt)}`}
          />
        )}
      </Stack>
      <Button
        kind="secondary"
        label="Clear"
        spokenLabel={`Clear: ${cause}`}
        onPress={async () =>
          report(await clear({ params: { id } }), 'Cleared. It returns if it happens again')
        }
        needsConnection
      />
    </Card>
  );
}

export default function DeliveriesScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  const remote = useDeliveryFaults({});
  const faults = remote.data?.faults;
  const bounced = useBouncedInvoices({ query: {} });
  return (
    <ListScreen
      title="Mail, push and files"
      onBack={go.back}
      list={bounced}
      lead={
        <Stack>
          {faults ? (
            faults.map((fault) => <FaultCard key={fault.id} {...fault} />)
          ) : (
            <Pending remote={remote} />
          )}
          {!!bounced.data?.length && (
            <Stack gap="xs">
              <Text variant="heading">Invoices that bounced</Text>
              <Text color="muted">
                Each team has been told. An invoice is sent again once its billing contact changes.
              </Text>
            </Stack>
          )}
        </Stack>
      }
      empty={
        faults?.length === 0 && (
          <EmptyState
            icon="check-circle"
            title="Nothing has failed"
            message="Faults of the mail server, the push service or file storage show here, and so do invoices that bounce."
          />
        )
      }
      renderItem={(invoice) => (
        <InvoiceCard
          invoice={invoice}
          today={today}
          namesFacility
          onPress={() => go.to('Invoice', { id: invoice.id })}
        />
      )}
    />
  );
}
