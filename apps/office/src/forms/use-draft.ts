import type { JobType, Step } from '@field-service/domain';
import { useState } from 'react';
import { getSession } from '../api/session.ts';
import { announceFailure } from '../ui/announce.ts';

export type Draft = { basedOn: number; steps: Step[] };

function keyOf(jobType: JobType): string {
  const session = getSession();
  return `field-service.office.draft.${session?.serverId}.${session?.user.id}.${jobType}`;
}

/** Not checked against the schema, since a draft may be unfinished. */
export const readDraft = (jobType: JobType): Draft | null => JSON.parse(localStorage.getItem(keyOf(jobType)) ?? 'null');

/** A form's unpublished changes, kept in this browser. */
export function useDraft(jobType: JobType): [Draft | null, (draft: Draft | null) => void] {
  const [draft, setDraft] = useState(() => readDraft(jobType));
  function keep(next: Draft | null): void {
    setDraft(next);
    try {
      if (next) localStorage.setItem(keyOf(jobType), JSON.stringify(next));
      else localStorage.removeItem(keyOf(jobType));
    } catch {
      announceFailure(new Error('This browser cannot store the draft. Export or publish it before you leave.'));
    }
  }
  return [draft, keep];
}
