import { createReadStream, createWriteStream } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';
import { maxFileBytes, tooLargeMessage, type FileInfo } from '@/types/files';
import type { Actor } from '../platform/actor';
import { audit } from '../platform/audit';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { DeliveryError, recordFault } from '../platform/deliveryFaults';
import { Problem } from '../platform/problems';
import { spend, type RateLimit } from '../platform/rateLimit';
import { isDiskFull } from '../platform/storageFaults';
import { badFile, examineUpload } from './examineUpload';
import { fileInfoColumns, ownerIdOf } from './files';
import { makeSpoolFolder } from './spoolFolders';
import { storedName } from './storedName';
import { files } from './tables';

export const multipartLimits = { fileSize: maxFileBytes, files: 1, fields: 10, fieldSize: 1024 };
const multipartOverhead = 64 * 1024;
const uploadsPerUser: RateLimit = { what: 'uploads', max: 120, minutes: 60 };
const howToSend = 'Send the file as multipart/form-data, in the field "file".';

const tooLarge = (): Problem =>
  new Problem(413, tooLargeMessage, [{ field: 'file', message: tooLargeMessage }]);

/** Streams the upload to a path, so that memory holds only a chunk. Gives its name. */
async function spool(request: FastifyRequest, path: string): Promise<string> {
  const refuseMalformed = (error: NodeJS.ErrnoException): never => {
    throw error.syscall ? error : badFile(howToSend);
  };
  const part = await request.file().catch(refuseMalformed);
  if (part?.fieldname !== 'file') throw badFile(howToSend);
  const limit = new AbortController();
  part.file.once('limit', () => limit.abort());
  await pipeline(part.file, createWriteStream(path), { signal: limit.signal }).catch(
    (error: Error) => part.file.truncated || refuseMalformed(error),
  );
  if (part.file.truncated) throw tooLarge();
  return part.filename ?? '';
}

async function spoolAndStore(
  ctx: Context,
  actor: Actor,
  request: FastifyRequest,
): Promise<FileInfo> {
  const folder = await makeSpoolFolder();
  try {
    const givenName = await spool(request, join(folder, 'upload'));
    const { kind, path } = await examineUpload(join(folder, 'upload'));
    const facts = { name: storedName(givenName, kind), kind, sizeBytes: (await stat(path)).size };
    // The row comes first, so that the sweep for unused uploads finds whatever bytes get stored.
    const file = await ctx.transaction(async () => {
      const row = only(
        await ctx.db
          .insert(files)
          .values({ ...facts, ownerId: ownerIdOf(actor), unusedSince: ctx.clock.now() })
          .returning(fileInfoColumns),
      );
      await audit(ctx, { actorId: actor.userId, action: 'file uploaded', subjectId: row.fileRef });
      return row;
    });
    await ctx.storage.put(file.fileRef, createReadStream(path));
    return file;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

export async function receiveUpload(
  ctx: Context,
  actor: Actor,
  request: FastifyRequest,
): Promise<FileInfo> {
  if (Number(request.headers['content-length']) > maxFileBytes + multipartOverhead)
    throw tooLarge();
  await spend(ctx, uploadsPerUser, actor.userId);
  try {
    return await spoolAndStore(ctx, actor, request);
  } catch (error) {
    if (!isDiskFull(error)) throw error;
    const fault = new DeliveryError('storage', "A server's disk for temporary files is full.");
    await recordFault(ctx, fault);
    throw fault;
  }
}
