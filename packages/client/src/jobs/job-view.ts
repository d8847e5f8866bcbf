import {
  type Answer,
  type Answers,
  type EffectSummary,
  type Equipment,
  type FieldNotes,
  type Flag,
  type Job,
  type PastVisit,
  type PulledMedia,
  type QcDecision,
  type Records,
  type Step,
  type SubmissionFault,
  type VisibleForm,
  visibleForm,
} from '@field-service/domain';
import { Failure } from '../failure.ts';
import type { Device } from '../phone.ts';
import type { Refusal, UploadState } from '../store/schema.ts';
import type { Live, Store } from '../store/store.ts';
import { type SyncState, UNSENT_WORK } from '../sync/unsent.ts';

/** `uploadState` is null for a file that another device captured. */
export type MediaView = PulledMedia & { uploadState: UploadState | null; uploadProblem: string | null };

/** Everything that a screen shows of one job. */
export type JobView = {
  job: Job;
  outlet: Records['outlets'];
  equipment: Equipment | null;
  /** The pinned template, whole. */
  steps: Step[];
  /** All answers, those of hidden fields too. */
  answers: Answers;
  form: VisibleForm;
  media: ReadonlyMap<string, MediaView>;
  flags: Flag[];
  /** Why the server kept the submission as a draft. */
  faults: SubmissionFault[];
  fieldNotes: FieldNotes;
  decisions: QcDecision[];
  effect: EffectSummary | null;
  /** The answers as they were when the job was last returned. */
  earlierAnswers: Answers | null;
  /** Approved visits to the job's unit, or if it has none to its outlet. */
  pastVisits: PastVisit[];
  syncState: SyncState;
  /** Why the server will not take this job's changes. */
  refusal: Refusal | null;
};

/** A published template never changes, and parsing it for each keystroke would show. */
const stepsById = new Map<string, Step[]>();

export async function getSteps(store: Store, templateId: string): Promise<Step[]> {
  const cached = stepsById.get(templateId);
  if (cached) return cached;
  const template = await store.get('form_templates', templateId);
  if (!template) throw new Failure('unknown_template', "This job's form has not reached the phone yet.");
  const steps: Step[] = JSON.parse(template.steps);
  stepsById.set(templateId, steps);
  return steps;
}

export async function getAnswers(store: Store, job: Job): Promise<Answers> {
  const rows = await store.select<Answer>(
    'select fieldKey, value from answers where jobId = ? and round >= ?',
    job.id,
    job.firstRound,
  );
  return Object.fromEntries(rows.map(({ fieldKey, value }) => [fieldKey, JSON.parse(value)]));
}

export function selectMedia(store: Store, column: 'jobId' | 'media_items.id', id: string): Promise<MediaView[]> {
  return store.select<MediaView>(
    `select media_items.*, uploadState, problem as uploadProblem from media_items left join files on files.id = media_items.id where ${column} = ?`,
    id,
  );
}

/** Null if the job is not, or no longer, this user's to see. */
export async function getJobView({ store }: Device, jobId: string): Promise<JobView | null> {
  const job = await store.get('jobs', jobId);
  const outlet = job && (await store.get('outlets', job.outletId));
  if (!job || job.hidden || !outlet) return null;
  const [steps, answers, equipment, media, decisions, [unsent], [refusal]] = await Promise.all([
    getSteps(store, job.templateId),
    getAnswers(store, job),
    job.equipmentId ? store.get('equipment', job.equipmentId) : undefined,
    selectMedia(store, 'jobId', jobId),
    store.select<QcDecision>('select * from qc_decisions where targetId = ? order by round', jobId),
    store.select<{ syncState: SyncState }>(`select syncState from (${UNSENT_WORK}) where id = ?`, jobId),
    store.select<Refusal>('select * from refusals where unitId = ? and not stored', jobId),
  ]);
  return {
    job,
    outlet,
    equipment: equipment ?? null,
    steps,
    answers,
    form: visibleForm(steps, answers),
    media: new Map(media.map((item) => [item.id, item])),
    flags: JSON.parse(job.flags),
    faults: JSON.parse((job.problem && job.faults) || '[]'),
    fieldNotes: JSON.parse(job.fieldNotes),
    decisions,
    effect: JSON.parse(job.effect ?? 'null'),
    earlierAnswers: JSON.parse(job.returnedAnswers ?? 'null'),
    pastVisits: (JSON.parse((equipment ?? outlet).visits) as PastVisit[]).filter((visit) => visit.jobId !== jobId),
    syncState: unsent?.syncState ?? 'synced',
    refusal: refusal ?? null,
  };
}

export function observeJobView(device: Device, jobId: string): Live<JobView | null> {
  return device.store.observe(
    ['jobs', 'answers', 'outlets', 'equipment', 'media_items', 'files', 'qc_decisions', 'refusals'],
    () => getJobView(device, jobId),
  );
}
