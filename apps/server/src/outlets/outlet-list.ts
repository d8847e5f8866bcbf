import type { EquipmentFilter, OutletFilter } from '@field-service/domain';
import { anyContains } from '../database/lists.ts';
import type { Db } from '../database/tables.ts';

/** Every outlet that the filter matches, in its order. */
export function queryOutlets(db: Db, { search, regionId, pinned, sort, order }: OutletFilter) {
  let query = db
    .selectFrom('outlets')
    .select(['id', 'name', 'code', 'regionId', 'lat', 'lng', 'addressText'])
    .select(({ selectFrom }) =>
      selectFrom('regions')
        .select('regions.name')
        .whereRef('regions.id', '=', 'outlets.regionId')
        .$asScalar()
        .$notNull()
        .as('regionName'),
    );
  if (search) query = query.where(anyContains(['name', 'code', 'addressText'], search));
  if (regionId) query = query.where('regionId', '=', regionId);
  if (pinned) query = query.where('lat', pinned === 'yes' ? 'is not' : 'is', null);
  return query.orderBy(sort, order).orderBy('id', order);
}

/** Every unit that the filter matches, in its order. */
export function queryEquipment(db: Db, { search, status, regionId, outletId, sort, order }: EquipmentFilter) {
  let query = db
    .selectFrom('equipment')
    .leftJoin('outlets', 'outlets.id', 'equipment.outletId')
    .leftJoin('regions', 'regions.id', 'equipment.regionId')
    .select(['equipment.id', 'serial', 'model', 'status', 'outletId'])
    .select(['outlets.name as outletName', 'regions.name as regionName']);
  if (search) query = query.where(anyContains(['serial', 'model', 'outlets.name', 'outlets.code'], search));
  if (status) query = query.where('status', '=', status);
  if (regionId) query = query.where('equipment.regionId', '=', regionId);
  if (outletId) query = query.where('outletId', '=', outletId);
  return query.orderBy(sort, order).orderBy('equipment.id', order);
}
