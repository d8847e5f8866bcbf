import type { Db } from '../tables.ts';
import { primary, required } from './columns.ts';

export async function createFormDrafts(db: Db): Promise<void> {
  await db.schema
    .createTable('form_drafts')
    .addColumn('id', 'text', primary)
    .addColumn('jobType', 'text', required)
    .addColumn('basedOn', 'bigint', required)
    .addColumn('steps', 'text', required)
    .addColumn('rev', 'bigint', required)
    .addColumn('editId', 'text', required)
    .addColumn('editorId', 'text', required)
    .addColumn('updatedAt', 'bigint', required)
    .execute();
}
