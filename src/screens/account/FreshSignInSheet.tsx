import { useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Notice } from '@/components/primitives/Notice';
import { Sheet } from '@/components/primitives/Sheet';
import { Text } from '@/components/primitives/Text';
import { useAccount } from '@/hooks/account';
import { usePasskeys, useRenewWithPasskey } from '@/hooks/passkeys';
import { useRequestCode } from '@/hooks/session';
import { useRenewWithCode } from '@/hooks/settings';
import type { SheetControl } from '@/hooks/sheet';
import type { Failure, Outcome } from '@/types/remote';
import { CodeEntry } from '../signIn/CodeEntry';
import { PasskeyButton } from '../signIn/PasskeyButton';

interface Props {
  sheet: SheetControl;
  /** Does again what was refused. The sheet closes first. */
  onRenewed: () => Promise<void>;
}

/** Signs in again over the screen that needs it, which keeps what was typed. */
export function FreshSignInSheet({ sheet, onRenewed }: Props): ReactNode {
  const { email } = useAccount().user;
  const hasPasskey = !!usePasskeys({}).data?.length;
  const requestCode = useRequestCode();
  const renewWithCode = useRenewWithCode();
  const renewWithPasskey = useRenewWithPasskey();
  const [sent, setSent] = useState<Outcome<object>>();

  function settle(failure: Failure | undefined): Failure | undefined {
    if (failure) return failure;
    sheet.finish();
    void onRenewed();
    return undefined;
  }

  if (!sheet.isOpen) return null;
  return (
    <Sheet title="Confirm that it is you" onClose={sheet.close}>
      {sent?.data ? (
        <CodeEntry
          email={email}
          submitLabel="Confirm"
          onCode={async (code) => settle((await renewWithCode({ body: { code } })).error)}
        />
      ) : (
        <>
          <Text color="muted">
            This change needs a fresh sign-in. We can send a code to {email}.
          </Text>
          <Notice tone="danger" message={sent?.error?.message} />
          <Button
            label="Send code"
            needsConnection
            onPress={async () => setSent(await requestCode({ body: { email } }))}
          />
          {hasPasskey && <PasskeyButton onPress={async () => settle(await renewWithPasskey())} />}
        </>
      )}
    </Sheet>
  );
}
