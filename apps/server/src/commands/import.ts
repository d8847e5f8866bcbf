import { readFile } from 'node:fs/promises';
import { ImportKind, type ImportOptions, type ImportOutcome } from '@field-service/domain';
import { Command, Option } from 'commander';
import { runImport } from '../imports/run-import.ts';
import { parseOrRefuse, Refusal } from '../refusal.ts';
import { publishStarters } from '../templates/starters/publish.ts';
import { withServices } from './with-services.ts';

type Flags = Omit<ImportOptions, 'map' | 'defaults'> & { map: string[]; default: string[]; json?: boolean };

const collect = (pair: string, pairs: string[]): string[] => [...pairs, pair];

function byField(pairs: string[]): Record<string, string> {
  return Object.fromEntries(
    pairs.map((pair) => {
      const [, field, column = ''] = pair.match(/^(\w+)=(.*)$/s) ?? [];
      if (!field) throw new Refusal(400, 'invalid', `"${pair}" names no field. Write it as region=${pair}.`);
      return [field, column];
    }),
  );
}

function describe({
  created,
  updated,
  unchanged,
  errors,
  applied,
  mapping,
  newRegions,
  needsDateOrder,
  needsColumns,
  sheets,
  sheet,
  notes,
}: ImportOutcome): string {
  return [
    sheets.length > 1 && `Sheet: ${sheet ?? 'none chosen'}, of ${sheets.join(', ')} (choose with --sheet NAME)`,
    `Columns: ${
      Object.entries(mapping)
        .map(([field, column]) => `${field}=${column}`)
        .join(', ') || 'none recognised'
    } (change with --map field=Column)`,
    ...errors.map(({ row, message }) => (row > 0 ? `Row ${row}: ${message}` : message)),
    ...notes,
    newRegions.length > 0 && `New regions: ${newRegions.join(', ')}`,
    needsColumns
      ? 'Nothing was changed. For a value that no column holds, add --default field=Value.'
      : `${applied ? 'Created' : 'Nothing was changed. Would create'} ${created}, ${applied ? 'updated' : 'update'} ${updated}; ${unchanged} unchanged.`,
    needsDateOrder && 'Add --date-order dmy or mdy.',
    !applied &&
      errors.length > 0 &&
      created + updated > 0 &&
      'Mend the rows above, or leave them out with --skip-errors.',
  ]
    .filter(Boolean)
    .join('\n');
}

export const importCommand = new Command('import')
  .description('import a CSV or XLSX file')
  .argument('<kind>', 'outlets, users, equipment or jobs')
  .argument('<file>')
  .option('--map <field=Column>', 'the column that holds a field; may be repeated', collect, [])
  .option('--default <field=Value>', 'the value for empty cells or a missing column; may be repeated', collect, [])
  .option('--sheet <name>', 'the sheet of a workbook that has several lists')
  .option('--dry-run', 'change nothing', false)
  .option('--skip-errors', 'import the sound rows of a file that has errors', false)
  .addOption(new Option('--date-order <order>', 'how to read a date such as 03/04/2027').choices(['dmy', 'mdy']))
  .option('--json', 'print {created, updated, unchanged, errors}')
  .action(async (kind: string, file: string, { json, map, default: defaults, ...options }: Flags) => {
    try {
      const bytes = await readFile(file).catch((error: Error) =>
        Promise.reject(new Refusal(404, 'not_found', error.message)),
      );
      const outcome = await withServices(async (services) => {
        // Jobs need forms, and an install may be filled before its server has first run.
        if (kind === 'jobs') await services.write(publishStarters);
        return runImport(services, null, parseOrRefuse(ImportKind, kind, kind), bytes, {
          ...options,
          map: byField(map),
          defaults: byField(defaults),
        });
      });
      const { created, updated, unchanged, errors } = outcome;
      // A program must not be told of records that a refused file would have made.
      const counts =
        outcome.applied || options.dryRun ? { created, updated, unchanged } : { created: 0, updated: 0, unchanged: 0 };
      console.log(json ? JSON.stringify({ ...counts, errors }) : describe(outcome));
      if (errors.length > 0 && !outcome.applied) process.exitCode = 1;
    } catch (error) {
      if (json && error instanceof Refusal)
        console.log(
          JSON.stringify({ created: 0, updated: 0, unchanged: 0, errors: [{ row: 0, message: error.message }] }),
        );
      throw error;
    }
  });
