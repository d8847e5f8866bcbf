import { plainName } from '@field-service/domain';
import { sql } from 'kysely';
import { chunksOf } from '../chunks.ts';
import type { Db } from '../tables.ts';
import { addIndex } from './columns.ts';

const ADDED = [
  ['jobs', 'givenAt', 'bigint', 0],
  ['jobs', 'faults', 'text', null],
  ['late_work', 'outletId', 'text', ''],
  ['late_work', 'equipmentId', 'text', null],
  ['late_work', 'templateId', 'text', ''],
  ['qc_decisions', 'refusal', 'text', null],
  ['qc_decisions', 'sealed', 'integer', 0],
  ['qc_decisions', 'submission', 'text', null],
  ['qc_decisions', 'lostAt', 'bigint', null],
  ['equipment', 'placing', 'text', null],
  ['outlets', 'accuracyM', 'double precision', null],
  ['outlets', 'nameKey', 'text', ''],
] as const;

export async function prepareRounds(db: Db): Promise<void> {
  for (const [table, name, type, initial] of ADDED) {
    await db.schema
      .alterTable(table)
      .addColumn(name, type, (column) => (initial === null ? column : column.notNull().defaultTo(initial)))
      .execute();
  }
  await sql`update late_work set ("outletId", "equipmentId", "templateId") =
    (select "outletId", "equipmentId", "templateId" from jobs where jobs.id = late_work."jobId")`.execute(db);

  // Folded here, since SQL's `lower` differs between databases and between builds of SQLite.
  for (const chunk of chunksOf(await db.selectFrom('outlets').select(['id', 'name']).execute())) {
    const keys = sql.join(chunk.map(({ id, name }) => sql`(${id}, ${plainName(name)})`));
    await sql`with folded (id, name) as (values ${keys})
      update outlets set "nameKey" = folded.name from folded where folded.id = outlets.id`.execute(db);
  }
  await addIndex(db, 'qc_decisions', ['lostAt'], 'lostAt');
  // These two find the known outlet that a new one may repeat.
  await addIndex(db, 'outlets', ['regionId', 'nameKey', 'lat']);
  await addIndex(db, 'outlets', ['regionId', 'lat', 'lng']);
}
