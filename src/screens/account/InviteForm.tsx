import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { AddressesField } from '@/components/account/AddressesField';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { Card } from '@/components/primitives/Card';
import { useFeedback } from '@/components/primitives/Feedback';
import { formatCount } from '@/helpers/format/money';
import { typedAddresses } from '@/helpers/rules/accountForms';
import { showFailure } from '@/hooks/forms';
import { useInvite } from '@/hooks/settings';
import { useStoredForm } from '@/hooks/storedForm';
import { teamRoutes } from '@/types/team';

const inviteForm = z.object({ emails: typedAddresses }).pipe(teamRoutes.invite.body);
const halfTyped = z.object({ emails: z.string() });

export function InviteForm(): ReactNode {
  const invite = useInvite();
  const { toast } = useFeedback();
  const form = useForm({ resolver: zodResolver(inviteForm), defaultValues: { emails: '' } });
  const forget = useStoredForm(form, 'invitations/team', halfTyped);
  const submit = form.handleSubmit(async (body) => {
    const { data, error } = await invite({ body });
    if (error) return showFailure(form, error);
    const sent = data.invitations.filter(({ email }) => body.emails.includes(email)).length;
    form.reset();
    void forget();
    toast(sent === 0 ? 'Already in the team' : `${formatCount(sent, 'invitation')} sent`);
  });
  return (
    <Card>
      <Bound control={form.control} name="emails">
        {(field) => (
          <AddressesField
            {...field}
            label="Invite colleagues"
            enterKeyHint="send"
            onSubmitEditing={() => void submit()}
          />
        )}
      </Bound>
      <SubmitButton control={form.control} label="Invite" onPress={submit} />
    </Card>
  );
}
