import { PushedUnit, type Rejection } from '@field-service/domain';
import type { EquipmentRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { createEquipment, findUnit, type Placing, saveUnit, serialKeyOf } from '../outlets/equipment.ts';
import { findOutlet } from '../outlets/outlets.ts';
import { Refusal } from '../refusal.ts';
import { type PushUnit, rowsOf } from '../sync/push-unit.ts';
import { openPlacingSeal } from '../sync/seal.ts';
import { settleAround } from './approval.ts';
import { toUnit } from './planning.ts';
import { editUnits } from './unit-changes.ts';

/** Operations may have added the serial again since the restore, under a new id. */
async function isSerialTaken({ db }: Tx, serial: string | null): Promise<boolean> {
  const holders = db.selectFrom('equipment').select('id').where('serialKey', '=', serialKeyOf(serial));
  return serial !== null && (await holders.executeTakeFirst()) !== undefined;
}

const placedAt = ({ placing, movedAt }: EquipmentRow): number => Math.max(movedAt, JSON.parse(placing ?? '{}').at ?? 0);

/** Takes back a unit that the office added or moved after the backup which the server was restored from. */
export async function acceptUnit(tx: Tx, pushed: PushUnit): Promise<Rejection[]> {
  const { id, user, install } = pushed;
  const seal = pushed.rows.some(({ row }) => row.seal) && rowsOf(pushed, 'equipment', PushedUnit).at(-1)?.seal;
  const placing = seal && openPlacingSeal(install, id, seal);
  if (!placing) throw new Refusal(403, 'read_only', 'Phones cannot change units.');
  const { at, moved, ...placed }: Placing = JSON.parse(placing);
  const known = await findUnit(tx.db, id);
  // Without its outlet, it is left to the phone that holds a job there.
  if (placed.outletId && !(await findOutlet(tx.db, placed.outletId))) return [];
  if (known ? !moved || at <= placedAt(known) : await isSerialTaken(tx, placed.serial)) return [];

  if (known) await editUnits(tx, user.id, [{ ...placed, id, serial: known.serial, model: known.model }]);
  else await createEquipment(tx, user.id, [{ ...placed, id }]);
  const unit = (await findUnit(tx.db, id)) as EquipmentRow;
  // Visits from before the move may be approved again after it, and must not find the unit missing.
  await saveUnit(tx, unit, { placing, movedAt: moved ? at : 0 });
  await settleAround(tx, user.id, [{ before: known ? toUnit(known) : null, after: toUnit(unit) }]);
  return [];
}
