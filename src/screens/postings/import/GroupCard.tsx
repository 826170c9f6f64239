import { memo, useState, type ReactNode } from 'react';
import { SubspecialtyBadges } from '@/components/jobs/JobBadges';
import { JobCard } from '@/components/jobs/JobCard';
import { Badge } from '@/components/primitives/Badge';
import { IconButton } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { CheckRow } from '@/components/primitives/CheckRow';
import { FactLine } from '@/components/primitives/Fact';
import { Notice } from '@/components/primitives/Notice';
import { Row, Stack } from '@/components/primitives/Stack';
import { modalityLabels } from '@/helpers/format/labels';
import { formatCount } from '@/helpers/format/money';
import { shiftCountOf } from '@/helpers/rules/shiftGroups';
import { formatDailyHours, formatDayRuns } from '@/helpers/wording/days';
import { joinFacts } from '@/helpers/wording/job';
import { useFacility, useToday } from '@/hooks/account';
import type { PlannedGroup } from '@/hooks/importPlan';
import { GroupQuestions, GroupSheet } from './GroupFields';

export function nameOf({ form }: PlannedGroup): string {
  return form.title.trim() || 'Unnamed shift';
}

/** One kind of shift: what is still to be asked of it, then its postings as radiologists will see them. */
export const GroupCard = memo(function GroupCard({
  planned,
  showsErrors,
}: {
  planned: PlannedGroup;
  showsErrors: boolean;
}): ReactNode {
  const today = useToday();
  const { name: facilityName, timeZone } = useFacility();
  const [isChanging, setIsChanging] = useState(false);
  const { group, suggested, form, postings } = planned;
  const hours = formatDailyHours({
    dailyStartTime: group.startTime,
    dailyEndTime: group.endTime,
    dailyStartZone: timeZone,
    shiftHours: null,
  });
  const isComplete = suggested.rate && suggested.shiftHours && suggested.subspecialties.length > 0;
  return (
    <Stack gap="sm" testID="shift group" role="group" aria-label={nameOf(planned)}>
      <Row>
        <Stack grows>
          <CheckRow
            label={nameOf(planned)}
            amount={formatCount(shiftCountOf(group), 'shift')}
            isChecked={form.isIncluded}
            onPress={() => planned.change({ isIncluded: !form.isIncluded })}
          />
        </Stack>
        <IconButton
          icon="edit-2"
          color="accent"
          label={`Change ${nameOf(planned)}`}
          onPress={() => setIsChanging(true)}
        />
      </Row>
      {form.isIncluded && (
        <>
          {isComplete ? (
            <Notice
              tone="danger"
              message={(showsErrors || form.rateUnit) && postings.errors?.[0]?.message}
            />
          ) : (
            <Card>
              <FactLine
                icon="calendar"
                text={joinFacts(
                  group.site,
                  hours,
                  formatDayRuns([...group.needs.keys()].sort(), today),
                )}
              />
              <GroupQuestions planned={planned} showsErrors={showsErrors} />
            </Card>
          )}
          {postings.value?.map((job, at) => (
            <JobCard
              key={at}
              job={{ ...job, facilityName, timeZone, takenDays: [], openWeekdays: null }}
              today={today}
              badges={
                <>
                  <SubspecialtyBadges all={job.subspecialties} />
                  {job.modalities.map((modality) => (
                    <Badge key={modality} label={modalityLabels[modality]} />
                  ))}
                  {job.openings > 1 && <Badge icon="users" label={`${job.openings} each day`} />}
                </>
              }
            />
          ))}
        </>
      )}
      {isChanging && (
        <GroupSheet planned={planned} showsErrors onClose={() => setIsChanging(false)} />
      )}
    </Stack>
  );
});
