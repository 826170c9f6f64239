import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Bound } from '@/components/primitives/Bound';
import { Button } from '@/components/primitives/Button';
import { MultiChoiceField } from '@/components/primitives/Choices';
import { MultiSelectField } from '@/components/primitives/Select';
import { stateNames } from '@/helpers/format/stateNames';
import { withSite } from '@/helpers/rules/postingFormChanges';
import { useFacilityFacts } from '@/hooks/postingDrafts';
import { changeForm, usePostingForm } from './formAccess';
import { lockedHint } from './RateField';

/** The sites of earlier postings. A facility that has named none sees nothing. */
export function SiteChips({ isLocked }: { isLocked: boolean }): ReactNode {
  const form = usePostingForm();
  const [siteName, state] = useWatch({ control: form.control, name: ['siteName', 'state'] });
  const sites = (useFacilityFacts({}).data?.sites ?? []).filter(
    (site) => !isLocked || site.state === state,
  );

  function pick(names: string[]): void {
    const site = sites.find((one) => one.siteName === names.at(-1));
    changeForm(form, (values) => (site ? withSite(values, site) : { ...values, siteName: '' }));
  }

  return (
    sites.length > 0 && (
      <MultiChoiceField
        label="Earlier sites"
        options={Object.fromEntries(sites.map((site) => [site.siteName, site.siteName]))}
        value={[siteName.trim()]}
        onChange={pick}
        shownAtFirst={4}
      />
    )
  );
}

export function FurtherStates({ isLocked }: { isLocked: boolean }): ReactNode {
  const { control } = usePostingForm();
  const [workMode, state, others] = useWatch({
    control,
    name: ['workMode', 'state', 'otherStates'],
  });
  const [isWanted, setIsWanted] = useState(false);
  if (others.length > 0 && !isWanted) setIsWanted(true);
  if (workMode !== 'remote' || (isLocked && !isWanted)) return null;
  if (!isWanted)
    return (
      <Button
        kind="link"
        icon="plus"
        label="Patients in further states"
        onPress={() => setIsWanted(true)}
      />
    );
  const { [state]: _own, ...options } = stateNames;
  return (
    <Bound control={control} name="otherStates">
      {(field) => (
        <MultiSelectField
          {...field}
          value={field.value.filter((other) => other !== state)}
          label="Further states"
          options={options}
          hint={isLocked ? lockedHint : 'Radiologists need a licence in each.'}
        />
      )}
    </Bound>
  );
}
