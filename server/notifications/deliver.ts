import { and, eq, inArray } from 'drizzle-orm';
import { addressOf } from '@/helpers/format/address';
import { sessions } from '../accounts/tables';
import { usersIn } from '../accounts/users';
import { onJob, type JobHandler, type JobKind } from '../platform/jobs';
import { noticeJob, type QueuedNotice } from '../platform/notify';
import { notificationPreferences, pushTickets, pushTokens } from './tables';

// These name the recipient by id and look them up when they run, so that someone who has
// left or signed out during an outage gets nothing.
const mailJob: JobKind<{ userId: string; notice: QueuedNotice }> = {
  name: 'mail notice',
  waitsOn: 'mail',
};
const pushJob: JobKind<{ sessionId: string; notice: QueuedNotice }> = {
  name: 'push notice',
  waitsOn: 'push',
};

/** Makes one job for each recipient and channel, so that one's retry never repeats the others. */
const fanOut = onJob(noticeJob, async (ctx, notice) => {
  const userIds = (await usersIn(ctx, notice.to)).map(({ id }) => id);
  const choices = await ctx.db
    .select()
    .from(notificationPreferences)
    .where(
      and(
        inArray(notificationPreferences.userId, userIds),
        eq(notificationPreferences.topic, notice.topic),
      ),
    );
  const wanting = (channel: 'byPush' | 'byEmail'): string[] =>
    userIds.filter((id) => choices.find(({ userId }) => userId === id)?.[channel] ?? true);
  const phones = await ctx.db
    .select({ sessionId: sessions.id })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(inArray(sessions.userId, wanting('byPush')));

  await ctx.transaction(async () => {
    await ctx.jobs.enqueue(mailJob, ...wanting('byEmail').map((userId) => ({ userId, notice })));
    await ctx.jobs.enqueue(pushJob, ...phones.map(({ sessionId }) => ({ sessionId, notice })));
  });
});

const sendMail = onJob(mailJob, async (ctx, { userId, notice }) => {
  const recipient = (await usersIn(ctx, notice.to)).find(({ id }) => id === userId);
  if (!recipient) return;
  const { publicUrl } = ctx.settings;
  const optOut =
    notice.topic === 'account'
      ? []
      : [`Choose what reaches you: ${publicUrl}${addressOf('Notifications')}`];
  await ctx.sendMail({
    to: recipient.email,
    subject: notice.title,
    text: [notice.body, publicUrl + notice.address, ...optOut].join('\n\n'),
  });
});

const sendPush = onJob(pushJob, async (ctx, { sessionId, notice: { title, body, address } }) => {
  const thisPhone = eq(pushTokens.sessionId, sessionId);
  const [phone] = await ctx.db.select().from(pushTokens).where(thisPhone);
  if (!phone) return;
  const { token } = phone;
  const result = await ctx.push.send({ token, title, body, address });
  if (result === 'dead token') await ctx.db.delete(pushTokens).where(thisPhone);
  else
    await ctx.db
      .insert(pushTickets)
      .values({ id: result.ticketId, token, sentAt: ctx.clock.now() });
});

export const deliveryJobs: JobHandler[] = [fanOut, sendMail, sendPush];
