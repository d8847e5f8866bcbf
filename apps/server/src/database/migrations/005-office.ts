import type { Db } from '../tables.ts';
import { addIndex, required } from './columns.ts';

export async function prepareOffice(db: Db): Promise<void> {
  await addIndex(db, 'outlets', ['name', 'id']);
  await addIndex(db, 'equipment', ['serial', 'id']);
  await addIndex(db, 'jobs', ['equipmentId'], 'equipmentId');
  // Each gives the job list its order. Of their columns, a phone's push changes only the status.
  await addIndex(db, 'jobs', ['scheduledDate', 'id', 'outletId']);
  for (const column of ['status', 'assigneeId', 'regionId', 'outletId'])
    await addIndex(db, 'jobs', [column, 'scheduledDate', 'id']);
  await addIndex(db, 'jobs', ['jobType', 'scheduledDate', 'id', 'regionId']);

  await db.schema
    .createTable('tallies')
    .addColumn('regionId', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('period', 'text', required)
    .addColumn('count', 'integer', required)
    .addPrimaryKeyConstraint('tallies_key', ['status', 'period', 'regionId', 'subject'])
    .execute();
}
