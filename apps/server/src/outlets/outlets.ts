import { hash } from 'node:crypto';
import { type Outlet, plainName } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import { chunksOf } from '../database/chunks.ts';
import type { Db, OutletRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';

export const makeOutletCode = (seed: string): string => `OUT-${hash('sha256', seed).slice(0, 12).toUpperCase()}`;

export function findOutlet(db: Db, id: string): Promise<OutletRow | undefined> {
  return db.selectFrom('outlets').selectAll().where('id', '=', id).executeTakeFirst();
}

export const toOutlet = ({ nameKey, accuracyM, visits, duplicateOf, createdAt, seq, ...outlet }: OutletRow): Outlet =>
  outlet;

export async function createOutlets(
  tx: Tx,
  actorId: string | null,
  outlets: readonly (Outlet & { duplicateOf?: string; accuracyM?: number | null })[],
): Promise<void> {
  for (const chunk of chunksOf(outlets)) {
    await tx.db
      .insertInto('outlets')
      .values(
        chunk.map((outlet) => ({
          ...outlet,
          nameKey: plainName(outlet.name),
          accuracyM: outlet.accuracyM ?? null,
          duplicateOf: outlet.duplicateOf ?? null,
          visits: '[]',
          createdAt: tx.now,
          seq: tx.nextSeq(),
        })),
      )
      .execute();
  }
  await audit(
    tx,
    outlets.map(({ id, ...detail }) => ({ outletId: id, actorId, action: 'outlet.created', targetId: id, detail })),
  );
}
