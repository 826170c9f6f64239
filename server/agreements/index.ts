import { agreementRoutes } from '@/types/agreements';
import { handle, type Capability } from '../platform/capability';
import { readAgreement } from './agreements';

export const agreements: Capability = {
  routes: [
    handle(agreementRoutes.read, (ctx, { actor, params }) => readAgreement(ctx, actor, params.id)),
  ],
};
