// Whether the records that people are paid on still say what the chain says of them.

import { hash } from 'node:crypto';
import type { AuditRow, Db } from '../database/tables.ts';
import { type AuditedFile, findMedia } from '../files/media-rows.ts';
import { findJob } from '../jobs/job-rows.ts';
import { findMaterials } from '../materials/material-rows.ts';
import { differencesOf } from './differences.ts';

/** An answer means little if its question can be reworded afterwards. */
async function* compareTemplate(db: Db, { targetId, detail }: AuditRow): AsyncGenerator<string> {
  const { jobType, version, sha256 } = JSON.parse(detail);
  const template = await db.selectFrom('form_templates').select('steps').where('id', '=', targetId).executeTakeFirst();
  if (!template || hash('sha256', template.steps) !== sha256)
    yield `Version ${version} of the ${jobType} form is missing or has been changed.`;
}

async function* compareFiles(db: Db, files: AuditedFile[]): AsyncGenerator<string> {
  const ids = files.map(({ id }) => id);
  const rows = await findMedia(db, ids);
  for (const file of files) {
    const row = rows.find(({ id }) => id === file.id);
    if (!row?.storedAt || differencesOf(row, file))
      yield `The record of file ${file.remoteKey} is missing or has been changed.`;
  }
}

/** Yields a sentence for each difference between one entry and the records that it covers. */
export async function* compareWithRecords(db: Db, entry: AuditRow): AsyncGenerator<string> {
  const { chain, action, targetId, actorId } = entry;
  if (action === 'template.published') return yield* compareTemplate(db, entry);
  const [kind, event] = action.split('.');
  if ((kind !== 'job' && kind !== 'material') || !['queued', 'approved', 'returned'].includes(event ?? '')) return;
  const detail = JSON.parse(entry.detail);
  const name = `${kind === 'job' ? 'Job' : 'Material submission'} ${targetId}`;
  const work = await (kind === 'job' ? findJob(db, targetId) : findMaterials(db, targetId));
  if (!work) return yield `${name} is missing.`;
  if (event !== 'queued') {
    const row = await db.selectFrom('qc_decisions').selectAll().where('id', '=', detail.decisionId).executeTakeFirst();
    if (row?.decision !== event || row?.remark !== detail.remark || row?.reviewerId !== actorId)
      yield `${name}: the decision on round ${detail.round} is missing or has been changed.`;
    if (work.round === detail.round && work.status !== event && work.status !== 'cancelled')
      yield `${name} was ${event}, but is now ${work.status}.`;
    return;
  }
  yield* compareFiles(db, detail.files);
  if (work.round !== detail.round) return;
  if (work.outletId !== chain) yield `${name} has been moved to another outlet.`;
  // The entries of 0.1.0 name no unit.
  if ('equipmentId' in work && 'equipmentId' in detail && work.equipmentId !== detail.equipmentId)
    yield `${name} has been given another unit.`;
  if ('templateId' in work && work.templateId !== detail.templateId) yield `${name} has been given another form.`;
  const same =
    'answers' in work
      ? work.answers === JSON.stringify(detail.answers) && work.assigneeId === actorId
      : work.lines === JSON.stringify(detail.lines) && work.note === detail.note && work.submitterId === actorId;
  if (!same) yield `${name}: the answers or author of round ${detail.round} have been changed.`;
}
