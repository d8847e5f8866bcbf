import * as v from 'valibot';
import { LIMITS } from '../limits.ts';
import { Count, Id, jsonText, orNull, Round, Time, text } from './basics.ts';

/** A draft's quantity stays as typed until it is a number, so that nothing typed is lost. */
export const MaterialLine = v.object({
  name: text(200),
  qty: v.union([v.pipe(v.number(), v.finite()), text(30)]),
  unit: text(30),
});
export type MaterialLine = v.InferOutput<typeof MaterialLine>;

export const PushedMaterials = v.object({
  id: Id,
  outletId: Id,
  jobId: orNull(Id),
  status: v.picklist(['draft', 'submitted']),
  round: v.optional(Round, 1),
  lines: jsonText(v.pipe(v.array(MaterialLine), v.maxLength(LIMITS.materialLines)), 4 * LIMITS.answerLength),
  note: v.optional(text(LIMITS.textLength), ''),
  photoId: orNull(Id),
  submittedAt: orNull(Time),
  deviceId: Id,
  rev: Count,
  updatedAt: Time,
});
export type PushedMaterials = v.InferOutput<typeof PushedMaterials>;

export type LineFault = 'name' | 'qty' | 'unit';

export function faultsOfLine({ name, qty, unit }: MaterialLine): LineFault[] {
  const holds = {
    name: name.trim() !== '',
    qty: typeof qty === 'number' && qty > 0 && qty <= LIMITS.materialQuantity,
    unit: unit.trim() !== '',
  };
  return (['name', 'qty', 'unit'] as const).filter((part) => !holds[part]);
}

export const areLinesComplete = (lines: readonly MaterialLine[]): boolean =>
  lines.length > 0 && lines.every((line) => faultsOfLine(line).length === 0);

/** Names that differ only in case or spacing are one name. */
export const plainName = (name: string): string => name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();

/** Lines with the same key are totalled together. */
export const materialKey = ({ name, unit }: { name: string; unit: string }): string =>
  `${plainName(name)}\n${plainName(unit)}`;
