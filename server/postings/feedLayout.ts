import { sql } from 'drizzle-orm';
import {
  customType,
  date,
  index,
  integer,
  type ExtraConfigColumn,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';

const bits = customType<{ data: string }>({ dataType: () => 'varbit' });

/** Columns of `postings` that exist only so that an index can test a filter by itself. */
export const feedColumns = {
  /** Rounded down, which passes or fails a whole-cent minimum just as the exact figure would. */
  hourlyCents: integer().generatedAlwaysAs(
    sql`case rate_unit when 'hour' then rate_cents when 'shift' then floor(rate_cents / shift_hours)::integer end`,
  ),
  lastOpenDay: date().notNull(),
  openMask: bits(),
};

/** All that ranking and filtering read. Fixed widths come first, since those are found fastest. */
export const covered = [
  'publishOrder',
  'subspecialtyMask',
  'lastOpenDay',
  'startOn',
  'rateCents',
  'state',
  'type',
  'rateUnit',
  'workMode',
  'hourlyCents',
  'openWeekdays',
  'openMask',
  'otherStates',
] as const;
type Covered = (typeof covered)[number];

/** Each holds every covered column, so that the feed picks its jobs without reading the table. */
export function feedIndexes(table: Record<Covered | 'status', ExtraConfigColumn>): IndexBuilder[] {
  const leadingWith = (name: string, first: Covered, ...next: Covered[]): IndexBuilder => {
    const others = [...new Set([first, ...next, ...covered])].slice(1);
    return index(name)
      .on(table[first], ...others.map((column) => table[column]))
      .where(sql`${table.status} = 'open'`);
  };
  return [
    leadingWith('feed_by_age', 'publishOrder'),
    leadingWith('feed_by_subspecialties', 'subspecialtyMask'),
    leadingWith('feed_by_state', 'state'),
    leadingWith('feed_by_other_states', 'otherStates').where(
      sql`${table.status} = 'open' and ${table.otherStates} <> '{}'`,
    ),
    leadingWith('feed_by_start', 'startOn'),
    leadingWith('feed_by_type', 'type', 'hourlyCents'),
    leadingWith('feed_by_rate', 'rateUnit', 'rateCents'),
    leadingWith('feed_by_hourly_rate', 'hourlyCents'),
  ];
}
