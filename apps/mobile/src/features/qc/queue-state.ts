import { createSignal, type QueueFilter, type QueueItem } from '@field-service/client';

/** The queue's filter, which also decides what the next review is. */
export const queueFilter = createSignal<QueueFilter>({ regionId: null, flag: null });

export const reviewPath = ({ id, targetType }: Pick<QueueItem, 'id' | 'targetType'>): string =>
  `/qc/${id}?type=${targetType}`;

/** The decision just made, in words, for the screen that follows it to confirm. */
export const lastDecision = createSignal<{ words: string | null }>({ words: null });
