import { bankDetailsRoutes } from '@/types/bankDetails';
import { meRoutes } from '@/types/me';
import type { Failure } from '@/types/remote';
import { freshSignInField, signInRoutes } from '@/types/signIn';
import { teamRoutes } from '@/types/team';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';

export const useSaveRadiologist = defineWrite(meRoutes.saveRadiologist, [
  'account',
  'packet',
  'feed',
]);
export const useSaveFacility = defineWrite(meRoutes.saveFacility, ['account', 'postings']);
export const useSaveBankDetails = defineWrite(bankDetailsRoutes.save, ['account', 'billing']);
export const useRenewWithCode = defineWrite(signInRoutes.renewWithCode, []);
export const useSignOutElsewhere = defineWrite(signInRoutes.signOutElsewhere, []);
// These two can end the session, after which fetching anything would only be refused.
export const useDeleteAccount = defineWrite(meRoutes.deleteAccount, []);
export const useRemoveMember = defineWrite(teamRoutes.removeMember, []);

export const useDeletionEffects = defineRead(meRoutes.readDeletionEffects, [
  'account',
  'agreements',
]);
export const useTeam = defineRead(teamRoutes.read, ['account']);
export const useInvite = defineWrite(teamRoutes.invite, ['account']);
export const useWithdrawInvitation = defineWrite(teamRoutes.withdrawInvitation, ['account']);
export const useAcceptInvitation = defineWrite(meRoutes.acceptInvitation, ['account']);
export const useDeclineInvitation = defineWrite(meRoutes.declineInvitation, ['account']);

export function needsFreshSignIn(failure: Failure | undefined): boolean {
  return failure?.errors[0]?.field === freshSignInField;
}
