// A workbook is parsed in one go, which for a long list would hold up every phone. So it gets a thread of its own.
import { once } from 'node:events';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import { cleanCell } from './clean-cell.ts';

/** A small file can unpack to any size. */
const MOST_MEMORY_MB = 1024;

export type NamedTable = { sheet: string; table: string[][] };

export async function readWorkbook(bytes: Buffer): Promise<NamedTable[]> {
  const worker = new Worker(new URL(import.meta.url), {
    workerData: { workbook: bytes },
    resourceLimits: { maxOldGenerationSizeMb: MOST_MEMORY_MB },
  });
  const [json] = await once(worker, 'message');
  return JSON.parse(json);
}

if (workerData?.workbook) {
  const { default: parse } = await import('read-excel-file/node');
  // A number stays as the file spells it, so that a long code loses no digit.
  const sheets = await parse(Buffer.from(workerData.workbook), { parseNumber: (digits) => digits });
  const tables = sheets.map(
    ({ sheet, data }): NamedTable => ({ sheet, table: data.map((cells) => cells.map(cleanCell)) }),
  );
  // Text is taken in several times faster than the same rows as objects.
  parentPort?.postMessage(JSON.stringify(tables));
}
