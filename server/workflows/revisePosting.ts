import { workModeLabels } from '@/helpers/format/labels';
import { formatSchedule } from '@/helpers/format/schedule';
import { changedTerms } from '@/helpers/rules/postings';
import { hiredDayErrors } from '@/helpers/rules/slotProblems';
import { errorIn } from '@/helpers/rules/workErrors';
import { formatDailyHours } from '@/helpers/wording/days';
import { formatPlace } from '@/helpers/wording/job';
import { formatPay } from '@/helpers/wording/pay';
import type { Correction, PostingChanges } from '@/types/postings';
import { readHires } from '../agreements/hires';
import { settleCover } from '../agreements/settleCover';
import { applicantsOf } from '../applications/applicantsOf';
import { unansweredInvitees } from '../applications/jobInvitations';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { notify, type Notice } from '../platform/notify';
import { requireValid } from '../platform/problems';
import { markReplaced, requireOpen } from '../postings/postingLife';
import type { PostingRow } from '../postings/readPosting';
import { copyPosting, editPosting, requireRevision } from '../postings/savePosting';
import { endPosting } from './closePosting';
import { sendInvitations } from './inviteRadiologists';

// Each of these takes a posting that the caller has locked.

function describeMove(before: PostingRow, after: PostingRow): string[] {
  const changed = changedTerms(before, after);
  const touches = (...fields: typeof changed): boolean =>
    fields.some((field) => changed.includes(field));
  const mode = workModeLabels[after.workMode].toLowerCase();
  return [
    touches('startOn', 'endOn', 'weekdays', 'days') && `New dates: ${formatSchedule(after)}.`,
    touches('dailyStartTime', 'dailyEndTime', 'dailyStartZone') &&
      `New hours: ${formatDailyHours(after) ?? 'not stated'}.`,
    touches('siteName', 'city', 'state', 'workMode') &&
      `New place: ${[after.siteName, formatPlace(after), mode].filter(Boolean).join(', ')}.`,
  ].filter((sentence) => sentence !== false);
}

/** Edits a posting, and tells those who wait on it when its dates, hours or place change. */
export async function revisePosting(
  ctx: Context,
  posting: PostingRow,
  changes: PostingChanges,
): Promise<PostingRow> {
  const hires = await readHires(ctx, posting.id);
  const edited = await settleCover(ctx, await editPosting(ctx, posting, changes, hires));
  const news = describeMove(posting, edited);
  if (news.length === 0) return edited;
  const waiting = await applicantsOf(ctx, posting, ['applied', 'offered']);
  await notify(
    ctx,
    ...waiting.map(({ id, radiologistId }): Notice => ({
      to: { userId: radiologistId },
      topic: 'offers',
      title: `${posting.title} has changed`,
      body: [`${posting.facilityName} changed a job that you applied to.`, ...news].join(' '),
      opens: ['Application', { id }],
    })),
  );
  return edited;
}

/** Its hires count toward the repost. Those who were turned down or withdrew are not invited. Open invitations pass on. */
export async function repostPosting(
  ctx: Context,
  posting: PostingRow,
  { revision, ...changes }: Correction,
  actorId: string,
): Promise<PostingRow> {
  // A filled one can be reposted with more days or openings, as its locked form suggests.
  if (posting.status !== 'filled') requireOpen(ctx, posting);
  requireRevision(posting, revision);
  const copy = await copyPosting(ctx, posting, {
    unneeded: posting.unneeded,
    importKey: posting.importKey,
    ...changes,
  });
  const hires = await readHires(ctx, posting.id);
  requireValid(hiredDayErrors(posting, copy, hires, todayIn(ctx.clock, posting.timeZone)));
  const { waiting } = await endPosting(ctx, posting, actorId);
  await markReplaced(ctx, posting, copy.id);
  const reposted = await settleCover(ctx, copy);
  requireValid(
    errorIn(
      'openings',
      reposted.status === 'filled' &&
        'Those who are hired already fill this. Add an opening or a day, or close the posting.',
    ),
  );
  const invitees = [
    ...waiting.map(({ id, radiologistId }) => ({ radiologistId, fromApplicationId: id })),
    ...(await unansweredInvitees(ctx, posting.id)),
  ];
  const offered = new Set(waiting.filter((one) => one.hadOffer).map((one) => one.radiologistId));
  const news = `${posting.facilityName} reposted this job at ${formatPay(reposted)}.`;
  await sendInvitations(ctx, reposted, invitees, ({ radiologistId, fromApplicationId }) => ({
    title: `You are invited to apply${fromApplicationId ? ' again' : ''}: ${reposted.title}`,
    body: fromApplicationId
      ? `${news} Your earlier application does not carry over${offered.has(radiologistId) ? ', and its offer is withdrawn' : ''}.`
      : news,
  }));
  return reposted;
}
