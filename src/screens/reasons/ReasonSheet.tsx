import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { Bound, FormFailure } from '@/components/primitives/Bound';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { IfUnchanged } from '@/components/primitives/IfUnchanged';
import { Sheet } from '@/components/primitives/Sheet';
import { Text } from '@/components/primitives/Text';
import { TextField } from '@/components/primitives/TextField';
import { showFailure } from '@/hooks/forms';
import type { SheetControl } from '@/hooks/sheet';
import { useSheetForm } from '@/hooks/sheetForm';
import type { Outcome, Seen } from '@/types/remote';

interface Props<Reply> {
  sheet: SheetControl;
  /** The record that the step is bound to, if it can change while the sheet is open. */
  seen?: Seen<unknown>;
  title: string;
  /** What follows from the step. */
  message?: string;
  /** The route's own rule for the reason, which is optional if it may be empty. */
  rule: z.ZodString;
  hint?: string;
  suggestion?: string;
  confirmLabel: string;
  success: string;
  isDestructive?: boolean;
  send: (reason: string) => Promise<Outcome<Reply>>;
  onSent?: (reply: Reply) => void;
  /** Further fields, above the reason. */
  children?: ReactNode;
}

/** Asks before a step that someone else is told about, and for its reason. */
export function ReasonSheet<Reply>({ sheet, rule, ...props }: Props<Reply>): ReactNode {
  const { toast } = useFeedback();
  const form = useSheetForm(sheet, {
    resolver: zodResolver(z.object({ reason: rule })),
    defaultValues: { reason: props.suggestion ?? '' },
  });
  const submit = form.handleSubmit(async ({ reason }) => {
    const outcome = await props.send(reason);
    if (outcome.error) return showFailure(form, outcome.error);
    toast(props.success);
    sheet.finish();
    props.onSent?.(outcome.data);
  });

  if (!sheet.isOpen) return null;
  const isOptional = rule.safeParse('').success;
  return (
    <Sheet
      title={props.title}
      onClose={sheet.close}
      footer={
        <IfUnchanged seen={props.seen} onContinue={() => form.clearErrors('root')}>
          <FormFailure control={form.control} />
          <Button
            kind={props.isDestructive ? 'danger' : 'primary'}
            label={props.confirmLabel}
            onPress={submit}
            needsConnection
          />
        </IfUnchanged>
      }
    >
      {props.message ? <Text>{props.message}</Text> : null}
      {props.children}
      <Bound control={form.control} name="reason">
        {(field) => (
          <TextField
            {...field}
            label={isOptional ? 'Reason (optional)' : 'Reason'}
            hint={props.hint}
            multiline
            autoFocus={!isOptional}
          />
        )}
      </Bound>
    </Sheet>
  );
}
