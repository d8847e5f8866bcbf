import type { Records } from '@field-service/domain';
import { sql } from 'kysely';
import { loneSource, type PullSource } from '../sync/page.ts';
import { fieldRegionsOf } from '../sync/scope.ts';

export const OUTLET_COLUMNS = ['id', 'name', 'code', 'regionId', 'lat', 'lng', 'addressText'] as const;
export const EQUIPMENT_COLUMNS = ['id', 'outletId', 'serial', 'model', 'status'] as const;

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
    return rows;
  });
}

export const regionSource = regionalSource('regions', ['id', 'name'], 'id');
export const outletSource = regionalSource('outlets', OUTLET_COLUMNS, 'regionId');
export const equipmentSource = regionalSource('equipment', EQUIPMENT_COLUMNS, 'regionId');
