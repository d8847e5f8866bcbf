// The server signs what it sends to a phone. The seal later proves that the record is the server's own, also to a
// server that has been restored and has lost it.
import { createHmac } from 'node:crypto';
import {
  type FormTemplate,
  givenAtOf,
  type Outlet,
  type PushedJob,
  type QcDecision,
  type Terms,
} from '@field-service/domain';
import type { Install } from '../database/install.ts';
import type { JobRow } from '../database/tables.ts';

const SEAL_LENGTH = 16;

const seal = ({ secret }: Install, parts: unknown[]): string =>
  createHmac('sha256', secret)
    .update(`seal ${JSON.stringify(parts)}`)
    .digest('base64url')
    .slice(0, SEAL_LENGTH);

/** A job as the server gave it to one technician. `begun` says that the server held answers for it by then. */
export type Assignment = Terms &
  Pick<JobRow, 'id' | 'assigneeId' | 'firstRound' | 'scheduledDate' | 'givenAt'> & {
    cancelled: boolean;
    begun: boolean;
  };

export const assignmentOf = (job: JobRow): Assignment => ({
  ...job,
  cancelled: job.status === 'cancelled',
  begun: job.answers !== '{}',
});

const coveredBy = (job: Assignment): unknown[] => [
  job.id,
  job.assigneeId,
  job.outletId,
  job.equipmentId,
  job.templateId,
  job.firstRound,
  job.scheduledDate,
  job.cancelled,
];

export function isSameAssignment(one: Assignment, other: Assignment): boolean {
  const others = coveredBy(other);
  return coveredBy(one).every((value, index) => value === others[index]);
}

/** What has no column of its own on a phone travels in the seal's text. */
export const sealJob = (install: Install, job: Assignment): string =>
  [
    job.givenAt.toString(36),
    Number(job.cancelled),
    Number(job.begun),
    seal(install, ['job', ...coveredBy(job), job.givenAt, job.begun]),
  ].join('.');

/** The assignment that a pushed job proves, if any. */
export function openJobSeal(install: Install, pushed: PushedJob, assigneeId: string): Assignment | null {
  const { id, outletId, equipmentId, templateId, firstRound, scheduledDate, seal: given } = pushed;
  if (!given || !outletId || !templateId || !scheduledDate) return null;
  const job = {
    ...{ id, assigneeId, outletId, equipmentId, templateId, firstRound, scheduledDate },
    givenAt: givenAtOf(given),
    cancelled: given.split('.')[1] === '1',
    begun: given.split('.')[2] === '1',
  };
  if (job.givenAt >= 0) return given === sealJob(install, job) ? job : null;
  // Phones still hold the seals that 0.1.0 gave them, which cover neither the unit, the date nor a cancellation.
  return given === seal(install, ['job', id, assigneeId, outletId, templateId, firstRound])
    ? { ...job, cancelled: pushed.status === 'cancelled' }
    : null;
}

export const sealTemplate = (install: Install, { id, jobType, version, steps }: FormTemplate): string =>
  seal(install, ['template', id, jobType, version, steps]);

export const sealOutlet = (install: Install, { id, regionId }: Pick<Outlet, 'id' | 'regionId'>): string =>
  seal(install, ['outlet', id, regionId]);

/** A unit's row changes with each visit, so its seal carries the text that it covers. */
export const sealPlacing = (install: Install, unitId: string, placing: string): string =>
  seal(install, ['unit', unitId, placing]) + placing;

export function openPlacingSeal(install: Install, unitId: string, given: string): string | null {
  const placing = given.slice(SEAL_LENGTH);
  return given === sealPlacing(install, unitId, placing) ? placing : null;
}

type Decided = Pick<QcDecision, 'id' | 'reviewerId' | 'targetType' | 'targetId' | 'round' | 'decision' | 'submission'>;

export const sealDecision = (install: Install, made: Decided): string =>
  seal(install, [
    'decision',
    made.id,
    made.reviewerId,
    made.targetType,
    made.targetId,
    made.round,
    made.decision,
    made.submission,
  ]);
