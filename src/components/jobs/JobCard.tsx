import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { typeLabels, workModeLabels } from '@/helpers/format/labels';
import { formatPattern, formatShortSpan } from '@/helpers/format/schedule';
import { slotsOf } from '@/helpers/rules/cover';
import { isOvernight } from '@/helpers/rules/dailyHours';
import { estimateOf } from '@/helpers/rules/estimate';
import { openSlotsOf, workOn } from '@/helpers/rules/openDays';
import { formatDailyHours } from '@/helpers/wording/days';
import {
  formatHourlyEquivalent,
  formatPlace,
  formatQuantity,
  joinFacts,
} from '@/helpers/wording/job';
import { formatOpenShare, formatPayOf } from '@/helpers/wording/openDays';
import { priceListOf } from '@/helpers/wording/pay';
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
  job: Omit<JobSummary, 'id' | 'status'> & Partial<Pick<JobSummary, 'status'>>;
  today: Day;
  badges?: ReactNode;
  /** Takes the place of the job's type, so that the card keeps its height. */
  flag?: ReactNode;
  onPress?: () => void;
  /** A button of its own, in the bottom corner. */
  corner?: ReactNode;
  /** For a preview whose dates are still to be chosen. */
  isUndated?: boolean;
  /** The days are the reader's own, so all of them count, open or not. */
  isOwn?: boolean;
  /** For the facility itself, which knows its name. */
  omitsFacility?: boolean;
}

export function JobCard({
  job,
  today,
  badges,
  flag,
  onPress,
  corner,
  isUndated,
  isOwn,
  omitsFacility,
}: Props): ReactNode {
  const open = isOwn ? slotsOf(job) : openSlotsOf(job, today);
  const work = workOn(job, open);
  const estimate = work && estimateOf(work);
  // A price list's total would depend on the mix of studies.
  const pay = priceListOf(job).length === 0 && formatPayOf(work);
  const finePrint = joinFacts(
    formatHourlyEquivalent(job),
    pay && (estimate?.isMonthly ? pay : `${pay} in all`),
  );
  const hours = formatDailyHours(job);
  const share = formatOpenShare(job, open);
  const dates = isUndated
    ? 'Dates to be chosen'
    : joinFacts(
        formatShortSpan(work ?? job, today),
        share ?? formatPattern(job),
        !share &&
          estimate &&
          (job.rateUnit !== 'shift' || estimate.quantity !== job.days?.length) &&
          formatQuantity(estimate, job.rateUnit),
      );
  const card = (
    <Card gap="sm" onPress={onPress} fills={!!corner} testID="job card">
      <Stack gap="none">
        <Rate pay={job} today={today} badge={flag || <Badge label={typeLabels[job.type]} />} />
        {finePrint !== '' && (
          <Text variant="small" color="muted">
            {finePrint}
          </Text>
        )}
      </Stack>
      <Text variant="heading">{job.title}</Text>
      <Stack gap="xs">
        <FactLine
          icon="map-pin"
          text={joinFacts(
            !omitsFacility && job.facilityName,
            job.siteName,
            formatPlace(job),
            workModeLabels[job.workMode],
          )}
        />
        {hours && <FactLine icon={isOvernight(job) ? 'moon' : 'clock'} text={hours} />}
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
