import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { VirtualListProps } from './VirtualList';

/** FlashList reuses cells out of the page's order, which Tab and screen readers follow. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return <FlatList {...props} initialNumToRender={5} maxToRenderPerBatch={3} windowSize={7} />;
}
