import { useState, type ReactNode } from 'react';
import { Welcome } from '@/components/account/Welcome';
import { Button } from '@/components/primitives/Button';
import { Notice } from '@/components/primitives/Notice';
import { Screen } from '@/components/primitives/Screen';
import { Stack } from '@/components/primitives/Stack';
import { openPrivacyPage } from '@/helpers/device/privacyPage';
import { productName } from '@/helpers/format/labels';
import { useHardwareBack } from '@/hooks/hardwareBack';
import { useSignInWithPasskey } from '@/hooks/passkeys';
import { useIsDemo, useSignInWithCode } from '@/hooks/session';
import { CodeEntry } from './CodeEntry';
import { DemoAccounts } from './DemoAccounts';
import { EmailStep } from './EmailStep';
import { PasskeyButton } from './PasskeyButton';

export default function SignInScreen({ hasExpired }: { hasExpired: boolean }): ReactNode {
  const isDemo = useIsDemo();
  const signInWithCode = useSignInWithCode();
  const signInWithPasskey = useSignInWithPasskey();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const backToEmail = (): void => setIsCodeSent(false);
  useHardwareBack(isCodeSent && backToEmail);

  if (isCodeSent) {
    return (
      <Screen title="Check your e-mail" onBack={backToEmail} isNarrow>
        <CodeEntry
          email={email}
          submitLabel="Sign in"
          onCode={(code) => signInWithCode(email, code)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={productName}
      aside={
        <>
          <Notice
            tone="warning"
            message={hasExpired && 'Your sign-in has ended. Sign in again to go on.'}
          />
          <Stack gap="sm">
            <EmailStep
              initialEmail={email}
              onCodeSent={(address) => {
                setEmail(address);
                setIsCodeSent(true);
              }}
            />
            <PasskeyButton onPress={signInWithPasskey} />
          </Stack>
          {isDemo && <DemoAccounts />}
          <Button kind="link" label="Privacy" onPress={openPrivacyPage} />
        </>
      }
    >
      <Welcome />
    </Screen>
  );
}
