import { eq } from 'drizzle-orm';
import {
  optionalTopic,
  type Channels,
  type OptionalTopic,
  type Preferences,
} from '@/types/notifications';
import type { Context } from '../platform/context';
import { notificationPreferences as stored } from './tables';

export async function readPreferences(ctx: Context, userId: string): Promise<Preferences> {
  const rows = await ctx.db.select().from(stored).where(eq(stored.userId, userId));
  return Object.fromEntries(
    optionalTopic.options.map((topic) => [
      topic,
      rows.find((row) => row.topic === topic) ?? { byPush: true, byEmail: true },
    ]),
  ) as Preferences;
}

export async function setPreference(
  ctx: Context,
  userId: string,
  change: Partial<Channels> & { topic: OptionalTopic },
): Promise<void> {
  await ctx.db
    .insert(stored)
    .values({ ...change, userId })
    .onConflictDoUpdate({ target: [stored.userId, stored.topic], set: change });
}

export async function erasePreferences(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(stored).where(eq(stored.userId, userId));
}
