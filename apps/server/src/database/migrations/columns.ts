import type { ColumnDefinitionBuilder } from 'kysely';
import type { Db } from '../tables.ts';

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
export const unique = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().unique();
export const primary = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().primaryKey();

/** With `whereSet`, rows in which that column is null stay out of the index. */
export async function addIndex(db: Db, table: string, columns: string[], whereSet?: string): Promise<void> {
  const index = db.schema
    .createIndex(`${table}_by_${columns.join('_')}`)
    .on(table)
    .columns(columns);
  await (whereSet ? index.where(whereSet, 'is not', null) : index).execute();
}
