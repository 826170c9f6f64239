import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { createAuthenticator } from './accounts/authenticate';
import { holdSession } from './accounts/sessions';
import { noticeRestore } from './billing/restores';
import { capabilities } from './capabilities';
import type { Capability } from './platform/capability';
import { createContext, type Context, type Services } from './platform/context';
import { buildApp } from './platform/http/buildApp';
import { JobQueue } from './platform/jobs';

const drainMilliseconds = 20_000;

export interface RunningService {
  port: number;
  /** Finishes the requests and jobs under way, then lets go of the database. */
  stop(): Promise<void>;
}

export async function openContext(services: Services): Promise<Context> {
  const jobs = new JobQueue(services.database, services.log);
  await jobs.open();
  return createContext(
    services,
    jobs,
    capabilities.flatMap((capability) => capability.reactions ?? []),
  );
}

export async function closeContext(ctx: Context): Promise<void> {
  await ctx.jobs.close();
  await ctx.database.driver.close();
}

/** Runs every sweep. One that fails does not hold up the others, and is reported at the end. */
export async function sweep(ctx: Context): Promise<void> {
  const failures: unknown[] = [];
  for (const run of capabilities.flatMap((capability) => capability.sweeps ?? [])) {
    const labels = { sweep: run.name };
    try {
      await run(ctx);
      ctx.metrics.sweepRuns.inc({ ...labels, outcome: 'completed' });
      ctx.metrics.sweptAt.setToCurrentTime(labels);
    } catch (error) {
      ctx.metrics.sweepRuns.inc({ ...labels, outcome: 'failed' });
      ctx.log.error({ err: error, ...labels }, 'A sweep failed');
      failures.push(error);
    }
  }
  if (failures.length > 0) throw new Error(`${failures.length} of the sweeps failed.`);
}

async function closeApp(app: FastifyInstance): Promise<void> {
  // A connection that was busy when closing began would otherwise be kept alive for a minute.
  const closingIdle = setInterval(() => app.server.closeIdleConnections(), 100);
  const givingUp = setTimeout(() => app.server.closeAllConnections(), drainMilliseconds);
  await app.close();
  clearInterval(closingIdle);
  clearTimeout(givingUp);
}

export async function startService(
  ctx: Context,
  address: { host: string; port: number },
  extras: Capability[] = [],
): Promise<RunningService> {
  // Before any request, so that every backup names the database that it was taken from.
  await noticeRestore(ctx);
  const all = [...capabilities, ...extras];
  const app = await buildApp(ctx, all, { authenticate: createAuthenticator(ctx), holdSession });
  await app.listen(address);
  const { port } = app.server.address() as AddressInfo;
  if (address.port === 0)
    ctx.settings.publicUrl = ctx.settings.publicUrl.replace(/:0$/, `:${port}`);
  await ctx.jobs.work(
    ctx,
    all.flatMap((capability) => capability.jobs ?? []),
    () => sweep(ctx),
  );
  return {
    port,
    async stop() {
      await closeApp(app);
      await closeContext(ctx);
    },
  };
}
