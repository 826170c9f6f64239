import type { Instant } from '@/types/fields';
import type { Context } from './context';
import { statement, type Given } from './statement';
import { auditEntries } from './tables';

interface AuditEntry {
  /** Null for what the service does by itself. */
  actorId: string | null;
  action: string;
  subjectId: string | null;
  /** Ids and amounts only: the log outlives deleted accounts. */
  details?: Record<string, string | number | boolean | null>;
}

const insertEntry = statement((db, entry: Given<AuditEntry & { at: Instant }>) =>
  db.insert(auditEntries).values(entry),
);

export function audit(ctx: Context, entry: AuditEntry): Promise<void> {
  return ctx.database.sendAhead(insertEntry(ctx, { ...entry, at: ctx.clock.now() }));
}
