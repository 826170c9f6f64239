import { useFeedback } from '@/components/primitives/Feedback';
import type { NewBankDetails } from '@/types/bankDetails';
import type { Failure, Outcome } from '@/types/remote';

type Save = (body: NewBankDetails) => Promise<Outcome<unknown>>;

/** Saves bank details, and asks first if a payout came back from that very account. */
export function useAskIfSameAccount(
  save: Save,
): (body: NewBankDetails) => Promise<Failure | undefined> {
  const { confirm } = useFeedback();
  return async (body) => {
    const { error } = await save(body);
    const message = error?.errors.find(({ field }) => field === 'confirmSameAccount')?.message;
    if (!error || !message) return error;
    const isSure = await confirm({
      title: 'Use the same account again?',
      message,
      confirmLabel: 'It works again',
      isDestructive: true,
    });
    if (isSure) return (await save({ ...body, confirmSameAccount: true })).error;
    return { ...error, errors: [{ field: 'accountNumber', message }] };
  };
}
