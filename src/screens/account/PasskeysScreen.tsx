import type { ReactNode } from 'react';
import { ActionRow } from '@/components/account/ActionRow';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { Screen } from '@/components/primitives/Screen';
import { EmptyState, Pending } from '@/components/primitives/States';
import { dayAt } from '@/helpers/calendar/days';
import { formatDaysAgo } from '@/helpers/format/dates';
import { useNow } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import {
  useAddPasskey,
  usePasskeys,
  useRemovePasskey,
  useSupportsPasskeys,
} from '@/hooks/passkeys';
import { needsFreshSignIn } from '@/hooks/settings';
import { useSheet } from '@/hooks/sheet';
import type { Instant } from '@/types/fields';
import type { Passkey } from '@/types/passkeys';
import { FreshSignInSheet } from './FreshSignInSheet';

function PasskeyRow({ id, name, createdAt, lastUsedAt }: Passkey): ReactNode {
  const { confirm, report } = useFeedback();
  const removePasskey = useRemovePasskey();
  const today = dayAt(useNow());
  const ago = (moment: Instant): string => formatDaysAgo(dayAt(moment), today);

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: 'Remove this passkey?',
      message: 'It will no longer sign you in. A code from your e-mail always does.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isSure) report(await removePasskey({ params: { id } }), 'Passkey removed');
  }

  return (
    <ActionRow
      icon="key"
      title={name}
      detail={`Added ${ago(createdAt)} · ${lastUsedAt ? `used ${ago(lastUsedAt)}` : 'not used yet'}`}
      action={{ label: 'Remove', onPress: remove }}
    />
  );
}

export default function PasskeysScreen(): ReactNode {
  const go = useGo();
  const passkeys = usePasskeys({});
  const isSupported = useSupportsPasskeys();
  const addPasskey = useAddPasskey();
  const { report } = useFeedback();
  const signingIn = useSheet<true>();

  async function add(): Promise<void> {
    const outcome = await addPasskey();
    if (needsFreshSignIn(outcome.error)) signingIn.open(true);
    else report(outcome, 'Passkey added');
  }

  return (
    <Screen
      title="Passkeys"
      onBack={go.back}
      onRefresh={passkeys.refresh}
      isNarrow
      footer={
        isSupported ? (
          <Button label="Add a passkey" needsConnection onPress={add} />
        ) : (
          isSupported === false && (
            <Notice message="Passkeys cannot be made here. You can always sign in with a code." />
          )
        )
      }
    >
      {!passkeys.data && <Pending remote={passkeys} />}
      {passkeys.data?.length === 0 && (
        <EmptyState
          icon="key"
          title="No passkeys yet"
          message="A passkey signs you in with your face, fingerprint or screen lock, with no code to wait for."
        />
      )}
      {passkeys.data?.map((passkey) => (
        <Card key={passkey.id}>
          <PasskeyRow {...passkey} />
        </Card>
      ))}
      {signingIn.subject && <FreshSignInSheet sheet={signingIn} onRenewed={add} />}
    </Screen>
  );
}
