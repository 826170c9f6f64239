import * as z from 'zod';
import { byId, pageOf, pageQuery, route } from './contract';
import { day, id, instant, line, modality, text } from './fields';
import { offeredPay } from './pay';
import { jobType, postingTerms } from './postings';
import { expectedQuantity, schedule } from './schedule';
import { sides } from './vocabulary';

export const agreementStatus = z.enum(['awaitingSignatures', 'signed', 'cancelled', 'ended']);
export type AgreementStatus = z.infer<typeof agreementStatus>;

const side = z.enum(sides);

const clause = z.object({ heading: z.string(), text: z.string() });
export type Clause = z.infer<typeof clause>;

/** Where and at what hours the work is, as the posting said when the offer was accepted. */
export const agreedPlace = postingTerms.pick({
  siteName: true,
  city: true,
  state: true,
  otherStates: true,
  dailyStartTime: true,
  dailyEndTime: true,
  dailyStartZone: true,
});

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
  ...offeredPay.shape,
  modalities: z.array(modality),
  shiftHours: z.number().nullable(),
  ...agreedPlace.shape,
  expectedQuantity,
  terms: z.string(),
  /** The whole text that is signed. */
  clauses: z.array(clause),
  /** What each signer confirms. */
  consent: z.string(),
  /** SHA-256 of the clauses. */
  termsHash: z.string(),
  status: agreementStatus,
  facilitySignedAt: instant.nullable(),
  facilitySignature: z.string().nullable(),
  radiologistSignedAt: instant.nullable(),
  radiologistSignature: z.string().nullable(),
  /** Set moments after the second signature. */
  pdfRef: id.nullable(),
  /** The day, for the facility, on which it was cancelled or ended. */
  closedOn: day.nullable(),
  closedBy: side.nullable(),
  closeReason: z.string().nullable(),
  /** True once an ended ongoing or permanent hire's place is open again. */
  isReleased: z.boolean(),
  createdAt: instant,
});
export type Agreement = z.infer<typeof agreement>;

/** The radiologist matches the federal exclusion list now. Reads give it, and writes do not. */
const standing = { isExcluded: z.boolean().optional() };

const agreementSummary = agreement
  .omit({ terms: true, clauses: true, consent: true })
  .extend(standing);
export type AgreementSummary = z.infer<typeof agreementSummary>;

const missingName = 'Type your full name.';
export const signature = z.object({
  typedName: line(120, missingName).regex(/\p{L}/u, missingName),
});
export type Signature = z.infer<typeof signature>;

export const closing = z.object({ reason: text(500).optional() });

const forEitherSide = {
  access: ['radiologist', 'facility'],
  params: byId,
  response: agreement,
} as const;

export const agreementRoutes = {
  list: route({
    method: 'GET',
    path: '/agreements',
    summary: "The caller's agreements: those to sign, those in force, then the rest",
    access: ['radiologist', 'facility'],
    query: pageQuery,
    response: pageOf(agreementSummary),
  }),
  read: route({
    ...forEitherSide,
    method: 'GET',
    path: '/agreements/:id',
    summary: 'One agreement, for either of its sides',
    response: agreement.extend({
      ...standing,
      /** The facility's day, which decides what work can be logged. */
      today: day,
    }),
  }),
  sign: route({
    ...forEitherSide,
    method: 'POST',
    path: '/agreements/:id/sign',
    summary: "Signs for the caller's side. The second signature has the PDF made",
    body: signature,
  }),
  cancel: route({
    ...forEitherSide,
    method: 'POST',
    path: '/agreements/:id/cancel',
    summary: 'Cancels an agreement that both sides have not yet signed, and returns its days',
    body: closing,
  }),
  end: route({
    ...forEitherSide,
    method: 'POST',
    path: '/agreements/:id/end',
    summary: 'Ends a signed agreement today. Work already done is still confirmed and billed',
    body: closing,
  }),
};
