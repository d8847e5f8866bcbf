import { KEEP_UNNAMED_FILES_MS, type MediaItem, mediaKey, type PulledMedia, type User } from '@field-service/domain';
import { chunksOf } from '../database/chunks.ts';
import { prepared } from '../database/prepared.ts';
import type { Db, MediaRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { Refusal } from '../refusal.ts';
import { requireQuota } from './quota.ts';

const selectMedia = prepared((db, ids: string[]) => db.selectFrom('media_items').selectAll().where('id', 'in', ids));
const insertNewMedia = prepared((db, rows: MediaRow[]) =>
  db
    .insertInto('media_items')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doNothing()),
);

export async function findMedia(db: Db, ids: readonly string[]): Promise<MediaRow[]> {
  const rows: MediaRow[] = [];
  for (const chunk of chunksOf(ids)) rows.push(...(await selectMedia(db, chunk)).rows);
  return rows;
}

export const toPulledMedia = ({ storedAt, declaredAt, lookAgainAt, clearing, ...item }: MediaRow): PulledMedia => item;

/**
 * Notes files of one job, material submission or conversation that their owner will upload, and returns their rows as they
 * stand. A declaration never changes, so a repeat must agree with it.
 */
export async function declareMedia(tx: Tx, owner: User, items: readonly MediaItem[]): Promise<MediaRow[]> {
  const unsent = { storedAt: null, declaredAt: tx.now, lookAgainAt: tx.now + KEEP_UNNAMED_FILES_MS, clearing: null };
  const declared = new Map(
    items.map((item): [string, MediaRow] => [
      item.id,
      { ownerId: owner.id, remoteKey: mediaKey(item), ...unsent, ...item },
    ]),
  );
  const rows = [...declared.values()];
  let added = 0;
  for (const chunk of chunksOf(rows, 100)) added += Number((await insertNewMedia(tx.db, chunk)).numAffectedRows);
  if (added > 0) await requireQuota(tx, rows[0] as MediaRow);
  if (added === rows.length) return rows;
  const standing = await findMedia(tx.db, [...declared.keys()]);
  for (const known of standing) {
    const item = declared.get(known.id);
    if (known.ownerId !== owner.id || known.sha256 !== item?.sha256 || known.remoteKey !== item.remoteKey)
      throw new Refusal(409, 'media_changed', `File ${known.id} was already declared differently.`);
  }
  return standing;
}

/** What the audit chain holds of a file. */
export type AuditedFile = Pick<MediaRow, 'id' | 'remoteKey' | 'sha256' | 'capturedAt' | 'lat' | 'lng'>;

export const toAuditedFile = ({ id, remoteKey, sha256, capturedAt, lat, lng }: MediaRow): AuditedFile => ({
  id,
  remoteKey,
  sha256,
  capturedAt,
  lat,
  lng,
});
