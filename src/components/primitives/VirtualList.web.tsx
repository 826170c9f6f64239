import {
  defaultRangeExtractor,
  observeElementOffset,
  useVirtualizer,
  type Rect,
  type Virtualizer,
} from '@tanstack/react-virtual';
import {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type CSSProperties,
  type FocusEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Dimensions } from 'react-native';
import type { VirtualListProps } from './VirtualList.types';

const usualRowHeight = 220;
const rowsBeyondView = 6;
/** The header is measured as the first row, and is always drawn. */
const header = 0;

type List = Virtualizer<HTMLDivElement, HTMLDivElement>;

// Sizes come only from observers, since asking for one would lay the page out early. A screen that
// was left stays in the page with no size, and must come back as it was.

function watchView({ scrollElement }: List, report: (view: Rect) => void): () => void {
  const observer = new ResizeObserver(([entry]) => {
    if (entry?.contentRect.height) report(entry.contentRect);
  });
  if (scrollElement) observer.observe(scrollElement);
  return () => observer.disconnect();
}

function watchOffset(
  list: List,
  report: (offset: number, isScrolling: boolean) => void,
): (() => void) | undefined {
  return observeElementOffset(list, (offset, isScrolling) =>
    report(list.scrollElement?.clientHeight ? offset : (list.scrollOffset ?? 0), isScrolling),
  );
}

function heightOf(row: HTMLDivElement, entry: ResizeObserverEntry | undefined, list: List): number {
  return (
    entry?.contentRect.height || (list.measurementsCache[list.indexFromElement(row)]?.size ?? 0)
  );
}

interface RowProps<Item> {
  measure: List['measureElement'];
  index: number;
  /** Stands in for the rows above that are not drawn. */
  spaceAbove: number;
  item: Item;
  renderItem: (cell: { item: Item }) => ReactElement;
}

function MeasuredRow<Item>({
  measure,
  index,
  spaceAbove,
  item,
  renderItem,
}: RowProps<Item>): ReactNode {
  const content = useMemo(() => renderItem({ item }), [renderItem, item]);
  return (
    <div ref={measure} data-index={index} style={{ ...styles.column, marginTop: spaceAbove }}>
      {content}
    </div>
  );
}

/** Scrolling draws only the rows that are new. */
const Row = memo(MeasuredRow) as typeof MeasuredRow;

/**
 * FlashList reuses cells out of the page's order, which Tab and screen readers follow, and FlatList
 * draws too much at a time to scroll smoothly.
 */
export function VirtualList<Item>({
  data,
  keyExtractor,
  renderItem,
  onEndReached,
  onEndReachedThreshold,
  tabIndex,
  ListHeaderComponent,
  ListEmptyComponent,
  ListFooterComponent,
}: VirtualListProps<Item>): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  const [focusedKey, setFocusedKey] = useState<string>();
  const keyAt = useCallback(
    (index: number) => (index === header ? 'header' : keyExtractor(data[index - 1] as Item)),
    [data, keyExtractor],
  );
  const focused = focusedKey ? data.findIndex((item) => keyExtractor(item) === focusedKey) + 1 : 0;

  // oxlint-disable-next-line react/incompatible-library -- The app does not use React Compiler.
  const list = useVirtualizer({
    count: data.length + 1,
    getScrollElement: () => scroller.current,
    getItemKey: keyAt,
    estimateSize: (index) => (index === header ? 0 : usualRowHeight),
    initialRect: Dimensions.get('window'),
    // What is in view is drawn first.
    overscan: useDeferredValue(data.length > 0 ? rowsBeyondView : 0, 0),
    // The keyboard keeps its place when the focused row scrolls away.
    rangeExtractor: (range) =>
      [...new Set([header, focused, ...defaultRangeExtractor(range)])].sort((a, b) => a - b),
    observeElementRect: watchView,
    observeElementOffset: watchOffset,
    measureElement: heightOf,
    useFlushSync: false,
  });
  // The header is made up for only once it is out of view, so one that fills late stays at the top.
  list.shouldAdjustScrollPositionOnItemSizeChange = (row) =>
    (row.index === header ? row.end : row.start) < (list.scrollOffset ?? 0);
  const rows = list.getVirtualItems();

  function noteFocus({ target }: FocusEvent): void {
    const row = target.closest<HTMLDivElement>('[data-index]');
    if (row) setFocusedKey(keyAt(list.indexFromElement(row)));
  }

  const viewHeight = list.scrollRect?.height ?? 0;
  const heightBelow = list.getTotalSize() - (list.scrollOffset ?? 0) - viewHeight;
  const isNearEnd = heightBelow <= viewHeight * (onEndReachedThreshold ?? 0);
  const lastInView = list.range?.endIndex;
  const reachEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (isNearEnd) reachEnd();
  }, [isNearEnd, lastInView, data]);

  return (
    <div ref={scroller} tabIndex={tabIndex} style={styles.scroller}>
      <div onFocus={noteFocus} style={{ minHeight: list.getTotalSize() }}>
        <div ref={list.measureElement} data-index={header} style={styles.column}>
          {ListHeaderComponent}
        </div>
        {rows.slice(1).map(({ key, index, start }, before) => (
          <Row
            key={key}
            measure={list.measureElement}
            index={index}
            spaceAbove={Math.round(start - (rows[before]?.end ?? 0))}
            item={data[index - 1] as Item}
            renderItem={renderItem}
          />
        ))}
      </div>
      <div style={styles.column}>
        {data.length === 0 && ListEmptyComponent}
        {ListFooterComponent}
      </div>
    </div>
  );
}

const styles = {
  scroller: {
    flex: 1,
    overflow: 'hidden auto',
    // The list makes up for rows that change height above the view, so the browser must not as well.
    overflowAnchor: 'none',
    // Keeps what Tab reaches clear of a table's pinned headings and totals.
    scrollPaddingBlock: 80,
    contain: 'strict',
    willChange: 'scroll-position',
  },
  column: { display: 'flex', flexDirection: 'column', contain: 'layout style' },
} satisfies Record<string, CSSProperties>;
