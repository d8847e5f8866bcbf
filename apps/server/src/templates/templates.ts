import { hash, randomUUID } from 'node:crypto';
import type { FormTemplate, JobType, Step } from '@field-service/domain';
import { audit } from '../audit/audit-log.ts';
import type { Db } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';

export type TemplateRef = Omit<FormTemplate, 'steps'>;

/** A published version never changes and its id is random, so this cache cannot go stale. */
const stepsById = new Map<string, Step[]>();

export async function getSteps(db: Db, templateId: string): Promise<Step[]> {
  const cached = stepsById.get(templateId);
  if (cached) return cached;
  const row = await db
    .selectFrom('form_templates')
    .select('steps')
    .where('id', '=', templateId)
    .executeTakeFirstOrThrow();
  const steps: Step[] = JSON.parse(row.steps);
  stepsById.set(templateId, steps);
  return steps;
}

export function getLatestTemplate(db: Db, jobType: JobType): Promise<TemplateRef | undefined> {
  return db
    .selectFrom('form_templates')
    .select(['id', 'jobType', 'version'])
    .where('jobType', '=', jobType)
    .orderBy('version', 'desc')
    .orderBy('seq')
    .limit(1)
    .executeTakeFirst();
}

export async function storeTemplate(tx: Tx, actorId: string | null, template: FormTemplate): Promise<void> {
  const { id, jobType, version, steps } = template;
  await tx.db
    .insertInto('form_templates')
    .values({ ...template, publishedAt: tx.now, seq: tx.nextSeq() })
    .execute();
  await audit(tx, [
    {
      actorId,
      action: 'template.published',
      targetId: id,
      detail: { jobType, version, sha256: hash('sha256', steps) },
    },
  ]);
}

export async function publishTemplate(
  tx: Tx,
  actorId: string | null,
  jobType: JobType,
  steps: readonly Step[],
): Promise<TemplateRef> {
  const latest = await getLatestTemplate(tx.db, jobType);
  const template = { id: randomUUID(), jobType, version: (latest?.version ?? 0) + 1 };
  await storeTemplate(tx, actorId, { ...template, steps: JSON.stringify(steps) });
  return template;
}
