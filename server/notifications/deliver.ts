import { and, eq, sql } from 'drizzle-orm';
import { addressOf } from '@/helpers/format/address';
import type { Topic } from '@/types/topics';
import { sessions, users } from '../accounts/tables';
import { isIn, usersIn } from '../accounts/users';
import { onJob, type JobHandler, type JobKind } from '../platform/jobs';
import { noticeJob, type Audience, type QueuedNotice } from '../platform/notify';
import { statement, type Given } from '../platform/statement';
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

/** Each person of an audience, with their choice for the topic and the sessions of their phones. */
const selectRecipients = statement((db, given: Given<Audience & { topic: Topic }>) =>
  db
    .select({
      userId: users.id,
      byEmail: notificationPreferences.byEmail,
      byPush: notificationPreferences.byPush,
      phones: sql<string[]>`array(select ${sessions.id}::text from ${pushTokens}
        join ${sessions} on ${sessions.id} = ${pushTokens.sessionId} where ${sessions.userId} = ${users.id})`,
    })
    .from(users)
    .leftJoin(
      notificationPreferences,
      and(
        eq(notificationPreferences.userId, users.id),
        eq(notificationPreferences.topic, given.topic),
      ),
    )
    .where(isIn(given)),
);

/** Makes one job for each recipient and channel, so that one's retry never repeats the others. */
const fanOut = onJob(noticeJob, async (ctx, notice) => {
  const recipients = await selectRecipients(ctx, { ...notice.to, topic: notice.topic });
  const mailed = recipients.filter(({ byEmail }) => byEmail ?? true);
  const phones = recipients.flatMap(({ byPush, phones }) => ((byPush ?? true) ? phones : []));
  await ctx.transaction(async () => {
    await ctx.jobs.enqueue(mailJob, ...mailed.map(({ userId }) => ({ userId, notice })));
    await ctx.jobs.enqueue(pushJob, ...phones.map((sessionId) => ({ sessionId, notice })));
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
