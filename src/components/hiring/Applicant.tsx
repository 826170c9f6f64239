import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatAppliedDays } from '@/helpers/wording/offerDays';
import type { Application } from '@/types/applications';
import type { Day } from '@/types/fields';
import { LicenceBadge, SubspecialtyBadges } from '../jobs/JobBadges';
import { Avatar } from '../primitives/Avatar';
import { Badge } from '../primitives/Badge';
import { Fact } from '../primitives/Fact';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { PacketBadge } from './PacketBadge';
import { StandingBadge } from './StandingBadge';

interface Props {
  application: Application;
  /** The line under the name. */
  caption: string;
}

export function ApplicantHeading({ application: { radiologist }, caption }: Props): ReactNode {
  return (
    <Row gap="md">
      <Avatar name={radiologist.fullName} />
      <Row wraps spreads grows>
        <Stack gap="none" style={styles.name}>
          <Text variant="heading">{radiologist.fullName}</Text>
          <Text variant="small" color="muted">
            {caption}
          </Text>
        </Stack>
        <PacketBadge status={radiologist.packetStatus} />
      </Row>
    </Row>
  );
}

/** Their subspecialties and license, against the job's. */
export function FitBadges({
  application: { radiologist, job },
}: Pick<Props, 'application'>): ReactNode {
  const isExpiryShown =
    radiologist.packetStatus === 'lapsed' && radiologist.licenceFit === 'expired';
  return (
    <>
      <SubspecialtyBadges all={radiologist.subspecialties} matching={job.subspecialties} />
      {!isExpiryShown && <LicenceBadge standing={radiologist} job={job} />}
    </>
  );
}

/** Who they are, how they fit the job and where they stand. Put it in a card. */
export function ApplicantSummary({
  noteLines,
  isNew,
  today,
  ...props
}: Props & { today: Day; noteLines?: number; isNew?: boolean }): ReactNode {
  const { application } = props;
  const { note } = application;
  const appliedDays = formatAppliedDays(application, today);
  return (
    <Stack gap="md">
      <ApplicantHeading {...props} />
      {appliedDays && <Fact icon="calendar" text={appliedDays} />}
      {note !== '' && (
        <Text numberOfLines={noteLines} ellipsizeMode="tail">
          {note}
        </Text>
      )}
      <Row wraps>
        <FitBadges application={application} />
      </Row>
      <Row wraps>
        {isNew && <Badge tone="warning" icon="bell" label="New" />}
        <StandingBadge application={application} reader="facility" />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
