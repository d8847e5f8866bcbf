export type TypedNumber =
  | { kind: 'empty' }
  | { kind: 'number'; value: number }
  /** `1,250` is a thousand and more to some and a little over one to others. */
  | { kind: 'ambiguous'; readings: [grouped: number, decimal: number] }
  | { kind: 'invalid' };

/** The zero of each script whose keypad may be in use: Arabic, Persian and the Indic scripts. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66];

export function toAsciiDigits(typed: string): string {
  return typed.replace(/[\u0660-\u0d6f]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? character : String(code - zero);
  });
}

/** Reads a number as people type it: either decimal mark, any script's digits, Western or Indian grouping. */
export function readTypedNumber(typed: string): TypedNumber {
  const plain = toAsciiDigits(typed).trim().replace(/^[−–]/, '-');
  if (plain === '') return { kind: 'empty' };
  const grouped = Number(plain.replaceAll(',', ''));
  // Adding zero turns -0 into 0.
  const decimal = Number(plain.replace(',', '.')) + 0;
  if (/^[-+]?[1-9]\d{0,2},\d{3}$/.test(plain)) return { kind: 'ambiguous', readings: [grouped, decimal] };
  if (/^[-+]?(\d+[.,]?\d*|[.,]\d+)$/.test(plain) && Number.isFinite(decimal)) return { kind: 'number', value: decimal };
  if (/^[-+]?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d+)?$/.test(plain)) return { kind: 'number', value: grouped };
  return { kind: 'invalid' };
}
