import { eq } from 'drizzle-orm';
import type { Account } from '@/types/me';
import { facilities, radiologists, users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { packets } from '../verification/tables';

export async function readAccount(ctx: Context, userId: string): Promise<Account> {
  const { user, facility, radiologist, packetStatus } = only(
    await ctx.db
      .select({
        user: users,
        facility: facilities,
        radiologist: radiologists,
        packetStatus: packets.status,
      })
      .from(users)
      .leftJoin(facilities, eq(facilities.id, users.facilityId))
      .leftJoin(radiologists, eq(radiologists.userId, users.id))
      .leftJoin(packets, eq(packets.userId, users.id))
      .where(eq(users.id, userId)),
  );
  return {
    user,
    facility,
    radiologist: radiologist && packetStatus && { ...radiologist, packetStatus },
    now: ctx.clock.now(),
  };
}
