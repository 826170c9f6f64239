import { coverageRoutes } from '@/types/coverage';
import { scheduleImportRoutes } from '@/types/scheduleImports';
import { handle, type Capability } from '../platform/capability';
import type { RateLimit } from '../platform/rateLimit';
import { readCoverage, writeCoverageCsv } from '../views/coverage';
import { importSchedule, readPostedSchedule } from '../workflows/importSchedule';

const imports: RateLimit = { what: 'imports', max: 60, minutes: 60 };
const downloads: RateLimit = { what: 'coverage downloads', max: 60, minutes: 60 };

export const schedules: Capability = {
  changes: ['postings'],
  routes: [
    handle(scheduleImportRoutes.readPosted, (ctx, { actor }) =>
      readPostedSchedule(ctx, actor.facilityId),
    ),
    handle(
      scheduleImportRoutes.publish,
      async (ctx, { actor, body }) => ({ postingIds: await importSchedule(ctx, actor, body) }),
      { limit: imports },
    ),
    handle(coverageRoutes.read, (ctx, { actor, query }) =>
      readCoverage(ctx, actor.facilityId, query),
    ),
    handle(
      coverageRoutes.csv,
      async (ctx, { actor, query, reply }) => {
        const content = await writeCoverageCsv(ctx, actor.facilityId, query);
        reply.headers({
          'content-type': 'text/csv; charset=utf-8',
          'content-disposition': 'attachment; filename="Coverage.csv"',
        });
        return Buffer.from(content);
      },
      { limit: downloads },
    ),
  ],
};
