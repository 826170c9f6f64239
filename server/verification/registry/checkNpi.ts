import { and, eq, isNotNull, lte, type SQL } from 'drizzle-orm';
import { isSameName } from '@/helpers/rules/personNames';
import type { RegistryRecord } from '@/types/outsideRecords';
import { readRadiologist } from '../../accounts/radiologists';
import { radiologists } from '../../accounts/tables';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { onJob, type JobKind } from '../../platform/jobs';
import { refused } from '../../platform/problems';
import { spend, type RateLimit } from '../../platform/rateLimit';
import { screeningJob } from '../exclusions/screening';
import {
  awaitingLookup,
  awaitingOperator,
  changeItem,
  changePacket,
  lockPacket,
  readItem,
  rejected,
  verified,
} from '../items';
import { npiTaken, ownerOf } from '../npiOwners';
import { settlePacket } from '../settlePacket';
import { packets } from '../tables';
import { lookUpNpi } from './nppes';

const retryMinutes = 5;
const lookupLimit: RateLimit = { what: 'changes to your name or NPI', max: 10, minutes: 1440 };
const registryJob: JobKind<{ userId: string }> = {
  name: 'check NPI',
  waitsOn: 'npi',
  isUrgent: true,
};
/** One for each packet however long the registry hangs, and behind those who have just asked. */
const repeatJob: typeof registryJob = {
  ...registryJob,
  isUrgent: false,
  subjectOf: ({ userId }) => userId,
};

/** Queues a lookup for these packets. The sweep asks again if it brings no answer. */
export function askRegistry(ctx: Context, which: SQL, job = registryJob): Promise<void> {
  return ctx.transaction(async () => {
    const asked = await ctx.db
      .update(packets)
      .set({ registryDueAt: after(ctx.clock.now(), { minutes: retryMinutes }) })
      .where(which)
      .returning({ userId: packets.userId });
    await ctx.jobs.enqueue(job, ...asked);
  });
}

export function retryRegistry(ctx: Context): Promise<void> {
  return askRegistry(ctx, lte(packets.registryDueAt, ctx.clock.now()), repeatJob);
}

export async function reopenNpiCheck(ctx: Context, userId: string): Promise<void> {
  await spend(ctx, lookupLimit, userId);
  await changeItem(ctx, await readItem(ctx, userId, 'npi'), awaitingLookup);
  await changePacket(ctx, userId, { registryRecord: null });
  await askRegistry(ctx, eq(packets.userId, userId));
}

/** For a radiologist who has put their registry record right since a rejection. */
export async function recheckNpi(ctx: Context, userId: string): Promise<void> {
  await lockPacket(ctx, userId);
  if ((await readItem(ctx, userId, 'npi')).status !== 'rejected')
    throw refused('Only a rejected NPI can be checked again.');
  await reopenNpiCheck(ctx, userId);
  await settlePacket(ctx, userId);
}

async function recordAnswer(
  ctx: Context,
  userId: string,
  npi: string,
  record: RegistryRecord,
): Promise<void> {
  const { registryDueAt } = await lockPacket(ctx, userId);
  const profile = await readRadiologist(ctx, userId);
  if (!registryDueAt || profile.npi !== npi) return;

  const item = await readItem(ctx, userId, 'npi');
  const isTaken = ((await ownerOf(ctx, npi)) ?? userId) !== userId;
  const isMatch =
    record.standing === 'person' && record.name && isSameName(profile.fullName, record.name);
  if (isTaken) await changeItem(ctx, item, rejected(ctx, npiTaken));
  else await changeItem(ctx, item, isMatch ? verified(ctx) : awaitingOperator(ctx, item));
  // The exclusion check waited for this, since it also searches by the registry's former names.
  await changePacket(ctx, userId, {
    registryRecord: record,
    registryDueAt: null,
    screenedVersion: 0,
  });
  await ctx.jobs.enqueue(screeningJob, {});
  await settlePacket(ctx, userId);
}

export async function checkNpi(ctx: Context, userId: string): Promise<void> {
  const [due] = await ctx.db
    .select({ npi: radiologists.npi })
    .from(packets)
    .innerJoin(radiologists, eq(radiologists.userId, packets.userId))
    .where(and(eq(packets.userId, userId), isNotNull(packets.registryDueAt)));
  if (!due) return;
  const record = await lookUpNpi(ctx.settings.npiRegistryUrl, due.npi).catch((error: unknown) =>
    ctx.log.warn({ err: error }, 'The NPI registry could not be read, and will be asked again'),
  );
  if (record) await ctx.transaction(() => recordAnswer(ctx, userId, due.npi, record));
}

export const checkNpiLater = onJob(registryJob, (ctx, { userId }) => checkNpi(ctx, userId));
