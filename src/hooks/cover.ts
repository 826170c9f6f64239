import { coverRoutes } from '@/types/cover';
import { coverageRoutes } from '@/types/coverage';
import { jobInvitationRoutes } from '@/types/jobInvitations';
import { scheduleImportRoutes } from '@/types/scheduleImports';
import type { Tag } from '@/types/tags';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';

const hiring: Tag[] = ['postings', 'applications', 'agreements'];

export const useCover = defineRead(coverRoutes.read, hiring);
export const useReopenPlace = defineWrite(coverRoutes.reopenPlace, hiring);

export const usePastRadiologists = defineRead(jobInvitationRoutes.listPastRadiologists, hiring);
export const useInvite = defineWrite(jobInvitationRoutes.invite, ['postings']);
export const useInvitedJobs = defineRead(jobInvitationRoutes.listOwn, ['applications', 'feed']);

export const useCoverage = defineRead(coverageRoutes.read, hiring);
export const usePostedSchedule = defineRead(scheduleImportRoutes.readPosted, hiring);
export const useImportSchedule = defineWrite(scheduleImportRoutes.publish, hiring);
