import { loneSource } from '../sync/page.ts';
import { fieldRegionsOf } from '../sync/scope.ts';

export const OUTLET_COLUMNS = ['id', 'name', 'code', 'regionId', 'lat', 'lng', 'addressText'] as const;
export const EQUIPMENT_COLUMNS = ['id', 'outletId', 'serial', 'model', 'status'] as const;

export const regionSource = loneSource('regions', 0.1, async (db, { user, after, upTo, limit }) =>
  fieldRegionsOf(user).length === 0
    ? []
    : db
        .selectFrom('regions')
        .selectAll()
        .where('id', 'in', user.regionIds)
        .where('seq', '>', after)
        .where('seq', '<=', upTo)
        .orderBy('seq')
        .limit(limit)
        .execute(),
);

export const outletSource = loneSource('outlets', 0.1, async (db, { user, after, upTo, limit }) =>
  fieldRegionsOf(user).length === 0
    ? []
    : db
        .selectFrom('outlets')
        .select([...OUTLET_COLUMNS, 'seq'])
        .where('regionId', 'in', user.regionIds)
        .where('seq', '>', after)
        .where('seq', '<=', upTo)
        .orderBy('seq')
        .limit(limit)
        .execute(),
);

export const equipmentSource = loneSource('equipment', 0.1, async (db, { user, after, upTo, limit }) =>
  fieldRegionsOf(user).length === 0
    ? []
    : db
        .selectFrom('equipment')
        .select([...EQUIPMENT_COLUMNS, 'seq'])
        .where('regionId', 'in', user.regionIds)
        .where('seq', '>', after)
        .where('seq', '<=', upTo)
        .orderBy('seq')
        .limit(limit)
        .execute(),
);
