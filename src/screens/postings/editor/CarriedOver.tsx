import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Row } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { summariseCarried } from '@/helpers/wording/postingFields';
import { useFacilityFacts } from '@/hooks/postingDrafts';
import { useFormValues, usePostingForm } from './formAccess';

/** Beside Publish: the answers that nobody gave this time, and that may be out of sight. */
export function CarriedOver(): ReactNode {
  const form = usePostingForm();
  const values = useFormValues();
  const last = useFacilityFacts({}).data?.facts;
  const summary = last && summariseCarried(values, last);
  if (!summary) return null;
  return (
    <Row spreads testID="carried over">
      <Text variant="small" color="muted" numberOfLines={2} grows>
        As last time: {summary}
      </Text>
      <Button
        kind="link"
        label="Change"
        spokenLabel="Change what was carried over"
        onPress={() => form.setFocus('workMode')}
      />
    </Row>
  );
}
