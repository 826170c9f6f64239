import { useState, type ReactNode } from 'react';
import { RadioChips } from '@/components/primitives/Choices';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { useRefunds } from '@/hooks/billing';
import { useGo } from '@/hooks/navigation';
import { RefundCard } from './RefundCard';

const views = { waiting: 'To send', sent: 'Sent' };

export default function RefundsScreen(): ReactNode {
  const go = useGo();
  const [status, setStatus] = useState<keyof typeof views>('waiting');
  return (
    <ListScreen
      title="Refunds"
      onBack={go.back}
      list={useRefunds({ query: { status } })}
      toolbar={<RadioChips label="Show" options={views} value={status} onChange={setStatus} />}
      empty={
        <EmptyState
          icon="check-circle"
          title={status === 'sent' ? 'No refunds sent' : 'No refunds to send'}
          message="When a facility pays too much, or has paid a void or credited invoice, its refund waits here until you mark it as sent."
        />
      }
      renderItem={(refund) => <RefundCard refund={refund} />}
    />
  );
}
