import type { ColumnDefinitionBuilder } from 'kysely';
import type { Db } from '../tables.ts';
import { primary, required } from './columns.ts';

const startingAt = (value: number) => (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(value);

export async function prepareSessions(db: Db): Promise<void> {
  await db.schema.alterTable('sessions').addColumn('endedBy', 'text').execute();
  await db.schema.alterTable('sessions').addColumn('endedAt', 'bigint').execute();
  await db.schema.alterTable('sessions').addColumn('unsent', 'integer', startingAt(0)).execute();
  await db.schema.alterTable('sessions').addColumn('unsentAt', 'bigint', startingAt(0)).execute();

  await db.schema.alterTable('sign_in_codes').addColumn('digits', 'integer', startingAt(6)).execute();
  await db.schema.alterTable('sign_in_codes').addColumn('used', 'integer', startingAt(0)).execute();

  await db.schema
    .createTable('wrong_codes')
    .addColumn('userId', 'text', primary)
    .addColumn('count', 'integer', required)
    .execute();
}
