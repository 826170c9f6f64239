import { use, useState, type ReactNode } from 'react';
import { DayPicker } from '@/components/jobs/DayPicker';
import { PayCard } from '@/components/jobs/PayCard';
import { Rate } from '@/components/jobs/Rate';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { Sheet } from '@/components/primitives/Sheet';
import { Stack } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { TextField } from '@/components/primitives/TextField';
import { useIsLargeText } from '@/components/theme/textSize';
import { formatCount } from '@/helpers/format/money';
import { clashingSlots } from '@/helpers/rules/bookedDays';
import { countedBy } from '@/helpers/rules/cover';
import { advertisedPay, asChosenDays, slotsFreeFor, workOn } from '@/helpers/rules/openDays';
import { formatDailyHours, formatSlots } from '@/helpers/wording/days';
import { jobChanges } from '@/helpers/wording/jobChanges';
import { payFacts } from '@/helpers/wording/jobFacts';
import { dayNounOf } from '@/helpers/wording/openDays';
import { useTodayOf } from '@/hooks/account';
import { BookingsContext } from '@/hooks/bookings';
import { useApply } from '@/hooks/hiring';
import { useRememberedText } from '@/hooks/remembered';
import { useSeen } from '@/hooks/seen';
import { maxNoteLength, newApplication } from '@/types/applications';
import type { Job } from '@/types/feed';
import { closedMessage, JobChanges } from './JobNews';

interface Props {
  job: Job;
  firstSeen: Job;
  onClose: () => void;
}

export function ApplySheet({ job, firstSeen, onClose }: Props): ReactNode {
  const apply = useApply();
  const isLargeText = useIsLargeText();
  const { toast } = useFeedback();
  const [note = '', setNote] = useRememberedText(`application note/${job.id}`);
  const [refusal, setRefusal] = useState<{ job: Job; message: string }>();
  const [leftOut = '', setLeftOut] = useRememberedText(`application days/${job.id}`);
  const today = useTodayOf(job);
  const freeIn = (one: Job): string[] => slotsFreeFor(one, one.ownHires, today);
  const describeDays = (was: Job, now: Job): string[] =>
    String(freeIn(was)) === String(freeIn(now))
      ? []
      : [`The open days have changed to ${formatSlots(now, freeIn(now), today) || 'none'}.`];
  const seen = useSeen(job, (was, now) => [
    ...jobChanges(was, now, today),
    ...describeDays(was, now),
  ]);
  const free = freeIn(job);
  const canPick = countedBy(job) !== 'whole' && !job.allDaysRequired && free.length > 1;
  const chosen = canPick ? free.filter((slot) => !leftOut.split(' ').includes(slot)) : free;
  const work = workOn(job, chosen);
  const pay = work && payFacts(work);
  const clashing = clashingSlots(job, free, use(BookingsContext));
  const closed = closedMessage(job);
  const noteProblem = newApplication.shape.note.safeParse(note).error?.issues[0]?.message;
  const room = maxNoteLength - note.trim().length;
  const count = `${formatCount(Math.abs(room), 'character')} ${room < 0 ? 'too many' : 'left'}.`;

  async function send(): Promise<void> {
    const { error } = await apply({
      params: { id: job.id },
      body: { ...asChosenDays(job, chosen), note, termsVersion: seen.record.termsVersion },
      shown: seen.record,
    });
    if (error) return setRefusal({ job, message: error.message });
    setNote('');
    setLeftOut('');
    toast('Application sent');
    onClose();
  }

  // Under large text, a footer with this in it would leave no room to type above the keyboard.
  const sum = pay && (
    <Text variant="small" color="muted">
      {pay.detail}
    </Text>
  );
  const footer = closed ? (
    <Notice tone="warning" message={closed} />
  ) : seen.changes.length > 0 ? (
    // The changes themselves are listed above, from when the job was first opened.
    <Button key="agree" label="Continue with the new terms" onPress={seen.accept} />
  ) : (
    <>
      <Notice tone="danger" message={refusal?.job === job && refusal.message} />
      {canPick && (
        <Stack gap="none" role="status" aria-live="polite">
          <Text weight={600}>{pay?.text ?? `Tick at least one ${dayNounOf(job)}.`}</Text>
          {!isLargeText && sum}
        </Stack>
      )}
      <Button
        label="Send application"
        onPress={send}
        isDisabled={!!noteProblem || !work}
        needsConnection
      />
    </>
  );

  return (
    <Sheet title={job.title} onClose={onClose} footer={footer}>
      <JobChanges firstSeen={firstSeen} job={job} />
      <Notice tone="warning" message={!closed && describeDays(seen.record, job)[0]} />
      {canPick ? (
        <>
          <Stack gap="none">
            <Rate pay={job} today={today} />
            {job.dailyStartTime && (
              <Text variant="small" color="muted">
                {formatDailyHours(job)}
              </Text>
            )}
          </Stack>
          <DayPicker
            label={`Which ${dayNounOf(job)}s can you work?`}
            job={job}
            slots={free}
            chosen={chosen}
            onChange={(ticked) =>
              setLeftOut(free.filter((slot) => !ticked.includes(slot)).join(' '))
            }
            clashing={clashing}
            today={today}
          />
          {isLargeText && sum}
        </>
      ) : (
        <>
          <PayCard work={work ?? advertisedPay(job, today)} />
          {work && countedBy(job) !== 'whole' && (
            <Text>You apply for {formatSlots(job, free, today)}.</Text>
          )}
          <Notice
            tone="warning"
            message={
              clashing.length > 0 && `You already work on ${formatSlots(job, clashing, today)}.`
            }
          />
        </>
      )}
      <TextField
        multiline
        label="Note (optional)"
        placeholder="Your experience, and when you are free"
        hint={count}
        error={noteProblem && room < 0 ? `${noteProblem} ${count}` : noteProblem}
        value={note}
        onChange={setNote}
      />
    </Sheet>
  );
}
