import { and, sql, type SQL } from 'drizzle-orm';
import { subspecialtyMask } from '@/helpers/rules/subspecialties';
import type { FeedFilters } from '@/types/feed';
import type { Day } from '@/types/fields';
import { postings } from '../../postings/tables';
import type { Viewer } from './viewer';

export function given(name: string, type: string): SQL {
  return sql`${sql.placeholder(name)}::${sql.raw(type)}`;
}

function worksWithinDates(): SQL {
  const [from, until] = [given('from', 'date'), given('until', 'date')];
  const first = sql`greatest(${postings.startOn}, ${from})`;
  const length = sql`least(${postings.lastOpenDay}, ${until}) - ${first}`;
  // Cut out of two weeks of weekdays, counted from a Sunday.
  const at = sql`(${first} - date '1999-12-26') % 7 + 1`;
  const weekdays = sql`('{0,1,2,3,4,5,6,0,1,2,3,4,5,6}'::smallint[])[${at} : ${at} + ${length}]`;
  return sql`${from} <= ${until} and ${postings.startOn} <= ${until} and ${postings.lastOpenDay} >= ${from}
    and (${postings.openWeekdays} is null or ${postings.openWeekdays} && ${weekdays})
    and (${postings.openMask} is null or position(b'1' in
      substring(${postings.openMask} from ${first} - ${postings.startOn} + 1 for greatest(${length} + 1, 0))) > 0)`;
}

export function isLicensedFor(current: SQL): SQL {
  return sql`(${postings.state} = any(${current}) and ${postings.otherStates} <@ ${current})`;
}

const states = given('states', 'text[]');
// Written so, the planner can use the index of the few jobs that have further states.
const hasOtherState = sql`${postings.otherStates} <> '{}' and ${postings.otherStates} && ${states}`;
const isInStates = sql`(${postings.state} = any(${states}) or ${hasOtherState})`;
const isLicensed = isLicensedFor(given('currentStates', 'text[]'));

// An index tests `=` as it reads, but leaves `= any` to a later, slower step.
const conditions = {
  byType: sql`${postings.type} = (${given('types', 'text[]')})[1]`,
  byTypes: sql`${postings.type} = any(${given('types', 'text[]')})`,
  byStates: isInStates,
  byLicence: isLicensed,
  byStatesOrLicence: sql`(${isInStates} or ${isLicensed})`,
  byRemote: sql`${postings.workMode} = 'remote'`,
  byHourlyRate: sql`${postings.hourlyCents} >= ${given('minRateCents', 'integer')}`,
  byRate: sql`${postings.rateUnit} = ${given('rateUnit', 'text')}
    and ${postings.rateCents} >= ${given('minRateCents', 'integer')}`,
  byDates: worksWithinDates(),
};
/** Who is looking for what. The conditions shape a statement, and the values fill it. */
export interface Search {
  /** The names of those that apply, with spaces between them. */
  conditions: string;
  mask: number;
  values: Record<string, unknown>;
}

export function searchFor(
  userId: string,
  viewer: Viewer,
  filters: FeedFilters,
  earliestToday: Day,
): Search {
  const { type, state, licensed, remote, minRateCents = 0, rateUnit, from, until } = filters;
  const mask = subspecialtyMask(viewer.subspecialties);
  const applies: Record<keyof typeof conditions, boolean> = {
    byType: type?.length === 1,
    byTypes: type !== undefined && type.length !== 1,
    byStates: !!state && !licensed,
    byLicence: !state && !!licensed,
    byStatesOrLicence: !!state && !!licensed,
    byRemote: remote === true,
    byHourlyRate: rateUnit === 'hour',
    byRate: rateUnit !== undefined && rateUnit !== 'hour',
    byDates: (from ?? until) !== undefined,
  };
  return {
    conditions: Object.entries(applies)
      .flatMap(([name, isOn]) => (isOn ? name : []))
      .join(' '),
    mask,
    values: {
      userId,
      mask,
      heldStates: viewer.held,
      currentStates: viewer.current,
      types: type,
      states: state,
      minRateCents,
      rateUnit,
      from: from && from > earliestToday ? from : earliestToday,
      until: until ?? '2099-12-31',
    },
  };
}

export function passes(chosen: Search['conditions']): SQL {
  const applying = Object.entries(conditions).filter(([name]) => chosen.split(' ').includes(name));
  return and(...applying.map(([, condition]) => condition)) ?? sql`true`;
}
