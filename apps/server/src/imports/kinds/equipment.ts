import { randomUUID } from 'node:crypto';
import { EQUIPMENT_STATUSES, type Equipment, type EquipmentStatus, normalSerial, text } from '@field-service/domain';
import * as v from 'valibot';
import { editUnits } from '../../lifecycle/unit-changes.ts';
import { createEquipment, serialKeyOf } from '../../outlets/equipment.ts';
import { parseOrRefuse } from '../../refusal.ts';
import { badRow, readCode, readKeyword } from '../cells.ts';
import { findNamedOutlets, type Importer, planRecord } from '../importer.ts';

type Item = { serial: string; model: string; outletCode: string; status: EquipmentStatus | null };
type Stored = Equipment & { outletCode: string | null };

const Serial = v.pipe(text(100), v.regex(/^$|[\p{L}\p{N}]/u, 'must hold a letter or digit'));

const STATUS_WORDS: Record<string, EquipmentStatus> = {
  active: 'in_service',
  deployed: 'in_service',
  inuse: 'in_service',
  instock: 'removed',
  stock: 'removed',
  warehouse: 'removed',
  depot: 'removed',
};

const toEquipment = ({ outletCode, ...unit }: Stored): Equipment => unit;

export const equipmentImporter: Importer<'equipment', Item, Stored> = {
  read: ({ serial, model, outlet, status }) => ({
    serial: parseOrRefuse(Serial, readCode(serial, 'serial'), 'serial'),
    model: parseOrRefuse(text(200), model, 'model'),
    outletCode: readCode(outlet, 'outlet'),
    status: status ? readKeyword(status, 'status', EQUIPMENT_STATUSES, STATUS_WORDS) : null,
  }),
  keyOf: (item) => normalSerial(item.serial) || JSON.stringify(item),
  async planner(db, items) {
    const { outletOf } = await findNamedOutlets(
      db,
      items.map(({ outletCode }) => outletCode),
    );
    const serialKeys = items.map(({ serial }) => normalSerial(serial));
    const rows = await db
      .selectFrom('equipment')
      .leftJoin('outlets', 'outlets.id', 'outletId')
      .select(['equipment.id', 'outletId', 'serial', 'model', 'status', 'code as outletCode'])
      .where((unit) =>
        unit.or([
          unit('serialKey', 'in', serialKeys),
          ...(serialKeys.includes('') ? [unit('serialKey', 'is', null)] : []),
        ]),
      )
      .execute();
    const bySerial = new Map(rows.map((row) => [serialKeyOf(row.serial), row]));
    return ({ serial, model, outletCode, status }) => {
      if (!normalSerial(serial)) {
        // An export also lists the units that a survey left without a serial. They cannot be told apart, or changed.
        const isListed = (row: Stored) =>
          !row.serial && (row.outletCode ?? '') === outletCode && row.model === model && row.status === status;
        if (rows.some(isListed)) return { name: model, action: 'unchanged' };
        throw badRow('serial: must not be empty');
      }
      const before = bySerial.get(normalSerial(serial));
      const place = outletCode
        ? { outletId: outletOf(outletCode).id, outletCode: outletOf(outletCode).code }
        : { outletId: before?.outletId ?? null, outletCode: before?.outletCode ?? null };
      const unit: Stored = {
        // A list often still names the outlet that a unit was taken from.
        ...(status === 'removed' && before?.status !== status ? { outletId: null, outletCode: null } : place),
        id: before?.id ?? randomUUID(),
        serial: before?.serial ?? serial,
        model: model || (before?.model ?? ''),
        status:
          status ?? (before?.outletId === place.outletId ? before.status : place.outletId ? 'in_service' : 'removed'),
      };
      return planRecord<Stored>(serial, before, unit, (shown) => ({
        serial: shown.serial,
        model: shown.model,
        outlet: shown.outletCode,
        status: shown.status,
      }));
    };
  },
  create: (tx, actorId, units) => createEquipment(tx, actorId, units.map(toEquipment)),
  update: (tx, actorId, units) => editUnits(tx, actorId, units.map(toEquipment)),
};
