// A submission is small and written on one screen, so it is merged whole, by the rule for a single answer.

import {
  areLinesComplete,
  beats,
  canReopen,
  INVALID_SUBMISSION,
  isClosedTo,
  MediaItem,
  PushedMaterials,
  type Rejection,
  rejectionFor,
  type User,
} from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import { differencesOf } from '../audit/differences.ts';
import type { MaterialRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { declareMedia, findMedia, toAuditedFile } from '../files/media-rows.ts';
import { findJob, hasHeld } from '../jobs/job-rows.ts';
import { findOutlet } from '../outlets/outlets.ts';
import { applyHeldDecision } from '../qc/decisions.ts';
import { hasWorkedAt } from '../sync/former-scope.ts';
import { type PushUnit, refusalFor, requireFewDevices, rowsOf } from '../sync/push-unit.ts';
import { findMaterials, linesOf, materialReview, saveMaterials } from './material-rows.ts';

/** An invalid submission becomes a draft again; a valid one enters the QC Queue once its photo is stored. */
async function judge(tx: Tx, row: MaterialRow): Promise<MaterialRow> {
  const [photo] = await findMedia(tx.db, row.photoId ? [row.photoId] : []);
  if (!areLinesComplete(linesOf(row)))
    return { ...row, status: 'draft', problem: 'Each line needs a name, a quantity above zero and a unit.' };
  if (photo && (photo.submissionId !== row.id || photo.kind !== 'photo'))
    return { ...row, status: 'draft', problem: 'The photo was not taken for these materials.' };
  if (row.photoId && !photo?.storedAt) return row;
  const { round, jobId, note, submittedAt } = row;
  const detail = { round, jobId, lines: linesOf(row), note, submittedAt, files: photo ? [toAuditedFile(photo)] : [] };
  await audit(tx, [
    { outletId: row.outletId, actorId: row.submitterId, action: 'material.queued', targetId: row.id, detail },
  ]);
  return { ...row, frozenRound: round, queuedAt: tx.now };
}

async function settle(tx: Tx, before: MaterialRow | undefined, changed: MaterialRow): Promise<MaterialRow> {
  const row = canReopen(changed) ? await judge(tx, changed) : changed;
  if (row === before) return row;
  const saved = await saveMaterials(tx, before, row);
  if (saved.frozenRound > (before?.frozenRound ?? 0)) await applyHeldDecision(tx, materialReview, saved);
  return saved;
}

export async function onMaterialsPhotoStored(tx: Tx, id: string): Promise<void> {
  const row = await findMaterials(tx.db, id);
  if (row) await settle(tx, row, row);
}

async function begin(tx: Tx, user: User, { id, outletId, jobId }: PushedMaterials): Promise<MaterialRow> {
  const outlet = await findOutlet(tx.db, outletId);
  const job = jobId ? await findJob(tx.db, jobId) : undefined;
  const ownJob = job && hasHeld(job, user.id) ? job : undefined;
  if (!outlet) throw refusalFor('unknown_outlet');
  if (!(ownJob?.outletId === outletId || (await hasWorkedAt(tx.db, user, outlet)))) throw refusalFor('not_your_region');
  return {
    id,
    outletId,
    regionId: outlet.regionId,
    jobId: job && !ownJob ? null : jobId,
    submitterId: user.id,
    status: 'draft',
    round: 1,
    frozenRound: 0,
    lines: '[]',
    note: '',
    photoId: null,
    submittedAt: null,
    queuedAt: null,
    decidedAt: null,
    qcRemark: null,
    problem: null,
    deviceId: '',
    rev: 0,
    editedAt: 0,
    revs: '{}',
    createdAt: tx.now,
    updatedAt: tx.now,
    seq: 0,
    reviewSeq: null,
  };
}

/** Takes in one submission's pushed rows, all or none. */
export async function acceptMaterials(tx: Tx, unit: PushUnit): Promise<Rejection[]> {
  const { user, id } = unit;
  const pushed = rowsOf(unit, 'material_submissions', PushedMaterials).at(-1);
  const stored = await findMaterials(tx.db, id);
  const current = stored ?? (pushed && (await begin(tx, user, pushed)));
  if (current?.submitterId !== user.id) throw refusalFor('not_your_materials');
  await declareMedia(tx, user, rowsOf(unit, 'media_items', MediaItem));
  if (!pushed) return [];

  const { status, round, deviceId, rev, note, photoId } = pushed;
  const content = { lines: JSON.stringify(pushed.lines), note, photoId };
  const edit = { round, deviceId, rev, updatedAt: Math.min(pushed.updatedAt, tx.now) };
  const revs: Record<string, number> = JSON.parse(current.revs);
  requireFewDevices(Object.keys({ ...revs, [deviceId]: rev }).length);
  const fresh = rev > (revs[deviceId] ?? -1);
  const wins = fresh && !isClosedTo(current, round) && beats(edit, { ...current, updatedAt: current.editedAt });
  const differs = differencesOf(current, content) !== null;
  if (fresh) {
    const loser = wins ? current : { ...edit, ...content };
    if (stored && differs && (!wins || deviceId !== current.deviceId)) {
      const detail = {
        round: loser.round,
        deviceId: loser.deviceId,
        lines: linesOf(loser),
        note: loser.note,
        photoId: loser.photoId,
      };
      await audit(tx, [
        { outletId: current.outletId, actorId: user.id, action: 'material.superseded', targetId: id, detail },
      ]);
    }
    const submittedAt = status === 'submitted' ? Math.min(pushed.submittedAt ?? tx.now, tx.now) : current.submittedAt;
    const applied = wins && {
      ...content,
      status,
      round,
      deviceId,
      rev,
      editedAt: edit.updatedAt,
      submittedAt,
      problem: null,
      updatedAt: tx.now,
    };
    const saved = await settle(tx, stored, {
      ...current,
      ...applied,
      revs: JSON.stringify({ ...revs, [deviceId]: rev }),
    });
    if (wins)
      return saved.problem
        ? [
            {
              table: 'material_submissions',
              id,
              error: INVALID_SUBMISSION,
              reason: INVALID_SUBMISSION,
              message: saved.problem,
            },
          ]
        : [];
  }
  // The phone may have lost the first reply, and kept its own version against a pull since.
  if (!fresh) await saveMaterials(tx, current, current);
  if (!differs || (deviceId === current.deviceId && rev <= current.rev)) return [];
  return [{ table: 'material_submissions', id, ...rejectionFor('other_materials') }];
}
