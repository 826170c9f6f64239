import { bookRoutes } from '@/types/books';
import { lookUpRoutes } from '@/types/lookUp';
import { readBooks, readUninvoicedWork, sumInvoices } from '../billing/books';
import { matching } from '../billing/invoiceFilters';
import { writeInvoicesCsv } from '../billing/invoicesCsv';
import { handle, type Capability } from '../platform/capability';
import type { RateLimit } from '../platform/rateLimit';
import { findAgreements, findFacilities, findPeople } from '../views/lookUp';

const downloads: RateLimit = { what: 'billing downloads', max: 60, minutes: 60 };

export const books: Capability = {
  routes: [
    handle(bookRoutes.totals, (ctx, { actor, query }) =>
      sumInvoices(ctx, matching(ctx, actor, query)),
    ),
    handle(
      bookRoutes.csv,
      async (ctx, { actor, query, reply }) => {
        const content = await writeInvoicesCsv(ctx, matching(ctx, actor, query));
        reply.headers({
          'content-type': 'text/csv; charset=utf-8',
          'content-disposition': 'attachment; filename="Invoices.csv"',
        });
        return Buffer.from(content);
      },
      { limit: downloads },
    ),
    handle(bookRoutes.uninvoiced, (ctx, { actor }) => readUninvoicedWork(ctx, actor.facilityId)),
    handle(bookRoutes.read, readBooks),
    handle(lookUpRoutes.people, (ctx, { query }) => findPeople(ctx, query)),
    handle(lookUpRoutes.facilities, (ctx, { query }) => findFacilities(ctx, query)),
    handle(lookUpRoutes.agreements, (ctx, { query }) => findAgreements(ctx, query)),
  ],
};
