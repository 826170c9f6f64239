import { desc, eq, sql } from 'drizzle-orm';
import type { DeliveryChannel, DeliveryFault } from '@/types/notifications';
import type { Context } from './context';
import { only } from './database';
import { refreshScreens } from './notify';
import { deliveryFaults as faults } from './tables';

/** Its message goes to the operator and the log, so it names no recipient and no content. */
export class DeliveryError extends Error {
  constructor(
    readonly channel: DeliveryChannel,
    cause: string,
  ) {
    super(cause);
  }
}

/** A fault stays until the operator clears it: a later success says nothing of other recipients. */
export async function recordFault(
  ctx: Context,
  { channel, message }: DeliveryError,
  times = 1,
): Promise<void> {
  const now = ctx.clock.now();
  const { count } = only(
    await ctx.db
      .insert(faults)
      .values({ channel, cause: message, count: times, firstAt: now, lastAt: now })
      .onConflictDoUpdate({
        target: [faults.channel, faults.cause],
        set: { count: sql`${faults.count} + ${times}`, lastAt: now },
      })
      .returning(),
  );
  if (count === times) await refreshScreens(ctx, ['queue']);
}

/** Passes on how a call to an outside service ends, and records its fault. */
export async function recordingFault<Answer>(ctx: Context, call: Promise<Answer>): Promise<Answer> {
  try {
    return await call;
  } catch (error) {
    if (error instanceof DeliveryError) await recordFault(ctx, error);
    throw error;
  }
}

const maxListed = 50;

export function listDeliveryFaults(ctx: Context): Promise<DeliveryFault[]> {
  return ctx.db.select().from(faults).orderBy(desc(faults.lastAt)).limit(maxListed);
}

export async function countDeliveryFaults(ctx: Context): Promise<number> {
  return ctx.db.$count(faults);
}

export async function clearDeliveryFault(ctx: Context, id: string): Promise<void> {
  await ctx.db.delete(faults).where(eq(faults.id, id));
  await refreshScreens(ctx, ['queue']);
}
