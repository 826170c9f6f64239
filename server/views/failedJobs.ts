import { desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '@/types/contract';
import type { FailedJob } from '@/types/failedJobs';
import { invitations, sessions, users } from '../accounts/tables';
import { agreements } from '../agreements/tables';
import { numberOf } from '../billing/readInvoices';
import { invoices } from '../billing/tables';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { failedJobs } from '../platform/tables';

const idIn = (field: string): SQL => sql`(${failedJobs.data}->>${field}::text)::uuid`;

/** Names each job's subject from the ids in its data, and shows nothing of a notice's text. */
export async function listFailedJobs(ctx: Context, query: PageQuery): Promise<Page<FailedJob>> {
  const { id, position, name, cause, failedAt } = failedJobs;
  const rows = await ctx.db
    .select({
      job: { id, position, name, cause, failedAt },
      invoice: {
        id: invoices.id,
        position: invoices.position,
        series: invoices.series,
        facilityName: invoices.facilityName,
      },
      parties: sql<
        string | null
      >`${agreements.facilityName} || ' and ' || ${agreements.radiologistName}`,
      email: sql<string | null>`coalesce(${users.email}, ${invitations.email})`,
    })
    .from(failedJobs)
    .leftJoin(invoices, eq(invoices.id, idIn('id')))
    .leftJoin(invitations, eq(invitations.id, idIn('id')))
    .leftJoin(agreements, eq(agreements.id, idIn('agreementId')))
    .leftJoin(sessions, eq(sessions.id, idIn('sessionId')))
    .leftJoin(
      users,
      sql`${users.id} = coalesce(${idIn('userId')}, ${sessions.userId}) and ${users.deletedAt} is null`,
    )
    .where(olderThan(position, query))
    .orderBy(desc(position))
    .limit(query.limit + 1);
  return toPage(
    rows.map(({ job, invoice, parties, email }) => ({
      ...job,
      invoiceId: invoice?.id ?? null,
      subject: invoice ? `${numberOf(invoice)}, ${invoice.facilityName}` : (parties ?? email),
    })),
    query,
  );
}
