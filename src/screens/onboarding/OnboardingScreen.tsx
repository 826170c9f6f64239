import { type ReactNode } from 'react';
import * as z from 'zod';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { Screen } from '@/components/primitives/Screen';
import { Row } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { useAccount } from '@/hooks/account';
import { onboardingNames } from '@/hooks/onboarding';
import { useRemembered } from '@/hooks/remembered';
import { SignOutButton } from '../account/SignOutButton';
import { useAskToDelete } from '../account/useAskToDelete';
import { FacilityOnboarding } from './FacilityOnboarding';
import { InvitationCard } from './InvitationCard';
import { RadiologistOnboarding } from './RadiologistOnboarding';

const sides = z.enum(['radiologist', 'facility']);
type Side = z.infer<typeof sides>;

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
  const [side, setSide] = useRemembered(onboardingNames.side, sides);
  const back = (): void => setSide(null);
  return (
    <>
      {side === null && <SideChoice onChoose={setSide} />}
      <RadiologistOnboarding isShown={side === 'radiologist'} onBack={back} />
      <FacilityOnboarding isShown={side === 'facility'} onBack={back} />
    </>
  );
}
