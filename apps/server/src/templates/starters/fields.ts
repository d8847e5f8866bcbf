// Shorthand for writing the starter forms. What it builds is plain template data.
import type { Condition, FieldDef, FieldKind, Step } from '@field-service/domain';

type More = Partial<FieldDef>;
type Bounds = [min?: number, max?: number];

export const OPTIONAL: More = { required: false };

export const FAILED_OUTCOMES = ['shop_closed', 'owner_refused', 'shop_not_found', 'cooler_missing', 'unsafe'];

const keyOf = (label: string): string =>
  label
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '_')
    .replace(/^(?=\d)/, 'n');

export const field = (kind: FieldKind, key: string, en: string, more: More = {}): FieldDef => ({
  key,
  kind,
  label: { en },
  required: true,
  ...more,
});

export function choice(key: string, en: string, labels: string[], more: More = {}): FieldDef {
  return field('choice', key, en, {
    options: labels.map(keyOf),
    optionLabels: Object.fromEntries(labels.map((label) => [keyOf(label), { en: label }])),
    ...more,
  });
}

export const yesNo = (key: string, en: string, more?: More): FieldDef => choice(key, en, ['Yes', 'No'], more);

export function reading(
  key: string,
  en: string,
  unit: string,
  [min, max]: Bounds,
  healthy?: Bounds,
  more?: More,
): FieldDef {
  return field('number', key, en, {
    unit,
    min,
    max,
    healthy: healthy && [{ min: healthy[0], max: healthy[1] }],
    ...more,
  });
}

export const count = (key: string, en: string, max: number, more?: More): FieldDef =>
  field('number', key, en, { min: 0, max, integer: true, ...more });

export const is = (key: string, ...options: string[]): Condition => ({ field: key, in: options });
export const isNot = (key: string, ...options: string[]): Condition => ({ field: key, notIn: options });

export function when(condition: Condition, ...fields: FieldDef[]): FieldDef[] {
  return fields.map((shown) => ({ ...shown, showIf: shown.showIf ? { all: [condition, shown.showIf] } : condition }));
}

/** A step after the arrival, which a visit that cannot proceed skips. */
export function step(en: string, fields: (FieldDef | FieldDef[])[], condition?: Condition): Step {
  const proceeds = isNot('visit_outcome', ...FAILED_OUTCOMES);
  return {
    id: keyOf(en),
    title: { en },
    showIf: condition ? { all: [proceeds, condition] } : proceeds,
    fields: fields.flat(),
  };
}
