import type { ReactNode } from 'react';
import {
  formatHourlyEquivalent,
  formatPlace,
  formatQuantity,
  joinFacts,
} from '@/helpers/format/job';
import { typeLabels, workModeLabels } from '@/helpers/format/labels';
import { formatPattern, formatShortSpan } from '@/helpers/format/schedule';
import { estimateOf } from '@/helpers/rules/estimate';
import type { Day } from '@/types/fields';
import type { JobSummary } from '@/types/postings';
import { Badge } from '../primitives/Badge';
import { Card } from '../primitives/Card';
import { FactLine } from '../primitives/Fact';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Rate } from './Rate';

interface Props {
  job: Omit<JobSummary, 'id' | 'status'>;
  today: Day;
  badges?: ReactNode;
  onPress?: () => void;
}

export function JobCard({ job, today, badges, onPress }: Props): ReactNode {
  const hourly = formatHourlyEquivalent(job);
  const estimate = estimateOf(job);
  return (
    <Card gap="sm" onPress={onPress} testID="job card">
      <Stack gap="none">
        <Row spreads>
          <Rate rateCents={job.rateCents} rateUnit={job.rateUnit} />
          <Badge label={typeLabels[job.type]} />
        </Row>
        {hourly && (
          <Text variant="small" color="muted">
            {hourly}
          </Text>
        )}
      </Stack>
      <Text variant="heading">{job.title}</Text>
      <Stack gap="xs">
        <FactLine
          icon="map-pin"
          text={joinFacts(job.facilityName, formatPlace(job), workModeLabels[job.workMode])}
        />
        <FactLine
          icon="calendar"
          text={joinFacts(
            formatShortSpan(job, today),
            formatPattern(job),
            estimate && formatQuantity(estimate, job.rateUnit),
          )}
        />
      </Stack>
      {badges && <Row wraps>{badges}</Row>}
    </Card>
  );
}
