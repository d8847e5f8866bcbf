import { answerId, KEEP_DECIDED_MS, listedMediaIds } from '@field-service/domain';
import type { Db, JobRow } from '../database/tables.ts';
import { toPulledMedia } from '../files/media-rows.ts';
import { EQUIPMENT_COLUMNS, OUTLET_COLUMNS } from '../outlets/outlet-pull.ts';
import { addDecisions } from '../qc/decisions.ts';
import { type Page, pullSource } from '../sync/page.ts';
import { canSeeWork } from '../sync/scope.ts';
import { getSteps } from '../templates/templates.ts';
import { readStoredAnswers, valuesOf } from './stored-answers.ts';

type NamedJob = JobRow & { assigneeName: string };

/**
 * A job always travels with all that it needs, so a phone that has just been given it is not left short.
 * Its template is not among that: it is older than the job and goes to everyone.
 */
async function addJobs(db: Db, jobs: NamedJob[], page: Page): Promise<void> {
  const listed = new Set<string>();
  for (const row of jobs) {
    const {
      answers: _,
      revs,
      submittedFrom,
      clockOffsetMs,
      formerAssignees,
      createdBy,
      createdAt,
      seq,
      reviewSeq,
      ...job
    } = row;
    page.add('jobs', job);
    const answers = readStoredAnswers(row);
    for (const [fieldKey, answer] of Object.entries(answers))
      page.add('answers', { id: answerId(job.id, fieldKey), jobId: job.id, fieldKey, ...answer });
    if (job.status === 'assigned') continue;
    const fields = (await getSteps(db, job.templateId)).flatMap((step) => step.fields);
    for (const values of [valuesOf(answers), JSON.parse(job.returnedAnswers ?? '{}')]) {
      for (const mediaId of listedMediaIds(fields, values)) listed.add(`${job.id} ${job.assigneeId} ${mediaId}`);
    }
  }

  const ids = jobs.map((job) => job.id);
  for (const item of await db.selectFrom('media_items').selectAll().where('jobId', 'in', ids).execute()) {
    if (listed.has(`${item.jobId} ${item.ownerId} ${item.id}`)) page.add('media_items', toPulledMedia(item));
  }
  await addDecisions(db, 'job', jobs, page);

  const outletIds = jobs.map((job) => job.outletId);
  for (const outlet of await db.selectFrom('outlets').select(OUTLET_COLUMNS).where('id', 'in', outletIds).execute())
    page.add('outlets', outlet);
  const unitIds = jobs.flatMap((job) => job.equipmentId ?? []);
  if (unitIds.length === 0) return;
  for (const unit of await db.selectFrom('equipment').select(EQUIPMENT_COLUMNS).where('id', 'in', unitIds).execute())
    page.add('equipment', unit);
}

export const jobSource = pullSource<NamedJob>({
  weight: 1,
  // The counter never runs behind the clock, so a first pull skips long-finished jobs by their counter value.
  // A later pull cannot: a phone that was away for months must still hear that its jobs were decided.
  async find(db, { user, now, after, upTo, limit }) {
    const jobs = db
      .selectFrom('jobs')
      .innerJoin('users', 'users.id', 'jobs.assigneeId')
      .selectAll('jobs')
      .select('users.name as assigneeName')
      .limit(limit);
    if (user.role === 'technician') {
      const recent = now - KEEP_DECIDED_MS.technician;
      return jobs
        .where('assigneeId', '=', user.id)
        .where('seq', '>', after)
        .where('seq', '<=', upTo)
        .$if(after <= 1, (first) =>
          first.where((job) => job.or([job('seq', '>=', recent), job('status', 'not in', ['approved', 'cancelled'])])),
        )
        .orderBy('seq')
        .execute();
    }
    if (user.role !== 'supervisor' || user.regionIds.length === 0) return [];
    const rows = await jobs
      .where('regionId', 'in', user.regionIds)
      .where('reviewSeq', '>', after)
      .where('reviewSeq', '<=', upTo)
      .$if(after <= 1, (first) =>
        first.where((job) =>
          job.or([job('reviewSeq', '>=', now - KEEP_DECIDED_MS.supervisor), job('status', '=', 'submitted')]),
        ),
      )
      .orderBy('reviewSeq')
      .execute();
    return rows.map((job) => ({ ...job, seq: job.reviewSeq as number }));
  },
  async add(db, jobs, page, { user, now, after }) {
    const visible: NamedJob[] = [];
    for (const job of jobs) {
      if (canSeeWork(user, job, job.assigneeId, now)) visible.push(job);
      else if (after > 1) page.remove('jobs', job.id);
    }
    if (visible.length > 0) await addJobs(db, visible, page);
  },
});
