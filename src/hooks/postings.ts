import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Application } from '@/types/applications';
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
const useMarkApplicantsSeen = defineWrite(postingRoutes.markApplicantsSeen, ['postings']);

/** The ids of the applications that nobody had seen. They stay marked until the screen is left. */
export function useNewApplicants(postingId: string, shown: Application[] = []): string[] {
  const isFocused = useIsFocused();
  const markSeen = useMarkApplicantsSeen();
  const [ids, setIds] = useState<string[]>([]);
  const latest = shown.reduce((last, { createdAt }) => (createdAt > last ? createdAt : last), '');
  useEffect(() => {
    if (!isFocused || !latest) return;
    void markSeen({ params: { id: postingId } }).then(({ data }) => {
      if (data) setIds((earlier) => [...earlier, ...data.applicationIds]);
    });
  }, [isFocused, latest, markSeen, postingId]);
  return ids;
}
