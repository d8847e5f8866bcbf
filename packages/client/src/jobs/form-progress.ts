import { checkForm, type FieldDef, listedMediaIds, mediaIdsOf, type VisibleForm } from '@field-service/domain';
import type { JobView, MediaView } from './job-view.ts';

/** A place in the form. `stepIndex` is the step's place in the template. */
export type FormPlace = { stepIndex: number; fieldKey?: string };

/** A file that can never be sent, so that its job waits until it is captured again. */
export const isLost = (media: MediaView | undefined): boolean =>
  media?.uploadProblem === 'file_missing' || media?.uploadProblem === 'hash_mismatch';

export const hasLostFiles = (view: JobView): boolean =>
  listedMediaIds(view.form.fields, view.form.answers).some((id) => isLost(view.media.get(id)));

function placesOf(form: VisibleForm, matches: (field: FieldDef) => boolean): (FormPlace & { field: FieldDef })[] {
  return form.steps.flatMap((step) =>
    step.fields.filter(matches).map((field) => ({ stepIndex: step.index, fieldKey: field.key, field })),
  );
}

export const notedFields = (view: JobView): ReturnType<typeof placesOf> =>
  placesOf(view.form, (field) => field.key in view.fieldNotes);

export const fieldsWithLostFiles = (view: JobView): ReturnType<typeof placesOf> =>
  placesOf(view.form, (field) =>
    mediaIdsOf(field, view.form.answers[field.key]).some((id) => isLost(view.media.get(id))),
  );

/** Where a job opens: at what must be mended, or else where its technician last wrote. */
export function openingPlace(view: JobView): FormPlace {
  const { job, form } = view;
  const [toMend] = [...fieldsWithLostFiles(view), ...(job.status === 'returned' ? notedFields(view) : [])];
  if (toMend) return { stepIndex: toMend.stepIndex, fieldKey: toMend.fieldKey };
  const [fault] = job.problem ? checkForm(form) : [];
  if (fault) return { stepIndex: fault.stepIndex, fieldKey: fault.field.key };
  const last = job.status === 'returned' ? 0 : job.currentStep;
  return { stepIndex: (form.steps.findLast((step) => step.index <= last) ?? form.steps[0])?.index ?? 0 };
}

/** The first step after `stepIndex` that has a fault, a lost file or a supervisor's note. */
export function nextStepToCorrect(view: JobView, stepIndex: number): number | undefined {
  const later = [...checkForm(view.form), ...fieldsWithLostFiles(view), ...notedFields(view)]
    .map((place) => place.stepIndex)
    .filter((index) => index > stepIndex);
  return later.length > 0 ? Math.min(...later) : undefined;
}

/** The furthest step that the answers show to have been reached: any with an answer, and the first unfinished one. */
export function furthestStep(form: VisibleForm): number {
  const answered = placesOf(form, (field) => form.answers[field.key] !== null).at(-1)?.stepIndex ?? 0;
  return Math.max(answered, checkForm(form)[0]?.stepIndex ?? form.steps.at(-1)?.index ?? 0);
}
