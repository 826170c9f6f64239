import type { ReactNode } from 'react';
import type { PricedWork } from '@/helpers/rules/estimate';
import { payFacts } from '@/helpers/wording/jobFacts';
import type { NamedPay } from '@/helpers/wording/pay';
import { Card } from '../primitives/Card';
import { Text } from '../primitives/Text';
import { Rate } from './Rate';

/** What the radiologist is paid, that nothing comes out of it, and when it arrives. */
export function PayCard({ work }: { work: PricedWork & NamedPay }): ReactNode {
  const { text, detail } = payFacts(work);
  return (
    <Card isTinted gap="xs">
      <Rate pay={work} />
      <Text>{text}</Text>
      <Text variant="small" color="muted">
        {detail}
      </Text>
    </Card>
  );
}
