import { and, eq, isNull } from 'drizzle-orm';
import { bankRoutes } from '@/types/bank';
import { payoutRoutes } from '@/types/payouts';
import { accountDeleted, payoutDetailsChanged } from '../accounts/events';
import { downloadBankFile, listBankFiles, readBankFile } from '../billing/bank/bankFiles';
import { recordFinding } from '../billing/bank/doubtfulDeposits';
import { resealBankFiles } from '../billing/bank/fileContent';
import { importReturns } from '../billing/bank/importReturns';
import { listDeposits } from '../billing/bank/listDeposits';
import { makeBankFile } from '../billing/bank/makeBankFile';
import { markAlreadySent, undoAlreadySent } from '../billing/bank/markedDeposits';
import { finishRestoreCheck, readRestoreCheck } from '../billing/bank/restoreCheck';
import { retryFailedPayouts } from '../billing/bank/retryFailedPayouts';
import { isDue, listUnsentPayouts, summariseBank } from '../billing/bank/unsentPayouts';
import { voidBankFile } from '../billing/bank/voidBankFile';
import { listEarnings, listPayouts, summariseEarnings } from '../billing/earnings';
import { eraseSettledPayees, keepIfOwed, setPayeeDetails } from '../billing/payees';
import { bankFiles, deposits, payouts as payoutRows } from '../billing/payoutTables';
import { awaitsRestoreCheck, noticeRestore } from '../billing/restores';
import { forgetTaxDetails } from '../billing/tax/taxDetails';
import { mailKeptPayee } from '../billing/tellPayees';
import { handle, type Capability } from '../platform/capability';
import { onEvent } from '../platform/events';
import { secretKeyRotated } from '../platform/rotateKey';
import { handleShown } from '../platform/shown';
import * as shown from '../views/shownRecords';

export const payouts: Capability = {
  changes: ['billing'],
  routes: [
    handle(payoutRoutes.list, (ctx, { actor, query }) => listPayouts(ctx, actor, query)),
    handle(payoutRoutes.listEarnings, (ctx, { actor, query }) => listEarnings(ctx, actor, query)),
    handle(payoutRoutes.summary, (ctx, { actor }) => summariseEarnings(ctx, actor)),
    handle(bankRoutes.summary, async (ctx) => ({
      ...(await summariseBank(ctx)),
      restore: await readRestoreCheck(ctx),
    })),
    handle(bankRoutes.markSent, async (ctx, { params }) => {
      await markAlreadySent(ctx, params.id);
      return {};
    }),
    handle(bankRoutes.unmarkSent, async (ctx, { params }) => {
      await undoAlreadySent(ctx, params.id);
      return {};
    }),
    handleShown(bankRoutes.finishRestoreCheck, shown.restoreCheck, async (ctx, { body }) => {
      await finishRestoreCheck(ctx, body.lastTrace);
      return {};
    }),
    handle(bankRoutes.listUnsent, (ctx, { query }) => listUnsentPayouts(ctx, query)),
    handle(bankRoutes.listFiles, (ctx, { query }) => listBankFiles(ctx, query)),
    handle(bankRoutes.makeFile, async (ctx, { body }) =>
      readBankFile(ctx, await makeBankFile(ctx, body.totalCents)),
    ),
    handle(
      bankRoutes.download,
      (ctx, { actor, params }) => ctx.transaction(() => downloadBankFile(ctx, actor, params.id)),
      // The reply holds account numbers, so it must never be stored for a repeat.
      { unmanaged: true },
    ),
    handleShown(bankRoutes.voidFile, shown.bankFile, async (ctx, { params }) => {
      await voidBankFile(ctx, params.id);
      return readBankFile(ctx, params.id);
    }),
    handle(bankRoutes.readFile, (ctx, { params }) => readBankFile(ctx, params.id)),
    handle(bankRoutes.listDeposits, (ctx, { params, query }) =>
      listDeposits(ctx, params.id, query),
    ),
    handle(bankRoutes.recordFinding, async (ctx, { params, body }) => {
      const { id } = await readBankFile(ctx, params.id);
      await recordFinding(ctx, id, body);
      return readBankFile(ctx, id);
    }),
    handle(bankRoutes.importReturns, (ctx, { body }) => importReturns(ctx, body.content)),
    handle(bankRoutes.setPayeeDetails, async (ctx, { params, body }) => {
      await setPayeeDetails(ctx, params.id, body);
      return {};
    }),
  ],
  jobs: [mailKeptPayee],
  sweeps: [noticeRestore, eraseSettledPayees],
  reactions: [
    onEvent(secretKeyRotated, resealBankFiles),
    onEvent(accountDeleted, keepIfOwed),
    onEvent(accountDeleted, forgetTaxDetails),
    onEvent(payoutDetailsChanged, retryFailedPayouts),
  ],
  async countWaiting(ctx, actor) {
    if (actor.role === 'operator') {
      const isForgotten = and(isNull(bankFiles.downloadedAt), isNull(bankFiles.voidedAt));
      const dueCount = await ctx.db.$count(payoutRows, isDue);
      const checkCount = Number(await awaitsRestoreCheck(ctx));
      const doubtCount = await ctx.db.$count(deposits, eq(deposits.status, 'doubtful'));
      const fileCount = await ctx.db.$count(bankFiles, isForgotten);
      return { Bank: dueCount + checkCount + doubtCount + fileCount };
    }
    if (actor.role !== 'radiologist') return {};
    const failed = and(eq(payoutRows.radiologistId, actor.userId), eq(payoutRows.status, 'failed'));
    const failedCount = await ctx.db.$count(payoutRows, failed);
    return { Payouts: failedCount, Work: failedCount };
  },
};
