import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withoutPastDays } from '@/helpers/rules/feedFilters';
import { blankPostingForm } from '@/helpers/rules/postingForm';
import { asEditOf, changedFields, mergeForms } from '@/helpers/rules/postingFormChanges';
import { differencesOf } from '@/helpers/wording/postingFields';
import { describeUnsentWork } from '@/helpers/wording/unsentWork';
import { demoFacility } from '../support/typedRates';

const today = '2027-01-06';
const base = { ...blankPostingForm(demoFacility), rate: '300' };
const fields = ['rate', 'title', 'descriptionText', 'pacs', 'openings'] as const;
const typedIn = (chosen: readonly string[], text: string) =>
  Object.fromEntries(chosen.map((field) => [field, text]));

test('whichever side a conflict is settled for, only the fields that both changed give way', () => {
  fc.assert(
    fc.property(fc.subarray([...fields]), fc.subarray([...fields]), (mine, theirs) => {
      const [myChanges, theirChanges] = [typedIn(mine, 'mine'), typedIn(theirs, 'theirs')];
      const [myForm, theirForm] = [
        { ...base, ...myChanges },
        { ...base, ...theirChanges },
      ];
      const mineFirst = mergeForms(base, myForm, theirForm);
      const theirsFirst = mergeForms(base, theirForm, myForm);
      expect(mineFirst).toEqual({ ...base, ...theirChanges, ...myChanges });
      expect(theirsFirst).toEqual({ ...base, ...myChanges, ...theirChanges });
      expect(differencesOf(mineFirst, theirsFirst, today)).toMatchObject(
        mine.filter((one) => theirs.includes(one)).map(() => ({ before: 'mine', after: 'theirs' })),
      );
    }),
  );
});

test('a draft that a colleague published clashes with the posting only where both changed it', () => {
  const posted = { ...base, rate: '$300', title: 'Theirs', pacs: 'OtherView' };
  const form = { ...base, rate: '310', title: 'Mine', descriptionText: 'Typed offline' };
  const edit = asEditOf(posted, { base, form });
  expect(edit.form).toEqual({ ...form, rate: '$310', pacs: 'OtherView' });
  expect(changedFields(edit.base, posted)).toEqual(['title']);
});

test('signing out counts each kind of work, also a kind without a name, and nothing else', () => {
  expect(describeUnsentWork(['feed filters', 'offline-copy'])).toBeNull();
  expect(
    describeUnsentWork(['held-message/1', 'typed-message/2', 'offer/3/first', 'new/4']),
  ).toEqual({ title: '4 things not sent yet', list: '2 messages, 1 offer, 1 form' });
});

test('a date filter holds through its last day', () => {
  const filters = { remote: true, from: '2027-01-04', until: today };
  expect(withoutPastDays(filters, '2027-01-04')).toEqual(filters);
  expect(withoutPastDays(filters, today)).toEqual({ remote: true, until: today });
  expect(withoutPastDays(filters, '2027-01-07')).toEqual({ remote: true });
});
