import { eq } from 'drizzle-orm';
import { readFacility } from '../accounts/facilities';
import { catchUp } from '../billing/closeMonths';
import { billedEntries } from '../billing/tables';
import type { FacilityMember } from '../platform/actor';
import type { Context } from '../platform/context';
import { changedMeanwhile } from '../platform/problems';
import { lockEntryFor, type EntryView } from '../timesheets/entries';
import { takeConfirmationBack } from '../timesheets/reviewWork';

export async function unconfirmEntry(
  ctx: Context,
  member: FacilityMember,
  id: string,
): Promise<EntryView> {
  const entry = await lockEntryFor(ctx, member, id, 'unconfirm');
  // A close that is due counts even if it has yet to run, and none can start meanwhile.
  await catchUp(ctx, await readFacility(ctx, member.facilityId));
  if ((await ctx.db.$count(billedEntries, eq(billedEntries.entryId, id))) > 0) {
    throw changedMeanwhile('This entry has been invoiced. Ask support to correct the invoice.');
  }
  return takeConfirmationBack(ctx, entry);
}
