import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { useFeedback } from '@/components/primitives/Feedback';
import { Sheet } from '@/components/primitives/Sheet';
import { Text } from '@/components/primitives/Text';
import { TextField } from '@/components/primitives/TextField';
import { confirmPresence } from '@/helpers/device/presence';
import { useSide, useSignAgreement } from '@/hooks/agreements';
import { showFailure } from '@/hooks/forms';
import type { SheetControl } from '@/hooks/sheet';
import { signature, type Agreement } from '@/types/agreements';

export function SignSheet({
  agreement,
  sheet,
}: {
  agreement: Agreement;
  sheet: SheetControl;
}): ReactNode {
  const sign = useSignAgreement();
  const side = useSide();
  const { toast } = useFeedback();
  const form = useForm({ resolver: zodResolver(signature), defaultValues: { typedName: '' } });
  const submit = form.handleSubmit(async (body) => {
    if (!(await confirmPresence('Confirm your signature'))) {
      return form.setError('root', {
        message: 'Nothing was signed: your phone could not confirm that it is you.',
      });
    }
    const { data, error } = await sign({ params: { id: agreement.id }, body });
    if (error) return showFailure(form, error);
    toast(data.status === 'signed' ? 'Signed by both sides' : 'You signed the agreement');
    sheet.finish();
  });

  if (!sheet.isOpen) return null;
  return (
    <Sheet
      title="Sign the agreement"
      onClose={sheet.close}
      footer={<SubmitButton control={form.control} label="Agree and sign" onPress={submit} />}
    >
      <Bound control={form.control} name="typedName">
        {(field) => (
          <TextField
            {...field}
            label="Your full name"
            hint={side === 'facility' ? `You sign for ${agreement.facilityName}.` : undefined}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      </Bound>
      <Text>{agreement.consent}</Text>
    </Sheet>
  );
}
