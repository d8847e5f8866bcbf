import type { Clock } from '@field-service/client';

export type ManualClock = Clock & { advance(ms: number): void };

/** Time that moves only when told. As on a phone that slept, each timer that fell due meanwhile then fires once. */
export function createManualClock(start = Date.now()): ManualClock {
  let now = start;
  const timers = new Set<{ at: number; callback(): void }>();
  return {
    now: () => now,
    after(ms, callback) {
      const timer = { at: now + ms, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(ms) {
      now += ms;
      for (const timer of [...timers].sort((one, other) => one.at - other.at))
        if (timer.at <= now && timers.delete(timer)) timer.callback();
    },
  };
}
