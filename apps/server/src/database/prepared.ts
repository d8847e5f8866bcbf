import type { Compilable, CompiledQuery, QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';
import { chunksOf } from './chunks.ts';
import type { Db, Tables } from './tables.ts';

/** A value, a record of values, or a list of either. The records of a list all have the keys of its first. */
type Input = string | object;

const KEPT_SQL_CHARACTERS = 400_000;

/**
 * For queries that each push or upload runs, where building one costs more than running it. A query is built
 * once for each shape of input, with stand-ins for the values, so `build` must only pass those on.
 */
export function prepared<Given extends Input, Row>(
  build: (db: Db, input: Given) => Compilable<Row>,
): (db: Db, input: Given) => Promise<QueryResult<Row>> {
  const built = new LRUCache<string, CompiledQuery<Row>>({
    maxSize: KEPT_SQL_CHARACTERS,
    sizeCalculation: (query) => query.sql.length,
  });

  return (db, input) => {
    const items: Record<string, unknown>[] = Array.isArray(input) ? input : [input];
    const keys = typeof items[0] === 'object' ? Object.keys(items[0]) : null;
    const shape = `${db.getExecutor().adapter.constructor.name} ${items.length} ${keys}`;
    let query = built.get(shape);
    if (!query) {
      // No column holds a bigint, so each one is known as a stand-in.
      let place = 0n;
      const standIns = items.map(() => (keys ? Object.fromEntries(keys.map((key) => [key, place++])) : place++));
      query = build(db, (Array.isArray(input) ? standIns : standIns[0]) as Given).compile();
      built.set(shape, query);
    }
    const values: unknown[] = keys ? [] : items;
    if (keys) for (const item of items) for (const key of keys) values.push(item[key] ?? null);
    return db.executeQuery({
      ...query,
      parameters: query.parameters.map((value) => (typeof value === 'bigint' ? values[Number(value)] : value)),
    });
  };
}

/** Inserts any number of rows, which all have the same keys. */
export function inserterOf<Name extends keyof Tables>(
  table: Name,
): (db: Db, rows: readonly Tables[Name][]) => Promise<void> {
  const insert = prepared((db, rows: Tables[Name][]) => db.insertInto(table as keyof Tables).values(rows));
  return async (db, rows) => {
    for (const chunk of chunksOf(rows, 100)) await insert(db, chunk);
  };
}
