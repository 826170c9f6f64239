import { and, eq, inArray, isNull, lte, not, or, sql } from 'drizzle-orm';
import { sides, type Side } from '@/types/vocabulary';
import { facilities, radiologists } from '../accounts/tables';
import { applications } from '../applications/tables';
import { before } from '../platform/clock';
import type { Context } from '../platform/context';
import { notify, type Notice } from '../platform/notify';
import { postings } from '../postings/tables';
import { isBlocked, isShownToFacility, withItsApplication } from './access';
import { conversations } from './tables';

/** Long enough for someone who has the thread open to read it, and so get no notice. */
const timeToRead = { seconds: 2 };
/** While a notice has not brought its reader, further messages wait this long and share one. */
const quietPeriod = { minutes: 15 };

const batchSize = 50;

/** Tells one side of some conversations that there is something new, never what it says. */
async function tellSome(ctx: Context, side: Side): Promise<number> {
  const now = ctx.clock.now();
  const toldAt = conversations[`${side}ToldAt`];
  const due = ctx.db
    .select({ id: conversations.id })
    .from(conversations)
    .where(
      and(
        eq(conversations.untoldSide, side),
        lte(conversations.lastMessageAt, before(now, timeToRead)),
        or(isNull(toldAt), lte(toldAt, before(now, quietPeriod))),
      ),
    )
    .limit(batchSize)
    .for('no key update', { skipLocked: true });
  const told = await ctx.db
    .update(conversations)
    .set({ untoldSide: null, [`${side}ToldAt`]: now })
    .where(sql`${conversations.id} = any(array(${due}))`)
    .returning({ id: conversations.id });
  if (told.length === 0) return 0;
  const ids = told.map(({ id }) => id);
  const rows = await ctx.db
    .select({
      id: conversations.id,
      facilityId: applications.facilityId,
      userId: applications.radiologistId,
      from: side === 'facility' ? radiologists.fullName : facilities.name,
      jobTitle: postings.title,
    })
    .from(conversations)
    .innerJoin(applications, withItsApplication)
    .innerJoin(postings, eq(postings.id, applications.postingId))
    .innerJoin(facilities, eq(facilities.id, applications.facilityId))
    .innerJoin(radiologists, eq(radiologists.userId, applications.radiologistId))
    .where(and(inArray(conversations.id, ids), isShownToFacility, not(isBlocked())));
  await notify(
    ctx,
    ...rows.map(({ id, facilityId, userId, from, jobTitle }): Notice => ({
      to: side === 'facility' ? { facilityId } : { userId },
      topic: 'messages',
      title: `New message from ${from}`,
      body: `Open your conversation about ${jobTitle} to read it.`,
      opens: ['Conversation', { id }],
    })),
  );
  return told.length;
}

export async function tellOfUnreadMessages(ctx: Context): Promise<void> {
  for (const side of sides) {
    let count = batchSize;
    while (count === batchSize) count = await ctx.transaction(() => tellSome(ctx, side));
  }
}

const noticeAfterMilliseconds = timeToRead.seconds * 1000 + 100;

/** Sends notices soon after messages come, in batches. The sweep makes up for a crash in between. */
export class NoticeTimer {
  private timer?: NodeJS.Timeout;
  /** Some came while the timer ran, and will be too new for this round. */
  private hasLaterMessages = false;
  private lastRun = Promise.resolve();

  constructor(private readonly ctx: Context) {}

  start(): void {
    this.hasLaterMessages = this.timer !== undefined;
    this.timer ??= setTimeout(() => {
      this.lastRun = tellOfUnreadMessages(this.ctx).catch((error: unknown) =>
        this.ctx.log.warn({ err: error }, 'Message notices wait for the next sweep'),
      );
      this.timer = undefined;
      if (this.hasLaterMessages) this.start();
    }, noticeAfterMilliseconds);
  }

  stop(): Promise<void> {
    clearTimeout(this.timer);
    return this.lastRun;
  }
}
