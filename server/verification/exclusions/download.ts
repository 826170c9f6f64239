import { and, gt, lte, or } from 'drizzle-orm';
import type { Instant } from '@/types/fields';
import { after, before } from '../../platform/clock';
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

async function fetchList(url: string): Promise<{ content: Buffer; modifiedAt?: Instant }> {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMilliseconds) });
  if (!response.ok || !response.body)
    throw new Error(`The list's server answered with HTTP ${response.status}.`);
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body as unknown as AsyncIterable<Uint8Array>) {
    if ((size += chunk.length) > maxListBytes) throw new Error(tooLargeList);
    chunks.push(chunk);
  }
  const modified = Date.parse(response.headers.get('last-modified') ?? '');
  return {
    content: Buffer.concat(chunks),
    modifiedAt: Number.isNaN(modified) ? undefined : new Date(modified).toISOString(),
  };
}

export async function downloadList(ctx: Context): Promise<void> {
  const { content, modifiedAt } = await fetchList(ctx.settings.exclusionListUrl);
  await ctx.transaction(async () => {
    await replaceList(ctx, content, {
      modifiedAt,
      minRows: ctx.settings.demo ? 1 : fewestPlausibleRows,
    });
    await ctx.db.update(exclusionList).set({ downloadDueAt: after(ctx.clock.now(), { days: 1 }) });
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
    // Release 1.0.0 set its next look up to a month ahead.
    const isSetTooLate = and(
      gt(exclusionList.downloadDueAt, after(now, { days: 1 })),
      lte(exclusionList.loadedAt, before(now, { days: 1 })),
    );
    const due = await ctx.db
      .update(exclusionList)
      .set({ downloadDueAt: after(now, { hours: 1 }) })
      .where(or(lte(exclusionList.downloadDueAt, now), isSetTooLate))
      .returning();
    if (due.length > 0) await ctx.jobs.enqueue(downloadJob, {});
  });
}
