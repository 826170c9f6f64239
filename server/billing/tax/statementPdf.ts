import { and, eq } from 'drizzle-orm';
import { formatMonth, formatShortDay } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import { readRadiologist } from '../../accounts/radiologists';
import type { Block } from '../../files/pdf/blocks';
import { renderPdf } from '../../files/pdf/renderPdf';
import { todayIn } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { bankTimeZone } from '../bank/bankFiles';
import { sentPayouts } from './sentPayouts';

interface Paid {
  paidOn: string;
  facilityName: string;
  periodMonth: string;
  amountCents: number;
}

const totalOf = (all: Paid[]): string =>
  formatMoney(all.reduce((sum, one) => sum + one.amountCents, 0));

function payeeBlocks(payeeName: string, paid: Paid[]): Block[] {
  return [
    { heading: `Paid to ${payeeName}` },
    {
      table: {
        columns: [
          { title: 'Date', width: 90 },
          { title: 'Facility' },
          { title: 'Work in', width: 110 },
          { title: 'Amount', width: 100, align: 'right' },
        ],
        rows: paid.map((one) => [
          formatShortDay(one.paidOn),
          one.facilityName,
          formatMonth(one.periodMonth),
          formatMoney(one.amountCents),
        ]),
        totals: [['Total', '', '', totalOf(paid)]],
      },
    },
  ];
}

export async function renderStatement(ctx: Context, userId: string, year: number): Promise<Buffer> {
  const { fullName } = await readRadiologist(ctx, userId);
  const sent = sentPayouts(ctx);
  const paid = await ctx.db
    .select()
    .from(sent)
    .where(and(eq(sent.radiologistId, userId), eq(sent.year, year)))
    .orderBy(sent.paidOn, sent.position);
  const companyNames = [...new Set(paid.map(({ companyName }) => companyName))];
  return renderPdf({
    title: `Statement for ${year}`,
    subtitle: fullName,
    createdAt: ctx.clock.now(),
    blocks: [
      {
        facts: [
          ['Paid by', ctx.settings.originator.companyName],
          ['As of', formatShortDay(todayIn(ctx.clock, bankTimeZone))],
          [`Paid in ${year}`, totalOf(paid)],
        ],
      },
      ...companyNames.flatMap((name) =>
        payeeBlocks(
          name || fullName,
          paid.filter(({ companyName }) => companyName === name),
        ),
      ),
      {
        smallPrint:
          'A payout counts in the year of its deposit, and one that came back is left out. Nothing was withheld. This is not a tax form.',
      },
    ],
  });
}
