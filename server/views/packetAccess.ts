import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { identityKinds } from '@/types/packets';
import type { ApplicantPacket, IdentityShare } from '@/types/verification';
import { requireGoodStanding } from '../accounts/facilities';
import { facilities, radiologists } from '../accounts/tables';
import { agreements } from '../agreements/tables';
import { applications } from '../applications/tables';
import type { Actor, FacilityMember } from '../platform/actor';
import type { Context } from '../platform/context';
import { absent, found, refused } from '../platform/problems';
import { postings } from '../postings/tables';
import { readPacket } from '../verification/readPacket';
import { identityShares, packets, verificationItems } from '../verification/tables';

/**
 * Whether an application is live, or led to an agreement that was not cancelled. Needs it joined to
 * its posting, facility and packet.
 */
export const opensItsPacket = sql<boolean>`(${facilities.suspendedAt} is null and (
  ${inArray(applications.status, ['applied', 'offered'])} and ${postings.status} = 'open'
    and ${packets.isExcluded} is false
  or exists (select from ${agreements}
    where ${agreements.applicationId} = ${applications.id} and ${agreements.status} <> 'cancelled')))`;

async function opensPacket(ctx: Context, facilityId: string, which: SQL): Promise<boolean> {
  const rows = await ctx.db
    .select({ id: applications.id })
    .from(applications)
    .innerJoin(postings, eq(postings.id, applications.postingId))
    .innerJoin(facilities, eq(facilities.id, applications.facilityId))
    .innerJoin(packets, eq(packets.userId, applications.radiologistId))
    .where(and(which, eq(applications.facilityId, facilityId), opensItsPacket))
    .limit(1);
  return rows.length > 0;
}

/** The facilities with which a radiologist has a signed agreement, ended ones included. */
export function listIdentityShares(ctx: Context, userId: string): Promise<IdentityShare[]> {
  return ctx.db
    .selectDistinct({
      id: facilities.id,
      name: facilities.name,
      isShared: isNotNull(identityShares.userId).mapWith(Boolean),
    })
    .from(agreements)
    .innerJoin(facilities, eq(facilities.id, agreements.facilityId))
    .leftJoin(
      identityShares,
      and(eq(identityShares.userId, userId), eq(identityShares.facilityId, facilities.id)),
    )
    .where(
      and(eq(agreements.radiologistId, userId), inArray(agreements.status, ['signed', 'ended'])),
    )
    .orderBy(facilities.name);
}

async function sharesIdentity(ctx: Context, userId: string, facilityId: string): Promise<boolean> {
  const shares = await listIdentityShares(ctx, userId);
  return shares.some(({ id, isShared }) => id === facilityId && isShared);
}

export async function mayReadApprovedDocument(
  ctx: Context,
  actor: Actor,
  itemId: string,
): Promise<boolean> {
  if (actor.role !== 'facility') return actor.role === 'operator';
  const [item] = await ctx.db
    .select()
    .from(verificationItems)
    .where(eq(verificationItems.id, itemId));
  if (!item) return false;
  const { userId, kind } = item;
  if (identityKinds.includes(kind) && !(await sharesIdentity(ctx, userId, actor.facilityId)))
    return false;
  return opensPacket(ctx, actor.facilityId, eq(applications.radiologistId, userId));
}

export async function readApplicantPacket(
  ctx: Context,
  { facilityId }: FacilityMember,
  applicationId: string,
): Promise<ApplicantPacket> {
  const isThisOne = eq(applications.id, applicationId);
  const { profile, isExcluded } = found(
    await ctx.db
      .select({ profile: radiologists, isExcluded: packets.isExcluded })
      .from(applications)
      .innerJoin(radiologists, eq(radiologists.userId, applications.radiologistId))
      .innerJoin(packets, eq(packets.userId, applications.radiologistId))
      .where(and(isThisOne, eq(applications.facilityId, facilityId))),
    'application',
  );
  if (!(await opensPacket(ctx, facilityId, isThisOne))) {
    if (isExcluded) throw absent('application');
    await requireGoodStanding(ctx, facilityId);
    throw refused('A packet is shown only while the application is live, or after a hire.');
  }
  const { status, items } = await readPacket(ctx, profile.userId);
  if (items.length === 0) throw refused('This radiologist deleted their account and its packet.');
  const showsIdentity = await sharesIdentity(ctx, profile.userId, facilityId);
  return {
    ...profile,
    status,
    items: items.map((item) =>
      identityKinds.includes(item.kind) && !showsIdentity
        ? { ...item, file: null, fileRef: null }
        : item,
    ),
  };
}
