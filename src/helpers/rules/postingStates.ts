import type { PostingStatus } from '@/types/postings';
import type { Transitions } from './transitions';

export const postingTransitions = {
  publish: { from: ['draft'], to: 'open' },
  fill: { from: ['open'], to: 'filled' },
  reopen: { from: ['filled'], to: 'open' },
  close: { from: ['draft', 'open'], to: 'closed' },
} as const satisfies Transitions<PostingStatus>;

export function isEditable(status: PostingStatus): boolean {
  return status === 'draft' || status === 'open';
}
