import * as z from 'zod';
import { byId, pageOf, pageQuery, route } from './contract';
import { id, instant, subspecialty, text } from './fields';
import { offer } from './offers';
import { licenceFit, packetStatus } from './packets';
import { jobSummary } from './postings';

export const applicationStatus = z.enum([
  'applied',
  'offered',
  'accepted',
  'declined',
  'withdrawn',
  'rejected',
]);
export type ApplicationStatus = z.infer<typeof applicationStatus>;

export const application = z.object({
  id,
  postingId: id,
  radiologistId: id,
  conversationId: id,
  note: z.string(),
  status: applicationStatus,
  createdAt: instant,
  job: jobSummary,
  radiologist: z.object({
    fullName: z.string(),
    subspecialties: z.array(subspecialty),
    packetStatus,
    licenceFit,
  }),
  /** The latest offer, whatever became of it. */
  offer: offer.nullable(),
  agreementId: id.nullable(),
});
export type Application = z.infer<typeof application>;

export const maxNoteLength = 1000;
export const newApplication = z.object({
  termsVersion: z.int('Give the termsVersion of the posting that you read.'),
  note: text(maxNoteLength).default(''),
});
export type NewApplication = z.infer<typeof newApplication>;

export const applicationRoutes = {
  create: route({
    method: 'POST',
    path: '/postings/:id/applications',
    summary: 'Applies to a posting on the terms that were read',
    access: ['radiologist'],
    params: byId,
    body: newApplication,
    response: application,
  }),
  listForPosting: route({
    method: 'GET',
    path: '/postings/:id/applications',
    summary: "A posting's applicants, newest first",
    access: ['facility'],
    params: byId,
    query: pageQuery,
    response: pageOf(application),
  }),
  listOwn: route({
    method: 'GET',
    path: '/applications',
    summary: "The radiologist's applications, newest first",
    access: ['radiologist'],
    query: pageQuery,
    response: pageOf(application),
  }),
  read: route({
    method: 'GET',
    path: '/applications/:id',
    summary: 'One application with its latest offer',
    access: ['radiologist', 'facility'],
    params: byId,
    response: application,
  }),
  withdraw: route({
    method: 'POST',
    path: '/applications/:id/withdraw',
    summary: 'Withdraws an application, which declines its live offer',
    access: ['radiologist'],
    params: byId,
    response: application,
  }),
  reject: route({
    method: 'POST',
    path: '/applications/:id/reject',
    summary: 'Declines an applicant, which withdraws their live offer',
    access: ['facility'],
    params: byId,
    response: application,
  }),
};
