import type { Db } from '../tables.ts';
import { addIndex } from './columns.ts';

export async function indexOfficeLists(db: Db): Promise<void> {
  await addIndex(db, 'outlets', ['name', 'id']);
  await addIndex(db, 'equipment', ['serial', 'id']);
  await addIndex(db, 'jobs', ['equipmentId'], 'equipmentId');
  // Each gives the job list its order. Of their columns, a phone's push changes only the status.
  await addIndex(db, 'jobs', ['scheduledDate', 'id']);
  for (const column of ['status', 'assigneeId', 'regionId', 'jobType'])
    await addIndex(db, 'jobs', [column, 'scheduledDate', 'id']);
}
