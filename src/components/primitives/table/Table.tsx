import { memo, type ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { styleFor } from '../../theme/styleFor';
import { minTarget, radius, space } from '../../theme/tokens';
import { makeStyles } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { PlainView } from '../Plain';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Cell, CellLook } from './Cell';
import { nextSort, type Column, type Sort, type TableSpec } from './columns';

interface Sorting {
  sort?: Sort | null;
  onSort?: (sort: Sort | null) => void;
}

interface Props<Item> extends TableSpec<Item>, Sorting {
  label: string;
  /** The rows to draw, in order. */
  rows: Item[];
  /** Every row of the list, for the totals. Null until all are known. */
  all: Item[] | null;
}

const widthOf = styleFor((width: number) => ({ flexGrow: width, flexShrink: 1, flexBasis: width }));
const arrows = { ascending: 'arrow-up', descending: 'arrow-down' } as const;

function Heading<Item>({
  column,
  sort = null,
  onSort,
}: Sorting & { column: Column<Item> }): ReactNode {
  const styles = useStyles();
  const direction = sort?.heading === column.heading ? sort.direction : undefined;
  const style = [styles.heading, column.isNumeric && styles.numberHeading];
  const label = (
    <Text variant="small" weight={600} color={direction ? 'accent' : 'muted'}>
      {column.heading}
    </Text>
  );
  return (
    <PlainView
      role="columnheader"
      aria-sort={direction}
      style={[styles.column, widthOf(column.width)]}
    >
      {column.sortBy && onSort ? (
        <Touchable style={style} onPress={() => onSort(nextSort(sort, column))}>
          {label}
          <Icon
            name={direction ? arrows[direction] : 'chevron-down'}
            size={13}
            color={direction ? 'accent' : 'inputEdge'}
          />
        </Touchable>
      ) : (
        <PlainView style={style}>{label}</PlainView>
      )}
    </PlainView>
  );
}

interface CellsProps<Item> {
  columns: Column<Item>[];
  contentOf: (column: Column<Item>) => ReactNode;
  onOpen?: () => void;
  isTotal?: boolean;
}

function Cells<Item>({ columns, contentOf, onOpen, isTotal = false }: CellsProps<Item>): ReactNode {
  const styles = useStyles();
  return columns.map((column, at) => {
    const { heading, width, isNumeric = false } = column;
    const given = contentOf(column);
    const content =
      typeof given === 'string' || typeof given === 'number' ? (
        <Cell text={given.toLocaleString('en-US')} />
      ) : (
        given
      );
    return (
      <PlainView
        key={heading}
        role={at === 0 ? 'rowheader' : 'cell'}
        style={[styles.column, styles.cell, isNumeric && styles.numberCell, widthOf(width)]}
      >
        <CellLook value={{ isStrong: isTotal || at === 0, isNumeric }}>
          {at === 0 && onOpen ? (
            <Touchable role="link" style={styles.link} onPress={onOpen}>
              {content}
            </Touchable>
          ) : (
            content
          )}
        </CellLook>
      </PlainView>
    );
  });
}

function ItemRow<Item>({ item, columns, onOpen }: TableSpec<Item> & { item: Item }): ReactNode {
  const styles = useStyles();
  const open = onOpen && (() => onOpen(item));
  const row = {
    role: 'row' as const,
    style: [styles.row, styles.ruled],
    children: <Cells columns={columns} contentOf={({ cell }) => cell(item)} onOpen={open} />,
  };
  // The row is for the pointer. The keyboard and screen readers have its link.
  return open ? (
    <Touchable {...row} accessible={false} tabIndex={-1} onPress={open} />
  ) : (
    <PlainView {...row} />
  );
}

const KeptRow = memo(ItemRow) as typeof ItemRow;

/** Rows under headings, with their totals. For a paged list, give `ListScreen` a `table` instead. */
export function Table<Item extends { id: string }>({
  label,
  columns,
  rows,
  all,
  onOpen,
  ...sorting
}: Props<Item>): ReactNode {
  const styles = useStyles();
  return (
    <PlainView role="table" aria-label={label} style={styles.table}>
      <PlainView role="row" style={[styles.row, styles.headings]}>
        {columns.map((column) => (
          <Heading key={column.heading} column={column} {...sorting} />
        ))}
      </PlainView>
      {rows.map((item) => (
        <KeptRow key={item.id} item={item} columns={columns} onOpen={onOpen} />
      ))}
      {all && columns.some(({ total }) => total) && (
        <PlainView role="row" testID="totals" style={[styles.row, styles.ruled, styles.totals]}>
          <Cells
            isTotal
            columns={columns}
            contentOf={(column) => column.total?.(all) ?? (column === columns[0] && 'Total')}
          />
        </PlainView>
      )}
    </PlainView>
  );
}

const onTheWeb = (style: object): ViewStyle => (Platform.OS === 'web' ? style : {});
const innerCorner = radius.card - 1;

const useStyles = makeStyles((colors) => ({
  table: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', paddingHorizontal: space.sm },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
  headings: {
    ...onTheWeb({ position: 'sticky', top: 0, zIndex: 1 }),
    // Lies over the first row's rule, and takes its place once that has scrolled away.
    marginBottom: -1,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    borderTopLeftRadius: innerCorner,
    borderTopRightRadius: innerCorner,
    backgroundColor: colors.surface,
  },
  totals: {
    ...onTheWeb({ position: 'sticky', bottom: 0 }),
    borderBottomLeftRadius: innerCorner,
    borderBottomRightRadius: innerCorner,
    backgroundColor: colors.mutedTint,
  },
  column: { paddingHorizontal: space.sm },
  heading: { minHeight: minTarget, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  numberHeading: { flexDirection: 'row-reverse' },
  cell: {
    minHeight: minTarget,
    justifyContent: 'center',
    alignItems: 'flex-start',
    gap: space.xs,
    paddingVertical: space.sm,
  },
  numberCell: { alignItems: 'flex-end' },
  link: {
    minHeight: minTarget,
    marginVertical: -space.xs,
    paddingVertical: space.xs,
    alignSelf: 'stretch',
    justifyContent: 'center',
  },
}));
