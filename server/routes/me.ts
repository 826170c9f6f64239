import { meRoutes } from '@/types/me';
import { registerFacility } from '../accounts/facilities';
import { handle, type Capability } from '../platform/capability';
import { readAccount } from '../views/account';
import { joinAsRadiologist } from '../workflows/joinAsRadiologist';

export const me: Capability = {
  routes: [
    handle(meRoutes.read, (ctx, { actor }) => readAccount(ctx, actor.userId)),
    handle(meRoutes.joinAsFacility, async (ctx, { actor, body }) => {
      await registerFacility(ctx, actor.userId, body);
      return readAccount(ctx, actor.userId);
    }),
    handle(meRoutes.joinAsRadiologist, async (ctx, { actor, body }) => {
      await joinAsRadiologist(ctx, actor.userId, body);
      return readAccount(ctx, actor.userId);
    }),
  ],
};
