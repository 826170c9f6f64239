import { publicJobAddress } from '@/types/addresses';
import type { Posting } from '@/types/postings';
import { addressOf } from './address';

/** The public page while there is one, since it needs no account; otherwise the job in the app. */
export function sharedAddressOf(job: Pick<Posting, 'id' | 'status' | 'isPublic'>): string {
  return job.isPublic && job.status === 'open'
    ? publicJobAddress.replace(':id', job.id)
    : addressOf('Job', { id: job.id });
}
