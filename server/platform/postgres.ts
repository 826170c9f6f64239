import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Driver } from './database';
import { migrationsFolder } from './paths';

const migrationLock = 1;
const connectionTimeoutMillis = 10_000;

async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis });
  await client.connect();
  try {
    // Held until the connection ends, so servers that start together take turns.
    await client.query('select pg_advisory_lock($1)', [migrationLock]);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Driver> {
  await migrateAlone(connectionString);
  const pool = new pg.Pool({ connectionString, max: 16, connectionTimeoutMillis });
  const reportLoss = (error: Error): void => log.warn({ err: error }, 'Lost a database connection');
  pool.on('error', reportLoss);
  // A connection that breaks between two queries of a transaction reports it here instead.
  pool.on('connect', (client) => client.on('error', () => {}));

  const listeners = new Set<pg.Client>();
  let isClosed = false;

  const listen: Driver['listen'] = async (channel, onPayload, onGap) => {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis, keepAlive: true });
    client.on('error', reportLoss);
    client.on('notification', ({ payload }) => onPayload(payload ?? ''));
    await client.connect();
    listeners.add(client);
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    client.once('end', () => {
      listeners.delete(client);
      void listenAgain(channel, onPayload, onGap);
    });
  };

  const listenAgain: Driver['listen'] = async (channel, onPayload, onGap) => {
    while (!isClosed) {
      try {
        await listen(channel, onPayload, onGap);
        return onGap();
      } catch {
        await sleep(500);
      }
    }
  };

  return {
    root: drizzle(pool, { casing: 'snake_case' }),
    jobOptions: { connectionString, max: 3 },
    listen,
    async close() {
      isClosed = true;
      await Promise.all([pool, ...listeners].map((connection) => connection.end()));
    },
  };
}
