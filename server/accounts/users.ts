import { and, eq, isNull } from 'drizzle-orm';
import type { User } from '@/types/accounts';
import type { Role } from '@/types/vocabulary';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import type { Audience } from '../platform/notify';
import { Problem, refused } from '../platform/problems';
import { users } from './tables';

export async function findOrCreateUser(ctx: Context, email: string): Promise<User> {
  return only(
    await ctx.db
      .insert(users)
      .values({ email, createdAt: ctx.clock.now() })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
}

export async function readUser(ctx: Context, userId: string): Promise<User> {
  return only(await ctx.db.select().from(users).where(eq(users.id, userId)));
}

/** Makes changes to one account take turns, so that none can follow its deletion. */
export async function lockUser(ctx: Context, userId: string): Promise<User> {
  const [user] = await ctx.db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update');
  if (!user) throw new Problem(401, 'This account has been deleted.');
  return user;
}

export async function assignRole(
  ctx: Context,
  userId: string,
  role: Role,
  facilityId: string | null = null,
): Promise<void> {
  const assigned = await ctx.db
    .update(users)
    .set({ role, facilityId })
    .where(and(eq(users.id, userId), isNull(users.role), isNull(users.deletedAt)))
    .returning({ id: users.id });
  if (assigned.length === 0) throw refused('This account already has a role.');
}

export function usersIn(ctx: Context, audience: Audience): Promise<User[]> {
  const isAddressed =
    'userId' in audience
      ? eq(users.id, audience.userId)
      : eq(users.facilityId, audience.facilityId);
  return ctx.db
    .select()
    .from(users)
    .where(and(isAddressed, isNull(users.deletedAt)));
}

export function listOperators(ctx: Context): Promise<{ userId: string }[]> {
  return ctx.db.select({ userId: users.id }).from(users).where(eq(users.role, 'operator'));
}
