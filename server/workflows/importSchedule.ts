import { and, eq, gte, isNotNull, isNull } from 'drizzle-orm';
import { hiresBySlot, placesLeft } from '@/helpers/rules/cover';
import { endTimeOf } from '@/helpers/rules/dailyHours';
import { groupedBy } from '@/helpers/rules/groupedBy';
import { isWorkDay, scheduleOn, workDays } from '@/helpers/rules/schedule';
import { importKeyOf } from '@/helpers/rules/shiftGroups';
import { errorIn } from '@/helpers/rules/workErrors';
import {
  maxImportedPostings,
  type PostedSchedule,
  type Removal,
  type ScheduleImport,
} from '@/types/scheduleImports';
import { readFacility } from '../accounts/facilities';
import { readFacilityHires } from '../agreements/facilityHires';
import { offers } from '../offers/tables';
import type { FacilityMember } from '../platform/actor';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { sha256 } from '../platform/hash';
import { lockName } from '../platform/lockName';
import { changedMeanwhile, Problem, requireValid } from '../platform/problems';
import { spend, type RateLimit } from '../platform/rateLimit';
import { lockOwnPosting } from '../postings/readPosting';
import { createPosting } from '../postings/savePosting';
import { postings } from '../postings/tables';
import { closePosting } from './closePosting';
import { revisePosting } from './revisePosting';

const importedPostings: RateLimit = {
  what: 'imported postings',
  max: maxImportedPostings,
  minutes: 60,
};

export async function readPostedSchedule(
  ctx: Context,
  facilityId: string,
): Promise<PostedSchedule> {
  const today = todayIn(ctx.clock, (await readFacility(ctx, facilityId)).timeZone);
  const rows = await ctx.db
    .select()
    .from(postings)
    .where(
      and(
        eq(postings.facilityId, facilityId),
        isNotNull(postings.publishedAt),
        isNull(postings.replacedBy),
        gte(postings.endOn, today),
      ),
    )
    .orderBy(postings.position);
  const hiresOf = groupedBy(
    await readFacilityHires(ctx, facilityId, today),
    (hire) => hire.postingId,
  );
  const liveOffers = await ctx.db
    .select()
    .from(offers)
    .where(and(eq(offers.facilityId, facilityId), eq(offers.status, 'sent')));
  const offersOf = groupedBy(liveOffers, (offer) => offer.postingId);
  const posted = rows.flatMap((posting) => {
    const hires = hiresOf.get(posting.id) ?? [];
    const left = placesLeft(posting, hires);
    const days = [...hiresBySlot(posting, hires)]
      .map(([day, held]) => ({
        day,
        hired: held.length,
        isOffered: offersOf.get(posting.id)?.some((offer) => isWorkDay(offer, day)) ?? false,
        open: posting.status === 'open' ? (left.get(day) ?? 0) : 0,
      }))
      .filter(({ day, hired, open }) => day >= today && hired + open > 0);
    const { title: name, siteName: site, dailyStartTime: startTime } = posting;
    const importKey =
      posting.importKey ?? importKeyOf({ name, site, startTime, endTime: endTimeOf(posting) });
    return days.length > 0
      ? { ...posting, importKey, isImported: posting.importKey !== null, days }
      : [];
  });
  return {
    postings: posted,
    version: sha256(JSON.stringify(posted.map(({ id, days }) => [id, days]))),
  };
}

/** A posting that would have no day left to come is closed instead. */
async function removeDays(
  ctx: Context,
  member: FacilityMember,
  { id, days }: Removal,
): Promise<void> {
  const posting = await lockOwnPosting(ctx, member, id);
  requireValid(
    errorIn(
      'removals',
      posting.endOn === null && `${posting.title} is ongoing, so it has no single days.`,
    ),
  );
  const removed = new Set(days);
  if (posting.openDays?.filter((day) => removed.has(day)).length !== removed.size)
    throw changedMeanwhile(`A day to be removed from ${posting.title} is no longer open.`);
  const dates = scheduleOn(workDays(posting)?.filter((day) => !removed.has(day)) ?? [], posting);
  const lastDay = dates && workDays(dates)?.at(-1);
  if (lastDay && lastDay >= todayIn(ctx.clock, posting.timeZone))
    await revisePosting(ctx, posting, dates);
  else await closePosting(ctx, posting, member.userId);
}

/** Whatever it publishes changes the version, so the same import never goes through twice. */
export async function importSchedule(
  ctx: Context,
  member: FacilityMember,
  { version, postings: jobs = [], removals = [] }: ScheduleImport,
): Promise<string[]> {
  const { facilityId } = member;
  await lockName(ctx, `schedule import of ${facilityId}`);
  if ((await readPostedSchedule(ctx, facilityId)).version !== version)
    throw changedMeanwhile(
      'Your postings have changed since the file was compared with them. Check it again.',
    );
  await spend(ctx, importedPostings, facilityId, jobs.length);
  for (const removal of removals) await removeDays(ctx, member, removal);
  const ids: string[] = [];
  for (const job of jobs) {
    const { id } = await createPosting(ctx, facilityId, { ...job, status: 'open' }).catch(
      (error: unknown) => {
        const isOfJob = error instanceof Problem && error.status === 400;
        throw isOfJob ? new Problem(400, `${job.title}: ${error.message}`, error.errors) : error;
      },
    );
    ids.push(id);
  }
  return ids;
}
