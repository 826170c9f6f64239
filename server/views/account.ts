import { eq, sql } from 'drizzle-orm';
import type { Instant } from '@/types/fields';
import type { Account } from '@/types/me';
import { invitationsTo } from '../accounts/invitations';
import { facilities, payoutAccounts, radiologists, users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { statement, type Given } from '../platform/statement';
import { currentPacketStatus } from '../verification/packetStatus';
import { packets } from '../verification/tables';

const selectAccount = statement((db, { userId, now }: Given<{ userId: string; now: Instant }>) =>
  db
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
    .where(eq(users.id, userId)),
);

export async function readAccount(ctx: Context, userId: string): Promise<Account> {
  const now = ctx.clock.now();
  const { user, facility, memberIds, radiologist, packetStatus, payoutAccount } = only(
    await selectAccount(ctx, { userId, now }),
  );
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
