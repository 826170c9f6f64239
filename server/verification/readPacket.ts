import { eq, getTableColumns } from 'drizzle-orm';
import { isCurrent } from '@/helpers/rules/licences';
import { packetStatusOf } from '@/helpers/rules/packets';
import { itemKinds } from '@/types/packets';
import type { OwnItem, OwnPacket } from '@/types/verification';
import { fileInfoOf } from '../files/files';
import type { Context } from '../platform/context';
import { approvedLicenceIn } from './settlePacket';
import { verificationItems as items } from './tables';

/** In the checklist's order, with licences as they stand at this moment. */
export async function readPacket(
  ctx: Context,
  userId: string,
): Promise<Omit<OwnPacket, 'items'> & { items: (OwnItem & { revision: number })[] }> {
  const rows = await ctx.db
    .select({
      ...getTableColumns(items),
      file: fileInfoOf(items.fileRef),
      submittedFile: fileInfoOf(items.submittedFileRef),
    })
    .from(items)
    .where(eq(items.userId, userId))
    .orderBy(items.licenceState);
  const current = rows
    .map((item) => {
      const licence = approvedLicenceIn(item);
      const hasRunOut = licence && !isCurrent(licence, ctx.clock.now());
      return hasRunOut ? { ...item, status: 'expired' as const } : item;
    })
    .sort((one, other) => itemKinds.indexOf(one.kind) - itemKinds.indexOf(other.kind));
  return { status: packetStatusOf(current), items: current };
}
