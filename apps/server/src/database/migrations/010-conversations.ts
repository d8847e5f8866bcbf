import type { Db } from '../tables.ts';

export async function prepareConversations(db: Db): Promise<void> {
  for (const column of ['aboutTitle', 'aboutJobType'])
    await db.schema.alterTable('messages').addColumn(column, 'text').execute();
}
