import { agreementRoutes } from '@/types/agreements';
import { readAgreement } from '../agreements/agreements';
import { handle, type Capability } from '../platform/capability';

export const agreements: Capability = {
  routes: [
    handle(agreementRoutes.read, (ctx, { actor, params }) => readAgreement(ctx, actor, params.id)),
  ],
};
