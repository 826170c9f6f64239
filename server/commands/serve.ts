import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { Command } from 'commander';
import { diskStorage } from '../files/diskStorage';
import { smtpMail } from '../notifications/smtp';
import { systemClock } from '../platform/clock';
import { claimSecretKey } from '../platform/installation';
import { createLog } from '../platform/log';
import { StartupError } from '../platform/problems';
import type { Storage } from '../platform/storage';
import { openContext, startService } from '../service';
import {
  readEnvironment,
  serveEnvironment,
  settingsFrom,
  type ServeEnvironment,
} from './environment';
import { openRealDatabase } from './realContext';
import { stopOnSignal } from './stopOnSignal';

async function storageFrom(env: ServeEnvironment): Promise<Storage> {
  if (env.FILES_DIR) return diskStorage(env.FILES_DIR);
  const { s3Storage } = await import('../files/s3Storage');
  return s3Storage({
    bucket: env.S3_BUCKET,
    region: env.S3_REGION,
    endpoint: env.S3_ENDPOINT,
    accessKeyId: env.S3_ACCESS_KEY_ID,
    secretAccessKey: env.S3_SECRET_ACCESS_KEY,
  });
}

async function checkStorage(storage: Storage, setting: string): Promise<void> {
  const key = `check-${randomUUID()}`;
  try {
    await storage.put(key, Readable.from([Buffer.from(key)]));
    await text(await storage.get(key));
    await storage.delete(key);
  } catch (error) {
    throw new StartupError(`${setting} cannot be written, read and deleted: ${String(error)}`);
  }
}

export const serveCommand = new Command('serve')
  .description('run the real service, set up by environment variables')
  .action(async () => {
    const env = readEnvironment(serveEnvironment);
    const log = createLog(env.LOG_LEVEL);
    const storage = await storageFrom(env);
    const database = await openRealDatabase(env.DATABASE_URL, log);
    await claimSecretKey(database.current, env.SECRET_KEY);
    await checkStorage(storage, env.FILES_DIR ? 'FILES_DIR' : 'S3_BUCKET');

    const { expoPush } = await import('../notifications/expoPush');
    const ctx = await openContext({
      database,
      storage,
      log,
      clock: systemClock,
      sendMail: smtpMail(env.SMTP_URL, env.MAIL_FROM, log),
      push: expoPush(env.EXPO_ACCESS_TOKEN),
      settings: settingsFrom(env),
    });
    const service = await startService(ctx, { host: env.HOST, port: env.PORT });
    stopOnSignal(service.stop);
    console.log(`The service is at http://${env.HOST}:${service.port}`);
  });
