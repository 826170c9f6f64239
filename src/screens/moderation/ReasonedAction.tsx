import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Sheet } from '@/components/primitives/Sheet';
import { Text } from '@/components/primitives/Text';
import { TextField } from '@/components/primitives/TextField';
import { showFailure } from '@/hooks/forms';
import { moderationReason } from '@/types/moderation';
import type { Outcome } from '@/types/remote';

interface Props {
  verb: string;
  subject: string;
  consequence: string;
  success: string;
  act: (body: { reason: string }) => Promise<Outcome<unknown>>;
}

/** A button that first asks for the reason that the facility will be given. */
export function ReasonedAction({ verb, subject, consequence, success, act }: Props): ReactNode {
  const { toast } = useFeedback();
  const [isAsking, setIsAsking] = useState(false);
  const form = useForm({ resolver: zodResolver(moderationReason), defaultValues: { reason: '' } });
  const submit = form.handleSubmit(async (body) => {
    const { error } = await act(body);
    if (error) return showFailure(form, error);
    setIsAsking(false);
    toast(success);
  });
  return (
    <>
      <Button
        kind="danger"
        label={verb}
        spokenLabel={`${verb}: ${subject}`}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Sheet
          title={`${verb} ${subject}?`}
          onClose={() => setIsAsking(false)}
          footer={<SubmitButton control={form.control} label={verb} onPress={submit} />}
        >
          <Text color="muted">{consequence}</Text>
          <Bound control={form.control} name="reason">
            {(field) => (
              <TextField {...field} label="Reason" hint="The facility reads this." multiline />
            )}
          </Bound>
        </Sheet>
      )}
    </>
  );
}
