import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { eq, sql } from 'drizzle-orm';
import { dayAt } from '@/helpers/calendar/days';
import { formatDay, formatMonth } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import { dueChanges } from '@/helpers/wording/recordChanges';
import { readBankDetails } from '../../accounts/payoutAccounts';
import type { Context } from '../../platform/context';
import { refused } from '../../platform/problems';
import { seal } from '../../platform/sealing';
import { notAsShown } from '../../platform/shown';
import { nextBankingDay } from '../nacha/bankingDays';
import {
  fileModifiers,
  maxFileCents,
  traceNumber,
  writeBankFile,
  type Credit,
} from '../nacha/writeBankFile';
import { bankFiles, deposits, payouts } from '../payoutTables';
import { requireRestoreChecked } from '../restores';
import { readCompanyNames } from '../tax/companies';
import { tellPayees } from '../tellPayees';
import { bankTimeZone } from './bankFiles';
import { contentLabel } from './fileContent';
import { lockPayouts } from './lockPayouts';
import { lastSerial } from './traces';
import { isDue, summariseBank } from './unsentPayouts';

/** The rest stay due, for another file. */
const maxPayoutsPerFile = 5000;

type DueCredit = Credit & typeof payouts.$inferSelect & { serial: number };

async function creditsDue(ctx: Context): Promise<DueCredit[]> {
  const due = await ctx.db
    .select()
    .from(payouts)
    .where(isDue)
    .orderBy(payouts.position)
    .limit(maxPayoutsPerFile);
  const accounts = await readBankDetails(
    ctx,
    due.map((payout) => payout.radiologistId),
  );
  // Traces rise through the file, whose batch for businesses comes last.
  const batchOf = ({ radiologistId }: { radiologistId: string }): number =>
    accounts.get(radiologistId)?.isBusiness ? 1 : 0;
  due.sort((one, other) => batchOf(one) - batchOf(other));
  const firstSerial = (await lastSerial(ctx)) + 1;
  const credits: DueCredit[] = [];
  let totalCents = 0;
  for (const payout of due) {
    const account = accounts.get(payout.radiologistId);
    if (!account || totalCents + payout.amountCents > maxFileCents) continue;
    totalCents += payout.amountCents;
    const serial = firstSerial + credits.length;
    const trace = traceNumber(ctx.settings.originator.bankRouting, serial);
    credits.push({ ...payout, ...account, serial, trace, reference: `WORK ${payout.periodMonth}` });
  }
  return credits;
}

async function markSent(
  ctx: Context,
  fileId: string,
  effectiveOn: string,
  credits: DueCredit[],
): Promise<void> {
  const companies = await readCompanyNames(
    ctx,
    credits.map(({ radiologistId }) => radiologistId),
  );
  await ctx.db.insert(deposits).values(
    credits.map(({ id, serial, trace, radiologistId }) => ({
      serial,
      trace,
      fileId,
      payoutId: id,
      companyName: companies.get(radiologistId),
      status: 'sent' as const,
    })),
  );
  const ids = sql.param(credits.map(({ id }) => id));
  const endings = sql.param(credits.map(({ accountNumber }) => accountNumber.slice(-4)));
  await ctx.db
    .update(payouts)
    .set({ status: 'sent', effectiveOn, accountLast4: sql`paid.last4` })
    .from(sql`unnest(${ids}::uuid[], ${endings}::text[]) as paid(id, last4)`)
    .where(eq(payouts.id, sql`paid.id`));
}

/** Gives the new file's id. */
export async function makeBankFile(ctx: Context, shownCents?: number): Promise<string> {
  await lockPayouts(ctx);
  await requireRestoreChecked(ctx);
  const credits = await creditsDue(ctx);
  // Summed after the credits are read, since recording a payment does not wait for the lock.
  const due = await summariseBank(ctx);
  if (shownCents !== undefined && shownCents !== due.dueCents)
    throw notAsShown(dueChanges({ dueCents: shownCents }, due));
  if (credits.length === 0) throw refused('No payouts are due.');
  const createdAt = ctx.clock.now();
  const createdOn = dayAt(createdAt, bankTimeZone);
  const modifier =
    fileModifiers[await ctx.db.$count(bankFiles, eq(bankFiles.createdOn, createdOn))];
  if (!modifier) {
    throw refused(
      `Banks take at most ${fileModifiers.length} files a day. Make this one tomorrow.`,
    );
  }

  const id = randomUUID();
  const effectiveOn = nextBankingDay(createdOn);
  const content = writeBankFile({
    originator: ctx.settings.originator,
    createdOn,
    createdTime: format(new TZDate(createdAt, bankTimeZone), 'HHmm'),
    modifier,
    effectiveOn,
    credits,
  });
  await ctx.db.insert(bankFiles).values({
    id,
    createdAt,
    createdOn,
    modifier,
    effectiveOn,
    payoutCount: credits.length,
    totalCents: credits.reduce((sum, credit) => sum + credit.amountCents, 0),
    sealedContent: seal(ctx, contentLabel(id), content),
  });
  await markSent(ctx, id, effectiveOn, credits);
  await tellPayees(
    ctx,
    credits.map(({ radiologistId, amountCents, periodMonth }) => ({
      userId: radiologistId,
      title: `${formatMoney(amountCents)} is on its way`,
      body: `Your pay for ${formatMonth(periodMonth)} should reach your account on ${formatDay(effectiveOn)}.`,
      opens: ['Payouts'],
    })),
  );
  return id;
}
