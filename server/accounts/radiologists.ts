import { eq } from 'drizzle-orm';
import { npiErrors } from '@/helpers/rules/accountForms';
import type { RadiologistDetails, RadiologistProfile } from '@/types/accounts';
import type { State } from '@/types/states';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { announce } from '../platform/events';
import { requireValid } from '../platform/problems';
import { profileChanged } from './events';
import { radiologists } from './tables';
import { assignRole, lockUser } from './users';

export async function registerRadiologist(
  ctx: Context,
  userId: string,
  details: RadiologistDetails,
): Promise<void> {
  requireValid(npiErrors(details.npi));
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

export async function saveProfile(
  ctx: Context,
  userId: string,
  profile: RadiologistProfile,
): Promise<void> {
  requireValid(npiErrors(profile.npi));
  await lockUser(ctx, userId);
  const before = await readRadiologist(ctx, userId);
  await ctx.db.update(radiologists).set(profile).where(eq(radiologists.userId, userId));
  await announce(ctx, profileChanged, { userId, before, after: { ...before, ...profile } });
}
