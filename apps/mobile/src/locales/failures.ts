import { asFailure } from '@field-service/client';
import { INVALID_SUBMISSION } from '@field-service/domain';
import { i18n } from './i18n';

/** What went wrong, in the user's language if its code has words in `failures.json`, and otherwise as it was told. */
export function describeFailure(error: unknown): string {
  const { code, message } = asFailure(error);
  return i18n.exists(`failures:${code}`) ? i18n.t(`failures:${code}`, { message }) : message;
}

/** The server's words are English and exact. In another language they follow the app's own words for their code. */
export function describeRefusal({
  error,
  message,
  unitTable,
}: {
  error?: string | null;
  message: string;
  unitTable?: string;
}): string {
  if (i18n.language === 'en') return message;
  const key = error === 'forbidden' || error === 'not_in_review' ? error : `refusal.${error}`;
  return `${i18n.t([key, 'refusal.other'], { ns: 'failures', context: unitTable })}\n(${message})`;
}

export const describeProblem = (message: string): string => describeRefusal({ error: INVALID_SUBMISSION, message });
