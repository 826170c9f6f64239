import type { ReactNode } from 'react';
import { formatDaysAgo } from '@/helpers/format/dates';
import { formatHourlyEquivalent, formatPlace, joinFacts } from '@/helpers/format/job';
import { modalityLabels, typeLabels, workModeLabels } from '@/helpers/format/labels';
import { formatSchedule } from '@/helpers/format/schedule';
import { dayAt } from '@/helpers/rules/days';
import type { Day } from '@/types/fields';
import type { Posting, PostingTerms } from '@/types/postings';
import { Badge } from '../primitives/Badge';
import { Card } from '../primitives/Card';
import { Fact } from '../primitives/Fact';
import { Section } from '../primitives/Section';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { PayCard } from './PayCard';

interface Props {
  job: PostingTerms & Pick<Posting, 'facilityName' | 'publishedAt'>;
  today: Day;
  badges?: ReactNode;
}

/** A job in full. The facility's preview is this same view. */
export function JobDetail({ job, today, badges }: Props): ReactNode {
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
      <PayCard work={job} />
      <Card>
        <Fact
          icon="calendar"
          text={formatSchedule(job, today)}
          detail={formatHourlyEquivalent(job)}
        />
        <Fact icon="map-pin" text={formatPlace(job)} detail={workModeLabels[job.workMode]} />
        <Fact
          icon="monitor"
          text={job.modalities.map((modality) => modalityLabels[modality]).join(', ')}
        />
      </Card>
      {job.descriptionText !== '' && (
        <Section title="About the job">
          <Text selectable>{job.descriptionText}</Text>
        </Section>
      )}
    </Stack>
  );
}
