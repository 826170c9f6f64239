import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { plusDays } from '@/helpers/calendar/days';
import { formatDay } from '@/helpers/format/dates';
import { liveOffer } from '@/helpers/rules/applications';
import { suggestedQuantity } from '@/helpers/rules/offerForm';
import { daysToAnswer } from '@/helpers/rules/offers';
import { formatUnbilled } from '@/helpers/wording/pay';
import type { ApplicationDetail } from '@/types/applications';
import type { PostingCover } from '@/types/cover';
import type { Day } from '@/types/fields';
import type { Schedule } from '@/types/schedule';
import { ScheduleField } from '../jobs/ScheduleField';
import { Bound } from '../primitives/Bound';
import { Button } from '../primitives/Button';
import { FactLine } from '../primitives/Fact';
import { Row, Stack } from '../primitives/Stack';
import { TextField } from '../primitives/TextField';
import { DayChips, OfferOutlook } from './OfferDays';
import type { OfferFormHandle } from './offerFormHandle';
import { OfferRates } from './OfferRates';

interface Props {
  form: OfferFormHandle;
  application: ApplicationDetail;
  cover: PostingCover | undefined;
  today: Day;
}

const quantityLabels = { hour: 'Hours', read: 'Reads', shift: 'Shifts', wrvu: 'wRVUs' };

function DatesAndQuantity({ form, application, today }: Props): ReactNode {
  const { control, getValues, setValue } = form;
  const { job } = application;
  const dates = useWatch({ control, name: 'schedule' });
  const work = liveOffer(application) ?? job;

  /** The quantity follows the dates until the facility types its own. */
  function follow(next: Schedule | null): void {
    if (getValues('expectedQuantity') === suggestedQuantity(dates, work))
      setValue('expectedQuantity', suggestedQuantity(next, work));
  }

  return (
    <>
      <DayChips
        application={application}
        today={today}
        value={dates}
        onChange={(next) => {
          follow(next);
          setValue('schedule', next, {
            shouldDirty: true,
            shouldValidate: form.formState.isSubmitted,
          });
        }}
      />
      <Row wraps align="flex-start">
        <Bound control={control} name="schedule">
          {(field) => (
            <ScheduleField
              {...field}
              onChange={(next) => {
                follow(next);
                field.onChange(next);
              }}
              label={job.type === 'permanent' ? 'Start date' : 'Dates'}
              hint={job.startOn < today ? 'The posted start date has passed.' : null}
              type={job.type}
              today={today}
              style={styles.dates}
            />
          )}
        </Bound>
        <Bound control={control} name="expectedQuantity">
          {(field) =>
            job.rateUnit !== 'salary' && (
              <TextField
                {...field}
                label={quantityLabels[job.rateUnit] + (dates?.endOn === null ? ' a month' : '')}
                inputMode="decimal"
                style={dates?.endOn === null ? styles.monthlyQuantity : styles.quantity}
              />
            )
          }
        </Bound>
      </Row>
    </>
  );
}

export function OfferDeadline({
  form: { control },
  today,
}: Pick<Props, 'form' | 'today'>): ReactNode {
  const startOn = useWatch({ control, name: 'schedule' })?.startOn;
  const text =
    startOn && startOn < plusDays(today, daysToAnswer)
      ? `They have until the end of ${formatDay(startOn, today)} to answer.`
      : `They have ${daysToAnswer} days to answer.`;
  return <FactLine icon="clock" text={`${text} Until then you can revise or withdraw it, free.`} />;
}

export function OfferFields(props: Props): ReactNode {
  const { control } = props.form;
  const { job, lastTerms, postedTerms } = props.application;
  // Never offered in place of something that the facility typed.
  const canUseLastTerms = (typed: string): boolean =>
    typed !== lastTerms && ['', postedTerms].includes(typed.trim());
  const isSalary = job.rateUnit === 'salary';
  return (
    <>
      <OfferRates form={props.form} job={job} />
      <DatesAndQuantity {...props} />
      <OfferOutlook {...props} />
      <Bound control={control} name="terms">
        {(field) => (
          <Stack gap="none">
            <TextField
              {...field}
              label="Terms"
              placeholder="Hours, kind of reads, malpractice cover"
              multiline
              hint={isSalary ? null : `${formatUnbilled(job)} here.`}
            />
            {lastTerms && canUseLastTerms(field.value) && (
              <Button
                kind="link"
                icon="rotate-ccw"
                label="Use your last terms"
                onPress={() => field.onChange(lastTerms)}
              />
            )}
          </Stack>
        )}
      </Bound>
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexGrow: 100, flexBasis: 200 },
  quantity: { flexGrow: 1, flexBasis: 84 },
  monthlyQuantity: { flexGrow: 1, flexBasis: 112 },
});
