import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  CreateBucketCommand,
  DeleteObjectCommand,
  ListObjectsV2Command,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { freePort } from '../../scripts/localPostgres';
import { provideFromConda } from '../../scripts/programs';
import { scratchFolder } from './demoTemplate';

const Bucket = 'files';
const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };

/** SeaweedFS on loopback, with one empty bucket. Gives the settings that point `serve` at it. */
export async function startS3() {
  const folder = scratchFolder();
  const identity = {
    name: 'test',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const ports: Record<string, number> = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const flag of [`${part}.port`, `${part}.port.grpc`]) ports[flag] = await freePort();
  }
  const weed = spawn(
    provideFromConda('weed', 'seaweedfs'),
    [
      'server',
      '-s3',
      `-dir=${folder}`,
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=30',
      '-s3.port.iceberg=0',
      `-s3.config=${join(folder, 's3.json')}`,
      ...Object.entries(ports).map(([flag, port]) => `-${flag}=${port}`),
    ],
    { cwd: folder, stdio: 'ignore' },
  );
  const closed = once(weed, 'close');
  const stop = async () => void (weed.kill('SIGKILL'), await closed);

  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const client = new S3Client({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  // It takes uploads only some seconds after it first answers.
  for (let attempt = 0; ; attempt++) {
    try {
      await client.send(new CreateBucketCommand({ Bucket })).catch(() => {});
      await client.send(new PutObjectCommand({ Bucket, Key: 'first', Body: 'first' }));
      await client.send(new DeleteObjectCommand({ Bucket, Key: 'first' }));
      break;
    } catch (error) {
      if (attempt === 120) throw (await stop(), error);
      await sleep(1000);
    }
  }
  return {
    settings: {
      S3_BUCKET: Bucket,
      S3_ENDPOINT: endpoint,
      S3_REGION: 'us-east-1',
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    keys: async () =>
      ((await client.send(new ListObjectsV2Command({ Bucket }))).Contents ?? []).map(
        ({ Key }) => Key,
      ),
    stop,
  };
}
