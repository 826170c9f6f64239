import type { ReactNode } from 'react';
import { formatMoment } from '@/helpers/format/dates';
import type { Agreement, Clause } from '@/types/agreements';
import { sides } from '@/types/vocabulary';
import { Card } from '../primitives/Card';
import { Fact } from '../primitives/Fact';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

export function Clauses({ clauses }: { clauses: Clause[] }): ReactNode {
  return (
    <Card gap="lg">
      {clauses.map(({ heading, text }) => (
        <Stack key={heading} gap="xs">
          <Text weight={600} level={3}>
            {heading}
          </Text>
          <Text selectable>{text}</Text>
        </Stack>
      ))}
    </Card>
  );
}

export function Signatures({ agreement }: { agreement: Agreement }): ReactNode {
  return (
    <Card>
      {sides.map((side) => {
        const signedAt = agreement[`${side}SignedAt`];
        return (
          <Fact
            key={side}
            icon={signedAt ? 'check-circle' : 'circle'}
            text={agreement[`${side}Name`]}
            detail={
              signedAt
                ? `Signed by ${agreement[`${side}Signature`]} on ${formatMoment(signedAt)}`
                : 'Not signed'
            }
          />
        );
      })}
    </Card>
  );
}
