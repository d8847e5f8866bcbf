import type { UploadProgress, User } from '@field-service/domain';
import { prepared } from '../database/prepared.ts';
import type { Db, MediaRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { onJobFileStored } from '../jobs/submission.ts';
import { onMaterialsPhotoStored } from '../materials/material-push.ts';
import { onClipStored } from '../messages/posting.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { findContentFault } from './file-kinds.ts';
import { findMedia } from './media-rows.ts';
import { readChecked } from './stored-files.ts';
import { predatesChecks } from './upgrade-grace.ts';

const sumParts = prepared((db, mediaIds: string[]) =>
  db
    .selectFrom('upload_parts')
    .select(({ fn }) => ['mediaId', fn.sum<number>('length').as('received')])
    .where('mediaId', 'in', mediaIds)
    .groupBy('mediaId'),
);
const dropParts = prepared((db, mediaId: string) => db.deleteFrom('upload_parts').where('mediaId', '=', mediaId));
const setStored = prepared((db, { id, storedAt }: Pick<MediaRow, 'id' | 'storedAt'>) =>
  db
    .updateTable('media_items')
    .set(({ fn, val }) => ({ storedAt: fn.coalesce('storedAt', val(storedAt)), clearing: null }))
    .where('id', '=', id)
    .where((row) => row('clearing', 'is', null).or('clearing', '=', 'set_aside')),
);

const wasCleared = (): Refusal =>
  new Refusal(409, 'not_declared', 'Nothing named this file for 90 days, so it was cleared. Declare it again.');

export async function getReceivedBytes(db: Db, mediaIds: string[]): Promise<Map<string, number>> {
  if (mediaIds.length === 0) return new Map();
  const { rows } = await sumParts(db, mediaIds);
  return new Map(rows.map(({ mediaId, received }) => [mediaId, received]));
}

/** A part that does not continue what is held is dropped; the reply says where to go on from. */
async function keepPart(tx: Tx, item: MediaRow, offset: number, bytes: Uint8Array): Promise<UploadProgress> {
  const row = await tx.db.selectFrom('media_items').select('storedAt').where('id', '=', item.id).executeTakeFirst();
  if (!row) throw wasCleared();
  if (row.storedAt !== null) return { offset: item.sizeBytes, stored: true };
  const received = (await getReceivedBytes(tx.db, [item.id])).get(item.id) ?? 0;
  if (offset !== received || bytes.length === 0) return { offset: received, stored: false };
  await tx.db
    .insertInto('upload_parts')
    .values({ mediaId: item.id, offset, length: bytes.length, bytes, receivedAt: tx.now })
    .execute();
  return { offset: offset + bytes.length, stored: false };
}

/** Records that these files' bytes are in the store, and lets their work go on. */
export async function markStored(tx: Tx, items: MediaRow[]): Promise<void> {
  for (const item of items) {
    const { numAffectedRows } = await setStored(tx.db, { id: item.id, storedAt: tx.now });
    if (!numAffectedRows) throw wasCleared();
    await dropParts(tx.db, item.id);
    if (item.submissionId) await onMaterialsPhotoStored(tx, item.submissionId);
    if (item.conversationId) await onClipStored(tx, item.conversationId);
  }
  for (const jobId of new Set(items.flatMap((item) => item.jobId ?? []))) await onJobFileStored(tx, jobId);
}

type Upload = { item: MediaRow; bytes: Buffer };

async function findFault(services: Services, { item, bytes }: Upload): Promise<Refusal | null> {
  const [digest, contentFault] = await Promise.all([
    // This kind of digest is made off the main thread.
    crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>),
    findContentFault(bytes, item.mime),
  ]);
  if (Buffer.from(digest).toString('hex') === item.sha256)
    return contentFault?.code === 'wrong_content' && (await predatesChecks(services, item)) ? null : contentFault;
  return new Refusal(
    422,
    'hash_mismatch',
    'The file that arrived differs from the one that was declared. Send it again from the start.',
  );
}

/** Stores whole files, if each is the one that was declared, and of its declared kind. */
async function storeFiles(services: Services, uploads: Upload[]): Promise<void> {
  const { write, files } = services;
  const faults = await Promise.all(uploads.map((upload) => findFault(services, upload)));
  for (const [index, { item }] of uploads.entries()) {
    if (!faults[index]) continue;
    await write((tx) => dropParts(tx.db, item.id));
    throw faults[index];
  }
  await Promise.all(uploads.map(({ item, bytes }) => files.put(item.remoteKey, bytes)));
  await write((tx) =>
    markStored(
      tx,
      uploads.map(({ item }) => item),
    ),
  );
}

/** A restore forgets the files that came after its backup, but leaves their bytes in the store. */
export async function recoverFromStore({ db, files, write }: Services, user: User, ids: string[]): Promise<void> {
  for (const item of await findMedia(db, ids)) {
    if (item.ownerId !== user.id || item.storedAt !== null || item.clearing) continue;
    if (typeof (await readChecked(files, item)) !== 'string') await write((tx) => markStored(tx, [item]));
  }
}

/** Takes several of a user's files, one after another in one body. */
export async function receiveTogether(services: Services, user: User, ids: string[], body: Buffer): Promise<void> {
  const declared = await findMedia(services.db, ids);
  let end = 0;
  const uploads = ids.map((id) => {
    const item = declared.find((row) => row.id === id && row.ownerId === user.id);
    if (!item) throw new Refusal(404, 'not_found', 'You have not declared all of these files.');
    end += item.sizeBytes;
    return { item, bytes: body.subarray(end - item.sizeBytes, end) };
  });
  if (end !== body.length) throw new Refusal(400, 'invalid', `These files were declared as ${end} bytes in all.`);
  await storeFiles(
    services,
    uploads.filter(({ item }) => item.storedAt === null),
  );
}

export async function receiveUpload(
  services: Services,
  item: MediaRow,
  offset: number,
  bytes: Buffer,
): Promise<UploadProgress> {
  const { db, write } = services;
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
  await storeFiles(services, [{ item, bytes: whole }]);
  return done;
}
