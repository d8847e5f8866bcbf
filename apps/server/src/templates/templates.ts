import { randomUUID } from 'node:crypto';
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
    .limit(1)
    .executeTakeFirst();
}

export async function publishTemplate(
  tx: Tx,
  actorId: string | null,
  jobType: JobType,
  steps: readonly Step[],
): Promise<TemplateRef> {
  const latest = await getLatestTemplate(tx.db, jobType);
  const template = { id: randomUUID(), jobType, version: (latest?.version ?? 0) + 1 };
  await tx.db
    .insertInto('form_templates')
    .values({ ...template, steps: JSON.stringify(steps), publishedAt: tx.now, seq: tx.nextSeq() })
    .execute();
  await audit(tx, [
    { actorId, action: 'template.published', targetId: template.id, detail: { jobType, version: template.version } },
  ]);
  return template;
}
