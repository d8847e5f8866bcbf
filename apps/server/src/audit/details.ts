import type { Db } from '../database/tables.ts';

/** What the audit log says of each time that an action was taken on a record, in no set order. */
export async function findDetails<Detail>(db: Db, action: string, targetId: string): Promise<Detail[]> {
  const entries = await db
    .selectFrom('audit_log')
    .select('detail')
    .where('targetId', '=', targetId)
    .where('action', '=', action)
    .execute();
  return entries.map(({ detail }) => JSON.parse(detail));
}
