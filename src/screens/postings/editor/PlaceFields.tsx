import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Bound } from '@/components/primitives/Bound';
import { ChoiceField } from '@/components/primitives/Choices';
import { SelectField } from '@/components/primitives/Select';
import { Row } from '@/components/primitives/Stack';
import { TextField } from '@/components/primitives/TextField';
import { space } from '@/components/theme/tokens';
import { workModeLabels } from '@/helpers/format/labels';
import { stateNames } from '@/helpers/format/stateNames';
import { withPlace } from '@/helpers/rules/postingFormChanges';
import { useFacilityFacts } from '@/hooks/postingDrafts';
import { changeForm, usePostingForm } from './formAccess';
import { lockedHint } from './RateField';

/** One row on a desk, two on a phone. */
export function PlaceFields({ isLocked }: { isLocked: boolean }): ReactNode {
  const form = usePostingForm();
  const { control } = form;
  const sites = useFacilityFacts({}).data?.sites ?? [];
  const workMode = useWatch({ control, name: 'workMode' });
  return (
    <Row wraps align="flex-start" style={styles.rows}>
      <Bound control={control} name="workMode">
        {(field) => <ChoiceField {...field} label="Where" options={workModeLabels} />}
      </Bound>
      <Row wraps align="flex-start" style={styles.place}>
        {workMode !== 'remote' && (
          <Bound control={control} name="city">
            {(field) => (
              <TextField
                {...field}
                onChange={(city) =>
                  changeForm(form, (values) => withPlace(values, { city }, sites))
                }
                label="City"
                autoCapitalize="words"
                style={styles.half}
              />
            )}
          </Bound>
        )}
        <Bound control={control} name="state">
          {(field) => (
            <SelectField
              {...field}
              onChange={(state) =>
                changeForm(form, (values) => withPlace(values, { state }, sites))
              }
              label="State"
              options={stateNames}
              isDisabled={isLocked}
              hint={
                isLocked ? lockedHint : workMode === 'onSite' ? null : 'Where the patients are.'
              }
              style={styles.half}
            />
          )}
        </Bound>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  rows: { rowGap: space.lg },
  // Yoga ignores the basis of a row's only child that both grows and shrinks, and never wraps it.
  place: { flexGrow: 1, flexBasis: 280, maxWidth: '100%' },
  half: { flex: 1 },
});
