import { and, count, desc, eq, isNull, sql, sum } from 'drizzle-orm';
import type { Page, PageQuery } from '@/types/contract';
import type { YearlyTotal } from '@/types/taxDetails';
import { users } from '../../accounts/tables';
import { fileInfoOf } from '../../files/files';
import type { Context } from '../../platform/context';
import { dollars, writeCsv } from '../../platform/csv';
import { olderThan, toPage } from '../../platform/paging';
import { sentPayouts } from './sentPayouts';
import { taxForms } from './tables';

function selectTotals(
  ctx: Context,
  year: number,
  page?: PageQuery,
): Promise<(YearlyTotal & { position: string })[]> {
  const sent = sentPayouts(ctx);
  const position = sql<string>`min(${sent.position})`;
  const totals = ctx.db
    .select({
      position,
      id: sql<string>`concat(${sent.radiologistId}, ' ', ${sent.companyName})`,
      radiologistId: sent.radiologistId,
      // From the agreements, which keep the name of someone who has deleted their account.
      radiologistName: sql<string>`(array_agg(${sent.radiologistName} order by ${sent.position} desc))[1]`,
      companyName: sent.companyName,
      email: users.email,
      w9: fileInfoOf(taxForms.fileRef),
      payoutCount: count(),
      totalCents: sum(sent.amountCents).mapWith(Number),
    })
    .from(sent)
    .leftJoin(users, and(eq(users.id, sent.radiologistId), isNull(users.deletedAt)))
    .leftJoin(
      taxForms,
      and(eq(taxForms.userId, sent.radiologistId), eq(taxForms.companyName, sent.companyName)),
    )
    .where(eq(sent.year, year))
    .groupBy(sent.radiologistId, sent.companyName, users.email, taxForms.fileRef)
    .having(page && olderThan(position, page))
    .orderBy(desc(position));
  return page ? totals.limit(page.limit + 1) : totals;
}

export async function listYearlyTotals(
  ctx: Context,
  year: number,
  query: PageQuery,
): Promise<Page<YearlyTotal>> {
  return toPage(await selectTotals(ctx, year, query), query);
}

export async function writeYearlyTotalsCsv(ctx: Context, year: number): Promise<string> {
  const payeeOf = (total: YearlyTotal): string => total.companyName || total.radiologistName;
  const totals = await selectTotals(ctx, year);
  totals.sort((one, other) => payeeOf(one).localeCompare(payeeOf(other), 'en'));
  return writeCsv(
    [
      'Year',
      'Payee',
      'Kind',
      'Radiologist',
      'E-mail',
      'Payouts',
      'Total paid',
      'W-9',
      'Account ID',
    ],
    totals.map((total) => [
      year,
      payeeOf(total),
      total.companyName ? 'Company' : 'Person',
      total.radiologistName,
      total.email,
      total.payoutCount,
      dollars(total.totalCents),
      total.w9 ? 'On file' : 'Missing',
      total.radiologistId,
    ]),
  );
}
