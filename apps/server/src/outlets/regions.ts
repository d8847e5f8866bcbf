import { type ListedRegion, plainName, type Region } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import { lastingId } from '../database/lasting-id.ts';
import type { Db } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { Refusal } from '../refusal.ts';

async function findRegionNamed(db: Db, name: string): Promise<Region | undefined> {
  const regions = await db.selectFrom('regions').select(['id', 'name']).execute();
  return regions.find((region) => plainName(region.name) === plainName(name));
}

/** The region of this name, in any case; made if there is none. */
export async function ensureRegion(tx: Tx, actorId: string | null, name: string): Promise<Region> {
  const known = await findRegionNamed(tx.db, name);
  if (known) return known;
  const region = { id: await lastingId(tx.db, 'regions', name), name };
  await tx.db
    .insertInto('regions')
    .values({ ...region, seq: tx.nextSeq() })
    .execute();
  await audit(tx, [{ actorId, action: 'region.created', targetId: region.id, detail: { name } }]);
  return region;
}

export async function requireRegions(db: Db, ids: readonly string[]): Promise<void> {
  const known = new Set((await db.selectFrom('regions').select('id').execute()).map(({ id }) => id));
  if (!ids.every((id) => known.has(id))) throw new Refusal(404, 'unknown_region', 'There is no such region.');
}

export async function renameRegion(tx: Tx, actorId: string | null, { id, name }: Region): Promise<void> {
  await requireRegions(tx.db, [id]);
  const holder = await findRegionNamed(tx.db, name);
  if (holder && holder.id !== id) throw new Refusal(409, 'name_taken', `There is already a region ${holder.name}.`);
  await tx.db.updateTable('regions').set({ name, seq: tx.nextSeq() }).where('id', '=', id).execute();
  await audit(tx, [{ actorId, action: 'region.renamed', targetId: id, detail: { name } }]);
}

export function getRegionList(db: Db): Promise<ListedRegion[]> {
  return db
    .selectFrom('regions')
    .leftJoin('outlets', 'outlets.regionId', 'regions.id')
    .select(({ fn }) => ['regions.id', 'regions.name', fn.count<number>('outlets.regionId').as('outlets')])
    .groupBy(['regions.id', 'regions.name'])
    .orderBy('regions.name')
    .execute();
}

export async function getRegionNames(db: Db): Promise<(id: string) => string> {
  const names = new Map(
    (await db.selectFrom('regions').select(['id', 'name']).execute()).map(({ id, name }) => [id, name]),
  );
  return (id) => names.get(id) ?? id;
}
