import { SECOND } from '@field-service/domain';

/** Short enough that a cut link loses little, and far inside the time-out. */
const AIM_MS = 3 * SECOND;

/** How much to put in one request, learned from how the link has behaved. */
export type Pace = { readonly size: number; succeeded(amount: number, ms: number): void; failed(): void };

export function createPace(least: number, initial: number, most: number): Pace {
  let size = initial;
  const resize = (wanted: number): void => {
    size = Math.round(Math.min(most, Math.max(least, wanted)));
  };
  return {
    get size() {
      return size;
    },
    succeeded(amount, ms) {
      const fitting = (amount * AIM_MS) / Math.max(ms, 1);
      // A small request that went quickly says little about the link, so it never shrinks the size.
      if (ms > AIM_MS || fitting > size) resize(Math.min(fitting, size * 8));
    },
    // A size that was learned on Wi-Fi would take many time-outs to halve down to what 2G carries.
    failed: () => resize(Math.min(size / 2, initial)),
  };
}
