import { memo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/primitives/Button';
import { Chip } from '@/components/primitives/Chip';
import { Row } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { space } from '@/components/theme/tokens';
import { useIsWide } from '@/components/theme/useTheme';
import {
  formatDatesFilter,
  formatRateFilter,
  formatStateFilter,
  formatTypeFilter,
} from '@/helpers/format/feedFilters';
import { filtersAsText } from '@/helpers/rules/feedFilters';
import { joinFacts } from '@/helpers/wording/job';
import { useToday } from '@/hooks/account';
import type { FeedFilters } from '@/types/feed';
import { StateFilter, TypeFilter } from './ChoiceFilters';
import { DatesFilter } from './DatesFilter';
import type { FilterProps } from './FilterSheet';
import { RateFilter } from './RateFilter';

const sheets = {
  Type: { Sheet: TypeFilter, format: formatTypeFilter },
  State: { Sheet: StateFilter, format: formatStateFilter },
  'Minimum rate': { Sheet: RateFilter, format: formatRateFilter },
  Dates: { Sheet: DatesFilter, format: formatDatesFilter },
};
type Title = keyof typeof sheets;

/** Memoised, so that a page of jobs arriving does not draw it again. */
export const FilterBar = memo(function FilterBar({ filters, onChange }: FilterProps): ReactNode {
  const today = useToday();
  const isWide = useIsWide();
  const [opened, setOpened] = useState<Title>();
  const update = (changes: FeedFilters): void => onChange({ ...filters, ...changes });

  function chipFor(title: Title): ReactNode {
    const chosen = sheets[title].format(filters, today);
    return (
      <Chip
        label={chosen ?? title}
        spokenLabel={chosen && `${title}: ${chosen}`}
        isChosen={chosen !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setOpened(title)}
      />
    );
  }

  const inForce = joinFacts(
    ...Object.values(sheets).map(({ format }) => format(filters, today)),
    filters.remote && 'Remote',
  );
  const clearAll = filtersAsText(filters) !== '' && (
    <Button kind="link" label="Clear all" onPress={() => onChange({})} />
  );
  const chips = (
    <Row role="group" aria-label="Filters" wraps={isWide} style={!isWide && styles.chips}>
      {chipFor('Type')}
      {chipFor('State')}
      {chipFor('Minimum rate')}
      <Chip
        role="checkbox"
        label="Remote"
        isChosen={filters.remote}
        onPress={() => update({ remote: !filters.remote })}
      />
      {chipFor('Dates')}
      {isWide && clearAll}
    </Row>
  );
  const Opened = opened && sheets[opened].Sheet;

  return (
    <>
      {isWide ? (
        chips
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.toEdges}>
          {chips}
        </ScrollView>
      )}
      {/* A phone shows only the first few chips. */}
      {!isWide && clearAll && (
        <Row spreads style={styles.inForce} testID="filters in force">
          <Text variant="small" color="muted" grows>
            Filtered by {inForce}
          </Text>
          {clearAll}
        </Row>
      )}
      {Opened && (
        <Opened
          title={opened}
          filters={filters}
          update={update}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -space.lg, flexGrow: 0 },
  inForce: { marginTop: -space.xs, marginBottom: -space.sm },
  chips: { paddingHorizontal: space.lg },
});
