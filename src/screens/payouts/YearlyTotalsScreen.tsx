import { useState, type ReactNode } from 'react';
import { AmountHeading } from '@/components/billing/AmountHeading';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { RadioChips } from '@/components/primitives/Choices';
import { FactLine } from '@/components/primitives/Fact';
import { useFeedback } from '@/components/primitives/Feedback';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { Text } from '@/components/primitives/Text';
import { formatCount } from '@/helpers/format/money';
import { joinFacts } from '@/helpers/wording/job';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import { saveYearlyTotals, useYearlyTotals } from '@/hooks/taxDetails';
import type { YearlyTotal } from '@/types/taxDetails';
import { FileRow } from '../files/FileRow';

function TotalCard({ total }: { total: YearlyTotal }): ReactNode {
  const { companyName, radiologistName, w9 } = total;
  return (
    <Card gap="xs" testID="yearly total">
      <AmountHeading
        cents={total.totalCents}
        standing={
          w9 ? { label: 'W-9 on file', tone: 'accent' } : { label: 'No W-9', tone: 'warning' }
        }
      />
      <Text weight={600}>
        {joinFacts(companyName || radiologistName, formatCount(total.payoutCount, 'payout'))}
      </Text>
      {companyName !== '' && <FactLine icon="user" text={radiologistName} />}
      <FactLine icon="mail" text={total.email ?? 'Account deleted'} />
      {w9 && <FileRow file={w9} title="Form W-9" />}
    </Card>
  );
}

export default function YearlyTotalsScreen(): ReactNode {
  const go = useGo();
  const { report } = useFeedback();
  const thisYear = Number(useToday().slice(0, 4));
  const [year, setYear] = useState(thisYear);
  const years = [3, 2, 1, 0].map((ago) => String(thisYear - ago));
  return (
    <ListScreen
      title="Yearly totals"
      onBack={go.back}
      actions={
        <Button
          kind="secondary"
          icon="download"
          label="CSV"
          spokenLabel="Download CSV"
          onPress={async () => report(await saveYearlyTotals(year), 'Your file is ready')}
          needsConnection
        />
      }
      toolbar={
        <RadioChips
          label="Year"
          options={Object.fromEntries(years.map((one) => [one, one]))}
          value={String(year)}
          onChange={(chosen) => setYear(Number(chosen))}
        />
      }
      list={useYearlyTotals({ query: { year } })}
      lead={
        <Text variant="small" color="muted">
          For your accountant, by the date of each deposit. No tax form is filed for you.
        </Text>
      }
      empty={
        <EmptyState
          icon="dollar-sign"
          title={`Nothing was paid in ${year}`}
          message="A payout counts once it is in a bank file."
        />
      }
      renderItem={(total) => <TotalCard total={total} />}
    />
  );
}
