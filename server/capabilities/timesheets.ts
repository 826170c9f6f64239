import { timesheetRoutes } from '@/types/timesheets';
import { handle, type Capability } from '../platform/capability';
import type { RateLimit } from '../platform/rateLimit';
import { handleShown } from '../platform/shown';
import {
  countOpenEntries,
  listEntries,
  listOpenEntries,
  sumByMonth,
} from '../timesheets/listEntries';
import { addEntry, correctEntry, deleteEntry } from '../timesheets/logWork';
import { noticeOverdueEntries } from '../timesheets/overdue';
import { confirmEntries, confirmEntry, decideEntry, disputeEntry } from '../timesheets/reviewWork';
import * as shown from '../views/shownRecords';

const entryLimit: RateLimit = { what: 'timesheet entries', max: 300, minutes: 60 };

export const timesheets: Capability = {
  changes: ['timesheets'],
  routes: [
    handle(timesheetRoutes.list, (ctx, { actor, params, query }) =>
      listEntries(ctx, actor, params.id, query),
    ),
    handle(timesheetRoutes.months, async (ctx, { actor, params }) => ({
      months: await sumByMonth(ctx, actor, params.id),
    })),
    handle(timesheetRoutes.listOpen, (ctx, { actor, query }) => listOpenEntries(ctx, actor, query)),
    handle(
      timesheetRoutes.add,
      (ctx, { actor, params, body }) => addEntry(ctx, actor, params.id, body),
      { limit: entryLimit },
    ),
    handleShown(
      timesheetRoutes.correct,
      shown.entry,
      (ctx, { actor, params, body }) => correctEntry(ctx, actor, params.id, body),
      { limit: entryLimit },
    ),
    handleShown(timesheetRoutes.remove, shown.entry, async (ctx, { actor, params }) => {
      await deleteEntry(ctx, actor, params.id);
      return {};
    }),
    handleShown(timesheetRoutes.confirm, shown.entry, (ctx, { actor, params, body }) =>
      confirmEntry(ctx, actor, params.id, body.version),
    ),
    handle(timesheetRoutes.confirmAll, (ctx, { actor, body }) =>
      confirmEntries(ctx, actor, body.entries),
    ),
    handleShown(timesheetRoutes.dispute, shown.entry, (ctx, { actor, params, body }) =>
      disputeEntry(ctx, actor, params.id, body),
    ),
    handleShown(timesheetRoutes.decide, shown.entry, (ctx, { actor, params, body }) =>
      decideEntry(ctx, actor, params.id, body),
    ),
  ],
  sweeps: [noticeOverdueEntries],
  countWaiting: countOpenEntries,
};
