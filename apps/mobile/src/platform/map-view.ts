import { LIMITS, type Point } from '@field-service/domain';

/** An outlet's pin and a captured position; at least one is there. */
export type Places = { pin: Point | null; fix: Point | null };

export type MapProps = Places & { apiKey: string; onShown(): void; onFailure(): void };

const METRES_PER_DEGREE = 111_000;

/** The area that holds both places and the off-site ring. */
export function boundsOf({ pin, fix }: Places): { north: number; south: number; east: number; west: number } {
  const points = [pin, fix].filter((point) => point !== null);
  const margin = (1.2 * LIMITS.offSiteM) / METRES_PER_DEGREE;
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];
  return {
    north: Math.max(...lats) + margin,
    south: Math.min(...lats) - margin,
    east: Math.max(...lngs) + margin,
    west: Math.min(...lngs) - margin,
  };
}
