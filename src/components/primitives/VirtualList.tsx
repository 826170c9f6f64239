import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import type { VirtualListProps } from './VirtualList.types';

const keepsTopInView = { disabled: true };

/** A list that draws only what is near the screen. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return <FlashList {...props} maintainVisibleContentPosition={keepsTopInView} />;
}
