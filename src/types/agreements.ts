import * as z from 'zod';
import { byId, route } from './contract';
import { cents, id, instant } from './fields';
import { jobType, rateCents, rateUnit } from './postings';
import { expectedQuantity, schedule } from './schedule';

export const agreementStatus = z.enum(['awaitingSignatures', 'signed', 'cancelled', 'ended']);
export type AgreementStatus = z.infer<typeof agreementStatus>;

export const agreement = schedule.extend({
  id,
  offerId: id,
  applicationId: id,
  postingId: id,
  facilityId: id,
  radiologistId: id,
  facilityName: z.string(),
  radiologistName: z.string(),
  title: z.string(),
  type: jobType,
  rateCents,
  rateUnit,
  feeCents: cents,
  expectedQuantity,
  terms: z.string(),
  status: agreementStatus,
  createdAt: instant,
});
export type Agreement = z.infer<typeof agreement>;

export const agreementRoutes = {
  read: route({
    method: 'GET',
    path: '/agreements/:id',
    summary: 'One agreement, for either of its sides',
    access: ['radiologist', 'facility'],
    params: byId,
    response: agreement,
  }),
};
