import { and, desc, eq, gt, sum } from 'drizzle-orm';
import { pdfOrImageKinds } from '@/types/files';
import type { NewW9, TaxDetails } from '@/types/taxDetails';
import type { DeletedAccount } from '../../accounts/events';
import { keptPayees } from '../../accounts/tables';
import { lockUser } from '../../accounts/users';
import { eraseFiles } from '../../files/eraseFiles';
import { fileInfoOf, handOverFile } from '../../files/files';
import type { Actor, Radiologist } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { invalid } from '../../platform/problems';
import { invoiceLines } from '../tables';
import { readCompanyName, setCompanyName } from './companies';
import { sentPayouts } from './sentPayouts';
import { taxForms } from './tables';

const maxForms = 20;

export async function readTaxDetails(ctx: Context, userId: string): Promise<TaxDetails> {
  const companyName = await readCompanyName(ctx, userId);
  const sent = sentPayouts(ctx);
  const isTheirs = eq(sent.radiologistId, userId);
  const paid = await ctx.db
    .selectDistinct({ companyName: sent.companyName })
    .from(sent)
    .where(isTheirs);
  const forms = await ctx.db
    .select({ companyName: taxForms.companyName, w9: fileInfoOf(taxForms.fileRef) })
    .from(taxForms)
    .where(eq(taxForms.userId, userId));
  const names = new Set([companyName, ...[...paid, ...forms].map((one) => one.companyName).sort()]);
  return {
    companyName,
    payees: [...names].map(
      (name) => forms.find((form) => form.companyName === name) ?? { companyName: name, w9: null },
    ),
    years: await ctx.db
      .select({ year: sent.year, totalCents: sum(sent.amountCents).mapWith(Number) })
      .from(sent)
      .where(isTheirs)
      .groupBy(sent.year)
      .orderBy(desc(sent.year)),
  };
}

export async function fileW9(ctx: Context, actor: Radiologist, input: NewW9): Promise<void> {
  const { userId } = actor;
  await lockUser(ctx, userId);
  const details = await readTaxDetails(ctx, userId);
  const { fileRef, companyName = details.companyName } = input;
  const payee = details.payees.find((one) => one.companyName === companyName);
  if (!payee)
    throw invalid([
      { field: 'companyName', message: 'You are not paid under that name. Save it first.' },
    ]);
  if (payee.w9?.fileRef === fileRef) return;
  if (!payee.w9 && details.payees.filter(({ w9 }) => w9).length >= maxForms)
    throw invalid([{ field: 'fileRef', message: `W-9s are kept for at most ${maxForms} names.` }]);
  await handOverFile(ctx, actor, fileRef, {
    holder: { kind: 'w9', id: userId },
    field: 'fileRef',
    kinds: pdfOrImageKinds,
  });
  await ctx.db
    .insert(taxForms)
    .values({ userId, companyName, fileRef })
    .onConflictDoUpdate({ target: [taxForms.userId, taxForms.companyName], set: { fileRef } });
  if (payee.w9) await eraseFiles(ctx, [payee.w9.fileRef]);
}

export function mayReadW9(_ctx: Context, actor: Actor, userId: string): Promise<boolean> {
  return Promise.resolve(actor.role === 'operator' || actor.userId === userId);
}

/**
 * Follows `keepIfOwed`, and runs again when a kept payee is erased: until then, pay still counts
 * toward their company. The W-9 of someone who was never billed for is no record.
 */
export async function forgetTaxDetails(
  ctx: Context,
  { userId, role }: Pick<DeletedAccount, 'userId' | 'role'>,
): Promise<void> {
  if (role !== 'radiologist') return;
  if (await ctx.db.$count(keptPayees, eq(keptPayees.userId, userId))) return;
  await setCompanyName(ctx, userId, '');
  const isTheirWork = and(
    eq(invoiceLines.radiologistId, userId),
    gt(invoiceLines.lineTotalCents, 0),
  );
  if (await ctx.db.$count(invoiceLines, isTheirWork)) return;
  const forms = await ctx.db.delete(taxForms).where(eq(taxForms.userId, userId)).returning();
  await eraseFiles(
    ctx,
    forms.map(({ fileRef }) => fileRef),
  );
}
