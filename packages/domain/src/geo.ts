export type Point = { lat: number; lng: number };

const EARTH_RADIUS_M = 6_371_000;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Great-circle distance by the haversine formula. */
export function distanceM(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The position of an outlet or capture, if it has one. */
export function pointOf(place: { lat: number | null; lng: number | null } | null | undefined): Point | null {
  return place && place.lat !== null && place.lng !== null ? { lat: place.lat, lng: place.lng } : null;
}

/** Five decimals are about a metre. */
export const showPoint = ({ lat, lng }: Point): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** How far east and north of `from` a nearby point lies, in metres. */
export function offsetM(from: Point, to: Point): { east: number; north: number } {
  return {
    east: EARTH_RADIUS_M * radians(((to.lng - from.lng + 540) % 360) - 180) * Math.cos(radians(from.lat)),
    north: EARTH_RADIUS_M * radians(to.lat - from.lat),
  };
}
