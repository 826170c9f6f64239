import { eq, inArray } from 'drizzle-orm';
import { unprintableIn } from '../../files/pdf/fonts';
import type { Context } from '../../platform/context';
import { invalid } from '../../platform/problems';
import { payeeCompanies } from './tables';

/** Those who are paid in their own name are left out. */
export async function readCompanyNames(
  ctx: Context,
  userIds: string[],
): Promise<Map<string, string>> {
  const rows = await ctx.db
    .select()
    .from(payeeCompanies)
    .where(inArray(payeeCompanies.userId, userIds));
  return new Map(rows.map(({ userId, companyName }) => [userId, companyName]));
}

export async function readCompanyName(ctx: Context, userId: string): Promise<string> {
  return (await readCompanyNames(ctx, [userId])).get(userId) ?? '';
}

export async function setCompanyName(
  ctx: Context,
  userId: string,
  companyName: string,
): Promise<void> {
  if (!companyName) {
    await ctx.db.delete(payeeCompanies).where(eq(payeeCompanies.userId, userId));
    return;
  }
  const missing = await unprintableIn(companyName);
  if (missing.length > 0) {
    const message = `An agreement's PDF cannot show ${missing.join(' ')}. Write the name as it is on the W-9.`;
    throw invalid([{ field: 'companyName', message }]);
  }
  await ctx.db
    .insert(payeeCompanies)
    .values({ userId, companyName })
    .onConflictDoUpdate({ target: payeeCompanies.userId, set: { companyName } });
}
