import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { Stack } from '@/components/primitives/Stack';
import { emailInput, TextField } from '@/components/primitives/TextField';
import { showFailure } from '@/hooks/forms';
import { useRequestCode } from '@/hooks/session';
import { codeRequest } from '@/types/signIn';

interface Props {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: Props): ReactNode {
  const requestCode = useRequestCode();
  const form = useForm({
    resolver: zodResolver(codeRequest),
    defaultValues: { email: initialEmail },
  });
  const submit = form.handleSubmit(async (body) => {
    const { error } = await requestCode({ body });
    if (error) showFailure(form, error);
    else onCodeSent(body.email);
  });

  return (
    <Stack gap="md">
      <Bound control={form.control} name="email">
        {(field) => (
          <TextField
            {...field}
            {...emailInput}
            label="E-mail"
            hint="New here? The same step creates your account."
            enterKeyHint="send"
            onSubmitEditing={() => void submit()}
          />
        )}
      </Bound>
      <SubmitButton control={form.control} label="Send code" onPress={submit} />
    </Stack>
  );
}
