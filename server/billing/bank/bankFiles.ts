import { and, desc, eq, getTableColumns, isNull, or, sql, type SQL } from 'drizzle-orm';
import { daysBetween } from '@/helpers/calendar/days';
import { lateFileWarning, repeatWarning } from '@/helpers/wording/bankFiles';
import type { BankFile } from '@/types/bank';
import type { Page, PageQuery } from '@/types/contract';
import type { Operator } from '../../platform/actor';
import { audit } from '../../platform/audit';
import { todayIn } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { olderThan, toPage } from '../../platform/paging';
import { found, refused } from '../../platform/problems';
import { bankFiles, deposits } from '../payoutTables';
import { requireRestoreChecked } from '../restores';
import { isInDoubt } from './doubtfulDeposits';
import { readContent } from './fileContent';
import { lockPayouts } from './lockPayouts';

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
