/** The aiming box, as shares of the camera's view. It stands in the middle. */
export const AIM_BOX = { width: 0.76, height: 0.44 };

/** A code that only passes through the box, on the way to another, is not in it for this long. */
const STEADY_MS = 350;
/** Android reports one code from each frame, so a code may be in view without being in the latest. */
const REMEMBERED_MS = 1000;

/** How far a code's middle is from the view's, as shares of the view's width and height. */
export type Offset = { x: number; y: number };

/** `aimed` is the one to take. A code that is `inside` must be held there a little longer, or has a nearer rival. */
export type Aim = (text: string, offset: Offset, now: number) => 'aimed' | 'inside' | 'outside';

/** Follows the codes in view, to tell which one the user means: held in the box, and nearest to its middle. */
export function startAiming(): Aim {
  const inBox = new Map<string, { since: number; lastSeen: number; distance: number }>();
  return (text, { x, y }, now) => {
    if (Math.abs(x) > AIM_BOX.width / 2 || Math.abs(y) > AIM_BOX.height / 2) {
      inBox.delete(text);
      return 'outside';
    }
    const code = { since: inBox.get(text)?.since ?? now, lastSeen: now, distance: Math.hypot(x, y) };
    inBox.set(text, code);
    const hasRival = [...inBox.values()].some(
      ({ lastSeen, distance }) => now - lastSeen < REMEMBERED_MS && distance < code.distance,
    );
    return now - code.since >= STEADY_MS && !hasRival ? 'aimed' : 'inside';
  };
}
