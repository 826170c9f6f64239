import type { Logger } from 'pino';
import { systemClock } from '../platform/clock';
import type { Context } from '../platform/context';
import { Database } from '../platform/database';
import { claimDatabase } from '../platform/installation';
import { createLog } from '../platform/log';
import { openPostgres } from '../platform/postgres';
import { closeContext, openContext } from '../service';
import { databaseEnvironment, readEnvironment } from './environment';

export async function openRealDatabase(url: string, log: Logger): Promise<Database> {
  const driver = await openPostgres(url, log);
  await claimDatabase(driver.root, 'real');
  return new Database(driver);
}

function onlyInServe<Service>(name: string): Service {
  const refuse = (): never => {
    throw new Error(`Only serve has the ${name}. Leave this work to a job.`);
  };
  return new Proxy(refuse, { get: refuse }) as Service;
}

/** Runs work on the real database, with no other setting. The servers run the jobs it queues. */
export async function withRealContext<T>(work: (ctx: Context) => Promise<T>): Promise<T> {
  const log = createLog('warn');
  const ctx = await openContext({
    database: await openRealDatabase(readEnvironment(databaseEnvironment).DATABASE_URL, log),
    clock: systemClock,
    log,
    settings: onlyInServe('settings'),
    storage: onlyInServe('file storage'),
    sendMail: onlyInServe('mail server'),
    push: onlyInServe('push service'),
  });
  try {
    return await work(ctx);
  } finally {
    await closeContext(ctx);
  }
}
