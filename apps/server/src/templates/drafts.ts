// A form's unpublished drafts. No save overwrites a change that its sender has not seen.

import { isDeepStrictEqual } from 'node:util';
import { type DraftEdit, type FormDraft, type JobType, type Step, withoutBlankHints } from '@field-service/domain';
import { idFrom } from '../database/lasting-id.ts';
import type { Db } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { Refusal } from '../refusal.ts';

const findDraft = (db: Db, id: string) =>
  db.selectFrom('form_drafts').select(['jobType', 'rev', 'editId']).where('id', '=', id).executeTakeFirst();

/** The one changed last comes first. */
export async function listDrafts(db: Db, id?: string): Promise<FormDraft[]> {
  const rows = await db
    .selectFrom('form_drafts')
    .innerJoin('users', 'users.id', 'editorId')
    .select(['form_drafts.id', 'jobType', 'basedOn', 'steps', 'rev', 'form_drafts.updatedAt', 'name as editorName'])
    .$if(id !== undefined, (query) => query.where('form_drafts.id', '=', id as string))
    .orderBy('form_drafts.updatedAt', 'desc')
    .orderBy('basedOn', 'desc')
    .orderBy('form_drafts.id')
    .execute();
  return rows.map((row) => ({ ...row, steps: JSON.parse(row.steps) }));
}

/**
 * Stores an edit and returns its draft. If another tab has changed that draft meanwhile, the edit becomes a draft of
 * its own, under an id that a repeat of the request arrives at too.
 */
export async function saveDraft(tx: Tx, editorId: string, id: string, edit: DraftEdit): Promise<FormDraft> {
  const { seenRev, steps, ...given } = edit;
  const stored = await findDraft(tx.db, id);
  const hasSeenAll = stored?.jobType === edit.jobType && (stored.editId === edit.editId || stored.rev === seenRev);
  if (stored && !hasSeenAll) return saveDraft(tx, editorId, idFrom(id, edit.editId), { ...edit, seenRev: 0 });
  // A request that was repeated, or overtaken by a later one of its own tab, changes nothing.
  if (edit.rev > (stored?.rev ?? 0)) {
    const row = { ...given, steps: JSON.stringify(steps), editorId, updatedAt: tx.now };
    await tx.db
      .insertInto('form_drafts')
      .values({ id, ...row })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
  }
  return (await listDrafts(tx.db, id))[0] as FormDraft;
}

export async function discardDraft(tx: Tx, id: string, seenRev: number): Promise<void> {
  const stored = await findDraft(tx.db, id);
  if (stored && stored.rev !== seenRev)
    throw new Refusal(409, 'draft_changed', 'This draft has just been changed elsewhere. Look at it again first.');
  await tx.db.deleteFrom('form_drafts').where('id', '=', id).execute();
}

/** Removes the drafts that hold nothing but what has been published. Any other keeps its changes. */
export async function clearPublishedDrafts({ db }: Tx, jobType: JobType, published: Step[]): Promise<void> {
  const drafts = await db.selectFrom('form_drafts').select(['id', 'steps']).where('jobType', '=', jobType).execute();
  for (const { id, steps } of drafts) {
    if (isDeepStrictEqual(withoutBlankHints(JSON.parse(steps)), published))
      await db.deleteFrom('form_drafts').where('id', '=', id).execute();
  }
}
