import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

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
