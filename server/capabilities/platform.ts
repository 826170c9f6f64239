import { sql } from 'drizzle-orm';
import { serviceRoutes } from '@/types/service';
import { handle, type Capability, type Sweep } from '../platform/capability';
import type { Context } from '../platform/context';
import { countDeliveryFaults } from '../platform/deliveryFaults';
import { forgetOldReplies } from '../platform/idempotency';
import { Problem } from '../platform/problems';
import { forgetOldWindows } from '../platform/rateLimit';

async function requireDatabase(ctx: Context): Promise<void> {
  const { rows } = await ctx.db
    .execute(sql`select where current_setting('transaction_read_only') = 'off'`)
    .catch(() => {
      throw new Problem(503, 'The database does not answer.');
    });
  if (rows.length === 0) throw new Problem(503, 'The database is read-only.');
}

const forgetFinishedJobs: Sweep = (ctx) => ctx.jobs.forgetFinished();

export const platform: Capability = {
  routes: [
    handle(serviceRoutes.health, async () => ({ status: 'ok' as const })),
    handle(serviceRoutes.ready, async (ctx) => {
      await requireDatabase(ctx);
      return { status: 'ok' as const };
    }),
    handle(serviceRoutes.about, async (ctx) => ({
      isDemo: ctx.settings.demo !== undefined,
      supportEmail: ctx.settings.supportEmail,
    })),
  ],
  sweeps: [forgetOldReplies, forgetOldWindows, forgetFinishedJobs],
  readings: [
    {
      name: 'marketplace_database_ready',
      help: '1 while the database answers and takes writes',
      read: (ctx) =>
        requireDatabase(ctx).then(
          () => 1,
          () => 0,
        ),
    },
    {
      name: 'marketplace_queued_jobs',
      help: 'Jobs that wait for their first or next try',
      label: 'queue',
      read: (ctx) => ctx.jobs.countQueued(),
    },
    {
      name: 'marketplace_service_faults',
      help: 'Faults of mail, push or storage that the operator has not cleared',
      read: countDeliveryFaults,
    },
  ],
};
