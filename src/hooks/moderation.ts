import { moderationRoutes } from '@/types/moderation';
import { defineList } from './store/defineList';
import { defineWrite } from './store/defineWrite';

export const useModeratedPostings = defineList(moderationRoutes.listPostings, ['postings']);
export const useModeratedFacilities = defineList(moderationRoutes.listFacilities, ['postings']);
export const useTakeDown = defineWrite(moderationRoutes.takeDown, ['postings']);
export const useSuspend = defineWrite(moderationRoutes.suspend, ['postings']);
export const useReinstate = defineWrite(moderationRoutes.reinstate, ['postings']);
