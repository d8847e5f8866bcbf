// Decoding photos takes far longer than storing them, so this check follows a job into the QC Queue.

import { type Flag, listedMediaIds } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import type { Db, JobRow, MediaRow, Tables } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { readWhole } from '../files/file-store.ts';
import { findMedia } from '../files/media-rows.ts';
import { findJob, getForm, saveJob } from '../jobs/job-rows.ts';
import type { Services } from '../services.ts';
import { isSamePhoto, printOf, printsAgree } from './photo-prints.ts';

/** About four months of one technician's work. An outlet's photos, and identical files, are compared without limit. */
const RECENT_PHOTOS = 5000;

type Print = Tables['photo_prints'];

export async function queuePhotoCheck(tx: Tx, jobId: string): Promise<void> {
  await tx.db
    .insertInto('photo_checks')
    .values({ jobId, queuedAt: tx.now })
    .onConflict((conflict) => conflict.column('jobId').doUpdateSet({ queuedAt: tx.now }))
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

async function checkJob({ db, files, write }: Services, jobId: string, queuedAt: number): Promise<void> {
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

  async function findEarlierUse(
    photo: MediaRow,
    bytes: Buffer,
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
      const otherBytes = item && (await readWhole(files, item.remoteKey));
      if (otherBytes && (await isSamePhoto(bytes, otherBytes))) return other;
    }
  }

  const prints: Print[] = [];
  const matches: Tables['photo_matches'][] = [];
  for (const photo of photos) {
    const bytes = await readWhole(files, photo.remoteKey);
    const print = bytes && (await printOf(bytes));
    if (!print) continue;
    const known = await db
      .selectFrom('photo_prints')
      .select('seenAt')
      .where('mediaId', '=', photo.id)
      .executeTakeFirst();
    const other = await findEarlierUse(photo, bytes, print, known?.seenAt ?? queuedAt);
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

  await write(async (tx) => {
    // Another process may have finished first, or a later round may wait in this one's place.
    const taken = await tx.db
      .deleteFrom('photo_checks')
      .where('jobId', '=', jobId)
      .where('queuedAt', '=', queuedAt)
      .returning('jobId')
      .execute();
    if (taken.length === 0) return;
    if (prints.length > 0)
      await tx.db
        .insertInto('photo_prints')
        .values(prints)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    await tx.db.deleteFrom('photo_matches').where('jobId', '=', jobId).execute();
    if (matches.length === 0) return;
    await tx.db.insertInto('photo_matches').values(matches).execute();
    await audit(tx, [
      { outletId: job.outletId, actorId: null, action: 'job.photos_reused', targetId: jobId, detail: { matches } },
    ]);
    const current = (await findJob(tx.db, jobId)) as JobRow;
    if (current.round !== job.round) return;
    await saveJob(tx, current, {
      ...current,
      flags: JSON.stringify(withReuseFlags(current, await getReuseFlags(tx.db, jobId, current.regionId))),
    });
  });
}

/** Checks the job that has waited longest, and resolves to whether there was one. */
export async function checkNextPhotos(services: Services): Promise<boolean> {
  const next = await services.db.selectFrom('photo_checks').selectAll().orderBy('queuedAt').limit(1).executeTakeFirst();
  if (next) await checkJob(services, next.jobId, next.queuedAt);
  return next !== undefined;
}
