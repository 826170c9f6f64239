import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { FeedCard } from '@/types/feed';
import type { TimeZone } from '@/types/vocabulary';
import { facilities } from '../../accounts/tables';
import { covered } from '../../postings/feedLayout';
import { withItsFacility, type PostingRow } from '../../postings/readPosting';
import { postings } from '../../postings/tables';
import { asFields, jobSummaryColumns } from '../jobSummaryColumns';
import { given } from './search';
import { standingColumns } from './viewer';

// A job's tier is the number of subspecialties that it shares with the radiologist.

/** How many index entries a walk reads at most. */
export const walkLength = 3000;
const longestPage = 101;

const isOpen = sql`${postings.status} = 'open'`;
const tierOfJob = sql`bit_count((${postings.subspecialtyMask} & ${given('mask', 'integer')})::bit(16))`;
const rank = sql`${tierOfJob} as tier, ${postings.publishOrder} as place`;
const isPastCursor = sql`${postings.publishOrder} < ${given('place', 'bigint')}`;

/** Stands in for the table, with only its newest open rows. */
function newest(condition: SQL = sql`true`): SQL {
  const columns = sql.join(
    covered.map((column) => postings[column]),
    sql`, `,
  );
  return sql`(
    select ${columns} from ${postings} where ${isOpen} and ${condition}
    order by ${postings.publishOrder} desc limit ${sql.raw(String(walkLength))}
  ) as ${postings}`;
}

/** The first `count` ranks, each with its `card`. Only these touch the table itself. */
export function withCards(orderedRanks: SQL): SQL {
  const jobStates = sql`(${postings.state} || ${postings.otherStates})`;
  const current = given('currentStates', 'text[]');
  const values: Record<keyof FeedCard, SQLWrapper> = {
    ...jobSummaryColumns,
    ...standingColumns(given('userId', 'uuid')),
    licenceFit: sql`case when ${jobStates} <@ ${current} then 'licensed'
      when ${jobStates} <@ ${given('heldStates', 'text[]')} then 'expired' else 'none' end`,
    unlicensedStates: sql`array(select each from unnest(${jobStates}) as each where each <> all(${current}))`,
  };
  // The fixed limits keep the planner to one index lookup a card, whatever it guesses of `count`.
  return sql`(
      select * from (${orderedRanks} limit ${sql.raw(String(longestPage))}) as ranks
      limit ${given('count', 'integer')}
    ) as picked, lateral (
      select card, ${postings.lastOpenDay}, ${facilities.timeZone}
      from ${postings} join ${facilities} on ${withItsFacility},
        lateral (select ${asFields(values)}) as card
      where ${isOpen} and ${postings.publishOrder} = picked.place limit 1
    ) as job
    order by tier desc, place desc`;
}

export interface RankedJob extends Pick<PostingRow, 'lastOpenDay' | 'timeZone'> {
  position: string;
  /** The card's JSON, which reaches the client without being parsed on the way. */
  card: string;
}

/** A line for each job, with tabs between its parts. JSON escapes both. */
function cardsOf(orderedRanks: SQL): SQL {
  const line = sql`concat(tier, '-', place, chr(9), last_open_day, chr(9), time_zone, chr(9), row_to_json(card))`;
  return sql`select array_to_string(array(select ${line} from ${withCards(orderedRanks)}), chr(10))`;
}

export function readRankedJobs(lines: string): RankedJob[] {
  return (lines === '' ? [] : lines.split('\n')).map((line) => {
    const [position = '', lastOpenDay = '', timeZone, card = ''] = line.split('\t');
    return { position, lastOpenDay, timeZone: timeZone as TimeZone, card };
  });
}

/** Hides how many rows pass from the planner, which would otherwise plan again for each search. */
function opaque(condition: SQL): SQL {
  return sql`coalesce(${condition}, false)`;
}

export function walkRanks(passes: SQL): SQL {
  return sql`
    select ${rank} from ${newest(isPastCursor)}
    where ${opaque(passes)} and ${tierOfJob} = ${given('tier', 'integer')}
    order by place desc`;
}

/** Each takes the filters' condition. `rankJobs` says when which is used. */
export const statements = {
  /** Goes on from the cursor through its own tier, by age. */
  walk: (passes: SQL): SQL => cardsOf(walkRanks(passes)),

  /** For each tier among the newest jobs: how many it holds, and how many of those pass. */
  sample: (passes: SQL): SQL => sql`
    select coalesce(json_agg(tiers order by tier desc), '[]') from (
      select ${tierOfJob} as tier, count(*) as size, count(*) filter (where ${passes}) as passing
      from ${newest()} group by 1
    ) as tiers`,

  /** Ranks every job that passes. Which index is best depends on the filters' values. */
  sort: (passes: SQL): SQL =>
    cardsOf(sql`
      select ${rank} from ${postings}
      where ${isOpen} and ${passes}
        and (${tierOfJob}, ${postings.publishOrder}) < (${given('tier', 'integer')}, ${given('place', 'bigint')})
      order by tier desc, place desc`),

  /** Looks up the rest of the cursor's tier and the rare tiers below it, then walks a common one. */
  gather: (passes: SQL): SQL =>
    cardsOf(sql`
      select ${rank} from ${postings} where ${isOpen} and ${passes} and ${isPastCursor}
        and ${postings.subspecialtyMask} = any(${given('tierMasks', 'integer[]')})
      union all
      select ${rank} from ${postings} where ${isOpen} and ${passes}
        and ${postings.subspecialtyMask} = any(${given('rareMasks', 'integer[]')})
      union all
      (select ${rank} from ${newest()}
        where ${passes} and ${tierOfJob} = ${given('commonTier', 'integer')}
        order by place desc limit ${given('count', 'integer')})
      order by tier desc, place desc`),
};
