import type { Dialect } from './dialect.ts';
import { openPostgres } from './postgres.ts';
import { openSqlite } from './sqlite.ts';
import type { Db } from './tables.ts';

export type { Dialect };

export const isPostgres = (location: string): boolean => /^postgres(ql)?:\/\//.test(location);

/** `location` is a postgres:// address, a SQLite file or `:memory:`. */
export const openDatabase = (location: string): { db: Db; dialect: Dialect } =>
  isPostgres(location) ? openPostgres(location) : openSqlite(location);
