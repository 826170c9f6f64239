import type { AgreementStatus } from '@/types/agreements';
import type { Side } from '@/types/vocabulary';
import type { Notice } from '../platform/notify';
import { changedMeanwhile, type Problem } from '../platform/problems';
import { audienceOf, type AgreementRow } from './agreements';

export function noticeAbout(
  agreement: AgreementRow,
  to: Side,
  title: string,
  body: string,
): Notice {
  return {
    to: audienceOf(agreement, to),
    topic: 'agreements',
    title: `${title}: ${agreement.title}`,
    body,
    opens: ['Agreement', { id: agreement.id }],
  };
}

const standings: Record<AgreementStatus, string> = {
  awaitingSignatures: 'Both sides have not signed this agreement yet. Cancel it instead.',
  signed: 'Both sides have already signed this agreement.',
  cancelled: 'This agreement has been cancelled.',
  ended: 'This agreement has ended.',
};

/** The refusal of a step that the agreement's status does not allow. */
export function outOfStep({ status }: AgreementRow): Problem {
  return changedMeanwhile(standings[status]);
}
