import { createContext, useCallback, useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  Platform,
  type ScrollView,
  type ScrollViewProps,
  type TextInput,
  type View,
} from 'react-native';
import { space } from '../theme/tokens';

type KeepInView = (input: TextInput | null) => void;

/** Keeps an input in the nearest scroll area's view for as long as it has the focus. */
export const KeepInViewContext = createContext<KeepInView>(() => {});

/**
 * iOS scrolls a one-line input clear of the keyboard, but not a multiline one. This does, as the
 * input takes the focus, as the keyboard shortens the view, and as the text grows.
 */
export function useKeepInView(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): [KeepInView, ScrollViewProps] {
  const view = useRef({ top: 0, height: 0 });
  const kept = useRef<TextInput>(null);
  const keepInView = useCallback<KeepInView>(
    (input) => {
      kept.current = input;
      if (Platform.OS !== 'ios' || !input?.isFocused() || !content.current) return;
      input.measureLayout(content.current, (_x, top, _width, height) => {
        const y = top + height + space.sm - view.current.height;
        if (y > view.current.top) scroller.current?.scrollTo({ y });
      });
    },
    [content, scroller],
  );
  // While the keyboard is still rising, the view is too tall to scroll all the way.
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => keepInView(kept.current));
    return () => listener.remove();
  }, [keepInView]);
  if (Platform.OS !== 'ios') return [keepInView, {}];

  return [
    keepInView,
    {
      onScroll({ nativeEvent }) {
        view.current.top = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        view.current.height = nativeEvent.layout.height;
        keepInView(kept.current);
      },
      onContentSizeChange: () => keepInView(kept.current),
    },
  ];
}
