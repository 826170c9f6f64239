import { expect, test } from 'vitest';
import { postingFormOf } from '@/helpers/rules/postingForm';
import { matchesSearch } from '@/helpers/rules/postingSearch';
import { postJob } from '../support/hiring';
import { useTestServer } from '../support/testServer';

const server = useTestServer();

test('postings and drafts alike are found by what their cards show', async () => {
  const facility = await server.newFacility();
  const shift = { rateUnit: 'shift', shiftHours: 8 };
  const posted = [
    await postJob(facility, {
      ...shift,
      title: 'A',
      state: 'TX',
      workMode: 'remote',
      rateCents: 340_000,
    }),
    await postJob(facility, {
      ...shift,
      title: 'B',
      state: 'NM',
      city: 'Taos',
      workMode: 'onSite',
      rateCents: 1_340_000,
    }),
    await postJob(facility, {
      title: 'C',
      state: 'AR',
      workMode: 'hybrid',
      type: 'perRead',
      rateUnit: 'read',
      rateCents: 4250,
      modalities: ['nuclear'],
    }),
  ];
  const cases = {
    remote: 'A',
    'on-site': 'B',
    'On site': 'B',
    Texas: 'A',
    'new mex': 'B',
    'Taos, NM': 'B',
    Kansas: '',
    '$3,400': 'A',
    '3400 texas remote': 'A',
    '$13,400/shift': 'B',
    '3.4k': 'A',
    '42.50': 'C',
    '400': '',
    '90000000000000': '',
    'nuclear medicine': 'C',
    'Texas hybrid': '',
  };
  const titles = (found) => found.map(({ title }) => title).join('');
  for (const [search, expected] of Object.entries(cases)) {
    const { items } = await facility.get(`/postings?${new URLSearchParams({ search })}`);
    const drafts = posted.filter((posting) => matchesSearch(postingFormOf(posting), search));
    expect([titles(items), titles(drafts)], search).toEqual([expected, expected]);
  }
});
