import { and, desc, eq, getTableColumns, gte, inArray, isNull, ne, or } from 'drizzle-orm';
import { overlapOf } from '@/helpers/rules/offerDays';
import { formatPostedTerms } from '@/helpers/wording/jobFacts';
import type { Application, ApplicationDetail, Overlap } from '@/types/applications';
import type { Offer } from '@/types/offers';
import { users } from '../accounts/tables';
import { readHires } from '../agreements/hires';
import { agreements } from '../agreements/tables';
import { listEarlierInvoices } from '../billing/guarantee/placementFees';
import { offers } from '../offers/tables';
import type { FacilityMember, Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { isTakenDown, readPosting } from '../postings/readPosting';
import { hasFreeReplacement } from '../postings/replacements';
import { readApplication } from './applications';

async function listOverlaps(ctx: Context, userId: string, offer: Offer): Promise<Overlap[]> {
  const { id, title, facilityName, startOn, endOn, weekdays, days } = agreements;
  const accepted = await ctx.db
    .select({ agreementId: id, title, facilityName, startOn, endOn, weekdays, days })
    .from(agreements)
    .where(
      and(
        eq(agreements.radiologistId, userId),
        inArray(agreements.status, ['awaitingSignatures', 'signed']),
        or(isNull(endOn), gte(endOn, offer.startOn)),
      ),
    )
    .orderBy(startOn);
  return accepted.flatMap((work) => {
    const overlap = overlapOf(offer, work);
    return overlap ? [{ ...work, ...overlap }] : [];
  });
}

async function readForFacility(
  ctx: Context,
  member: FacilityMember,
  { job, radiologistId }: Application,
): Promise<
  Pick<ApplicationDetail, 'postedTerms' | 'lastTerms' | 'hasFreeReplacement' | 'earlierInvoices'>
> {
  const [last] = await ctx.db
    .select({ terms: offers.terms })
    .from(offers)
    .where(and(eq(offers.facilityId, member.facilityId), ne(offers.terms, '')))
    .orderBy(desc(offers.position))
    .limit(1);
  const posting = await readPosting(ctx, member, job.id);
  return {
    postedTerms: formatPostedTerms(posting),
    lastTerms: last?.terms ?? null,
    hasFreeReplacement: await hasFreeReplacement(ctx, job),
    earlierInvoices:
      job.type === 'permanent'
        ? await listEarlierInvoices(ctx, { facilityId: member.facilityId, radiologistId })
        : [],
  };
}

/** Neither side learns of the other's dealings with anyone else. */
export async function readApplicationDetail(
  ctx: Context,
  party: Party,
  id: string,
): Promise<ApplicationDetail> {
  const read = await readApplication(ctx, party, id);
  const application = { ...read, hires: await readHires(ctx, read.postingId, read.radiologistId) };
  const history = await ctx.db
    .select({ ...getTableColumns(offers), senderEmail: users.email })
    .from(offers)
    .leftJoin(users, and(eq(users.id, offers.sentBy), isNull(users.deletedAt)))
    .where(eq(offers.applicationId, id))
    .orderBy(desc(offers.position));
  if (party.role === 'facility') {
    const forFacility = await readForFacility(ctx, party, application);
    return { ...application, ...forFacility, offers: history, overlaps: [], isJobTakenDown: false };
  }
  const { offer, job } = application;
  return {
    ...application,
    offers: history.map((sent) => ({ ...sent, senderEmail: null })),
    overlaps: offer?.status === 'sent' ? await listOverlaps(ctx, party.userId, offer) : [],
    isJobTakenDown: job.status === 'closed' && (await isTakenDown(ctx, job.id)),
    postedTerms: '',
    lastTerms: null,
    hasFreeReplacement: false,
    earlierInvoices: [],
  };
}
