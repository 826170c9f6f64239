import { useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { Screen } from '@/components/primitives/Screen';
import { Row } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { useAccount } from '@/hooks/account';
import { useAskToDelete } from '../account/useAskToDelete';
import { SignOutButton } from '../chat/SignOutButton';
import { FacilityOnboarding } from './FacilityOnboarding';
import { InvitationCard } from './InvitationCard';
import { RadiologistOnboarding } from './RadiologistOnboarding';

type Side = 'radiologist' | 'facility';

function SideChoice({ onChoose }: { onChoose: (side: Side) => void }): ReactNode {
  const { user, invitations } = useAccount();
  const askToDelete = useAskToDelete();
  return (
    <Screen title="Welcome" isNarrow>
      <Text color="muted">You are signed in as {user.email}. Which side are you on?</Text>
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} {...invitation} />
      ))}
      <Card>
        <ListRow
          icon="user"
          title="Radiologist"
          detail="Find work, and keep the whole rate"
          onPress={() => onChoose('radiologist')}
        />
      </Card>
      <Card>
        <ListRow
          icon="briefcase"
          title="Facility"
          detail="Register a facility or a group, and hire"
          onPress={() => onChoose('facility')}
        />
      </Card>
      <Row spreads>
        <SignOutButton kind="link" />
        <Button kind="link" label="Delete account" needsConnection onPress={askToDelete} />
      </Row>
    </Screen>
  );
}

export default function OnboardingScreen(): ReactNode {
  const [side, setSide] = useState<Side>();
  const back = (): void => setSide(undefined);
  return (
    <>
      {!side && <SideChoice onChoose={setSide} />}
      <RadiologistOnboarding isShown={side === 'radiologist'} onBack={back} />
      <FacilityOnboarding isShown={side === 'facility'} onBack={back} />
    </>
  );
}
