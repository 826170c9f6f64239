import { useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Notice } from '@/components/primitives/Notice';
import { useSupportsPasskeys } from '@/hooks/passkeys';
import type { Failure } from '@/types/remote';

export function PasskeyButton({
  onPress,
}: {
  onPress: () => Promise<Failure | undefined>;
}): ReactNode {
  const [failure, setFailure] = useState<Failure>();
  if (!useSupportsPasskeys()) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon="key"
        label="Use a passkey"
        needsConnection
        onPress={async () => setFailure(await onPress())}
      />
      <Notice tone="danger" message={failure?.message} />
    </>
  );
}
