import type { Context } from './context';
import { auditEntries } from './tables';

interface AuditEntry {
  /** Null for what the service does by itself. */
  actorId: string | null;
  action: string;
  subjectId: string | null;
  /** Ids and amounts only: the log outlives deleted accounts. */
  details?: Record<string, string | number | boolean | null>;
}

export async function audit(ctx: Context, entry: AuditEntry): Promise<void> {
  await ctx.db.insert(auditEntries).values({ ...entry, at: ctx.clock.now() });
}
