import { useState, type ReactNode } from 'react';
import type { DateOrder, TableFile } from '@/types/tables';
import { Button } from '../primitives/Button';
import { ChoiceField } from '../primitives/Choices';
import { ListRow } from '../primitives/ListRow';
import { OptionList } from '../primitives/OptionList';
import { Sheet } from '../primitives/Sheet';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

interface Props<Role extends string> {
  file: TableFile<Role>;
  roleLabels: Record<Role, string>;
  onClose: () => void;
}

const dateOrders: Record<DateOrder, string> = { monthFirst: 'April 5', dayFirst: 'May 4' };
const unused = 'Not used';

/** What each column was taken for, to be corrected. */
export function ColumnsSheet<Role extends string>({
  file,
  roleLabels,
  onClose,
}: Props<Role>): ReactNode {
  const [index, setIndex] = useState<number>();
  const { columns = [], dateOrder } = file.result ?? {};
  const edited = columns.find((column) => column.index === index);
  return (
    <Sheet
      title={edited ? `Column ${edited.letter} holds` : 'Columns'}
      onClose={edited ? () => setIndex(undefined) : onClose}
      footer={
        !edited && <Button label="Done" onPress={onClose} isBusy={file.progress !== undefined} />
      }
    >
      {edited ? (
        <OptionList<string>
          label="What it holds"
          options={{ unused, ...roleLabels }}
          chosen={[edited.role ?? 'unused']}
          onPick={(role) => {
            file.setRole(edited.index, role === 'unused' ? null : (role as Role));
            setIndex(undefined);
          }}
        />
      ) : (
        <>
          {dateOrder && (
            <ChoiceField
              label="4/5 means"
              options={dateOrders}
              value={dateOrder}
              onChange={(order) => file.choose({ dateOrder: order })}
            />
          )}
          <Text variant="small" color="muted">
            {columns.length > 0
              ? 'A correction is remembered for files with the same headings.'
              : 'This layout has no columns to correct.'}
          </Text>
          <Stack gap="sm">
            {columns.map((column) => (
              <ListRow
                key={column.index}
                title={`${column.letter}: ${column.heading ?? column.example ?? 'Empty'}`}
                detail={column.role ? roleLabels[column.role] : unused}
                onPress={() => setIndex(column.index)}
              />
            ))}
          </Stack>
        </>
      )}
    </Sheet>
  );
}
