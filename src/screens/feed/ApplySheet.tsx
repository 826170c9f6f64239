import { useState, type ReactNode } from 'react';
import { PayCard } from '@/components/jobs/PayCard';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { Sheet } from '@/components/primitives/Sheet';
import { TextField } from '@/components/primitives/TextField';
import { formatCount } from '@/helpers/format/money';
import { formatJobChanges } from '@/helpers/wording/jobChanges';
import { useToday } from '@/hooks/account';
import { useApply } from '@/hooks/hiring';
import { useRememberedText } from '@/hooks/remembered';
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
  const today = useToday();
  const { toast } = useFeedback();
  const [note = '', setNote] = useRememberedText(`application note/${job.id}`);
  const [refusal, setRefusal] = useState<{ job: Job; message: string }>();
  // Terms that arrive just before a tap on Send must not be agreed to by that tap.
  const [agreed, setAgreed] = useState(job);
  const hasNewTerms =
    agreed.termsVersion !== job.termsVersion || formatJobChanges(agreed, job, today).length > 0;
  const closed = closedMessage(job);
  const noteProblem = newApplication.shape.note.safeParse(note).error?.issues[0]?.message;
  const room = maxNoteLength - note.trim().length;
  const count = `${formatCount(Math.abs(room), 'character')} ${room < 0 ? 'too many' : 'left'}.`;

  async function send(): Promise<void> {
    const { error } = await apply({
      params: { id: job.id },
      body: { note, termsVersion: agreed.termsVersion },
    });
    if (error) return setRefusal({ job, message: error.message });
    setNote('');
    toast('Application sent');
    onClose();
  }

  const footer = closed ? (
    <Notice tone="warning" message={closed} />
  ) : hasNewTerms ? (
    <Button key="agree" label="Continue with the new terms" onPress={() => setAgreed(job)} />
  ) : (
    <>
      <Notice tone="danger" message={refusal?.job === job && refusal.message} />
      <Button label="Send application" onPress={send} isDisabled={!!noteProblem} needsConnection />
    </>
  );

  return (
    <Sheet title={job.title} onClose={onClose} footer={footer}>
      <JobChanges firstSeen={firstSeen} job={job} />
      <PayCard work={job} />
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
