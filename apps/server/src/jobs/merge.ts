// The conflict rules: what a phone's rows do to a job. Pure, so that each rule can be read and tested alone.
import { type Answer, beats, furthestOff, isClosedTo, type PushedJob } from '@field-service/domain';
import type { JobRow } from '../database/tables.ts';
import { requireFewDevices } from '../sync/push-unit.ts';
import { readStoredAnswers, type StoredAnswer, type StoredAnswers, writeStoredAnswers } from './stored-answers.ts';

export type JobEdits = {
  authorId: string;
  state: PushedJob | undefined;
  answers: Answer[];
  clockOffsetMs: number;
  /** They were made at another outlet, on another unit or with another form than the job now has. */
  onOtherTerms: boolean;
};

export type Merged = {
  job: JobRow;
  /** The job's answers, parsed. */
  standing: StoredAnswers;
  /** Values that lost to, or were replaced from, another device or round. */
  losers: (StoredAnswer & { fieldKey: string })[];
  /** What came too late to change the job. */
  late: { answers: StoredAnswers; submittedAt: number | null };
  /** Pushed rows whose sender must be sent what stands instead. */
  superseded: { table: 'jobs' | 'answers'; id: string }[];
};

export function mergeEdits(stored: JobRow, edits: JobEdits, now: number): Merged {
  const job = { ...stored };
  const answers = readStoredAnswers(job);
  const revs = new Map<string, Record<string, number>>(JSON.parse(job.revs));
  const merged: Merged = {
    job,
    standing: answers,
    losers: [],
    late: { answers: {}, submittedAt: null },
    superseded: [],
  };

  const isLate = (round: number): boolean =>
    edits.onOtherTerms || edits.authorId !== job.assigneeId || round < job.firstRound || isClosedTo(job, round);

  /** True only the first time that a device's edit, or a later one of its own, is seen. */
  function takeRev(deviceId: string, fieldKey: string, rev: number): boolean {
    const seen = revs.get(deviceId) ?? {};
    if (rev <= (seen[fieldKey] ?? -1)) return false;
    seen[fieldKey] = rev;
    requireFewDevices(revs.set(deviceId, seen).size);
    return true;
  }

  function openRound(round: number): void {
    if (round > job.round || job.status === 'assigned') job.status = 'draft';
    job.round = Math.max(job.round, round);
  }

  function mergeAnswer({ id, fieldKey, value, round, deviceId, rev, updatedAt }: Answer): void {
    const answer: StoredAnswer = { value, round, deviceId, rev, updatedAt: Math.min(updatedAt, now) };
    const current = answers[fieldKey];
    if (takeRev(deviceId, fieldKey, rev)) {
      if (isLate(round)) {
        merged.late.answers[fieldKey] = answer;
      } else if (current && !beats(answer, current)) {
        merged.losers.push({ ...answer, fieldKey });
      } else {
        if (current && (current.deviceId !== deviceId || current.round !== round))
          merged.losers.push({ ...current, fieldKey });
        answers[fieldKey] = answer;
        openRound(round);
      }
    }
    // Said of a repeat too: the phone may have lost the first reply.
    const standing = answers[fieldKey];
    if (standing?.deviceId !== deviceId || standing.rev < rev) merged.superseded.push({ table: 'answers', id });
  }

  function mergeState({ id, status, round, deviceId, rev, currentStep, submittedAt, clockErrorMs }: PushedJob): void {
    if (status !== 'draft' && status !== 'submitted') return;
    const fresh = deviceId === null || rev === null || takeRev(deviceId, '', rev);
    const submissionTime = Math.min(submittedAt ?? now, now);
    if (isLate(round) || round < job.round) {
      const handedIn =
        !edits.onOtherTerms && edits.authorId === job.assigneeId && round >= job.firstRound && round <= job.frozenRound;
      // A repeat of a submission that reached QC asks for nothing new.
      if (status === 'submitted' && handedIn) return;
      if (status === 'submitted' && fresh && isLate(round)) merged.late.submittedAt = submissionTime;
      merged.superseded.push({ table: 'jobs', id });
      return;
    }
    if (!fresh) return;
    openRound(round);
    // A phone that has not heard of a submission cannot take it back.
    const reopens = (deviceId !== null && deviceId === job.submittedFrom) || submittedAt === job.submittedAt;
    if (status === 'draft' && job.status === 'submitted' && !reopens) {
      merged.superseded.push({ table: 'jobs', id });
      return;
    }
    job.status = status;
    job.currentStep = currentStep ?? job.currentStep;
    // The clock may have been put right before this push, and the work's own times then give it away.
    const aheadMs =
      edits.answers.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt), Math.max(submittedAt ?? 0, now)) -
      now;
    if (status === 'submitted')
      Object.assign(job, {
        submittedAt: submissionTime,
        submittedFrom: deviceId,
        clockOffsetMs: furthestOff(edits.clockOffsetMs, clockErrorMs ?? 0, -aheadMs),
        problem: null,
      });
  }

  for (const answer of edits.answers.toSorted((one, other) => one.round - other.round)) mergeAnswer(answer);
  if (edits.state) mergeState(edits.state);
  job.answers = writeStoredAnswers(answers);
  job.revs = JSON.stringify([...revs]);
  return merged;
}
