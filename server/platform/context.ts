import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database, Queryable } from './database';
import { recordingFault } from './deliveryFaults';
import type { Reaction } from './events';
import type { JobQueue } from './jobs';
import type { SendMail } from './mail';
import { Metrics } from './metrics';
import type { PushService } from './push';
import type { Settings } from './settings';
import type { Storage } from './storage';
import { watchedStorage } from './storageFaults';

/** Everything outside the process that a use case may touch. */
export interface Services {
  database: Database;
  clock: Clock;
  storage: Storage;
  sendMail: SendMail;
  push: PushService;
  settings: Settings;
  log: Logger;
}

export interface Context extends Services {
  /** The open transaction, if there is one. */
  readonly db: Queryable;
  transaction<T>(work: () => Promise<T>): Promise<T>;
  jobs: JobQueue;
  metrics: Metrics;
  reactions: Reaction[];
}

export function createContext(services: Services, jobs: JobQueue, reactions: Reaction[]): Context {
  const { database } = services;
  const ctx: Context = {
    ...services,
    sendMail: (mail) => recordingFault(ctx, services.sendMail(mail)),
    jobs,
    metrics: new Metrics(),
    reactions,
    get db() {
      return database.current;
    },
    transaction: (work) => database.transaction(work),
  };
  ctx.storage = watchedStorage(ctx, services.storage);
  return ctx;
}
