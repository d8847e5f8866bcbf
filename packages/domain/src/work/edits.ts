/** Who made an edit and when: enough to order it against any other edit of the same thing. */
export type Stamp = { round: number; deviceId: string; rev: number; updatedAt: number };

/** Clocks decide only between devices; within one device its counter does. */
export function beats(edit: Stamp, current: Stamp): boolean {
  if (edit.round !== current.round) return edit.round > current.round;
  if (edit.deviceId === current.deviceId) return edit.rev > current.rev;
  if (edit.updatedAt !== current.updatedAt) return edit.updatedAt > current.updatedAt;
  return edit.deviceId > current.deviceId;
}

/** Of several measures of how wrong a clock is, the one furthest from zero. */
export const furthestOff = (...offsetsMs: number[]): number =>
  offsetsMs.reduce((one, other) => (Math.abs(other) > Math.abs(one) ? other : one));
