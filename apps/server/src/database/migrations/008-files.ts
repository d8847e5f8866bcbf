import type { Db } from '../tables.ts';
import { addIndex } from './columns.ts';

const NINETY_DAYS_MS = 90 * 24 * 60 * 60 * 1000;

export async function prepareFiles(db: Db): Promise<void> {
  // Phones of an installation that is in use may hold files from before uploads were checked.
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst())
    await db
      .insertInto('meta')
      .values({ key: 'filesCheckedFrom', value: String(Date.now()) })
      .execute();

  await db.schema.alterTable('media_items').addColumn('declaredAt', 'bigint').execute();
  await db.schema.alterTable('media_items').addColumn('lookAgainAt', 'bigint').execute();
  await db.schema.alterTable('media_items').addColumn('clearing', 'text').execute();
  // When these were declared is not known, so none is cleared within 90 days of the upgrade.
  await db
    .updateTable('media_items')
    .set({ lookAgainAt: Date.now() + NINETY_DAYS_MS })
    .execute();
  await addIndex(db, 'media_items', ['lookAgainAt'], 'lookAgainAt');
  await addIndex(db, 'media_items', ['submissionId'], 'submissionId');
  await addIndex(db, 'media_items', ['conversationId', 'declaredAt'], 'conversationId');
  await addIndex(db, 'messages', ['voiceId'], 'voiceId');

  for (const column of ['failures', 'nextTryAt'])
    await db.schema
      .alterTable('photo_checks')
      .addColumn(column, 'bigint', (added) => added.notNull().defaultTo(0))
      .execute();
}
