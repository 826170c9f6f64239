import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { BankFields, blankBankDetails } from '@/components/account/BankFields';
import { SubmitButton } from '@/components/primitives/Bound';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Fact } from '@/components/primitives/Fact';
import { useFeedback } from '@/components/primitives/Feedback';
import { Screen } from '@/components/primitives/Screen';
import { Text } from '@/components/primitives/Text';
import { dayAt } from '@/helpers/calendar/days';
import { confirmPresence } from '@/helpers/device/presence';
import { formatPayoutAccount } from '@/helpers/format/bankAccount';
import { formatShortDay } from '@/helpers/format/dates';
import { useAccount } from '@/hooks/account';
import { showFailure } from '@/hooks/forms';
import { useGo } from '@/hooks/navigation';
import { needsFreshSignIn, useSaveBankDetails } from '@/hooks/settings';
import { useSheet } from '@/hooks/sheet';
import { bankDetails, type BankDetails } from '@/types/bankDetails';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { FreshSignInSheet } from './FreshSignInSheet';
import { useAskIfSameAccount } from './useAskIfSameAccount';

export default function BankDetailsScreen(): ReactNode {
  const go = useGo();
  const { payoutAccount } = useAccount();
  const { toast } = useFeedback();
  const saveBankDetails = useSaveBankDetails();
  const saveOrAsk = useAskIfSameAccount((body) => saveBankDetails({ body }));
  const [isChanging, setIsChanging] = useState(false);
  const signingIn = useSheet<true>();
  const form = useForm<BankDetails>({
    resolver: zodResolver(bankDetails),
    defaultValues: blankBankDetails,
  });
  useLeaveGuard(form.formState.isDirty);

  async function save(body: BankDetails): Promise<void> {
    const error = await saveOrAsk(body);
    if (needsFreshSignIn(error)) return signingIn.open(true);
    if (error) return showFailure(form, error);
    form.reset();
    setIsChanging(false);
    toast('Bank details saved');
  }

  const submit = form.handleSubmit(async (body) => {
    if (await confirmPresence('Confirm your new bank details')) return save(body);
    form.setError('root', {
      message: 'Nothing was saved, because the phone could not confirm that it is you.',
    });
  });

  const showsForm = isChanging || !payoutAccount;
  return (
    <Screen
      title="Bank details"
      onBack={go.back}
      isNarrow
      footer={
        showsForm ? (
          <SubmitButton control={form.control} label="Save" onPress={submit} />
        ) : (
          <Button label="Change bank details" onPress={() => setIsChanging(true)} />
        )
      }
    >
      {payoutAccount && (
        <Card>
          <Fact
            icon="credit-card"
            text={formatPayoutAccount(payoutAccount)}
            detail={`Saved ${formatShortDay(dayAt(payoutAccount.updatedAt))}`}
          />
        </Card>
      )}
      <Text color="muted">
        Your whole rate is paid by direct deposit. A change needs a fresh sign-in, and we tell you
        of it by e-mail.
      </Text>
      {showsForm && <BankFields control={form.control} />}
      {signingIn.subject && (
        <FreshSignInSheet sheet={signingIn} onRenewed={form.handleSubmit(save)} />
      )}
    </Screen>
  );
}
