import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { useFeedback } from '@/components/primitives/Feedback';
import { Row, Stack } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { useAcceptInvitation, useDeclineInvitation } from '@/hooks/settings';
import type { ReceivedInvitation } from '@/types/team';

export function InvitationCard({
  id,
  facilityName,
  invitedByEmail,
}: ReceivedInvitation): ReactNode {
  const accept = useAcceptInvitation();
  const decline = useDeclineInvitation();
  const { report } = useFeedback();
  return (
    <Card isTinted>
      <Stack gap="xs">
        <Text variant="heading" level={2}>
          {facilityName}
        </Text>
        <Text variant="small" color="muted">
          {invitedByEmail} invites you to hire with this team.
        </Text>
      </Stack>
      <Row>
        <Button
          kind="secondary"
          label="Decline"
          spokenLabel={`Decline ${facilityName}`}
          needsConnection
          onPress={async () => report(await decline({ params: { id } }), 'Invitation declined')}
        />
        <Button
          label="Join"
          spokenLabel={`Join ${facilityName}`}
          grows
          needsConnection
          onPress={async () =>
            report(await accept({ params: { id } }), `You joined ${facilityName}`)
          }
        />
      </Row>
    </Card>
  );
}
