import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { typeLabels, workModeLabels } from '@/helpers/format/labels';
import { formatPattern, formatShortSpan } from '@/helpers/format/schedule';
import { estimateOf } from '@/helpers/rules/estimate';
import {
  formatHourlyEquivalent,
  formatPlace,
  formatQuantity,
  joinFacts,
} from '@/helpers/wording/job';
import type { Day } from '@/types/fields';
import type { JobSummary } from '@/types/postings';
import { Badge } from '../primitives/Badge';
import { Card } from '../primitives/Card';
import { FactLine } from '../primitives/Fact';
import { PlainView } from '../primitives/Plain';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { minTarget, space } from '../theme/tokens';
import { Rate } from './Rate';

interface Props {
  job: Omit<JobSummary, 'id' | 'status'>;
  today: Day;
  badges?: ReactNode;
  /** Takes the place of the job's type, so that the card keeps its height. */
  flag?: ReactNode;
  onPress?: () => void;
  /** A button of its own, in the bottom corner. */
  corner?: ReactNode;
  /** For a preview whose dates are still to be chosen. */
  isUndated?: boolean;
}

export function JobCard({
  job,
  today,
  badges,
  flag,
  onPress,
  corner,
  isUndated,
}: Props): ReactNode {
  const hourly = formatHourlyEquivalent(job);
  const estimate = estimateOf(job);
  const dates = isUndated
    ? 'Dates to be chosen'
    : joinFacts(
        formatShortSpan(job, today),
        formatPattern(job),
        estimate && formatQuantity(estimate, job.rateUnit),
      );
  const card = (
    <Card gap="sm" onPress={onPress} fills={!!corner} testID="job card">
      <Stack gap="none">
        <Row spreads wraps>
          <Rate rateCents={job.rateCents} rateUnit={job.rateUnit} />
          {flag || <Badge label={typeLabels[job.type]} />}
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
        <FactLine icon="calendar" text={dates} />
      </Stack>
      {badges && (
        <Row wraps style={!!corner && styles.besideCorner}>
          {badges}
        </Row>
      )}
    </Card>
  );
  if (!corner) return card;
  return (
    <PlainView style={styles.holder}>
      {card}
      <PlainView style={styles.corner}>{corner}</PlainView>
    </PlainView>
  );
}

const styles = StyleSheet.create({
  holder: { flexGrow: 1, position: 'relative' },
  corner: { position: 'absolute', right: space.sm, bottom: space.sm },
  besideCorner: { marginTop: 'auto', paddingRight: minTarget - space.sm },
});
