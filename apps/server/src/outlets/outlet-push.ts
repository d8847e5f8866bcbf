import { PushedOutlet, pointOf, type Rejection } from '@field-service/domain';
import type { Tx } from '../database/writer.ts';
import { retryHeldFor } from '../lifecycle/approval.ts';
import { hasWorkedAt } from '../sync/former-scope.ts';
import { type PushUnit, refusalFor, rowsOf } from '../sync/push-unit.ts';
import { fieldRegionsOf } from '../sync/scope.ts';
import { sealOutlet } from '../sync/seal.ts';
import { findLookalike } from './lookalikes.ts';
import { createOutlets, findOutlet, makeOutletCode } from './outlets.ts';

async function mayAdd({ db }: Tx, { user, install }: PushUnit, outlet: PushedOutlet): Promise<boolean> {
  if (fieldRegionsOf(user).includes(outlet.regionId)) return true;
  if (outlet.seal !== sealOutlet(install, outlet)) return hasWorkedAt(db, user, outlet);
  // A region that the restore lost gets its old id when operations add it again.
  return (await db.selectFrom('regions').select('id').where('id', '=', outlet.regionId).execute()).length > 0;
}

/** Takes in an outlet that was added in the field, or that a restore lost. One that is known stays as operations keep it. */
export async function acceptOutlet(tx: Tx, unit: PushUnit): Promise<Rejection[]> {
  const pushed = rowsOf(unit, 'outlets', PushedOutlet).at(-1);
  if (!pushed || (await findOutlet(tx.db, pushed.id))) return [];
  if (!(await mayAdd(tx, unit, pushed))) throw refusalFor('not_your_region');
  const { seal, code, ...given } = pushed;
  const keepsCode =
    tx.restored &&
    code !== '' &&
    !(await tx.db.selectFrom('outlets').select('id').where('code', '=', code).executeTakeFirst());
  const outlet = {
    ...given,
    ...(pointOf(given) ?? { lat: null, lng: null, accuracyM: null }),
    code: keepsCode ? code : makeOutletCode(given.id),
  };
  await createOutlets(tx, unit.user.id, [{ ...outlet, duplicateOf: await findLookalike(tx.db, outlet) }]);
  if (tx.restored) await retryHeldFor(tx, unit.user.id, outlet.id);
  return [];
}
