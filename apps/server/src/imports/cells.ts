// Reads single cells as people type them. Each reader refuses with words that name the cell's fault.

import { PlannedDate, toAsciiDigits } from '@field-service/domain';
import * as v from 'valibot';
import { Refusal } from '../refusal.ts';

export type DateOrder = 'dmy' | 'mdy';

export const badRow = (message: string): Refusal => new Refusal(400, 'invalid', message);

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const NO_VALUE = /^(|[-–—]+|n[/.]?a\.?|#n\/a|null|\\N|none|nil|nan|not available)$/i;
const NUMERIC_DATE = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d\d)$/;

export const isBlank = (cell: string): boolean => NO_VALUE.test(cell);

/** Headings and keywords are compared without case, spaces or punctuation. */
export const squash = (words: string): string =>
  words
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** A code or serial, which a spreadsheet may have ruined by taking it for a number. */
export function readCode(cell: string, field: string): string {
  if (/^\d([.,]\d+)?E\+\d+$/i.test(cell))
    throw badRow(`${field}: "${cell}" has lost digits in a spreadsheet. Format the column as text and enter it again.`);
  if (/^#[A-Z/0]+[!?]$/.test(cell)) throw badRow(`${field}: "${cell}" is a spreadsheet's error. Mend its formula.`);
  // Programs that take a column for numbers write 1001 as 1001.0.
  return isBlank(cell) ? '' : cell.replace(/^(\d{3,})\.0$/, '$1');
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

const withoutTime = (cell: string): string =>
  toAsciiDigits(cell)
    .replace(/,?[ T]\d{1,2}:\d\d.*$/, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i, '');

/** The order of day and month, if the column itself proves one: 25/04 can only be read one way. */
export function provenDateOrder(cells: string[]): DateOrder | undefined {
  const dates = cells.map((cell) => withoutTime(cell).match(NUMERIC_DATE)).filter((date) => date !== null);
  const [dayFirst, monthFirst] = [1, 2].map((part) => dates.some((date) => Number(date[part]) > 12));
  return dayFirst === monthFirst ? undefined : dayFirst ? 'dmy' : 'mdy';
}

function partsOfDate(cell: string, order: DateOrder | undefined): (string | number | undefined)[] {
  const typed = withoutTime(cell);
  const yearFirst = typed.match(/^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/) ?? typed.match(/^(20\d\d)([01]\d)(\d\d)$/);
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
  if (/^[3-6]\d{4}$/.test(cell))
    throw badRow(`date: "${cell}" is a spreadsheet's day number. Format the column as dates.`);
  const [year, month, day] = partsOfDate(cell, order).map(String);
  const date = `${year?.padStart(4, '20')}-${month?.padStart(2, '0')}-${day?.padStart(2, '0')}`;
  if (!v.is(PlannedDate, date)) throw badRow(`date: "${cell}" is not a date. Write it as YYYY-MM-DD.`);
  return date;
}
