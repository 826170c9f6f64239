import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Fact } from '@/components/primitives/Fact';
import { useFeedback } from '@/components/primitives/Feedback';
import { formatCount, formatRate } from '@/helpers/format/money';
import { formatSchedule } from '@/helpers/format/schedule';
import { workDays } from '@/helpers/rules/schedule';
import { useToday } from '@/hooks/account';
import { usePostLeftoverDays } from '@/hooks/hiring';
import { useGo } from '@/hooks/navigation';
import type { ApplicationDetail } from '@/types/applications';

export function LeftoverDays({ application }: { application: ApplicationDetail }): ReactNode {
  const go = useGo();
  const today = useToday();
  const { report } = useFeedback();
  const postDays = usePostLeftoverDays();
  const { leftover, offer, job } = application;
  if (!leftover || !offer) return null;
  const { postingId } = leftover;
  const days = formatCount(workDays(leftover)?.length ?? 0, 'day');
  return (
    <Card testID="leftover days">
      <Fact
        icon="calendar"
        text={postingId ? `You posted the ${days} left over` : `${days} left over`}
        detail={formatSchedule(leftover, today)}
      />
      {postingId ? (
        <Button
          kind="secondary"
          label="See that posting"
          onPress={() => go.to('Applicants', { id: postingId })}
        />
      ) : (
        <Button
          kind="secondary"
          label={`Post at ${formatRate(job.rateCents, job.rateUnit)}`}
          spokenLabel={`Post at ${formatRate(job.rateCents, job.rateUnit)}: the days left over`}
          onPress={async () =>
            report(await postDays({ params: { id: offer.id }, shown: application }), 'Published')
          }
          needsConnection
        />
      )}
    </Card>
  );
}
