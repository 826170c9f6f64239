import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { formatMoney, formatRate } from '@/helpers/format/money';
import { feeLineCents, feePercent } from '@/helpers/rules/fees';
import mark from '../../../assets/mark.png';
import { Card, Divider } from '../primitives/Card';
import { Fact } from '../primitives/Fact';
import { Icon } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { minTarget, radius } from '../theme/tokens';
import { useColors, useIsWide } from '../theme/useTheme';

const exampleCents = 40_000;

const markSize = { width: minTarget, height: minTarget };

function Mark(): ReactNode {
  const { accent, onAccent } = useColors();
  return (
    <View aria-hidden style={{ backgroundColor: accent, borderRadius: radius.control }}>
      <Image source={mark} alt="" tintColor={onAccent} style={markSize} />
    </View>
  );
}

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
      <Row gap="md">
        <Mark />
        <Text color="muted">
          Locum, part-time, per-read and permanent work, with no agency in between.
        </Text>
      </Row>
      <Card isTinted>
        <Row gap={isWide ? 'lg' : 'sm'}>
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
