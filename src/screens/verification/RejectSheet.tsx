import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { Notice } from '@/components/primitives/Notice';
import { Sheet } from '@/components/primitives/Sheet';
import { TextField } from '@/components/primitives/TextField';
import { formatItemName } from '@/helpers/format/packets';
import { showFailure } from '@/hooks/forms';
import type { SheetControl } from '@/hooks/keptSheet';
import { useReject } from '@/hooks/verification';
import { rejection, type Review } from '@/types/verification';

const reasonForm = rejection.pick({ reason: true });

interface Props {
  review: Review;
  /** The revision that the operator looked at. */
  revision: number;
  onRejected: (nextId: string | null) => void;
  sheet: SheetControl;
}

export function RejectSheet({ review, revision, onRejected, sheet }: Props): ReactNode {
  const reject = useReject();
  const isExclusion = review.kind === 'exclusion';
  const form = useForm({
    resolver: zodResolver(reasonForm),
    defaultValues: {
      reason: isExclusion ? 'Your name and birth date are on the OIG exclusion list.' : '',
    },
  });
  const submit = form.handleSubmit(async ({ reason }) => {
    const { data, error } = await reject({ params: { id: review.id }, body: { revision, reason } });
    if (error) showFailure(form, error);
    else onRejected(data.nextId);
  });
  if (!sheet.isOpen) return null;
  return (
    <Sheet
      title={formatItemName(review)}
      onClose={sheet.close}
      footer={
        <SubmitButton control={form.control} label="Reject with this reason" onPress={submit} />
      }
    >
      <Notice
        tone="warning"
        message={
          isExclusion &&
          'This withdraws their applications and tells facilities with a live agreement. It stands for as long as the row is on the list.'
        }
      />
      <Bound control={form.control} name="reason">
        {(field) => (
          <TextField
            {...field}
            label="Reason"
            hint={`${review.fullName} will read this.`}
            multiline
            autoFocus
          />
        )}
      </Bound>
    </Sheet>
  );
}
