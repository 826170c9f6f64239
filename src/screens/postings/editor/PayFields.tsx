import { useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { RadioChips } from '@/components/primitives/Choices';
import { Stack } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { hasPriceList, kindsOffered } from '@/helpers/rules/payForm';
import { withPricing, type Pricing } from '@/helpers/rules/postingFormChanges';
import { modalities, type JobType, type RateKind } from '@/types/vocabulary';
import { changeForm, useFormValues, usePostingForm } from './formAccess';
import { lockedHint, RateField } from './RateField';
import { RateRows } from './RateRows';

interface Props {
  isLocked: boolean;
  onChangeType: (type: JobType) => void;
}

const pricings: Record<Pricing, string> = {
  one: 'One price',
  byModality: 'By modality',
  wrvu: 'Per wRVU',
};
const usualModalities: RateKind[] = ['xray', 'ultrasound', 'ct', 'mri'];

/** The kinds that have held text, so that clearing a field does not take it away from under the cursor. */
function useKindsInUse(): RateKind[] {
  const values = useFormValues();
  const [used, setUsed] = useState<RateKind[]>([]);
  const offered = kindsOffered(values);
  const fresh = offered.filter((kind) => values[`${kind}Rate`] !== '' && !used.includes(kind));
  if (fresh.length > 0) setUsed([...used, ...fresh]);
  return offered.filter((kind) => used.includes(kind));
}

function PriceList({ isLocked }: { isLocked: boolean }): ReactNode {
  const inUse = useKindsInUse();
  const [showsAll, setShowsAll] = useState(false);
  const all = [...new Set<RateKind>([...usualModalities, ...modalities, 'stat'])];
  const kinds = all.filter(
    (kind) =>
      inUse.includes(kind) ||
      (!isLocked && (showsAll || kind === 'stat' || usualModalities.includes(kind))),
  );
  return (
    <Card gap="sm">
      <RateRows heading="Per read" kinds={kinds} isLocked={isLocked} />
      <Text variant="small" color="muted">
        {isLocked ? lockedHint : 'Leave blank what the job does not include.'}
      </Text>
      {!isLocked && kinds.length < all.length && (
        <Button kind="link" icon="plus" label="Add a modality" onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}

/** Folded away until they are wanted. */
function OtherRates({ isLocked }: { isLocked: boolean }): ReactNode {
  const offered = kindsOffered(useFormValues());
  const inUse = useKindsInUse();
  const [isWanted, setIsWanted] = useState(false);
  const kinds = isLocked ? inUse : offered;
  if (kinds.length === 0) return null;
  if (!isWanted && inUse.length === 0) {
    const label = kinds.includes('stat') ? 'STAT, on top' : 'Weekend, holiday and call rates';
    return <Button kind="link" icon="plus" label={label} onPress={() => setIsWanted(true)} />;
  }
  return (
    <Card gap="sm">
      <RateRows heading="Other rates" kinds={kinds} isLocked={isLocked} />
    </Card>
  );
}

export function PayFields(props: Props): ReactNode {
  const { isLocked } = props;
  const form = usePostingForm();
  const values = useFormValues();
  const isList = hasPriceList(values);
  return (
    <>
      {values.type === 'perRead' && (
        <RadioChips
          label="Kind of price"
          options={pricings}
          value={isList ? 'byModality' : values.rateUnit === 'wrvu' ? 'wrvu' : 'one'}
          onChange={(pricing) => changeForm(form, (current) => withPricing(current, pricing))}
          isDisabled={isLocked}
        />
      )}
      {isList ? (
        <PriceList isLocked={isLocked} />
      ) : (
        <Stack gap="sm">
          <RateField {...props} />
          <OtherRates isLocked={isLocked} />
        </Stack>
      )}
    </>
  );
}
