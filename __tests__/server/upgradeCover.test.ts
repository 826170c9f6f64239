import { describe, expect, test } from 'vitest';
import { openSlots, slotsOf } from '@/helpers/rules/cover';
import { slotsChosen } from '@/helpers/rules/openDays';
import { workDays } from '@/helpers/rules/schedule';
import { readHires } from '../../server/agreements/hires';
import { applications } from '../../server/applications/tables';
import { storedCover } from '../../server/postings/storedCover';
import { postings } from '../../server/postings/tables';
import { storedReleases } from '../upgrade/storedRelease';
import { useUpgradedServer } from '../upgrade/upgradedServer';

describe.each(storedReleases.filter(({ version }) => version === '1.0.0'))(
  'cover stored by $version',
  (release) => {
    const server = useUpgradedServer(release);

    test('a repost belongs to the job of the posting that it replaced', async () => {
      const rows = await server.ctx.db.select().from(postings).orderBy(postings.position);
      const reposts = rows.filter(({ originId }) => originId);
      expect(reposts).toHaveLength(4);
      for (const { title, originId } of reposts)
        expect(rows.find((one) => one.title === title)).toMatchObject({
          id: originId,
          status: 'closed',
        });
    });

    test('each posting holds what the cover function gives, and a filled one has nothing open', async () => {
      const { ctx } = server;
      const rows = await ctx.db.select().from(postings);
      for (const posting of rows) {
        const hires = await readHires(ctx, posting.id);
        expect(posting, posting.title).toMatchObject(storedCover(posting, hires));
        if (posting.status === 'filled')
          expect(openSlots(posting, hires, '2000-01-01')).toEqual([]);
      }
      expect(rows.some(({ unneeded }) => unneeded.length > 0)).toBe(true);
      for (const application of await ctx.db.select().from(applications))
        expect(slotsChosen(application)).toEqual(
          slotsOf(rows.find(({ id }) => id === application.postingId)!),
        );
    });

    test('days that were posted again do not return with a cancelled hire', async () => {
      const { ctx, people } = server;
      const copy = await people.valley.get(`/postings/${release.scene.ids['locum leftover']}`);
      const original = (await ctx.db.select().from(postings)).find(
        ({ unneeded, title }) => title === copy.title && unneeded.includes(copy.startOn),
      )!;
      expect(original.unneeded).toEqual(expect.arrayContaining(workDays(copy)!));
      for (const { id, status } of await readHires(ctx, original.id))
        await people.valley.post(`/agreements/${id}/${status === 'signed' ? 'end' : 'cancel'}`);
      const { openDays } = await people.valley.get(`/postings/${original.id}`);
      expect(openDays).not.toEqual([]);
      expect(openDays!.filter((day) => copy.openDays!.includes(day))).toEqual([]);
    });
  },
);
