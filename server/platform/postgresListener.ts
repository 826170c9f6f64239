import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

/** Every running server shares this advisory lock, so that a command can tell whether any runs. */
export const servingLock = 2;

const patienceMilliseconds = 10_000;

interface Subscription {
  channel: string;
  onPayload(payload: string): void;
  onGap(): void;
}

/** Follows a NOTIFY channel on a connection of its own, and replaces one that ends or falls silent. */
export class PostgresListener {
  private client?: pg.Client;
  private isEnded = false;

  constructor(
    private readonly connectionString: string,
    private readonly log: Logger,
    private readonly subscription: Subscription,
  ) {}

  async connect(): Promise<void> {
    const client = (this.client = new pg.Client({
      connectionString: this.connectionString,
      application_name: 'listener',
      connectionTimeoutMillis: patienceMilliseconds,
      query_timeout: patienceMilliseconds,
    }));
    const giveUp = (error: unknown): void => {
      this.log.warn({ err: error }, 'Lost the connection that listens');
      void client.end();
    };
    client.on('error', giveUp);
    client.on('notification', ({ payload }) => this.subscription.onPayload(payload ?? ''));
    try {
      await client.connect();
      await client.query(`select pg_advisory_lock_shared(${servingLock});
        listen ${client.escapeIdentifier(this.subscription.channel)}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    const ping = (): void => void client.query('select').then(() => pulse.refresh(), giveUp);
    const pulse = setTimeout(ping, patienceMilliseconds).unref();
    client.once('end', () => {
      clearTimeout(pulse);
      void this.reconnect();
    });
  }

  private async reconnect(): Promise<void> {
    while (!this.isEnded) {
      try {
        await this.connect();
        return this.subscription.onGap();
      } catch {
        await sleep(500);
      }
    }
  }

  async end(): Promise<void> {
    this.isEnded = true;
    await this.client?.end();
  }
}
