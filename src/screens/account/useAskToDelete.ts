import { useFeedback } from '@/components/primitives/Feedback';
import { deletionWarnings } from '@/helpers/wording/deletion';
import { useAccount } from '@/hooks/account';
import { useForgetSession } from '@/hooks/session';
import { useDeleteAccount } from '@/hooks/settings';
import type { DeletionEffects } from '@/types/me';
import type { Remote } from '@/types/remote';

/** As for someone who has not finished onboarding. */
const noEffects = {
  agreementsEnded: 0,
  agreementsCancelled: 0,
  isLastMember: false,
  isLastOperator: false,
};

export function useAskToDelete(remote?: Remote<DeletionEffects>): () => Promise<void> {
  const effects = remote?.data ?? noEffects;
  const { user } = useAccount();
  const { confirm, report } = useFeedback();
  const deleteAccount = useDeleteAccount();
  const forgetSession = useForgetSession();
  return async () => {
    const isSure = await confirm({
      title: 'Delete your account?',
      message: [
        `This deletes the account of ${user.email} at once, and cannot be undone.`,
        ...deletionWarnings(effects),
      ].join('\n\n'),
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isSure) return;
    const isDeleted = report(await deleteAccount({ shown: effects }), 'Your account is deleted');
    await (isDeleted ? forgetSession() : remote?.refresh());
  };
}
