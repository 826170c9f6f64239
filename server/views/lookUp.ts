import { and, desc, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm';
import type { Page, SearchQuery } from '@/types/contract';
import { id as anId } from '@/types/fields';
import type { AgreementSearch, FoundAgreement, FoundFacility, FoundPerson } from '@/types/lookUp';
import { facilities, payoutAccounts, radiologists, users } from '../accounts/tables';
import { agreements } from '../agreements/tables';
import { invoiceSums, readPaySums } from '../billing/books';
import { isOpenInvoice, withItsFacility } from '../billing/invoiceFilters';
import { invoices } from '../billing/tables';
import type { Context } from '../platform/context';
import { offsetOf, olderThan, toOffsetPage, toPage } from '../platform/paging';
import { mentions } from '../platform/search';

export async function findPeople(ctx: Context, query: SearchQuery): Promise<Page<FoundPerson>> {
  const { userId, fullName, npi } = radiologists;
  const rows = await ctx.db
    .select({
      id: users.id,
      email: users.email,
      role: users.role,
      facility: { id: facilities.id, name: facilities.name },
      profile: { fullName, npi },
      accountOwner: payoutAccounts.userId,
    })
    .from(users)
    .leftJoin(facilities, eq(facilities.id, users.facilityId))
    .leftJoin(radiologists, eq(userId, users.id))
    .leftJoin(payoutAccounts, eq(payoutAccounts.userId, users.id))
    .where(
      and(isNull(users.deletedAt), mentions(query, users.email, fullName, npi, facilities.name)),
    )
    .orderBy(desc(users.createdAt), users.id)
    .offset(offsetOf(query))
    .limit(query.limit + 1);
  const page = toOffsetPage(rows, query);
  const payOf = await readPaySums(
    ctx,
    page.items.map(({ id }) => id),
  );
  const items = page.items.map(({ profile, accountOwner, ...person }) => {
    const { failedCents, ...pay } = payOf(person.id);
    const needsBankDetails = accountOwner === null || failedCents > 0;
    return { ...person, radiologist: profile && { ...profile, ...pay, needsBankDetails } };
  });
  return { ...page, items };
}

export async function findFacilities(
  ctx: Context,
  query: SearchQuery,
): Promise<Page<FoundFacility>> {
  const { name, city, billingEmail, position } = facilities;
  const rows = await ctx.db
    .select({
      ...getTableColumns(facilities),
      ...invoiceSums(ctx),
      isSuspended: isNotNull(facilities.suspendedAt).mapWith(Boolean),
      isClosed: isNotNull(facilities.closedAt).mapWith(Boolean),
    })
    .from(facilities)
    .leftJoin(invoices, and(withItsFacility, isOpenInvoice))
    .where(and(mentions(query, name, city, billingEmail), olderThan(position, query)))
    .groupBy(facilities.id)
    .orderBy(desc(position))
    .limit(query.limit + 1);
  return toPage(rows, query);
}

export async function findAgreements(
  ctx: Context,
  query: AgreementSearch,
): Promise<Page<FoundAgreement>> {
  const { title, facilityName, radiologistName, siteName, position } = agreements;
  const id = anId.safeParse(query.search).data;
  const rows = await ctx.db
    .select()
    .from(agreements)
    .where(
      and(
        id
          ? eq(agreements.id, id)
          : mentions(query, title, facilityName, radiologistName, siteName),
        query.facilityId ? eq(agreements.facilityId, query.facilityId) : undefined,
        query.radiologistId ? eq(agreements.radiologistId, query.radiologistId) : undefined,
        olderThan(position, query),
      ),
    )
    .orderBy(desc(position))
    .limit(query.limit + 1);
  return toPage(rows, query);
}
