import type { Day } from '@/types/fields';
import { byRateField } from '@/types/pay';
import type { PostingField, PostingForm } from '@/types/postingDrafts';
import type { Posting } from '@/types/postings';
import { formatShortDay } from '../format/dates';
import {
  formatList,
  modalityLabels,
  subspecialtyLabels,
  timeZoneLabels,
  typeLabels,
} from '../format/labels';
import { formatCount, formatRate, unitNames } from '../format/money';
import { titleOf } from '../format/postingTitle';
import { rateKindLabels } from '../format/rateKinds';
import { formatClockTime, formatSchedule } from '../format/schedule';
import { countedBy } from '../rules/cover';
import { holidaysOf } from '../rules/payForm';
import { changedFields } from '../rules/postingFormChanges';
import { readTypedNumber } from '../rules/typedNumber';
import { readTypedRate } from '../rules/typedRate';
import { formatDailyHours } from './days';
import { formatWhere, joinFacts } from './job';
import {
  callLabels,
  formatCredentialing,
  formatPacs,
  malpracticeLabels,
  readKindLabels,
  travelLabels,
} from './jobFacts';

const mainNames = {
  type: 'type',
  rate: 'rate',
  rateUnit: 'rate',
  isByModality: 'kind of price',
  ...byRateField((kind) => `rate for “${rateKindLabels[kind]}”`),
  holidays: 'holidays',
  includedWrvus: 'included wRVUs',
  shiftHours: 'shift length',
  schedule: 'dates',
  subspecialties: 'subspecialties',
  modalities: 'modalities',
  workMode: 'place',
  city: 'place',
  state: 'place',
  otherStates: 'further states',
  title: 'title',
  duplicateOf: 'original posting',
};

const detailNames: Record<Exclude<PostingField, keyof typeof mainNames>, string> = {
  descriptionText: 'description',
  attachment: 'file',
  attachmentUrl: 'link',
  expectedQuantity: 'expected work',
  openings: 'openings',
  dailyStartTime: 'start time',
  dailyStartZone: 'start time',
  dailyEndTime: 'end time',
  siteName: 'site',
  allDaysRequired: 'who may apply',
  studiesPerDay: 'studies a day',
  callDuty: 'call',
  readKind: 'kind of reads',
  malpracticeCover: 'malpractice cover',
  travelCover: 'travel',
  pacs: 'PACS',
  credentialingWeeks: 'credentialing',
  bonus: 'bonus',
  leaveWeeks: 'leave',
  partnershipYears: 'partnership',
};

/** The fields that are folded away. */
export const detailFields = Object.keys(detailNames) as PostingField[];

const fieldNames: Record<PostingField, string> = { ...mainNames, ...detailNames };

/** "rate, dates and title" */
export function formatFieldNames(fields: PostingField[]): string {
  const names = [...new Set(fields.map((field) => fieldNames[field]))];
  return formatList(names);
}

/** A field's value in words, together with the fields that share its name. */
function formatValue(form: PostingForm, field: PostingField, today: Day): string {
  const { cents } = readTypedRate(form.rate, form.rateUnit);
  const rate = cents ? formatRate(cents, form.rateUnit) : form.rate;
  const where = formatWhere(form);
  const start = joinFacts(
    form.dailyStartTime && formatClockTime(form.dailyStartTime),
    form.dailyStartZone && timeZoneLabels[form.dailyStartZone],
  );
  const inWords: Record<PostingField, string | null | undefined> = {
    ...form,
    duplicateOf: form.duplicateOf && 'An earlier posting',
    ...{ rate, rateUnit: rate, workMode: where, city: where, state: where },
    ...{ dailyStartTime: start, dailyStartZone: start },
    isByModality: form.isByModality ? 'By modality' : 'One price',
    holidays: formatList(holidaysOf(form).map((day) => formatShortDay(day, today))),
    type: typeLabels[form.type],
    schedule: form.schedule && formatSchedule(form.schedule, today),
    subspecialties: form.subspecialties.map((one) => subspecialtyLabels[one]).join(', '),
    modalities: form.modalities.map((one) => modalityLabels[one]).join(', '),
    title: titleOf(form),
    otherStates: form.otherStates.join(', '),
    dailyEndTime: form.dailyEndTime && formatClockTime(form.dailyEndTime),
    allDaysRequired: form.allDaysRequired ? 'One radiologist for all days' : 'Any days',
    attachment: form.attachment?.name,
    callDuty: form.callDuty && callLabels[form.callDuty],
    readKind: form.readKind && readKindLabels[form.readKind],
    malpracticeCover: form.malpracticeCover && malpracticeLabels[form.malpracticeCover],
    travelCover: form.travelCover && travelLabels[form.travelCover],
  };
  return inWords[field]?.trim() || 'None';
}

export interface Difference {
  name: string;
  before: string;
  after: string;
}

/** What differs between two forms, in words and once for each name. */
export function differencesOf(before: PostingForm, after: PostingForm, today: Day): Difference[] {
  const byName = new Map(changedFields(before, after).map((field) => [fieldNames[field], field]));
  return [...byName].map(([name, field]) => ({
    name: name.replace(/^./, (first) => first.toUpperCase()),
    before: formatValue(before, field, today),
    after: formatValue(after, field, today),
  }));
}

function facilityPhrases(form: PostingForm): (string | null | false)[] {
  const weeks = readTypedNumber(form.credentialingWeeks);
  return [
    form.malpracticeCover && malpracticeLabels[form.malpracticeCover],
    form.workMode !== 'remote' && form.travelCover && travelLabels[form.travelCover],
    form.pacs && formatPacs(form.pacs),
    !!weeks && formatCredentialing(weeks),
  ];
}

/** The answers that a new form takes from the last posting, as they now stand. */
export function summariseCarried(form: PostingForm): string {
  return joinFacts(form.siteName.trim(), formatWhere(form), ...facilityPhrases(form));
}

export function summariseDetails(form: PostingForm): string {
  const isPermanent = form.type === 'permanent';
  const quantity = readTypedNumber(form.expectedQuantity);
  const openings = readTypedNumber(form.openings) ?? 1;
  return joinFacts(
    form.descriptionText && 'A description',
    form.attachment?.name,
    form.attachmentUrl && 'A link',
    isPermanent && form.bonus && `${form.bonus} bonus`,
    isPermanent && form.leaveWeeks && 'Leave',
    isPermanent && form.partnershipYears && 'Partnership',
    !isPermanent && !!quantity && formatCount(quantity, unitNames[form.rateUnit]),
    openings > 1 && formatCount(openings, 'opening'),
    form.studiesPerDay && `About ${form.studiesPerDay} studies`,
    form.allDaysRequired && 'One radiologist for all days',
    form.dailyEndTime
      ? formatDailyHours({ ...form, shiftHours: null })
      : form.dailyStartTime && `From ${formatClockTime(form.dailyStartTime)}`,
    form.callDuty && callLabels[form.callDuty],
    form.readKind && readKindLabels[form.readKind],
    form.siteName.trim(),
    ...facilityPhrases(form),
  );
}

/** For an edit or a repost, whose openings include the places that are taken. */
export function formatHiresKept(posting: Posting, form: PostingForm): string | null {
  const taken = posting.openingsTaken;
  if (taken === 0) return null;
  const openings = formatCount(readTypedNumber(form.openings) || 1, 'opening');
  return countedBy(posting) === 'whole'
    ? `${openings} in all, ${taken} taken. Those hired keep their places.`
    : `${openings} a day in all, and ${formatCount(taken, 'hire')} so far. Those hired keep their days.`;
}
