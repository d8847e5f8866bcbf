import { showPoint } from '../geo.ts';
import { type FieldDef, optionLabel } from './template.ts';
import { type Answers, readValue } from './values.ts';
import type { VisibleForm } from './visibility.ts';

/** An answer in words, for a report, a spreadsheet or a screen; null if it is unanswered or is only files. */
export function answerText(field: FieldDef, value: unknown, locale: string): string | null {
  switch (field.kind) {
    case 'text':
      return readValue('text', value) || null;
    case 'number': {
      const number = readValue('number', value);
      return number === null ? null : [number, field.unit].filter((part) => part !== undefined).join(' ');
    }
    case 'choice':
    case 'multi_choice':
      return (
        [readValue(field.kind, value) ?? []]
          .flat()
          .map((option) => optionLabel(field, option, locale))
          .join('; ') || null
      );
    case 'signature':
      return readValue('signature', value)?.signerName ?? null;
    case 'gps': {
      const fix = readValue('gps', value);
      return fix && `${showPoint(fix)} (±${Math.ceil(fix.accuracyM)} m)`;
    }
    default:
      return null;
  }
}

/** The keys of the visible fields whose answers differ from an earlier round's. */
export function changedFields(form: VisibleForm, earlier: Answers): string[] {
  const shown = (value: unknown): string => JSON.stringify(value ?? null);
  return form.fields.map(({ key }) => key).filter((key) => shown(form.answers[key]) !== shown(earlier[key]));
}
