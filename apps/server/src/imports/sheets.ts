// From the bytes of a CSV or XLSX file to rows of text under a heading row.
import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { LIMITS, showCount } from '@field-service/domain';
import { CsvError, parse } from 'csv-parse';
import { Refusal } from '../refusal.ts';
import { cleanCell } from './clean-cell.ts';
import { readWorkbook } from './workbooks.ts';

/** Title rows and notes may stand above the headings. */
const HEADING_WITHIN_ROWS = 30;
const TEXT_CHUNK = 100_000;
const TOTAL =
  /^(\p{L}+[ -]?)?totals?( (outlets|stores|shops|employees|staff|units|jobs|records|rows|count))?[ :=\d]*$/iu;

/** `number` is the row's number as a spreadsheet shows it. */
type SheetRow = { readonly number: number; readonly cells: string[] };
type Table = { sheet: string; rows: SheetRow[] };

/** A CSV file's one sheet has no name. `named` counts its wanted columns, and `totals` are the rows left out as sums. */
export type Sheet = { name: string; named: number; heading: SheetRow; rows: SheetRow[]; totals: SheetRow[] };

/** How many of the wanted columns a row names. */
export type Score = (cells: string[]) => number;

/** Keeps a row as one text, which takes a fifth of the memory that its cells would. A CSV file holds no NUL. */
class CsvRow implements SheetRow {
  readonly number: number;
  readonly #joined: string;

  constructor(number: number, cells: string[]) {
    this.number = number;
    this.#joined = cells.join('\0');
  }

  get cells(): string[] {
    return this.#joined.split('\0');
  }
}

const unreadable = (message: string): Refusal => new Refusal(400, 'unreadable_file', message);

/** The likeliest heading row: the one that names most wanted columns, and of those the first that is widest. */
function findHeading(table: SheetRow[], score: Score): { index: number; rank: number } {
  const ranks = table
    .slice(0, HEADING_WITHIN_ROWS)
    .map(({ cells }) => score(cells) * 10_000 + cells.filter(Boolean).length);
  const rank = Math.max(0, ...ranks);
  return { index: ranks.indexOf(rank), rank };
}

/** Counted before parsing, since the parser holds a whole row, and one row can be the whole file. */
function hasTooManyCells(bytes: Buffer, delimiter: string): boolean {
  const separator = delimiter.charCodeAt(0);
  let cells = 0;
  for (let at = 0; at < bytes.length; at++) if (bytes[at] === separator) cells += 1;
  return cells > LIMITS.importCells;
}

async function parseCsv(bytes: Buffer, delimiter: string, to = LIMITS.importRows * 2): Promise<SheetRow[]> {
  async function* chunks(): AsyncGenerator<Buffer> {
    for (let start = 0; start < bytes.length; start += TEXT_CHUNK)
      yield await setImmediate(bytes.subarray(start, start + TEXT_CHUNK));
  }
  const table: SheetRow[] = [];
  const parser = parse({
    bom: true,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
  });
  for await (const cells of Readable.from(chunks()).compose(parser)) {
    if (table.push(new CsvRow(table.length + 1, cells.map(cleanCell))) > to) break;
  }
  return table;
}

async function readCsv(bytes: Buffer, score: Score): Promise<SheetRow[]> {
  if (!isUtf8(bytes) || bytes.includes(0))
    throw unreadable('This file is not UTF-8 text. In your spreadsheet, save it as "CSV UTF-8" or as .xlsx.');
  let best = { delimiter: ',', rank: 0 };
  for (const delimiter of [',', ';', '\t', '|']) {
    if (hasTooManyCells(bytes, delimiter))
      throw new Refusal(
        413,
        'too_large',
        `A CSV file may have ${showCount(LIMITS.importCells)} cells, empty ones included. Delete unused columns, or split it.`,
      );
    const { rank } = findHeading(await parseCsv(bytes, delimiter, HEADING_WITHIN_ROWS).catch(() => []), score);
    if (rank > best.rank) best = { delimiter, rank };
  }
  return parseCsv(bytes, best.delimiter).catch((error: unknown) => {
    throw error instanceof CsvError
      ? unreadable(`A quotation mark in row ${Number(error.records) + 1} is never closed.`)
      : error;
  });
}

async function readTables(bytes: Buffer, score: Score): Promise<Table[]> {
  const start = bytes.toString('latin1', 0, 4);
  if (start === '\xd0\xcf\x11\xe0')
    throw unreadable('This is an old .xls file, or has a password. Save it as .xlsx or "CSV UTF-8".');
  if (start !== 'PK\x03\x04') return [{ sheet: '', rows: await readCsv(bytes, score) }];
  const sheets = await readWorkbook(bytes).catch(() => {
    throw unreadable('This file cannot be read as an .xlsx workbook. Save it again as .xlsx or "CSV UTF-8".');
  });
  return sheets.map(({ sheet, table }) => ({
    sheet,
    rows: table.map((cells, index) => ({ number: index + 1, cells })),
  }));
}

/** A fuel station may be named Total too, but its row holds other words. */
function isTotal({ cells }: SheetRow): boolean {
  const [words, more] = cells.filter((cell) => /\p{L}/u.test(cell));
  return words !== undefined && more === undefined && TOTAL.test(words);
}

function toSheet({ sheet: name, rows: table }: Table, score: Score): Sheet | undefined {
  const [heading, ...body] = table.slice(findHeading(table, score).index).filter(({ cells }) => cells.some(Boolean));
  if (!heading) return undefined;
  if (body.length > LIMITS.importRows || table.length > LIMITS.importRows * 2)
    throw new Refusal(413, 'too_large', `A file may have ${LIMITS.importRows.toLocaleString('en')} rows. Split it.`);
  // Lists that were pasted together repeat their headings.
  const headings = heading.cells.join();
  const { rows = [], totals = [] } = Object.groupBy(
    body.filter(({ cells }) => cells.join() !== headings),
    (row) => (isTotal(row) ? 'totals' : 'rows'),
  );
  return { name, named: score(heading.cells), heading, rows, totals };
}

/** The sheets that hold anything; there is at least one. */
export async function readSheets(bytes: Buffer, score: Score): Promise<Sheet[]> {
  if (bytes.length > LIMITS.importBytes)
    throw new Refusal(413, 'too_large', `A file may have ${LIMITS.importBytes / 2 ** 20} MB. Split it.`);
  const sheets = (await readTables(bytes, score)).flatMap((table) => toSheet(table, score) ?? []);
  if (sheets.length === 0) throw unreadable('This file is empty.');
  return sheets;
}

/** The sheet that was asked for, or else the only one that looks like the list. A cover or a summary does not. */
export function chooseSheet(sheets: Sheet[], name: string | undefined): Sheet | undefined {
  if (name) return sheets.find((sheet) => sheet.name.toLowerCase() === name.toLowerCase());
  const most = Math.max(...sheets.map(({ named }) => named));
  const likely = sheets.filter(({ named }) => named === most || named > most / 2);
  return likely.length === 1 ? likely[0] : undefined;
}
