import type { ApplicationStatus } from '@/types/applications';
import type { OfferStatus } from '@/types/offers';
import type { Transitions } from './transitions';

export const applicationTransitions = {
  offer: { from: ['applied', 'declined', 'accepted'], to: 'offered' },
  accept: { from: ['offered'], to: 'accepted' },
  decline: { from: ['offered'], to: 'declined' },
  loseOffer: { from: ['offered'], to: 'applied' },
  withdraw: { from: ['applied', 'offered', 'declined'], to: 'withdrawn' },
  applyAgain: { from: ['withdrawn', 'accepted'], to: 'applied' },
  reject: { from: ['applied', 'offered', 'declined'], to: 'rejected' },
  // As after a declined offer: nobody owes an answer, and the facility may offer again.
  loseAgreement: { from: ['accepted'], to: 'declined' },
} as const satisfies Transitions<ApplicationStatus>;
export type ApplicationAction = keyof typeof applicationTransitions;

/** After these, an application that has a standing agreement returns to `accepted` instead. */
export const returnsToHire: readonly ApplicationAction[] = [
  'decline',
  'loseOffer',
  'withdraw',
  'reject',
  'loseAgreement',
];

export const offerTransitions = {
  accept: { from: ['sent'], to: 'accepted' },
  decline: { from: ['sent'], to: 'declined' },
  expire: { from: ['sent'], to: 'expired' },
  withdraw: { from: ['sent'], to: 'withdrawn' },
} as const satisfies Transitions<OfferStatus>;
export type OfferAction = keyof typeof offerTransitions;
