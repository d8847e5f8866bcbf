import type { IMPORT_FIELDS, ImportKind } from '@field-service/domain';
import type { Db, OutletRow } from '../database/tables.ts';
import type { Tx } from '../database/writer.ts';
import type { DateOrder } from './cells.ts';
import { badRow } from './cells.ts';

/** What one sound row would do. `regions` are the names that it needs. */
export type RowPlan<Stored> = { name: string; regions?: string[] } & (
  | { action: 'unchanged' }
  | { action: 'create' | 'update'; detail: string; record: Stored }
);

/** Region ids by name. Until the import is applied, a region that does not exist yet stands under its name. */
export type RegionIds = (name: string) => string;

export type Importer<Kind extends ImportKind, Item, Stored> = {
  /** A column that the file lacks reads as empty, and an empty cell never erases what is stored. */
  read(cells: Record<keyof (typeof IMPORT_FIELDS)[Kind], string>, dateOrder: DateOrder | undefined): Item;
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
    .map(([column, value]) => `${column}: ${old[column] === '' ? 'none' : (old[column] ?? 'none')} → ${value}`);
  return changes.length > 0
    ? { name, action: 'update', record, detail: changes.join('; ') }
    : { name, action: 'unchanged' };
}

export async function findOutletsByCode(
  db: Db,
  codes: string[],
): Promise<{ outletIds: string[]; outletOf(code: string): OutletRow }> {
  const outlets = await db.selectFrom('outlets').selectAll().where('code', 'in', codes).execute();
  const byCode = new Map(outlets.map((outlet) => [outlet.code, outlet]));
  return {
    outletIds: outlets.map(({ id }) => id),
    outletOf(code) {
      const outlet = byCode.get(code);
      if (!outlet) throw badRow(`outlet: no outlet has the code "${code}".`);
      return outlet;
    },
  };
}
