import * as z from 'zod';
import { agreement } from './agreements';
import { byId, route } from './contract';
import { cents, day, id, instant, text } from './fields';
import { rateCents, rateUnit } from './postings';
import { expectedQuantity, schedule } from './schedule';

export const offerStatus = z.enum(['sent', 'accepted', 'declined', 'expired', 'withdrawn']);
export type OfferStatus = z.infer<typeof offerStatus>;

export const offer = schedule.extend({
  id,
  applicationId: id,
  rateCents,
  rateUnit,
  /** The fee line as the facility saw it: 15% of one unit, or the placement fee. */
  feeCents: cents,
  expectedQuantity,
  terms: z.string(),
  status: offerStatus,
  declineReason: z.string().nullable(),
  sentAt: instant,
  expiresAt: instant,
});
export type Offer = z.infer<typeof offer>;

/** Dates that are left out come from the posting. */
export const newOffer = schedule.partial().extend({
  rateCents,
  feeCents: cents,
  startOn: day,
  terms: text(5000, 'Give the terms as text; it may be empty.'),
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
    response: offer,
  }),
  accept: route({
    method: 'POST',
    path: '/offers/:id/accept',
    summary: 'Accepts an offer: makes the agreement, takes an opening and bills a placement',
    access: ['radiologist'],
    params: byId,
    response: agreement,
  }),
  decline: route({
    method: 'POST',
    path: '/offers/:id/decline',
    summary: 'Declines an offer',
    access: ['radiologist'],
    params: byId,
    body: z.object({ reason: text(500).optional() }),
    response: offer,
  }),
};
