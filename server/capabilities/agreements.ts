import { agreementRoutes } from '@/types/agreements';
import { accountDeleted } from '../accounts/events';
import { isSideOf, redoAgreementPdfs, storeAgreementPdf } from '../agreements/agreementPdf';
import { lockOwnAgreement, readAgreement } from '../agreements/agreements';
import { cancelAgreement, endAgreement } from '../agreements/closeAgreement';
import { warnOfExclusion, withdrawWarning } from '../agreements/exclusionNotices';
import { countToSign, listAgreements } from '../agreements/listAgreements';
import { forgetAccount } from '../agreements/reactions';
import { remindToSign } from '../agreements/remindToSign';
import { signAgreement } from '../agreements/signAgreement';
import { handle, type Capability } from '../platform/capability';
import { todayIn } from '../platform/clock';
import { onEvent } from '../platform/events';
import { exclusionLifted, radiologistExcluded } from '../verification/events';

export const agreements: Capability = {
  routes: [
    handle(agreementRoutes.list, (ctx, { actor, query }) => listAgreements(ctx, actor, query)),
    handle(agreementRoutes.read, async (ctx, { actor, params }) => {
      const agreement = await readAgreement(ctx, actor, params.id);
      return { ...agreement, today: todayIn(ctx.clock, agreement.timeZone) };
    }),
    handle(agreementRoutes.sign, (ctx, { actor, params, body }) =>
      signAgreement(ctx, actor, params.id, body),
    ),
    handle(agreementRoutes.cancel, async (ctx, { actor, params, body }) =>
      cancelAgreement(ctx, await lockOwnAgreement(ctx, actor, params.id), actor, body.reason),
    ),
    handle(agreementRoutes.end, async (ctx, { actor, params, body }) =>
      endAgreement(ctx, await lockOwnAgreement(ctx, actor, params.id), actor, body.reason),
    ),
  ],
  jobs: [storeAgreementPdf],
  sweeps: [remindToSign, redoAgreementPdfs],
  reactions: [
    onEvent(radiologistExcluded, warnOfExclusion),
    onEvent(exclusionLifted, withdrawWarning),
    onEvent(accountDeleted, forgetAccount),
  ],
  fileAccess: { agreement: isSideOf },
  countWaiting: countToSign,
};
