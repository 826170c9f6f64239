import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { useSignOut } from '@/hooks/session';

export function SignOutButton({ kind = 'secondary' }: { kind?: 'secondary' | 'link' }): ReactNode {
  const signOut = useSignOut();
  const { report } = useFeedback();
  return (
    <Button
      kind={kind}
      label="Sign out"
      onPress={async () => report(await signOut(), 'Signed out')}
    />
  );
}
