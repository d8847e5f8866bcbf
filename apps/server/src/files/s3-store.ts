import { hash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { DeleteObjectCommand, GetObjectCommand, NoSuchKey, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { SECOND } from '@field-service/domain';
import type { Settings } from '../settings.ts';
import type { FileStore } from './file-store.ts';

/** A download holds its socket for as long as the phone takes, so the SDK's limit of 50 would shut uploads out. */
const AGENT = { maxSockets: Number.POSITIVE_INFINITY };

export function openS3Store(settings: Settings & { S3_BUCKET: string }): FileStore {
  const { S3_ENDPOINT: endpoint, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  const client = new S3Client({
    endpoint,
    region: settings.S3_REGION,
    // Stores other than Amazon's seldom have a host name for each bucket, and not all take its newer checksums.
    forcePathStyle: endpoint !== undefined,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    credentials: { accessKeyId, secretAccessKey },
    requestHandler: { connectionTimeout: 5 * SECOND, socketTimeout: 60 * SECOND, httpAgent: AGENT, httpsAgent: AGENT },
  });
  const object = (key: string) => ({ Bucket: settings.S3_BUCKET, Key: settings.S3_PREFIX + key });
  return {
    async put(key, bytes) {
      await client.send(
        new PutObjectCommand({ ...object(key), Body: bytes, ContentMD5: hash('md5', bytes, 'base64') }),
      );
    },
    async read(key, range) {
      try {
        const { Body } = await client.send(
          new GetObjectCommand({ ...object(key), Range: range && `bytes=${range.start}-${range.end}` }),
        );
        return Body as Readable;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    remove: async (key) => void (await client.send(new DeleteObjectCommand(object(key)))),
  };
}
