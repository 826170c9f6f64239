import type { ReactNode } from 'react';
import { CostPanel, NoCostYet } from '@/components/jobs/CostPanel';
import { SubspecialtyBadges } from '@/components/jobs/JobBadges';
import { JobCard } from '@/components/jobs/JobCard';
import { JobDetail } from '@/components/jobs/JobDetail';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Section } from '@/components/primitives/Section';
import { Sheet } from '@/components/primitives/Sheet';
import { Row, Stack } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { formatCount, formatMoney, unitNames } from '@/helpers/format/money';
import { timedHours } from '@/helpers/rules/dailyHours';
import { assumedPerDay } from '@/helpers/rules/estimate';
import { feeLineCents, feePercent } from '@/helpers/rules/fees';
import { previewOf } from '@/helpers/rules/postingForm';
import { workDays } from '@/helpers/rules/schedule';
import { priceListOf } from '@/helpers/wording/pay';
import { useFacility, useToday } from '@/hooks/account';
import type { PostingForm } from '@/types/postingDrafts';
import type { PostingTerms } from '@/types/postings';
import { JobAttachment } from '../JobAttachment';
import { useFormValues } from './formAccess';

function usePreview(): { form: PostingForm; job: PostingTerms | null } {
  const form = useFormValues();
  return { form, job: previewOf(form, useToday()) };
}

/** The feed's own card, and with `inFull` the Job screen's own view. */
function AsSeen({ inFull }: { inFull?: boolean }): ReactNode {
  const { form, job } = usePreview();
  const { name, timeZone } = useFacility();
  const today = useToday();
  if (!job)
    return (
      <Card>
        <Text color="muted">
          Enter the rate, and the job appears here as radiologists will see it.
        </Text>
      </Card>
    );
  const shared = {
    job: {
      ...job,
      facilityName: name,
      timeZone,
      takenDays: [],
      openWeekdays: null,
      publishedAt: null,
    },
    today,
    isUndated: !form.schedule,
    badges: job.subspecialties.length > 0 && <SubspecialtyBadges all={job.subspecialties} />,
  };
  if (!inFull) return <JobCard {...shared} />;
  return (
    <>
      <Section title="In the feed">
        <JobCard {...shared} />
      </Section>
      <Section title="When opened">
        <JobDetail
          {...shared}
          attachment={<JobAttachment job={{ ...job, attachment: form.attachment }} isPreview />}
        />
      </Section>
    </>
  );
}

function Cost(): ReactNode {
  const { form, job } = usePreview();
  if (!job) return <NoCostYet />;
  const lacksQuantity =
    job.expectedQuantity === null &&
    (job.type === 'perRead' ||
      (job.rateUnit === 'hour' && (!timedHours(job) || form.schedule?.endOn === null)));
  const perDay = lacksQuantity && priceListOf(job).length === 0 ? assumedPerDay(job) : null;
  const dayCount = form.schedule && workDays(form.schedule)?.length;
  const assumed = perDay && dayCount ? { perDay, inAll: perDay * dayCount } : null;
  return (
    <>
      <CostPanel
        {...job}
        expectedQuantity={assumed?.inAll ?? job.expectedQuantity}
        schedule={form.schedule}
        assumption={
          lacksQuantity &&
          (assumed
            ? `At ${formatCount(assumed.perDay, job.rateUnit)} a day. Set the expected ${unitNames[job.rateUnit]}s under more details, and radiologists see a total too.`
            : `For an estimated total, give the expected ${unitNames[job.rateUnit]}s under more details.`)
        }
      />
      {job.openings > 1 && (
        <Text variant="small" color="muted">
          That is for each of the {job.openings} openings.
        </Text>
      )}
    </>
  );
}

export type PreviewKind = 'job' | 'cost';

export function PreviewSheet({
  kind,
  onClose,
}: {
  kind: PreviewKind;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title={kind === 'job' ? 'What radiologists see' : 'What you pay'} onClose={onClose}>
      {kind === 'job' ? <AsSeen inFull /> : <Cost />}
    </Sheet>
  );
}

/** The second column on a desk. */
export function PreviewColumn({ onOpen }: { onOpen: () => void }): ReactNode {
  return (
    <Stack gap="xs">
      <Section title="What radiologists see">
        <AsSeen />
      </Section>
      <Button kind="link" icon="maximize-2" label="Preview in full" onPress={onOpen} />
      <Section title="What you pay">
        <Cost />
      </Section>
    </Stack>
  );
}

function costLines(job: PostingTerms | null): [string, string] {
  if (!job) return ['Posting is free', `A flat ${feePercent}% fee, only when you hire`];
  if (job.otherRates.length > 0)
    return [`You pay each rate plus ${feePercent}%`, 'Radiologists see exactly these rates'];
  const fee = feeLineCents(job.rateCents);
  const period = job.rateUnit === 'salary' ? 'in year one' : `per ${unitNames[job.rateUnit]}`;
  return [
    `You pay ${formatMoney(job.rateCents + fee)} ${period}`,
    `Includes the ${feePercent}% fee, ${formatMoney(fee)}`,
  ];
}

/** The cost in two lines, above the main button on a phone. */
export function CostLine({ onOpen }: { onOpen: () => void }): ReactNode {
  const [cost, detail] = costLines(usePreview().job);
  return (
    <Row spreads>
      <Stack gap="none" grows testID="cost line">
        <Text weight={600}>{cost}</Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </Stack>
      <Button kind="link" label="Details" onPress={onOpen} />
    </Row>
  );
}
