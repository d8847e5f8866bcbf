import type { Answers, Stamp } from '@field-service/domain';

/** `value` stays JSON text, exactly as the phone sent it. */
export type StoredAnswer = Stamp & { value: string };
export type StoredAnswers = Record<string, StoredAnswer>;

export const readStoredAnswers = (holder: { answers: string }): StoredAnswers => JSON.parse(holder.answers);

export function valuesOf(stored: StoredAnswers): Answers {
  return Object.fromEntries(Object.entries(stored).map(([key, answer]) => [key, JSON.parse(answer.value)]));
}
