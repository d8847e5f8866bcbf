import { type Answers, type VisibleForm, visibleForm } from '@field-service/domain';
import { asFailure, type Failure } from '../failure.ts';
import type { Device } from '../phone.ts';
import { createSignal, type Signal } from '../store/signal.ts';
import { setAnswer } from './job-actions.ts';
import { getJobView, type JobView, observeJobView } from './job-view.ts';

export type FormState = {
  /** Undefined until it is read; null if the job is not this user's to see. */
  view: JobView | null | undefined;
  /** The form with what was just typed laid over what is saved. */
  form: VisibleForm;
  /** Why the job cannot be read, or why some answers are still only in memory. */
  failure: Failure | null;
};

/** A job being filled in: each change shows at once and is saved behind it. */
export type OpenForm = Pick<Signal<FormState>, 'get' | 'subscribe'> & {
  change(fieldKey: string, value: unknown): void;
  /** Saves whatever waits, failed saves included. Resolves to whether all is on disk. */
  save(): Promise<boolean>;
  /** Resolves once the form shows all that has been saved, captures included. */
  catchUp(): Promise<void>;
  /** Follows the database until the returned function is called, which also saves. */
  follow(): () => void;
};

export function openForm(device: Device, jobId: string): OpenForm {
  const state = createSignal<FormState>({ view: undefined, form: visibleForm([], {}), failure: null });
  /** An answer stays here until the database is seen to hold it, so that a slow read never shows an older one. */
  const typed = new Map<string, unknown>();
  const unsaved = new Set<string>();
  let saving: Promise<boolean> | null = null;
  let writingKey: string | null = null;

  function show(view: FormState['view']): void {
    for (const [key, value] of typed) {
      const isSettled = !unsaved.has(key) && key !== writingKey;
      if (isSettled && JSON.stringify(view?.answers[key] ?? null) === JSON.stringify(value)) typed.delete(key);
    }
    const answers: Answers = { ...view?.answers, ...Object.fromEntries(typed) };
    state.update({ view, form: visibleForm(view?.steps ?? [], answers) });
  }

  /** Keys pressed during a write all go in the next one, so a slow disk builds no backlog. */
  async function writeUnsaved(): Promise<boolean> {
    const failed = new Map<string, Failure>();
    for (const key of unsaved) {
      unsaved.delete(key);
      failed.delete(key);
      writingKey = key;
      await setAnswer(device, jobId, key, typed.get(key)).catch((error) => failed.set(key, asFailure(error)));
    }
    for (const key of failed.keys()) unsaved.add(key);
    writingKey = null;
    saving = null;
    state.update({ failure: [...failed.values()][0] ?? null });
    show(state.get().view);
    return failed.size === 0;
  }

  function save(): Promise<boolean> {
    if (!saving && unsaved.size > 0) saving = writeUnsaved();
    return saving ?? Promise.resolve(true);
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    save,
    change(fieldKey, value) {
      typed.set(fieldKey, value ?? null);
      unsaved.add(fieldKey);
      show(state.get().view);
      void save();
    },
    // A read that fails is reported by `follow`.
    catchUp: () => getJobView(device, jobId).then(show, () => {}),
    follow() {
      const stop = observeJobView(device, jobId).subscribe(show, (error) =>
        state.update({ failure: asFailure(error) }),
      );
      return () => {
        stop();
        void save();
      };
    },
  };
}
