// Both formats are written as the rows come, so that memory stays flat.

import { Readable } from 'node:stream';
import { DAY } from '@field-service/domain';
import { stringify } from 'csv-stringify/sync';
import { ZipFile } from 'yazl';

/** `date` is `YYYY-MM-DD`, with ` hh:mm:ss` for a time. */
export type Cell = string | number | { date: string } | null;
/** Rows in batches; the first row holds the headings. */
export type Batches = AsyncIterable<Cell[][]>;

/** A spreadsheet would run such text as a formula. Numbers are not text, so a negative one stays a number. */
const asPlainText = (text: string): string => (/^[\s]*[=+\-@＝＋－＠]|^[\t\r]/.test(text) ? `'${text}` : text);

export async function* toCsv(batches: Batches): AsyncGenerator<string> {
  // Without the mark, Excel reads the file in a Western code page.
  yield '\ufeff';
  // Where a semicolon parts columns, an unquoted one could start a new cell with a formula.
  for await (const rows of batches)
    yield stringify(rows, {
      cast: { string: asPlainText, object: ({ date }) => String(date) },
      record_delimiter: 'windows',
      quoted_match: /[;\t\r\n]/,
    });
}

const SCHEMAS = 'http://schemas.openxmlformats.org';
const TYPES = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const link = ([type, target]: [string, string]): string =>
  `<Relationship Id="${type}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/>`;
const links = (targets: Record<string, string>): string =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${Object.entries(targets).map(link).join('')}</Relationships>`;

/** Places in `cellXfs` below. The date formats are built in, and follow the reader's own settings. */
const STYLES = { plain: 0, heading: 1, date: 2, time: 3 };
const FIRST_DAY = Date.parse('1899-12-30');

/** The least that makes a workbook of one sheet. */
const WORKBOOK = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Override PartName="/xl/workbook.xml" ContentType="${TYPES}.sheet.main+xml"/><Override PartName="/xl/worksheets/sheet1.xml" ContentType="${TYPES}.worksheet+xml"/><Override PartName="/xl/styles.xml" ContentType="${TYPES}.styles+xml"/></Types>`,
  '_rels/.rels': links({ officeDocument: 'xl/workbook.xml' }),
  'xl/workbook.xml': `<workbook xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${SCHEMAS}/officeDocument/2006/relationships"><sheets><sheet name="Export" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
  'xl/_rels/workbook.xml.rels': links({ worksheet: 'worksheets/sheet1.xml', styles: 'styles.xml' }),
  'xl/styles.xml': `<styleSheet xmlns="${SCHEMAS}/spreadsheetml/2006/main"><fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts><fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills><borders count="1"><border/></borders><cellStyleXfs count="1"><xf/></cellStyleXfs><cellXfs count="4"><xf/><xf fontId="1" applyFont="1"/><xf numFmtId="14" applyNumberFormat="1"/><xf numFmtId="22" applyNumberFormat="1"/></cellXfs><cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`,
};

const columnName = (index: number): string =>
  (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** The format spells a character that XML forbids as `_x0000_`, so text of that shape is escaped too. */
const escapeText = (text: string): string =>
  text
    .replace(
      /_(?=x[\da-f]{4}_)|[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/giu,
      (character) => `_x${character.charCodeAt(0).toString(16).padStart(4, '0')}_`,
    )
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);

function cellXml(cell: Cell, name: string, isHeading: boolean): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return `<c r="${name}"><v>${cell}</v></c>`;
  if (typeof cell === 'string')
    return `<c r="${name}" s="${isHeading ? STYLES.heading : STYLES.plain}" t="inlineStr"><is><t xml:space="preserve">${escapeText(cell)}</t></is></c>`;
  const [day, time] = cell.date.split(' ');
  const days = (Date.parse(`${day}T${time ?? '00:00'}Z`) - FIRST_DAY) / DAY;
  return `<c r="${name}" s="${time ? STYLES.time : STYLES.date}"><v>${days}</v></c>`;
}

async function* sheetXml(batches: Batches): AsyncGenerator<string> {
  yield `<worksheet xmlns="${SCHEMAS}/spreadsheetml/2006/main"><sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" state="frozen"/></sheetView></sheetViews><sheetFormatPr defaultColWidth="20" defaultRowHeight="15"/><sheetData>`;
  let number = 0;
  for await (const rows of batches)
    yield rows
      .map(
        (cells) =>
          `<row r="${++number}">${cells.map((cell, index) => cellXml(cell, columnName(index) + number, number === 1)).join('')}</row>`,
      )
      .join('');
  yield '</sheetData></worksheet>';
}

function toXlsx(batches: Batches): Readable {
  const zip = new ZipFile();
  for (const [name, xml] of Object.entries(WORKBOOK)) zip.addBuffer(Buffer.from(xml), name);
  const output = zip.outputStream as Readable;
  const sheet = Readable.from(sheetXml(batches), { objectMode: false }).on('error', (error) => output.destroy(error));
  zip.addReadStream(sheet, 'xl/worksheets/sheet1.xml', { compressionLevel: 3 });
  zip.end();
  return output.on('close', () => sheet.destroy());
}

export const FORMATS = {
  csv: {
    mime: 'text/csv; charset=utf-8',
    write: (batches: Batches): Readable => Readable.from(toCsv(batches), { objectMode: false }),
  },
  xlsx: { mime: `${TYPES}.sheet`, write: toXlsx },
};
