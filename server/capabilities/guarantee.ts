import { guaranteeRoutes } from '@/types/guarantee';
import { agreementCancelled } from '../agreements/events';
import { askForCredit, openClaim } from '../billing/guarantee/openClaim';
import { countWaitingClaims, listClaims, readGuarantee } from '../billing/guarantee/readClaims';
import { settleClaim } from '../billing/guarantee/settleClaim';
import { alignOfferFees } from '../offers/freeOffers';
import { handle, type Capability } from '../platform/capability';
import { onEvent } from '../platform/events';
import { handleShown } from '../platform/shown';
import { restoreReplacement } from '../postings/replacements';
import * as shown from '../views/shownRecords';

export const guarantee: Capability = {
  changes: ['billing', 'agreements'],
  routes: [
    handle(guaranteeRoutes.read, (ctx, { actor, params }) => readGuarantee(ctx, actor, params.id)),
    handle(guaranteeRoutes.openClaim, (ctx, { actor, params, body }) =>
      openClaim(ctx, actor, params.id, body),
    ),
    handle(guaranteeRoutes.askForCredit, (ctx, { actor, params }) =>
      askForCredit(ctx, actor, params.id),
    ),
    handle(guaranteeRoutes.listClaims, (ctx, { query }) => listClaims(ctx, query)),
    handleShown(guaranteeRoutes.settle, shown.claim, (ctx, { params, body }) =>
      settleClaim(ctx, params.id, body),
    ),
  ],
  reactions: [
    onEvent(agreementCancelled, async (ctx, agreement) => {
      const holder = await restoreReplacement(ctx, agreement);
      if (holder) await alignOfferFees(ctx, holder);
    }),
  ],
  countWaiting: async (ctx, { role }) =>
    role === 'operator' ? { Claims: await countWaitingClaims(ctx) } : {},
};
