import { useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { useFeedback } from '@/components/primitives/Feedback';
import { ListRow } from '@/components/primitives/ListRow';
import { Screen } from '@/components/primitives/Screen';
import { Text } from '@/components/primitives/Text';
import { useAccount } from '@/hooks/account';
import { useSignOut } from '@/hooks/session';
import { FacilityOnboarding } from './FacilityOnboarding';
import { RadiologistOnboarding } from './RadiologistOnboarding';

export default function OnboardingScreen(): ReactNode {
  const { user } = useAccount();
  const signOut = useSignOut();
  const { report } = useFeedback();
  const [role, setRole] = useState<'radiologist' | 'facility'>();
  const back = (): void => setRole(undefined);

  if (role === 'radiologist') return <RadiologistOnboarding onBack={back} />;
  if (role === 'facility') return <FacilityOnboarding onBack={back} />;
  return (
    <Screen title="Welcome" isNarrow>
      <Text color="muted">You are signed in as {user.email}. Which side are you on?</Text>
      <Card>
        <ListRow
          icon="user"
          title="Radiologist"
          detail="Find work, and keep the whole rate"
          onPress={() => setRole('radiologist')}
        />
      </Card>
      <Card>
        <ListRow
          icon="briefcase"
          title="Facility"
          detail="Hire for a facility or a group"
          onPress={() => setRole('facility')}
        />
      </Card>
      <Button
        kind="link"
        label="Sign out"
        needsConnection
        onPress={async () => report(await signOut(), 'Signed out')}
      />
    </Screen>
  );
}
