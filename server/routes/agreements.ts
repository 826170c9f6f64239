import { agreementRoutes } from '@/types/agreements';
import { readAgreement } from '../agreements/agreements';
import { signAgreement } from '../agreements/signAgreement';
import { handle, type Capability } from '../platform/capability';
import { todayIn } from '../platform/clock';

export const agreements: Capability = {
  routes: [
    handle(agreementRoutes.read, async (ctx, { actor, params }) => {
      const agreement = await readAgreement(ctx, actor, params.id);
      return { ...agreement, today: todayIn(ctx.clock, agreement.timeZone) };
    }),
    handle(agreementRoutes.sign, (ctx, { actor, params, body }) =>
      signAgreement(ctx, actor, params.id, body),
    ),
  ],
};
