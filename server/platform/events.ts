import type { Context } from './context';

/** Something that happened in one capability, which later ones may act on. */
export interface EventKind<Data> {
  name: string;
  /** Never set: it only carries the type. */
  data?: Data;
}

export interface Reaction {
  name: string;
  run(ctx: Context, data: unknown): Promise<void>;
}

export function onEvent<Data>(
  kind: EventKind<Data>,
  run: (ctx: Context, data: Data) => Promise<void>,
): Reaction {
  return { name: kind.name, run: run as Reaction['run'] };
}

/** Runs every reaction now, in the caller's transaction: all of it commits, or none. */
export async function announce<Data>(
  ctx: Context,
  kind: EventKind<Data>,
  data: Data,
): Promise<void> {
  for (const reaction of ctx.reactions) {
    if (reaction.name === kind.name) await reaction.run(ctx, data);
  }
}
