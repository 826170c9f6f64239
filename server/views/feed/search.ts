import { and, sql, type SQL } from 'drizzle-orm';
import { subspecialtyMask } from '@/helpers/rules/subspecialties';
import type { FeedFilters } from '@/types/feed';
import { postings } from '../../postings/tables';
import type { Viewer } from './viewer';

export function given(name: string, type: string): SQL {
  return sql`${sql.placeholder(name)}::${sql.raw(type)}`;
}

function worksWithinDates(): SQL {
  const [from, until] = [given('from', 'date'), given('until', 'date')];
  const first = sql`greatest(${postings.startOn}, ${from})`;
  const length = sql`least(${postings.lastDay}, ${until}) - ${first}`;
  // Cut out of two weeks of weekdays, counted from a Sunday.
  const at = sql`(${first} - date '1999-12-26') % 7 + 1`;
  const weekdays = sql`('{0,1,2,3,4,5,6,0,1,2,3,4,5,6}'::smallint[])[${at} : ${at} + ${length}]`;
  return sql`${postings.startOn} <= ${until} and ${postings.lastDay} >= ${from}
    and (${postings.weekdays} is null or ${postings.weekdays} && ${weekdays})
    and (${postings.days} is null
      or exists (select from unnest(${postings.days}) as day where day between ${from} and ${until}))`;
}

// An index tests `=` as it reads, but leaves `= any` to a later, slower step.
const conditions = {
  byType: sql`${postings.type} = (${given('types', 'text[]')})[1]`,
  byTypes: sql`${postings.type} = any(${given('types', 'text[]')})`,
  byState: sql`${postings.state} = (${given('states', 'text[]')})[1]`,
  byStates: sql`${postings.state} = any(${given('states', 'text[]')})`,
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

export function searchFor(userId: string, viewer: Viewer, filters: FeedFilters): Search {
  const { type, state, licensed, remote, minRateCents = 0, rateUnit, from, until } = filters;
  const held = viewer.licences.map((licence) => licence.state);
  const licensedStates = licensed ? held.filter((one) => viewer.fitIn(one) === 'licensed') : [];
  const states = state || licensed ? [...(state ?? []), ...licensedStates] : undefined;
  const mask = subspecialtyMask(viewer.subspecialties);
  const applies: Record<keyof typeof conditions, boolean> = {
    byType: type?.length === 1,
    byTypes: type !== undefined && type.length !== 1,
    byState: states?.length === 1,
    byStates: states !== undefined && states.length !== 1,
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
      licenceFits: JSON.stringify(Object.fromEntries(held.map((one) => [one, viewer.fitIn(one)]))),
      types: type,
      states,
      minRateCents,
      rateUnit,
      from: from ?? '2000-01-01',
      until: until ?? '2099-12-31',
    },
  };
}

export function passes(chosen: Search['conditions']): SQL {
  const applying = Object.entries(conditions).filter(([name]) => chosen.split(' ').includes(name));
  return and(...applying.map(([, condition]) => condition)) ?? sql`true`;
}
