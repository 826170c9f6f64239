import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { userStorage } from '@/helpers/device/userStorage';
import { describeUnsentWork } from '@/helpers/wording/unsentWork';
import { useAccount } from '@/hooks/account';
import { useSignOut } from '@/hooks/session';

export function SignOutButton({ kind = 'secondary' }: { kind?: 'secondary' | 'link' }): ReactNode {
  const signOut = useSignOut();
  const { user } = useAccount();
  const { confirm, toast } = useFeedback();

  async function press(): Promise<void> {
    // Asks the device, since another browser tab may hold work that this one has not seen.
    const unsent = describeUnsentWork(await userStorage(user.id).names());
    const mayGo =
      !unsent ||
      (await confirm({
        title: unsent.title,
        message: `Signing out clears this device, which holds the only copy of ${unsent.list}.`,
        confirmLabel: 'Delete and sign out',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (!mayGo) return;
    await signOut();
    toast('Signed out');
  }

  return <Button kind={kind} label="Sign out" onPress={press} />;
}
