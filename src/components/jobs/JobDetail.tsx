import type { ReactNode } from 'react';
import { dayAt } from '@/helpers/calendar/days';
import { formatDaysAgo } from '@/helpers/format/dates';
import { typeLabels } from '@/helpers/format/labels';
import { advertisedPay } from '@/helpers/rules/openDays';
import { joinFacts } from '@/helpers/wording/job';
import { jobFacts, type DescribedJob } from '@/helpers/wording/jobFacts';
import type { Day } from '@/types/fields';
import type { Posting } from '@/types/postings';
import { Badge } from '../primitives/Badge';
import { Card } from '../primitives/Card';
import { Fact } from '../primitives/Fact';
import { Section } from '../primitives/Section';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { PayCard } from './PayCard';

interface Props {
  job: DescribedJob & Pick<Posting, 'facilityName' | 'publishedAt'>;
  today: Day;
  badges?: ReactNode;
  /** The job description's file and link. */
  attachment?: ReactNode;
  /** For a preview whose dates are still to be chosen. */
  isUndated?: boolean;
  /** For a screen that shows the pay in another column. */
  hidesPay?: boolean;
}

/** A job in full. The facility's preview is this same view. */
export function JobDetail({
  job,
  today,
  badges,
  attachment,
  isUndated,
  hidesPay,
}: Props): ReactNode {
  const posted = job.publishedAt && `posted ${formatDaysAgo(dayAt(job.publishedAt), today)}`;
  return (
    <Stack gap="md">
      <Stack gap="xs">
        <Text variant="title" level={2}>
          {job.title}
        </Text>
        <Text color="muted">{joinFacts(job.facilityName, posted)}</Text>
      </Stack>
      <Row wraps>
        <Badge label={typeLabels[job.type]} />
        {badges}
      </Row>
      {!hidesPay && <PayCard work={advertisedPay(job, today)} />}
      <Card>
        {jobFacts(job, today, isUndated).map((fact) => (
          <Fact key={fact.icon} {...fact} />
        ))}
      </Card>
      {attachment}
      {job.descriptionText !== '' && (
        <Section title="About the job">
          <Text selectable>{job.descriptionText}</Text>
        </Section>
      )}
    </Stack>
  );
}
