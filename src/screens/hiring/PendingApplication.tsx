import { type ReactNode } from 'react';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { useIsOnline } from '@/hooks/connection';
import { useListedApplication } from '@/hooks/hiring';
import { useGo } from '@/hooks/navigation';
import type { Remote } from '@/types/remote';
import { ApplicationCard } from './ApplicationCard';
import { LinksCard } from './ApplicationParts';

/** Offline, an application that was never opened shows what its list said of it. */
export function PendingApplication({
  id,
  remote,
}: {
  id: string;
  remote: Remote<unknown>;
}): ReactNode {
  const go = useGo();
  const isOnline = useIsOnline();
  const listed = useListedApplication(!isOnline && id);
  if (!listed) return <PendingScreen title="Application" onBack={go.back} remote={remote} />;
  return (
    <Screen
      title="Application"
      onBack={go.back}
      aside={<LinksCard application={listed} reader="radiologist" />}
    >
      <ApplicationCard application={listed} />
      <Notice icon="wifi-off" message="The rest of this application shows when you reconnect." />
    </Screen>
  );
}
