import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { BankFields, blankBankDetails } from '@/components/account/BankFields';
import { SubmitButton } from '@/components/primitives/Bound';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { Sheet } from '@/components/primitives/Sheet';
import { useSetPayeeDetails } from '@/hooks/bank';
import { showFailure } from '@/hooks/forms';
import type { SheetControl } from '@/hooks/sheet';
import { useSheetForm } from '@/hooks/sheetForm';
import type { UnsentPayout } from '@/types/bank';
import { bankDetails } from '@/types/bankDetails';
import { useAskIfSameAccount } from '../account/useAskIfSameAccount';

export function PayeeSheet({
  payout,
  sheet,
}: {
  payout: UnsentPayout;
  sheet: SheetControl;
}): ReactNode {
  const setDetails = useSetPayeeDetails();
  const params = { id: payout.radiologistId };
  const saveOrAsk = useAskIfSameAccount((body) => setDetails({ params, body }));
  const { toast } = useFeedback();
  const form = useSheetForm(sheet, {
    resolver: zodResolver(bankDetails),
    defaultValues: blankBankDetails,
  });
  const submit = form.handleSubmit(async (body) => {
    const error = await saveOrAsk(body);
    if (error) return showFailure(form, error);
    toast('Bank details saved, payout due again');
    sheet.finish();
  });

  if (!sheet.isOpen) return null;
  return (
    <Sheet
      title={`Bank details of ${payout.radiologistName}`}
      onClose={sheet.close}
      footer={<SubmitButton control={form.control} label="Save bank details" onPress={submit} />}
    >
      <Notice
        tone="warning"
        message="Make sure that these come from the radiologist. A deposit cannot be called back."
      />
      <BankFields control={form.control} />
    </Sheet>
  );
}
