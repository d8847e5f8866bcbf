import {
  Answer,
  afterEdit,
  answerId,
  canReopen,
  checkForm,
  describeFault,
  describeIssues,
  isEditable,
  maxPhotos,
  mediaIdsOf,
  type PulledMedia,
  readValue,
  visibleForm,
} from '@field-service/domain';
import * as v from 'valibot';
import { Failure } from '../failure.ts';
import { type Capture, keepCapture, unlistFile } from '../files/local-files.ts';
import { noteEvent } from '../monitoring.ts';
import type { Device, Phone } from '../phone.ts';
import type { LocalJob } from '../store/schema.ts';
import type { Edits } from '../store/store.ts';
import { getAnswers, getSteps } from './job-view.ts';

async function getOwnJob(
  { store, status }: Device,
  jobId: string,
  allows: (job: LocalJob) => boolean,
): Promise<LocalJob> {
  const job = await store.get('jobs', jobId);
  if (!job || job.assigneeId !== status.get().user.id || !allows(job))
    throw new Failure('read_only', 'This job can no longer be changed.');
  return job;
}

/** Each edit stamps the job's own row too, so that the row travels with its answers. */
function changeJob({ clockWatch, memory, now }: Device, edits: Edits, job: LocalJob, columns: Partial<LocalJob>): void {
  const beginsRound = job.status === 'assigned' || job.status === 'returned';
  edits.patch('jobs', job.id, {
    ...columns,
    clockErrorMs: Math.max(beginsRound ? 0 : (job.clockErrorMs ?? 0), clockWatch.behindMs()),
    deviceId: memory.current.deviceId,
    rev: memory.nextRev(),
    updatedAt: now(),
  });
}

async function editAnswer(
  device: Device,
  edits: Edits,
  jobId: string,
  fieldKey: string,
  change: (current: unknown) => unknown,
): Promise<void> {
  const { store, memory } = device;
  const job = await getOwnJob(device, jobId, isEditable);
  const steps = await getSteps(store, job.templateId);
  const currentStep = steps.findIndex((step) => step.fields.some((field) => field.key === fieldKey));
  const field = steps[currentStep]?.fields.find((candidate) => candidate.key === fieldKey);
  if (!field) throw new Failure('unknown_field', `This form has no field "${fieldKey}".`);

  const id = answerId(jobId, fieldKey);
  const stored = await store.get('answers', id);
  const before: unknown = stored && stored.round >= job.firstRound ? JSON.parse(stored.value) : null;
  const after = change(before) ?? null;
  if (JSON.stringify(after) === JSON.stringify(before)) return;
  if (field.kind === 'photo' && mediaIdsOf(field, after).length > maxPhotos(field))
    throw new Failure('too_many_photos', `This field takes at most ${maxPhotos(field)} photos.`);

  const progress = afterEdit(job);
  // An edit of a value that the user has seen is the later one, whatever the clocks say.
  const updatedAt = Math.max(device.now(), (stored?.updatedAt ?? 0) + 1);
  const answer = v.safeParse(Answer, {
    id,
    jobId,
    fieldKey,
    value: JSON.stringify(after),
    round: progress.round,
    deviceId: memory.current.deviceId,
    rev: memory.nextRev(),
    updatedAt,
  });
  if (!answer.success) throw new Failure('invalid', describeIssues(answer.issues));
  edits.put('answers', answer.output);
  changeJob(device, edits, job, { ...progress, currentStep });

  const listed = mediaIdsOf(field, after);
  for (const mediaId of mediaIdsOf(field, before).filter((earlier) => !listed.includes(earlier)))
    await unlistFile(store, edits, mediaId);
}

/** Saves an answer; null clears it. A media answer is cleared or shortened the same way. */
export function setAnswer(device: Device, jobId: string, fieldKey: string, value: unknown): Promise<void> {
  return device.store.write((edits) => editAnswer(device, edits, jobId, fieldKey, () => value));
}

export type JobCapture = Capture &
  ({ kind: 'photo' | 'before' | 'after' | 'voice' } | { kind: 'signature'; signerName: string; strokes: number });

function withCapture(current: unknown, capture: JobCapture, mediaId: string, replaces: string | undefined): unknown {
  switch (capture.kind) {
    case 'photo':
      return [...(readValue('photo', current) ?? []).filter((id) => id !== replaces), mediaId];
    case 'voice':
      return [mediaId];
    case 'signature':
      return { signerName: capture.signerName, strokes: capture.strokes, mediaId };
    default:
      return { before: null, after: null, ...readValue('before_after', current), [capture.kind]: mediaId };
  }
}

/** Keeps a capture and lists it in the field's answer, both or neither. `replaces` names a photo being retaken. */
export function addCapture(
  device: Device,
  jobId: string,
  fieldKey: string,
  capture: JobCapture,
  replaces?: string,
): Promise<PulledMedia> {
  return keepCapture(device, { jobId, fieldKey }, capture, (edits, item) =>
    editAnswer(device, edits, jobId, fieldKey, (current) => withCapture(current, capture, item.id, replaces)),
  );
}

/** Fails with `incomplete` if the form has a fault. Submitting twice is submitting once. */
export async function submitJob(phone: Phone, jobId: string): Promise<void> {
  const { store } = phone;
  await store.write(async (edits) => {
    const job = await getOwnJob(phone, jobId, (own) => isEditable(own) || own.status === 'submitted');
    if (job.status === 'submitted') return;
    const [fault] = checkForm(visibleForm(await getSteps(store, job.templateId), await getAnswers(store, job)));
    if (fault) throw new Failure('incomplete', describeFault(fault));
    changeJob(phone, edits, job, {
      round: afterEdit(job).round,
      status: 'submitted',
      submittedAt: phone.now(),
      problem: null,
    });
    noteEvent(phone, edits, 'job_submitted');
  });
  phone.sync.request();
}

/** Takes back a submission that has not entered the QC Queue, to replace a lost photo for instance. */
export async function reopenJob(phone: Phone, jobId: string): Promise<void> {
  await phone.store.write(async (edits) =>
    changeJob(phone, edits, await getOwnJob(phone, jobId, canReopen), { status: 'draft' }),
  );
  phone.sync.request();
}
