import { and, eq } from 'drizzle-orm';
import { scheduleOf } from '@/helpers/rules/schedule';
import { readRadiologist } from '../accounts/radiologists';
import type { OfferRow } from '../offers/offers';
import type { Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { involves } from '../platform/ownership';
import { found } from '../platform/problems';
import type { PostingRow } from '../postings/readPosting';
import { agreements } from './tables';

export type AgreementRow = typeof agreements.$inferSelect;

export async function createAgreement(
  ctx: Context,
  offer: OfferRow,
  posting: PostingRow,
): Promise<AgreementRow> {
  const radiologist = await readRadiologist(ctx, offer.radiologistId);
  return only(
    await ctx.db
      .insert(agreements)
      .values({
        offerId: offer.id,
        applicationId: offer.applicationId,
        postingId: posting.id,
        facilityId: posting.facilityId,
        radiologistId: offer.radiologistId,
        facilityName: posting.facilityName,
        radiologistName: radiologist.fullName,
        title: posting.title,
        type: posting.type,
        rateCents: offer.rateCents,
        rateUnit: offer.rateUnit,
        feeCents: offer.feeCents,
        ...scheduleOf(offer),
        expectedQuantity: offer.expectedQuantity,
        terms: offer.terms,
        status: 'awaitingSignatures',
        createdAt: ctx.clock.now(),
      })
      .returning(),
  );
}

export async function readAgreement(ctx: Context, party: Party, id: string): Promise<AgreementRow> {
  return found(
    await ctx.db
      .select()
      .from(agreements)
      .where(and(eq(agreements.id, id), involves(agreements, party))),
    'agreement',
  );
}
