import { createContext, useCallback, useRef, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { Unpinned } from '../theme/textSize';
import { space } from '../theme/tokens';
import { KeepInViewContext, useKeepInView } from './keepInView';

/** Scrolls a view within the nearest scroll area into sight. */
export const RevealContext = createContext<(view: View) => void>(() => {});

/** The state of a pull to refresh. */
export function usePull(refresh?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void Promise.resolve(refresh?.()).finally(() => setRefreshing(false));
    },
  };
}

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  onRefresh?: () => Promise<unknown>;
}

export function ScrollArea({ children, style, contentStyle, onRefresh }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const pull = usePull(onRefresh);
  const [keepInView, watchers] = useKeepInView(scroller, content);
  const reveal = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: Math.max(0, y - space.lg), animated: false }),
    );
  }, []);

  return (
    <ScrollView
      {...watchers}
      ref={scroller}
      style={style}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pull} />}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        <RevealContext value={reveal}>
          <KeepInViewContext value={keepInView}>
            <Unpinned>{children}</Unpinned>
          </KeepInViewContext>
        </RevealContext>
      </View>
    </ScrollView>
  );
}
