import { applicationRoutes } from '@/types/applications';
import { offerRoutes } from '@/types/offers';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';

export const useOwnApplications = defineList(applicationRoutes.listOwn, ['applications']);
export const useApplicants = defineList(applicationRoutes.listForPosting, ['applications']);
export const useApplication = defineRead(applicationRoutes.read, ['applications']);
export const useApply = defineWrite(applicationRoutes.create, [
  'applications',
  'feed',
  'conversations',
]);
export const useSendOffer = defineWrite(offerRoutes.send, ['applications', 'conversations']);
export const useAcceptOffer = defineWrite(offerRoutes.accept, [
  'applications',
  'feed',
  'agreements',
  'conversations',
]);
export const useDeclineOffer = defineWrite(offerRoutes.decline, ['applications', 'conversations']);
export const useWithdrawApplication = defineWrite(applicationRoutes.withdraw, [
  'applications',
  'feed',
  'conversations',
]);
export const useRejectApplicant = defineWrite(applicationRoutes.reject, [
  'applications',
  'postings',
  'conversations',
]);
