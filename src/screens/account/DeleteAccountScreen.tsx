import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Fact } from '@/components/primitives/Fact';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { Section } from '@/components/primitives/Section';
import { deletionWarnings } from '@/helpers/wording/deletion';
import { useAccount } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import { useDeletionEffects } from '@/hooks/settings';
import { deletedName } from '@/types/accounts';
import { useAskToDelete } from './useAskToDelete';

export default function DeleteAccountScreen(): ReactNode {
  const go = useGo();
  const { facility, radiologist } = useAccount();
  const remote = useDeletionEffects({});
  const askToDelete = useAskToDelete(remote);
  if (!remote.data)
    return <PendingScreen title="Delete account" onBack={go.back} remote={remote} />;
  const warnings = deletionWarnings(remote.data);
  const { isLastMember } = remote.data;
  return (
    <Screen
      title="Delete account"
      onBack={go.back}
      isNarrow
      footer={
        <Button kind="danger" label="Delete my account" needsConnection onPress={askToDelete} />
      }
    >
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      <Section title="Deleted at once">
        <Card>
          <Fact icon="mail" text="Your e-mail address and passkeys" />
          {radiologist && (
            <Fact
              icon="file"
              text="Your profile and documents"
              detail="Open applications are withdrawn."
            />
          )}
          {(radiologist ?? facility) && (
            <Fact
              icon="message-circle"
              text="Your name on messages"
              detail={`They show “${deletedName}” in its place. Their text stays for the other side.`}
            />
          )}
        </Card>
      </Section>
      <Section title="Kept">
        <Card>
          {(radiologist ?? facility) && (
            <Fact
              icon="edit-3"
              text="Records of signed agreements and billing"
              detail={
                radiologist || isLastMember
                  ? 'The agreements themselves end.'
                  : "Your team's agreements go on."
              }
            />
          )}
          {facility && isLastMember && (
            <Fact
              icon="mail"
              text={`The billing contact, ${facility.billingEmail}`}
              detail="Only if the facility ever hired, for its invoices."
            />
          )}
          {radiologist && (
            <Fact
              icon="dollar-sign"
              text="Pay that you have earned"
              detail="It is still paid. For that, your bank details and an address to write to stay until the last deposit can no longer be returned. Your W-9 stays with the records of that pay."
            />
          )}
          <Fact icon="list" text="A log of actions" detail="It holds no name or address." />
        </Card>
      </Section>
    </Screen>
  );
}
