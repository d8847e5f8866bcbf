import type { Status } from '../records/basics.ts';

/** What jobs and material submissions share on their way through QC. */
export type Progress = {
  status: Status;
  round: number;
  /** The last round that entered the QC Queue; 0 before any has. */
  frozenRound: number;
};

const isFrozen = (work: Progress): boolean => work.frozenRound >= work.round;

export const isEditable = (work: Progress): boolean =>
  work.status === 'assigned' || work.status === 'draft' || work.status === 'returned';

export const isWaitingForQc = (work: Progress): boolean => work.status === 'submitted' && isFrozen(work);

/** Until its files have all arrived, a submission can be taken back by its author. */
export const canReopen = (work: Progress): boolean => work.status === 'submitted' && !isFrozen(work);

export const isFinished = (work: Progress): boolean => work.status === 'approved' || work.status === 'cancelled';

/** Where an edit leaves editable work: always a draft, and in a new round if it was returned. */
export function afterEdit(work: Progress): { status: 'draft'; round: number } {
  return { status: 'draft', round: work.status === 'returned' ? work.round + 1 : work.round };
}

/** Whether edits made in `round` come too late to change this work. */
export function isClosedTo(work: Progress, round: number): boolean {
  return isFinished(work) || (isFrozen(work) && round <= work.round);
}

/** Tells apart two submissions that a restore has given the same round, so that a decision meets only the one it saw. */
export const submissionOf = (authorId: string, { submittedAt }: { submittedAt: number | null }): string =>
  `${authorId} ${submittedAt}`;
