import * as z from 'zod';
import { byId, pageOf, pageQuery, route } from './contract';
import { cents, day, id, instant, text } from './fields';

export const claimStatus = z.enum(['open', 'replaced', 'refunded', 'refused']);
export type ClaimStatus = z.infer<typeof claimStatus>;

export const replacementStatus = z.enum(['unused', 'used', 'credited']);
export type ReplacementStatus = z.infer<typeof replacementStatus>;

const placement = z.object({
  title: z.string(),
  facilityName: z.string(),
  radiologistName: z.string(),
  startOn: day,
  feeCents: cents,
  /** For a free placement: the fee that was first charged, which a credit returns. */
  firstFeeCents: cents.nullable(),
});
export type Placement = z.infer<typeof placement>;

export const claim = z.object({
  id,
  agreementId: id,
  reason: z.string(),
  lastDayOn: day,
  /** What the facility asks for. The operator decides. */
  wantsCredit: z.boolean(),
  status: claimStatus,
  /** What is paid back of a credited fee: nothing if it was never paid. */
  refundCents: cents,
  refusalReason: z.string().nullable(),
  openedAt: instant,
  /** Its last member has left, so nobody could hire a replacement. */
  isFacilityClosed: z.boolean(),
  placement,
  /** The free replacement, with the posting that used it, or the job's open or latest one. */
  replacement: z.object({ postingId: id, status: replacementStatus }).nullable(),
  /** The replacement is unused, and the job has no open posting to use it on. */
  needsPosting: z.boolean(),
});
export type Claim = z.infer<typeof claim>;

export const shownClaim = claim.pick({ status: true, wantsCredit: true });
export type ShownClaim = z.infer<typeof shownClaim>;

export const guarantee = z.object({
  placement,
  acceptedOn: day,
  /** Null when a claim can be made. */
  whyNotCovered: z.string().nullable(),
  claim: claim.nullable(),
});
export type Guarantee = z.infer<typeof guarantee>;

const noReason = 'Say why they left.';
export const newClaim = z.object({
  reason: text(1000, noReason).min(1, noReason),
  /** Today, if it is left out. */
  lastDayOn: day.optional(),
  wantsCredit: z.boolean('Use true or false.').default(false),
});
export type NewClaim = z.infer<typeof newClaim>;

const noRefusalReason = 'Say why the claim is refused.';
const refusalReason = text(1000, noRefusalReason).min(1, noRefusalReason);

const settlement = z
  .object({
    status: claimStatus.exclude(['open'], 'Use replaced, refunded or refused.'),
    /** Needed for a refusal. The facility reads it. */
    reason: refusalReason.optional(),
  })
  .refine(({ status, reason }) => status !== 'refused' || reason !== undefined, {
    path: ['reason'],
    error: noRefusalReason,
  });
export type Settlement = z.infer<typeof settlement>;

const claimsQuery = pageQuery.extend({
  show: z.enum(['all', 'waiting'], 'Use all or waiting.').default('all'),
});
export type ClaimsQuery = z.output<typeof claimsQuery>;

export const guaranteeRoutes = {
  read: route({
    method: 'GET',
    path: '/agreements/:id/guarantee',
    summary: "A placement's replacement guarantee, and its claim",
    access: ['facility'],
    params: byId,
    response: guarantee,
  }),
  openClaim: route({
    method: 'POST',
    path: '/agreements/:id/guarantee-claims',
    summary: 'Opens the one claim for a hire who left within 90 days',
    access: ['facility'],
    params: byId,
    body: newClaim,
    response: claim,
  }),
  askForCredit: route({
    method: 'POST',
    path: '/guarantee-claims/:id/ask-for-credit',
    summary: 'Asks for a credit in place of a free replacement that is still unused',
    access: ['facility'],
    params: byId,
    response: claim,
  }),
  listClaims: route({
    method: 'GET',
    path: '/guarantee-claims',
    summary: 'Guarantee claims, newest first',
    access: ['operator'],
    query: claimsQuery,
    response: pageOf(claim),
  }),
  settle: route({
    method: 'POST',
    path: '/guarantee-claims/:id/settle',
    summary: 'Settles a claim with a free replacement or a credit of the whole fee, or refuses it',
    access: ['operator'],
    params: byId,
    body: settlement,
    shown: shownClaim,
    response: claim,
  }),
};
