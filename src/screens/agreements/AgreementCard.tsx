import type { ReactNode } from 'react';
import { AgreementHeading } from '@/components/agreements/AgreementHeading';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Row } from '@/components/primitives/Stack';
import { awaitsSignatureOf, hasTimesheet } from '@/helpers/rules/agreements';
import { useToday } from '@/hooks/account';
import { useSide } from '@/hooks/agreements';
import { useGo } from '@/hooks/navigation';
import type { AgreementSummary } from '@/types/agreements';

export function AgreementCard({ agreement }: { agreement: AgreementSummary }): ReactNode {
  const go = useGo();
  const side = useSide();
  const { id, title } = agreement;
  const isToSign = awaitsSignatureOf(agreement, side);
  const label = isToSign ? 'Read and sign' : 'Agreement';
  return (
    <Card testID="agreement">
      <AgreementHeading agreement={agreement} reader={side} today={useToday()} />
      <Row wraps>
        <Button
          grows
          kind={isToSign ? 'primary' : 'secondary'}
          label={label}
          spokenLabel={`${label}: ${title}`}
          onPress={() => go.to('Agreement', { id })}
        />
        {hasTimesheet(agreement) && (
          <Button
            grows
            kind="secondary"
            label="Timesheet"
            spokenLabel={`Timesheet: ${title}`}
            onPress={() => go.to('Timesheet', { id })}
          />
        )}
      </Row>
    </Card>
  );
}
