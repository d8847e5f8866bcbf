import { createSignal, observeRegions, type QueueFilter, type QueueItem } from '@field-service/client';
import { useLayoutEffect, useSyncExternalStore } from 'react';
import { useLive } from '../../session';

/** The queue's filter, which also decides what the next review is. */
export const queueFilter = createSignal<QueueFilter>({ regionId: null, flag: null });

/** It lets go of a region that the user no longer has, which would hide all their work while reading "All regions". */
export function useQueueFilter(): QueueFilter {
  const filter = useSyncExternalStore(queueFilter.subscribe, queueFilter.get);
  const regions = useLive(observeRegions);
  const lost =
    filter.regionId !== null && regions.state === 'ready' && !regions.value.some(({ id }) => id === filter.regionId);
  useLayoutEffect(() => {
    if (lost) queueFilter.update({ regionId: null });
  }, [lost]);
  return filter;
}

export const reviewPath = ({ id, targetType }: Pick<QueueItem, 'id' | 'targetType'>): string =>
  `/qc/${id}?type=${targetType}`;

/** The decision just made, in words, for the screen that follows it to confirm. */
export const lastDecision = createSignal<{ words: string | null }>({ words: null });
