import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { RemoteList } from '@/types/remote';
import { space } from '../theme/tokens';
import { Button } from './Button';
import { Notice } from './Notice';
import { ScreenFrame, usePageStyle, type HeaderProps } from './ScreenFrame';
import { usePull } from './ScrollArea';
import { Stack } from './Stack';
import { Pending } from './States';

interface Props<Item> extends HeaderProps {
  list: RemoteList<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
  /** Stays in view above the list, such as filters. */
  toolbar?: ReactNode;
  /** Scrolls with the list, above its first item. */
  lead?: ReactNode;
  footer?: ReactNode;
}

const keepsTopInView = { disabled: true };

/** A paged list with its skeleton, empty state, failure and pull to refresh. */
export function ListScreen<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  toolbar,
  lead,
  ...frame
}: Props<Item>): ReactNode {
  const page = usePageStyle('single');
  const pull = usePull(list.refresh);
  // While offline, the banner already says why the list may be stale.
  const staleBecause = list.data && list.failure?.status !== 'unreachable' && list.failure?.message;

  return (
    <ScreenFrame {...frame}>
      {toolbar && (
        <Stack gap="sm" style={[page, styles.item]}>
          {toolbar}
        </Stack>
      )}
      <FlashList
        {...pull}
        data={list.data}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View style={[page, styles.item]}>{renderItem(item)}</View>}
        onEndReached={list.loadMore}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={keepsTopInView}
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
  end: { padding: space.lg },
});
