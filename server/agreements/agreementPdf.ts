import { and, eq } from 'drizzle-orm';
import type { Instant } from '@/types/fields';
import { sides, type Side } from '@/types/vocabulary';
import { storeFile } from '../files/files';
import type { Block } from '../files/pdf/blocks';
import { renderPdf } from '../files/pdf/renderPdf';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { onJob, type JobKind } from '../platform/jobs';
import { refreshScreens } from '../platform/notify';
import { involves } from '../platform/ownership';
import { audienceOf, updateAgreement, type AgreementRow } from './agreements';
import { agreements, lacksPdf } from './tables';

export const agreementPdfJob: JobKind<{ agreementId: string }> = {
  name: 'agreement pdf',
  waitsOn: 'storage',
  isUrgent: true,
  subjectOf: ({ agreementId }) => agreementId,
};

const roleNames: Record<Side, string> = { facility: 'Facility', radiologist: 'Radiologist' };

function inUtc(moment: Instant): string {
  return `${moment.slice(0, 10)} ${moment.slice(11, 19)} UTC`;
}

function signatureBlock(agreement: AgreementRow, side: Side): Block {
  const signerId = side === 'facility' ? agreement.facilitySignerId : agreement.radiologistId;
  return {
    title: `Signature of the ${roleNames[side]}`,
    facts: [
      ['Signed by', agreement[`${side}Signature`] ?? ''],
      [roleNames[side], agreement[`${side}Name`]],
      ['Time', inUtc(agreement[`${side}SignedAt`] ?? '')],
      ["Signer's account", signerId ?? ''],
      ['Confirmed', agreement.consent],
    ],
  };
}

function renderAgreement(agreement: AgreementRow): Promise<Buffer> {
  return renderPdf({
    title: 'Placement agreement',
    subtitle: agreement.title,
    createdAt: agreement.createdAt,
    blocks: [
      ...agreement.clauses.flatMap(({ heading, text }) => [{ heading }, { text }]),
      ...sides.map((side) => signatureBlock(agreement, side)),
      { smallPrint: `SHA-256 of the numbered clauses that both signed: ${agreement.termsHash}` },
    ],
  });
}

export const storeAgreementPdf = onJob(agreementPdfJob, async (ctx, { agreementId: id }) => {
  const isThis = eq(agreements.id, id);
  const agreement = only(await ctx.db.select().from(agreements).where(isThis));
  if (agreement.pdfRef !== null) return;
  const file = {
    name: 'Signed agreement.pdf',
    content: await renderAgreement(agreement),
    holder: { kind: 'agreement', id },
  };
  await storeFile(ctx, file, async (pdfRef) => {
    const locked = only(await ctx.db.select().from(agreements).where(isThis).for('no key update'));
    if (locked.pdfRef !== null) return false;
    await updateAgreement(ctx, id, { pdfRef });
    const bothSides = sides.map((side) => audienceOf(agreement, side));
    await refreshScreens(ctx, ['agreements'], bothSides);
    return true;
  });
});

export async function redoAgreementPdfs(ctx: Context): Promise<void> {
  const missing = await ctx.db
    .select({ agreementId: agreements.id })
    .from(agreements)
    .where(lacksPdf(agreements));
  await ctx.jobs.enqueue(agreementPdfJob, ...missing);
}

export async function isSideOf(ctx: Context, actor: Actor, agreementId: string): Promise<boolean> {
  if (actor.role !== 'facility' && actor.role !== 'radiologist') return false;
  const isTheirs = and(eq(agreements.id, agreementId), involves(agreements, actor));
  return (await ctx.db.$count(agreements, isTheirs)) > 0;
}
