import fc from 'fast-check';
import { expect, test } from 'vitest';
import { suggestedTitle } from '@/helpers/format/postingTitle';
import {
  blankPostingForm,
  postingFormOf,
  readPostingForm,
  termsChangedFrom,
} from '@/helpers/rules/postingForm';
import { mergeForms, withRate, withType, withUnit } from '@/helpers/rules/postingFormChanges';
import { readTypedRate } from '@/helpers/rules/typedRate';
import { webLink } from '@/types/jobDetails';
import type { PostingForm } from '@/types/postingDrafts';
import { jobTypes, subspecialties } from '@/types/vocabulary';
import { demoFacility, typedRates } from '../support/typedRates';

const today = '2027-01-06';
const locum: PostingForm = {
  ...blankPostingForm(demoFacility),
  rate: '300',
  schedule: { startOn: '2027-03-08', endOn: '2027-03-12', weekdays: null, days: null },
  subspecialties: ['neuro'],
  modalities: ['ct'],
};
const faultyFields = (form: PostingForm) => [
  ...new Set(readPostingForm(form, today).errors?.map(({ field }) => field)),
];

test('no change of type gives a typed amount another unit', () => {
  fc.assert(
    fc.property(
      typedRates,
      fc.array(fc.constantFrom(...jobTypes)),
      ({ type, unit, text, cents }, types) => {
        let form = withRate(withUnit(withType(locum, type), unit), text);
        const earlier: Record<string, PostingForm> = {};
        for (const next of types) {
          earlier[form.type] = form;
          form = withType(form, next, earlier[next]);
          if (form.rate !== '')
            expect([form.rateUnit, readTypedRate(form.rate, unit).cents]).toEqual([unit, cents]);
        }
      },
    ),
  );
});

test('going back to a type brings back its rate and dates', () => {
  const permanent = withType(locum, 'permanent');
  expect(permanent).toMatchObject({
    rate: '',
    rateUnit: 'salary',
    schedule: { startOn: '2027-03-08', endOn: null },
  });
  expect(withType(permanent, 'locum', locum)).toEqual(locum);
});

test('a typed unit is picked where the type has it, and is a problem elsewhere', () => {
  expect(withRate(locum, '$3,200/day')).toMatchObject({ rateUnit: 'shift', shiftHours: '8 hours' });
  expect(readPostingForm(withRate(locum, '$40 per study'), today).errors?.[0].message).toBe(
    'That is a rate per read, and this job pays per hour.',
  );
});

test('a posting opened for editing reads back as the same terms', () => {
  const typed = {
    ...withRate(withType(locum, 'permanent'), '550k'),
    bonus: '50k',
    leaveWeeks: '10 weeks',
    pacs: ' Sectra ',
  };
  const { value } = readPostingForm(typed, today);
  expect(value).toMatchObject({
    rateCents: 55_000_000,
    bonusCents: 5_000_000,
    leaveWeeks: 10,
    pacs: 'Sectra',
  });
  expect(readPostingForm(postingFormOf({ ...value!, attachment: null }), today).value).toEqual(
    value,
  );
});

test('each mistake is reported at its own field, all at once', () => {
  const mistakes = {
    openings: '0',
    expectedQuantity: '7.3',
    credentialingWeeks: 'soon',
    attachmentUrl: 'javascript:alert(1)',
  };
  expect(faultyFields({ ...locum, ...mistakes }).sort()).toEqual(Object.keys(mistakes).sort());
  expect(faultyFields({ ...locum, rateUnit: 'shift', shiftHours: '' })).toEqual(['shiftHours']);
  expect(faultyFields({ ...locum, bonus: 'hidden for a locum job' })).toEqual([]);
});

test('every suggested title fits', () => {
  fc.assert(
    fc.property(fc.constantFrom(...jobTypes), fc.subarray([...subspecialties]), (type, chosen) => {
      expect(suggestedTitle({ ...locum, type, subspecialties: chosen })).toMatch(/^[A-Z].{5,119}$/);
    }),
  );
});

test('merging keeps both sides, and never puts my rate under their unit', () => {
  expect(mergeForms(locum, { ...locum, pacs: 'Mine' }, { ...locum, rate: '320' })).toEqual({
    ...locum,
    pacs: 'Mine',
    rate: '320',
  });
  const theirs = withRate(withType(locum, 'permanent'), '500k');
  expect(mergeForms(locum, { ...locum, rate: '350' }, theirs)).toMatchObject({
    type: 'locum',
    rateUnit: 'hour',
    rate: '350',
  });
});

test.each([
  ['example.org/job', 'https://example.org/job'],
  [' www.example.org:8443/a?b=c ', 'https://www.example.org:8443/a?b=c'],
  ['HTTP://example.org', 'HTTP://example.org'],
  ['javascript:alert(1)', undefined],
  ['data:text/html,x', undefined],
  ['ftp://example.org/job', undefined],
  ['jobs@example.org', undefined],
  ['https://bank.example@example.org', undefined],
  ['see our website', undefined],
])('a link typed as %s', (typed, expected) => {
  expect(webLink.safeParse(typed).data).toBe(expected);
});

test('an edit to another unit sends its quantity, even when the number is the same', () => {
  const hours = { ...locum, expectedQuantity: '4' };
  const shifts = { ...withUnit(hours, 'shift'), expectedQuantity: '4' };
  expect(termsChangedFrom(hours, readPostingForm(shifts, today).value!, today)).toEqual({
    otherRates: [],
    rateUnit: 'shift',
    shiftHours: 8,
    expectedQuantity: 4,
  });
});
