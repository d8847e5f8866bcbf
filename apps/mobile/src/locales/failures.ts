import { asFailure, type JobView } from '@field-service/client';
import { inLocale } from '@field-service/domain';
import { i18n } from './i18n';

/** What went wrong, in the user's language. A code that has no words here is named, for whoever is asked to help. */
export function describeFailure(error: unknown): string {
  const { code, message } = asFailure(error);
  return i18n.exists(`failures:${code}`) ? i18n.t(`failures:${code}`, { message }) : i18n.t('failures:other', { code });
}

type Refused = { reason: string | null; error?: string; detail?: string | null; unitTable?: string };

/** Why the server did not take or apply something, and what can be done. */
export function describeRefusal({ reason, error, detail, unitTable }: Refused): string {
  return i18n.t([`refusal.${reason ?? error}`, `refusal.${error}`, 'refusal.other'], {
    ns: 'failures',
    context: unitTable,
    replace: { ...JSON.parse(detail ?? '{}'), code: reason ?? error },
  });
}

/** Why the server kept a submission as a draft. Given its job, it names the answers. */
export function describeProblem(view?: Pick<JobView, 'steps' | 'faults'> | null): string {
  const fields = view?.steps.flatMap((step) => step.fields) ?? [];
  const lines = (view?.faults ?? []).flatMap(({ fieldKey, code, limit }) => {
    const field = fields.find(({ key }) => key === fieldKey);
    if (!field) return [];
    const words = i18n.t([`form:fault.${code}`, 'failures:wrong_file'], { context: field.kind, limit, count: limit });
    return `${inLocale(field.label, i18n.language)}: ${words}`;
  });
  return [i18n.t('failures:refusal.invalid_submission'), ...lines].join('\n');
}
