// Reads single cells as people type them. Each reader refuses with words that name the cell's fault.

import { PlannedDate, readTypedNumber, toAsciiDigits } from '@field-service/domain';
import * as v from 'valibot';
import { Refusal } from '../refusal.ts';
import { squash } from './columns.ts';

export type DateOrder = 'dmy' | 'mdy';

export const badRow = (message: string): Refusal => new Refusal(400, 'invalid', message);

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const NO_VALUE = /^(|-+|n\/?a|#n\/a|null|none|nil|nan)$/i;
const NUMERIC_DATE = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d\d)$/;

const isBlank = (cell: string): boolean => NO_VALUE.test(cell);

/** Seven decimals are a centimetre, and a spreadsheet's rounding lies beyond them. */
export const roundDegrees = (degrees: number | null): number | null => degrees && Number(degrees.toFixed(7));

/** No coordinate reaches a thousand, so a comma can only be a decimal mark. */
export function readDegrees(cell: string, field: 'lat' | 'lng'): number | null {
  if (isBlank(cell)) return null;
  const [, number = '', side = ''] =
    cell.match(field === 'lat' ? /^(.*?)\s*°?\s*([NS]?)$/is : /^(.*?)\s*°?\s*([EW]?)$/is) ?? [];
  const read = readTypedNumber(number.normalize('NFKC'));
  const value =
    read.kind === 'number'
      ? read.value
      : read.kind === 'ambiguous'
        ? read.readings[1]
        : /^-?[\d.,]+e[-+]?\d+$/i.test(number)
          ? Number(number.replace(',', '.'))
          : Number.NaN;
  const most = field === 'lat' ? 90 : 180;
  if (!(Math.abs(value) <= most))
    throw badRow(`${field}: "${cell}" is not a number of degrees from -${most} to ${most}.`);
  return roundDegrees(/[SW]/i.test(side) ? -Math.abs(value) : value);
}

/** A code or serial, which a spreadsheet may have ruined by taking it for a number. */
export function readCode(cell: string, field: string): string {
  if (/^\d([.,]\d+)?E\+\d+$/i.test(cell))
    throw badRow(`${field}: "${cell}" has lost digits in a spreadsheet. Format the column as text and enter it again.`);
  return isBlank(cell) ? '' : cell;
}

export function readKeyword<Word extends string>(
  cell: string,
  field: string,
  words: readonly Word[],
  aliases: Record<string, Word> = {},
): Word {
  const known = new Map([...words.map((word) => [squash(word), word] as const), ...Object.entries(aliases)]);
  const word = known.get(squash(cell));
  if (!word) throw badRow(`${field}: "${cell}" is not one of ${words.join(', ')}.`);
  return word;
}

const withoutTime = (cell: string): string => toAsciiDigits(cell).replace(/[ T]\d{1,2}:\d\d.*$/, '');

/** The order of day and month, if the column itself proves one: 25/04 can only be read one way. */
export function provenDateOrder(cells: string[]): DateOrder | undefined {
  const dates = cells.map((cell) => withoutTime(cell).match(NUMERIC_DATE)).filter((date) => date !== null);
  const [dayFirst, monthFirst] = [1, 2].map((part) => dates.some((date) => Number(date[part]) > 12));
  return dayFirst === monthFirst ? undefined : dayFirst ? 'dmy' : 'mdy';
}

function partsOfDate(cell: string, order: DateOrder | undefined): (string | number | undefined)[] {
  const typed = withoutTime(cell);
  const yearFirst = typed.match(/^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/);
  if (yearFirst) return yearFirst.slice(1);
  const [, first, second, year] = typed.match(NUMERIC_DATE) ?? [];
  if (year && !order && Number(first) !== Number(second))
    throw new Refusal(
      400,
      'date_order',
      `date: "${cell}" could have the day or the month first. Say which, or write YYYY-MM-DD.`,
    );
  if (year) return order === 'mdy' ? [year, first, second] : [year, second, first];
  const [, day, name, namedYear] =
    typed
      .replace(/^([a-z]+)\.? (\d{1,2})/i, '$2 $1')
      .match(/^(\d{1,2})(?:st|nd|rd|th)?[- ]([a-z]{3})[a-z]*[-,. ]+(\d{4}|\d\d)$/i) ?? [];
  return [namedYear, MONTHS.indexOf(name?.toLowerCase() ?? '') + 1, day];
}

export function readDate(cell: string, order: DateOrder | undefined): string {
  const [year, month, day] = partsOfDate(cell, order).map(String);
  const date = `${year?.padStart(4, '20')}-${month?.padStart(2, '0')}-${day?.padStart(2, '0')}`;
  if (!v.is(PlannedDate, date)) throw badRow(`date: "${cell}" is not a date. Write it as YYYY-MM-DD.`);
  return date;
}
