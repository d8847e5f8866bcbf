import type { Changes, Records, Table, User } from '@field-service/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Install } from '../database/install.ts';
import type { Db } from '../database/tables.ts';

/** One reply of a pull. It names each id once, and a record that is sent is not also deleted. */
export type Page = {
  add<Name extends Table>(table: Name, record: Records[Name]): void;
  remove(table: Table, id: string): void;
  changes(): Changes;
};

export function createPage(): Page {
  const tables = new Map<Table, Map<string, object | null>>();
  function rowsOf(table: Table): Map<string, object | null> {
    const rows = tables.get(table) ?? new Map();
    tables.set(table, rows);
    return rows;
  }
  return {
    add: (table, record) => void rowsOf(table).set(record.id, record),
    remove: (table, id) => void rowsOf(table).set(id, rowsOf(table).get(id) ?? null),
    changes: () =>
      Object.fromEntries(
        [...tables].map(([table, rows]) => [
          table,
          {
            created: [],
            updated: [...rows.values()].filter(Boolean),
            deleted: [...rows.keys()].filter((id) => !rows.get(id)),
          },
        ]),
      ),
  };
}

/** The changes wanted: those with `after < seq <= upTo`, oldest first, at most `limit`. */
export type PullRange = {
  user: User;
  install: Install;
  now: number;
  after: number;
  upTo: number;
  /** Spelled out, since SQLite plans a statement again each time that its limit is bound. */
  limit: RawBuilder<number>;
  /** When the phone began with nothing, if this pull is part of that: it holds no work finished earlier. */
  began: number | undefined;
};

/** `overflows` marks a record that would make the page too large. */
export type Found = { seq: number; overflows?: boolean };

type Source<Row extends Found> = {
  /** A record's rough size on the wire, a job with its answers being 1. */
  weight: number;
  find(db: Db, range: PullRange): Promise<Row[]>;
  add(db: Db, rows: Row[], page: Page, range: PullRange): Promise<void> | void;
};

export type PullSource = Source<Found>;

export const pullSource = <Row extends Found>(source: Source<Row>): PullSource => source;

/** A table whose rows go to everyone. */
export const sharedSource = <Name extends 'documents' | 'material_names'>(
  table: Name,
  columns: (keyof Records[Name] & string)[],
): PullSource =>
  loneSource(table, 0.1, async (db, { after, upTo, limit }) => {
    const { rows } = await sql<Records[Name] & { seq: number }>`
      select ${sql.join(columns.map((column) => sql.ref(column)))}, seq from ${sql.table(table)}
      where seq > ${after} and seq <= ${upTo} order by seq limit ${limit}`.execute(db);
    return rows;
  });

/** A table whose rows travel by themselves. */
export function loneSource<Name extends Table>(
  table: Name,
  weight: number,
  find: (db: Db, range: PullRange) => Promise<(Records[Name] & { seq: number })[]>,
): PullSource {
  return pullSource({
    weight,
    find,
    add(_db, rows, page) {
      for (const { seq, ...record } of rows) page.add(table, record as unknown as Records[Name]);
    },
  });
}
