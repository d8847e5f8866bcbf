import { useForm } from '@mantine/form';
import * as v from 'valibot';
import { capitalised } from './wording.ts';

/** A form checked by the schema that the server uses. `toInput` turns what was typed into that schema's input. */
export function useSchemaForm<Schema extends v.GenericSchema, Values extends Record<string, unknown>>(
  schema: Schema,
  initialValues: Values,
  toInput: (values: Values) => unknown = (values) => values,
) {
  const form = useForm<Values>({ initialValues });
  const submit = (send: (input: v.InferOutput<Schema>) => void) => (): void => {
    const parsed = v.safeParse(schema, toInput(form.getValues()), { abortPipeEarly: true });
    form.setErrors(
      Object.fromEntries((parsed.issues ?? []).map((issue) => [issue.path?.[0]?.key, capitalised(issue.message)])),
    );
    if (parsed.success) send(parsed.output);
  };
  return { form, submit };
}
