import { sql } from 'drizzle-orm';
import { serviceRoutes } from '@/types/service';
import { handle, type Capability } from '../platform/capability';
import { forgetOldReplies } from '../platform/idempotency';
import { Problem } from '../platform/problems';
import { forgetOldWindows } from '../platform/rateLimit';

export const platform: Capability = {
  routes: [
    handle(serviceRoutes.health, async () => ({ status: 'ok' as const })),
    handle(serviceRoutes.ready, async (ctx) => {
      const { rows } = await ctx.db
        .execute(sql`select where current_setting('transaction_read_only') = 'off'`)
        .catch(() => {
          throw new Problem(503, 'The database does not answer.');
        });
      if (rows.length === 0) throw new Problem(503, 'The database is read-only.');
      return { status: 'ok' as const };
    }),
    handle(serviceRoutes.about, async (ctx) => ({
      isDemo: ctx.settings.demo !== undefined,
      supportEmail: ctx.settings.supportEmail,
    })),
  ],
  sweeps: [forgetOldReplies, forgetOldWindows, (ctx) => ctx.jobs.forgetFinished()],
};
