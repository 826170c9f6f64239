import { and, eq, inArray, isNull, not, or, sql, type Column, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { addressOf } from '@/helpers/format/address';
import { topics, type Topic } from '@/types/topics';
import { sessions, users } from '../accounts/tables';
import { usersIn } from '../accounts/users';
import type { Context } from '../platform/context';
import { recordingFault } from '../platform/deliveryFaults';
import { onJob, type JobKind } from '../platform/jobs';
import { idOf, type QueuedNotice } from '../platform/notify';
import { notificationPreferences, pushTickets, pushTokens } from './tables';
import { unsubscribeUrlOf } from './unsubscribe';

const queuedNotice = z.object({
  to: z.union([z.object({ userId: z.string() }), z.object({ facilityId: z.string() })]),
  topic: z.enum(topics),
  title: z.string(),
  body: z.string(),
  address: z.string(),
});

// These name the recipient by id and look them up when they run, so that someone who has
// left or signed out during an outage gets nothing.
const mailJob: JobKind<{ userId: string; notice: QueuedNotice }> = {
  name: 'mail notice',
  waitsOn: 'mail',
  data: z.object({ userId: z.string(), notice: queuedNotice }),
};
const pushJob: JobKind<{ sessionId: string; notice: QueuedNotice }> = {
  name: 'push notice',
  waitsOn: 'push',
  data: z.object({ sessionId: z.string(), notice: queuedNotice }),
};

/** Each person of some audiences, with what they have turned off and the sessions of their phones. */
// oxlint-disable-next-line typescript/explicit-function-return-type -- Drizzle derives the row type.
function selectRecipients({ db }: Context, ids: string[]) {
  const topicsWithout = (channel: Column): SQL<Topic[]> =>
    sql`array${db
      .select({ topic: notificationPreferences.topic })
      .from(notificationPreferences)
      .where(and(eq(notificationPreferences.userId, users.id), not(channel)))}`;
  const phones = db
    .select({ id: sessions.id })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(eq(sessions.userId, users.id));
  return db
    .select({
      userId: users.id,
      facilityId: users.facilityId,
      unmailed: topicsWithout(notificationPreferences.byEmail),
      unpushed: topicsWithout(notificationPreferences.byPush),
      phones: sql<string[]>`array${phones}::text[]`,
    })
    .from(users)
    .where(
      and(or(inArray(users.id, ids), inArray(users.facilityId, ids)), isNull(users.deletedAt)),
    );
}

/** Makes one job for each recipient and channel, so that one's retry never repeats the others. */
export async function queueDeliveries(ctx: Context, notices: QueuedNotice[]): Promise<void> {
  const people = await selectRecipients(ctx, [...new Set(notices.map(({ to }) => idOf(to)))]);
  const audiences = new Map<string, typeof people>();
  for (const person of people) {
    for (const id of [person.userId, person.facilityId])
      if (id) audiences.set(id, [...(audiences.get(id) ?? []), person]);
  }
  const deliveries = notices.flatMap((notice) =>
    (audiences.get(idOf(notice.to)) ?? []).map((person) => ({ ...person, notice })),
  );
  const mails = deliveries.flatMap(({ userId, unmailed, notice }) =>
    unmailed.includes(notice.topic) ? [] : { userId, notice },
  );
  const pushes = deliveries.flatMap(({ phones, unpushed, notice }) =>
    unpushed.includes(notice.topic) ? [] : phones.map((sessionId) => ({ sessionId, notice })),
  );
  const isAlert = ({ notice }: { notice: QueuedNotice }): boolean => notice.topic === 'jobAlerts';
  await ctx.jobs.enqueue(mailJob, ...mails.filter((mail) => !isAlert(mail)));
  await ctx.jobs.enqueue(pushJob, ...pushes.filter((push) => !isAlert(push)));
  await ctx.jobs.enqueue({ ...mailJob, waitsOn: 'alert-mail' }, ...mails.filter(isAlert));
  await ctx.jobs.enqueue({ ...pushJob, waitsOn: 'alert-push' }, ...pushes.filter(isAlert));
}

export const mailNotice = onJob(mailJob, async (ctx, { userId, notice }) => {
  const recipient = (await usersIn(ctx, notice.to)).find(({ id }) => id === userId);
  if (!recipient) return;
  const { publicUrl } = ctx.settings;
  const optOut =
    notice.topic === 'account'
      ? []
      : [`Choose what reaches you: ${publicUrl}${addressOf('Notifications')}`];
  const unsubscribeUrl = notice.topic === 'jobAlerts' ? unsubscribeUrlOf(ctx, userId) : undefined;
  if (unsubscribeUrl) optOut.push(`Unsubscribe from job alerts: ${unsubscribeUrl}`);
  const items = notice.items?.map(({ label, address }) => `${label}\n${publicUrl}${address}`) ?? [];
  await ctx.sendMail({
    to: recipient.email,
    subject: notice.title,
    text: [notice.body, publicUrl + notice.address, ...items, ...optOut].join('\n\n'),
    unsubscribeUrl,
  });
});

export const pushNotice = onJob(
  pushJob,
  async (ctx, { sessionId, notice: { title, body, address } }) => {
    const thisPhone = eq(pushTokens.sessionId, sessionId);
    const [phone] = await ctx.db.select().from(pushTokens).where(thisPhone);
    if (!phone) return;
    const { token } = phone;
    const result = await recordingFault(ctx, ctx.push.send({ token, title, body, address }));
    if (result === 'dead token') await ctx.db.delete(pushTokens).where(thisPhone);
    else
      await ctx.db
        .insert(pushTickets)
        .values({ id: result.ticketId, token, sentAt: ctx.clock.now() });
  },
);
