import { haveSameTerms, type Terms, termsOf } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import type { Db, JobRow, OutletRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { findOutlet } from '../outlets/outlets.ts';
import { refusalFor } from '../sync/push-unit.ts';
import type { TemplateRef } from '../templates/templates.ts';
import { saveJob } from './job-rows.ts';

/** The unit is not looked for: after a restore, the approval that brought it into the records may be yet to come back. */
export async function requireTerms(
  db: Db,
  { outletId, templateId }: Terms,
): Promise<{ outlet: OutletRow; template: TemplateRef }> {
  const outlet = await findOutlet(db, outletId);
  if (!outlet) throw refusalFor('unknown_outlet');
  const template = await db
    .selectFrom('form_templates')
    .select(['id', 'jobType', 'version'])
    .where('id', '=', templateId)
    .executeTakeFirst();
  if (!template) throw refusalFor('unknown_template');
  return { outlet, template };
}

/** Puts a job that has no answers on another outlet, unit or version of its form. */
export async function moveJob(tx: Tx, actorId: string | null, job: JobRow, terms: Terms): Promise<JobRow> {
  if (haveSameTerms(job, terms)) return job;
  const { outlet, template } = await requireTerms(tx.db, terms);
  const detail = { from: termsOf(job), to: termsOf(terms) };
  await audit(tx, [{ outletId: outlet.id, actorId, action: 'job.moved', targetId: job.id, detail }]);
  return saveJob(tx, job, {
    ...job,
    ...detail.to,
    regionId: outlet.regionId,
    templateVersion: template.version,
    updatedAt: tx.now,
  });
}
