import { postingRoutes } from '@/types/postings';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';

export const useOwnPostings = defineList(postingRoutes.listOwn, ['postings']);
export const usePosting = defineRead(postingRoutes.read, ['postings']);
export const useCreatePosting = defineWrite(postingRoutes.create, ['postings']);
export const useEditPosting = defineWrite(postingRoutes.edit, ['postings', 'applications']);
export const useClosePosting = defineWrite(postingRoutes.close, ['postings', 'applications']);
export const useDuplicatePosting = defineWrite(postingRoutes.duplicate, ['postings']);
export const useRepostPosting = defineWrite(postingRoutes.repost, ['postings', 'applications']);
export const useDeletePosting = defineWrite(postingRoutes.remove, ['postings']);
export const useMarkApplicantsSeen = defineWrite(postingRoutes.markApplicantsSeen, ['postings']);
