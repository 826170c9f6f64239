import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { providePostgres } from './programs';

export interface LocalPostgres {
  /** Connects to the maintenance database. */
  url: string;
  /** `immediate` is a crash: the next start recovers from the log. */
  restart(mode: 'fast' | 'immediate'): void;
  /** Starts again as a standby and promotes it, as a failover or a recovery from a base backup does. */
  promote(): void;
  stop(): void;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

const skipsUpkeep = '-c fsync=off -c full_page_writes=off -c autovacuum=off -c jit=off';

/** A throwaway server on loopback. Unless `isDurable`, it neither syncs to disk nor vacuums. */
export async function startPostgres({ isDurable = false } = {}): Promise<LocalPostgres> {
  const programs = providePostgres();
  const folder = mkdtempSync(join(tmpdir(), 'marketplace-postgres-'));
  // PostgreSQL refuses to run as root.
  const nobody = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;
  if (nobody) chownSync(folder, nobody.uid, nobody.gid);
  const call = (program: string, ...args: string[]): void =>
    void execFileSync(join(programs, program), ['-D', join(folder, 'data'), ...args], {
      ...nobody,
      cwd: folder,
      stdio: 'pipe',
    });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300 ${isDurable ? '' : skipsUpkeep}`;
  const startArgs = ['-w', '-l', join(folder, 'log'), '-o', options];
  call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  call('pg_ctl', ...startArgs, 'start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart: (mode) => call('pg_ctl', ...startArgs, '-m', mode, 'restart'),
    promote() {
      call('pg_ctl', '-m', 'fast', 'stop');
      const signal = join(folder, 'data', 'standby.signal');
      writeFileSync(signal, '');
      if (nobody) chownSync(signal, nobody.uid, nobody.gid);
      call('pg_ctl', ...startArgs, 'start');
      call('pg_ctl', '-w', 'promote');
    },
    stop() {
      call('pg_ctl', '-m', 'immediate', 'stop');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

async function maintain(url: string, command: string): Promise<void> {
  const client = new pg.Client(new URL('/postgres', url).href);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

/** Makes an empty database on the same server as `url`, or a copy of that one. Gives its URL. */
export async function createDatabase(url: string, { isCopy = false } = {}): Promise<string> {
  const name = `db_${randomUUID().replaceAll('-', '')}`;
  const template = isCopy ? new URL(url).pathname.slice(1) : 'template1';
  await maintain(url, `create database ${name} template ${template} strategy file_copy`);
  return new URL(`/${name}`, url).href;
}

export function dropDatabase(url: string): Promise<void> {
  return maintain(url, `drop database ${new URL(url).pathname.slice(1)} with (force)`);
}
