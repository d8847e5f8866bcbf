import { Done, type FormDraft, type JobType, type Step } from '@field-service/domain';
import { useDebouncedCallback } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { call } from '../api/call.ts';
import { randomId } from '../ui/random-id.ts';
import {
  keepUnsent,
  readDraftsAgain,
  sendEdit,
  showStored,
  type UnsentEdit,
  useStoredDrafts,
} from './stored-drafts.ts';

const SAVE_AFTER_MS = 400;

export type Draft = { basedOn: number; steps: Step[] };

export type Drafting = ReturnType<typeof useDraft>;

/** The draft that this tab has open. It follows what others save, until something is typed here. */
export function useDraft(jobType: JobType) {
  const stored = (useStoredDrafts().data ?? []).filter((draft) => draft.jobType === jobType);
  /** Until one is chosen, the draft changed last is open. Null opens the published version. */
  const [openId, setOpenId] = useState<string | null>();
  const [unsent, setUnsent] = useState<UnsentEdit | null>(null);
  const [isInBrowser, setInBrowser] = useState(true);
  const [wasSetApart, setSetApart] = useState(false);
  const saved = openId === undefined ? stored[0] : stored.find(({ id }) => id === openId);

  const saving = useMutation({
    scope: { id: 'form-draft' },
    async mutationFn(edit: UnsentEdit) {
      const draft = await sendEdit(edit);
      await showStored(draft.id, draft);
      setOpenId(draft.id);
      setUnsent((latest) => (latest === edit ? null : latest));
      if (draft.id !== edit.id) setSetApart(true);
      // Another tab may have begun a draft too.
      if (draft.id !== edit.id || edit.seenRev === 0) readDraftsAgain();
      return draft;
    },
  });
  const saveSoon = useDebouncedCallback(saving.mutate, { delay: SAVE_AFTER_MS, flushOnUnmount: true });

  function change({ basedOn, steps }: Draft): void {
    const seenRev = saved?.rev ?? 0;
    const last = unsent ?? { id: saved?.id ?? randomId(), editId: randomId(), jobType, seenRev, rev: seenRev };
    const edit = { ...last, rev: last.rev + 1, basedOn, steps };
    if (!unsent) setOpenId(edit.id);
    setUnsent(edit);
    setInBrowser(keepUnsent(edit));
    saveSoon(edit);
  }

  /** Resolves with the open draft once the server has all of it. */
  async function save(): Promise<FormDraft | undefined> {
    saveSoon.cancel();
    return unsent ? saving.mutateAsync(unsent) : saved;
  }

  /** Goes back to the published version, after the open draft has been published or discarded. */
  async function close(id: string): Promise<void> {
    await showStored(id, null);
    setOpenId(null);
    setSetApart(false);
  }

  return {
    draft: (unsent ?? saved ?? null) as Draft | null,
    /** The open draft as the server has it, unless more has been typed. */
    saved: unsent ? undefined : saved,
    others: stored.filter((other) => other !== saved),
    /** The open draft was changed elsewhere, so this tab's version has become a draft of its own. */
    wasSetApart,
    failure: unsent && saving.error,
    isInBrowser,
    change,
    save,
    close,
    async open(id: string): Promise<void> {
      await save();
      setOpenId(id);
      setSetApart(false);
    },
    async discard(): Promise<void> {
      const draft = await save();
      if (!draft) return;
      try {
        await call(Done, `/api/form-drafts/${draft.id}?rev=${draft.rev}`, { method: 'DELETE' });
        await close(draft.id);
      } finally {
        readDraftsAgain();
      }
    },
  };
}
