import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plusDays } from '@/helpers/calendar/days';
import { openSlots } from '@/helpers/rules/cover';
import { openSlotsOf } from '@/helpers/rules/openDays';
import { dayFromNow, offerBody, postJob, skipDays } from '../support/hiring';
import { useTestServer } from '../support/testServer';
import { signBoth } from '../support/work';

const server = useTestServer();

const weights = { apply: 4, offer: 5, accept: 6, cancel: 2, end: 2, edit: 2, repost: 1, wait: 1 };
const step = fc.record({
  name: fc.constantFrom(
    ...Object.entries(weights).flatMap(([name, weight]) => Array<string>(weight).fill(name)),
  ),
  who: fc.nat(2),
  offsets: fc.uniqueArray(fc.nat(7), { minLength: 1, maxLength: 3 }),
  openings: fc.integer({ min: 1, max: 2 }),
});

test('no history puts more hires on a day than its openings, and the feed equals the cover function', async () => {
  const radiologists = [server.radiologist, server.radiologist2, await server.newRadiologist()];
  const succeeded = new Set<string>();

  async function run(openings: number, steps: any[]) {
    const facility = await server.newFacility();
    const startOn = await dayFromNow(facility, 1);
    const everyDay = Array.from({ length: 10 }, (_, at) => plusDays(startOn, at));
    // No other job is in Guam, so its feed holds this one alone.
    let posting = await postJob(facility, { state: 'GU', startOn, endOn: everyDay[6], openings });
    let applications: any[] = [];
    const offers: any[] = [];
    const agreements: any[] = [];

    async function take({ name, who, offsets, openings }) {
      const radiologist = radiologists[who];
      const days = offsets.map((at) => everyDay[at]).sort();
      const today = await dayFromNow(facility, 0);
      const own = agreements.filter((one) => one.who === who && !one.closedOn).at(-1);
      const apply = async () => {
        const reply = await radiologist.call('POST', `/postings/${posting.id}/applications`, {
          termsVersion: posting.termsVersion,
          days,
        });
        if (reply.status === 200) applications[who] = reply.body;
        return reply;
      };
      const offer = async () => {
        if (!applications[who]) await apply();
        if (!applications[who]) return undefined;
        const dates = openings === 1 ? { startOn: today } : { startOn: days[0], days };
        const reply = await facility.call(
          'POST',
          `/applications/${applications[who].id}/offers`,
          offerBody(applications[who], dates),
        );
        if (reply.status === 200) offers[who] = reply.body;
        return reply;
      };
      const close = async (action: string) => {
        if (!own) return undefined;
        if (action === 'end') await signBoth(facility, radiologist, own);
        const reply = await radiologist.call('POST', `/agreements/${own.id}/${action}`);
        Object.assign(own, reply.body);
        return reply;
      };
      return {
        apply,
        offer,
        async accept() {
          if (!offers[who]) await offer();
          const reply =
            offers[who] && (await radiologist.call('POST', `/offers/${offers[who].id}/accept`));
          if (reply?.status === 200) agreements.push({ ...reply.body, who });
          offers[who] = undefined;
          return reply;
        },
        cancel: () => close('cancel'),
        end: () => close('end'),
        edit: () =>
          facility.call('PATCH', `/postings/${posting.id}`, {
            openings,
            endOn: everyDay[offsets[0] + 2],
          }),
        async repost() {
          const reply = await facility.call('POST', `/postings/${posting.id}/repost`, {});
          if (reply.status === 200) [posting, applications] = [reply.body, []];
          return reply;
        },
        wait: () => skipDays(facility, openings).then(() => ({ status: 200 })),
      }[name as string]!();
    }

    for (const one of steps) {
      const reply = await take(one);
      if (!reply) continue;
      expect([200, 400, 403, 409], one.name).toContain(reply.status);
      if (reply.status !== 200) continue;
      succeeded.add(one.name);

      posting = await facility.get(`/postings/${posting.id}`);
      const today = await dayFromNow(facility, 0);
      // Counted here apart from the product's own rules.
      const holders = (day: string) =>
        agreements.filter(
          ({ status, startOn, endOn, days, closedOn }) =>
            status !== 'cancelled' &&
            day >= startOn &&
            day <= endOn &&
            (days?.includes(day) ?? true) &&
            (!closedOn || day <= closedOn),
        );
      const posted = everyDay.filter((day) => day <= posting.endOn);
      for (const day of posted) {
        expect(holders(day).length, day).toBeLessThanOrEqual(posting.openings);
        expect(new Set(holders(day).map(({ who }) => who)).size).toBe(holders(day).length);
      }
      const open = posted.filter((day) => day >= today && holders(day).length < posting.openings);
      const cover = await facility.get(`/postings/${posting.id}/cover`);
      expect(openSlots({ ...posting, ...cover }, cover.hires, today)).toEqual(open);

      const advertised = posting.status === 'closed' ? [] : open;
      expect(posting.openDays).toEqual(advertised);
      expect(posting.status === 'open').toBe(advertised.length > 0);
      const feed = async (query: string) =>
        (await server.radiologist.get(`/feed?state=GU${query}`)).items;
      expect((await feed('')).flatMap((card) => openSlotsOf(card, today))).toEqual(advertised);
      const day = everyDay[one.offsets[0]];
      expect((await feed(`&from=${day}&until=${day}`)).length).toBe(
        Number(advertised.includes(day)),
      );
    }
    await facility.call('POST', `/postings/${posting.id}/close`);
  }

  const steps = fc.array(step, { minLength: 20, maxLength: 25 });
  await fc.assert(fc.asyncProperty(fc.integer({ min: 1, max: 2 }), steps, run), {
    numRuns: 10,
    unbiased: true,
    endOnFailure: true,
  });
  expect([...succeeded].sort()).toEqual(Object.keys(weights).sort());
});
