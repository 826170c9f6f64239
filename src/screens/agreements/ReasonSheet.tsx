import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Bound, FormFailure } from '@/components/primitives/Bound';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Sheet } from '@/components/primitives/Sheet';
import { Text } from '@/components/primitives/Text';
import { TextField } from '@/components/primitives/TextField';
import { showFailure } from '@/hooks/forms';
import type { SheetControl } from '@/hooks/keptSheet';
import { closing } from '@/types/agreements';
import type { Outcome } from '@/types/remote';
import { withReason } from '@/types/timesheets';

interface Props {
  sheet: SheetControl;
  title: string;
  message: string;
  confirmLabel: string;
  success: string;
  isReasonOptional?: boolean;
  isDestructive?: boolean;
  send: (reason: string) => Promise<Outcome<unknown>>;
}

/** Asks before a step that the other side is told about, and for its reason. */
export function ReasonSheet({ sheet, isReasonOptional, ...props }: Props): ReactNode {
  const { toast } = useFeedback();
  const rule = isReasonOptional ? closing.shape.reason.unwrap() : withReason.shape.reason;
  const form = useForm({
    resolver: zodResolver(z.object({ reason: rule })),
    defaultValues: { reason: '' },
  });
  const submit = form.handleSubmit(async ({ reason }) => {
    const { error } = await props.send(reason);
    if (error) return showFailure(form, error);
    toast(props.success);
    sheet.finish();
  });

  if (!sheet.isOpen) return null;
  return (
    <Sheet
      title={props.title}
      onClose={sheet.close}
      footer={
        <>
          <FormFailure control={form.control} />
          <Button
            kind={props.isDestructive ? 'danger' : 'primary'}
            label={props.confirmLabel}
            onPress={submit}
            needsConnection
          />
        </>
      }
    >
      <Text>{props.message}</Text>
      <Bound control={form.control} name="reason">
        {(field) => (
          <TextField
            {...field}
            label={isReasonOptional ? 'Reason (optional)' : 'Reason'}
            multiline
          />
        )}
      </Bound>
    </Sheet>
  );
}
