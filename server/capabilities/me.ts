import { meRoutes } from '@/types/me';
import { registerFacility, saveFacility } from '../accounts/facilities';
import { acceptInvitation, declineInvitation, invite } from '../accounts/invitations';
import { savePayoutAccount } from '../accounts/payoutAccounts';
import { saveProfile } from '../accounts/radiologists';
import { clearSessionCookie } from '../accounts/sessionCookie';
import { handle, type Capability } from '../platform/capability';
import { handleShown } from '../platform/shown';
import { readAccount } from '../views/account';
import { readDeletionEffects } from '../views/deletionEffects';
import * as shown from '../views/shownRecords';
import { deleteAccount } from '../workflows/deleteAccount';
import { joinAsRadiologist } from '../workflows/joinAsRadiologist';

export const me: Capability = {
  changes: ['account', 'postings'],
  routes: [
    handle(meRoutes.read, (ctx, { actor }) => readAccount(ctx, actor.userId)),
    handle(meRoutes.joinAsFacility, async (ctx, { actor, body }) => {
      const { invitations = [], ...details } = body;
      const { id } = await registerFacility(ctx, actor.userId, details);
      await invite(ctx, { ...actor, role: 'facility', facilityId: id }, invitations);
      return readAccount(ctx, actor.userId);
    }),
    handle(meRoutes.joinAsRadiologist, async (ctx, { actor, body }) => {
      const { payoutDetails, ...details } = body;
      await joinAsRadiologist(ctx, actor.userId, details);
      if (payoutDetails) await savePayoutAccount(ctx, actor.userId, payoutDetails);
      return readAccount(ctx, actor.userId);
    }),
    handle(meRoutes.acceptInvitation, async (ctx, { actor, params }) => {
      await acceptInvitation(ctx, actor.userId, params.id);
      return readAccount(ctx, actor.userId);
    }),
    handle(meRoutes.declineInvitation, async (ctx, { actor, params }) => {
      await declineInvitation(ctx, actor.userId, params.id);
      return {};
    }),
    handleShown(meRoutes.saveRadiologist, shown.ownProfile, async (ctx, { actor, body }) => {
      await saveProfile(ctx, actor.userId, body);
      return readAccount(ctx, actor.userId);
    }),
    handleShown(meRoutes.saveFacility, shown.ownFacility, async (ctx, { actor, body }) => {
      await saveFacility(ctx, actor.facilityId, body);
      return readAccount(ctx, actor.userId);
    }),
    handle(meRoutes.readDeletionEffects, (ctx, { actor }) => readDeletionEffects(ctx, actor)),
    handleShown(
      meRoutes.deleteAccount,
      shown.deletion,
      async (ctx, { actor, reply }) => {
        await ctx.transaction(() => deleteAccount(ctx, actor));
        clearSessionCookie(reply);
        return {};
      },
      { unmanaged: true },
    ),
  ],
};
