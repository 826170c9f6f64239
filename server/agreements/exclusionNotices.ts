import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { notify, refreshScreens } from '../platform/notify';
import { isNotOver } from './agreements';
import { noticeAbout } from './notices';
import { agreements } from './tables';

async function tellEmployers(
  ctx: Context,
  userId: string,
  title: string,
  news: string,
): Promise<void> {
  const live = await ctx.db
    .select()
    .from(agreements)
    .where(
      and(
        eq(agreements.radiologistId, userId),
        inArray(agreements.status, ['awaitingSignatures', 'signed']),
        isNotOver(ctx),
      ),
    );
  const employers = live.map(({ facilityId }) => ({ facilityId }));
  await refreshScreens(ctx, ['agreements', 'timesheets'], employers);
  await notify(
    ctx,
    ...live.map((agreement) => ({
      ...noticeAbout(agreement, 'facility', title, `${agreement.radiologistName} ${news}`),
      topic: 'account' as const,
    })),
  );
}

export function warnOfExclusion(ctx: Context, { userId }: { userId: string }): Promise<void> {
  const news =
    'now matches the federal exclusion list. Review your agreement before any further work. You can cancel or end it at any time.';
  return tellEmployers(ctx, userId, 'Exclusion list match', news);
}

export function withdrawWarning(ctx: Context, { userId }: { userId: string }): Promise<void> {
  const news = 'no longer matches the federal exclusion list.';
  return tellEmployers(ctx, userId, 'Exclusion lifted', news);
}
