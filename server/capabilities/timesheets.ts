import { timesheetMonthRoutes } from '@/types/timesheetMonths';
import { timesheetRoutes } from '@/types/timesheets';
import { handle, type Capability } from '../platform/capability';
import type { RateLimit } from '../platform/rateLimit';
import { handleShown } from '../platform/shown';
import { readCells, setCells } from '../timesheets/cells';
import { countOpenEntries, listOpenEntries, sumByMonth } from '../timesheets/listEntries';
import { addEntry, correctEntry, deleteEntry } from '../timesheets/logWork';
import { noticeOverdueEntries } from '../timesheets/overdue';
import { confirmEntries, confirmEntry, decideEntry, disputeEntry } from '../timesheets/reviewWork';
import { listWaitingMonths } from '../timesheets/waitingMonths';
import * as shown from '../views/shownRecords';
import { listEntriesWithInvoices } from '../views/timesheetEntries';
import { unconfirmEntry } from '../workflows/unconfirmEntry';

const entryLimit: RateLimit = { what: 'timesheet entries', max: 300, minutes: 60 };
const monthLimit: RateLimit = { what: 'timesheet months', max: 60, minutes: 60 };

export const timesheets: Capability = {
  changes: ['timesheets'],
  routes: [
    handle(timesheetRoutes.list, (ctx, { actor, params, query }) =>
      listEntriesWithInvoices(ctx, actor, params.id, query),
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
    handleShown(timesheetRoutes.unconfirm, shown.entry, (ctx, { actor, params }) =>
      unconfirmEntry(ctx, actor, params.id),
    ),
    handle(timesheetRoutes.confirmAll, (ctx, { actor, body }) =>
      confirmEntries(ctx, actor, body.entries, body.acceptOverExpected),
    ),
    handleShown(timesheetRoutes.dispute, shown.entry, (ctx, { actor, params, body }) =>
      disputeEntry(ctx, actor, params.id, body),
    ),
    handleShown(timesheetRoutes.decide, shown.entry, (ctx, { actor, params, body }) =>
      decideEntry(ctx, actor, params.id, body),
    ),
    handle(timesheetMonthRoutes.readCells, async (ctx, { actor, params, query }) => ({
      cells: await readCells(ctx, actor, params.id, query.month),
    })),
    handle(
      timesheetMonthRoutes.setCells,
      (ctx, { actor, params, body }) => setCells(ctx, actor, params.id, body.cells),
      { limit: monthLimit },
    ),
    handle(timesheetMonthRoutes.listWaiting, (ctx, { actor, query }) =>
      listWaitingMonths(ctx, actor, query),
    ),
  ],
  sweeps: [noticeOverdueEntries],
  countWaiting: countOpenEntries,
};
