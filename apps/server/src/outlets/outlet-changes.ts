import { isFinished, type Outlet, plainName } from '@field-service/domain';
import { type AuditEntry, audit } from '../audit/audit-log.ts';
import { differencesOf } from '../audit/differences.ts';
import { chunksOf } from '../database/chunks.ts';
import type { Tx } from '../database/writer.ts';
import { saveJob } from '../jobs/job-rows.ts';
import { saveMaterials } from '../materials/material-rows.ts';
import { Refusal } from '../refusal.ts';
import { leaveReviewers, recordDeparture } from '../sync/departures.ts';
import { saveUnit } from './equipment.ts';

/** Units and jobs follow their outlet. Jobs come last, so that a phone that holds one gets the outlet back. */
async function carryAlong(tx: Tx, before: Outlet, outlet: Outlet): Promise<void> {
  const { id, regionId } = outlet;
  const moved = regionId !== before.regionId;
  if (moved) {
    for (const unit of await tx.db.selectFrom('equipment').selectAll().where('outletId', '=', id).execute())
      await saveUnit(tx, unit, { regionId });
    for (const sheet of await tx.db
      .selectFrom('material_submissions')
      .selectAll()
      .where('outletId', '=', id)
      .execute()) {
      await leaveReviewers(tx, 'material_submissions', sheet);
      await saveMaterials(tx, sheet, { ...sheet, regionId });
    }
  }
  for (const job of await tx.db.selectFrom('jobs').selectAll().where('outletId', '=', id).execute()) {
    if (moved || !isFinished(job)) await saveJob(tx, job, { ...job, regionId });
  }
}

/** Stores the outlets that differ, and returns how many did. Phones wait meanwhile: give it a few hundred a write. */
export async function updateOutlets(tx: Tx, actorId: string | null, outlets: readonly Outlet[]): Promise<number> {
  const entries: AuditEntry[] = [];
  for (const chunk of chunksOf(outlets)) {
    const rows = await tx.db
      .selectFrom('outlets')
      .selectAll()
      .where(
        'id',
        'in',
        chunk.map(({ id }) => id),
      )
      .execute();
    const stored = new Map<string, Outlet>(rows.map((row) => [row.id, row]));
    for (const outlet of chunk) {
      const { id, ...columns } = outlet;
      const before = stored.get(id);
      if (!before) throw new Refusal(404, 'unknown_outlet', 'There is no such outlet.');
      const detail = differencesOf(before, columns);
      if (!detail) continue;
      const repinned = before.lat !== outlet.lat || before.lng !== outlet.lng;
      if (before.regionId !== outlet.regionId) await recordDeparture(tx, `region:${before.regionId}`, 'outlets', id);
      await tx.db
        .updateTable('outlets')
        .set({ ...columns, nameKey: plainName(outlet.name), ...(repinned && { accuracyM: null }), seq: tx.nextSeq() })
        .where('id', '=', id)
        .execute();
      await carryAlong(tx, before, outlet);
      stored.set(id, outlet);
      entries.push({ outletId: id, actorId, action: 'outlet.changed', targetId: id, detail });
    }
  }
  await audit(tx, entries);
  return entries.length;
}
