import { formatRate } from '@/helpers/format/money';
import { plusDays } from '@/helpers/rules/days';
import type { AgreementRow } from '../agreements/agreements';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { invoiceLines, invoices } from './tables';

const daysToPay = 30;

/** Bills the very fee that the offer showed. The salary never passes through the platform. */
export async function issuePlacementInvoice(
  ctx: Context,
  agreement: AgreementRow,
  timeZone: string,
): Promise<void> {
  const issuedOn = todayIn(ctx.clock, timeZone);
  const amounts = { lineTotalCents: 0, feeCents: agreement.feeCents };
  const invoice = only(
    await ctx.db
      .insert(invoices)
      .values({
        ...amounts,
        facilityId: agreement.facilityId,
        kind: 'placement',
        status: 'open',
        issuedOn,
        dueOn: plusDays(issuedOn, daysToPay),
      })
      .returning(),
  );
  await ctx.db.insert(invoiceLines).values({
    ...amounts,
    invoiceId: invoice.id,
    agreementId: agreement.id,
    description: `${agreement.radiologistName}, ${agreement.title}, ${formatRate(agreement.rateCents, 'salary')}`,
  });
}
