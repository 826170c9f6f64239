import { bookingRoutes } from '@/types/bookings';
import { coverRoutes } from '@/types/cover';
import { jobInvitationRoutes } from '@/types/jobInvitations';
import { lockOwnAgreement } from '../agreements/agreements';
import { writeCalendar } from '../agreements/bookingCalendar';
import { listBookings } from '../agreements/bookings';
import { listPastRadiologists } from '../agreements/pastRadiologists';
import { reopenPlace } from '../agreements/releasePlace';
import { handle, type Capability } from '../platform/capability';
import { lockOwnPosting, readOwnPosting } from '../postings/readPosting';
import { listInvitedJobs } from '../views/jobInvitations';
import { readPostingCover } from '../views/postingCover';
import { invitePastRadiologists } from '../workflows/inviteRadiologists';

export const cover: Capability = {
  changes: ['agreements', 'postings'],
  routes: [
    handle(coverRoutes.read, (ctx, { actor, params }) => readPostingCover(ctx, actor, params.id)),
    handle(coverRoutes.reopenPlace, async (ctx, { actor, params }) =>
      reopenPlace(ctx, await lockOwnAgreement(ctx, actor, params.id)),
    ),
    handle(jobInvitationRoutes.listPastRadiologists, async (ctx, { actor, params }) => ({
      items: await listPastRadiologists(ctx, await readOwnPosting(ctx, actor, params.id)),
      nextCursor: null,
    })),
    handle(jobInvitationRoutes.invite, async (ctx, { actor, params, body }) => {
      const posting = await lockOwnPosting(ctx, actor, params.id);
      return { invitedCount: await invitePastRadiologists(ctx, posting, body.radiologistIds) };
    }),
    handle(jobInvitationRoutes.listOwn, async (ctx, { actor }) => ({
      items: await listInvitedJobs(ctx, actor.userId),
      nextCursor: null,
    })),
    handle(bookingRoutes.list, async (ctx, { actor }) => ({
      items: await listBookings(ctx, actor),
      nextCursor: null,
    })),
    handle(bookingRoutes.calendar, async (ctx, { actor, reply }) => {
      const content = await writeCalendar(ctx, actor);
      reply.headers({
        'content-type': 'text/calendar; charset=utf-8',
        'content-disposition': 'attachment; filename="Work.ics"',
      });
      return Buffer.from(content);
    }),
  ],
};
