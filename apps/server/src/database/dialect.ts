import type { Db } from './tables.ts';

/** Any number may `share` a database, one of them may `serve` a SQLite file, and whoever would `replace` it must be alone. */
export type Purpose = 'share' | 'serve' | 'replace';

/** Gives up a claim. The end of the process, however it comes, does too. */
export type Release = () => Promise<void>;

/** All that differs between SQLite and PostgreSQL. */
export type Dialect = {
  name: 'sqlite' | 'postgres';
  bytesType: 'blob' | 'bytea';
  /** Makes the database itself refuse to change or delete a table's rows. */
  makeAppendOnly(db: Db, table: string): Promise<void>;
  /** Reads as of one moment, while others go on writing. It may take long. */
  snapshot<Result>(read: (snapshot: Db) => Promise<Result>): Promise<Result>;
  /** Changes tables and rows, all or nothing, and one process at a time. It may take long. */
  reshape(change: (transaction: Db) => Promise<void>): Promise<void>;
};
