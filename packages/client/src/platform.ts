// What the client is handed, so that phones, browsers, tests and benchmarks all run the same code.

export type SqlValue = string | number | null;

/** One statement, run once for each list of values. */
export type SqlStatement = { sql: string; values: SqlValue[][] };

export type SqlConnection = {
  query<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  /** Runs the statements in one transaction, and resolves once it is on disk. */
  transaction(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
};

/** One account's permanent folder. Names are relative, since the folder itself may move. */
export type FileStore = {
  write(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Uint8Array | null>;
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
};

export type Clock = {
  now(): number;
  /** Calls back after `ms`, unless the returned function is called first. */
  after(ms: number, callback: () => void): () => void;
};

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};

export type Network = { fetch: (url: string, init: RequestInit) => Promise<Response>; clock: Clock };

export type Platform = Network & {
  sql: SqlConnection;
  files: FileStore;
  randomId(): string;
  /** Lower-case hex. */
  sha256(bytes: Uint8Array): Promise<string>;
};
