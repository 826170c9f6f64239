import type { PostingStatus } from '@/types/postings';
import type { Transitions } from './transitions';

export const postingTransitions = {
  publish: { from: ['draft'], to: 'open' },
  fill: { from: ['open'], to: 'filled' },
  reopen: { from: ['filled'], to: 'open' },
  reopenForReplacement: { from: ['open', 'filled', 'closed'], to: 'open' },
  close: { from: ['draft', 'open', 'filled'], to: 'closed' },
} as const satisfies Transitions<PostingStatus>;

export function isEditable(status: PostingStatus): boolean {
  return status !== 'closed';
}
