import { sql } from 'drizzle-orm';
import { only, type Queryable } from './database';

/** The last checkpoint's timeline can lag, so it serves only where the log's own cannot be read. */
const timeline = sql`case
  when pg_is_in_recovery() or to_regproc('aurora_version') is not null
  then (select lpad(upper(to_hex(timeline_id)), 8, '0') from pg_control_checkpoint())
  else left(pg_walfile_name(pg_current_wal_lsn()), 8)
end`;

/**
 * What a backup does not carry along. Loading a dump gives the tables new ids, a copy has a new
 * database id, and recovery to a point in time or a promoted standby starts a new timeline.
 * Restarts and crashes change none of them.
 */
export async function readDatabaseIdentity(db: Queryable): Promise<string> {
  const { rows } = await db.execute<{ identity: string }>(sql`
    select concat_ws(' ',
      (select system_identifier from pg_control_system()),
      (select oid from pg_database where datname = current_database()),
      'installation'::regclass::oid,
      ${timeline}
    ) as identity`);
  return only(rows).identity;
}
