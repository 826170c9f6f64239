import { eq } from 'drizzle-orm';
import { hasValidCheckDigit, npiCheckProblem } from '@/helpers/rules/npi';
import type { RadiologistDetails } from '@/types/accounts';
import type { State } from '@/types/states';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { invalid } from '../platform/problems';
import { radiologists } from './tables';
import { assignRole } from './users';

export async function registerRadiologist(
  ctx: Context,
  userId: string,
  details: RadiologistDetails,
): Promise<void> {
  if (!hasValidCheckDigit(details.npi)) throw invalid([{ field: 'npi', message: npiCheckProblem }]);
  await assignRole(ctx, userId, 'radiologist');
  await ctx.db.insert(radiologists).values({ ...details, userId });
}

export async function readRadiologist(ctx: Context, userId: string): Promise<RadiologistDetails> {
  return only(await ctx.db.select().from(radiologists).where(eq(radiologists.userId, userId)));
}

/** The packet's licences decide the states, and the profile follows them. */
export async function setLicenceStates(
  ctx: Context,
  userId: string,
  licenceStates: State[],
): Promise<void> {
  await ctx.db.update(radiologists).set({ licenceStates }).where(eq(radiologists.userId, userId));
}
