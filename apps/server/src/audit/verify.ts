import type { Db } from '../database/tables.ts';
import { listStoredFiles, readChecked } from '../files/stored-files.ts';
import { findOutlet } from '../outlets/outlets.ts';
import type { Services } from '../services.ts';
import { hashEntry } from './audit-log.ts';
import { compareWithRecords } from './covered-records.ts';

export type Verification = { entries: number; files: number; faults: string[] };

async function verifyChain(db: Db, chain: string, found: Verification): Promise<void> {
  const outlet = await findOutlet(db, chain);
  const name = outlet ? `Outlet ${outlet.code}` : `Chain ${chain}`;
  const head = await db.selectFrom('audit_chains').selectAll().where('chain', '=', chain).executeTakeFirst();
  let last = { position: 0, hash: '' };
  for (;;) {
    const entries = await db
      .selectFrom('audit_log')
      .selectAll()
      .where('chain', '=', chain)
      .where('position', '>', last.position)
      .orderBy('position')
      .limit(1000)
      .execute();
    if (entries.length === 0) break;
    for (const entry of entries) {
      if (entry.position !== last.position + 1)
        found.faults.push(`${name}: entries ${last.position + 1} to ${entry.position - 1} are missing.`);
      else if (hashEntry(last.hash, entry) !== entry.hash)
        found.faults.push(`${name}: entry ${entry.position} (${entry.action} ${entry.targetId}) has been changed.`);
      else found.faults.push(...(await Array.fromAsync(compareWithRecords(db, entry))));
      found.entries += 1;
      last = entry;
    }
  }
  if (!head) found.faults.push(`${name}: the head of its chain is missing.`);
  else if (head.length > last.position)
    found.faults.push(`${name}: entries ${last.position + 1} to ${head.length} are missing.`);
  else if (head.hash !== last.hash) found.faults.push(`${name}: its last entry is not the one that its head names.`);
}

/** Checks every audit chain, the records that the chains cover, and every stored file. */
export async function verifyRecords({
  db,
  dialect,
  files,
}: Pick<Services, 'db' | 'dialect' | 'files'>): Promise<Verification> {
  const found: Verification = { entries: 0, files: 0, faults: [] };
  await dialect.snapshot(async (snapshot) => {
    const chains = await snapshot
      .selectFrom('audit_chains')
      .select('chain')
      .union(snapshot.selectFrom('audit_log').select('chain'))
      .union(snapshot.selectFrom('outlets').select('id as chain'))
      .execute();
    for (const { chain } of chains) await verifyChain(snapshot, chain, found);
    const unproven = await snapshot
      .selectFrom('jobs')
      .select('id')
      .where('status', '=', 'approved')
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('audit_log')
              .select('hash')
              .whereRef('targetId', '=', 'jobs.id')
              .where('action', '=', 'job.approved'),
          ),
        ),
      )
      .execute();
    for (const { id } of unproven) found.faults.push(`Job ${id} is approved, but no chain holds its approval.`);
  });
  for await (const file of listStoredFiles(db)) {
    const read = await readChecked(files, file);
    if (typeof read === 'string') found.faults.push(read);
    found.files += 1;
  }
  return found;
}
