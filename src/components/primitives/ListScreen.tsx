import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { RemoteList } from '@/types/remote';
import { space } from '../theme/tokens';
import { useIsWide } from '../theme/useTheme';
import { Button } from './Button';
import { Notice } from './Notice';
import { ScreenFrame, usePageStyle, type HeaderProps } from './ScreenFrame';
import { usePull } from './ScrollArea';
import { Row, Stack } from './Stack';
import { Pending } from './States';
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
  /** Sets the items two abreast on a desk. */
  hasColumns?: boolean;
}

// The list's own columns would span the window, where these rows keep to the page's width.
function inRowsOf<Item>(size: number, items: Item[]): [Item, ...Item[]][] {
  return items.flatMap<[Item, ...Item[]]>((first, at) =>
    at % size === 0 ? [[first, ...items.slice(at + 1, at + size)]] : [],
  );
}

/** A paged list with its skeleton, empty state, failure and pull to refresh. */
export function ListScreen<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  toolbar,
  lead,
  hasColumns,
  ...frame
}: Props<Item>): ReactNode {
  const isGrid = useIsWide() && hasColumns === true;
  const width = isGrid ? 'double' : 'single';
  const page = usePageStyle(width);
  const rows = useMemo(() => inRowsOf(isGrid ? 2 : 1, list.data ?? []), [isGrid, list.data]);
  const pull = usePull(list.refresh);
  // While offline, the banner already says why the list may be stale.
  const staleBecause = list.data && list.failure?.status !== 'unreachable' && list.failure?.message;

  return (
    <ScreenFrame {...frame} width={width}>
      {toolbar && (
        <Stack gap="sm" style={[page, styles.item]}>
          {toolbar}
        </Stack>
      )}
      <VirtualList
        {...pull}
        data={rows}
        keyExtractor={([first]) => first.id}
        renderItem={({ item: [first, second] }) => (
          <Row gap="md" align="stretch" style={[page, styles.item]}>
            <View style={styles.cell}>{renderItem(first)}</View>
            {isGrid && <View style={styles.cell}>{second && renderItem(second)}</View>}
          </Row>
        )}
        onEndReached={list.loadMore}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        ListHeaderComponent={
          <Stack gap="md" style={[page, styles.top, (!!lead || !!staleBecause) && styles.item]}>
            <Notice tone="danger" message={staleBecause}>
              <Button kind="link" label="Try again" onPress={async () => await list.refresh()} />
            </Notice>
            {lead}
          </Stack>
        }
        ListEmptyComponent={
          <View style={page}>{list.data ? empty : <Pending remote={list} />}</View>
        }
        ListFooterComponent={
          <View style={styles.end}>
            {list.hasMore && !list.failure && <ActivityIndicator aria-label="Loading more" />}
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: space.xs },
  item: { paddingBottom: space.md },
  cell: { flex: 1 },
  end: { padding: space.lg },
});
