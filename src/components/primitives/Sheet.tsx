import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pinned } from '../theme/textSize';
import { radius, space } from '../theme/tokens';
import { makeStyles, useIsWide } from '../theme/useTheme';
import { IconButton } from './Button';
import { noteTap } from './doubleTap';
import { ScrollArea } from './ScrollArea';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
}

/** Hears of each sheet within it: 1 as it opens, and -1 as it closes. */
export const SheetWatcher = createContext<(change: number) => void>(() => {});

const openSheets: ((isCovered: boolean) => void)[] = [];

/** On the web, a sheet under another stops being a dialog, but screen readers would still find it. */
function useIsCovered(): boolean {
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => {
    openSheets.at(-1)?.(true);
    openSheets.push(setIsCovered);
    return () => {
      openSheets.splice(openSheets.indexOf(setIsCovered), 1);
      openSheets.at(-1)?.(false);
    };
  }, []);
  return isCovered;
}

/** A screen that was left stays mounted, and its sheet would lie over the next one. */
function useCloseWithScreen(onClose: () => void): void {
  const screen = use(NavigationContext);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (screen?.isFocused() === false) close();
    return screen?.addListener('blur', () => close());
  }, [screen]);
}

/** A bottom sheet on a phone and a dialog on a desk. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, children, footer }: Props): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, space.lg);
  const isCovered = useIsCovered();
  useCloseWithScreen(onClose);
  const tellWatcher = use(SheetWatcher);
  useEffect(() => {
    tellWatcher(1);
    return () => tellWatcher(-1);
  }, [tellWatcher]);
  return (
    <Pinned>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={title}
        {...(Platform.OS === 'web' && { 'aria-hidden': isCovered })}
        onRequestClose={onClose}
      >
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the home bar, so the room for that slides beneath it.
          keyboardVerticalOffset={space.lg - paddingBottom}
          style={[styles.scrim, isWide && styles.scrimWide]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={(event) => noteTap('scrim', event) ?? onClose()}
            style={StyleSheet.absoluteFill}
          />
          <View
            style={[
              styles.sheet,
              isWide ? styles.dialog : { marginTop: insets.top + space.xl },
              { paddingBottom },
            ]}
          >
            <Row style={styles.header}>
              <Text variant="heading" level={2} numberOfLines={3} ellipsizeMode="tail" grows>
                {title}
              </Text>

              <IconButton icon="x" label="Close" onPress={onClose} />
            </Row>
            <ScrollArea style={styles.scroller} contentStyle={styles.content}>
              {children}
            </ScrollArea>
            {footer && (
              <Stack gap="sm" style={styles.footer}>
                {footer}
              </Stack>
            )}
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Pinned>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  scrimWide: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  dialog: { width: 480, maxHeight: '90%', borderRadius: radius.card },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
  scroller: { flexGrow: 0, flexShrink: 1 },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { paddingHorizontal: space.lg, paddingTop: space.md },
}));
