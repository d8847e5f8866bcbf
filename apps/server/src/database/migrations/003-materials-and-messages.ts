import type { Db } from '../tables.ts';
import { addIndex, primary, required } from './columns.ts';

export async function createMaterialsAndMessages(db: Db): Promise<void> {
  await db.schema
    .createTable('material_submissions')
    .addColumn('id', 'text', primary)
    .addColumn('outletId', 'text', required)
    .addColumn('regionId', 'text', required)
    .addColumn('jobId', 'text')
    .addColumn('submitterId', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('round', 'integer', required)
    .addColumn('frozenRound', 'integer', required)
    .addColumn('photoId', 'text')
    .addColumn('submittedAt', 'bigint')
    .addColumn('queuedAt', 'bigint')
    .addColumn('decidedAt', 'bigint')
    .addColumn('deviceId', 'text', required)
    .addColumn('rev', 'bigint', required)
    .addColumn('editedAt', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('reviewSeq', 'bigint')
    .addColumn('qcRemark', 'text')
    .addColumn('problem', 'text')
    .addColumn('revs', 'text', required)
    .addColumn('note', 'text', required)
    .addColumn('lines', 'text', required)
    .execute();
  await addIndex(db, 'material_submissions', ['submitterId', 'status', 'seq']);
  await addIndex(db, 'material_submissions', ['regionId', 'status', 'reviewSeq'], 'reviewSeq');
  await addIndex(db, 'material_submissions', ['submittedAt', 'id']);
  await addIndex(db, 'material_submissions', ['decidedAt', 'id'], 'decidedAt');
  await addIndex(db, 'material_submissions', ['outletId']);

  await db.schema
    .createTable('material_names')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('unit', 'text', required)
    .addColumn('seq', 'bigint', required)
    .execute();
  await addIndex(db, 'material_names', ['seq']);

  await db.schema
    .createTable('conversations')
    .addColumn('id', 'text', primary)
    .addColumn('jobId', 'text')
    .addColumn('jobType', 'text')
    .addColumn('title', 'text', required)
    .addColumn('memberId', 'text', required)
    .addColumn('regionId', 'text')
    .execute();
  await addIndex(db, 'conversations', ['memberId']);

  await db.schema
    .createTable('messages')
    .addColumn('id', 'text', primary)
    .addColumn('conversationId', 'text', required)
    .addColumn('authorId', 'text', required)
    .addColumn('authorName', 'text', required)
    .addColumn('voiceMediaKey', 'text')
    .addColumn('voiceId', 'text')
    .addColumn('voiceBytes', 'integer')
    .addColumn('durationS', 'double precision')
    .addColumn('sentAt', 'bigint', required)
    .addColumn('position', 'bigint', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('text', 'text')
    .execute();
  await addIndex(db, 'messages', ['seq']);
  await addIndex(db, 'messages', ['conversationId', 'seq']);

  await db.schema
    .createTable('documents')
    .addColumn('id', 'text', primary)
    .addColumn('title', 'text', required)
    .addColumn('mime', 'text', required)
    .addColumn('remoteKey', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('sha256', 'text', required)
    .addColumn('jobTypes', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('seq', 'bigint', required)
    .execute();
  await addIndex(db, 'documents', ['seq']);
}
