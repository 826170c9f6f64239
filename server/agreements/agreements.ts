import { and, eq, getTableColumns, gte, isNull, or, sql, type SQL } from 'drizzle-orm';
import { scheduleOf } from '@/helpers/rules/schedule';
import {
  agreementClauses,
  clausesAsText,
  consentWording,
  type AgreedTerms,
} from '@/helpers/wording/agreementWording';
import { agreedPlace } from '@/types/agreements';
import { offeredPay } from '@/types/pay';
import type { Side, TimeZone } from '@/types/vocabulary';
import { facilities } from '../accounts/tables';
import { isShownToFacilities } from '../applications/visibility';
import type { OfferRow } from '../offers/offers';
import type { Party } from '../platform/actor';
import { after, todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { sha256 } from '../platform/hash';
import type { Audience } from '../platform/notify';
import { involves } from '../platform/ownership';
import { found } from '../platform/problems';
import { lockPosting, type PostingRow } from '../postings/readPosting';
import { agreements } from './tables';

export type AgreementRow = typeof agreements.$inferSelect;

export const isExcluded = sql<boolean>`not ${isShownToFacilities(agreements.radiologistId)}`;

/** Its last day has not passed everywhere: no facility's day is behind American Samoa's. */
export function isNotOver(ctx: Context): SQL | undefined {
  const earliestToday = todayIn(ctx.clock, 'Pacific/Pago_Pago');
  return or(isNull(agreements.endOn), gte(agreements.endOn, earliestToday));
}

export function wordingOf(terms: AgreedTerms): Pick<AgreementRow, 'clauses' | 'termsHash'> {
  const clauses = agreementClauses(terms);
  return { clauses, termsHash: sha256(clausesAsText(clauses)) };
}

export async function createAgreement(
  ctx: Context,
  offer: OfferRow,
  posting: PostingRow,
  radiologistName: string,
  companyName: string,
): Promise<AgreementRow> {
  const terms = {
    facilityName: posting.facilityName,
    radiologistName,
    // A salary is paid to the person, by the facility.
    companyName: posting.type === 'permanent' ? '' : companyName,
    title: posting.title,
    type: posting.type,
    ...offeredPay.parse(offer),
    modalities: posting.modalities,
    shiftHours: posting.shiftHours,
    ...scheduleOf(offer),
    ...agreedPlace.parse(posting),
    expectedQuantity: offer.expectedQuantity,
    terms: offer.terms,
  };
  const createdAt = ctx.clock.now();
  return only(
    await ctx.db
      .insert(agreements)
      .values({
        offerId: offer.id,
        applicationId: offer.applicationId,
        postingId: posting.id,
        facilityId: posting.facilityId,
        radiologistId: offer.radiologistId,
        ...terms,
        ...wordingOf(terms),
        consent: consentWording,
        status: 'awaitingSignatures',
        remindAt: after(createdAt, { days: 1 }),
        createdAt,
      })
      .returning(),
  );
}

export async function readAgreement(
  ctx: Context,
  party: Party,
  id: string,
): Promise<AgreementRow & { timeZone: TimeZone; isExcluded: boolean }> {
  const rows = await ctx.db
    .select({ ...getTableColumns(agreements), timeZone: facilities.timeZone, isExcluded })
    .from(agreements)
    .innerJoin(facilities, eq(facilities.id, agreements.facilityId))
    .where(and(eq(agreements.id, id), involves(agreements, party)));
  return found(rows, 'agreement');
}

export interface LockedAgreement {
  agreement: AgreementRow;
  posting: PostingRow;
}

/** Locks the posting, then reads the agreement as it stands under that lock. */
export async function lockAgreement(
  ctx: Context,
  { id, postingId }: Pick<AgreementRow, 'id' | 'postingId'>,
): Promise<LockedAgreement> {
  const posting = await lockPosting(ctx, postingId);
  const rows = await ctx.db.select().from(agreements).where(eq(agreements.id, id));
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

export async function updateAgreement(
  ctx: Context,
  id: string,
  changes: Changes,
): Promise<AgreementRow> {
  return only(
    await ctx.db.update(agreements).set(changes).where(eq(agreements.id, id)).returning(),
  );
}

export function audienceOf(
  { facilityId, radiologistId }: Pick<AgreementRow, 'facilityId' | 'radiologistId'>,
  side: Side,
): Audience {
  return side === 'facility' ? { facilityId } : { userId: radiologistId };
}
