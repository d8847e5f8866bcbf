import type { AppConfig } from '@field-service/domain';
import type { ChatTransport } from './chat/transport.ts';
import type { Device } from './phone.ts';
import type { MonitoredEvent } from './store/schema.ts';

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
  /** For a store whose `write` can end early without an error, as Android's does on a full disk. */
  size?(name: string): Promise<number | null>;
};

export type Clock = {
  now(): number;
  /** Milliseconds on a counter that nobody can set. It may stand still while the phone sleeps. */
  elapsed?(): number;
  /** Calls back after `ms`, unless the returned function is called first. */
  after(ms: number, callback: () => void): () => void;
};

export const systemClock: Clock = {
  now: () => Date.now(),
  elapsed: () => performance.now(),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};

export type Network = { fetch: (url: string, init: RequestInit) => Promise<Response>; clock: Clock };

/** The part of a WebSocket that the chat uses. */
export type Socket = {
  addEventListener(
    type: 'open' | 'message' | 'close',
    listener: (event: { data?: unknown; code?: number }) => void,
  ): void;
  send(text: string): void;
  close(): void;
};

export type Platform = Network & {
  /** Without it, messages are polled for. */
  openSocket?(url: string): Socket;
  /** Takes the place of the server's chat. */
  createChatTransport?(device: Device): ChatTransport;
  /** Uploads events to the monitoring service, once. */
  monitor?(service: NonNullable<AppConfig['posthog']>, userId: string, events: MonitoredEvent[]): Promise<void>;
  sql: SqlConnection;
  files: FileStore;
  /** Deletes the account's database, which has been closed, and its files. */
  wipe(): Promise<void>;
  /** A marker kept apart from the account's data, so that a copy of that data on another phone lacks it. */
  installId?: string;
  randomId(): string;
  /** Lower-case hex. */
  sha256(bytes: Uint8Array): Promise<string>;
};
