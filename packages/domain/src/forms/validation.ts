import { LIMITS, showCount } from '../limits.ts';
import type { Band, FieldDef } from './template.ts';
import { readTypedNumber, toAsciiDigits } from './typed-number.ts';
import { type Answers, normalSerial, readValue } from './values.ts';
import { holds, type VisibleForm } from './visibility.ts';

/** The server's English for each fault. The app words the same codes in the user's language. */
const FAULT_TEXT = {
  required: 'needs an answer',
  must_tick: 'must be ticked',
  wrong_shape: 'holds an answer of the wrong kind',
  not_a_number: 'is not a number',
  ambiguous_number: 'can be read as two different numbers',
  not_whole: 'must be a whole number',
  below_min: 'must be at least {limit}',
  above_max: 'must be at most {limit}',
  too_short: 'needs at least {limit} characters',
  too_long: 'takes at most {limit} characters',
  digits_only: 'takes digits only',
  must_differ: 'must differ from the earlier answer',
  unknown_option: 'is not one of the options',
  too_few_photos: 'needs at least {limit} photos',
  too_many_photos: 'takes at most {limit} photos',
  missing_before: 'lacks the before photo',
  missing_after: 'lacks the after photo',
  missing_signer: "lacks the signer's name",
  missing_signature: 'lacks the signature',
} as const;

export type FaultCode = keyof typeof FAULT_TEXT;
export type Fault = { code: FaultCode; limit?: number };
export type FieldFault = Fault & { field: FieldDef; stepIndex: number };

function outside(
  amount: number,
  min: number | undefined,
  max: number | undefined,
  low: FaultCode,
  high: FaultCode,
): Fault | null {
  if (min !== undefined && amount < min) return { code: low, limit: min };
  if (max !== undefined && amount > max) return { code: high, limit: max };
  return null;
}

function isBlank(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() === '';
  if (typeof value === 'object' && value !== null) return Object.values(value).every((part) => part === null);
  return value === undefined || value === null;
}

export function maxPhotos(field: FieldDef): number {
  return Math.min(field.max ?? LIMITS.photosPerField, LIMITS.photosPerField);
}

/** The most files that a valid answer can list. */
export function fileSlotsOf(field: FieldDef): number {
  if (field.kind === 'photo') return maxPhotos(field);
  if (field.kind === 'before_after') return 2;
  return field.kind === 'signature' || field.kind === 'voice' ? 1 : 0;
}

/** For text that is too long to be read as an answer at all. The field may have a lower limit of its own. */
function tooLong(given: unknown, most: number, ownLimit = most): Fault | null {
  return typeof given === 'string' && given.length > most
    ? { code: 'too_long', limit: Math.min(most, ownLimit) }
    : null;
}

function checkText(field: FieldDef, typed: string, answers: Answers): Fault | null {
  const value = typed.trim();
  if (field.input === 'digits' && !/^\d+$/.test(toAsciiDigits(value))) return { code: 'digits_only' };
  const other = field.differsFrom ? readValue('text', answers[field.differsFrom]) : null;
  if (other && normalSerial(other) === normalSerial(value)) return { code: 'must_differ' };
  return outside([...value].length, field.min, field.max, 'too_short', 'too_long');
}

function checkNumber(field: FieldDef, value: number | string): Fault | null {
  if (typeof value === 'string')
    return { code: readTypedNumber(value).kind === 'ambiguous' ? 'ambiguous_number' : 'not_a_number' };
  if (field.integer && !Number.isInteger(value)) return { code: 'not_whole' };
  return outside(value, field.min, field.max, 'below_min', 'above_max');
}

/** Why a visible field's answer blocks the form, or null if it does not. */
export function checkField(field: FieldDef, answers: Answers): Fault | null {
  const given = answers[field.key];
  if (isBlank(given) || (field.kind === 'checkbox' && given === false)) {
    return field.required ? { code: field.kind === 'checkbox' ? 'must_tick' : 'required' } : null;
  }
  const wrongShape: Fault = { code: 'wrong_shape' };
  switch (field.kind) {
    case 'text': {
      const value = readValue('text', given);
      if (value !== null) return checkText(field, value, answers);
      return tooLong(given, LIMITS.textLength, field.max) ?? wrongShape;
    }
    case 'number': {
      const value = readValue('number', given);
      if (value !== null) return checkNumber(field, value);
      return typeof given === 'string' ? { code: 'not_a_number' } : wrongShape;
    }
    case 'choice':
    case 'multi_choice': {
      const value = readValue(field.kind, given);
      if (value === null) return wrongShape;
      return [value].flat().every((option) => field.options?.includes(option)) ? null : { code: 'unknown_option' };
    }
    case 'photo': {
      const ids = readValue('photo', given);
      return ids
        ? outside(new Set(ids).size, field.min, maxPhotos(field), 'too_few_photos', 'too_many_photos')
        : wrongShape;
    }
    case 'before_after': {
      const pair = readValue('before_after', given);
      if (!pair) return wrongShape;
      if (!pair.before) return { code: 'missing_before' };
      return pair.after && pair.after !== pair.before ? null : { code: 'missing_after' };
    }
    case 'signature': {
      const signature = readValue('signature', given);
      if (!signature)
        return tooLong((given as { signerName?: unknown }).signerName, LIMITS.signerNameLength) ?? wrongShape;
      if (signature.signerName.trim() === '') return { code: 'missing_signer' };
      return signature.mediaId && signature.strokes > 0 ? null : { code: 'missing_signature' };
    }
    default:
      return readValue(field.kind, given) === null ? wrongShape : null;
  }
}

/** Everything that blocks submission, in the order of the form. */
export function checkForm(form: VisibleForm): FieldFault[] {
  const faults: FieldFault[] = [];
  for (const step of form.steps) {
    for (const field of step.fields) {
      const fault = checkField(field, form.answers);
      if (fault) faults.push({ ...fault, field, stepIndex: step.index });
    }
  }
  return faults;
}

export function describeFault(fault: FieldFault): string {
  return `"${fault.field.label.en}" ${FAULT_TEXT[fault.code].replace('{limit}', showCount(fault.limit ?? 0))}.`;
}

export function healthyBand(field: FieldDef, answers: Answers): Band | undefined {
  return field.healthy?.find((band) => holds(band.when, answers));
}

/** The healthy band that a reading falls outside of, if any. */
export function missedBand(field: FieldDef, answers: Answers): Band | undefined {
  const value = answers[field.key];
  const band = healthyBand(field, answers);
  return band && typeof value === 'number' && outside(value, band.min, band.max, 'below_min', 'above_max')
    ? band
    : undefined;
}
