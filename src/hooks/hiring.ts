import { applicationRoutes, type Application } from '@/types/applications';
import { offerRoutes } from '@/types/offers';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';
import { useListed } from './store/useListed';

const byFacility = ['applications', 'postings', 'conversations'] as const;
const byRadiologist = ['applications', 'feed', 'conversations'] as const;

export const useOwnApplications = defineList(applicationRoutes.listOwn, [
  'applications',
  'agreements',
]);
export const useApplicants = defineList(applicationRoutes.listForPosting, [
  'applications',
  'agreements',
]);
export const useApplication = defineRead(applicationRoutes.read, [
  'applications',
  'agreements',
  'packet',
]);

export function useListedApplication(id: string | false): Application | undefined {
  return useListed(applicationRoutes.listOwn, id);
}

export const useApply = defineWrite(applicationRoutes.create, byRadiologist);
export const useWithdrawApplication = defineWrite(applicationRoutes.withdraw, byRadiologist);
export const useAcceptOffer = defineWrite(offerRoutes.accept, [...byRadiologist, 'agreements']);
export const useDeclineOffer = defineWrite(offerRoutes.decline, byRadiologist);

export const useRejectApplicant = defineWrite(applicationRoutes.reject, byFacility);
export const useSendOffer = defineWrite(offerRoutes.send, byFacility);
export const useReviseOffer = defineWrite(offerRoutes.revise, byFacility);
export const useWithdrawOffer = defineWrite(offerRoutes.withdraw, byFacility);
