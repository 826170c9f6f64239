import { eq, sql } from 'drizzle-orm';
import type { Account } from '@/types/me';
import { invitationsTo } from '../accounts/invitations';
import { facilities, payoutAccounts, radiologists, users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { currentPacketStatus } from '../verification/packetStatus';
import { packets } from '../verification/tables';

export async function readAccount(ctx: Context, userId: string): Promise<Account> {
  const now = ctx.clock.now();
  const rows = await ctx.db
    .select({
      user: users,
      facility: facilities,
      memberIds: sql<
        string[]
      >`array(select id::text from ${users} member where member.facility_id = ${facilities.id} order by created_at)`,
      radiologist: radiologists,
      packetStatus: currentPacketStatus(now),
      payoutAccount: payoutAccounts,
    })
    .from(users)
    .leftJoin(facilities, eq(facilities.id, users.facilityId))
    .leftJoin(radiologists, eq(radiologists.userId, users.id))
    .leftJoin(packets, eq(packets.userId, users.id))
    .leftJoin(payoutAccounts, eq(payoutAccounts.userId, users.id))
    .where(eq(users.id, userId));
  const { user, facility, memberIds, radiologist, packetStatus, payoutAccount } = only(rows);
  return {
    user,
    facility: facility && { ...facility, memberIds },
    radiologist: radiologist &&
      packetStatus && {
        ...radiologist,
        packetStatus,
        payoutAccountRef: payoutAccount?.userId ?? null,
      },
    payoutAccount,
    invitations: user.role ? [] : await invitationsTo(ctx, user.email),
    now,
  };
}
