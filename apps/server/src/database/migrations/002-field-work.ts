import type { Dialect } from '../open.ts';
import type { Db } from '../tables.ts';
import { addIndex, primary, required, unique } from './columns.ts';

export async function createFieldWork(db: Db, dialect: Dialect): Promise<void> {
  await db.schema
    .createTable('departures')
    .addColumn('audience', 'text', required)
    .addColumn('tableName', 'text', required)
    .addColumn('recordId', 'text', required)
    .addColumn('seq', 'bigint', required)
    .execute();
  await addIndex(db, 'departures', ['audience', 'seq']);

  await db.schema
    .createTable('regions')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', unique)
    .addColumn('seq', 'bigint', required)
    .execute();

  await db.schema
    .createTable('outlets')
    .addColumn('id', 'text', primary)
    .addColumn('code', 'text', unique)
    .addColumn('name', 'text', required)
    .addColumn('regionId', 'text', required)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('addressText', 'text', required)
    .addColumn('visits', 'text', required)
    .addColumn('duplicateOf', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('seq', 'bigint', required)
    .execute();
  await addIndex(db, 'outlets', ['regionId', 'seq']);

  await db.schema
    .createTable('equipment')
    .addColumn('id', 'text', primary)
    .addColumn('outletId', 'text')
    .addColumn('regionId', 'text')
    .addColumn('serial', 'text')
    .addColumn('serialKey', 'text')
    .addColumn('model', 'text', required)
    .addColumn('facts', 'text', required)
    .addColumn('visits', 'text', required)
    .addColumn('movedAt', 'bigint', required)
    .addColumn('visitedAt', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('seq', 'bigint', required)
    .execute();
  await addIndex(db, 'equipment', ['regionId', 'seq']);
  await addIndex(db, 'equipment', ['outletId']);
  await addIndex(db, 'equipment', ['serialKey']);

  await db.schema
    .createTable('form_templates')
    .addColumn('id', 'text', primary)
    .addColumn('jobType', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('steps', 'text', required)
    .addColumn('publishedAt', 'bigint', required)
    .addColumn('seq', 'bigint', required)

    .execute();
  await addIndex(db, 'form_templates', ['seq']);

  // The long JSON columns come last: SQLite reads a row only as far as a query needs.
  await db.schema
    .createTable('jobs')
    .addColumn('id', 'text', primary)
    .addColumn('jobType', 'text', required)
    .addColumn('outletId', 'text', required)
    .addColumn('regionId', 'text', required)
    .addColumn('equipmentId', 'text')
    .addColumn('assigneeId', 'text', required)
    .addColumn('templateId', 'text', required)
    .addColumn('templateVersion', 'integer', required)
    .addColumn('scheduledDate', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('round', 'integer', required)
    .addColumn('firstRound', 'integer', required)
    .addColumn('frozenRound', 'integer', required)
    .addColumn('currentStep', 'integer', required)
    .addColumn('submittedAt', 'bigint')
    .addColumn('submittedFrom', 'text')
    .addColumn('clockOffsetMs', 'bigint', required)
    .addColumn('queuedAt', 'bigint')
    .addColumn('decidedAt', 'bigint')
    .addColumn('approvedOn', 'text')
    .addColumn('createdBy', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('reviewSeq', 'bigint')
    .addColumn('qcRemark', 'text')
    .addColumn('problem', 'text')
    .addColumn('effect', 'text')
    .addColumn('formerAssignees', 'text', required)
    .addColumn('flags', 'text', required)
    .addColumn('fieldNotes', 'text', required)
    .addColumn('revs', 'text', required)
    .addColumn('answers', 'text', required)
    .addColumn('returnedAnswers', 'text')
    .execute();
  await addIndex(db, 'jobs', ['assigneeId', 'status', 'seq']);
  await addIndex(db, 'jobs', ['regionId', 'status', 'reviewSeq'], 'reviewSeq');

  await db.schema
    .createTable('late_work')
    .addColumn('id', 'text', primary)
    .addColumn('jobId', 'text', required)
    .addColumn('authorId', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('submittedAt', 'bigint')
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('answers', 'text', required)
    .execute();
  await addIndex(db, 'late_work', ['jobId']);
  await addIndex(db, 'late_work', ['state']);

  await db.schema
    .createTable('media_items')
    .addColumn('id', 'text', primary)
    .addColumn('ownerId', 'text', required)
    .addColumn('jobId', 'text')
    .addColumn('submissionId', 'text')
    .addColumn('conversationId', 'text')
    .addColumn('fieldKey', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('mime', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('sha256', 'text', required)
    .addColumn('capturedAt', 'bigint', required)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('durationS', 'double precision')
    .addColumn('remoteKey', 'text', required)
    .addColumn('storedAt', 'bigint')
    .execute();
  await addIndex(db, 'media_items', ['jobId'], 'jobId');

  await db.schema
    .createTable('upload_parts')
    .addColumn('mediaId', 'text', required)
    .addColumn('offset', 'integer', required)
    .addColumn('length', 'integer', required)
    .addColumn('receivedAt', 'bigint', required)
    .addColumn('bytes', dialect.bytesType, required)
    .addPrimaryKeyConstraint('upload_parts_key', ['mediaId', 'offset'])
    .execute();

  await db.schema
    .createTable('qc_decisions')
    .addColumn('id', 'text', primary)
    .addColumn('targetType', 'text', required)
    .addColumn('targetId', 'text', required)
    .addColumn('round', 'integer', required)
    .addColumn('reviewerId', 'text', required)
    .addColumn('reviewerName', 'text', required)
    .addColumn('decision', 'text', required)
    .addColumn('outcome', 'text', required)
    .addColumn('movePin', 'integer', required)
    .addColumn('decidedAt', 'bigint', required)
    .addColumn('receivedAt', 'bigint', required)
    .addColumn('remark', 'text', required)
    .addColumn('fieldNotes', 'text', required)
    .execute();
  await addIndex(db, 'qc_decisions', ['targetId', 'round']);
}
