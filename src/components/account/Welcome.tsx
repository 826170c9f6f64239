import type { ReactNode } from 'react';
import { formatMoney, formatRate } from '@/helpers/format/money';
import { feeLineCents, feePercent } from '@/helpers/rules/fees';
import { Card, Divider } from '../primitives/Card';
import { Fact } from '../primitives/Fact';
import { Icon } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useIsWide } from '../theme/useTheme';

const exampleCents = 40_000;

function Side({ label }: { label: string }): ReactNode {
  return (
    <Stack gap="none" grows>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant={useIsWide() ? 'rate' : 'heading'} weight={700}>
        {formatRate(exampleCents, 'hour')}
      </Text>
    </Stack>
  );
}

/** What the product is, for someone who has not signed in. A phone keeps it short, to fit the form. */
export function Welcome(): ReactNode {
  const isWide = useIsWide();
  return (
    <Stack gap={isWide ? 'xl' : 'lg'}>
      <Text variant={isWide ? 'heading' : 'body'} weight={400} color="muted">
        Locum, part-time, per-read and permanent work, with no agency in between.
      </Text>
      <Card isTinted>
        <Row gap="lg">
          <Side label="A facility posts" />
          <Icon name="arrow-right" size={20} color="accent" />
          <Side label="The radiologist gets" />
        </Row>
        <Text variant="small" color="muted">
          The facility pays a flat {feePercent}% on top, here{' '}
          {formatMoney(feeLineCents(exampleCents))} an hour, and sees it before sending an offer.
        </Text>
      </Card>
      {isWide && (
        <Card gap="lg">
          <Fact
            icon="shield"
            text="Verified once"
            detail="ID, NPI, exclusion list, licences and certificates go with every application."
          />
          <Divider />
          <Fact
            icon="edit-3"
            text="From posting to signature"
            detail="Talk, agree and sign in one place, with no exclusivity and no minimum."
          />
          <Divider />
          <Fact
            icon="dollar-sign"
            text="Billed on confirmed work"
            detail="One invoice a month for the facility, and direct deposit for the radiologist."
          />
        </Card>
      )}
    </Stack>
  );
}
