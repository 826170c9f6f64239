import { reportChanges } from '@/helpers/wording/recordChanges';
import { reportRoutes } from '@/types/reports';
import { requireConversation } from '../chat/access';
import { setBlock } from '../chat/blocks';
import { countReports, listReportedMessages, listReports, readReport } from '../chat/readReports';
import { decideReport, fileReport, lockReport } from '../chat/reports';
import { handle, type Capability } from '../platform/capability';
import { handleShown } from '../platform/shown';

export const reports: Capability = {
  routes: [
    ...[reportRoutes.block, reportRoutes.unblock].map((route) =>
      handle(route, async (ctx, { actor, params }) => {
        const between = await requireConversation(ctx, actor, params.id);
        await setBlock(ctx, { ...between, blocker: actor.role }, route === reportRoutes.block);
        return {};
      }),
    ),
    handle(reportRoutes.file, async (ctx, { actor, params, body }) => {
      await fileReport(ctx, actor, params.id, body.reason);
      return {};
    }),
    handle(reportRoutes.list, (ctx, { query }) => listReports(ctx, query)),
    handle(reportRoutes.read, (ctx, { params }) => readReport(ctx, params.id)),
    handle(reportRoutes.listMessages, (ctx, { params, query }) =>
      listReportedMessages(ctx, params.id, query),
    ),
    handleShown(
      reportRoutes.decide,
      { lock: (ctx, { params }) => lockReport(ctx, params.id), describe: reportChanges },
      async (ctx, { params, body }) => {
        await decideReport(ctx, params.id, body);
        return {};
      },
    ),
  ],
  countWaiting: countReports,
};
