import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Row } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { useIsLargeText } from '@/components/theme/textSize';
import { blankPostingForm } from '@/helpers/rules/postingForm';
import { summariseCarried } from '@/helpers/wording/postingFields';
import { useFacility } from '@/hooks/account';
import { useFacilityFacts } from '@/hooks/postingDrafts';
import { useFormValues, usePostingForm } from './formAccess';

/** Beside Publish: the answers that the form came with, which may be out of sight. */
export function CarriedOver(): ReactNode {
  const isLargeText = useIsLargeText();
  const form = usePostingForm();
  const facility = useFacility();
  const last = useFacilityFacts({}).data?.facts;
  const summary = summariseCarried(useFormValues());
  const isAsLast = last && summary === summariseCarried(blankPostingForm(facility, last));
  return (
    <Row spreads testID="carried over">
      <Text
        variant="small"
        color="muted"
        numberOfLines={isLargeText ? undefined : 2}
        ellipsizeMode="tail"
        grows
      >
        {isAsLast ? `As last time: ${summary}` : summary}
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
