import type { ReactNode } from 'react';
import { EarningCard } from '@/components/billing/EarningCard';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Notice } from '@/components/primitives/Notice';
import { EmptyState } from '@/components/primitives/States';
import { SumRow } from '@/components/primitives/SumRow';
import { Text } from '@/components/primitives/Text';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import { useEarnings } from '@/hooks/payouts';
import type { EarningsSummary } from '@/types/payouts';
import { DemoClock } from '../billing/DemoClock';

const prompts = {
  bankDetails: {
    tone: 'warning',
    message: 'Add your bank details, so that you can be paid.',
    label: 'Add bank details',
  },
  correctedBankDetails: {
    tone: 'danger',
    message: 'A payout came back from your bank. Correct your details, and it is sent again.',
    label: 'Fix bank details',
  },
} as const;

function Summary({ summary }: { summary: EarningsSummary }): ReactNode {
  const go = useGo();
  const prompt = summary.needs && prompts[summary.needs];
  return (
    <>
      {prompt && (
        <Notice tone={prompt.tone} message={prompt.message}>
          <Button kind="link" label={prompt.label} onPress={() => go.to('PayoutDetails')} />
        </Notice>
      )}
      {summary.comingCents + summary.sentCents > 0 && (
        <Card gap="xs" isTinted>
          <SumRow label="Still to come" cents={summary.comingCents} kind="total" />
          <SumRow label="Sent so far" cents={summary.sentCents} />
          <Text variant="small" color="muted">
            You keep all of it. Each month is paid by direct deposit once the facility pays its
            invoice.
          </Text>
        </Card>
      )}
    </>
  );
}

export default function PayoutsScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  const { summary, periods } = useEarnings();
  return (
    <ListScreen
      title="Payouts"
      onBack={go.back}
      list={periods}
      lead={
        <>
          {summary && <Summary summary={summary} />}
          <DemoClock />
        </>
      }
      empty={
        <EmptyState
          icon="dollar-sign"
          title="No payouts yet"
          message="Work shows here as soon as the facility confirms it."
          action={<Button label="Go to your work" onPress={() => go.to('Work')} />}
        />
      }
      renderItem={(earning) => (
        <EarningCard
          earning={earning}
          today={today}
          isHeld={Boolean(summary?.needs)}
          onPress={() =>
            go.to('Timesheet', {
              id: earning.agreementId,
              month: earning.periodMonth,
              ...(earning.stage !== 'awaitingClose' && { line: earning.id }),
            })
          }
        />
      )}
    />
  );
}
