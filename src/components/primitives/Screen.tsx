import { useReducer, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { Remote } from '@/types/remote';
import { space } from '../theme/tokens';
import { useIsWide } from '../theme/useTheme';
import { useBottomInset } from './bottomInset';
import { ScreenFrame, usePageStyle, type HeaderProps } from './ScreenFrame';
import { ScrollArea } from './ScrollArea';
import { SheetWatcher } from './Sheet';
import { Stack } from './Stack';
import { Pending } from './States';

interface Props extends HeaderProps {
  children: ReactNode;
  /** The second column on a desk. On a phone it follows the content. */
  aside?: ReactNode;
  /** The main action: pinned within thumb reach on a phone, under the last column on a desk. */
  footer?: ReactNode;
  isNarrow?: boolean;
  /** As wide as a table at a desk. */
  usesWidth?: boolean;
  onRefresh?: () => Promise<unknown>;
}

/** Moving the footer would close a sheet that it has open, so the move waits for that. */
function useFooterPlace(footer: ReactNode): { pinned?: ReactNode; inline?: ReactNode } {
  const isWide = useIsWide();
  const [isInline, setIsInline] = useState(isWide);
  const [openSheets, countSheet] = useReducer((count: number, change: number) => count + change, 0);
  if (isInline !== isWide && openSheets === 0) setIsInline(isWide);
  if (!footer) return {};
  const watched = <SheetWatcher value={countSheet}>{footer}</SheetWatcher>;
  return isInline ? { inline: <Stack gap="md">{watched}</Stack> } : { pinned: watched };
}

/** A scrolling page. */
export function Screen({
  children,
  aside,
  footer,
  isNarrow,
  usesWidth,
  onRefresh,
  ...header
}: Props): ReactNode {
  const isWide = useIsWide();
  const hasColumns = isWide && !!aside;
  const width = usesWidth ? 'full' : hasColumns ? 'double' : isNarrow ? 'narrow' : 'single';
  const { pinned, inline } = useFooterPlace(footer);
  const inset = useBottomInset();
  const paddingBottom = space.xl + (pinned ? 0 : inset);
  const content = [usePageStyle(width), { paddingTop: space.xs, paddingBottom }];

  // One tree for both layouts, so that a resize keeps what was typed.
  return (
    <ScreenFrame {...header} width={width} footer={pinned}>
      <ScrollArea onRefresh={onRefresh} style={styles.scroller} contentStyle={content}>
        <Stack gap={hasColumns ? 'xxl' : 'lg'} style={hasColumns && styles.columns}>
          <Stack grows={hasColumns}>{children}</Stack>
          {(aside || inline) && (
            <Stack style={hasColumns && styles.aside}>
              {aside}
              {inline}
            </Stack>
          )}
        </Stack>
      </ScrollArea>
    </ScreenFrame>
  );
}

/** The page that shows until a screen's data has arrived. */
export function PendingScreen({
  remote,
  ...header
}: HeaderProps & { remote: Remote<unknown> }): ReactNode {
  return (
    <Screen {...header}>
      <Pending remote={remote} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  aside: {
    width: '38%',
    minWidth: 280,
    ...Platform.select({ web: { position: 'sticky' as 'relative', top: space.xs } }),
  },
});
