import * as z from 'zod';
import { agreement } from './agreements';
import { byId, route } from './contract';
import { cents, day, id, instant, text } from './fields';
import { offeredPay, offeredRate, pay, rateCents, ratesLike } from './pay';
import { shownJob } from './postings';
import { expectedQuantity, schedule } from './schedule';

export const offerStatus = z.enum(['sent', 'accepted', 'declined', 'expired', 'withdrawn']);
export type OfferStatus = z.infer<typeof offerStatus>;

export const offer = schedule.extend({
  id,
  applicationId: id,
  ...offeredPay.shape,
  expectedQuantity,
  terms: z.string(),
  status: offerStatus,
  /** True when it took the place of the offer before it. */
  isRevision: z.boolean(),
  /** True when the guarantee pays its placement fee. */
  isFreeReplacement: z.boolean(),
  declineReason: z.string().nullable(),
  sentAt: instant,
  expiresAt: instant,
});
export type Offer = z.infer<typeof offer>;

/** Where an application stands: its latest offer, and the job as posted. */
export const shownHiring = z.object({
  offer: schedule.extend({ id, ...pay.shape, status: offerStatus }).nullable(),
  job: shownJob,
});
export type ShownHiring = z.infer<typeof shownHiring>;

/** For a step that turns down an offer or an application, whatever the job now says. */
export const shownOffer = shownHiring.pick({ offer: true });

const maxTermsLength = 5000;
const maxDeclineReasonLength = 500;

/** Dates that are left out are those applied for that are still open, and the quantity follows them. */
export const newOffer = schedule.partial().extend({
  rateCents,
  feeCents: cents,
  /** One for each of the posting's other rates. */
  otherRates: ratesLike(offeredRate.omit({ days: true, included: true })).optional(),
  startOn: day,
  terms: text(maxTermsLength, 'Give the terms as text; it may be empty.'),
  expectedQuantity: expectedQuantity.optional(),
  confirmLowerRate: z.boolean('Use true or false.').default(false),
});
export type NewOffer = z.infer<typeof newOffer>;

export const offerRoutes = {
  send: route({
    method: 'POST',
    path: '/applications/:id/offers',
    summary: 'Sends an offer, if its fee is the one that the server works out',
    access: ['facility'],
    params: byId,
    body: newOffer,
    shown: shownHiring,
    response: offer,
  }),
  revise: route({
    method: 'POST',
    path: '/offers/:id/revise',
    summary: 'Withdraws a live offer and sends another in its place, or does neither',
    access: ['facility'],
    params: byId,
    body: newOffer,
    shown: shownHiring,
    response: offer,
  }),
  withdraw: route({
    method: 'POST',
    path: '/offers/:id/withdraw',
    summary: 'Withdraws a live offer, at no cost',
    access: ['facility'],
    params: byId,
    shown: shownOffer,
    response: offer,
  }),
  accept: route({
    method: 'POST',
    path: '/offers/:id/accept',
    summary: 'Accepts an offer: makes the agreement, takes its days and bills a placement',
    access: ['radiologist'],
    params: byId,
    shown: shownHiring,
    response: agreement,
  }),
  decline: route({
    method: 'POST',
    path: '/offers/:id/decline',
    summary: 'Declines an offer',
    access: ['radiologist'],
    params: byId,
    body: z.object({ reason: text(maxDeclineReasonLength).optional() }),
    shown: shownOffer,
    response: offer,
  }),
};
