import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Rate } from '@/components/jobs/Rate';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { useFeedback } from '@/components/primitives/Feedback';
import { Sheet } from '@/components/primitives/Sheet';
import { TextField } from '@/components/primitives/TextField';
import { showFailure } from '@/hooks/forms';
import { useApply } from '@/hooks/hiring';
import { newApplication } from '@/types/applications';
import type { Job } from '@/types/feed';

const noteForm = newApplication.pick({ note: true });

export function ApplySheet({ job, onClose }: { job: Job; onClose: () => void }): ReactNode {
  const apply = useApply();
  const { toast } = useFeedback();
  const form = useForm({ resolver: zodResolver(noteForm), defaultValues: { note: '' } });
  const submit = form.handleSubmit(async ({ note }) => {
    const { error } = await apply({
      params: { id: job.id },
      body: { note, termsVersion: job.termsVersion },
    });
    if (error) return showFailure(form, error);
    toast('Application sent');
    onClose();
  });

  return (
    <Sheet
      title={job.title}
      onClose={onClose}
      footer={<SubmitButton control={form.control} label="Send application" onPress={submit} />}
    >
      <Rate rateCents={job.rateCents} rateUnit={job.rateUnit} />
      <Bound control={form.control} name="note">
        {(field) => (
          <TextField {...field} value={field.value ?? ''} label="Note (optional)" multiline />
        )}
      </Bound>
    </Sheet>
  );
}
