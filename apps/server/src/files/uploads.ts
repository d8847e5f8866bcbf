// A file may come in parts, so that a weak link loses little when it is cut. Parts wait in the database,
// where every server process finds them; a file sent in one piece never goes there.
import { hash } from 'node:crypto';
import type { UploadProgress } from '@field-service/domain';
import { prepared } from '../database/prepared.ts';
import type { Db, MediaRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { onJobFileStored } from '../jobs/submission.ts';
import { onMaterialsPhotoStored } from '../materials/material-push.ts';
import { onClipStored } from '../messages/posting.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';

const sumParts = prepared((db, mediaIds: string[]) =>
  db
    .selectFrom('upload_parts')
    .select(({ fn }) => ['mediaId', fn.sum<number>('length').as('received')])
    .where('mediaId', 'in', mediaIds)
    .groupBy('mediaId'),
);
const dropParts = prepared((db, mediaId: string) => db.deleteFrom('upload_parts').where('mediaId', '=', mediaId));
const setStored = prepared((db, { id, storedAt }: Pick<MediaRow, 'id' | 'storedAt'>) =>
  db.updateTable('media_items').set({ storedAt }).where('id', '=', id).where('storedAt', 'is', null),
);

export async function getReceivedBytes(db: Db, mediaIds: string[]): Promise<Map<string, number>> {
  if (mediaIds.length === 0) return new Map();
  const { rows } = await sumParts(db, mediaIds);
  return new Map(rows.map(({ mediaId, received }) => [mediaId, received]));
}

/** A part that does not continue what is held is dropped; the reply says where to go on from. */
async function keepPart(tx: Tx, item: MediaRow, offset: number, bytes: Uint8Array): Promise<UploadProgress> {
  const { storedAt } = await tx.db
    .selectFrom('media_items')
    .select('storedAt')
    .where('id', '=', item.id)
    .executeTakeFirstOrThrow();
  if (storedAt !== null) return { offset: item.sizeBytes, stored: true };
  const received = (await getReceivedBytes(tx.db, [item.id])).get(item.id) ?? 0;
  if (offset !== received || bytes.length === 0) return { offset: received, stored: false };
  await tx.db
    .insertInto('upload_parts')
    .values({ mediaId: item.id, offset, length: bytes.length, bytes, receivedAt: tx.now })
    .execute();
  return { offset: offset + bytes.length, stored: false };
}

async function markStored(tx: Tx, item: MediaRow): Promise<void> {
  await setStored(tx.db, { id: item.id, storedAt: tx.now });
  await dropParts(tx.db, item.id);
  if (item.jobId) await onJobFileStored(tx, item.jobId);
  if (item.submissionId) await onMaterialsPhotoStored(tx, item.submissionId);
  if (item.conversationId) await onClipStored(tx, item.conversationId);
}

export async function receiveUpload(
  { db, write, files }: Services,
  item: MediaRow,
  offset: number,
  bytes: Uint8Array,
): Promise<UploadProgress> {
  const done = { offset: item.sizeBytes, stored: true };
  if (item.storedAt !== null) return done;
  const end = offset + bytes.length;
  if (end > item.sizeBytes) throw new Refusal(413, 'too_large', `This file was declared as ${item.sizeBytes} bytes.`);
  if (end < item.sizeBytes) return write((tx) => keepPart(tx, item, offset, bytes));

  const parts =
    offset === 0
      ? []
      : await db.selectFrom('upload_parts').select('bytes').where('mediaId', '=', item.id).orderBy('offset').execute();
  const received = parts.reduce((sum, part) => sum + part.bytes.length, 0);
  if (received !== offset) return { offset: received, stored: false };
  const whole = offset === 0 ? bytes : Buffer.concat([...parts.map((part) => part.bytes), bytes]);
  if (hash('sha256', whole) !== item.sha256) {
    await write((tx) => dropParts(tx.db, item.id));
    throw new Refusal(
      422,
      'hash_mismatch',
      'The file that arrived differs from the one that was declared. Send it again from the start.',
    );
  }
  await files.put(item.remoteKey, whole);
  await write((tx) => markStored(tx, item));
  return done;
}
