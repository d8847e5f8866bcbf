// Decoding photos takes far longer than storing them, so this check follows a job into the QC Queue.

import { type Flag, listedMediaIds, MINUTE } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import { chunksOf } from '../database/chunks.ts';
import type { Db, JobRow, MediaRow, Tables } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { findMedia } from '../files/media-rows.ts';
import { findJob, getForm, saveJob } from '../jobs/job-rows.ts';
import type { Services } from '../services.ts';
import { isSamePhoto, printOf, printsAgree, readCloseLook } from './photo-prints.ts';

/** About four months of one technician's work. An outlet's photos, and identical files, are compared without limit. */
const RECENT_PHOTOS = 5000;

/** Each wait is twice the one before, so the tries outlast a fault of two days. */
const FIRST_WAIT_MS = 10 * MINUTE;
const MOST_TRIES = 10;

type Print = Tables['photo_prints'];
type Check = Tables['photo_checks'];
type Findings = {
  job: JobRow;
  prints: Print[];
  matches: Tables['photo_matches'][];
  /** The keys of files that could not be compared, and what the store said if it was the cause. */
  unreadable: string[];
  storeError: unknown;
};

export async function queuePhotoCheck(tx: Tx, jobId: string): Promise<void> {
  // Not the clock, on which jobs of one push tie, so that each would count as the other's earlier use.
  const fresh = { queuedAt: tx.nextSeq(), failures: 0, nextTryAt: 0 };
  await tx.db
    .insertInto('photo_checks')
    .values({ jobId, ...fresh })
    .onConflict((conflict) => conflict.column('jobId').doUpdateSet(fresh))
    .execute();
  tx.notify('ops', 'photos');
}

/** A job's reused photos. With `regionId`, only those whose earlier use was in that region. */
export async function getReuseFlags(db: Db, jobId: string, regionId?: string): Promise<Flag[]> {
  const rows = await db
    .selectFrom('photo_matches')
    .innerJoin('media_items', 'media_items.id', 'otherMediaId')
    .innerJoin('jobs', 'jobs.id', 'otherJobId')
    .innerJoin('outlets', 'outlets.id', 'jobs.outletId')
    .select([
      'photo_matches.fieldKey',
      'mediaId',
      'media_items.id',
      'remoteKey',
      'sizeBytes',
      'capturedAt',
      'otherJobId as jobId',
      'outlets.name as outletName',
    ])
    .where('photo_matches.jobId', '=', jobId)
    .$if(regionId !== undefined, (query) => query.where('jobs.regionId', '=', regionId as string))
    .orderBy('mediaId')
    .execute();
  return rows.map(({ fieldKey, mediaId, ...match }) => ({ code: 'reused_photo', fieldKey, mediaId, match }));
}

export const withReuseFlags = (job: JobRow, reused: Flag[]): Flag[] => [
  ...(JSON.parse(job.flags) as Flag[]).filter(({ code }) => code !== 'reused_photo'),
  ...reused,
];

/** Photos of other jobs that were seen before `before`, so that only the later use is ever flagged. */
const earlierPrints = (db: Db, job: JobRow, before: number) =>
  db
    .selectFrom('photo_prints')
    .select(['mediaId', 'jobId', 'print', 'seenAt'])
    .where('jobId', '!=', job.id)
    .where('seenAt', '<=', before);

async function comparePhotos({ db, files }: Services, { jobId, queuedAt }: Check): Promise<Findings> {
  const job = (await findJob(db, jobId)) as JobRow;
  const form = await getForm(db, job);
  const photos = (await findMedia(db, listedMediaIds(form.fields, form.answers))).filter(
    ({ kind, storedAt }) => kind !== 'voice' && kind !== 'signature' && storedAt !== null,
  );
  const candidates = [
    ...(await earlierPrints(db, job, queuedAt).where('outletId', '=', job.outletId).execute()),
    ...(await earlierPrints(db, job, queuedAt)
      .where('ownerId', '=', job.assigneeId)
      .orderBy('seenAt', 'desc')
      .limit(RECENT_PHOTOS)
      .execute()),
  ]
    .map((other) => ({ ...other, print: Buffer.from(other.print, 'base64') }))
    .sort((one, other) => one.seenAt - other.seenAt);

  const unreadable = new Set<string>();
  let storeError: unknown;

  /** Null if the photo is missing or damaged, and undefined if the store failed. */
  async function lookAt(photo: MediaRow): Promise<Buffer | null | undefined> {
    const closeLook = await readCloseLook(files, photo).catch((error: unknown) => {
      storeError = error;
      return undefined;
    });
    if (!closeLook) unreadable.add(photo.remoteKey);
    return closeLook;
  }

  async function findEarlierUse(
    photo: MediaRow,
    closeLook: Buffer | null,
    print: Buffer,
    before: number,
  ): Promise<Pick<Print, 'mediaId' | 'jobId'> | undefined> {
    const identical = await earlierPrints(db, job, before)
      .where('sha256', '=', photo.sha256)
      .orderBy('seenAt')
      .limit(1)
      .executeTakeFirst();
    if (identical) return identical;
    for (const other of candidates
      .filter((candidate) => candidate.seenAt <= before && printsAgree(print, candidate.print))
      .slice(0, 20)) {
      const [item] = await findMedia(db, [other.mediaId]);
      const otherLook = item && (await lookAt(item));
      if (closeLook && otherLook && isSamePhoto(closeLook, otherLook)) return other;
    }
  }

  const prints: Print[] = [];
  const matches: Tables['photo_matches'][] = [];
  for (const photo of photos) {
    const closeLook = await lookAt(photo);
    if (closeLook === undefined) continue;
    const print = printOf(closeLook);
    if (!print) continue;
    const known = await db
      .selectFrom('photo_prints')
      .select('seenAt')
      .where('mediaId', '=', photo.id)
      .executeTakeFirst();
    const other = await findEarlierUse(photo, closeLook, print, known?.seenAt ?? queuedAt);
    if (other)
      matches.push({
        jobId,
        fieldKey: photo.fieldKey,
        mediaId: photo.id,
        otherMediaId: other.mediaId,
        otherJobId: other.jobId,
      });
    if (!known)
      prints.push({
        mediaId: photo.id,
        jobId,
        ownerId: photo.ownerId,
        outletId: job.outletId,
        sha256: photo.sha256,
        print: print.toString('base64'),
        seenAt: queuedAt,
      });
  }

  return { job, prints, matches, unreadable: [...unreadable], storeError };
}

/** Ends a check, or sets its next try. False if another process finished first, or a later round waits in its place. */
async function claimCheck({ db, now }: Tx, check: Check, tryAgain: boolean): Promise<boolean> {
  const later = { failures: check.failures + 1, nextTryAt: now + FIRST_WAIT_MS * 2 ** check.failures };
  const { jobId, queuedAt, failures } = check;
  const taken = await db
    .deleteFrom('photo_checks')
    .where(({ and }) => and({ jobId, queuedAt, failures }))
    .returning('jobId')
    .executeTakeFirst();
  if (taken && tryAgain)
    await db
      .insertInto('photo_checks')
      .values({ ...check, ...later })
      .execute();
  return taken !== undefined;
}

async function saveFindings(tx: Tx, check: Check, { job, prints, matches }: Findings): Promise<void> {
  for (const chunk of chunksOf(prints))
    await tx.db
      .insertInto('photo_prints')
      .values(chunk)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  const before = await tx.db.deleteFrom('photo_matches').where('jobId', '=', job.id).returning('mediaId').execute();
  if (matches.length === 0) return;
  for (const chunk of chunksOf(matches)) await tx.db.insertInto('photo_matches').values(chunk).execute();
  const current = (await findJob(tx.db, job.id)) as JobRow;
  const flags = JSON.stringify(withReuseFlags(current, await getReuseFlags(tx.db, job.id, current.regionId)));
  const isRepeat = check.failures > 0 && before.length === matches.length && flags === current.flags;
  if (isRepeat) return;
  await audit(tx, [
    { outletId: job.outletId, actorId: null, action: 'job.photos_reused', targetId: job.id, detail: { matches } },
  ]);
  if (current.round === job.round) await saveJob(tx, current, { ...current, flags });
}

/**
 * Checks the job that has waited longest, and resolves to whether there was one. A photo that cannot be read is left
 * out and named in the job's audit trail. If the store failed, which may pass, the job is first checked again later.
 */
export async function checkNextPhotos(services: Services, onError: (error: unknown) => void): Promise<boolean> {
  const check = await services.db
    .selectFrom('photo_checks')
    .selectAll()
    .where('nextTryAt', '<=', services.now())
    .orderBy('queuedAt')
    .limit(1)
    .executeTakeFirst();
  if (!check) return false;
  const hasTriesLeft = check.failures + 1 < MOST_TRIES;
  try {
    const findings = await comparePhotos(services, check);
    const { job, unreadable, storeError } = findings;
    const tryAgain = storeError !== undefined && hasTriesLeft;
    await services.write(async (tx) => {
      if (!(await claimCheck(tx, check, tryAgain))) return;
      await saveFindings(tx, check, findings);
      if (tryAgain || unreadable.length === 0) return;
      const entry = { outletId: job.outletId, actorId: null, targetId: job.id, detail: { unreadable } };
      await audit(tx, [{ ...entry, action: 'job.photos_not_compared' }]);
    });
    if (unreadable.length > 0)
      onError(new Error(`The check for reused photos could not read ${unreadable.join(', ')}.`, { cause: storeError }));
  } catch (cause) {
    onError(new Error(`The photos of job ${check.jobId} could not be checked for reuse.`, { cause }));
    await services.write((tx) => claimCheck(tx, check, hasTriesLeft));
  }
  return true;
}
