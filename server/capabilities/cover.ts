import { bookingRoutes } from '@/types/bookings';
import { coverRoutes } from '@/types/cover';
import { lockOwnAgreement } from '../agreements/agreements';
import { writeCalendar } from '../agreements/bookingCalendar';
import { listBookings } from '../agreements/bookings';
import { reopenPlace } from '../agreements/releasePlace';
import { handle, type Capability } from '../platform/capability';
import { readPostingCover } from '../views/postingCover';

export const cover: Capability = {
  changes: ['agreements', 'postings'],
  routes: [
    handle(coverRoutes.read, (ctx, { actor, params }) => readPostingCover(ctx, actor, params.id)),
    handle(coverRoutes.reopenPlace, async (ctx, { actor, params }) =>
      reopenPlace(ctx, await lockOwnAgreement(ctx, actor, params.id)),
    ),
    handle(bookingRoutes.list, async (ctx, { actor }) => ({
      items: await listBookings(ctx, actor),
      nextCursor: null,
    })),
    handle(bookingRoutes.calendar, async (ctx, { actor, reply }) => {
      const content = await writeCalendar(ctx, actor);
      reply.headers({
        'content-type': 'text/calendar; charset=utf-8',
        'content-disposition': 'attachment; filename="work.ics"',
      });
      return Buffer.from(content);
    }),
  ],
};
