import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Outcome } from '@/types/remote';
import { radius, space } from '../theme/tokens';
import { makeStyles, useIsWide } from '../theme/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Row } from './Stack';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Feedback {
  /** Asks before something that cannot be undone. */
  confirm(question: Question): Promise<boolean>;
  /** Says that something succeeded. */
  toast(message: string): void;
  /** Says how a write ended, for actions that have no form to show a refusal in. */
  report(outcome: Outcome<unknown>, success: string): boolean;
}

interface Toast {
  message: string;
  isFailure: boolean;
}

const footerHeight = 88;
const footerAndTabsHeight = 144;

const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('FeedbackProvider is missing.');
  return feedback;
}

export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + (useIsWide() ? footerHeight : footerAndTabsHeight);
  const [asked, setAsked] = useState<Question & { resolve: (isConfirmed: boolean) => void }>();
  const [toast, setToast] = useState<Toast>();

  const feedback = useMemo<Feedback>(
    () => ({
      confirm: (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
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

  function answer(isConfirmed: boolean): void {
    asked?.resolve(isConfirmed);
    setAsked(undefined);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      <View role="status" style={[styles.toastArea, { bottom }]}>
        {toast && (
          <Row style={[styles.toast, toast.isFailure && styles.failure]}>
            <Icon name={toast.isFailure ? 'alert-circle' : 'check'} color="canvas" />
            <Text weight={500} color="canvas">
              {toast.message}
            </Text>
          </Row>
        )}
      </View>
      {asked && (
        <Sheet
          title={asked.title}
          onClose={() => answer(false)}
          footer={
            <>
              <Button
                kind={asked.isDestructive ? 'danger' : 'primary'}
                label={asked.confirmLabel}
                onPress={() => answer(true)}
              />
              <Button
                kind="secondary"
                label={asked.cancelLabel ?? 'Go back'}
                onPress={() => answer(false)}
              />
            </>
          }
        >
          <Text>{asked.message}</Text>
        </Sheet>
      )}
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
