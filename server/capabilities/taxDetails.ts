import { taxRoutes } from '@/types/taxDetails';
import { setCompanyName } from '../billing/tax/companies';
import { thisYear } from '../billing/tax/sentPayouts';
import { renderStatement } from '../billing/tax/statementPdf';
import { fileW9, mayReadW9, readTaxDetails } from '../billing/tax/taxDetails';
import { listYearlyTotals, writeYearlyTotalsCsv } from '../billing/tax/yearlyTotals';
import { handle, type Capability } from '../platform/capability';
import type { RateLimit } from '../platform/rateLimit';

const changes: RateLimit = { what: 'changes of tax details', max: 60, minutes: 60 };
const downloads: RateLimit = { what: 'yearly statements and totals', max: 60, minutes: 60 };

export const taxDetails: Capability = {
  changes: ['billing'],
  routes: [
    handle(taxRoutes.read, (ctx, { actor }) => readTaxDetails(ctx, actor.userId)),
    handle(
      taxRoutes.setPaidAs,
      async (ctx, { actor, body }) => {
        await setCompanyName(ctx, actor.userId, body.companyName);
        return readTaxDetails(ctx, actor.userId);
      },
      { limit: changes },
    ),
    handle(
      taxRoutes.setW9,
      async (ctx, { actor, body }) => {
        await fileW9(ctx, actor, body);
        return readTaxDetails(ctx, actor.userId);
      },
      { limit: changes },
    ),
    handle(
      taxRoutes.statement,
      async (ctx, { actor, query: { year = thisYear(ctx) }, reply }) => {
        const content = await renderStatement(ctx, actor.userId, year);
        reply.headers({
          'content-type': 'application/pdf',
          'content-disposition': `attachment; filename="Statement ${year}.pdf"`,
        });
        return content;
      },
      { limit: downloads },
    ),
    handle(taxRoutes.listTotals, (ctx, { query }) =>
      listYearlyTotals(ctx, query.year ?? thisYear(ctx), query),
    ),
    handle(
      taxRoutes.totalsCsv,
      async (ctx, { query: { year = thisYear(ctx) }, reply }) => {
        const content = await writeYearlyTotalsCsv(ctx, year);
        reply.headers({
          'content-type': 'text/csv; charset=utf-8',
          'content-disposition': `attachment; filename="Yearly totals ${year}.csv"`,
        });
        return Buffer.from(content);
      },
      { limit: downloads },
    ),
  ],
  fileAccess: { w9: mayReadW9 },
};
