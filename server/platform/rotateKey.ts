import { sql } from 'drizzle-orm';
import { audit } from './audit';
import type { Context } from './context';
import { only } from './database';
import { announce, type EventKind } from './events';
import { claimSecretKey, replaceSecretKey } from './installation';
import { servingLock } from './postgresListener';
import { StartupError } from './problems';
import { seal, unseal } from './sealing';

/** Gives a sealed value as the new key seals it. */
export type Reseal = (label: string, sealed: string) => string;

/** Each capability seals its values again. */
export const secretKeyRotated: EventKind<Reseal> = { name: 'secret key rotated' };

export async function rotateSecretKey(ctx: Context, oldKey: string, newKey: string): Promise<void> {
  const { rows } = await ctx.db.execute<{ alone: boolean }>(
    sql`select pg_try_advisory_xact_lock(${servingLock}) as alone`,
  );
  if (!only(rows).alone)
    throw new StartupError(
      'A server is running, and would go on with the old key. Stop all of them first.',
    );
  await claimSecretKey(ctx.db, oldKey);
  await replaceSecretKey(ctx.db, newKey);
  const [before, after] = [
    { settings: { secretKey: oldKey } },
    { settings: { secretKey: newKey } },
  ];
  await announce(ctx, secretKeyRotated, (label, sealed) =>
    seal(after, label, unseal(before, label, sealed)),
  );
  await audit(ctx, { actorId: null, action: 'secret key rotated', subjectId: null });
}
