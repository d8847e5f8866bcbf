import { type Outlet, offsetM, type Point, pointOf } from '@field-service/domain';

type Place = Pick<Outlet, 'lat' | 'lng' | 'addressText'>;
/** `at` is null without a pin. */
type Spot<Item> = { item: Item; at: Record<Axis, number> | null; beforeCut: boolean };
type Axis = 'east' | 'north';
/** The same spots in order along each axis, so that no cut has to sort again. Those without a pin end both. */
type Lines<Item> = Record<Axis, Spot<Item>[]>;

/** Addresses run from the house to the town, so read backwards they sort by town, street and number. */
const addressKey = ({ addressText }: Place): string =>
  addressText
    .toLowerCase()
    .replace(/\d+/g, (number) => number.padStart(6, '0'))
    .match(/[\p{L}\p{M}\p{N}]+/gu)
    ?.reverse()
    .join(' ') ?? '';

function lineUp<Item extends Place>(items: readonly Item[]): Lines<Item> {
  const origin = pointOf(items.find(pointOf)) as Point;
  const pinned = items.flatMap((item) => {
    const point = pointOf(item);
    return point ? [{ item, at: offsetM(origin, point), beforeCut: false }] : [];
  });
  const unpinned = items
    .filter((item) => !pointOf(item))
    .map((item) => ({ item, at: null, beforeCut: false, key: addressKey(item) }))
    .sort((one, other) => Number(one.key > other.key) - Number(one.key < other.key));
  const along = (axis: Axis): Spot<Item>[] => [
    ...pinned.toSorted((one, other) => one.at[axis] - other.at[axis]),
    ...unpinned,
  ];
  return { east: along('east'), north: along('north') };
}

function cut<Item>(lines: Lines<Item>, sizes: readonly number[]): Item[][] {
  if (sizes.length <= 1) return sizes.map(() => lines.east.map(({ item }) => item));
  const extent = (axis: Axis): number =>
    (lines[axis].findLast(({ at }) => at)?.at?.[axis] ?? 0) - (lines[axis][0]?.at?.[axis] ?? 0);
  const firstSizes = sizes.slice(0, sizes.length >> 1);
  const count = firstSizes.reduce((sum, size) => sum + size);
  lines[extent('east') > extent('north') ? 'east' : 'north'].forEach((spot, place) => {
    spot.beforeCut = place < count;
  });
  const side = (first: boolean): Lines<Item> => ({
    east: lines.east.filter(({ beforeCut }) => beforeCut === first),
    north: lines.north.filter(({ beforeCut }) => beforeCut === first),
  });
  // Both are taken first, since the next cut marks the spots anew.
  const [before, after] = [side(true), side(false)];
  return [...cut(before, firstSizes), ...cut(after, sizes.slice(firstSizes.length))];
}

/**
 * Divides places into compact patches of the given sizes, which add up to their number, by cutting across the longer
 * side again and again. Places without a pin fill the last patches, by address. Ties keep their order.
 */
export const divideIntoPatches = <Item extends Place>(items: readonly Item[], sizes: readonly number[]): Item[][] =>
  cut(lineUp(items), sizes);
