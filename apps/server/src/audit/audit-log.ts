import { hash } from 'node:crypto';
import { chunksOf } from '../database/chunks.ts';
import { inserterOf, prepared } from '../database/prepared.ts';
import type { AuditRow, Tables } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';

/** The chain of whatever belongs to no outlet. No outlet id can be spelled so. */
const SYSTEM_CHAIN = '.system';

export type AuditEntry = {
  outletId?: string;
  actorId: string | null;
  action: string;
  targetId: string;
  detail?: object;
};

export function hashEntry(previousHash: string, entry: Omit<AuditRow, 'hash'>): string {
  const header = JSON.stringify([
    previousHash,
    entry.chain,
    entry.position,
    entry.at,
    entry.actorId,
    entry.action,
    entry.targetId,
  ]);
  return hash('sha256', header + entry.detail);
}

const findHeads = prepared((db, chains: string[]) =>
  db.selectFrom('audit_chains').selectAll().where('chain', 'in', chains),
);
const storeHeads = prepared((db, heads: Tables['audit_chains'][]) =>
  db
    .insertInto('audit_chains')
    .values(heads)
    .onConflict((conflict) =>
      conflict
        .column('chain')
        .doUpdateSet(({ ref }) => ({ length: ref('excluded.length'), hash: ref('excluded.hash') })),
    ),
);
const insertEntries = inserterOf('audit_log');

/** Appends entries to their outlets' hash chains, in the transaction of the change that they record. */
export async function audit({ db, now }: Tx, entries: readonly AuditEntry[]): Promise<void> {
  for (const chunk of chunksOf(entries)) {
    const chains = [...new Set(chunk.map((entry) => entry.outletId ?? SYSTEM_CHAIN))];
    const { rows: stored } = await findHeads(db, chains);
    const heads = new Map(stored.map((head) => [head.chain, head]));
    const rows = chunk.map(({ outletId: chain = SYSTEM_CHAIN, actorId, action, targetId, detail = {} }): AuditRow => {
      const head = heads.get(chain);
      const entry = {
        chain,
        position: (head?.length ?? 0) + 1,
        at: now,
        actorId,
        action,
        targetId,
        detail: JSON.stringify(detail),
      };
      const entryHash = hashEntry(head?.hash ?? '', entry);
      heads.set(chain, { chain, length: entry.position, hash: entryHash });
      return { ...entry, hash: entryHash };
    });
    await insertEntries(db, rows);
    await storeHeads(db, [...heads.values()]);
  }
}
