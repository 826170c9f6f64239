import { asChosenDays, slotsFreeFor } from '@/helpers/rules/openDays';
import { applicationProblem } from '@/helpers/rules/slotProblems';
import { formatSlots } from '@/helpers/wording/days';
import type { NewApplication } from '@/types/applications';
import { readRadiologist } from '../accounts/radiologists';
import { readHires } from '../agreements/hires';
import { createApplication, type ApplicationRow } from '../applications/applications';
import { announceStep } from '../applications/steps';
import { openConversation } from '../chat/openConversation';
import type { Radiologist } from '../platform/actor';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';
import { absent, changedMeanwhile, refused } from '../platform/problems';
import { lockTerms, requireOpen } from '../postings/postingLife';
import { lockPostingToApply } from '../postings/readPosting';
import { holdsVerifiedPacket } from '../verification/packets';
import { requireFreeDays } from './requireFreeDays';

export async function apply(
  ctx: Context,
  radiologist: Radiologist,
  postingId: string,
  input: NewApplication,
): Promise<ApplicationRow> {
  const posting = await lockPostingToApply(ctx, postingId);
  if (posting.publishedAt === null) throw absent('posting');
  if (!(await holdsVerifiedPacket(ctx, radiologist.userId)))
    throw refused('Finish verification before you apply.');
  requireOpen(ctx, posting);
  if (input.termsVersion !== posting.termsVersion) {
    throw changedMeanwhile(
      "This job's terms changed while you were reading. Check the new terms, then apply again.",
    );
  }

  const today = todayIn(ctx.clock, posting.timeZone);
  const ownHires = await readHires(ctx, posting.id, radiologist.userId);
  requireFreeDays(applicationProblem(posting, input, ownHires, today));
  const free = slotsFreeFor(posting, ownHires, today);
  const slots = input.days ?? input.weekdays?.map(String) ?? free;
  const application = await createApplication(ctx, posting, radiologist.userId, {
    ...asChosenDays(posting, slots),
    note: input.note,
  });
  await lockTerms(ctx, posting);
  await openConversation(ctx, application);
  await announceStep(ctx, application.id, 'applied', radiologist.userId);
  const { fullName } = await readRadiologist(ctx, radiologist.userId);
  await notify(ctx, {
    to: { facilityId: posting.facilityId },
    topic: 'applicants',
    title: `New applicant for ${posting.title}`,
    body: `${fullName} applied${slots.length < free.length ? ` for ${formatSlots(posting, slots, today)}` : ''} with a verified packet.`,
    opens: ['Applicants', { id: posting.id }],
  });
  return application;
}
