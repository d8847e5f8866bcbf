import { asFailure } from '@field-service/client';
import { i18n } from './i18n';

/** What went wrong, in the user's language if its code has words in `failures.json`, and otherwise as it was told. */
export function describeFailure(error: unknown): string {
  const { code, message } = asFailure(error);
  return i18n.exists(`failures:${code}`) ? i18n.t(`failures:${code}`, { message }) : message;
}
