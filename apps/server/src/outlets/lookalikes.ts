import { distanceM, LIMITS, type Outlet, offsetM, type Point, plainName, pointOf } from '@field-service/domain';
import type { Db } from '../database/tables.ts';

const SAME_SPOT_M = 15;

/** This runs while everyone else waits to write, so it reads few rows however crowded the place is. */
const MOST_COMPARED = 20;

/** A known outlet of the same name nearby or without a pin, or any on the same spot. */
export async function findLookalike(db: Db, outlet: Outlet): Promise<string | undefined> {
  const inRegion = db
    .selectFrom('outlets')
    .select(['id', 'lat', 'lng'])
    .where('regionId', '=', outlet.regionId)
    .limit(MOST_COMPARED);
  const namesakes = inRegion.where('nameKey', '=', plainName(outlet.name));
  const here = pointOf(outlet);
  if (!here) return (await namesakes.executeTakeFirst())?.id;

  async function findWithin(query: typeof inRegion, centre: Point, metres: number): Promise<string | undefined> {
    const { east, north } = offsetM(centre, { lat: centre.lat + 1, lng: centre.lng + 1 });
    const boxed = await query
      .where((other) => other.between('lat', centre.lat - metres / north, centre.lat + metres / north))
      .where((other) => other.between('lng', centre.lng - metres / east, centre.lng + metres / east))
      .execute();
    return boxed.find((other) => distanceM(centre, other as Point) <= metres)?.id;
  }
  return (
    (await findWithin(namesakes, here, LIMITS.offSiteM)) ??
    (await findWithin(inRegion, here, SAME_SPOT_M)) ??
    (await namesakes.where('lat', 'is', null).executeTakeFirst())?.id
  );
}
