import type { ReactNode } from 'react';
import { toggled } from '@/components/primitives/Choices';
import { OptionList } from '@/components/primitives/OptionList';
import { Toggle } from '@/components/primitives/Toggle';
import { whereLicensed } from '@/helpers/format/feedFilters';
import { typeLabels } from '@/helpers/format/labels';
import { stateNames } from '@/helpers/format/stateNames';
import { FilterSheet, type FilterSheetProps } from './FilterSheet';

export function TypeFilter(props: FilterSheetProps): ReactNode {
  const { type = [] } = props.filters;
  return (
    <FilterSheet {...props} holds={['type']}>
      <OptionList
        allowsSeveral
        label={props.title}
        options={typeLabels}
        chosen={type}
        onPick={(picked) => props.update({ type: toggled(type, picked) })}
      />
    </FilterSheet>
  );
}

export function StateFilter(props: FilterSheetProps): ReactNode {
  const { state = [], licensed = false } = props.filters;
  return (
    <FilterSheet {...props} holds={['state', 'licensed']}>
      <Toggle
        label={whereLicensed}
        hint="Every state where your licence is verified and current, and any that you add below."
        value={licensed}
        onChange={(isOn) => props.update({ licensed: isOn })}
      />
      <OptionList
        allowsSeveral
        label={props.title}
        options={stateNames}
        chosen={state}
        onPick={(picked) => props.update({ state: toggled(state, picked) })}
      />
    </FilterSheet>
  );
}
