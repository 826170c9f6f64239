import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { Row } from '@/components/primitives/Stack';
import { formatMoney } from '@/helpers/format/money';
import { useAccount } from '@/hooks/account';
import { useUninvoicedWork } from '@/hooks/books';
import { useGo } from '@/hooks/navigation';
import { DemoClock } from './DemoClock';
import { InvoiceList } from './InvoiceList';

function UninvoicedRow(): ReactNode {
  const go = useGo();
  const work = useUninvoicedWork({}).data;
  if (!work || work.count === 0) return null;
  return (
    <Card>
      <ListRow
        icon="clock"
        title={`${formatMoney(work.workCents + work.feeCents)} not yet invoiced`}
        detail="Confirmed work, with its fee"
        onPress={() => go.to('Uninvoiced')}
      />
    </Card>
  );
}

export default function BillingScreen(): ReactNode {
  const go = useGo();
  const { facility } = useAccount();
  return (
    <InvoiceList title="Billing">
      <DemoClock />
      {facility ? (
        <UninvoicedRow />
      ) : (
        <Row wraps>
          <Button kind="secondary" icon="book-open" label="Books" onPress={() => go.to('Books')} />
          <Button kind="secondary" icon="users" label="Look up" onPress={() => go.to('LookUp')} />
        </Row>
      )}
    </InvoiceList>
  );
}
