// Changes that reach beyond one property. Each alters the steps that it is given, which are a copy of the draft.
import {
  type Condition,
  type FieldDef,
  type FieldKind,
  hasOptions,
  type Step,
  type Wording,
} from '@field-service/domain';

/** A step, or with `field` one of its fields. */
export type Place = { step: number; field?: number };

export type Edit = (change: (steps: Step[]) => void) => void;

export type Comparison = Extract<Condition, { field: string }>;

export const fieldsOf = (steps: Step[]): FieldDef[] => steps.flatMap((step) => step.fields);

/** Those that a rule in this place may look at. */
export const fieldsBefore = (steps: Step[], { step, field = 0 }: Place): FieldDef[] => [
  ...fieldsOf(steps.slice(0, step)),
  ...(steps[step]?.fields.slice(0, field) ?? []),
];

export function keyFrom(label: string, taken: string[]): string {
  const stem = label
    .normalize('NFD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[^a-z0-9]+/g, '_')
    .slice(0, 40)
    .replace(/^_|_$/g, '')
    .replace(/^(?![a-z])|^(?=constructor$)/, 'k');
  let key = stem;
  for (let number = 2; taken.includes(key); number++) key = `${stem}_${number}`;
  return key;
}

function comparisonsIn(condition: Condition | undefined): Comparison[] {
  if (!condition) return [];
  return 'field' in condition
    ? [condition]
    : ('all' in condition ? condition.all : condition.any).flatMap(comparisonsIn);
}

const comparisonsOn = (steps: Step[], key: string): Comparison[] =>
  [
    ...steps.map((step) => step.showIf),
    ...fieldsOf(steps).flatMap(({ showIf, healthy = [] }) => [showIf, ...healthy.map((band) => band.when)]),
  ]
    .flatMap(comparisonsIn)
    .filter(({ field }) => field === key);

export function renameField(steps: Step[], field: FieldDef, key: string): void {
  for (const comparison of comparisonsOn(steps, field.key)) comparison.field = key;
  for (const other of fieldsOf(steps)) if (other.differsFrom === field.key) other.differsFrom = key;
  field.key = key;
}

/** Gives an option another key, or with null removes it, in every rule too. */
export function replaceOption(steps: Step[], field: FieldDef, option: string, key: string | null): void {
  const swap = (keys: string[]): string[] => keys.flatMap((other) => (other === option ? (key ?? []) : other));
  for (const comparison of comparisonsOn(steps, field.key)) {
    if ('in' in comparison) comparison.in = swap(comparison.in);
    if ('notIn' in comparison) comparison.notIn = swap(comparison.notIn);
  }
  const { [option]: wording = { en: option }, ...labels } = field.optionLabels ?? {};
  field.optionLabels = key ? { ...labels, [key]: wording } : labels;
  field.options &&= swap(field.options);
  field.flagOptions &&= swap(field.flagOptions);
}

export function addOption(field: FieldDef, en: string): void {
  const key = keyFrom(en, field.options ?? []);
  field.options = [...(field.options ?? []), key];
  field.optionLabels = { ...field.optionLabels, [key]: { en } };
}

/** Limits mean something else to each kind, so only what all kinds share is kept. */
export function withKind(field: FieldDef, kind: FieldKind): FieldDef {
  const { key, label, hint, required, showIf, options, optionLabels, flagOptions } = field;
  return {
    key,
    kind,
    label,
    hint,
    required,
    showIf,
    ...(hasOptions({ kind }) && { options, optionLabels, flagOptions }),
  };
}

export function moveItem<Item>(items: Item[], from: number, to: number): void {
  items.splice(to, 0, ...items.splice(from, 1));
}

/** Every text of a step, to be changed in place. */
export function wordingsOf(step: Step): { id: string; part: string; wording: Wording }[] {
  return [
    { id: '', part: 'Step title', wording: step.title },
    ...step.fields.flatMap(({ key, label, hint, options = [], optionLabels }) => [
      { id: key, part: 'Label', wording: label },
      ...(hint?.en ? [{ id: `${key}:hint`, part: 'Hint', wording: hint }] : []),
      ...options.flatMap((option) =>
        optionLabels?.[option] ? { id: `${key}.${option}`, part: 'Option', wording: optionLabels[option] } : [],
      ),
    ]),
  ];
}

/** Key order is left out, since the server stores a draft's properties in an order of its own. */
const plainJson = (value: unknown): string =>
  JSON.stringify(value, (_key, part) =>
    part?.constructor === Object
      ? Object.fromEntries(Object.entries(part).sort(([one], [other]) => one.localeCompare(other)))
      : part,
  );

/** The English names of the steps and fields that only one of two forms has, or that they have differently. */
export function differencesBetween(one: Step[], other: Step[]): string[] {
  const partsOf = (steps: Step[]) =>
    steps.flatMap(({ fields, ...step }) => [
      { id: `step ${step.id}`, name: step.title.en, json: plainJson(step) },
      ...fields.map((field) => ({ id: field.key, name: field.label.en, json: plainJson([step.id, field]) })),
    ]);
  const [own, others] = [partsOf(one), partsOf(other)];
  return [
    ...own.filter((part) => !others.some(({ json }) => json === part.json)),
    ...others.filter((part) => !own.some(({ id }) => id === part.id)),
  ].map(({ name }) => name);
}
