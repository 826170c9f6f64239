import { useState, type ReactNode } from 'react';
import { Notice } from '@/components/primitives/Notice';
import { Screen } from '@/components/primitives/Screen';
import { Stack } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { productName } from '@/helpers/format/labels';
import { feePercent } from '@/helpers/rules/fees';
import { useIsDemo } from '@/hooks/session';
import { CodeStep } from './CodeStep';
import { DemoAccounts } from './DemoAccounts';
import { EmailStep } from './EmailStep';

export default function SignInScreen({ hasExpired }: { hasExpired: boolean }): ReactNode {
  const isDemo = useIsDemo();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <Screen title={productName} isNarrow>
      <Stack gap="xl">
        <Text color="muted">
          Facilities and radiologists, with no agency between them. Radiologists keep the whole
          rate. Facilities pay a flat {feePercent}%, shown before any offer.
        </Text>
        <Notice
          tone="warning"
          message={hasExpired && 'Your sign-in has ended. Sign in again to go on.'}
        />
        <EmailStep
          initialEmail={email}
          onCodeSent={(address) => {
            setEmail(address);
            setIsCodeSent(true);
          }}
        />
        {isDemo && <DemoAccounts />}
      </Stack>
    </Screen>
  );
}
