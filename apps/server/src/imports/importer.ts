import type { IMPORT_FIELDS, ImportKind } from '@field-service/domain';
import type { Db, OutletRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import { badRow, type DateOrder } from './cells.ts';

/** What one sound row would do. `regions` are the names that it needs, and `note` what the user may not expect. */
export type RowPlan<Stored> = { name: string; regions?: string[]; note?: string } & (
  | { action: 'unchanged' }
  | { action: 'create' | 'update'; detail: string; record: Stored }
);

/** Region ids by name. Until the import is applied, a region that does not exist yet stands under its name. */
export type RegionIds = (name: string) => string;

/** What the whole file tells of how to read a row. `headings` are by field. */
type FileFacts = { dateOrder: DateOrder | undefined; headings: Record<string, string> };

export type Importer<Kind extends ImportKind, Item, Stored> = {
  /** A column that the file lacks reads as empty, and an empty cell never erases what is stored. */
  read(cells: Record<keyof (typeof IMPORT_FIELDS)[Kind], string>, file: FileFacts): Item;
  /** Returns a function that refuses a row which the file's other rows show to be wrong. */
  crossCheck?(items: Item[]): (item: Item) => void;
  /** Rows with the same key mean the same record. */
  keyOf(item: Item): string;
  /** Reads what is stored for some rows, and returns a function that plans each or refuses it. */
  planner(db: Db, items: Item[], regionId: RegionIds): Promise<(item: Item) => RowPlan<Stored>>;
  create(tx: Tx, actorId: string | null, records: Stored[]): Promise<unknown>;
  update(tx: Tx, actorId: string | null, records: Stored[]): Promise<unknown>;
};

/** Plans a record against the stored one. `shown` gives the columns as a person knows them. */
export function planRecord<Stored>(
  name: string,
  before: Stored | undefined,
  record: Stored,
  shown: (record: Stored) => Record<string, unknown>,
): RowPlan<Stored> {
  const columns = Object.entries(shown(record));
  if (!before)
    return {
      name,
      action: 'create',
      record,
      detail: columns
        .slice(1)
        .map(([, value]) => value)
        .filter((value) => value !== null && value !== '')
        .join(', '),
    };
  const old = shown(before);
  const changes = columns
    .filter(([column, value]) => old[column] !== value)
    .map(
      ([column, value]) => `${column}: ${old[column] === '' ? 'none' : (old[column] ?? 'none')} → ${value ?? 'none'}`,
    );
  return changes.length > 0
    ? { name, action: 'update', record, detail: changes.join('; ') }
    : { name, action: 'unchanged' };
}

/** Finds the outlets that cells name, by code or else by a name that only one has. */
export async function findNamedOutlets(
  db: Db,
  cells: string[],
): Promise<{ outletIds: string[]; outletOf(cell: string): OutletRow }> {
  const outlets = db.selectFrom('outlets').selectAll();
  const coded = await outlets.where('code', 'in', cells).execute();
  const byCode = Map.groupBy(coded, ({ code }) => code);
  const names = cells.filter((cell) => cell && !byCode.has(cell));
  const named = names.length > 0 ? await outlets.where('name', 'in', names).execute() : [];
  const byName = Map.groupBy(named, ({ name }) => name);
  return {
    outletIds: [...coded, ...named.filter(({ name }) => byName.get(name)?.length === 1)].map(({ id }) => id),
    outletOf(cell) {
      const [outlet, namesake] = byCode.get(cell) ?? byName.get(cell) ?? [];
      if (!outlet)
        throw badRow(cell ? `outlet: no outlet has the code or name "${cell}".` : 'outlet: must not be empty');
      if (namesake) throw badRow(`outlet: several are named ${cell}. Give the code.`);
      return outlet;
    },
  };
}
