import type { FormState, OpenForm, Phone } from '@field-service/client';
import { type FieldDef, type FieldKind, readValue, type ValueOf } from '@field-service/domain';
import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';

type FormHost = { phone: Phone; jobId: string; draft: OpenForm };

export const FormContext = createContext<FormHost | null>(null);

export function useForm(): FormHost {
  const form = useContext(FormContext);
  if (!form) throw new Error('A field was rendered outside a form.');
  return form;
}

/** Plain data picked from the form. It is compared by content, so a key press renders only what it changes. */
export function useFormState<Picked>(pick: (state: FormState) => Picked): Picked {
  const { draft } = useForm();
  const json = useSyncExternalStore(draft.subscribe, () => JSON.stringify([pick(draft.get()) ?? null]));
  return useMemo(() => JSON.parse(json)[0], [json]);
}

export function useAnswer<Kind extends FieldKind>(
  kind: Kind,
  { key }: FieldDef,
): [ValueOf<Kind> | null, (value: ValueOf<Kind> | null) => void] {
  const { draft } = useForm();
  return [useFormState(({ form }) => readValue(kind, form.answers[key])), (value) => draft.change(key, value)];
}

export type FieldProps = { field: FieldDef; label: string };
