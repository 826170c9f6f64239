import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { formatCount } from '@/helpers/format/money';
import { useCountHeldMessages, useSignOut } from '@/hooks/session';

export function SignOutButton({ kind = 'secondary' }: { kind?: 'secondary' | 'link' }): ReactNode {
  const signOut = useSignOut();
  const countHeld = useCountHeldMessages();
  const { confirm, toast } = useFeedback();

  async function press(): Promise<void> {
    const count = await countHeld();
    const mayGo =
      count === 0 ||
      (await confirm({
        title: `${formatCount(count, 'message')} not sent yet`,
        message: 'Signing out clears this device, and what has not been sent is deleted.',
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
