import { offeredPin } from '@field-service/domain';
import { dayOf } from '../calendar.ts';
import type { JobRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { applyApproval } from '../lifecycle/approval.ts';
import { updateOutlets } from '../outlets/outlet-changes.ts';
import { findOutlet, toOutlet } from '../outlets/outlets.ts';
import type { ReviewTarget } from '../qc/decisions.ts';
import { findJob, getForm, saveJob } from './job-rows.ts';
import { readStoredAnswers, valuesOf } from './stored-answers.ts';

async function movePin(tx: Tx, job: JobRow, reviewerId: string): Promise<void> {
  const outlet = await findOutlet(tx.db, job.outletId);
  const pin = outlet && offeredPin(await getForm(tx.db, job), outlet);
  if (pin) await updateOutlets(tx, reviewerId, [{ ...toOutlet(outlet), ...pin }]);
}

export const jobReview: ReviewTarget<JobRow> = {
  type: 'job',
  find: findJob,
  authorOf: (job) => job.assigneeId,
  resend: async (tx, job) => void (await saveJob(tx, job, job)),
  async apply(tx, job, { decision, remark, fieldNotes, reviewerId, movePin: movesPin }) {
    const returned = decision === 'returned' && {
      returnedAnswers: JSON.stringify(valuesOf(readStoredAnswers(job))),
      effect: null,
    };
    const decided = await saveJob(tx, job, {
      ...job,
      ...returned,
      status: decision,
      qcRemark: remark || null,
      fieldNotes,
      decidedAt: tx.now,
      approvedOn: decision === 'approved' ? dayOf(tx.now, tx.timeZone) : null,
      updatedAt: tx.now,
    });
    if (job.round === job.firstRound)
      tx.tally(
        {
          regionId: job.regionId,
          subject: job.assigneeId,
          status: `first_${decision}`,
          period: job.scheduledDate.slice(0, 7),
        },
        1,
      );
    if (decision === 'approved') await applyApproval(tx, reviewerId, decided);
    if (movesPin) await movePin(tx, job, reviewerId);
  },
};
