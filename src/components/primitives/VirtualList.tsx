import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

export interface VirtualListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'refreshing'
  | 'onRefresh'
  | 'onEndReached'
  | 'onEndReachedThreshold'
  | 'keyboardShouldPersistTaps'
  | 'tabIndex'
> {
  data: Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (cell: { item: Item }) => ReactElement;
  ListHeaderComponent: ReactElement;
  ListEmptyComponent: ReactElement;
  ListFooterComponent: ReactElement;
}

const keepsTopInView = { disabled: true };

/** A list that draws only what is near the screen. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return <FlashList {...props} maintainVisibleContentPosition={keepsTopInView} />;
}
