import * as v from 'valibot';
import { text } from '../records/basics.ts';

/** Text by locale. English is always there, since every other language falls back to it. */
export const Wording = v.objectWithRest({ en: v.pipe(text(500), v.nonEmpty('needs English text')) }, text(500));
export type Wording = v.InferOutput<typeof Wording>;

export function inLocale(wording: Wording, locale: string): string {
  return wording[locale] || wording.en;
}

/** Keys index plain objects, so `constructor`, the one inherited name of this shape, is ruled out. */
export const FieldKey = v.pipe(
  v.string(),
  v.regex(/^(?!constructor$)[a-z][a-z0-9_]{0,59}$/, 'must start with a small letter and hold only a-z, 0-9 and _'),
);

/** A rule about earlier answers. An unanswered or hidden field is in no list and above no number. */
export type Condition =
  | { field: string; in: string[] }
  | { field: string; notIn: string[] }
  | { field: string; above: number }
  | { all: Condition[] }
  | { any: Condition[] };

export const Condition: v.GenericSchema<Condition> = v.union([
  v.strictObject({ field: FieldKey, in: v.array(FieldKey) }),
  v.strictObject({ field: FieldKey, notIn: v.array(FieldKey) }),
  v.strictObject({ field: FieldKey, above: v.number() }),
  v.strictObject({ all: v.array(v.lazy(() => Condition)) }),
  v.strictObject({ any: v.array(v.lazy(() => Condition)) }),
]);

export const FIELD_KINDS = [
  'text',
  'number',
  'choice',
  'multi_choice',
  'checkbox',
  'photo',
  'before_after',
  'signature',
  'voice',
  'gps',
  'outlet',
] as const;
export type FieldKind = (typeof FIELD_KINDS)[number];

/** What an answer means to flags and approvals, so that no code knows a field by its key. */
export const FIELD_ROLES = [
  'outcome',
  'place',
  'serial',
  'new_serial',
  'model',
  'verdict',
  'destination',
  'destination_gps',
  'pin_correct',
  'brand',
  'configuration',
  'agreement',
  'disposal',
] as const;
export type FieldRole = (typeof FIELD_ROLES)[number];

const Band = v.object({ min: v.optional(v.number()), max: v.optional(v.number()), when: v.optional(Condition) });
export type Band = v.InferOutput<typeof Band>;

export const FieldDef = v.object({
  key: FieldKey,
  kind: v.picklist(FIELD_KINDS),
  label: Wording,
  hint: v.optional(Wording),
  required: v.boolean(),
  role: v.optional(v.picklist(FIELD_ROLES)),
  showIf: v.optional(Condition),
  /** Hard limits: on a number's value, a text's length or the count of photos. */
  min: v.optional(v.number()),
  max: v.optional(v.number()),
  unit: v.optional(text(20)),
  integer: v.optional(v.boolean()),
  /** A reading outside the first band whose `when` holds is flagged, never blocked. */
  healthy: v.optional(v.array(Band)),
  options: v.optional(v.array(FieldKey)),
  optionLabels: v.optional(v.record(FieldKey, Wording)),
  /** Options that are flagged for review when chosen. */
  flagOptions: v.optional(v.array(FieldKey)),
  input: v.optional(v.picklist(['multiline', 'digits', 'scan'])),
  /** The key of a text field whose answer this one must not repeat. */
  differsFrom: v.optional(FieldKey),
});
export type FieldDef = v.InferOutput<typeof FieldDef>;

export const Step = v.object({
  id: FieldKey,
  title: Wording,
  showIf: v.optional(Condition),
  fields: v.pipe(v.array(FieldDef), v.minLength(1, 'needs a field'), v.maxLength(60)),
});
export type Step = v.InferOutput<typeof Step>;

/** Far deeper than the rules of any real form, and far short of what would overflow the stack while it is read. */
const MOST_LEVELS = 64;

const isShallow = (value: unknown, levels = MOST_LEVELS): boolean =>
  typeof value !== 'object' ||
  value === null ||
  (levels > 0 && Object.values(value).every((part) => isShallow(part, levels - 1)));

const Shallow = v.custom<unknown>((value) => isShallow(value), 'has rules that are nested too deeply');

export const Steps = v.pipe(Shallow, v.array(Step), v.minLength(1, 'needs a step'), v.maxLength(30));

const DraftWording = v.objectWithRest({ en: v.string() }, v.string());

/** A form that is being edited has the shape of `Steps`, but its texts and steps may still be empty or too long. */
export const DraftSteps = v.pipe(
  Shallow,
  v.array(
    v.object({
      ...Step.entries,
      title: DraftWording,
      fields: v.array(
        v.object({
          ...FieldDef.entries,
          label: DraftWording,
          hint: v.optional(DraftWording),
          optionLabels: v.optional(v.record(FieldKey, DraftWording)),
        }),
      ),
    }),
  ),
);

/** A draft keeps the translations of a hint whose English was cleared. The form itself has no such hint. */
export const withoutBlankHints = (steps: Step[]): Step[] =>
  steps.map((step) => ({
    ...step,
    fields: step.fields.map(({ hint, ...field }) => (hint?.en ? { ...field, hint } : field)),
  }));

export function optionLabel(field: FieldDef, option: string, locale: string): string {
  const wording = field.optionLabels?.[option];
  return wording ? inLocale(wording, locale) : option;
}
