import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '@/components/primitives/Button';
import { Stack } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { detailFields, summariseDetails } from '@/helpers/wording/postingFields';
import { DetailFields } from './DetailFields';
import { useFormValues, usePostingForm } from './formAccess';

/** Whatever is folded away still gets published, so it is named. */
function FoldedSummary(): ReactNode {
  const summary = summariseDetails(useFormValues());
  return (
    summary !== '' && (
      <Text variant="small" color="muted">
        Included: {summary}
      </Text>
    )
  );
}

/** Stays open once opened, and opens by itself to show an error. */
export function MoreDetails(): ReactNode {
  const { errors } = useFormState({ control: usePostingForm().control });
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && detailFields.some((field) => errors[field])) setIsOpen(true);
  return isOpen ? (
    <DetailFields />
  ) : (
    <Stack gap="none">
      <Button
        kind="link"
        icon="plus"
        label="Description, file or link, and more details"
        onPress={() => setIsOpen(true)}
      />
      <FoldedSummary />
    </Stack>
  );
}
