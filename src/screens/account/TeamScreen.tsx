import type { ReactNode } from 'react';
import { ActionRow } from '@/components/account/ActionRow';
import { Card } from '@/components/primitives/Card';
import { useFeedback } from '@/components/primitives/Feedback';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { Section } from '@/components/primitives/Section';
import { dayAt } from '@/helpers/calendar/days';
import { formatDay } from '@/helpers/format/dates';
import { useAccount, useFacility, useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import { useForgetSession } from '@/hooks/session';
import { useRemoveMember, useTeam, useWithdrawInvitation } from '@/hooks/settings';
import { InviteForm } from './InviteForm';

export default function TeamScreen(): ReactNode {
  const go = useGo();
  const { user } = useAccount();
  const facility = useFacility();
  const today = useToday();
  const team = useTeam({});
  const { confirm, report } = useFeedback();
  const removeMember = useRemoveMember();
  const withdraw = useWithdrawInvitation();
  const forgetSession = useForgetSession();

  function handOverNote(email: string): string {
    const successor = team.data?.members.find((member) => member.email !== email);
    return email === facility.billingEmail && successor
      ? ` Invoices go to ${successor.email} in place of ${email}.`
      : '';
  }

  async function remove(id: string, email: string): Promise<void> {
    const isSure = await confirm({
      title: 'Remove this member?',
      message: `${email} loses access at once. Invitations that they sent are withdrawn.${handOverNote(email)}`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isSure) return;
    report(await removeMember({ params: { id } }), 'Member removed');
    await team.refresh();
  }

  async function leave(): Promise<void> {
    const isSure = await confirm({
      title: 'Leave this team?',
      message: `You are signed out, and need a new invitation to return to ${facility.name}.${handOverNote(user.email)}`,
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isSure && report(await removeMember({ params: { id: user.id } }), 'You left the team'))
      await forgetSession();
  }

  if (!team.data) return <PendingScreen title="Team" onBack={go.back} remote={team} />;
  const { members, invitations } = team.data;
  const colleagues = members.filter(({ id }) => id !== user.id);
  return (
    <Screen title="Team" onBack={go.back} onRefresh={team.refresh} aside={<InviteForm />}>
      <Section title="Members">
        <Card>
          <ActionRow
            icon="user"
            title={user.email}
            detail="You"
            action={colleagues.length > 0 ? { label: 'Leave', onPress: leave } : undefined}
          />
          {colleagues.map(({ id, email }) => (
            <ActionRow
              key={id}
              icon="user"
              title={email}
              action={{ label: 'Remove', onPress: () => remove(id, email) }}
            />
          ))}
        </Card>
      </Section>
      {invitations.length > 0 && (
        <Section title="Invited">
          <Card>
            {invitations.map(({ id, email, expiresAt }) => (
              <ActionRow
                key={id}
                icon="mail"
                title={email}
                detail={`Can join until ${formatDay(dayAt(expiresAt, facility.timeZone), today)}`}
                action={{
                  label: 'Withdraw',
                  onPress: async () =>
                    report(await withdraw({ params: { id } }), 'Invitation withdrawn'),
                }}
              />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
