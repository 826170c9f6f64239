import type { Facility } from '@/types/accounts';
import type { FieldError } from '@/types/contract';
import type { Day } from '@/types/fields';
import type { FacilityFacts, PostingForm } from '@/types/postingDrafts';
import {
  optionalTermDefaults,
  postingTerms,
  type Posting,
  type PostingTerms,
} from '@/types/postings';
import { formatAmount, formatCount } from '../format/money';
import { suggestedTitle, titleOf } from '../format/postingTitle';
import { besideItsRate, fieldErrorsOf, workFieldNames, type Reading } from './formReading';
import { parseRate } from './parseRate';
import { hasPriceList, payFormOf, readPayForm } from './payForm';
import { changedLockableFields, changedTerms, postingErrors, publishingErrors } from './postings';
import { scheduleOf } from './schedule';
import { readTypedNumber } from './typedNumber';
import { errorIn } from './workErrors';

/** The form's field for each of the server's, where the names differ. */
export const postingFieldNames = {
  ...workFieldNames,
  attachmentRef: 'attachment',
  bonusCents: 'bonus',
} as const;

const asTyped = (value: string | number | null): string => String(value ?? '');

type Source = PostingTerms & Pick<Posting, 'attachment'>;

/** A posting as someone would have typed it. */
export function postingFormOf(job: Source): PostingForm {
  const schedule = scheduleOf(job);
  return {
    type: job.type,
    ...payFormOf(job),
    shiftHours: job.shiftHours === null ? '' : formatCount(job.shiftHours, 'hour'),
    schedule,
    subspecialties: job.subspecialties,
    modalities: job.modalities,
    workMode: job.workMode,
    siteName: asTyped(job.siteName),
    otherStates: job.otherStates,
    allDaysRequired: job.allDaysRequired,
    city: asTyped(job.city),
    state: job.state,
    title: job.title === suggestedTitle({ ...job, schedule }) ? null : job.title,
    descriptionText: job.descriptionText,
    attachment: job.attachment,
    attachmentUrl: asTyped(job.attachmentUrl),
    expectedQuantity: asTyped(job.expectedQuantity),
    openings: asTyped(job.openings),
    dailyStartTime: job.dailyStartTime,
    dailyEndTime: job.dailyEndTime,
    dailyStartZone: job.dailyStartZone,
    studiesPerDay: asTyped(job.studiesPerDay),
    callDuty: job.callDuty,
    readKind: job.readKind,
    malpracticeCover: job.malpracticeCover,
    travelCover: job.travelCover,
    pacs: asTyped(job.pacs),
    credentialingWeeks: asTyped(job.credentialingWeeks),
    bonus: job.bonusCents === null ? '' : formatAmount(job.bonusCents),
    leaveWeeks: asTyped(job.leaveWeeks),
    partnershipYears: asTyped(job.partnershipYears),
  };
}

export function blankPostingForm(facility: Facility, facts?: FacilityFacts | null): PostingForm {
  const state = facts?.state ?? facility.state;
  const form = postingFormOf({
    ...optionalTermDefaults,
    ...facts,
    type: 'locum',
    title: '',
    rateCents: 0,
    rateUnit: 'hour',
    startOn: '',
    subspecialties: [],
    modalities: [],
    city: facts?.city ?? (state === facility.state ? facility.city : null),
    state,
    attachment: null,
  });
  return { ...form, rate: '', schedule: null, title: null };
}

function readBonus(form: PostingForm): { cents?: number; problem?: string } {
  if (form.type !== 'permanent' || form.bonus.trim() === '') return {};
  const parsed = parseRate(form.bonus);
  if ('cents' in parsed && !parsed.unit) return parsed;
  return { problem: 'Enter one exact amount in US dollars, such as $50,000.' };
}

/** Unchecked. What the type or the place hides stays in the form, and is left out here. */
function termsAsTyped(form: PostingForm): Partial<PostingTerms> {
  const isPermanent = form.type === 'permanent';
  const isRemote = form.workMode === 'remote';
  const { pay, modalities } = readPayForm(form);
  return {
    ...form,
    ...form.schedule,
    title: titleOf(form),
    ...pay,
    modalities,
    shiftHours: form.rateUnit === 'shift' ? readTypedNumber(form.shiftHours) : null,
    siteName: form.siteName.trim() || null,
    otherStates: isRemote ? form.otherStates.filter((state) => state !== form.state) : [],
    city: (!isRemote && form.city.trim()) || null,
    attachmentRef: form.attachment?.fileRef ?? null,
    attachmentUrl: form.attachmentUrl.trim() || null,
    expectedQuantity: isPermanent ? null : readTypedNumber(form.expectedQuantity),
    openings: readTypedNumber(form.openings) ?? 1,
    dailyStartZone: form.dailyStartTime === null ? null : form.dailyStartZone,
    studiesPerDay: readTypedNumber(form.studiesPerDay),
    travelCover: isRemote ? null : form.travelCover,
    pacs: form.pacs.trim() || null,
    credentialingWeeks: readTypedNumber(form.credentialingWeeks),
    bonusCents: readBonus(form).cents ?? null,
    leaveWeeks: isPermanent ? readTypedNumber(form.leaveWeeks) : null,
    partnershipYears: isPermanent ? readTypedNumber(form.partnershipYears) : null,
  };
}

/** The job as far as it can be read so far, or null without a rate. Undated, it starts today. */
export function previewOf(form: PostingForm, today: Day): PostingTerms | null {
  const typed = termsAsTyped(form);
  const { rateCents } = typed;
  if (!rateCents) return null;
  const readable = postingTerms.keyof().options.flatMap((field) => {
    const { success, data } = postingTerms.shape[field].safeParse(typed[field]);
    return success ? [[field, data] as const] : [];
  });
  const { type, rateUnit, state } = form;
  return {
    ...optionalTermDefaults,
    ...{ type, rateCents, rateUnit, state, title: titleOf(form) },
    ...{ startOn: today, subspecialties: [], modalities: [] },
    ...Object.fromEntries(readable),
  };
}

/** A shift job states its length, unless it was locked without one. `posted` is given for an edit of a published job. */
export function readPostingForm(
  form: PostingForm,
  today: Day,
  posted?: Pick<Posting, 'isLocked'>,
): Reading<PostingTerms> {
  const parsed = postingTerms.safeParse(termsAsTyped(form));
  const soFar = form.schedule && previewOf(form, today);
  const lacksLength =
    form.rateUnit === 'shift' && form.shiftHours.trim() === '' && !posted?.isLocked;
  const inPay = readPayForm(form).errors;
  // Without a readable rate, the schema would only repeat that in fields which the form may not show.
  const isEcho = ({ field }: FieldError): boolean =>
    inPay.length > 0 &&
    (['rateCents', 'otherRates'].includes(field) || (field === 'modalities' && hasPriceList(form)));
  const errors: FieldError[] = [
    ...inPay,
    ...errorIn(
      'startOn',
      !form.schedule && `Choose the ${form.type === 'permanent' ? 'start date' : 'dates'}.`,
    ),
    ...errorIn('shiftHours', lacksLength && 'Enter the hours.'),
    ...errorIn('bonusCents', readBonus(form).problem ?? null),
    ...(parsed.success ? [] : fieldErrorsOf(parsed.error).filter((error) => !isEcho(error))),
    ...(soFar ? (posted ? postingErrors : publishingErrors)(soFar, today).map(besideItsRate) : []),
  ];
  return parsed.success && errors.length === 0 ? { value: parsed.data } : { errors };
}

/**
 * Only what was edited, so that a save leaves every other field exactly as it is stored.
 * A new unit takes its quantity and other rates along, since the server would drop the old ones.
 */
export function termsChangedFrom(
  base: PostingForm,
  terms: PostingTerms,
  today: Day,
): Partial<PostingTerms> {
  const before = previewOf(base, today);
  if (!before) return terms;
  const changed = changedTerms(before, terms);
  if (changed.includes('rateUnit')) changed.push('expectedQuantity', 'otherRates');
  return Object.fromEntries(changed.map((field) => [field, terms[field]]));
}

/** Whether the form differs from the posting in anything that an application locks. */
export function touchesLockedTerms(form: PostingForm, posting: PostingTerms, today: Day): boolean {
  const terms = previewOf(form, today);
  return !terms || changedLockableFields(posting, terms).length > 0;
}
