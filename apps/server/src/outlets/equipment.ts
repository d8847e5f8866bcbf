import { type Equipment, isFinished, normalSerial } from '@field-service/domain';
import { type AuditEntry, audit } from '../audit/audit-log.ts';
import { differencesOf } from '../audit/differences.ts';
import { chunksOf } from '../database/chunks.ts';
import type { Db, EquipmentRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { saveJob } from '../jobs/job-rows.ts';
import { Refusal } from '../refusal.ts';
import { recordDeparture } from '../sync/departures.ts';

export const serialKeyOf = (serial: string | null): string | null => serial && normalSerial(serial);

/** A unit as the office added or moved it. No visit records that, so phones keep it for a restore. */
export type Placing = Omit<Equipment, 'id'> & { at: number; moved: boolean };

const placingOf = ({ outletId, serial, model, status }: Omit<Equipment, 'id'>, at: number, moved: boolean): string =>
  JSON.stringify({ outletId, serial, model, status, at, moved } satisfies Placing);

export function findUnit(db: Db, id: string): Promise<EquipmentRow | undefined> {
  return db.selectFrom('equipment').selectAll().where('id', '=', id).executeTakeFirst();
}

/** A unit is in its outlet's region, and in none while it stands in no outlet. */
export async function withRegions(
  db: Db,
  units: Equipment[],
): Promise<(Equipment & Pick<EquipmentRow, 'regionId' | 'serialKey'>)[]> {
  const ids = units.flatMap((unit) => unit.outletId ?? []);
  const outlets =
    ids.length > 0 ? await db.selectFrom('outlets').select(['id', 'regionId']).where('id', 'in', ids).execute() : [];
  const regions = new Map(outlets.map((outlet) => [outlet.id, outlet.regionId]));
  return units.map((unit) => {
    const regionId = unit.outletId === null ? null : regions.get(unit.outletId);
    if (regionId === undefined) throw new Refusal(404, 'unknown_outlet', 'There is no such outlet.');
    return { ...unit, regionId, serialKey: serialKeyOf(unit.serial) };
  });
}

/** Stores a change to a unit, and has it sent to its region and with its open jobs. The caller audits it. */
export async function saveUnit(
  tx: Tx,
  before: EquipmentRow,
  change: Partial<Omit<EquipmentRow, 'id' | 'seq'>>,
): Promise<void> {
  const { id } = before;
  if (before.regionId && before.regionId !== { ...before, ...change }.regionId)
    await recordDeparture(tx, `region:${before.regionId}`, 'equipment', id);
  await tx.db
    .updateTable('equipment')
    .set({ ...change, seq: tx.nextSeq() })
    .where('id', '=', id)
    .execute();
  for (const job of await tx.db.selectFrom('jobs').selectAll().where('equipmentId', '=', id).execute()) {
    if (!isFinished(job)) await saveJob(tx, job, job);
  }
}

export async function createEquipment(tx: Tx, actorId: string | null, units: readonly Equipment[]): Promise<void> {
  for (const chunk of chunksOf(units)) {
    const rows = await withRegions(tx.db, chunk);
    await tx.db
      .insertInto('equipment')
      .values(
        rows.map((row) => ({
          ...row,
          placing: placingOf(row, tx.now, false),
          facts: '{}',
          visits: '[]',
          movedAt: 0,
          visitedAt: 0,
          seq: tx.nextSeq(),
        })),
      )
      .execute();
  }
  await audit(
    tx,
    units.map(({ id, ...detail }) => ({
      outletId: detail.outletId ?? undefined,
      actorId,
      action: 'equipment.created',
      targetId: id,
      detail,
    })),
  );
}

/** Stores the units that differ, and returns how many did. Phones wait meanwhile: give it a few hundred a write. */
export async function updateEquipment(tx: Tx, actorId: string | null, units: readonly Equipment[]): Promise<number> {
  const entries: AuditEntry[] = [];
  for (const chunk of chunksOf(units)) {
    for (const { id, ...columns } of await withRegions(tx.db, chunk)) {
      const before = await findUnit(tx.db, id);
      if (!before) throw new Refusal(404, 'unknown_equipment', 'There is no such unit.');
      const detail = differencesOf(before, columns);
      if (!detail) continue;
      const moved = columns.outletId !== before.outletId;
      await saveUnit(tx, before, { ...columns, ...(moved && { placing: placingOf(columns, tx.now, true) }) });
      const outletId = columns.outletId ?? before.outletId ?? undefined;
      entries.push({ outletId, actorId, action: 'equipment.changed', targetId: id, detail });
    }
  }
  await audit(tx, entries);
  return entries.length;
}

/** By outlet, the unit that a job there must mean, as it is the only one. */
export async function findSoleUnits(db: Db, outletIds: string[]): Promise<Map<string | null, string>> {
  if (outletIds.length === 0) return new Map();
  const units = await db
    .selectFrom('equipment')
    .select(({ fn }) => ['outletId', fn.min('id').as('id')])
    .where('outletId', 'in', outletIds)
    .where('status', 'in', ['installed', 'in_service'])
    .groupBy('outletId')
    .having(({ fn }) => fn.countAll(), '=', 1)
    .execute();
  return new Map(units.map((unit) => [unit.outletId, unit.id]));
}
