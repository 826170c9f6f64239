import { eq } from 'drizzle-orm';
import { itemKinds, type PacketStatus } from '@/types/packets';
import type { State } from '@/types/states';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { currentPacketStatus } from './packetStatus';
import { packets, verificationItems } from './tables';

/** Starts a packet with every item missing, and one licence for each state. */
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
        status: 'missing' as const,
      })),
    ),
  );
}

export async function readPacketStatus(ctx: Context, userId: string): Promise<PacketStatus> {
  return only(await ctx.db.select().from(packets).where(eq(packets.userId, userId))).status;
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
