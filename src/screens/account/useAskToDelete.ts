import { useFeedback } from '@/components/primitives/Feedback';
import { deletionWarnings } from '@/helpers/wording/deletion';
import { useAccount } from '@/hooks/account';
import { useForgetSession } from '@/hooks/session';
import { useDeleteAccount } from '@/hooks/settings';
import type { DeletionEffects } from '@/types/me';

export function useAskToDelete(effects?: DeletionEffects): () => Promise<void> {
  const { user } = useAccount();
  const { confirm, report } = useFeedback();
  const deleteAccount = useDeleteAccount();
  const forgetSession = useForgetSession();
  return async () => {
    const isSure = await confirm({
      title: 'Delete your account?',
      message: [
        `This deletes the account of ${user.email} at once, and cannot be undone.`,
        ...(effects ? deletionWarnings(effects) : []),
      ].join('\n\n'),
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isSure && report(await deleteAccount({}), 'Your account is deleted')) await forgetSession();
  };
}
