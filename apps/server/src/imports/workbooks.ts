// A workbook is parsed in one go, which for a long list would hold up every phone. So it gets a thread of its own.
import { once } from 'node:events';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import { cleanCell } from './clean-cell.ts';

/** A small file can unpack to any size. */
const MOST_MEMORY_MB = 1024;

type NamedTable = { sheet: string; table: string[][] };

export async function readWorkbook(bytes: Buffer): Promise<NamedTable[]> {
  const worker = new Worker(new URL(import.meta.url), {
    workerData: { workbook: bytes },
    resourceLimits: { maxOldGenerationSizeMb: MOST_MEMORY_MB },
  });
  const [json] = await once(worker, 'message');
  return JSON.parse(json);
}

/** Google Sheets stores 1001 as 1001.0, and 12345678 as 1.2345678E7. Plain digits stay, so that a long code loses none. */
function showNumber(stored: string): string {
  if (/^\d+$/.test(stored)) return stored;
  const number = Number(stored);
  return Math.abs(number) < 1e15 ? String(number) : number.toExponential();
}

if (workerData?.workbook) {
  const { default: parse } = await import('read-excel-file/node');
  const sheets = await parse(Buffer.from(workerData.workbook), { parseNumber: showNumber });
  const tables = sheets.map(
    ({ sheet, data }): NamedTable => ({ sheet, table: data.map((cells) => cells.map(cleanCell)) }),
  );
  // Text is taken in several times faster than the same rows as objects.
  parentPort?.postMessage(JSON.stringify(tables));
}
