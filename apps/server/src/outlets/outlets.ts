import type { Outlet } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import { chunksOf } from '../database/chunks.ts';
import type { Tx } from '../database/writer.ts';

export async function createOutlets(tx: Tx, actorId: string | null, outlets: readonly Outlet[]): Promise<void> {
  for (const chunk of chunksOf(outlets)) {
    await tx.db
      .insertInto('outlets')
      .values(chunk.map((outlet) => ({ ...outlet, createdAt: tx.now, seq: tx.nextSeq() })))
      .execute();
  }
  await audit(
    tx,
    outlets.map(({ id, ...detail }) => ({ outletId: id, actorId, action: 'outlet.created', targetId: id, detail })),
  );
}
