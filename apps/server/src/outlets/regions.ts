import { randomUUID } from 'node:crypto';
import type { Region } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import type { Tx } from '../database/writer.ts';

/** The region of this name, in any case; made if there is none. */
export async function ensureRegion(tx: Tx, actorId: string | null, name: string): Promise<Region> {
  const regions = await tx.db.selectFrom('regions').select(['id', 'name']).execute();
  const known = regions.find((region) => region.name.toLowerCase() === name.toLowerCase());
  if (known) return known;
  const region = { id: randomUUID(), name };
  await tx.db
    .insertInto('regions')
    .values({ ...region, seq: tx.nextSeq() })
    .execute();
  await audit(tx, [{ actorId, action: 'region.created', targetId: region.id, detail: { name } }]);
  return region;
}
