import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { useFeedback } from '@/components/primitives/Feedback';
import { IfUnchanged } from '@/components/primitives/IfUnchanged';
import { Notice } from '@/components/primitives/Notice';
import { Sheet } from '@/components/primitives/Sheet';
import { SumRow } from '@/components/primitives/SumRow';
import { TextField } from '@/components/primitives/TextField';
import { restoreCheckChanges } from '@/helpers/wording/recordChanges';
import { useFinishRestoreCheck } from '@/hooks/bank';
import { showFailure } from '@/hooks/forms';
import { useSeen } from '@/hooks/seen';
import type { SheetControl } from '@/hooks/sheet';
import { useSheetForm } from '@/hooks/sheetForm';
import { restoreCheckResult, type RestoreCheck } from '@/types/bank';

interface Props {
  check: RestoreCheck;
  sheet: SheetControl;
}

export function RestoreCheckSheet({ check, sheet }: Props): ReactNode {
  const finish = useFinishRestoreCheck();
  const { toast } = useFeedback();
  const seen = useSeen(check, restoreCheckChanges, sheet.isOpen);
  const form = useSheetForm(sheet, {
    resolver: zodResolver(restoreCheckResult),
    defaultValues: { lastTrace: '' },
  });
  const submit = form.handleSubmit(async (body) => {
    const { error } = await finish({ body, shown: seen.record });
    if (error) return showFailure(form, error);
    toast('Check finished, bank files can be made');
    sheet.finish();
  });

  if (!sheet.isOpen) return null;
  return (
    <Sheet
      title="Finish the check"
      onClose={sheet.close}
      footer={
        <IfUnchanged seen={seen} onContinue={() => form.clearErrors('root')}>
          <SubmitButton control={form.control} label="Resume bank files" onPress={submit} />
        </IfUnchanged>
      }
    >
      <SumRow label="Marked as sent" cents={check.markedCents} kind="total" />
      <Notice
        tone="warning"
        message="This should be what your bank has paid out since the backup, less what came back. A payout that went out and is not marked is paid twice."
      />
      <Bound control={form.control} name="lastTrace">
        {(field) => (
          <TextField
            {...field}
            value={field.value ?? ''}
            label="Last trace number"
            hint="The 15 digits that end the last deposit in the last file you sent. Leave it empty if you sent none since the backup."
            inputMode="numeric"
          />
        )}
      </Bound>
    </Sheet>
  );
}
