import { setImmediate } from 'node:timers/promises';
import {
  IMPORT_FIELDS,
  type ImportKind,
  type ImportOptions,
  type ImportOutcome,
  plainName,
} from '@field-service/domain';
import { chunksOf } from '../database/chunks.ts';
import type { Db } from '../database/tables.ts';
import { ensureRegion } from '../outlets/regions.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { badRow, provenDateOrder } from './cells.ts';
import { matchColumns, scoreFor } from './columns.ts';
import type { Importer, RegionIds } from './importer.ts';
import { equipmentImporter } from './kinds/equipment.ts';
import { jobImporter } from './kinds/jobs.ts';
import { outletImporter } from './kinds/outlets.ts';
import { userImporter } from './kinds/users.ts';
import { chooseSheet, readSheets, type Sheet } from './sheets.ts';

const IMPORTERS = { outlets: outletImporter, users: userImporter, equipment: equipmentImporter, jobs: jobImporter };
const PREVIEW_ROWS = 200;
const ROWS_NAMED = 5;

type AnyImporter = Importer<ImportKind, object, object>;
type Read = { row: number; item: object };

/** A slip of the keyboard must not found a region. */
const regionKey = (name: string): string => plainName(name.normalize('NFKC')).replace(/\.+$/, '');

async function getRegionIds(db: Db): Promise<RegionIds> {
  const regions = await db.selectFrom('regions').select(['id', 'name']).execute();
  const idsBy = (keyOf: typeof plainName) => new Map(regions.map(({ id, name }) => [keyOf(name), id]));
  const [exact, alike] = [idsBy(plainName), idsBy(regionKey)];
  return (name) => exact.get(plainName(name)) ?? alike.get(regionKey(name)) ?? name;
}

/** Does one row's work, or notes its refusal against that row and returns false. */
function forRow(outcome: ImportOutcome, row: number, work: () => void): boolean {
  try {
    work();
    return true;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    outcome.errors.push({ row, message: error.message });
    outcome.needsDateOrder ||= error.code === 'date_order';
    return false;
  }
}

async function readRows(
  kind: ImportKind,
  sheet: Sheet,
  places: Map<string, number>,
  options: ImportOptions,
  outcome: ImportOutcome,
): Promise<Read[]> {
  const importer = IMPORTERS[kind] as AnyImporter;
  const cellOf = (cells: string[], field: string): string =>
    cells[places.get(field) ?? -1] || (options.defaults[field] ?? '');
  const dateOrder = options.dateOrder ?? provenDateOrder(sheet.rows.map(({ cells }) => cellOf(cells, 'date')));
  const fields = Object.keys(IMPORT_FIELDS[kind]);
  const byKey = new Map<string, Read>();
  for (const chunk of chunksOf(sheet.rows)) {
    await setImmediate();
    for (const { number: row, cells } of chunk) {
      forRow(outcome, row, () => {
        if (cells.slice(sheet.heading.cells.length).some(Boolean))
          throw badRow(
            'This row has more cells than there are headings. Put quotation marks around a cell that holds a comma.',
          );
        const item = importer.read(Object.fromEntries(fields.map((field) => [field, cellOf(cells, field)])) as never, {
          dateOrder,
          headings: outcome.mapping,
        });
        const key = importer.keyOf(item);
        const first = byKey.get(key);
        if (!first) byKey.set(key, { row, item });
        else if (JSON.stringify(first.item).toLowerCase() === JSON.stringify(item).toLowerCase())
          outcome.unchanged += 1;
        else throw badRow(`Row ${first.row} names the same record, with other values.`);
      });
    }
  }
  const check = importer.crossCheck?.([...byKey.values()].map(({ item }) => item));
  return [...byKey.values()].filter(({ row, item }) => forRow(outcome, row, () => check?.(item)));
}

function noteOn(rows: number[], note: string): string {
  const more = rows.length > ROWS_NAMED ? ` and ${(rows.length - ROWS_NAMED).toLocaleString('en')} more` : '';
  return `${note}: ${rows.length > 1 ? 'rows' : 'row'} ${rows.slice(0, ROWS_NAMED).join(', ')}${more}.`;
}

/** Plans every row against what is stored, changing nothing, and returns the rows that would change something. */
async function preview(db: Db, importer: AnyImporter, rows: Read[], outcome: ImportOutcome): Promise<Read[]> {
  const regionId = await getRegionIds(db);
  const newRegions = new Map<string, string>();
  const changing: Read[] = [];
  const noted: { row: number; note: string }[] = [];
  for (const chunk of chunksOf(rows)) {
    await setImmediate();
    const planRow = await importer.planner(
      db,
      chunk.map(({ item }) => item),
      regionId,
    );
    for (const read of chunk) {
      forRow(outcome, read.row, () => {
        const plan = planRow(read.item);
        const count = outcome[
          ({ create: 'created', update: 'updated', unchanged: 'unchanged' } as const)[plan.action]
        ]++;
        if (plan.note) noted.push({ row: read.row, note: plan.note });
        if (plan.action === 'unchanged') return;
        changing.push(read);
        if (count < PREVIEW_ROWS)
          outcome.preview.push({ row: read.row, action: plan.action, name: plan.name, detail: plan.detail });
        for (const name of plan.regions ?? [])
          if (regionId(name) === name && !newRegions.has(regionKey(name))) newRegions.set(regionKey(name), name);
      });
    }
  }
  for (const [note, alike] of Map.groupBy(noted, ({ note }) => note))
    outcome.notes.push(
      noteOn(
        alike.map(({ row }) => row),
        note,
      ),
    );
  outcome.newRegions = [...newRegions.values()];
  return changing;
}

/** In many short writes, so that phones sync in between. Each plans afresh, so a repeat finishes a cut-off import. */
async function apply(
  { write }: Services,
  actorId: string | null,
  importer: AnyImporter,
  rows: Read[],
  newRegions: string[],
): Promise<void> {
  for (const name of newRegions) await write((tx) => ensureRegion(tx, actorId, name));
  for (const chunk of chunksOf(rows)) {
    await write(async (tx) => {
      const items = chunk.map(({ item }) => item);
      const plans = items.map(await importer.planner(tx.db, items, await getRegionIds(tx.db)));
      for (const action of ['create', 'update'] as const)
        await importer[action](
          tx,
          actorId,
          plans.flatMap((plan) => (plan.action === action ? plan.record : [])),
        );
    });
  }
}

/** The one way in for a file, from the page and from the command line. */
export async function runImport(
  services: Services,
  actorId: string | null,
  kind: ImportKind,
  bytes: Buffer,
  options: ImportOptions,
): Promise<ImportOutcome> {
  const sheets = await readSheets(bytes, scoreFor(kind, options));
  const sheet = chooseSheet(sheets, options.sheet);
  const outcome: ImportOutcome = {
    created: 0,
    updated: 0,
    unchanged: 0,
    errors: [],
    applied: false,
    sheets: sheets.flatMap(({ name }) => name || []),
    sheet: sheet?.name || null,
    notes: [],
    needsColumns: false,
    columns: [],
    mapping: {},
    needsDateOrder: false,
    newRegions: [],
    preview: [],
  };
  if (!sheet) {
    const message = `Choose the sheet to import: ${outcome.sheets.join(', ') || 'a CSV file has none'}.`;
    return { ...outcome, needsColumns: true, errors: [{ row: 0, message }] };
  }

  const { number: row, cells: headings } = sheet.heading;
  const { places, faults } = matchColumns(kind, options, sheet);
  outcome.columns = [...new Set(headings.filter(Boolean))];
  outcome.mapping = Object.fromEntries([...places].map(([field, place]) => [field, headings[place] as string]));
  if (faults.length > 0) return { ...outcome, needsColumns: true, errors: faults.map((message) => ({ row, message })) };
  if (sheet.totals.length > 0)
    outcome.notes.push(
      noteOn(
        sheet.totals.map(({ number }) => number),
        'Left out as totals',
      ),
    );

  const importer = IMPORTERS[kind] as AnyImporter;
  const changing = await preview(services.db, importer, await readRows(kind, sheet, places, options, outcome), outcome);
  outcome.errors.sort((one, other) => one.row - other.row);
  outcome.applied = !options.dryRun && (outcome.errors.length === 0 || options.skipErrors);
  if (outcome.applied) await apply(services, actorId, importer, changing, outcome.newRegions);
  return outcome;
}
