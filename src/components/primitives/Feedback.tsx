import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Outcome } from '@/types/remote';
import { Pinned } from '../theme/textSize';
import { radius, space } from '../theme/tokens';
import { makeStyles, useIsWide } from '../theme/useTheme';
import { Icon } from './Icon';
import { ConfirmContext, type Confirm } from './Questions';
import { Row } from './Stack';
import { Text } from './Text';

interface Toasts {
  /** Says that something succeeded. */
  toast(message: string): void;
  /** Says how a write ended, for actions that have no form to show a refusal in. */
  report(outcome: Outcome<unknown>, success: string): boolean;
}

interface Feedback extends Toasts {
  /** Asks before something that cannot be undone. Leaving the screen answers no. */
  confirm: Confirm;
}

interface Toast {
  message: string;
  isFailure: boolean;
}

const footerHeight = 88;
const footerAndTabsHeight = 144;

const FeedbackContext = createContext<Toasts | null>(null);

export function useFeedback(): Feedback {
  const toasts = use(FeedbackContext);
  const confirm = use(ConfirmContext);
  if (!toasts || !confirm) throw new Error('FeedbackProvider or Questions is missing.');
  return { ...toasts, confirm };
}

/** A phone's keyboard lies over the window. In a browser this stays 0. */
function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return height;
}

export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const bars = useSafeAreaInsets().bottom + (useIsWide() ? footerHeight : footerAndTabsHeight);
  const bottom = Math.max(bars, useKeyboardHeight() + footerHeight);
  const [toast, setToast] = useState<Toast>();

  const feedback = useMemo<Toasts>(
    () => ({
      toast: (message) => setToast({ message, isFailure: false }),
      report({ error }, success) {
        setToast({ message: error?.message ?? success, isFailure: error !== undefined });
        return error === undefined;
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), toast.isFailure ? 8000 : 3000);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <FeedbackContext value={feedback}>
      {children}
      <View role="status" style={[styles.toastArea, { bottom }]}>
        {toast && (
          <Row style={[styles.toast, toast.isFailure && styles.failure]}>
            <Icon name={toast.isFailure ? 'alert-circle' : 'check'} color="canvas" />
            <Pinned>
              <Text weight={500} color="canvas">
                {toast.message}
              </Text>
            </Pinned>
          </Row>
        )}
      </View>
    </FeedbackContext>
  );
}

const useStyles = makeStyles((colors) => ({
  toastArea: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  failure: { backgroundColor: colors.danger },
}));
