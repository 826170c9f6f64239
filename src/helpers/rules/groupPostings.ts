import type { FieldError } from '@/types/contract';
import type { Day } from '@/types/fields';
import type { Site } from '@/types/postingDrafts';
import {
  maxOpenings,
  maxSingleDays,
  optionalTermDefaults,
  postingTerms,
  type PostingTerms,
} from '@/types/postings';
import type { Schedule } from '@/types/schedule';
import type { PostedShifts } from '@/types/scheduleImports';
import type { Modality, TimeZone } from '@/types/vocabulary';
import { weekdayOf } from '../calendar/days';
import { formatAmount } from '../format/money';
import { suggestedTitle } from '../format/postingTitle';
import { timedHours } from './dailyHours';
import { estimateOf } from './estimate';
import { addCharges, type Charge } from './fees';
import { fieldErrorsOf, type Reading } from './formReading';
import { publishingErrors } from './postings';
import { scheduleOn } from './schedule';
import type { ShiftGroup } from './shiftGroups';
import { suggestedWork, usualModalities } from './shiftNames';
import { readTypedNumber } from './typedNumber';
import { readTypedRate } from './typedRate';
import { errorIn } from './workErrors';

/** What a group's postings need beyond its days, as the file, earlier postings or the user gave it. */
export interface GroupForm extends Pick<
  PostingTerms,
  'title' | 'subspecialties' | 'workMode' | 'state'
> {
  isIncluded: boolean;
  rate: string;
  rateUnit: 'hour' | 'shift' | null;
  shiftHours: string;
  /** Null while those usual in its subspecialties stand. */
  modalities: Modality[] | null;
  city: string;
}

export interface ImportSetting {
  facility: { city: string; state: PostingTerms['state']; timeZone: TimeZone };
  sites: Site[];
  posted: PostedShifts[];
  today: Day;
}

export type ImportedTerms = PostingTerms & { importKey: string };

const isRemoteSite = ({ site }: ShiftGroup): boolean =>
  /^(remote|tele\w*|home|wfh|virtual)$/i.test(site ?? '');

function siteOf({ site }: ShiftGroup, { sites }: ImportSetting): Site | undefined {
  return sites.find(({ siteName }) => siteName.toLowerCase() === site?.toLowerCase());
}

/** Never suggests a rate, or its unit. */
export function suggestedForm(group: ShiftGroup, setting: ImportSetting): GroupForm {
  const earlier = setting.posted.filter(({ importKey }) => importKey === group.importKey).at(-1);
  const { subspecialties, modalities } = earlier ?? suggestedWork(group.name);
  const place =
    earlier ??
    siteOf(group, setting) ??
    ({ ...setting.facility, workMode: isRemoteSite(group) ? 'remote' : 'onSite' } as const);
  return {
    isIncluded: true,
    title: earlier?.title ?? group.name ?? '',
    rate: group.rateCents === null ? '' : formatAmount(group.rateCents),
    rateUnit: group.rateUnit,
    shiftHours: String(group.hours ?? earlier?.shiftHours ?? ''),
    subspecialties,
    modalities: modalities.length > 0 ? modalities : null,
    workMode: place.workMode,
    city: place.city ?? '',
    state: place.state,
  };
}

export function modalitiesOf(form: GroupForm): Modality[] {
  return form.modalities ?? usualModalities(form.subspecialties);
}

/** Some days in order, in the plainest schedule that has exactly them. */
function plainestSchedule(days: Day[]): Schedule | null {
  const range = { startOn: days[0] ?? '', endOn: days.at(-1) ?? '', weekdays: null, days: null };
  const weekdays = [...new Set(days.map(weekdayOf))].sort();
  const plain = scheduleOn(days, range);
  return plain?.days && days.length > weekdays.length
    ? scheduleOn(days, { ...range, weekdays })
    : plain;
}

/** A posting has one number of openings for all its days, so days with another number need another. */
function datesByOpenings({ needs }: ShiftGroup): { openings: number; days: Day[] }[] {
  const parts: { openings: number; days: Day[] }[] = [];
  for (const day of [...needs.keys()].sort()) {
    for (let left = needs.get(day) ?? 0; left > 0; left -= maxOpenings) {
      const openings = Math.min(left, maxOpenings);
      const part = parts.find(
        (one) =>
          one.openings === openings && one.days.length < maxSingleDays && one.days.at(-1) !== day,
      );
      if (part) part.days.push(day);
      else parts.push({ openings, days: [day] });
    }
  }
  return parts;
}

function missingAnswers(form: GroupForm, hours: number | null): FieldError[] {
  const length = postingTerms.shape.shiftHours.unwrap().safeParse(hours);
  return [
    ...errorIn('rateCents', readTypedRate(form.rate, form.rateUnit ?? 'shift').problem ?? null),
    ...errorIn('rateUnit', !form.rateUnit && 'Say whether the rate is by the hour or the shift.'),
    ...errorIn('shiftHours', length.error?.issues[0]?.message ?? null),
    ...errorIn(
      'subspecialties',
      form.subspecialties.length === 0 && 'Choose at least one subspecialty.',
    ),
  ];
}

/** The fewest postings that state a group's shifts exactly. */
export function postingsOf(
  group: ShiftGroup,
  form: GroupForm,
  setting: ImportSetting,
): Reading<ImportedTerms[]> {
  const times = { dailyStartTime: group.startTime, dailyEndTime: group.startTime && group.endTime };
  const hours = timedHours(times) ?? readTypedNumber(form.shiftHours);
  const missing = missingAnswers(form, hours);
  if (missing.length > 0 || !form.rateUnit || !hours) return { errors: missing };
  const isRemote = form.workMode === 'remote';
  const site = siteOf(group, setting);
  const shared = {
    ...{ ...optionalTermDefaults, ...site, ...form, ...times },
    type: 'locum',
    title: form.title.trim() || suggestedTitle({ ...form, type: 'locum', schedule: null }),
    rateCents: readTypedRate(form.rate, form.rateUnit).cents,
    shiftHours: form.rateUnit === 'shift' ? hours : null,
    dailyStartZone: group.startTime && setting.facility.timeZone,
    modalities: modalitiesOf(form),
    siteName: site?.siteName ?? (isRemoteSite(group) ? null : group.site),
    city: (!isRemote && form.city.trim()) || null,
    otherStates: (isRemote && site?.otherStates.filter((state) => state !== form.state)) || [],
  };
  const statesHours = form.rateUnit === 'hour' && !timedHours(times);
  const value: ImportedTerms[] = [];
  for (const { openings, days } of datesByOpenings(group)) {
    const expectedQuantity = statesHours ? hours * days.length : null;
    const { data, error } = postingTerms.safeParse({
      ...shared,
      ...plainestSchedule(days),
      openings,
      expectedQuantity,
    });
    const errors = error ? fieldErrorsOf(error) : publishingErrors(data, setting.today);
    if (error || errors.length > 0) return { errors };
    value.push({ ...data, importKey: group.importKey });
  }
  return { value };
}

/** What some postings cost if every place fills. */
export function costOfPostings(postings: PostingTerms[]): Charge {
  return addCharges(
    postings.flatMap((posting) => {
      const estimate = estimateOf(posting);
      return estimate ? Array<Charge>(posting.openings).fill(estimate) : [];
    }),
  );
}
