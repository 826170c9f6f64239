import { countedBy } from '@/helpers/rules/cover';
import { openSlotsOf } from '@/helpers/rules/openDays';
import { errorIn } from '@/helpers/rules/workErrors';
import { formatSlots } from '@/helpers/wording/days';
import { formatPay } from '@/helpers/wording/pay';
import { requireGoodStanding } from '../accounts/facilities';
import { listPastRadiologists } from '../agreements/pastRadiologists';
import { inviteToPosting, type Invitee } from '../applications/jobInvitations';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { notify, type Notice } from '../platform/notify';
import { requireValid } from '../platform/problems';
import { requireOpen } from '../postings/postingLife';
import type { PostingRow } from '../postings/readPosting';

/** Tells those who were not invited to the posting before, and gives their number. */
export async function sendInvitations(
  ctx: Context,
  { id }: PostingRow,
  invitees: Invitee[],
  word: (invitee: Invitee) => Pick<Notice, 'title' | 'body'>,
): Promise<number> {
  const invited = await inviteToPosting(ctx, id, invitees);
  await notify(
    ctx,
    ...invited.map((invitee): Notice => ({
      ...word(invitee),
      to: { userId: invitee.radiologistId },
      topic: 'offers',
      opens: ['Job', { id }],
    })),
  );
  return invited.length;
}

/** Takes a posting that the caller has locked. */
export async function invitePastRadiologists(
  ctx: Context,
  posting: PostingRow,
  ids?: string[],
): Promise<number> {
  requireOpen(ctx, posting);
  await requireGoodStanding(ctx, posting.facilityId);
  const past = await listPastRadiologists(ctx, posting);
  requireValid(
    errorIn(
      'radiologistIds',
      !!ids?.some((id) => !past.some((one) => one.id === id)) &&
        'Only radiologists who have worked for you can be invited.',
    ),
  );
  const invitees = past
    .filter(({ id, standing }) => standing === 'uninvited' && (ids?.includes(id) ?? true))
    .map(({ id }) => ({ radiologistId: id, fromApplicationId: null }));
  const today = todayIn(ctx.clock, posting.timeZone);
  const open =
    countedBy(posting) === 'whole'
      ? ''
      : ` Open: ${formatSlots(posting, openSlotsOf(posting, today), today)}.`;
  return sendInvitations(ctx, posting, invitees, () => ({
    title: `You are invited to apply: ${posting.title}`,
    body: `${posting.facilityName}, for whom you have worked, invites you to a job at ${formatPay(posting)}.${open}`,
  }));
}
