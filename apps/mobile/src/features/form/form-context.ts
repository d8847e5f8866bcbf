import type { FormState, MediaView, OpenForm, Phone } from '@field-service/client';
import { type FieldDef, type FieldKind, inLocale, readValue, type ValueOf, type Wording } from '@field-service/domain';
import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

export type FormHost = {
  phone: Phone;
  jobId: string;
  /** Where a file can be shown from, or null until it can. */
  useFileUri(media: MediaView): string | null;
};

export const FormContext = createContext<(FormHost & { draft: OpenForm }) | null>(null);

export function useForm(): FormHost & { draft: OpenForm } {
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

export function useWording(): (wording: Wording) => string {
  const { i18n } = useTranslation();
  return (wording) => inLocale(wording, i18n.language);
}

export type FieldProps = { field: FieldDef; label: string };
