// Drafts live on the server. Until it has an edit, this browser keeps it, so that closing the tab loses nothing.
import { type DraftEdit, FormDraft, JOB_TYPES } from '@field-service/domain';
import { useQuery } from '@tanstack/react-query';
import * as v from 'valibot';
import { ApiFailure, call } from '../api/call.ts';
import { queryClient } from '../api/queries.ts';
import { getSession } from '../api/session.ts';
import { announceFailure } from '../ui/announce.ts';
import { randomId } from '../ui/random-id.ts';
import { JOB_TYPE_NAMES } from '../ui/wording.ts';

const PATH = '/api/form-drafts';

/** An edit, with the id of the draft that it is for. */
export type UnsentEdit = DraftEdit & { id: string };

function keyOf(kind: 'draft' | 'unsent-draft', name: string): string {
  const session = getSession();
  return `field-service.office.${kind}.${session?.serverId}.${session?.user.id}.${name}`;
}

/** Whether the browser had room for it. */
export function keepUnsent(edit: UnsentEdit): boolean {
  try {
    localStorage.setItem(keyOf('unsent-draft', edit.editId), JSON.stringify(edit));
    return true;
  } catch {
    return false;
  }
}

/** Version 0.1.0 kept a draft only in the browser. Each becomes an edit that waits to be sent. */
function adoptBrowserDrafts(): void {
  for (const jobType of JOB_TYPES) {
    const key = keyOf('draft', jobType);
    const draft = JSON.parse(localStorage.getItem(key) ?? 'null');
    if (draft && keepUnsent({ ...draft, jobType, id: randomId(), editId: randomId(), seenRev: 0, rev: 1 }))
      localStorage.removeItem(key);
  }
}

export async function sendEdit({ id, ...body }: UnsentEdit): Promise<FormDraft> {
  const key = keyOf('unsent-draft', body.editId);
  const saved = await call(FormDraft, `${PATH}/${id}`, { method: 'PUT', body });
  // More may have been typed meanwhile.
  if (JSON.parse(localStorage.getItem(key) ?? '{}').rev <= body.rev) localStorage.removeItem(key);
  return saved;
}

async function sendLeftovers(): Promise<void> {
  adoptBrowserDrafts();
  const edits: UnsentEdit[] = Object.entries(localStorage)
    .filter(([key]) => key.startsWith(keyOf('unsent-draft', '')))
    .map(([, edit]) => JSON.parse(edit));
  for (const edit of edits) {
    await sendEdit(edit).catch((error: Error) => {
      if (error instanceof ApiFailure && error.code === 'unreachable') throw error;
      const name = JOB_TYPE_NAMES[edit.jobType];
      announceFailure(new Error(`Changes to the ${name} form are still only in this browser. ${error.message}`));
    });
  }
}

/** Every form's drafts, the one changed last first, once this browser has sent what it still held. */
export const useStoredDrafts = () =>
  useQuery({
    queryKey: [PATH],
    async queryFn({ signal }) {
      await sendLeftovers();
      return call(v.array(FormDraft), PATH, { signal });
    },
  });

/** Shows a change of this tab's at once. A reading that began before it must not undo it. */
export async function showStored(id: string, draft: FormDraft | null): Promise<void> {
  await queryClient.cancelQueries({ queryKey: [PATH] });
  queryClient.setQueryData<FormDraft[]>([PATH], (known = []) => [
    ...(draft ? [draft] : []),
    ...known.filter((other) => other.id !== id),
  ]);
}

export const readDraftsAgain = (): void => void queryClient.invalidateQueries({ queryKey: [PATH] });
