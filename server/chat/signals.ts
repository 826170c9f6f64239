import { sql } from 'drizzle-orm';
import type { Tag } from '@/types/tags';
import type { Context } from '../platform/context';
import { idOf, type Outdated } from '../platform/notify';

export const signalChannel = 'sockets';

/**
 * What one server process tells all of them, itself included. `to` lists user and facility ids.
 * PostgreSQL delivers signals only on commit, and in the order of the commits.
 */
export type Signal =
  | { kind: 'entry'; to: string[]; entryId: string }
  | { kind: 'refresh'; to: string[]; tags: Tag[] }
  | { kind: 'conversation.read'; to: string[] }
  | { kind: 'accessEnded'; to: string[]; sessionId?: string };

/** For every radiologist. */
export interface JobSignal {
  kind: 'job';
  id: string;
  isNew: boolean;
}

/** NOTIFY refuses 8,000 bytes, and an id takes 39. */
const idsPerSignal = 150;

export async function sendSignal(ctx: Context, signal: Signal | JobSignal): Promise<void> {
  await ctx.db.execute(sql`select pg_notify(${signalChannel}, ${JSON.stringify(signal)})`);
}

export async function signalRefresh(ctx: Context, { tags, to }: Outdated): Promise<void> {
  const ids = [...new Set(to.map(idOf))];
  // One goes even to nobody, for the operators.
  do await sendSignal(ctx, { kind: 'refresh', tags, to: ids.splice(0, idsPerSignal) });
  while (ids.length > 0);
}
