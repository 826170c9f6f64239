import type { SQL } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ParsedInputOf, ReplyOf, RouteContract } from '@/types/contract';
import type { TabCounts } from '@/types/tabCounts';
import type { Tag } from '@/types/tags';
import type { Actor, ActorFor } from './actor';
import type { Context } from './context';
import type { Reaction } from './events';
import type { JobHandler } from './jobs';
import type { RateLimit } from './rateLimit';

interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

interface RouteOptions {
  /**
   * Leaves transactions and the audit entry to the handler, and stores no reply. For writes that
   * must commit before refusing, answer with a token, or wait on something slow.
   */
  unmanaged?: true;
  /** Counted for the caller's facility, or else for the caller, before the transaction opens. */
  limit?: RateLimit;
  /** A column read in the sign-in check's own statement, to spare a hot route a round trip. */
  alongside?: SQL;
}

export interface Route extends RouteOptions {
  contract: RouteContract;
  /** Its capability's. */
  changes?: Tag[];
  run(ctx: Context, call: Exchange & { actor: Actor | null }): Promise<unknown>;
}

/** Binds a contract to its handler. A write commits with its idempotency record and audit entry. */
export function handle<C extends RouteContract>(
  contract: C,
  run: (
    ctx: Context,
    call: Exchange & ParsedInputOf<C> & { actor: ActorFor<C['access']> },
  ) => Promise<ReplyOf<C>>,
  options: RouteOptions = {},
): Route {
  return { contract, run: run as Route['run'], ...options };
}

/** Does all that is due by now, so that a missed, repeated or concurrent run does no harm. */
export type Sweep = (ctx: Context) => Promise<void>;

/** A Prometheus gauge that is read afresh for each scrape. */
export interface Reading {
  name: `marketplace_${string}`;
  help: string;
  /** With it, `read` gives a number for each value of this label. */
  label?: string;
  read(ctx: Context): Promise<number | Record<string, number>>;
}

export interface Capability {
  routes?: Route[];
  /** What its writes change. The writer's team and other devices fetch these again. */
  changes?: Tag[];
  jobs?: JobHandler[];
  sweeps?: Sweep[];
  readings?: Reading[];
  reactions?: Reaction[];
  /** Who may read a file besides its uploader, by the kind of record that holds it. */
  fileAccess?: Record<string, (ctx: Context, actor: Actor, holderId: string) => Promise<boolean>>;
  /** What waits for the caller here, shown as badges on the tabs. */
  countWaiting?(ctx: Context, actor: Actor): Promise<TabCounts>;
  /** For what is not a JSON route, such as a socket or a public page. */
  mount?(app: FastifyInstance, ctx: Context): Promise<void> | void;
}
