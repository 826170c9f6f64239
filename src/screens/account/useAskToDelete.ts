import { useFeedback } from '@/components/primitives/Feedback';
import { useAccount } from '@/hooks/account';
import { useForgetSession } from '@/hooks/session';
import { useDeleteAccount } from '@/hooks/settings';

export function useAskToDelete(): () => Promise<void> {
  const { user } = useAccount();
  const { confirm, report } = useFeedback();
  const deleteAccount = useDeleteAccount();
  const forgetSession = useForgetSession();
  return async () => {
    const isSure = await confirm({
      title: 'Delete your account?',
      message: `This deletes the account of ${user.email} at once, and cannot be undone.`,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isSure && report(await deleteAccount({}), 'Your account is deleted')) await forgetSession();
  };
}
