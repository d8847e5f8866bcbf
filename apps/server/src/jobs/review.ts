import type { JobRow } from '../database/tables.ts';
import type { ReviewTarget } from '../qc/decisions.ts';
import { findJob, saveJob } from './job-rows.ts';
import { readStoredAnswers, valuesOf } from './stored-answers.ts';

export const jobReview: ReviewTarget<JobRow> = {
  type: 'job',
  find: findJob,
  authorOf: (job) => job.assigneeId,
  resend: async (tx, job) => void (await saveJob(tx, job, job)),
  async apply(tx, job, { decision, remark, fieldNotes }) {
    const returnedAnswers =
      decision === 'returned' ? JSON.stringify(valuesOf(readStoredAnswers(job))) : job.returnedAnswers;
    await saveJob(tx, job, {
      ...job,
      status: decision,
      qcRemark: remark || null,
      fieldNotes,
      returnedAnswers,
      decidedAt: tx.now,
      updatedAt: tx.now,
    });
  },
};
