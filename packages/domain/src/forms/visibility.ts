import type { Condition, FieldDef, FieldRole, Step } from './template.ts';
import type { Answers } from './values.ts';

export function holds(condition: Condition | undefined, answers: Answers): boolean {
  if (!condition) return true;
  if ('all' in condition) return condition.all.every((part) => holds(part, answers));
  if ('any' in condition) return condition.any.some((part) => holds(part, answers));
  const value = answers[condition.field];
  if ('above' in condition) return typeof value === 'number' && value > condition.above;
  const chosen: unknown[] = Array.isArray(value) ? value : [value];
  if ('in' in condition) return condition.in.some((option) => chosen.includes(option));
  return !condition.notIn.some((option) => chosen.includes(option));
}

/** A form as its answers shape it: only the steps, fields and answers that count. */
export type VisibleForm = {
  /** `index` is the step's place in the template, which does not move when other steps hide. */
  steps: (Step & { index: number })[];
  fields: FieldDef[];
  answers: Answers;
};

/** Conditions look only backwards, at answers that are themselves visible, so one pass settles the form. */
export function visibleForm(steps: readonly Step[], given: Answers): VisibleForm {
  const answers: Record<string, unknown> = {};
  const shown: VisibleForm['steps'] = [];
  for (const [index, step] of steps.entries()) {
    if (!holds(step.showIf, answers)) continue;
    const fields: FieldDef[] = [];
    for (const field of step.fields) {
      if (!holds(field.showIf, answers)) continue;
      fields.push(field);
      answers[field.key] = given[field.key] ?? null;
    }
    if (fields.length > 0) shown.push({ ...step, index, fields });
  }
  return { steps: shown, fields: shown.flatMap((step) => step.fields), answers };
}

export const fieldByRole = (form: VisibleForm, role: FieldRole): FieldDef | undefined =>
  form.fields.find((field) => field.role === role);

export function answerByRole(form: VisibleForm, role: FieldRole): unknown {
  const field = fieldByRole(form, role);
  return field ? form.answers[field.key] : null;
}
