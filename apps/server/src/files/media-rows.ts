import { type MediaItem, mediaKey, type PulledMedia, type User } from '@field-service/domain';
import { chunksOf } from '../database/chunks.ts';
import { inserterOf, prepared } from '../database/prepared.ts';
import type { Db, MediaRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { Refusal } from '../refusal.ts';

const selectMedia = prepared((db, ids: string[]) => db.selectFrom('media_items').selectAll().where('id', 'in', ids));
const insertMedia = inserterOf('media_items');

export async function findMedia(db: Db, ids: readonly string[]): Promise<MediaRow[]> {
  const rows: MediaRow[] = [];
  for (const chunk of chunksOf(ids)) rows.push(...(await selectMedia(db, chunk)).rows);
  return rows;
}

export const toPulledMedia = ({ storedAt, ...item }: MediaRow): PulledMedia => item;

/** Notes files that their owner will upload. A declaration never changes, so a repeat must agree with it. */
export async function declareMedia(tx: Tx, owner: User, items: readonly MediaItem[]): Promise<void> {
  const fresh = new Map(
    items.map((item): [string, MediaRow] => [
      item.id,
      { ownerId: owner.id, remoteKey: mediaKey(item), storedAt: null, ...item },
    ]),
  );
  for (const known of await findMedia(tx.db, [...fresh.keys()])) {
    const item = fresh.get(known.id);
    if (known.ownerId !== owner.id || known.sha256 !== item?.sha256 || known.remoteKey !== item.remoteKey) {
      throw new Refusal(409, 'media_changed', `File ${known.id} was already declared differently.`);
    }
    fresh.delete(known.id);
  }
  await insertMedia(tx.db, [...fresh.values()]);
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
