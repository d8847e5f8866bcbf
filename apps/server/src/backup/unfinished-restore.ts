// A restore is one transaction, so one that is cut short leaves the database as it was. Where that was empty, it would
// open as a healthy new installation. This mark, which the restore's own commit removes, prevents it.

import type { Db } from '../database/tables.ts';
import { Refusal } from '../refusal.ts';

export const RESTORE_MARK = 'unfinished_restore';

export async function markUnfinishedRestore(db: Db): Promise<void> {
  await db.schema.createTable(RESTORE_MARK).ifNotExists().addColumn('unused', 'integer').execute();
}

export async function refuseUnfinishedRestore(db: Db): Promise<void> {
  if ((await db.introspection.getTables()).some(({ name }) => name === RESTORE_MARK))
    throw new Refusal(
      409,
      'unfinished_restore',
      'A restore into this database did not finish. Run it again, or start afresh in another DATA_DIR or database.',
    );
}
