import type { Readable } from 'node:stream';
import { packetZipName } from '@/helpers/wording/packets';
import { readFacility } from '../accounts/facilities';
import { auditDownload } from '../files/files';
import { renderPdf } from '../files/pdf/renderPdf';
import { zipFiles } from '../files/zipFiles';
import type { FacilityMember } from '../platform/actor';
import { audit } from '../platform/audit';
import type { Context } from '../platform/context';
import type { RateLimit } from '../platform/rateLimit';
import { coverSheet, nameInZip } from '../verification/coverSheet';
import { readApplicantPacket } from './packetAccess';

export const packetZipLimit: RateLimit = { what: 'packet downloads', max: 120, minutes: 60 };

/** A cover sheet, and each document that the facility may download by itself. */
export async function zipApplicantPacket(
  ctx: Context,
  member: FacilityMember,
  applicationId: string,
): Promise<{ name: string; content: Readable }> {
  const packet = await readApplicantPacket(ctx, member, applicationId);
  const facility = await readFacility(ctx, member.facilityId);
  const cover = await renderPdf(coverSheet(packet, facility, ctx.clock.now()));
  const documents = packet.items.flatMap((item) =>
    item.file ? { ...item.file, name: nameInZip(item, item.file) } : [],
  );
  await ctx.transaction(async () => {
    await audit(ctx, {
      actorId: member.userId,
      action: 'packet downloaded',
      subjectId: applicationId,
    });
    for (const { fileRef } of documents) await auditDownload(ctx, member, fileRef);
  });
  return {
    name: packetZipName(packet.fullName),
    content: zipFiles(ctx, [{ name: '00 Cover sheet.pdf', content: cover }, ...documents]),
  };
}
