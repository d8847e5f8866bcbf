import * as v from 'valibot';
import { VERDICTS } from '../lifecycle/report.ts';
import { LIMITS } from '../limits.ts';
import type { JobType } from '../records/basics.ts';
import { type Condition, type FieldDef, type FieldKind, type FieldRole, Steps } from './template.ts';
import { maxPhotos } from './validation.ts';

/** `where` names the step or field as its editor sees it, and `step` and `field` count its place from 0. */
export type TemplateFault = { where: string; message: string; step?: number; field?: number };

export const ROLE_KINDS: Record<FieldRole, FieldKind> = {
  outcome: 'choice',
  place: 'choice',
  serial: 'text',
  new_serial: 'text',
  model: 'text',
  verdict: 'choice',
  destination: 'outlet',
  destination_gps: 'gps',
  pin_correct: 'choice',
  brand: 'text',
  configuration: 'multi_choice',
  agreement: 'text',
  disposal: 'choice',
};

/** The option keys that approval acts on. Their labels may change freely. */
export function meaningfulOptions(jobType: JobType, role: FieldRole): readonly string[] {
  if (role === 'verdict') return VERDICTS[jobType] ?? [];
  return (
    { outcome: ['can_proceed'], place: ['workshop'], pin_correct: ['no'], disposal: ['scrap'] }[role as string] ?? []
  );
}

export const hasOptions = ({ kind }: Pick<FieldDef, 'kind'>): boolean => kind === 'choice' || kind === 'multi_choice';

function* conditionFaults(condition: Condition | undefined, earlier: Map<string, FieldDef>): Generator<string> {
  if (!condition) return;
  if ('all' in condition || 'any' in condition) {
    const parts = 'all' in condition ? condition.all : condition.any;
    if (parts.length === 0) yield 'Its rule has a group with no condition.';
    for (const part of parts) yield* conditionFaults(part, earlier);
    return;
  }
  const field = earlier.get(condition.field);
  if (!field) yield `Its rule names "${condition.field}", which is not an earlier field.`;
  else if ('above' in condition) {
    if (field.kind !== 'number') yield `Its rule compares "${field.key}" with a number, but that is no number field.`;
  } else {
    const options = 'in' in condition ? condition.in : condition.notIn;
    if (options.length === 0) yield `Its rule on "${field.key}" names no option.`;
    for (const option of options) {
      if (!field.options?.includes(option))
        yield `Its rule names the option "${option}", which "${field.key}" does not have.`;
    }
  }
}

function* fieldFaults(jobType: JobType, field: FieldDef, earlier: Map<string, FieldDef>): Generator<string> {
  const { key, kind, role, min, options = [], differsFrom } = field;
  if (earlier.has(key)) yield `The key "${key}" is used twice.`;
  if (hasOptions(field) && options.length === 0) yield 'It needs at least one option.';
  if (new Set(options).size < options.length) yield 'Two of its options have the same key.';
  if (field.flagOptions?.some((option) => !options.includes(option))) yield 'It flags an option that it does not have.';
  for (const band of [field, ...(field.healthy ?? [])]) {
    if ((band.min ?? -Infinity) > (band.max ?? Infinity)) yield 'A lower limit lies above its upper limit.';
  }
  if (field.healthy?.some((band) => band.min === undefined && band.max === undefined))
    yield 'A healthy range has no limit.';
  if (kind === 'photo' && Math.max(min ?? 1, 1) > maxPhotos(field))
    yield `It must allow from 1 to ${LIMITS.photosPerField} photos.`;
  if (differsFrom && earlier.get(differsFrom)?.kind !== 'text')
    yield `It must differ from "${differsFrom}", which is not an earlier text field.`;
  yield* conditionFaults(field.showIf, earlier);
  for (const band of field.healthy ?? []) yield* conditionFaults(band.when, earlier);
  if (!role) return;
  if (ROLE_KINDS[role] !== kind) yield `The role "${role}" needs a field of the kind ${ROLE_KINDS[role]}.`;
  if ([...earlier.values()].some((other) => other.role === role)) yield `Another field already has the role "${role}".`;
  const lacking = meaningfulOptions(jobType, role).filter((option) => !options.includes(option));
  if (lacking.length > 0) yield `For the role "${role}", approval needs the option keys ${lacking.join(', ')}.`;
}

const asIndex = (key: unknown): number | undefined => (typeof key === 'number' ? key : undefined);

/** Everything that would keep a form from being filled in or from changing equipment as meant. */
export function checkTemplate(jobType: JobType, input: unknown, { firstOnly = false } = {}): TemplateFault[] {
  const parsed = v.safeParse(Steps, input, { abortEarly: firstOnly });
  if (!parsed.success) {
    return parsed.issues.map((issue) => {
      const [step, , field, part] = (issue.path ?? []).map(({ key }) => key);
      const where =
        typeof step !== 'number'
          ? 'The form'
          : typeof field === 'number'
            ? `Step ${step + 1}, field ${field + 1}`
            : `Step ${step + 1}`;
      const subject = part ? `Its ${part === 'optionLabels' ? 'option' : part}` : field === 'en' ? 'Its title' : 'It';
      return { where, message: `${subject} ${issue.message}.`, step: asIndex(step), field: asIndex(field) };
    });
  }
  const faults: TemplateFault[] = [];
  const earlier = new Map<string, FieldDef>();
  for (const [index, step] of parsed.output.entries()) {
    const where = step.title.en;
    if (parsed.output.findIndex(({ id }) => id === step.id) < index)
      faults.push({ where, step: index, message: `The key "${step.id}" is used twice.` });
    for (const message of conditionFaults(step.showIf, earlier)) faults.push({ where, step: index, message });
    for (const [place, field] of step.fields.entries()) {
      for (const message of fieldFaults(jobType, field, earlier))
        faults.push({ where: `${where}: ${field.label.en}`, step: index, field: place, message });
      earlier.set(field.key, field);
    }
  }
  return faults;
}
