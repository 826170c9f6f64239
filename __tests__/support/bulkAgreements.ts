import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { feeLineCents } from '@/helpers/rules/fees';
import type { RateUnit, TimeZone } from '@/types/vocabulary';
import { facilities, radiologists, users } from '../../server/accounts/tables';
import { agreements } from '../../server/agreements/tables';
import { offers } from '../../server/offers/tables';
import type { Context } from '../../server/platform/context';
import { packets } from '../../server/verification/tables';

interface Plan {
  timeZone: TimeZone;
  rates: { rateCents: number; rateUnit: RateUnit }[];
}

/**
 * For each plan, a facility with one member, and for each of its rates a radiologist with a copy
 * of a signed agreement. Hiring them one by one would take most of a run.
 */
export async function copyAgreement(
  { db }: Pick<Context, 'db'>,
  agreementId: string,
  plans: Plan[],
) {
  const [agreement] = (await db
    .select()
    .from(agreements)
    .where(eq(agreements.id, agreementId))) as [any];
  const [offer] = (await db.select().from(offers).where(eq(offers.id, agreement.offerId))) as [any];
  const [facility] = await db
    .select()
    .from(facilities)
    .where(eq(facilities.id, agreement.facilityId));
  const [profile] = await db
    .select()
    .from(radiologists)
    .where(eq(radiologists.userId, agreement.radiologistId));

  const made = plans.map(({ timeZone, rates }) => {
    const facilityId = randomUUID();
    return {
      facilityId,
      timeZone,
      memberId: randomUUID(),
      agreements: rates.map((rate) => ({
        ...rate,
        id: randomUUID(),
        offerId: randomUUID(),
        radiologistId: randomUUID(),
        facilityId,
        feeCents: feeLineCents(rate.rateCents),
      })),
    };
  });
  const hires = made.flatMap((one) => one.agreements);
  const insert = async (table: PgTable, rows: object[]) => {
    const copies = rows.map((row) => ({ ...row, position: undefined }));
    for (let start = 0; start < copies.length; start += 500)
      await db.insert(table).values(copies.slice(start, start + 500));
  };
  const user = (id: string) => ({ id, email: `${id}@example.com`, createdAt: agreement.createdAt });

  await insert(
    facilities,
    made.map(({ facilityId, timeZone }) => ({ ...facility, id: facilityId, timeZone })),
  );
  await insert(users, [
    ...made.map(({ memberId, facilityId }) => ({
      ...user(memberId),
      role: 'facility',
      facilityId,
    })),
    ...hires.map(({ radiologistId }) => ({ ...user(radiologistId), role: 'radiologist' })),
  ]);
  await insert(
    radiologists,
    hires.map(({ radiologistId }) => ({ ...profile, userId: radiologistId })),
  );
  await insert(
    packets,
    hires.map(({ radiologistId }) => ({ userId: radiologistId, status: 'verified' })),
  );
  await insert(
    offers,
    hires.map((hire) => ({ ...offer, ...hire, id: hire.offerId })),
  );
  await insert(
    agreements,
    // With no PDF, a sweep would draw one for each.
    hires.map((hire) => ({ ...agreement, ...hire, pdfRef: randomUUID(), endOn: null })),
  );
  return made;
}
