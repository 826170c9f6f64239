import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { deferred } from '@/components/primitives/deferred';
import { FeedbackProvider } from '@/components/primitives/Feedback';
import { OnlineContext } from '@/components/primitives/OnlineContext';
import { Questions } from '@/components/primitives/Questions';
import { PendingScreen } from '@/components/primitives/Screen';
import { DemoMark, OfflineBanner } from '@/components/shell/Banners';
import { useColors } from '@/components/theme/useTheme';
import { keepAppOnDevice } from '@/helpers/device/keepApp';
import { productName } from '@/helpers/format/labels';
import { AccountContext } from '@/hooks/account';
import { useConversations } from '@/hooks/chat';
import { useConnectionWatch, useIsOnline } from '@/hooks/connection';
import { OutboxContext, useAccountChecks, useLiveConnection } from '@/hooks/live';
import { useOfflineCopy } from '@/hooks/offlineCopy';
import { useAccountSync, useIsDemo, useOwedSignOut, useSession } from '@/hooks/session';
import type { Role } from '@/types/vocabulary';
import { Navigator } from './Navigator';

const SignInScreen = deferred(() => import('../signIn/SignInScreen'));
const OnboardingScreen = deferred(() => import('../onboarding/OnboardingScreen'));

const afterFirstScreenMilliseconds = 1500;

/** Keeps the list in the device's copy, also for someone who has not opened its tab. */
function KeepConversations(): null {
  useConversations();
  return null;
}

function SignedIn({ userId, role }: { userId: string; role: Role }): ReactNode {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      setIsSettled(true);
      // Signing out works offline, and leads there.
      void SignInScreen.preload();
      keepAppOnDevice();
    }, afterFirstScreenMilliseconds);
    return () => clearTimeout(timer);
  }, []);

  return (
    <OutboxContext value={useLiveConnection(userId)}>
      <Navigator role={role} />
      {isSettled && role !== 'operator' && <KeepConversations />}
    </OutboxContext>
  );
}

/** Sign-in and onboarding show at any address, which then opens once they are done. */
function Gate(): ReactNode {
  const me = useAccountSync();
  const isOnline = useIsOnline();
  const { status, account } = useSession();
  useAccountChecks(account?.user.role === null);
  if (account) {
    const { id, role } = account.user;
    return (
      <AccountContext value={account}>
        <Questions key={id}>
          {role ? <SignedIn userId={id} role={role} /> : <OnboardingScreen />}
        </Questions>
      </AccountContext>
    );
  }
  if (status !== 'unknown' || (me.failure && !isOnline))
    return (
      <Questions>
        <SignInScreen hasExpired={status === 'expired'} />
      </Questions>
    );
  return (
    me.failure && me.failure.status !== 401 && <PendingScreen title={productName} remote={me} />
  );
}

function Shell(): ReactNode {
  useConnectionWatch();
  useOwedSignOut();
  const isOnline = useIsOnline();
  const isDemo = useIsDemo();
  return (
    <OnlineContext value={isOnline}>
      <FeedbackProvider>
        <SafeAreaView
          edges={['top', 'left', 'right']}
          style={{ flex: 1, backgroundColor: useColors().canvas }}
        >
          <View role="banner">
            {isDemo && <DemoMark />}
            {!isOnline && <OfflineBanner />}
          </View>

          <Gate />
        </SafeAreaView>
      </FeedbackProvider>
    </OnlineContext>
  );
}

/** Waits for the device's copy, so that the first screen is drawn whole and in one pass. */
export function Root(): ReactNode {
  return useOfflineCopy() && <Shell />;
}
