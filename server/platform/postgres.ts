import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Driver, Queryable } from './database';
import { migrationsFolder } from './paths';

const migrationLock = 1;
const connectionOptions = {
  connectionTimeoutMillis: 10_000,
  // After a failover the old server may just fall silent, which the system would notice in two hours.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, ...connectionOptions });
  await client.connect();
  try {
    // Held until the connection ends, so servers that start together take turns.
    await client.query('select pg_advisory_lock($1)', [migrationLock]);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

const drizzleOptions = { casing: 'snake_case' } as const;

/**
 * Drizzle's own transactions on a pool never give a connection back if BEGIN fails, so each
 * restart of the database would shrink the pool for good.
 */
function transactionsOn(pool: pg.Pool): Driver['transaction'] {
  const handles = new WeakMap<pg.PoolClient, Queryable>();
  return async (work) => {
    const client = await pool.connect();
    const handle = handles.get(client) ?? drizzle(client, drizzleOptions);
    handles.set(client, handle);
    let isBroken = false;
    try {
      await client.query('begin');
      const result = await work(handle);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  };
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Driver> {
  await migrateAlone(connectionString);
  const pool = new pg.Pool({
    connectionString,
    ...connectionOptions,
    max: 16,
    // A new connection has to plan the prepared statements again.
    idleTimeoutMillis: 600_000,
    maxLifetimeSeconds: 3600,
  });
  const reportLoss = (error: Error): void => log.warn({ err: error }, 'Lost a database connection');
  pool.on('error', reportLoss);
  // A connection that breaks between two queries of a transaction reports it here instead.
  pool.on('connect', (client) => client.on('error', () => {}));

  const listeners = new Set<pg.Client>();
  let isClosed = false;

  const listen: Driver['listen'] = async (channel, onPayload, onGap) => {
    const client = new pg.Client({ connectionString, ...connectionOptions });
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
    root: drizzle(pool, drizzleOptions),
    transaction: transactionsOn(pool),
    jobOptions: { connectionString, max: 3 },
    listen,
    async close() {
      isClosed = true;
      await Promise.all([pool, ...listeners].map((connection) => connection.end()));
    },
  };
}
