import { sql } from 'kysely';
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
  // The same by date of approval. A job enters these only then, so its technician's pushes never write to them.
  for (const column of ['status', 'assigneeId', 'regionId'])
    await addIndex(db, 'jobs', [column, 'approvedOn', 'id'], 'approvedOn');
  await addIndex(db, 'jobs', ['jobType', 'approvedOn', 'id', 'regionId'], 'approvedOn');
  // Finds an outlet's open jobs without reading its history.
  await db.schema
    .createIndex('unapproved_jobs_by_outletId')
    .on('jobs')
    .column('outletId')
    .where(sql.ref('approvedOn'), 'is', null)
    .execute();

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
