import { readFile } from 'node:fs/promises';
import type { ImportOptions, ImportOutcome } from '@field-service/domain';
import { ImportKind } from '@field-service/domain';
import { Command, Option } from 'commander';
import { runImport } from '../imports/run-import.ts';
import { parseOrRefuse, Refusal } from '../refusal.ts';
import { withServices } from './with-services.ts';

type Flags = Omit<ImportOptions, 'map'> & { map: string[]; json?: boolean };

function toMap(pairs: string[]): Record<string, string> {
  return Object.fromEntries(
    pairs.map((pair) => {
      const [, field, column = ''] = pair.match(/^(\w+)=(.*)$/s) ?? [];
      if (!field) throw new Refusal(400, 'invalid', `--map ${pair}: write it as field=Column.`);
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
}: ImportOutcome): string {
  return [
    `Columns: ${
      Object.entries(mapping)
        .map(([field, column]) => `${field}=${column}`)
        .join(', ') || 'none recognised'
    } (change with --map field=Column)`,
    ...errors.map(({ row, message }) => `Row ${row}: ${message}`),
    newRegions.length > 0 && `New regions: ${newRegions.join(', ')}`,
    `${applied ? 'Created' : 'Nothing was changed. Would create'} ${created}, ${applied ? 'updated' : 'update'} ${updated}; ${unchanged} unchanged.`,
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
  .option(
    '--map <field=Column>',
    'the column that holds a field; may be repeated',
    (pair: string, pairs: string[]) => [...pairs, pair],
    [],
  )
  .option('--dry-run', 'change nothing', false)
  .option('--skip-errors', 'import the sound rows of a file that has errors', false)
  .addOption(new Option('--date-order <order>', 'how to read a date such as 03/04/2027').choices(['dmy', 'mdy']))
  .option('--json', 'print {created, updated, unchanged, errors}')
  .action(async (kind: string, file: string, { json, map, ...options }: Flags) => {
    try {
      const bytes = await readFile(file).catch((error: Error) =>
        Promise.reject(new Refusal(404, 'not_found', error.message)),
      );
      const outcome = await withServices((services) =>
        runImport(services, null, parseOrRefuse(ImportKind, kind, kind), bytes, { ...options, map: toMap(map) }),
      );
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
