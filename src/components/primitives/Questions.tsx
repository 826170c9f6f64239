import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Asks the questions of all that is within it. Each screen has its own, and leaving answers no. */
export function Questions({ children }: { children: ReactNode }): ReactNode {
  const [asked, setAsked] = useState<Question & { resolve: (isConfirmed: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
    [],
  );
  // Does nothing to a question that has its answer.
  useEffect(() => () => asked?.resolve(false), [asked]);

  function answer(isConfirmed: boolean): void {
    asked?.resolve(isConfirmed);
    setAsked(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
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
    </ConfirmContext>
  );
}
