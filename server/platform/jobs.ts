import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss, type JobResult, type JobWithMetadata } from 'pg-boss';
import type { Logger } from 'pino';
import type * as z from 'zod';
import { withNewFields } from '@/types/stored';
import type { Context } from './context';
import type { Database } from './database';
import { forgetFailure, keepFailedJobs, type Failure } from './failedJobs';
import { causeOf } from './log';

export interface JobKind<Data> {
  name: string;
  /**
   * Each outside service has its own queue, so that one that hangs holds up no other work. So do
   * sign-in codes, which cannot wait, and the day's alerts, which come by the thousand.
   */
  waitsOn?: Exclude<QueueName, typeof workQueue>;
  /** Jobs that someone is waiting for go ahead of the rest. */
  isUrgent?: boolean;
  /**
   * A job is not queued while another of its kind and subject waits or runs, so a sweep may ask for
   * it every minute. Only for the `exclusiveQueues`.
   */
  subjectOf?: (data: Data) => string;
  /** For data that is more than ids: a job that an earlier release queued then gains new fields. */
  data?: z.ZodType<Data>;
}

export interface JobHandler {
  name: string;
  run(ctx: Context, data: unknown): Promise<void>;
  enqueue(ctx: Context, data: unknown): Promise<void>;
}

/**
 * A job may run more than once. If it throws, it is retried with backoff for about two days, and
 * then kept for the operator.
 */
export function onJob<Data>(
  kind: JobKind<Data>,
  run: (ctx: Context, data: Data) => Promise<void>,
): JobHandler {
  const { name, data: schema } = kind;
  return {
    name,
    run: (ctx, data) => run(ctx, (schema ? withNewFields(schema, data) : data) as Data),
    enqueue: (ctx, data) => ctx.jobs.enqueue(kind, data as Data),
  };
}

interface Envelope {
  name: string;
  data: unknown;
  /** Its kind and subject, if it has one. */
  key?: string | null;
}

const workQueue = 'work';
const sweepQueue = 'sweep';
/** pg-boss puts a job here after its last try, even one whose process died. */
const deadLetter = 'failed';
/** Few, so that the operator soon sees whether Retry helped. */
const retriesByHand = 2;
/** A job adds jobs only to its own queue or a later one. */
const jobQueues = [
  'registries',
  'npi',
  workQueue,
  'storage',
  'invoice-mail',
  'codes',
  'mail',
  'push',
  'alert-mail',
  'alert-push',
] as const;
export type QueueName = (typeof jobQueues)[number];
/** A queue's policy is fixed when it is created, so only a new queue can join these. */
const exclusiveQueues: QueueName[] = ['npi', 'storage', 'invoice-mail'];
/** A recipient that hangs holds one worker until its call times out, and the others go on. */
const workerCounts: Partial<Record<QueueName, number>> = {
  codes: 8,
  mail: 3,
  push: 3,
};

const queueOptions = {
  retryLimit: 100,
  retryDelay: 2,
  retryBackoff: true,
  retryDelayMax: 1800,
  heartbeatSeconds: 30,
  deleteAfterSeconds: 3600,
};

function failureOf({ id, data, sourceName, sourceOutput }: JobWithMetadata<Envelope>): Failure {
  const cause =
    sourceOutput && 'message' in sourceOutput
      ? String(sourceOutput.message)
      : 'It took too long, or its server stopped.';
  return { ...data, id, queue: sourceName as QueueName, cause };
}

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
    await this.boss.createQueue(deadLetter, queueOptions);
    for (const queue of jobQueues) {
      await this.boss.createQueue(queue, {
        ...queueOptions,
        policy: exclusiveQueues.includes(queue) ? 'exclusive' : 'standard',
      });
      // Apart, since creating a queue that an earlier release made changes nothing.
      await this.boss.updateQueue(queue, { deadLetter });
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
    const { name, subjectOf } = kind;
    await this.insert(
      queue,
      each.map((data) => ({ name, data, key: subjectOf && `${name} ${subjectOf(data)}` })),
      { priority: kind.isUrgent ? 1 : 0 },
    );
    if (!kind.isUrgent) return;
    for (const workerId of this.workerIds.get(queue) ?? [])
      this.database.afterCommit(() => this.boss.notifyWorker(workerId));
  }

  private async insert(
    queue: QueueName,
    jobs: Envelope[],
    options: { priority?: number; retryLimit?: number },
  ): Promise<void> {
    const isExclusive = exclusiveQueues.includes(queue);
    await this.boss.insert(
      queue,
      jobs.map(({ name, data, key }) => ({
        ...options,
        data: { name, data, key },
        singletonKey: isExclusive ? (key ?? randomUUID()) : undefined,
      })),
      { db: fromDrizzle(this.database.current, sql) },
    );
  }

  /** Queues jobs that had failed for good, in the caller's transaction. */
  async enqueueAgain(failed: (Envelope & { queue: QueueName })[]): Promise<void> {
    const options = { retryLimit: retriesByHand };
    const db = fromDrizzle(this.database.current, sql);
    for (const queue of new Set(failed.map((job) => job.queue))) {
      const jobs = failed.filter((job) => job.queue === queue);
      // A sweep may have queued it already, with its next try half an hour away.
      for (const { key } of jobs)
        if (key)
          await this.boss.update(queue, undefined, {
            ...options,
            db,
            singletonKey: key,
            startAfter: new Date(),
          });
      await this.insert(queue, jobs, options);
    }
  }

  private async attempt(
    ctx: Context,
    job: JobWithMetadata<Envelope>,
    handler?: JobHandler,
  ): Promise<JobResult> {
    const { id } = job;
    const { name, data, key } = job.data;
    try {
      if (!handler) throw new Error('No handler is registered for it.');
      if (!job.deadLetter) {
        // Release 1.0.0 queued it. It would vanish after its last try, and a sweep would double it.
        await handler.enqueue(ctx, data);
        return { id, status: 'completed' };
      }
      await handler.run(ctx, data);
      if (key) await forgetFailure(ctx, key);
      ctx.metrics.jobRuns.inc({ kind: name, outcome: 'completed' });
      return { id, status: 'completed' };
    } catch (error) {
      ctx.metrics.jobRuns.inc({ kind: name, outcome: 'failed' });
      const triesLeft = Math.max(job.retryLimit - job.retryCount, 0);
      this.log.error({ err: error, job: name, triesLeft }, 'A job failed');
      return { id, status: 'failed', output: { message: causeOf(error) } };
    }
  }

  /** Starts taking jobs. One of the processes on the database also sweeps, once a minute. */
  async work(ctx: Context, handlers: JobHandler[], sweep: () => Promise<void>): Promise<void> {
    const byName = new Map(handlers.map((handler) => [handler.name, handler]));
    for (const queue of jobQueues) {
      const pollingIntervalSeconds = queue === workQueue ? 0.5 : 1;
      const startWorker = (): Promise<string> =>
        this.boss.work(
          queue,
          {
            batchSize: 4,
            burstWhenBatchFull: true,
            pollingIntervalSeconds,
            perJobResults: true,
            includeMetadata: true,
          },
          (jobs: JobWithMetadata<Envelope>[]) =>
            Promise.all(jobs.map((job) => this.attempt(ctx, job, byName.get(job.data.name)))),
        );
      // The demo's outbox never hangs, and one worker keeps it in order.
      const length = ctx.settings.demo ? 1 : (workerCounts[queue] ?? 1);
      this.workerIds.set(queue, await Promise.all(Array.from({ length }, startWorker)));
    }
    await this.boss.work(
      deadLetter,
      {
        batchSize: 100,
        burstWhenBatchFull: true,
        pollingIntervalSeconds: 10,
        includeMetadata: true,
      },
      (jobs: JobWithMetadata<Envelope>[]) => keepFailedJobs(ctx, jobs.map(failureOf)),
    );
    await this.boss.work(sweepQueue, { pollingIntervalSeconds: 10 }, sweep);
    await this.boss.schedule(sweepQueue, '* * * * *');
  }

  /** Resolves once no job is ready to run. */
  async drain(): Promise<void> {
    for (const queue of [...jobQueues, deadLetter]) await this.boss.drain(queue);
    await this.forgetFinished();
  }

  /** Finished jobs hold names and notices that nothing needs any more. */
  async forgetFinished(): Promise<void> {
    for (const queue of [...jobQueues, deadLetter]) await this.boss.deleteStoredJobs(queue);
  }

  /** pg-boss counts at most once a minute. */
  async countQueued(): Promise<Record<string, number>> {
    const counts: Record<string, number> = {};
    for (const queue of jobQueues) {
      const [stats] = await this.boss.getQueueStats(queue, { force: true });
      counts[queue] = stats?.queuedCount ?? 0;
    }
    return counts;
  }

  async close(): Promise<void> {
    await this.boss.stop({ graceful: true, timeout: 20_000 });
  }
}
