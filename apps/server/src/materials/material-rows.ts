import { type MaterialLine, materialKey } from '@field-service/domain';
import { idFrom } from '../database/lasting-id.ts';
import type { Db, MaterialRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { findMedia, toPulledMedia } from '../files/media-rows.ts';
import { addPlaces } from '../outlets/outlet-pull.ts';
import { addDecisions } from '../qc/decision-pull.ts';
import type { ReviewTarget } from '../qc/decisions.ts';
import { announce, workSource } from '../sync/work-source.ts';

export function findMaterials(db: Db, id: string): Promise<MaterialRow | undefined> {
  return db.selectFrom('material_submissions').selectAll().where('id', '=', id).executeTakeFirst();
}

export const linesOf = ({ lines }: { lines: string }): MaterialLine[] => JSON.parse(lines);

/** Stores a submission, and has it sent again to everyone whom it concerns, even if nothing differs. */
export async function saveMaterials(
  tx: Tx,
  before: MaterialRow | undefined,
  changed: MaterialRow,
): Promise<MaterialRow> {
  const row = announce(tx, before, changed, changed.submitterId);
  if (before) await tx.db.updateTable('material_submissions').set(row).where('id', '=', row.id).execute();
  else await tx.db.insertInto('material_submissions').values(row).execute();
  return row;
}

export const materialSource = workSource<MaterialRow, 'submitterId'>(
  'material_submissions',
  'submitterId',
  async (db, rows, page, range) => {
    for (const { authorName, editedAt, revs, createdAt, seq, reviewSeq, ...sheet } of rows)
      page.add('material_submissions', { ...sheet, submitterName: authorName, updatedAt: editedAt });
    for (const item of await findMedia(
      db,
      rows.flatMap((row) => row.photoId ?? []),
    )) {
      if (rows.some((row) => row.id === item.submissionId)) page.add('media_items', toPulledMedia(item));
    }
    await addDecisions(db, 'material', rows, page, range);
    await addPlaces(db, rows, page, range);
  },
);

export const materialReview: ReviewTarget<MaterialRow> = {
  type: 'material',
  find: findMaterials,
  authorOf: (row) => row.submitterId,
  resend: async (tx, row) => void (await saveMaterials(tx, row, row)),
  async apply(tx, row, { decision, remark }) {
    await saveMaterials(tx, row, {
      ...row,
      status: decision,
      qcRemark: remark || null,
      decidedAt: tx.now,
      updatedAt: tx.now,
    });
    if (decision !== 'approved') return;
    const names = linesOf(row).map((line) => ({
      id: idFrom(materialKey(line)),
      name: line.name.trim(),
      unit: line.unit.trim(),
      seq: tx.nextSeq(),
    }));
    await tx.db
      .insertInto('material_names')
      .values(names)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  },
};
