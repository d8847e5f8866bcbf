import { answerId, haveSameTerms, jobConversationId, listedMediaIds } from '@field-service/domain';
import type { JobRow } from '../database/tables.ts';
import { toPulledMedia } from '../files/media-rows.ts';
import { addConversations } from '../messages/message-pull.ts';
import { addPlaces } from '../outlets/outlet-pull.ts';
import { addDecisions } from '../qc/decision-pull.ts';
import { assignmentOf, sealJob } from '../sync/seal.ts';
import { workSource } from '../sync/work-source.ts';
import { getSteps } from '../templates/templates.ts';
import { findLateWorkOfCancelled } from './late-work.ts';
import { readStoredAnswers, valuesOf } from './stored-answers.ts';

/**
 * A job always travels with all that it needs, so a phone that has just been given it is not left short.
 * Its template is not among that: it is older than the job and goes to everyone.
 */
export const jobSource = workSource<JobRow, 'assigneeId'>('jobs', 'assigneeId', async (db, jobs, page, range) => {
  const { user, install } = range;
  const listed = new Set<string>();
  const lateWork = await findLateWorkOfCancelled(db, jobs, user.id);
  for (const stored of jobs) {
    // A cancelled job shows its technician what came too late as well, or their visit would look erased.
    const late = lateWork.findLast((work) => work.jobId === stored.id && haveSameTerms(work, stored));
    const row = late ? { ...stored, answers: late.answers } : stored;
    const {
      answers: _,
      authorName,
      revs,
      submittedFrom,
      clockOffsetMs,
      formerAssignees,
      approvedOn,
      givenAt,
      createdBy,
      createdAt,
      seq,
      reviewSeq,
      ...job
    } = row;
    // Flags and effects are for the reviewer, and may name other people's work.
    const own =
      user.role === 'technician'
        ? {
            flags: '[]',
            effect: null,
            seal: sealJob(install, { ...assignmentOf(stored), ...(late && { begun: false }) }),
          }
        : { seal: null };
    page.add('jobs', { ...job, assigneeName: authorName, ...own });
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
  await addDecisions(db, 'job', jobs, page, range);
  await addPlaces(db, jobs, page, range);
  await addConversations(db, user, ids.map(jobConversationId), page);
});
