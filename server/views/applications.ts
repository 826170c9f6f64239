import { and, desc, eq, getTableColumns, max, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { weekdayOf } from '@/helpers/calendar/days';
import { licensingOf, standingIn } from '@/helpers/rules/licences';
import { statesOf } from '@/helpers/rules/postings';
import type { Application, ApplicationsQuery } from '@/types/applications';
import type { Page } from '@/types/contract';
import type { Day } from '@/types/fields';
import type { PacketStatus } from '@/types/packets';
import type { JobSummary } from '@/types/postings';
import { facilities, radiologists } from '../accounts/tables';
import { agreements } from '../agreements/tables';
import { isAnswered } from '../applications/jobInvitations';
import { applications, jobInvitations } from '../applications/tables';
import { isSeenBy } from '../applications/visibility';
import { conversations } from '../chat/tables';
import { offers } from '../offers/tables';
import type { FacilityMember, Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { found } from '../platform/problems';
import { readOwnPosting, withItsFacility } from '../postings/readPosting';
import { postings } from '../postings/tables';
import { approvedLicencesOf } from '../verification/approvedLicences';
import { currentPacketStatus } from '../verification/packetStatus';
import { packets, verificationItems } from '../verification/tables';
import { isTurnOf } from './applicationTurns';
import { jobSummaryJson } from './jobSummaryColumns';
import { opensItsPacket } from './packetAccess';

/** A deleted account's packet has no items left. */
const isPacketOpen = sql<boolean>`${opensItsPacket} and exists (select from ${verificationItems}
  where ${verificationItems.userId} = ${applications.radiologistId})`;

// Within this, `postings` and `facilities` are the repost's.
const invitedTo = sql<JobSummary | null>`(select ${jobSummaryJson} from ${jobInvitations}
  join ${postings} on ${postings.id} = ${jobInvitations.postingId} join ${facilities} on ${withItsFacility}
  where ${jobInvitations.radiologistId} = ${applications.radiologistId}
    and ${jobInvitations.fromApplicationId} = ${applications.id}
    and ${postings.status} = 'open' and not ${isAnswered}
  order by ${jobInvitations.createdAt} desc limit 1)`;

const shownAgreement = sql`(select each.id from ${agreements} as each
  where each.application_id = ${applications.id} and (each.status <> 'cancelled' or each.offer_id = ${offers.id})
  order by each.status = 'cancelled', each.position desc limit 1)`;

function isFor(day: Day): SQL {
  return sql`coalesce(${day}::date = any(${applications.days}), ${weekdayOf(day)}::smallint = any(${applications.weekdays}), true)`;
}

type Selection = Party & ApplicationsQuery & { id?: string; postingId?: string };

async function selectApplications(
  ctx: Context,
  selection: Selection,
): Promise<(Application & { position: number })[]> {
  const now = ctx.clock.now();
  const everyOffer = alias(offers, 'every_offer');
  const latestOffer = ctx.db
    .select({ position: max(everyOffer.position) })
    .from(everyOffer)
    .where(eq(everyOffer.applicationId, applications.id));
  const rows = await ctx.db
    .select({
      ...getTableColumns(applications),
      // JSON is read far faster than an array's own text.
      days: sql<Day[] | null>`to_json(${applications.days})`,
      conversationId: conversations.id,
      job: jobSummaryJson,
      isPacketOpen,
      invitedTo,
      radiologist: {
        fullName: radiologists.fullName,
        subspecialties: radiologists.subspecialties,
        packetStatus: sql<PacketStatus>`coalesce(${currentPacketStatus(now)}, 'incomplete')`,
      },
      licences: approvedLicencesOf(applications.radiologistId),
      offer: offers,
      agreementId: agreements.id,
      agreement: {
        status: agreements.status,
        facilitySignedAt: agreements.facilitySignedAt,
        radiologistSignedAt: agreements.radiologistSignedAt,
      },
    })
    .from(applications)
    .innerJoin(postings, eq(postings.id, applications.postingId))
    .innerJoin(facilities, withItsFacility)
    .innerJoin(conversations, eq(conversations.applicationId, applications.id))
    .innerJoin(radiologists, eq(radiologists.userId, applications.radiologistId))
    .leftJoin(packets, eq(packets.userId, applications.radiologistId))
    .leftJoin(
      offers,
      and(eq(offers.applicationId, applications.id), eq(offers.position, latestOffer)),
    )
    .leftJoin(agreements, eq(agreements.id, shownAgreement))
    .where(
      and(
        isSeenBy(applications, selection),
        selection.id ? eq(applications.id, selection.id) : undefined,
        selection.postingId ? eq(applications.postingId, selection.postingId) : undefined,
        selection.turn ? isTurnOf(selection) : undefined,
        selection.day ? isFor(selection.day) : undefined,
        olderThan(applications.position, selection),
      ),
    )
    .orderBy(desc(applications.position))
    .limit(selection.limit + 1);
  return rows.map((row) => {
    const jobStates = statesOf(row.job);
    const licences = row.licences.filter(({ state }) => jobStates.includes(state));
    return Object.assign(row, {
      radiologist: { ...row.radiologist, ...standingIn(jobStates, licensingOf(licences, now)) },
    });
  });
}

export async function readApplication(
  ctx: Context,
  party: Party,
  id: string,
): Promise<Application> {
  return found(await selectApplications(ctx, { ...party, id, limit: 1 }), 'application');
}

export async function listApplications(
  ctx: Context,
  party: Party,
  query: ApplicationsQuery & { postingId?: string },
): Promise<Page<Application>> {
  return toPage(await selectApplications(ctx, { ...party, ...query }), query);
}

export async function listApplicants(
  ctx: Context,
  member: FacilityMember,
  postingId: string,
  query: ApplicationsQuery,
): Promise<Page<Application>> {
  await readOwnPosting(ctx, member, postingId);
  return listApplications(ctx, member, { ...query, postingId });
}
