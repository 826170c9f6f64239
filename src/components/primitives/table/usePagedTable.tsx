import { use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { formatCount } from '@/helpers/format/money';
import { sortRows } from '@/helpers/rules/sortRows';
import type { RemoteList } from '@/types/remote';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { OnlineContext } from '../OnlineContext';
import { useDeskRoom } from '../ScreenFrame';
import { columnsThatFit, type Sort, type TableSpec } from './columns';
import { Table } from './Table';

/** A list of up to this many rows is fetched whole without being asked. */
const rowsFetchedUnasked = 500;
const maxRowsFetched = 5000;
const rowsDrawnAtFirst = 40;
const rowsDrawnNext = 100;

interface PagedTable {
  /** Null while the list has no rows. */
  view: ReactNode;
  showMore: () => void;
}

/**
 * A paged list as a table, or null where there is no room for one. It is sorted and added up only
 * once every page is here, and says so until then.
 */
export function usePagedTable<Item extends { id: string }>(
  label: string,
  list: RemoteList<Item>,
  { columns: allColumns, onOpen }: Partial<TableSpec<Item>> = {},
): PagedTable | null {
  const room = useDeskRoom();
  const isOnline = use(OnlineContext);
  const columns = useMemo(() => allColumns && columnsThatFit(allColumns, room), [allColumns, room]);
  const [sort, setSort] = useState<Sort | null>(null);
  const [wanted, setWanted] = useState(rowsFetchedUnasked);
  const [drawn, setDrawn] = useState(rowsDrawnAtFirst);

  const { data, hasMore } = list;
  const sortBy = columns?.find(({ heading }) => heading === sort?.heading)?.sortBy;
  const rows = useMemo(
    () =>
      data && sort && sortBy && !hasMore ? sortRows(data, sortBy, sort.direction) : (data ?? []),
    [data, sort, sortBy, hasMore],
  );

  const canFetch = isOnline && !list.failure;
  const isFetching = !!columns && hasMore && canFetch && rows.length < wanted;
  useEffect(() => {
    if (isFetching) list.loadMore();
  }, [isFetching, list]);

  if (!columns) return null;

  function showMore(): void {
    if (drawn < rows.length) setDrawn(drawn + rowsDrawnNext);
    else if (canFetch) list.loadMore();
  }

  function sortAll(next: Sort | null): void {
    setSort(next);
    setWanted(maxRowsFetched);
  }

  function whyPartial(): string | null {
    // Unasked, the wait is too short to be worth moving the table for.
    if (isFetching)
      return wanted === maxRowsFetched
        ? 'Loading every row, to sort and add up the whole list.'
        : null;
    const cause =
      rows.length >= maxRowsFetched
        ? `This list has more than ${formatCount(maxRowsFetched, 'row')}`
        : `Only the first ${formatCount(rows.length, 'row')} of this list are loaded`;
    return `${cause}, so it is not sorted or added up.`;
  }

  const view =
    rows.length > 0 ? (
      <>
        <Notice message={hasMore && whyPartial()}>
          {canFetch && wanted < maxRowsFetched && (
            <Button kind="link" label="Load every row" onPress={() => setWanted(maxRowsFetched)} />
          )}
        </Notice>
        <Table
          label={label}
          columns={columns}
          onOpen={onOpen}
          rows={rows.slice(0, drawn)}
          all={hasMore ? null : rows}
          sort={hasMore ? null : sort}
          onSort={sortAll}
        />
        {(drawn < rows.length || (hasMore && canFetch)) && (
          <Button kind="link" label="Show more rows" onPress={showMore} />
        )}
      </>
    ) : null;
  return { view, showMore };
}
