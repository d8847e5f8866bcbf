import {
  type Answers,
  JobFilter,
  type JobRecord,
  jobConversationId,
  readValue,
  type Step,
} from '@field-service/domain';
import * as v from 'valibot';
import type { Db, JobRow } from '../database/tables.ts';
import { findMedia } from '../files/media-rows.ts';
import { signedUrl } from '../files/signed-urls.ts';
import { findMessagesOf } from '../messages/message-pull.ts';
import { findUnit } from '../outlets/equipment.ts';
import { getReuseFlags, withReuseFlags } from '../qc/reused-photos.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { getSteps } from '../templates/templates.ts';
import { queryJobs } from './job-list.ts';
import { findJob } from './job-rows.ts';
import { readStoredAnswers, valuesOf } from './stored-answers.ts';

export async function requireJob(db: Db, id: string): Promise<JobRow> {
  const job = await findJob(db, id);
  if (!job) throw new Refusal(404, 'not_found', 'There is no such job.');
  return job;
}

export function findDecisions(db: Db, jobId: string): Promise<JobRecord['decisions']> {
  return db
    .selectFrom('qc_decisions')
    .select(['id', 'round', 'reviewerName', 'decision', 'remark', 'fieldNotes', 'decidedAt'])
    .where('targetId', '=', jobId)
    .where('targetType', '=', 'job')
    .where('outcome', '=', 'applied')
    .orderBy('round')
    .execute();
}

/** By id, the outlets that any of these sets of answers picks. */
export async function getOutletNames(db: Db, steps: Step[], answerSets: Answers[]): Promise<Record<string, string>> {
  const pickers = steps.flatMap((step) => step.fields).filter(({ kind }) => kind === 'outlet');
  const ids = answerSets.flatMap((answers) => pickers.flatMap(({ key }) => readValue('outlet', answers[key]) ?? []));
  if (ids.length === 0) return {};
  const outlets = await db.selectFrom('outlets').select(['id', 'name', 'code']).where('id', 'in', ids).execute();
  return Object.fromEntries(outlets.map(({ id, name, code }) => [id, `${name} (${code})`]));
}

/** Everything that operations see of one job. */
export async function getJobRecord(services: Services, id: string): Promise<JobRecord> {
  const { db } = services;
  const job = await requireJob(db, id);
  const listed = await queryJobs(db, v.parse(JobFilter, {}), '').where('id', '=', id).executeTakeFirstOrThrow();
  const steps = await getSteps(db, job.templateId);
  const trail = await db
    .selectFrom('audit_log')
    .leftJoin('users', 'users.id', 'actorId')
    .select(['at', 'action', 'users.name as actorName', 'detail', 'hash'])
    .where('targetId', '=', id)
    .orderBy('at')
    .orderBy('position')
    .execute();
  const rounds = trail
    .filter(({ action }) => action === 'job.queued')
    .map(({ at, actorName, detail }) => {
      const { round, answers } = JSON.parse(detail);
      return { round, authorName: actorName ?? '', queuedAt: at, answers: valuesOf(answers) };
    });
  const late = await db
    .selectFrom('late_work')
    .innerJoin('users', 'users.id', 'authorId')
    .innerJoin('outlets', 'outlets.id', 'outletId')
    .select(['late_work.id', 'users.name as authorName', 'reason', 'state', 'updatedAt', 'answers'])
    .select(['outletId', 'outlets.name as outletName', 'templateId'])
    .where('jobId', '=', id)
    .orderBy('updatedAt')
    .execute();
  const lateWork = await Promise.all(
    late.map(async ({ outletId, outletName, templateId, ...work }) => ({
      ...work,
      answers: valuesOf(readStoredAnswers(work)),
      outletName: outletId === job.outletId ? null : outletName,
      steps: templateId === job.templateId ? null : await getSteps(db, templateId),
    })),
  );
  const unit = await findUnit(db, job.equipmentId ?? '');
  const answers = valuesOf(readStoredAnswers(job));
  const messages = (await findMessagesOf(db, [jobConversationId(id)])).map(({ seq, ...message }) => message);
  const reused = await getReuseFlags(db, id);
  const otherIds = [
    ...messages.flatMap(({ voiceId }) => voiceId ?? []),
    ...reused.flatMap((flag) => ('match' in flag ? flag.match.id : [])),
  ];
  const media = [
    ...(await db.selectFrom('media_items').selectAll().where('jobId', '=', id).execute()),
    ...(await findMedia(db, otherIds)),
  ];
  return {
    ...listed,
    round: job.round,
    equipmentId: unit?.id ?? null,
    serial: unit?.serial ?? null,
    steps,
    answers,
    evidence: Object.fromEntries(
      media.map(({ id: mediaId, remoteKey, storedAt, kind, capturedAt, lat, lng }) => [
        mediaId,
        { url: storedAt === null ? null : signedUrl(services, 'GET', remoteKey), kind, capturedAt, lat, lng },
      ]),
    ),
    outletNames: await getOutletNames(db, steps, [answers, ...[...rounds, ...lateWork].map((work) => work.answers)]),
    flags: withReuseFlags(job, reused),
    effect: JSON.parse(job.effect ?? 'null'),
    rounds,
    decisions: await findDecisions(db, id),
    lateWork,
    messages,
    trail,
  };
}
