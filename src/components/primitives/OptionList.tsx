import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { minTarget, radius, space } from '../theme/tokens';
import { entriesOf, type Options } from './Choices';
import { Icon } from './Icon';
import { radioGroup, radioTabIndex } from './radioKeys';
import { Stack } from './Stack';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  options: Options<Value>;
  chosen: readonly Value[];
  allowsSeveral?: boolean;
  onPick: (value: Value) => void;
}

const searchFrom = 15;

/** The rows to choose from in a sheet. A long list can be searched by label or by code. */
export function OptionList<Value extends string>({
  label,
  options,
  chosen,
  allowsSeveral,
  onPick,
}: Props<Value>): ReactNode {
  const [search, setSearch] = useState('');
  const all = entriesOf(options);
  const wanted = search.trim().toLowerCase();
  const shown = all.filter(
    ([value, text]) => value.toLowerCase() === wanted || text.toLowerCase().includes(wanted),
  );
  const values = shown.map(([value]) => value);
  const group = allowsSeveral
    ? ({ role: 'group', 'aria-label': label } as const)
    : radioGroup(label, { arrowsChoose: false });
  return (
    <>
      {all.length >= searchFrom && (
        <TextField
          label="Search"
          value={search}
          onChange={setSearch}
          inputMode="search"
          autoCorrect={false}
        />
      )}
      {shown.length === 0 && <Text color="muted">Nothing matches “{search}”.</Text>}
      <Stack gap="none" {...group}>
        {shown.map(([value, text]) => {
          const isChosen = chosen.includes(value);
          return (
            <Touchable
              key={value}
              role={allowsSeveral ? 'checkbox' : 'radio'}
              tabIndex={allowsSeveral ? undefined : radioTabIndex(value, values, chosen[0])}
              aria-label={text}
              aria-checked={isChosen}
              onPress={() => onPick(value)}
              style={styles.option}
            >
              <Text color={isChosen ? 'accent' : 'text'} weight={isChosen ? 600 : 400}>
                {text}
              </Text>
              {isChosen && <Icon name="check" color="accent" />}
            </Touchable>
          );
        })}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    // Keeps the focus ring clear of the text.
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.badge,
  },
});
