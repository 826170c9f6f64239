import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { TypePicker } from '@/components/jobs/TypePicker';
import { Bound } from '@/components/primitives/Bound';
import { MultiChoiceField } from '@/components/primitives/Choices';
import { TextField } from '@/components/primitives/TextField';
import { useIsWide } from '@/components/theme/useTheme';
import { modalityLabels, subspecialtyLabels } from '@/helpers/format/labels';
import { suggestedTitle } from '@/helpers/format/postingTitle';
import { hasPriceList } from '@/helpers/rules/payForm';
import { withType } from '@/helpers/rules/postingFormChanges';
import type { PostingForm } from '@/types/postingDrafts';
import type { JobType } from '@/types/vocabulary';
import { DateFields } from './DateFields';
import { changeForm, usePostingForm } from './formAccess';
import { PayFields } from './PayFields';
import { PlaceFields } from './PlaceFields';
import { lockedHint } from './RateField';
import { FurtherStates, SiteChips } from './SiteFields';

/** Type, rate, dates, subspecialties, modalities and place, then the title that they suggest. */
export function MainFields({ isLocked }: { isLocked: boolean }): ReactNode {
  const form = usePostingForm();
  const { control } = form;
  const isWide = useIsWide();
  const [type, rateUnit, isByModality, schedule, subspecialties, modalities] = useWatch({
    control,
    name: ['type', 'rateUnit', 'isByModality', 'schedule', 'subspecialties', 'modalities'],
  });
  const suggestion = suggestedTitle({ type, subspecialties, schedule });
  const sharesOnePrice = rateUnit === 'read' && modalities.length > 1;
  const locksModalities = isLocked && type === 'perRead';
  const earlier = useRef<Partial<Record<JobType, PostingForm>>>({});

  function changeType(next: JobType): void {
    earlier.current[type] = { ...form.getValues() };
    changeForm(form, (values) => withType(values, next, earlier.current[next]));
  }

  return (
    <>
      <TypePicker value={type} onChange={changeType} isDisabled={isLocked} />
      <PayFields isLocked={isLocked} onChangeType={changeType} />
      <DateFields isLocked={isLocked} />
      <Bound control={control} name="subspecialties">
        {(field) => (
          <MultiChoiceField
            {...field}
            label="Subspecialties"
            options={subspecialtyLabels}
            shownAtFirst={isWide ? 10 : 6}
          />
        )}
      </Bound>
      {!hasPriceList({ isByModality, rateUnit }) && (
        <Bound control={control} name="modalities">
          {(field) => (
            <MultiChoiceField
              {...field}
              label="Modalities"
              options={modalityLabels}
              shownAtFirst={5}
              isDisabled={locksModalities}
              hint={
                locksModalities
                  ? lockedHint
                  : sharesOnePrice
                    ? 'Each of these pays the same per read.'
                    : null
              }
            />
          )}
        </Bound>
      )}
      <SiteChips isLocked={isLocked} />
      <PlaceFields isLocked={isLocked} />
      <FurtherStates isLocked={isLocked} />
      <Bound control={control} name="title">
        {(field) => (
          <TextField
            {...field}
            label="Title"
            value={field.value ?? suggestion}
            placeholder={suggestion}
          />
        )}
      </Bound>
    </>
  );
}
