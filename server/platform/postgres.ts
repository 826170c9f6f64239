import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { isLockTimeout, sqlStateOf, type Driver, type Queryable } from './database';
import { migrationsFolder } from './paths';
import { PostgresListener } from './postgresListener';
import { StartupError } from './problems';

const migrationLock = 1;

/** The server gives up first. The client's own limit is for a connection that has fallen silent. */
const serverLimits = `set statement_timeout = '20s'; set lock_timeout = '5s';
  set idle_in_transaction_session_timeout = '30s'`;
const clientLimits = {
  connectionTimeoutMillis: 10_000,
  query_timeout: 25_000,
  // Soon replaces connections that fell silent while idle, or opened on a read-only database.
  maxLifetimeSeconds: 30,
};

function explainUntrusted(error: Error): never {
  if (!/CERT|LEAF_SIGNATURE/.test(String(sqlStateOf(error)))) throw error;
  throw new StartupError(
    `The database's certificate is not trusted (${error.message}). End DATABASE_URL with ?sslmode=verify-full&sslrootcert=FILE, where FILE is your provider's CA certificate.`,
  );
}

async function migrateAlone(connectionString: string): Promise<void> {
  // A migration may take long, so only connecting has a limit.
  const { connectionTimeoutMillis } = clientLimits;
  const client = new pg.Client({ connectionString, connectionTimeoutMillis, keepAlive: true });
  await client.connect().catch(explainUntrusted);
  try {
    // Held until the connection ends, so servers that start together take turns.
    await client.query('select pg_advisory_lock($1)', [migrationLock]);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

function openPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    ...clientLimits,
    idleTimeoutMillis: 0,
    // A pooler would refuse these as start-up parameters.
    onConnect: (client) => client.query(serverLimits),
    ...config,
  });
  pool.on('error', (error) => log.warn({ err: error }, 'Lost a database connection'));
  // A connection that breaks between two queries of a transaction reports it here instead.
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

const drizzleOptions = { casing: 'snake_case' } as const;
const rollback = { text: 'rollback', query_timeout: 2000 };

/**
 * Drizzle's own transactions on a pool never give a connection back if BEGIN fails, so each
 * restart of the database would shrink the pool for good.
 */
function transactionsOn(pool: pg.Pool, lockWait: string): Driver['transaction'] {
  const handles = new WeakMap<pg.PoolClient, Queryable>();
  return async (work) => {
    const client = await pool.connect();
    const handle = handles.get(client) ?? drizzle(client, drizzleOptions);
    handles.set(client, handle);
    let isBroken = false;
    try {
      await client.query(`begin; set local lock_timeout = '${lockWait}'`);
      const result = await work(handle);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query(rollback).catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  };
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Driver> {
  await migrateAlone(connectionString);
  const pool = openPool({ connectionString, max: 12 }, log);
  const waitingPool = openPool({ connectionString, max: 4, connectionTimeoutMillis: 20_000 }, log);
  const promptly = transactionsOn(pool, '200ms');
  const patiently = transactionsOn(waitingPool, '10s');
  const listeners: PostgresListener[] = [];

  return {
    root: drizzle(pool, drizzleOptions),
    // Whatever meets a held lock starts again in a pool of its own, so it cannot fill the main one.
    transaction: (work) =>
      promptly(work).catch((error: unknown) => {
        if (!isLockTimeout(error)) throw error;
        return patiently(work);
      }),
    jobOptions: { connectionString, ...clientLimits, max: 3 },
    async listen(channel, onPayload, onGap) {
      const listener = new PostgresListener(connectionString, log, { channel, onPayload, onGap });
      listeners.push(listener);
      await listener.connect();
    },
    async close() {
      await Promise.all([pool, waitingPool, ...listeners].map((connection) => connection.end()));
    },
  };
}
