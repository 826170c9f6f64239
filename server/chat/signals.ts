import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { idOf, type Audience } from '../platform/notify';

export const signalChannel = 'sockets';

/**
 * What one server process tells all of them, itself included. `to` lists user and facility ids.
 * PostgreSQL delivers signals only on commit, and in the order of the commits.
 */
export type Signal =
  | { kind: 'entry'; to: string[]; entryId: string }
  | { kind: 'refresh' | 'conversation.read'; to: string[] }
  | { kind: 'accessEnded'; to: string[]; sessionId?: string };

/** NOTIFY refuses 8,000 bytes, and an id takes 39. */
const idsPerSignal = 150;

export async function sendSignal(ctx: Context, signal: Signal): Promise<void> {
  await ctx.db.execute(sql`select pg_notify(${signalChannel}, ${JSON.stringify(signal)})`);
}

export async function signalRefresh(ctx: Context, audiences: Audience[]): Promise<void> {
  const ids = [...new Set(audiences.map(idOf))];
  for (let start = 0; start < ids.length; start += idsPerSignal) {
    await sendSignal(ctx, { kind: 'refresh', to: ids.slice(start, start + idsPerSignal) });
  }
}
