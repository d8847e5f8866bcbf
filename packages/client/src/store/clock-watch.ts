// Notices a clock that was set back while the phone had no signal, even if it is put right before the next sync.
import type { Clock } from '../platform.ts';

export type ClockWatch = {
  /** How far the phone's time lies before a moment that is known to have passed; 0 if it does not. */
  behindMs(): number;
  /** Starts afresh from the server's time, which the phone has just been told. */
  reset(): void;
};

/** `now` is the phone's corrected time, and `lastKnown` the latest that it had read before this launch. */
export function watchClock({ elapsed = () => 0 }: Clock, now: () => number, lastKnown: number): ClockWatch {
  // The counter never runs faster than time does, so this much at least has passed.
  let countedFrom = Math.max(lastKnown, now()) - elapsed();
  return {
    behindMs() {
      const startedAt = now() - elapsed();
      countedFrom = Math.max(countedFrom, startedAt);
      return Math.round(countedFrom - startedAt);
    },
    reset() {
      countedFrom = now() - elapsed();
    },
  };
}
