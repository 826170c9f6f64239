import { usersIn } from '../accounts/users';
import type { Capability } from '../platform/capability';
import { onJob, type JobKind } from '../platform/jobs';
import type { Mail } from '../platform/mail';
import { noticeJob } from '../platform/notify';

const mailJob: JobKind<Mail> = { name: 'mail' };

export const notifications: Capability = {
  jobs: [
    // One job for each recipient, so that a retry for one does not repeat the others' mail.
    onJob(noticeJob, async (ctx, { to, title, body, address }) => {
      const recipients = await usersIn(ctx, to);
      const text = `${body}\n\n${ctx.settings.publicUrl}${address}`;
      await ctx.jobs.enqueue(
        mailJob,
        ...recipients.map(({ email }) => ({ to: email, subject: title, text })),
      );
    }),
    onJob(mailJob, (ctx, mail) => ctx.sendMail(mail)),
  ],
};
