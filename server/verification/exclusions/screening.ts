import { and, arrayOverlaps, eq, inArray, isNotNull, lt, or } from 'drizzle-orm';
import { searchKeysOf, typedSearchKeysOf } from '@/helpers/rules/personNames';
import type { ExclusionRow } from '@/types/outsideRecords';
import { radiologists } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import { onJob, type JobKind } from '../../platform/jobs';
import {
  awaitingLookup,
  awaitingOperator,
  changeItem,
  changePacket,
  readItem,
  type Item,
  type Packet,
} from '../items';
import { tellAboutPacket } from '../notices';
import { settlePacket } from '../settlePacket';
import { exclusionRows, packets, verificationItems as items } from '../tables';
import { withKey, type ListEntry } from './leieRows';
import { readListState } from './listAge';
import { clear, exclude } from './outcomes';

const batchSize = 200;
const hasRegistryRecord = isNotNull(packets.registryRecord);

export const screeningJob: JobKind<object> = { name: 'screen packets', isUrgent: true };

interface Subject {
  packet: Packet;
  item: Item;
  npi: string;
  nameKeys: string[];
}

async function readSubjects(ctx: Context, userIds: string[]): Promise<Subject[]> {
  const rows = await ctx.db
    .select({ packet: packets, item: items, profile: radiologists })
    .from(packets)
    .innerJoin(radiologists, eq(radiologists.userId, packets.userId))
    .innerJoin(items, and(eq(items.userId, packets.userId), eq(items.kind, 'exclusion')))
    .where(inArray(packets.userId, userIds));
  return rows.map(({ packet, item, profile }) => {
    const { name, otherNames = [] } = packet.registryRecord ?? {};
    const registryKeys = [...(name ? [name] : []), ...otherNames].flatMap(searchKeysOf);
    const nameKeys = [...typedSearchKeysOf(profile.fullName), ...registryKeys];
    return { packet, item, npi: profile.npi, nameKeys };
  });
}

function findCandidates(ctx: Context, subjects: Subject[]): Promise<ListEntry[]> {
  const npis = subjects.map(({ npi }) => npi);
  const keys = [...new Set(subjects.flatMap(({ nameKeys }) => nameKeys))];
  const hasSameName = keys.length > 0 ? arrayOverlaps(exclusionRows.nameKeys, keys) : undefined;
  return ctx.db
    .select()
    .from(exclusionRows)
    .where(or(inArray(exclusionRows.npi, npis), hasSameName));
}

/** The list repeats some rows. */
function distinctRows(entries: ListEntry[]): ExclusionRow[] {
  return [...new Map(entries.map(withKey).map((row) => [row.key, row])).values()];
}

/** Acts on what the list says of one radiologist. */
async function judge(ctx: Context, subject: Subject, candidates: ListEntry[]): Promise<void> {
  const { packet, item, npi, nameKeys } = subject;
  const sameNpi = distinctRows(candidates.filter(({ details }) => details.npi === npi));
  const sameName = distinctRows(
    candidates.filter((entry) => entry.nameKeys.some((key) => nameKeys.includes(key))),
  ).filter(({ key }) => !packet.clearedRows.includes(key));
  const known = packet.exclusionHits.map(({ key }) => key);
  const remaining = sameName.filter(({ key }) => known.includes(key));

  if (sameNpi.length > 0) {
    await exclude(ctx, packet, item, sameNpi, 'Your NPI is on the OIG exclusion list.');
  } else if (sameName.length === 0) {
    if (item.status === 'verified') return;
    await clear(ctx, packet, item);
  } else {
    // What the operator confirmed stands, and what they are looking at stays as it is.
    const isAllRemaining = known.length > 0 && remaining.length === known.length;
    if (isAllRemaining && (item.status === 'rejected' || sameName.length === known.length)) return;
    // A check that was reopened keeps the reason for that.
    const reason = item.status === 'pending' ? item.reason : null;
    await changeItem(ctx, item, { ...awaitingOperator(ctx, item), reason });
    await changePacket(ctx, packet.userId, { exclusionHits: sameName });
    if (item.status === 'verified') {
      await tellAboutPacket(
        ctx,
        packet.userId,
        'Your exclusion check needs a second look',
        'A name like yours is on the OIG list. We are comparing it with your ID, and applying is paused until then.',
      );
    }
  }
  await settlePacket(ctx, packet.userId);
}

async function screenBatch(ctx: Context, batch: string[]): Promise<void> {
  const now = ctx.clock.now();
  const locked = await ctx.db
    .select({
      userId: packets.userId,
      version: packets.screenedVersion,
      isKnown: hasRegistryRecord,
    })
    .from(packets)
    .where(inArray(packets.userId, batch))
    .orderBy(packets.userId)
    .for('no key update');
  const list = await readListState(ctx);
  const userIds = locked
    .filter(({ version, isKnown }) => isKnown && version < list.version)
    .map(({ userId }) => userId);
  if (!list.isCurrent || userIds.length === 0) return;

  const subjects = await readSubjects(ctx, userIds);
  const candidates = await findCandidates(ctx, subjects);
  for (const subject of subjects) await judge(ctx, subject, candidates);
  await ctx.db
    .update(items)
    .set({ checkedAt: now })
    .where(
      and(inArray(items.userId, userIds), eq(items.kind, 'exclusion'), isNotNull(items.checkedAt)),
    );
  await ctx.db
    .update(packets)
    .set({ screenedVersion: list.version })
    .where(inArray(packets.userId, userIds));
}

/** Checks every packet that has not been held against the current list. */
export async function screenDuePackets(ctx: Context): Promise<void> {
  const list = await readListState(ctx);
  if (!list.isCurrent) return;
  // Found once, since looking for each batch anew would pass over all that are done.
  const due = await ctx.db
    .select({ userId: packets.userId })
    .from(packets)
    .where(and(lt(packets.screenedVersion, list.version), hasRegistryRecord));
  for (let start = 0; start < due.length; start += batchSize) {
    const batch = due.slice(start, start + batchSize).map(({ userId }) => userId);
    await ctx.transaction(() => screenBatch(ctx, batch));
  }
}

/** Rows are cleared by the birth date on an ID, so they are raised again when that ID goes. */
export async function reopenClearedRows(ctx: Context, packet: Packet): Promise<void> {
  if (packet.clearedRows.length === 0) return;
  await changePacket(ctx, packet.userId, { clearedRows: [], screenedVersion: 0 });
  const item = await readItem(ctx, packet.userId, 'exclusion');
  if (item.status === 'verified') await changeItem(ctx, item, awaitingLookup);
  await ctx.jobs.enqueue(screeningJob, {});
}

export const screenPacketsLater = onJob(screeningJob, screenDuePackets);
