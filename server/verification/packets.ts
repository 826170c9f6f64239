import { eq } from 'drizzle-orm';
import { itemKinds, lookedUpKinds } from '@/types/packets';
import type { State } from '@/types/states';
import type { Context } from '../platform/context';
import { currentPacketStatus } from './packetStatus';
import { askRegistry } from './registry/checkNpi';
import { packets, verificationItems } from './tables';

/** Starts a packet with no documents and one licence for each state, and sets off the lookups. */
export async function openPacket(
  ctx: Context,
  userId: string,
  licenceStates: State[],
): Promise<void> {
  await ctx.db.insert(packets).values({ userId, status: 'incomplete' });
  await ctx.db.insert(verificationItems).values(
    itemKinds.flatMap((kind) =>
      (kind === 'licence' ? licenceStates : [null]).map((licenceState) => ({
        userId,
        kind,
        licenceState,
        status: lookedUpKinds.includes(kind) ? ('pending' as const) : ('missing' as const),
      })),
    ),
  );
  await askRegistry(ctx, eq(packets.userId, userId));
}

/** For writes that need a verified packet: it cannot change until their transaction ends. */
export async function holdsVerifiedPacket(ctx: Context, userId: string): Promise<boolean> {
  const [packet] = await ctx.db
    .select({ status: currentPacketStatus(ctx.clock.now()) })
    .from(packets)
    .where(eq(packets.userId, userId))
    .for('share');
  return packet?.status === 'verified';
}
