import type { JobRecord } from '@field-service/domain';

/** A job's rounds that reached QC before `round`, since it was last given to someone. */
export function roundsBefore(job: Pick<JobRecord, 'rounds' | 'trail'>, round: number): JobRecord['rounds'] {
  const handOvers: number[] = job.trail
    .filter(({ action }) => action === 'job.reassigned')
    .map(({ detail }) => JSON.parse(detail).round);
  const first = Math.max(1, ...handOvers.filter((start) => start <= round));
  return job.rounds.filter((earlier) => earlier.round >= first && earlier.round < round);
}

/** The stored round also rises with each reassignment. People count a technician's own tries, from 1. */
export const roundNumber = (job: Pick<JobRecord, 'rounds' | 'trail'>, round: number): number =>
  roundsBefore(job, round).length + 1;
