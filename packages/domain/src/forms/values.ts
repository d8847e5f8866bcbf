import * as v from 'valibot';
import { LIMITS } from '../limits.ts';
import { Count, Id, Latitude, Longitude, Time, text } from '../records/basics.ts';
import type { FieldDef, FieldKind } from './template.ts';

export const GeoTag = v.object({
  lat: Latitude,
  lng: Longitude,
  accuracyM: v.pipe(v.number(), v.minValue(0)),
  capturedAt: Time,
  mocked: v.optional(v.boolean()),
});
export type GeoTag = v.InferOutput<typeof GeoTag>;

const VALUE_SCHEMAS = {
  text: text(LIMITS.textLength),
  // Typing that is not yet a number stays in the draft as text, so that it is not lost.
  number: v.union([v.pipe(v.number(), v.finite()), text(100)]),
  choice: v.string(),
  multi_choice: v.array(v.string()),
  checkbox: v.boolean(),
  photo: v.array(Id),
  before_after: v.object({ before: v.nullish(Id, null), after: v.nullish(Id, null) }),
  signature: v.object({ signerName: text(LIMITS.signerNameLength), strokes: Count, mediaId: v.nullish(Id, null) }),
  voice: v.pipe(v.array(Id), v.maxLength(1)),
  gps: GeoTag,
  outlet: Id,
} satisfies Record<FieldKind, v.GenericSchema>;

export type ValueOf<Kind extends FieldKind> = v.InferOutput<(typeof VALUE_SCHEMAS)[Kind]>;

/** A job's answers by field key, as parsed JSON. A cleared answer is null. */
export type Answers = Readonly<Record<string, unknown>>;

/** An answer as its kind of field holds it, or null if it is missing or has another shape. */
export function readValue<Kind extends FieldKind>(kind: Kind, value: unknown): ValueOf<Kind> | null {
  if (value === undefined || value === null) return null;
  const parsed = v.safeParse(VALUE_SCHEMAS[kind], value);
  return parsed.success ? (parsed.output as ValueOf<Kind>) : null;
}

/** The files that one answer lists. */
export function mediaIdsOf(field: FieldDef, value: unknown): string[] {
  switch (field.kind) {
    case 'photo':
    case 'voice':
      return [...new Set(readValue(field.kind, value))];
    case 'before_after': {
      const pair = readValue('before_after', value);
      return [pair?.before, pair?.after].filter((id) => typeof id === 'string');
    }
    case 'signature': {
      const mediaId = readValue('signature', value)?.mediaId;
      return mediaId ? [mediaId] : [];
    }
    default:
      return [];
  }
}

export function listedMediaIds(fields: readonly FieldDef[], answers: Answers): string[] {
  return fields.flatMap((field) => mediaIdsOf(field, answers[field.key]));
}

/** Serials are compared without case, spaces or dashes, which vary between a plate and its typist. */
export function normalSerial(serial: string): string {
  return serial.toUpperCase().replace(/[\s-]/g, '');
}
