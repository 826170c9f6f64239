import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNull,
  not,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { daysBetween } from '@/helpers/calendar/days';
import { formatDay } from '@/helpers/format/dates';
import { lateFileWarning, repeatWarning } from '@/helpers/wording/bankFiles';
import type { BankFile } from '@/types/bank';
import type { Page, PageQuery } from '@/types/contract';
import type { Operator } from '../../platform/actor';
import { audit } from '../../platform/audit';
import { todayIn } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { olderThan, toPage } from '../../platform/paging';
import { changedMeanwhile, found, refused } from '../../platform/problems';
import { bankFiles, deposits, payouts } from '../payoutTables';
import { requireRestoreChecked } from '../restores';
import { tellPayees } from '../tellPayees';
import { fallBackOnDuplicates, isInDoubt } from './doubtfulDeposits';
import { readContent } from './fileContent';
import { lockPayouts, scheduleAgain } from './lockPayouts';

/** The Federal Reserve's, in which files are dated. */
export const bankTimeZone = 'America/New_York';
/** How long after its effective date a deposit is taken to be able to come back. */
export const returnWindowDays = 60;

const { sealedContent, ...listedColumns } = getTableColumns(bankFiles);

async function pageOfFiles(
  ctx: Context,
  which: SQL | undefined,
  query: PageQuery,
): Promise<Page<BankFile>> {
  const inFile = eq(deposits.fileId, sql`${bankFiles}.id`);
  const wasReturned = eq(deposits.status, 'returned');
  const wasAnswered = or(wasReturned, sql`cardinality(${deposits.changeCodes}) > 0`);
  const mayRepeat = and(eq(deposits.status, 'sent'), isInDoubt(deposits.payoutId));
  const { items, nextCursor } = toPage(
    await ctx.db
      .select({
        ...listedColumns,
        returnedCount: ctx.db.$count(deposits, and(inFile, wasReturned)),
        answeredCount: ctx.db.$count(deposits, and(inFile, wasAnswered)),
        doubtfulCount: ctx.db.$count(deposits, and(inFile, eq(deposits.status, 'doubtful'))),
        repeatedCount: ctx.db.$count(deposits, and(inFile, mayRepeat)),
      })
      .from(bankFiles)
      .where(which)
      .orderBy(desc(bankFiles.position))
      .limit(query.limit + 1),
    query,
  );
  const today = todayIn(ctx.clock, bankTimeZone);
  return {
    nextCursor,
    items: items.map((file) => ({
      ...file,
      name: `payouts-${file.createdOn}-${file.modifier}.ach`,
      // A return or a notice of change shows that the bank took the file.
      canBeVoided:
        file.voidedAt === null &&
        file.answeredCount === 0 &&
        daysBetween(file.effectiveOn, today) <= returnWindowDays,
    })),
  };
}

export function listBankFiles(ctx: Context, query: PageQuery): Promise<Page<BankFile>> {
  return pageOfFiles(ctx, olderThan(bankFiles.position, query), query);
}

export async function readBankFile(ctx: Context, id: string): Promise<BankFile> {
  return found((await pageOfFiles(ctx, eq(bankFiles.id, id), { limit: 1 })).items, 'bank file');
}

export async function downloadBankFile(
  ctx: Context,
  operator: Operator,
  id: string,
): Promise<{ name: string; content: string; warning?: string }> {
  await lockPayouts(ctx);
  const file = await readBankFile(ctx, id);
  const repeats = repeatWarning(file);
  if (repeats) throw refused(repeats);
  if (file.voidedAt) throw refused('This file is void. Sending it would pay its payouts twice.');
  await requireRestoreChecked(ctx);
  await ctx.db
    .update(bankFiles)
    .set({ downloadedAt: ctx.clock.now() })
    .where(and(eq(bankFiles.id, id), isNull(bankFiles.downloadedAt)));
  await audit(ctx, { actorId: operator.userId, action: 'bank file downloaded', subjectId: id });
  const warning = lateFileWarning(file, todayIn(ctx.clock, bankTimeZone));
  return { name: file.name, content: await readContent(ctx, id), warning };
}

export async function voidBankFile(ctx: Context, id: string): Promise<void> {
  await lockPayouts(ctx);
  const file = await readBankFile(ctx, id);
  if (file.voidedAt) throw changedMeanwhile('This file is already void.');
  if (!file.canBeVoided) {
    throw refused(
      `The bank has answered on this file, or it is over ${returnWindowDays} days old. Voiding it would pay its payouts twice.`,
    );
  }
  await ctx.db.update(bankFiles).set({ voidedAt: ctx.clock.now() }).where(eq(bankFiles.id, id));
  await ctx.db.update(deposits).set({ status: 'void' }).where(eq(deposits.fileId, id));
  const inFile = inArray(
    payouts.id,
    ctx.db.select({ id: deposits.payoutId }).from(deposits).where(eq(deposits.fileId, id)),
  );
  await scheduleAgain(ctx, inFile);
  await fallBackOnDuplicates(ctx, inFile);
  const payees = await ctx.db
    .selectDistinct({ userId: payouts.radiologistId })
    .from(payouts)
    .where(and(inFile, eq(payouts.status, 'scheduled'), not(isInDoubt(payouts.id))));
  await tellPayees(
    ctx,
    payees.map(({ userId }) => ({
      userId,
      title: 'Your payout is delayed',
      body: `The deposit for ${formatDay(file.effectiveOn)} did not leave our bank. It will be sent again, and you need do nothing.`,
      opens: ['Payouts'],
    })),
  );
}
