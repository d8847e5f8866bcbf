// From the bytes of a CSV or XLSX file to rows of text under a heading row.
import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { LIMITS } from '@field-service/domain';
import { CsvError, parse } from 'csv-parse';
import { Refusal } from '../refusal.ts';
import { cleanCell } from './clean-cell.ts';
import { readWorkbook } from './workbooks.ts';

/** Title rows and notes may stand above the headings. */
const HEADING_WITHIN_ROWS = 30;
const TEXT_CHUNK = 100_000;

/** `number` is the row's number as a spreadsheet shows it. */
export type SheetRow = { number: number; cells: string[] };
export type Sheet = { heading: SheetRow; rows: SheetRow[] };

/** How many of the wanted columns a row names. */
type Score = (cells: string[]) => number;

const unreadable = (message: string): Refusal => new Refusal(400, 'unreadable_file', message);

/** The likeliest heading row: the one that names most wanted columns, and of those the first that is widest. */
function findHeading(table: string[][], score: Score): { index: number; rank: number } {
  const ranks = table
    .slice(0, HEADING_WITHIN_ROWS)
    .map((cells) => score(cells) * 10_000 + cells.filter(Boolean).length);
  const rank = Math.max(0, ...ranks);
  return { index: ranks.indexOf(rank), rank };
}

async function parseCsv(text: string, delimiter: string, to = LIMITS.importRows * 2): Promise<string[][]> {
  async function* chunks(): AsyncGenerator<Buffer> {
    const bytes = Buffer.from(text);
    for (let start = 0; start < bytes.length; start += TEXT_CHUNK)
      yield await setImmediate(bytes.subarray(start, start + TEXT_CHUNK));
  }
  const table: string[][] = [];
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
  });
  for await (const cells of Readable.from(chunks()).compose(parser)) {
    if (table.push(cells.map(cleanCell)) > to) break;
  }
  return table;
}

async function readCsv(bytes: Buffer, score: Score): Promise<string[][]> {
  if (!isUtf8(bytes) || bytes.includes(0))
    throw unreadable('This file is not UTF-8 text. In your spreadsheet, save it as "CSV UTF-8" or as .xlsx.');
  const text = new TextDecoder().decode(bytes);
  let best = { delimiter: ',', rank: 0 };
  for (const delimiter of [',', ';', '\t', '|']) {
    const { rank } = findHeading(await parseCsv(text, delimiter, HEADING_WITHIN_ROWS).catch(() => []), score);
    if (rank > best.rank) best = { delimiter, rank };
  }
  return parseCsv(text, best.delimiter).catch((error: unknown) => {
    throw error instanceof CsvError
      ? unreadable(`A quotation mark in row ${Number(error.records) + 1} is never closed.`)
      : error;
  });
}

async function readXlsx(bytes: Buffer, score: Score): Promise<string[][]> {
  const workbook = await readWorkbook(bytes).catch(() => {
    throw unreadable('This file cannot be read as an .xlsx workbook. Save it again as .xlsx or "CSV UTF-8".');
  });
  const sheets = workbook
    .map(({ sheet, table }) => ({ sheet, table, named: score(table[findHeading(table, score).index] ?? []) }))
    .filter(({ table }) => table.length > 0)
    .sort((one, other) => other.named - one.named);
  const [first, second] = sheets;
  if (first && second?.named === first.named)
    throw unreadable(
      `The sheets "${first.sheet}" and "${second.sheet}" could both be meant. Save each as a file of its own.`,
    );
  return first?.table ?? [];
}

export async function readSheet(bytes: Buffer, score: Score): Promise<Sheet> {
  if (bytes.length > LIMITS.importBytes)
    throw new Refusal(413, 'too_large', `A file may have ${LIMITS.importBytes / 2 ** 20} MB. Split it.`);
  const start = bytes.toString('latin1', 0, 4);
  if (start === '\xd0\xcf\x11\xe0')
    throw unreadable('This is an old .xls file, or has a password. Save it as .xlsx or "CSV UTF-8".');
  const table = await (start === 'PK\x03\x04' ? readXlsx : readCsv)(bytes, score);
  const [heading, ...rows] = table
    .map((cells, index) => ({ number: index + 1, cells }))
    .slice(findHeading(table, score).index)
    .filter(({ cells }) => cells.some(Boolean));
  if (!heading) throw unreadable('This file is empty.');
  if (rows.length > LIMITS.importRows || table.length > LIMITS.importRows * 2)
    throw new Refusal(413, 'too_large', `A file may have ${LIMITS.importRows.toLocaleString('en')} rows. Split it.`);
  // Lists that were pasted together repeat their headings.
  const headings = heading.cells.join();
  return { heading, rows: rows.filter(({ cells }) => cells.join() !== headings) };
}
