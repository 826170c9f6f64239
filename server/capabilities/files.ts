import { tmpdir } from 'node:os';
import multipart from '@fastify/multipart';
import contentDisposition from 'content-disposition';
import { fileKinds, fileRoutes } from '@/types/files';
import { accountDeleted } from '../accounts/events';
import { freeBytesAt } from '../files/diskStorage';
import { deleteBytes, eraseUnusedUploads, eraseUploadsOf } from '../files/eraseFiles';
import { auditDownload } from '../files/files';
import { multipartLimits, receiveUpload } from '../files/receiveUpload';
import { removeAbandonedUploads } from '../files/spoolFolders';
import { handle, type Capability } from '../platform/capability';
import { onEvent } from '../platform/events';
import { readableFile, type FileAccess } from '../views/readableFile';

/** Takes the other capabilities, since each says who may read the files that its records hold. */
export function files(capabilities: Capability[]): Capability {
  const access: FileAccess = Object.assign({}, ...capabilities.map(({ fileAccess }) => fileAccess));
  return {
    async mount(app) {
      await app.register(multipart, { limits: multipartLimits });
    },
    routes: [
      handle(fileRoutes.upload, (ctx, { actor, request }) => receiveUpload(ctx, actor, request), {
        unmanaged: true,
      }),
      handle(fileRoutes.describe, (ctx, { actor, params }) =>
        readableFile(ctx, actor, params.fileRef, access),
      ),
      handle(fileRoutes.download, async (ctx, { actor, params, reply }) => {
        const file = await readableFile(ctx, actor, params.fileRef, access);
        await auditDownload(ctx, actor, file.fileRef);
        const content = await ctx.storage.get(file.fileRef);
        reply.headers({
          'content-type': fileKinds[file.kind].mimeType,
          'content-length': file.sizeBytes,
          'content-disposition': contentDisposition(file.name),
          'content-security-policy': "sandbox; default-src 'none'",
        });
        return content;
      }),
    ],
    jobs: [deleteBytes],
    sweeps: [eraseUnusedUploads, removeAbandonedUploads],
    readings: [
      {
        name: 'marketplace_disk_free_bytes',
        help: 'Room left for stored files, and for uploads under way',
        label: 'disk',
        async read(ctx) {
          const stored = await ctx.storage.freeBytes();
          return {
            temporary: await freeBytesAt(tmpdir()),
            ...(stored !== null && { files: stored }),
          };
        },
      },
    ],
    reactions: [
      onEvent(accountDeleted, async (ctx, { userId, facilityId, wasLastMember }) => {
        await eraseUploadsOf(ctx, userId);
        if (facilityId && wasLastMember) await eraseUploadsOf(ctx, facilityId);
      }),
    ],
  };
}
