import { useState, type ReactNode } from 'react';
import { PayCard } from '@/components/jobs/PayCard';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { Sheet } from '@/components/primitives/Sheet';
import { TextField } from '@/components/primitives/TextField';
import { formatCount } from '@/helpers/format/money';
import { jobChanges } from '@/helpers/wording/jobChanges';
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
  const { toast } = useFeedback();
  const [note = '', setNote] = useRememberedText(`application note/${job.id}`);
  const [refusal, setRefusal] = useState<{ job: Job; message: string }>();
  const seen = useSeen(job, jobChanges);
  const closed = closedMessage(job);
  const noteProblem = newApplication.shape.note.safeParse(note).error?.issues[0]?.message;
  const room = maxNoteLength - note.trim().length;
  const count = `${formatCount(Math.abs(room), 'character')} ${room < 0 ? 'too many' : 'left'}.`;

  async function send(): Promise<void> {
    const { error } = await apply({
      params: { id: job.id },
      body: { note, termsVersion: seen.record.termsVersion },
      shown: seen.record,
    });
    if (error) return setRefusal({ job, message: error.message });
    setNote('');
    toast('Application sent');
    onClose();
  }

  const footer = closed ? (
    <Notice tone="warning" message={closed} />
  ) : seen.changes.length > 0 ? (
    // The changes themselves are listed above, from when the job was first opened.
    <Button key="agree" label="Continue with the new terms" onPress={seen.accept} />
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
