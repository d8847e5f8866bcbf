import type { Db } from '../tables.ts';
import { addIndex, primary, required, unique } from './columns.ts';

export async function createLifecycle(db: Db): Promise<void> {
  await db.schema
    .createTable('effects')
    .addColumn('jobId', 'text', primary)
    .addColumn('outletId', 'text', required)
    .addColumn('destinationId', 'text')
    .addColumn('serialKey', 'text')
    .addColumn('newSerialKey', 'text')
    .addColumn('visitAt', 'bigint', required)
    .addColumn('state', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('changes', 'text', required)
    .execute();
  await addIndex(db, 'effects', ['state', 'visitAt']);
  await addIndex(db, 'effects', ['outletId']);
  await addIndex(db, 'effects', ['destinationId'], 'destinationId');

  await db.schema
    .createTable('effect_units')
    .addColumn('unitId', 'text', required)
    .addColumn('jobId', 'text', required)
    .addPrimaryKeyConstraint('effect_units_key', ['unitId', 'jobId'])
    .execute();

  await db.schema
    .createTable('contracts')
    .addColumn('id', 'text', primary)
    .addColumn('equipmentId', 'text', unique)
    .addColumn('assigneeId', 'text', required)
    .addColumn('intervalDays', 'integer', required)
    .addColumn('nextDue', 'text', required)
    .addColumn('nextJobOn', 'text', required)
    .addColumn('endsOn', 'text')
    .execute();
  await addIndex(db, 'contracts', ['nextJobOn']);

  await db.schema
    .createTable('photo_checks')
    .addColumn('jobId', 'text', primary)
    .addColumn('queuedAt', 'bigint', required)
    .execute();
  await addIndex(db, 'photo_checks', ['queuedAt']);

  await db.schema
    .createTable('photo_prints')
    .addColumn('mediaId', 'text', primary)
    .addColumn('jobId', 'text', required)
    .addColumn('ownerId', 'text', required)
    .addColumn('outletId', 'text', required)
    .addColumn('sha256', 'text', required)
    .addColumn('seenAt', 'bigint', required)
    .addColumn('print', 'text', required)
    .execute();
  await addIndex(db, 'photo_prints', ['sha256']);
  await addIndex(db, 'photo_prints', ['ownerId', 'seenAt']);
  await addIndex(db, 'photo_prints', ['outletId']);

  await db.schema
    .createTable('photo_matches')
    .addColumn('jobId', 'text', required)
    .addColumn('fieldKey', 'text', required)
    .addColumn('mediaId', 'text', primary)
    .addColumn('otherMediaId', 'text', required)
    .addColumn('otherJobId', 'text', required)
    .execute();
  await addIndex(db, 'photo_matches', ['jobId']);
  await addIndex(db, 'photo_matches', ['otherMediaId']);
}
