import type { ReactNode } from 'react';
import type { Application } from '@/types/applications';
import { LicenceBadge, SubspecialtyBadges } from '../jobs/JobBadges';
import { Avatar } from '../primitives/Avatar';
import { Card } from '../primitives/Card';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { PacketBadge } from './PacketBadge';
import { StandingBadge } from './StandingBadge';

export function ApplicantHeading({
  application: { radiologist, job },
}: {
  application: Application;
}): ReactNode {
  return (
    <Row gap="md">
      <Avatar name={radiologist.fullName} />
      <Stack gap="none" grows>
        <Text variant="heading">{radiologist.fullName}</Text>
        <Text variant="small" color="muted">
          {job.title}
        </Text>
      </Stack>
      <PacketBadge status={radiologist.packetStatus} />
    </Row>
  );
}

export function ApplicantCard({
  application,
  onPress,
}: {
  application: Application;
  onPress?: () => void;
}): ReactNode {
  const { radiologist, job, note } = application;
  return (
    <Card onPress={onPress} testID="applicant">
      <ApplicantHeading application={application} />
      {note !== '' && <Text>{note}</Text>}
      <Row wraps>
        <SubspecialtyBadges all={radiologist.subspecialties} matching={job.subspecialties} />
        <LicenceBadge fit={radiologist.licenceFit} state={job.state} />
        <StandingBadge application={application} reader="facility" />
      </Row>
    </Card>
  );
}
