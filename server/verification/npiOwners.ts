import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { npiOwners } from './tables';

export const npiTaken =
  'This NPI belongs to another verified account. Check the number, or sign in to that account.';

export async function ownerOf(ctx: Context, npi: string): Promise<string | undefined> {
  const [owner] = await ctx.db.select().from(npiOwners).where(eq(npiOwners.npi, npi));
  return owner?.userId;
}

/** False if another account got there first. */
export async function claimNpi(ctx: Context, userId: string, npi: string): Promise<boolean> {
  await ctx.db.insert(npiOwners).values({ npi, userId }).onConflictDoNothing();
  return (await ownerOf(ctx, npi)) === userId;
}

export async function releaseNpi(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(npiOwners).where(eq(npiOwners.userId, userId));
}
