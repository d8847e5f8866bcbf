import type { Records } from '@field-service/domain';
import { sql } from 'kysely';
import type { Db } from '../database/tables.ts';
import { loneSource, type Page, type PullRange, type PullSource } from '../sync/page.ts';
import { fieldRegionsOf } from '../sync/scope.ts';
import { sealOutlet, sealPlacing } from '../sync/seal.ts';

const OUTLET_COLUMNS = ['id', 'name', 'code', 'regionId', 'lat', 'lng', 'accuracyM', 'addressText', 'visits'] as const;
const EQUIPMENT_COLUMNS = ['id', 'outletId', 'serial', 'model', 'status', 'visits'] as const;

/** Work brings its outlet and unit along, since they may lie outside the regions of the one who holds it. They are sealed
 * for a technician, whose phone gives them back with the work after a restore. */
export async function addPlaces(
  db: Db,
  works: { outletId: string; equipmentId?: string | null }[],
  page: Page,
  { user, install }: PullRange,
): Promise<void> {
  const seals = user.role === 'technician';
  const outletIds = works.map((work) => work.outletId);
  for (const outlet of await db.selectFrom('outlets').select(OUTLET_COLUMNS).where('id', 'in', outletIds).execute())
    page.add('outlets', { ...outlet, seal: seals ? sealOutlet(install, outlet) : null });
  const unitIds = works.flatMap((work) => work.equipmentId ?? []);
  if (unitIds.length === 0) return;
  const units = await db
    .selectFrom('equipment')
    .select([...EQUIPMENT_COLUMNS, 'placing', 'regionId'])
    .where('id', 'in', unitIds)
    .execute();
  for (const { placing, regionId, ...unit } of units) {
    // A phone hears of no move outside its regions, and would list the unit at its old outlet if that joined one of them.
    const outletId = regionId !== null && fieldRegionsOf(user).includes(regionId) ? unit.outletId : null;
    const seal = seals && placing ? sealPlacing(install, unit.id, placing) : null;
    page.add('equipment', { ...unit, outletId, seal });
  }
}

/** A table whose rows go to all field staff of the region that `regionColumn` names. */
function regionalSource<Name extends 'regions' | 'outlets' | 'equipment'>(
  table: Name,
  columns: readonly (keyof Records[Name] & string)[],
  regionColumn: 'id' | 'regionId',
): PullSource {
  return loneSource(table, 0.1, async (db, { user, after, upTo, limit }) => {
    const regionIds = fieldRegionsOf(user);
    if (regionIds.length === 0) return [];
    const { rows } = await sql<Records[Name] & { seq: number }>`
      select ${sql.join(columns.map((column) => sql.ref(column)))}, seq from ${sql.table(table)}
      where ${sql.ref(regionColumn)} in (${sql.join(regionIds)}) and seq > ${after} and seq <= ${upTo}
      order by seq limit ${limit}`.execute(db);
    // A table's rows must all have the same columns.
    return table === 'regions' ? rows : rows.map((row) => ({ ...row, seal: null }));
  });
}

export const regionSource = regionalSource('regions', ['id', 'name'], 'id');
export const outletSource = regionalSource('outlets', OUTLET_COLUMNS, 'regionId');
export const equipmentSource = regionalSource('equipment', EQUIPMENT_COLUMNS, 'regionId');
