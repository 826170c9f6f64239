import { agreementRoutes } from '@/types/agreements';
import type { Side } from '@/types/vocabulary';
import { useAccount } from './account';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';

const changesTheHire = ['agreements', 'applications', 'conversations'] as const;
const returnsDays = [...changesTheHire, 'postings', 'feed'] as const;

export const useAgreements = defineList(agreementRoutes.list, ['agreements']);
export const useAgreement = defineRead(agreementRoutes.read, ['agreements']);
export const useSignAgreement = defineWrite(agreementRoutes.sign, changesTheHire);
export const useEndAgreement = defineWrite(agreementRoutes.end, returnsDays);
export const useCancelAgreement = defineWrite(agreementRoutes.cancel, returnsDays);

/** For screens that both sides of an agreement share. */
export function useSide(): Side {
  return useAccount().facility ? 'facility' : 'radiologist';
}
