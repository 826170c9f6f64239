import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { styleFor } from '../theme/styleFor';
import { Pinned } from '../theme/textSize';
import { minTarget, sidebarWidth, space } from '../theme/tokens';
import { makeStyles, useIsWide } from '../theme/useTheme';
import { useBottomInset } from './bottomInset';
import { IconButton } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** Given on every screen that is not a tab. */
  onBack?: () => void;
  /** At the right end of the header. */
  actions?: ReactNode;
}

const maxWidths = { narrow: 480, single: 800, double: 1120, full: 1600 };
export type PageWidth = keyof typeof maxWidths;

const pagesWithMargin = (margin: number): ((width: PageWidth) => ViewStyle) =>
  styleFor((width) => ({
    width: '100%',
    maxWidth: maxWidths[width],
    alignSelf: 'center',
    paddingHorizontal: margin,
  }));
const deskPageOf = pagesWithMargin(space.xxl);
const phonePageOf = pagesWithMargin(space.lg);

/** Centres a page's content and gives it its side margins. */
export function usePageStyle(width: PageWidth): ViewStyle {
  return useIsWide() ? deskPageOf(width) : phonePageOf(width);
}

/** How wide a `full` page's content is, in points of text at its usual size. Zero on a phone. */
export function useDeskRoom(): number {
  const { width, fontScale } = useWindowDimensions();
  const page = Math.min(width - sidebarWidth, maxWidths.full);
  return useIsWide() ? (page - 2 * space.xxl) / fontScale : 0;
}

interface Props extends HeaderProps {
  width?: PageWidth;
  children: ReactNode;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** The header and footer around a body that does its own scrolling. */
export function ScreenFrame({
  title,
  onBack,
  actions,
  width = 'single',
  children,
  footer,
}: Props): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const page = usePageStyle(width);
  const bottom = Math.max(useBottomInset(), space.md);
  // The keyboard covers the home bar, so the footer's room for that slides beneath it.
  const underKeyboard = footer ? bottom - space.md : 0;
  const frame = useRef<View>(null);
  // The status bar and banners above vary, and the keyboard's overlap is measured from the top.
  const [top, setTop] = useState(0);

  return (
    <View
      ref={frame}
      role="main"
      style={styles.frame}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top - underKeyboard}
        style={styles.frame}
      >
        <Pinned>
          <Row style={[page, styles.header, isWide && styles.headerWide]}>
            {onBack && (
              <View style={styles.back}>
                <IconButton icon="arrow-left" label="Back" onPress={onBack} />
              </View>
            )}
            <Text
              variant={onBack && !isWide ? 'heading' : 'title'}
              level={1}
              numberOfLines={2}
              ellipsizeMode="tail"
              grows
            >
              {title}
            </Text>
            {actions}
          </Row>

          {children}
          {footer ? (
            <View style={[styles.footer, { paddingBottom: bottom }]}>
              <Stack gap="sm" style={page}>
                {footer}
              </Stack>
            </View>
          ) : null}
        </Pinned>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.canvas },
  header: { minHeight: minTarget + space.lg, paddingVertical: space.sm },
  headerWide: { paddingTop: space.xl },
  back: { marginLeft: -space.md, marginRight: -space.xs },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
