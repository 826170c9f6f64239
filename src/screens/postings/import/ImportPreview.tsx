import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { ChoiceField } from '@/components/primitives/Choices';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { Screen } from '@/components/primitives/Screen';
import { Text } from '@/components/primitives/Text';
import { TableHeading } from '@/components/tables/TableHeading';
import { useIsWide } from '@/components/theme/useTheme';
import { formatList } from '@/helpers/format/labels';
import { formatCount, formatMoney } from '@/helpers/format/money';
import { formatNamedRate } from '@/helpers/format/rateKinds';
import { addCharges, feePercent } from '@/helpers/rules/fees';
import type { ImportSetting } from '@/helpers/rules/groupPostings';
import { unusualRates } from '@/helpers/rules/rates';
import { formatDayRuns } from '@/helpers/wording/days';
import { summariseImport } from '@/helpers/wording/scheduleImport';
import { rotaRoleLabels } from '@/helpers/wording/tables';
import { useImportSchedule } from '@/hooks/cover';
import { useImportPlan, type AnswerState } from '@/hooks/importPlan';
import { useGo } from '@/hooks/navigation';
import { maxImportedPostings } from '@/types/scheduleImports';
import type { Rota, RotaRole, TableFile } from '@/types/tables';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { GroupCard, nameOf } from './GroupCard';
import { unitOptions } from './GroupFields';
import { ImportTotal } from './ImportTotal';
import { RemovedDays } from './RemovedDays';

export const title = 'Import a schedule';
const groupsAtATime = 15;

interface Props {
  file: TableFile<RotaRole>;
  rota: Rota;
  setting: ImportSetting;
  version: string;
  answers: AnswerState;
}

export function ImportPreview({ file, rota, setting, version, answers }: Props): ReactNode {
  const go = useGo();
  const isWide = useIsWide();
  const { confirm, toast } = useFeedback();
  const importSchedule = useImportSchedule();
  const plan = useImportPlan(rota, setting, answers);
  const [groupCount, setGroupCount] = useState(groupsAtATime);
  const [hasTried, setHasTried] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const [firstPosted, setFirstPosted] = useState<string>();
  useLeaveGuard(plan.hasAnswers && !firstPosted);
  // Only once the guard is down.
  useEffect(() => {
    if (firstPosted) go.instead('Coverage', { day: firstPosted });
  }, [firstPosted, go]);

  const { groups, removals, shifts } = plan;
  const included = groups.filter(({ form }) => form.isIncluded);
  const unready = included.find(({ postings }) => postings.errors);
  const postings = included.flatMap((group) => group.postings.value ?? []);
  const cost = addCharges(included.map((group) => group.cost));
  const removedDays = removals.flatMap(({ days }) => days);
  const postingCount = postings.length + included.filter((group) => group.postings.errors).length;
  const steps = (publish: string, remove: string): string =>
    formatList([
      ...(postingCount > 0 ? [`${publish} ${formatCount(postingCount, 'posting')}`] : []),
      ...(removals.length > 0 ? [`${remove} ${formatCount(removedDays.length, 'day')}`] : []),
    ]).replace(/^./, (first) => first.toUpperCase());

  async function publish(): Promise<void> {
    setHasTried(true);
    setRefusal(undefined);
    if (unready) return setGroupCount(Math.max(groupCount, groups.indexOf(unready) + 1));
    const unusual = [...new Set(postings.flatMap(unusualRates).map(formatNamedRate))];
    const question = {
      title: 'Are these rates right?',
      message: `Outside the usual range: ${formatList(unusual)}. A rate locks once someone applies.`,
      confirmLabel: 'Yes, publish',
      cancelLabel: 'Check them',
    };
    if (unusual.length > 0 && !(await confirm(question))) return;
    const { error } = await importSchedule({ body: { version, postings, removals } });
    if (error) return setRefusal(error.message);
    toast(steps('published', 'removed'));
    setFirstPosted([...postings.map(({ startOn }) => startOn), ...removedDays].sort()[0]);
  }

  const isTooMany = postingCount > maxImportedPostings;
  return (
    <Screen
      title={title}
      onBack={go.back}
      aside={groups.length > 0 && <ImportTotal groups={included} cost={cost} />}
      footer={
        <>
          <Notice tone="danger" message={refusal} />
          <Notice
            tone="danger"
            message={
              hasTried && unready && `${nameOf(unready)}: ${unready.postings.errors?.[0]?.message}`
            }
          />
          <Notice
            tone="warning"
            message={
              isTooMany &&
              `An import publishes at most ${maxImportedPostings} postings an hour. Untick some, and import the file again later.`
            }
          />
          {!isWide && postings.length > 0 && (
            <Text weight={600} isCentered>
              {formatMoney(cost.workCents + cost.feeCents)} with the {feePercent}% fee
              {unready && ', so far'}
            </Text>
          )}
          <Button
            label={steps('publish', 'remove') || 'Nothing new to publish'}
            onPress={publish}
            isDisabled={isTooMany || postingCount + removals.length === 0}
            isBusy={file.progress !== undefined}
            needsConnection
          />
        </>
      }
    >
      <TableHeading
        file={file}
        roleLabels={rotaRoleLabels}
        summary={summariseImport(rota, shifts)}
      />
      <Notice
        tone="warning"
        message={
          shifts.repricedCount > 0 &&
          `The file gives another rate for ${formatCount(shifts.repricedCount, 'shift')} already posted. The posted rate stands until you edit or repost it.`
        }
      />
      <Notice
        message={
          shifts.hiredDays.length > 0 &&
          `Open in the file, but already hired here: ${formatDayRuns(shifts.hiredDays, setting.today)}. If you need someone more then, duplicate that posting.`
        }
      />
      {groups.some(({ group }) => group.rateUnit === null) && (
        <ChoiceField
          label="Where the file does not say, a rate is per"
          options={unitOptions}
          value={plan.sharedUnit}
          onChange={plan.setSharedUnit}
        />
      )}
      <RemovedDays plan={plan} setting={setting} hasUnreadRows={rota.problems.length > 0} />
      {groups.slice(0, groupCount).map((planned) => (
        <GroupCard key={planned.group.id} planned={planned} showsErrors={hasTried} />
      ))}
      {groups.length > groupCount && (
        <Button
          kind="secondary"
          label={`Show more of the ${groups.length} jobs`}
          onPress={() => setGroupCount(groupCount + groupsAtATime)}
        />
      )}
    </Screen>
  );
}
