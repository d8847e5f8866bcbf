import { distanceM, LIMITS, PushedOutlet, plainName, pointOf, type Rejection } from '@field-service/domain';
import { sql } from 'kysely';
import type { Db } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { Refusal } from '../refusal.ts';
import { type PushUnit, rowsOf } from '../sync/push-unit.ts';
import { fieldRegionsOf } from '../sync/scope.ts';
import { createOutlets, findOutlet, makeOutletCode } from './outlets.ts';

const SAME_SPOT_M = 15;
/** A little more than the off-site distance, in degrees of latitude. */
const NEARBY_DEGREES = 0.005;

/** A known outlet on the same spot, or of the same name nearby. */
async function findLookalike(db: Db, outlet: PushedOutlet): Promise<string | undefined> {
  const here = pointOf(outlet);
  const candidates = await db
    .selectFrom('outlets')
    .select(['id', 'name', 'lat', 'lng'])
    .where('regionId', '=', outlet.regionId)
    .where((other) =>
      other.or([
        other(sql`lower(name)`, '=', sql`lower(${outlet.name})`),
        ...(here ? [other.between('lat', here.lat - NEARBY_DEGREES, here.lat + NEARBY_DEGREES)] : []),
      ]),
    )
    .execute();
  return candidates.find((other) => {
    const there = pointOf(other);
    const distance = here && there ? distanceM(here, there) : null;
    return plainName(other.name) === plainName(outlet.name)
      ? (distance ?? 0) <= LIMITS.offSiteM
      : distance !== null && distance <= SAME_SPOT_M;
  })?.id;
}

/** Takes in an outlet that was added in the field. One that is known stays as operations keep it. */
export async function acceptOutlet(tx: Tx, unit: PushUnit): Promise<Rejection[]> {
  for (const outlet of rowsOf(unit, 'outlets', PushedOutlet)) {
    if (await findOutlet(tx.db, outlet.id)) continue;
    if (!fieldRegionsOf(unit.user).includes(outlet.regionId))
      throw new Refusal(403, 'forbidden', 'You can add outlets only in your own regions.');
    const keepsCode =
      tx.restored &&
      outlet.code !== '' &&
      !(await tx.db.selectFrom('outlets').select('id').where('code', '=', outlet.code).executeTakeFirst());
    const pin = pointOf(outlet) ?? { lat: null, lng: null };
    await createOutlets(tx, unit.user.id, [
      {
        ...outlet,
        ...pin,
        code: keepsCode ? outlet.code : makeOutletCode(outlet.id),
        duplicateOf: await findLookalike(tx.db, outlet),
      },
    ]);
  }
  return [];
}
