import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { FactLine } from '@/components/primitives/Fact';
import { Notice } from '@/components/primitives/Notice';
import { SumRow } from '@/components/primitives/SumRow';
import { formatCount } from '@/helpers/format/money';
import type { RestoreCheck } from '@/types/bank';

interface Props {
  check: RestoreCheck;
  onFinish: () => void;
}

export function RestoreCheckCard({ check, onFinish }: Props): ReactNode {
  return (
    <Card testID="restore check">
      <Notice
        tone="warning"
        message="The database was restored from a backup. Bank files are paused, so that nobody is paid twice."
      />
      <FactLine
        icon="dollar-sign"
        text="First, in Billing, record again each payment that has gone missing."
      />
      <FactLine
        icon="check"
        text="Next, mark each due or held payout that your bank's records show as sent."
      />
      <FactLine
        icon="upload"
        text="Last, import the returns that came since the backup, and mark any that you had sent again."
      />
      <SumRow
        label={`${formatCount(check.markedCount, 'payout')} marked`}
        cents={check.markedCents}
      />
      <Button label="Finish the check" onPress={onFinish} />
    </Card>
  );
}
