import type { FieldError } from '@/types/contract';
import type { Day } from '@/types/fields';
import { permanentOnlyDetails } from '@/types/jobDetails';
import { otherRate, type Pay } from '@/types/pay';
import { postingTerms, type PostingTerms } from '@/types/postings';
import { schedule, type Schedule } from '@/types/schedule';
import type { State } from '@/types/states';
import { typeLabels } from '../format/labels';
import { unitNames } from '../format/money';
import { suggestedTitle } from '../format/postingTitle';
import { dailyHoursError, timedHours } from './dailyHours';
import { quantityOn } from './estimate';
import { otherRateErrors, payOn, priceListErrors, unusedRateErrors } from './payErrors';
import { unitsOf } from './rates';
import { errorIn, workErrors } from './workErrors';

/** The rules that span a posting's fields, for the form and the server alike. */
export function postingErrors(terms: PostingTerms, today: Day): FieldError[] {
  const { type, rateUnit, shiftHours, endOn } = terms;
  const units = unitsOf[type];
  if (!units.includes(rateUnit)) {
    const names = units.map((unit) => unitNames[unit]).join(' or ');
    return errorIn('rateUnit', `${typeLabels[type]} jobs pay per ${names}.`);
  }
  const inHours = dailyHoursError(terms);
  return [
    ...workErrors(terms, type),
    ...otherRateErrors(terms),
    ...(inHours ? [inHours] : []),
    ...errorIn(
      'otherStates',
      terms.otherStates.length > 0 &&
        terms.workMode !== 'remote' &&
        'Only remote work can name further states.',
    ),
    ...errorIn(
      'otherStates',
      terms.otherStates.includes(terms.state) && `${terms.state} is already the job's state.`,
    ),
    ...errorIn(
      'shiftHours',
      shiftHours !== null && rateUnit !== 'shift' && 'Only shift jobs have a shift length.',
    ),
    ...errorIn('endOn', endOn !== null && endOn < today && 'These dates have passed.'),
    ...errorIn(
      'dailyStartZone',
      terms.dailyStartTime !== null && terms.dailyStartZone === null && 'Choose a time zone.',
    ),
    ...permanentOnlyDetails.flatMap((field) =>
      errorIn(
        field,
        type !== 'permanent' && terms[field] !== null && 'This is for permanent roles only.',
      ),
    ),
  ];
}

/** Those rules, and then the ones that hold only for a job that is being published. */
export function publishingErrors(terms: PostingTerms, today: Day): FieldError[] {
  const errors = postingErrors(terms, today);
  return errors.length > 0 ? errors : [...priceListErrors(terms), ...unusedRateErrors(terms)];
}

export type LockableField =
  | 'type'
  | 'rateCents'
  | 'rateUnit'
  | 'otherRates'
  | 'shiftHours'
  | 'state'
  | 'otherStates'
  | 'modalities';

/** The fields that decide what the rate is worth, which the first application locks. */
function lockableFields({ type }: Pick<PostingTerms, 'type'>): LockableField[] {
  const always: LockableField[] = [
    'type',
    'rateCents',
    'rateUnit',
    'otherRates',
    'shiftHours',
    'state',
    'otherStates',
  ];
  return type === 'perRead' ? [...always, 'modalities'] : always;
}

export const lockReason =
  'Someone has applied at this rate, so the rate and the terms that set its worth are locked. Close the posting and repost it to change them.';

type Term = keyof PostingTerms;

/** Lists count as the same in any order. */
export function changedTerms(before: PostingTerms, after: PostingTerms): Term[] {
  const comparable = (value: PostingTerms[Term]): string =>
    String(
      [value]
        .flat()
        .map((item) => JSON.stringify(item, otherRate.keyof().options))
        .sort(),
    );
  return postingTerms
    .keyof()
    .options.filter((field) => comparable(before[field]) !== comparable(after[field]));
}

export function changedLockableFields(before: PostingTerms, after: PostingTerms): LockableField[] {
  const changed = changedTerms(before, after);
  return lockableFields(before).filter((field) => changed.includes(field));
}

/** What changes when a job is posted again on other dates. A title that was only suggested follows them. */
export function termsOn(
  dates: Schedule,
  job: Omit<PostingTerms, 'attachmentRef'>,
): Schedule & Pay & Pick<PostingTerms, 'title' | 'expectedQuantity'> {
  const wasSuggested = job.title === suggestedTitle({ ...job, schedule: job });
  return {
    ...dates,
    ...payOn(dates, job),
    title: wasSuggested ? suggestedTitle({ ...job, schedule: dates }) : job.title,
    expectedQuantity: quantityOn(dates, job),
  };
}

export function statesOf({
  state,
  otherStates,
}: Pick<PostingTerms, 'state' | 'otherStates'>): State[] {
  return [state, ...otherStates];
}

/**
 * Some changes to a job, with the amounts that follow from them unless they are given too. A new
 * unit drops them, since 40 hours are not 40 shifts. New dates keep the pace, and times give a shift its length.
 */
export function withFollowingAmounts<Changes extends Partial<PostingTerms>>(
  job: PostingTerms,
  changes: Changes,
): Changes {
  const changed = { ...job, ...changes };
  const keepsUnit = changed.rateUnit === job.rateUnit;
  const hasMoved = changedTerms(job, changed).some((term) => term in schedule.shape);
  const hours = changed.rateUnit === 'shift' ? timedHours(changed) : null;
  return {
    otherRates: keepsUnit ? job.otherRates : [],
    shiftHours: hours ?? (keepsUnit ? job.shiftHours : null),
    expectedQuantity: keepsUnit
      ? hasMoved
        ? quantityOn(changed, job)
        : job.expectedQuantity
      : null,
    ...changes,
  };
}
