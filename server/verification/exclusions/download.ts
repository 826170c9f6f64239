import { lte } from 'drizzle-orm';
import type { Instant } from '@/types/fields';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { onJob, type JobKind } from '../../platform/jobs';
import { exclusionList } from '../tables';
import {
  ensureListRow,
  fewestPlausibleRows,
  maxListBytes,
  replaceList,
  tooLargeList,
} from './replaceList';
import { screeningJob } from './screening';

const timeoutMilliseconds = 300_000;
const downloadJob: JobKind<object> = { name: 'download exclusion list', waitsOn: 'registries' };

/** The OIG publishes by the 10th of each month. Noon in UTC on the 11th is past that everywhere. */
export function nextEditionAfter(now: Instant): Instant {
  const edition = new Date(`${now.slice(0, 7)}-11T12:00:00Z`);
  if (edition.toISOString() <= now) edition.setUTCMonth(edition.getUTCMonth() + 1);
  return edition.toISOString();
}

async function fetchList(url: string): Promise<Buffer> {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMilliseconds) });
  if (!response.ok || !response.body)
    throw new Error(`The list's server answered with HTTP ${response.status}.`);
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body as unknown as AsyncIterable<Uint8Array>) {
    if ((size += chunk.length) > maxListBytes) throw new Error(tooLargeList);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export async function downloadList(ctx: Context): Promise<void> {
  const content = await fetchList(ctx.settings.exclusionListUrl);
  await ctx.transaction(async () => {
    await replaceList(ctx, content, { minRows: ctx.settings.demo ? 1 : fewestPlausibleRows });
    await ctx.db.update(exclusionList).set({ downloadDueAt: nextEditionAfter(ctx.clock.now()) });
    await ctx.jobs.enqueue(screeningJob, {});
  });
}

export const downloadListLater = onJob(downloadJob, (ctx) =>
  downloadList(ctx).catch((error: unknown) =>
    ctx.log.warn({ err: error }, 'The exclusion list could not be loaded; trying again in an hour'),
  ),
);

export function downloadListWhenDue(ctx: Context): Promise<void> {
  return ctx.transaction(async () => {
    await ensureListRow(ctx);
    const now = ctx.clock.now();
    const due = await ctx.db
      .update(exclusionList)
      .set({ downloadDueAt: after(now, { hours: 1 }) })
      .where(lte(exclusionList.downloadDueAt, now))
      .returning();
    if (due.length > 0) await ctx.jobs.enqueue(downloadJob, {});
  });
}
