import type { Day } from '@/types/fields';
import { maxHolidays } from '@/types/pay';
import { postingForm, type PostingField, type PostingForm, type Site } from '@/types/postingDrafts';
import type { Schedule } from '@/types/schedule';
import type { JobType, RateUnit } from '@/types/vocabulary';
import { formatAmount } from '../format/money';
import { quantityOn } from './estimate';
import { parseRate } from './parseRate';
import { hasPriceList, holidaysAmong, payFields, readPayForm } from './payForm';
import { dateModeOf, dateModesOf } from './pickDates';
import { withEndTime, withShiftLength } from './postingFormTimes';
import { unitsOf } from './rates';
import { isWorkDay } from './schedule';
import { readTypedNumber } from './typedNumber';
import { readTypedRate } from './typedRate';

/** The unit that the text names, if it names one. */
export function typedUnit(rate: string): RateUnit | undefined {
  const parsed = parseRate(rate);
  return 'unit' in parsed ? parsed.unit : undefined;
}

/** A quantity of hours is no quantity of shifts, so it does not outlive its unit. */
function inUnit(form: PostingForm, rateUnit: RateUnit): PostingForm {
  if (rateUnit === form.rateUnit) return form;
  const shiftHours = form.shiftHours || (rateUnit === 'shift' ? '8 hours' : '');
  return withEndTime({ ...form, rateUnit, shiftHours, expectedQuantity: '' }, form.dailyEndTime);
}

/** "$3,200/day" also picks the shift, where the type of job has that unit. */
export function withRate(form: PostingForm, rate: string): PostingForm {
  const unit = typedUnit(rate);
  return { ...(unit && unitsOf[form.type].includes(unit) ? inUnit(form, unit) : form), rate };
}

/** Writes a rate that was understood as radiologists will see it: "450k" becomes "$450,000". */
export function withTidyRate(form: PostingForm): PostingForm {
  const { cents } = readTypedRate(form.rate, form.rateUnit);
  return cents ? { ...form, rate: formatAmount(cents) } : form;
}

/** A tapped unit overrules one that was typed. */
export function withUnit(form: PostingForm, rateUnit: RateUnit): PostingForm {
  const parsed = parseRate(form.rate);
  const rate = 'cents' in parsed ? formatAmount(parsed.cents) : form.rate;
  return { ...inUnit(form, rateUnit), rate };
}

export type Pricing = 'one' | 'byModality' | 'wrvu';

/** A first price list starts from the one price and the modalities that were chosen. */
export function withPricing(form: PostingForm, pricing: Pricing): PostingForm {
  const priced = readPayForm({ ...form, rateUnit: 'read', isByModality: true }).modalities;
  const isFirstList = pricing === 'byModality' && priced.length === 0 && form.rateUnit === 'read';
  return {
    ...withUnit(form, pricing === 'wrvu' ? 'wrvu' : 'read'),
    ...(isFirstList && Object.fromEntries(form.modalities.map((one) => [`${one}Rate`, form.rate]))),
    isByModality: pricing === 'byModality',
    modalities: hasPriceList(form) && priced.length > 0 ? priced : form.modalities,
  };
}

function datesFor(type: JobType, dates: Schedule | null): Schedule | null {
  if (!dates) return null;
  if (type === 'permanent') return { ...dates, endOn: null, weekdays: null, days: null };
  return dateModesOf[type].includes(dateModeOf(dates)) ? dates : null;
}

/**
 * A rate comes along only in its own unit: $300 an hour never becomes $300 a year. What cannot come
 * along is taken from `earlier`, the form as it was when it last had this type.
 */
export function withType(form: PostingForm, type: JobType, earlier?: PostingForm): PostingForm {
  const units = unitsOf[type];
  const meant = typedUnit(form.rate) ?? form.rateUnit;
  const schedule = datesFor(type, form.schedule) ?? earlier?.schedule ?? null;
  const retyped = { ...form, type, schedule };
  if (form.rate.trim() !== '' && units.includes(meant)) return inUnit(retyped, meant);
  const { rate = '', rateUnit = units[0], expectedQuantity = '' } = earlier ?? {};
  return { ...inUnit(retyped, rateUnit), rate, expectedQuantity };
}

/** An earlier site brings its place, PACS and credentialing time. */
export function withSite(form: PostingForm, site: Site): PostingForm {
  return {
    ...form,
    ...site,
    city: site.city ?? '',
    pacs: site.pacs ?? '',
    credentialingWeeks: String(site.credentialingWeeks ?? ''),
  };
}

/** A job that moves away from an earlier site loses its name, which would otherwise move the site too. */
export function withPlace(
  form: PostingForm,
  place: Partial<Pick<PostingForm, 'city' | 'state'>>,
  sites: Site[],
): PostingForm {
  const plain = (text: string): string => text.trim().toLowerCase();
  const site = sites.find(({ siteName }) => plain(siteName) === plain(form.siteName));
  const isAtSite = ({ city, state }: PostingForm): boolean =>
    state === site?.state && plain(city) === plain(site.city ?? city);
  const moved = { ...form, ...place };
  return isAtSite(form) && !isAtSite(moved) ? { ...moved, siteName: '' } : moved;
}

/** The chosen holidays that other dates still work, and the federal ones that those dates add. */
export function holidaysFollowing(chosenFor: PostingForm, dates: Schedule | null): Day[] | null {
  const { holidays, schedule } = chosenFor;
  if (!holidays || !dates) return holidays;
  const offered = new Set(holidaysAmong(schedule).map(({ day }) => day));
  const added = holidaysAmong(dates).flatMap(({ day }) => (offered.has(day) ? [] : day));
  return [...new Set([...holidays.filter((day) => isWorkDay(dates, day)), ...added])]
    .slice(0, maxHolidays)
    .sort();
}

/** The expected quantity, as typed, at the same pace on other dates. */
export function quantityFollowing(typedFor: PostingForm, dates: Schedule | null): string {
  const expectedQuantity = readTypedNumber(typedFor.expectedQuantity);
  if (!expectedQuantity || !typedFor.schedule || !dates) return typedFor.expectedQuantity;
  const work = {
    ...typedFor.schedule,
    rateUnit: typedFor.rateUnit,
    expectedQuantity,
  };
  return String(quantityOn(dates, work) ?? '');
}

/** The server trims text and reorders an object's keys, and neither is a change. */
function comparable(value: PostingForm[PostingField]): string {
  if (typeof value === 'string') return JSON.stringify(value.trim());
  return JSON.stringify(value && !Array.isArray(value) ? Object.entries(value).sort() : value);
}

export function changedFields(before: PostingForm, after: PostingForm): PostingField[] {
  return postingForm
    .keyof()
    .options.filter((field) => comparable(before[field]) !== comparable(after[field]));
}

/** A rate, its unit, its quantity and its dates only make sense with the type they were typed for. */
const pricing: PostingField[] = ['type', ...payFields, 'expectedQuantity', 'schedule'];

/** Their version, with the fields that I changed since `base` as I have them. */
export function mergeForms(base: PostingForm, mine: PostingForm, theirs: PostingForm): PostingForm {
  const changed = changedFields(base, mine);
  const pricesDifferently =
    mine.type !== theirs.type ||
    mine.rateUnit !== theirs.rateUnit ||
    mine.isByModality !== theirs.isByModality;
  const keepsPricing = pricesDifferently && changed.some((field) => pricing.includes(field));
  const fromMine = keepsPricing ? [...changed, ...pricing] : changed;
  return { ...theirs, ...Object.fromEntries(fromMine.map((field) => [field, mine[field]])) };
}

/** Takes back the changes to whatever an application locks, and keeps the others. */
export function withLockedTermsOf(posted: PostingForm, form: PostingForm): PostingForm {
  const { type, rateUnit, shiftHours, state, otherStates } = posted;
  const { workMode } = otherStates.length > 0 ? posted : form;
  const { modalities } = type === 'perRead' ? posted : form;
  const { schedule } = type === form.type ? form : posted;
  const { expectedQuantity } = rateUnit === form.rateUnit ? form : posted;
  return {
    ...withShiftLength(form, shiftHours),
    type,
    ...Object.fromEntries(payFields.map((field) => [field, posted[field]])),
    state,
    otherStates,
    workMode,
    modalities,
    schedule,
    expectedQuantity,
  };
}

/**
 * What was typed into a draft after a colleague published it, as changes to the posting. The base
 * differs from the posting only where both changed a field, so that only those clash.
 */
export function asEditOf(
  posted: PostingForm,
  draft: { base: PostingForm; form: PostingForm },
): { base: PostingForm; form: PostingForm } {
  const [base, form] = [withTidyRate(draft.base), withTidyRate(draft.form)];
  return { base: mergeForms(form, base, posted), form: mergeForms(base, form, posted) };
}
