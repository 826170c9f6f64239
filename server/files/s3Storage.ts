import type { Readable } from 'node:stream';
import { DeleteObjectCommand, GetObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import type { Storage } from '../platform/storage';

export interface S3Settings {
  bucket: string;
  region: string;
  /** For an S3 service other than Amazon's. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function s3Storage({ bucket, region, endpoint, ...credentials }: S3Settings): Storage {
  const client = new S3Client({
    region,
    endpoint,
    credentials,
    forcePathStyle: endpoint !== undefined,
    // By default the SDK adds checksums that only Amazon's own service is sure to take.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 60_000,
      httpsAgent: { maxSockets: 500 },
      httpAgent: { maxSockets: 500 },
    },
  });
  return {
    async put(key, content) {
      await new Upload({
        client,
        queueSize: 1,
        params: { Bucket: bucket, Key: key, Body: content },
      }).done();
    },
    async get(key) {
      return (await client.send(new GetObjectCommand({ Bucket: bucket, Key: key })))
        .Body as Readable;
    },
    async delete(key) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
    },
    freeBytes: async () => null,
  };
}
