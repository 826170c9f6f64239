import type { ReactNode } from 'react';
import { Avatar } from '@/components/primitives/Avatar';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { useFeedback } from '@/components/primitives/Feedback';
import { Screen } from '@/components/primitives/Screen';
import { Row, Stack } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { useAccount } from '@/hooks/account';
import { useSignOut } from '@/hooks/session';

export default function AccountScreen(): ReactNode {
  const { user, facility, radiologist } = useAccount();
  const signOut = useSignOut();
  const { report } = useFeedback();
  const name = facility?.name ?? radiologist?.fullName ?? 'Operator';
  return (
    <Screen title="Account">
      <Card>
        <Row gap="md">
          <Avatar name={name} />
          <Stack gap="none" grows>
            <Text variant="heading">{name}</Text>
            <Text variant="small" color="muted">
              {user.email}
            </Text>
          </Stack>
        </Row>
      </Card>
      <Button
        kind="secondary"
        label="Sign out"
        needsConnection
        onPress={async () => report(await signOut(), 'Signed out')}
      />
    </Screen>
  );
}
