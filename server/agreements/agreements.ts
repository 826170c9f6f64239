import { and, eq, getTableColumns } from 'drizzle-orm';
import { scheduleOf } from '@/helpers/rules/schedule';
import {
  agreementClauses,
  clausesAsText,
  consentWording,
  type AgreedTerms,
} from '@/helpers/wording/agreementWording';
import type { Side, TimeZone } from '@/types/vocabulary';
import { facilities } from '../accounts/tables';
import type { OfferRow } from '../offers/offers';
import type { Party } from '../platform/actor';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { sha256 } from '../platform/hash';
import type { Audience } from '../platform/notify';
import { involves } from '../platform/ownership';
import { found } from '../platform/problems';
import { asRow, statement, type Given } from '../platform/statement';
import { lockPosting, type PostingRow } from '../postings/readPosting';
import { agreements } from './tables';

export type AgreementRow = typeof agreements.$inferSelect;

export function wordingOf(
  terms: Omit<AgreedTerms, 'state' | 'modalities'>,
  { state, modalities }: PostingRow,
): Pick<AgreementRow, 'clauses' | 'termsHash'> {
  const clauses = agreementClauses({ ...terms, state, modalities });
  return { clauses, termsHash: sha256(clausesAsText(clauses)) };
}

const insertAgreement = statement((db, row: Given<typeof agreements.$inferInsert>) =>
  db.insert(agreements).values(row).returning(),
);

export async function createAgreement(
  ctx: Context,
  offer: OfferRow,
  posting: PostingRow,
  radiologistName: string,
): Promise<AgreementRow> {
  const terms = {
    facilityName: posting.facilityName,
    radiologistName,
    title: posting.title,
    type: posting.type,
    rateCents: offer.rateCents,
    rateUnit: offer.rateUnit,
    feeCents: offer.feeCents,
    shiftHours: posting.shiftHours,
    ...scheduleOf(offer),
    expectedQuantity: offer.expectedQuantity,
    terms: offer.terms,
  };
  const createdAt = ctx.clock.now();
  return only(
    await insertAgreement(ctx, {
      offerId: offer.id,
      applicationId: offer.applicationId,
      postingId: posting.id,
      facilityId: posting.facilityId,
      radiologistId: offer.radiologistId,
      ...terms,
      ...wordingOf(terms, posting),
      consent: consentWording,
      status: 'awaitingSignatures',
      remindAt: after(createdAt, { days: 1 }),
      createdAt,
    }),
  );
}

const selectOwn = statement((db, given: Given<Party & { id: string }>) =>
  db
    .select({ ...getTableColumns(agreements), timeZone: facilities.timeZone })
    .from(agreements)
    .innerJoin(facilities, eq(facilities.id, agreements.facilityId))
    .where(and(eq(agreements.id, given.id), involves(agreements, given))),
);

export async function readAgreement(
  ctx: Context,
  party: Party,
  id: string,
): Promise<AgreementRow & { timeZone: TimeZone }> {
  return found(await selectOwn(ctx, { ...party, id }), 'agreement');
}

export interface LockedAgreement {
  agreement: AgreementRow;
  posting: PostingRow;
}

const selectAgreement = statement((db, { id }: Given<{ id: string }>) =>
  db.select().from(agreements).where(eq(agreements.id, id)),
);

/** Locks the posting, then reads the agreement as it stands under that lock. */
export async function lockAgreement(
  ctx: Context,
  { id, postingId }: Pick<AgreementRow, 'id' | 'postingId'>,
): Promise<LockedAgreement> {
  const [posting, rows] = await Promise.all([
    lockPosting(ctx, postingId),
    selectAgreement(ctx, { id }),
  ]);
  return { agreement: only(rows), posting };
}

export async function lockOwnAgreement(
  ctx: Context,
  party: Party,
  id: string,
): Promise<LockedAgreement> {
  return lockAgreement(ctx, await readAgreement(ctx, party, id));
}

type Changes = Partial<Omit<AgreementRow, 'id' | 'position'>>;

const applyChanges = statement((db, { id, ...changes }: Given<Changes & { id: string }>) =>
  db.update(agreements).set(asRow<Changes>(changes)).where(eq(agreements.id, id)).returning(),
);

export async function updateAgreement(
  ctx: Context,
  id: string,
  changes: Changes,
): Promise<AgreementRow> {
  return only(await applyChanges(ctx, { ...changes, id }));
}

export function audienceOf(
  { facilityId, radiologistId }: Pick<AgreementRow, 'facilityId' | 'radiologistId'>,
  side: Side,
): Audience {
  return side === 'facility' ? { facilityId } : { userId: radiologistId };
}
