import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@field-service/domain';
import PQueue from 'p-queue';
import pg from 'pg';

/** A connection on which nothing has passed for this long is given up. */
export const SILENCE_MS = 20 * SECOND;
/** PostgreSQL ends a transaction that has gone quiet sooner than that, so that those who wait for its locks outlast it. */
export const ORPHAN_MS = 15 * SECOND;
export const CONNECT_MS = 10 * SECOND;
const HEARTBEAT_MS = 3 * SECOND;

/** `pg`'s own `query_timeout` fails the query but keeps the connection, and the pool would hand that out again. */
export function giveUpOnSilence(client: pg.Client, silenceMs: number): void {
  const socket = client.connection.stream as Socket;
  socket.setTimeout(silenceMs, () =>
    socket.destroy(new Error(`The database has not answered for ${silenceMs / SECOND} s.`)),
  );
  // Its query fails by itself. Unheard, the event would end the process.
  client.on('error', () => {});
}

async function connect(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString, keepAlive: true, connectionTimeoutMillis: CONNECT_MS });
  await client.connect();
  giveUpOnSilence(client, SILENCE_MS);
  return client;
}

/** Rewrites an address so that `pg`, which takes every `sslmode` as `verify-full`, does what `psql` would. */
export async function settleSslMode(address: string): Promise<string> {
  // Not through `URL`, which refuses the address of a Unix socket.
  const [, base, query] = address.match(/^([^?]*)\??(.*)$/s) as string[];
  const given = Object.fromEntries(new URLSearchParams(query));
  const withMode = (sslmode: string): string =>
    `${base}?${new URLSearchParams({ ...given, sslmode, uselibpqcompat: 'true' })}`;
  const mode = given.sslmode ?? process.env.PGSSLMODE;
  if (given.sslrootcert === 'system') {
    // Node's own list of authorities is the default, where `pg` would look for a file of this name.
    delete given.sslrootcert;
    return withMode('verify-full');
  }
  if (mode === 'require') return withMode(mode);
  if (mode === 'verify-ca') return withMode(given.sslrootcert ? mode : 'verify-full');
  if (mode !== 'prefer' && mode !== 'allow') return address;
  try {
    await (await connect(withMode('prefer'))).end();
    return withMode('prefer');
  } catch (error) {
    if (!(error as Error).message.includes('does not support SSL')) throw error;
    return withMode('disable');
  }
}

export type KeptConnection = {
  /** Lost without a word while there is no connection. */
  send(text: string, values?: unknown[]): void;
  close(): Promise<void>;
};

/** A connection outside the pool, which is made and set up again whenever it ends or goes silent. */
export async function keepConnection(
  address: string,
  setUp: (client: pg.Client) => Promise<void>,
  onRegained = (): void => {},
): Promise<KeptConnection> {
  const queries = new PQueue({ concurrency: 1 });
  let current: pg.Client | undefined;
  let closed = false;

  async function open(): Promise<void> {
    const client = await connect(address);
    try {
      await setUp(client);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.on('end', () => void reopen());
    current = client;
    if (closed) await client.end();
  }

  async function reopen(): Promise<void> {
    current = undefined;
    while (!closed && !current) {
      await sleep(SECOND, null, { ref: false });
      if (!closed) await open().catch(() => {});
    }
    if (!closed) onRegained();
  }

  const send: KeptConnection['send'] = (text, values) =>
    void queries.add(async () => current?.query(text, values)).catch(() => {});

  await open();
  // One at a time, since sending counts as a sign of life too.
  const heartbeat = setInterval(() => queries.pending === 0 && send('select 1'), HEARTBEAT_MS);
  return {
    send,
    async close() {
      closed = true;
      clearInterval(heartbeat);
      await queries.onIdle();
      await current?.end();
    },
  };
}
