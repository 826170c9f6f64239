import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss, type Job, type JobResult } from 'pg-boss';
import type { Logger } from 'pino';
import type * as z from 'zod';
import { withNewFields } from '@/types/stored';
import type { Context } from './context';
import type { Database } from './database';

export interface JobKind<Data> {
  name: string;
  /**
   * Each outside service has its own queue, so that one that hangs holds up no other work. So do
   * sign-in codes, which cannot wait, and the day's alerts, which come by the thousand.
   */
  waitsOn?: Exclude<(typeof jobQueues)[number], typeof workQueue>;
  /** Jobs that someone is waiting for go ahead of the rest. */
  isUrgent?: boolean;
  /** For data that is more than ids: a job that an earlier release queued then gains new fields. */
  data?: z.ZodType<Data>;
}

export interface JobHandler {
  name: string;
  run(ctx: Context, data: unknown): Promise<void>;
}

/** A job may run more than once, and is retried with backoff for about two days if it throws. */
export function onJob<Data>(
  kind: JobKind<Data>,
  run: (ctx: Context, data: Data) => Promise<void>,
): JobHandler {
  const { name, data: schema } = kind;
  return {
    name,
    run: (ctx, data) => run(ctx, (schema ? withNewFields(schema, data) : data) as Data),
  };
}

interface Envelope {
  name: string;
  data: unknown;
}

const workQueue = 'work';
const sweepQueue = 'sweep';
/** A job adds jobs only to its own queue or a later one. */
const jobQueues = [
  'registries',
  workQueue,
  'codes',
  'mail',
  'push',
  'alert-mail',
  'alert-push',
] as const;
/** A recipient that hangs holds one worker until its call times out, and the others go on. */
const workerCounts: Partial<Record<(typeof jobQueues)[number], number>> = {
  codes: 8,
  mail: 3,
  push: 3,
};

export class JobQueue {
  private readonly boss: PgBoss;
  private readonly workerIds = new Map<string, string[]>();

  constructor(
    private readonly database: Database,
    private readonly log: Logger,
  ) {
    this.boss = new PgBoss(database.driver.jobOptions);
    this.boss.on('error', (error) => log.error({ err: error }, 'The job queue failed'));
  }

  async open(): Promise<void> {
    await this.boss.start();
    for (const queue of jobQueues) {
      await this.boss.createQueue(queue, {
        retryLimit: 100,
        retryDelay: 2,
        retryBackoff: true,
        retryDelayMax: 1800,
        heartbeatSeconds: 30,
        deleteAfterSeconds: 3600,
      });
      // pg-boss looks a queue up on first use, which must not happen inside one of our transactions.
      await this.boss.findJobs(queue, { key: 'none' });
    }
    await this.boss.createQueue(sweepQueue, {
      policy: 'exclusive',
      retryLimit: 0,
      heartbeatSeconds: 30,
      deleteAfterSeconds: 3600,
    });
  }

  /** Queues jobs in the caller's transaction: they exist if and only if it commits. */
  async enqueue<Data>(kind: JobKind<Data>, ...each: Data[]): Promise<void> {
    if (each.length === 0) return;
    const queue = kind.waitsOn ?? workQueue;
    await this.boss.insert(
      queue,
      each.map((data) => ({ data: { name: kind.name, data }, priority: kind.isUrgent ? 1 : 0 })),
      { db: fromDrizzle(this.database.current, sql) },
    );
    if (!kind.isUrgent) return;
    for (const workerId of this.workerIds.get(queue) ?? [])
      this.database.afterCommit(() => this.boss.notifyWorker(workerId));
  }

  /** Starts taking jobs. One of the processes on the database also sweeps, once a minute. */
  async work(ctx: Context, handlers: JobHandler[], sweep: () => Promise<void>): Promise<void> {
    const byName = new Map(handlers.map((handler) => [handler.name, handler]));
    const attempt = async ({ id, data: { name, data } }: Job<Envelope>): Promise<JobResult> => {
      try {
        const handler = byName.get(name);
        if (!handler) throw new Error('No handler is registered for it.');
        await handler.run(ctx, data);
        return { id, status: 'completed' };
      } catch (error) {
        this.log.error({ err: error, job: name }, 'A job failed and will be tried again');
        return { id, status: 'failed' };
      }
    };
    for (const queue of jobQueues) {
      const pollingIntervalSeconds = queue === workQueue ? 0.5 : 1;
      const startWorker = (): Promise<string> =>
        this.boss.work(
          queue,
          { batchSize: 4, burstWhenBatchFull: true, pollingIntervalSeconds, perJobResults: true },
          (jobs: Job<Envelope>[]) => Promise.all(jobs.map(attempt)),
        );
      // The demo's outbox never hangs, and one worker keeps it in order.
      const length = ctx.settings.demo ? 1 : (workerCounts[queue] ?? 1);
      this.workerIds.set(queue, await Promise.all(Array.from({ length }, startWorker)));
    }
    await this.boss.work(sweepQueue, { pollingIntervalSeconds: 10 }, sweep);
    await this.boss.schedule(sweepQueue, '* * * * *');
  }

  /** Resolves once no job is ready to run. */
  async drain(): Promise<void> {
    for (const queue of jobQueues) await this.boss.drain(queue);
    await this.forgetFinished();
  }

  /** Finished jobs hold names and notices that nothing needs any more. */
  async forgetFinished(): Promise<void> {
    for (const queue of jobQueues) await this.boss.deleteStoredJobs(queue);
  }

  async close(): Promise<void> {
    await this.boss.stop({ graceful: true, timeout: 20_000 });
  }
}
