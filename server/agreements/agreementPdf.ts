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
import { agreements } from './tables';

export const agreementPdfJob: JobKind<{ agreementId: string }> = {
  name: 'agreement pdf',
  isUrgent: true,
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

/** The row stays locked while the file is stored, so that repeated runs leave one PDF. */
export const storeAgreementPdf = onJob(agreementPdfJob, (ctx, { agreementId: id }) =>
  ctx.transaction(async () => {
    const agreement = only(
      await ctx.db.select().from(agreements).where(eq(agreements.id, id)).for('no key update'),
    );
    if (agreement.pdfRef !== null) return;
    const { fileRef } = await storeFile(ctx, {
      name: 'Signed agreement.pdf',
      content: await renderAgreement(agreement),
      holder: { kind: 'agreement', id },
    });
    await updateAgreement(ctx, id, { pdfRef: fileRef });
    const bothSides = sides.map((side) => audienceOf(agreement, side));
    await refreshScreens(ctx, ['agreements'], bothSides);
  }),
);

export async function isSideOf(ctx: Context, actor: Actor, agreementId: string): Promise<boolean> {
  if (actor.role !== 'facility' && actor.role !== 'radiologist') return false;
  const isTheirs = and(eq(agreements.id, agreementId), involves(agreements, actor));
  return (await ctx.db.$count(agreements, isTheirs)) > 0;
}
