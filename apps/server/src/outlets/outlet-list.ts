import type { EquipmentFilter, OutletFilter } from '@field-service/domain';
import { anyContains } from '../database/lists.ts';
import type { Db } from '../database/tables.ts';
import { OPEN } from '../jobs/job-list.ts';

/** Every outlet that the filter matches, in its order. */
export function queryOutlets(db: Db, { search, regionId, pinned, equipped, planned, sort, order }: OutletFilter) {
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
  if (equipped) {
    const standing = db
      .selectFrom('equipment')
      .select('outletId')
      .where('status', 'in', ['installed', 'in_service'])
      .where('outletId', 'is not', null);
    query = query.where('id', equipped === 'yes' ? 'in' : 'not in', standing);
  }
  if (planned) {
    const open = db.selectFrom('jobs').select('outletId').where('status', 'in', OPEN);
    query = query.where('id', planned === 'yes' ? 'in' : 'not in', open);
  }
  return query.orderBy(sort, order).orderBy('id', order);
}

/** Every unit that the filter matches, in its order. */
export function queryEquipment(db: Db, { search, status, covered, regionId, outletId, sort, order }: EquipmentFilter) {
  let query = db
    .selectFrom('equipment')
    .leftJoin('outlets', 'outlets.id', 'equipment.outletId')
    .leftJoin('regions', 'regions.id', 'equipment.regionId')
    .leftJoin('contracts', (join) =>
      join
        .onRef('equipmentId', '=', 'equipment.id')
        .on((row) => row.or([row('endsOn', 'is', null), row('endsOn', '>=', row.ref('nextDue'))])),
    )
    .select(['equipment.id', 'serial', 'model', 'status', 'outletId', 'nextDue'])
    .select(['outlets.name as outletName', 'regions.name as regionName']);
  if (search) query = query.where(anyContains(['serial', 'model', 'outlets.name', 'outlets.code'], search));
  if (status === 'missing') query = query.where('facts', 'like', '%"missingSince":%');
  else if (status) query = query.where('status', '=', status);
  if (covered) query = query.where('nextDue', covered === 'yes' ? 'is not' : 'is', null);
  if (regionId) query = query.where('equipment.regionId', '=', regionId);
  if (outletId) query = query.where('outletId', '=', outletId);
  return query.orderBy(sort, order).orderBy('equipment.id', order);
}
