import type { Answers, Stamp } from '@field-service/domain';
import { refusalFor } from '../sync/push-unit.ts';

/** `value` stays JSON text, exactly as the phone sent it. */
export type StoredAnswer = Stamp & { value: string };
export type StoredAnswers = Record<string, StoredAnswer>;

export const readStoredAnswers = (holder: { answers: string }): StoredAnswers => JSON.parse(holder.answers);

/** A job travels whole, and after a restore it must fit in one push. */
const MOST_CHARACTERS = 1_000_000;

export function writeStoredAnswers(answers: StoredAnswers): string {
  const text = JSON.stringify(answers);
  if (text.length > MOST_CHARACTERS) throw refusalFor('too_much_text', { limit: MOST_CHARACTERS });
  return text;
}

export function valuesOf(stored: StoredAnswers): Answers {
  return Object.fromEntries(Object.entries(stored).map(([key, answer]) => [key, JSON.parse(answer.value)]));
}
