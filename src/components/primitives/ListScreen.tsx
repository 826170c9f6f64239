import { use, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { RemoteList } from '@/types/remote';
import { Unpinned } from '../theme/textSize';
import { space } from '../theme/tokens';
import { useIsWide } from '../theme/useTheme';
import { useBottomInset } from './bottomInset';
import { Button } from './Button';
import { Cue } from './Cue';
import { Notice } from './Notice';
import { OnlineContext } from './OnlineContext';
import { PlainView } from './Plain';
import { ScreenFrame, usePageStyle, type HeaderProps } from './ScreenFrame';
import { usePull } from './ScrollArea';
import { Row, Stack } from './Stack';
import { Pending } from './States';
import type { TableSpec } from './table/columns';
import { usePagedTable } from './table/usePagedTable';
import { VirtualList } from './VirtualList';

interface Props<Item> extends HeaderProps {
  list: RemoteList<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
  /** Stays in view above the list, such as filters. */
  toolbar?: ReactNode;
  /** Scrolls with the list, above its first item. */
  lead?: ReactNode;
  footer?: ReactNode;
  /** Rows that wait to join the top of the list. Showing them also goes there. */
  news?: { label: string | false; show(): void };
  /** Sets the items two abreast on a desk. */
  hasColumns?: boolean;
  /** Sets the items as a table on a desk that has room for it. */
  table?: TableSpec<Item>;
}

// The list's own columns would span the window, where these rows keep to the page's width.
function inRowsOf<Item>(size: number, items: Item[]): [Item, ...Item[]][] {
  return items.flatMap<[Item, ...Item[]]>((first, at) =>
    at % size === 0 ? [[first, ...items.slice(at + 1, at + size)]] : [],
  );
}

function keyOfRow([first]: [{ id: string }, ...unknown[]]): string {
  return first.id;
}

/** A paged list with its skeleton, empty state, failure and pull to refresh. */
export function ListScreen<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  toolbar,
  lead,
  hasColumns,
  news,
  table: spec,
  ...frame
}: Props<Item>): ReactNode {
  const isGrid = useIsWide() && hasColumns === true;
  const table = usePagedTable(frame.title, list, spec);
  const cards = table ? undefined : list.data;
  const width = table ? 'full' : isGrid ? 'double' : 'single';
  const page = usePageStyle(width);
  const rows = useMemo(() => inRowsOf(isGrid ? 2 : 1, cards ?? []), [isGrid, cards]);
  const renderRow = useCallback(
    ({ item: [first, second] }: { item: [Item, ...Item[]] }) => (
      <Row gap="md" align="stretch" style={[page, styles.item]}>
        {/* Lists reuse a cell for another record. The keys keep what was typed or opened from going too. */}
        <PlainView key={first.id} style={styles.cell}>
          {renderItem(first)}
        </PlainView>
        {isGrid && (
          <PlainView key={second?.id} style={styles.cell}>
            {second && renderItem(second)}
          </PlainView>
        )}
      </Row>
    ),
    [isGrid, page, renderItem],
  );
  const [returnsToTop, setReturnsToTop] = useState(0);
  const isOnline = use(OnlineContext);
  const inset = useBottomInset();
  const pull = usePull(list.refresh);
  // While offline, the banner already says why the list may be stale.
  const staleBecause = isOnline && list.data && list.failure?.message;

  return (
    <ScreenFrame {...frame} width={width}>
      {toolbar && (
        <Stack gap="sm" style={[page, styles.item]}>
          {toolbar}
        </Stack>
      )}
      <View style={styles.cell}>
        {news && (
          <Cue
            edge="top"
            label={isOnline && news.label}
            onPress={() => {
              news.show();
              setReturnsToTop(returnsToTop + 1);
            }}
          />
        )}
        <Unpinned>
          <VirtualList
            key={returnsToTop}
            {...pull}
            data={rows}
            keyExtractor={keyOfRow}
            renderItem={renderRow}
            onEndReached={table?.showMore ?? list.loadMore}
            onEndReachedThreshold={2}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            ListHeaderComponent={
              <Stack gap="md" style={[page, styles.top, (!!lead || !!staleBecause) && styles.item]}>
                <Notice tone="danger" message={staleBecause}>
                  <Button
                    kind="link"
                    label="Try again"
                    onPress={async () => await list.refresh()}
                  />
                </Notice>
                {lead}
                {table?.view}
              </Stack>
            }
            ListEmptyComponent={
              <PlainView style={page}>
                {list.data ? !table?.view && empty : <Pending remote={list} />}
              </PlainView>
            }
            ListFooterComponent={
              <PlainView style={[styles.end, !frame.footer && { marginBottom: inset }]}>
                {!table && list.hasMore && !list.failure && (
                  <ActivityIndicator aria-label="Loading more" />
                )}
              </PlainView>
            }
          />
        </Unpinned>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: space.xs },
  item: { paddingBottom: space.md },
  cell: { flex: 1 },
  end: { padding: space.lg },
});
