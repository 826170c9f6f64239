import type { Column, RotaOptions, RotaRole } from '@/types/tables';
import {
  findLayout,
  headingKey,
  mostly,
  named,
  rankOf,
  type Layout,
  type Vocabulary,
} from '../cells/columns';
import { isDate, isWeekdayName } from '../cells/writtenDates';
import type { Row } from '../file/rows';
import { isOpenMark, looksLikeShift } from './slots';

const pay = '(rate|pay|pay rate)';

const vocabulary: Vocabulary<RotaRole> = {
  names: [
    [
      'day',
      named(
        '(shift |work |schedule |coverage )?(start )?dates?( needed)?',
        'day date',
        'date of shift',
      ),
    ],
    ['endDay', named('(shift )?end date')],
    [
      'start',
      named('(shift )?(start|starts|begin|begins)( time| at| date time)?', 'from', '(time )?in'),
    ],
    [
      'end',
      named('(shift )?(end|ends|finish|stop)( time| at| date time)?', 'to|until', '(time )?out'),
    ],
    ['hours', named('(shift )?times?', 'start end')],
    ['hours', named('(shift |scheduled |total )?(hours|hrs|length|duration)')],
    ['name', named('(shift|task|assignment)s?( name| type| title)?')],
    ['name', named('position|rotation|service|role|area|job|duty|seat')],
    ['name', named('(sub)?speciali?ty|section|modality|department|title|type|description')],
    ['site', named('(work )?(site|location|facility|hospital|campus)( name)?', 'where|place')],
    [
      'hourlyRate',
      named(
        `hourly( ${pay})?( usd)?`,
        `${pay} (usd )?(per )?(hour|hr|h|hourly)`,
        '(usd|per|usd per) (hour|hr|h)',
      ),
    ],
    [
      'shiftRate',
      named(
        `(day|daily|shift) ${pay}( usd)?`,
        `${pay} (usd )?(per )?(shift|day|daily)`,
        '(usd|per|usd per) (shift|day|diem)',
      ),
    ],
    ['rate', named(`(locum )?${pay}( usd)?`, 'amount|compensation|price|usd')],
    [
      'staff',
      named(
        '(assigned |covering )?(radiologist|rad|physician|provider|doctor|dr|md|staff|employee|person|team member)s?( name)?',
        '(staff |employee )?(first|last|full) name',
        'assigned( to)?|assignee|(covered|filled) by|who',
      ),
    ],
    ['status', named('(shift |coverage )?status')],
    ['isOpen', named('(is )?(open|unfilled|uncovered|vacant)( shifts?)?( count)?')],
    ['isFilled', named('(is )?(filled|covered|staffed)')],
    [
      'count',
      named(
        '(number |no |rads |radiologists |staff |shifts )?(needed|required)',
        '(head |shift )?count',
        'need|openings|slots|quantity|qty',
      ),
    ],
  ],
  repeatable: ['staff', 'shift'],
};

const aside = named(
  '(shift )?(notes?|comments?|remarks?)',
  'reason|week( day| number)?|wk|month|year|dow|day of week|holidays?|totals?|id',
  'off|vacation|pto|leave|away|cme',
  '',
);
/** A rota with any of these has a row for each shift. */
const listRoles: (RotaRole | null)[] = ['name', 'staff', 'start', 'count', 'status', 'isFilled'];

export function roleOfHeading(heading: string): RotaRole | undefined {
  return vocabulary.names[rankOf(vocabulary, heading)]?.[0];
}

export function findRotaLayout(rows: Row[], options: RotaOptions): Layout<RotaRole> {
  return findLayout(rows, vocabulary, options, (columns, valuesOf, chosen) => {
    const has = (wanted: RotaRole | null): boolean =>
      chosen.includes(wanted) || columns.some(({ role }) => role === wanted);
    const unknown = (): Column<RotaRole>[] =>
      columns.filter(
        (column) =>
          !column.role &&
          !aside.test(headingKey(column.heading ?? '')) &&
          !mostly(valuesOf(column), isWeekdayName),
      );

    for (const column of columns) {
      // In a grid by person, the column "Open" holds the shifts that nobody has.
      if (column.role === 'isOpen' && mostly(valuesOf(column), looksLikeShift)) {
        column.role = has('name') || unknown().length > 0 ? null : 'name';
      }
    }

    const holdsDates = (column: Column<RotaRole>): boolean => mostly(valuesOf(column), isDate);
    if (!has('day') && !columns.some((column) => column.role === 'start' && holdsDates(column))) {
      const dated = columns.find((column) => !column.role && holdsDates(column));
      if (dated) dated.role = 'day';
    }

    if (!listRoles.some(has) && !has('isOpen')) {
      const candidates = unknown();
      const [only] = candidates;
      // One column that is not headed like a shift is a list's, unless it is marked like a grid's.
      const isList =
        only &&
        candidates.length === 1 &&
        !looksLikeShift(only.heading ?? '') &&
        mostly(valuesOf(only), looksLikeShift);
      for (const column of candidates) column.role = isList ? 'name' : 'shift';
      return;
    }
    for (const column of unknown()) {
      const values = valuesOf(column);
      const isEither = /^(name|coverage|cover)$/i.test(column.heading ?? '');
      if (isEither && !has('name') && mostly(values, looksLikeShift)) column.role = 'name';
      else if (!has('staff') && (isEither || values.some(isOpenMark))) column.role = 'staff';
    }
  });
}
