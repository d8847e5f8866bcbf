import { ApiError, SECOND } from '@field-service/domain';
import * as v from 'valibot';
import { Failure } from '../failure.ts';
import type { Network } from '../platform.ts';

export const TIMEOUT_MS = 15 * SECOND;

/** Where the server is and who is asking. Both may change while the phone is open. */
export type Connection = Network & { serverUrl: string; token?: string };

export type Request = {
  method?: 'GET' | 'POST' | 'PUT';
  json?: unknown;
  bytes?: Uint8Array;
  headers?: Record<string, string>;
  timeoutMs?: number;
};

const unreachable = (why: string): Failure => new Failure('unreachable', why);

/** One request, read to its end within the time-out. */
async function exchange<Body>(
  { fetch, clock, serverUrl, token }: Connection,
  path: string,
  request: Request,
  read: (response: Response) => Promise<Body>,
): Promise<Body> {
  const { json, bytes, method = json === undefined ? 'GET' : 'POST' } = request;
  const headers = { ...request.headers };
  if (json !== undefined) headers['content-type'] = 'application/json';
  if (bytes) headers['content-type'] = 'application/octet-stream';
  // A signed URL needs no token, and on 2G each header counts.
  if (token && !path.startsWith('/files/')) headers.authorization = `Bearer ${token}`;
  const abort = new AbortController();
  const cancelTimeout = clock.after(request.timeoutMs ?? TIMEOUT_MS, () => abort.abort());
  try {
    const body =
      (bytes as Uint8Array<ArrayBuffer> | undefined) ?? (json === undefined ? undefined : JSON.stringify(json));
    return await read(await fetch(serverUrl + path, { method, headers, body, signal: abort.signal }));
  } catch (error) {
    throw error instanceof Failure ? error : unreachable('The server could not be reached.');
  } finally {
    cancelTimeout();
  }
}

function failureOf(status: number, body: unknown): Failure {
  if (v.is(ApiError, body)) {
    const { error, message, ...detail } = body;
    return new Failure(error, message, status, detail);
  }
  // Only a proxy's limit on size is believed without the API's own words: the rest may be a Wi-Fi login page.
  return status === 413
    ? new Failure('too_large', 'The request was too large.', status)
    : unreachable('Something other than the server answered.');
}

/** Calls the API. A reply counts only if it has the expected shape, whatever its status says. */
export function call<Reply extends v.GenericSchema>(
  connection: Connection,
  path: string,
  reply: Reply,
  request: Request = {},
): Promise<v.InferOutput<Reply>> {
  return exchange(connection, path, request, async (response) => {
    const body: unknown = await response.json().catch(() => null);
    const parsed = v.safeParse(reply, body);
    if (parsed.success && (response.ok || response.status === 409)) return parsed.output;
    throw failureOf(response.status, body);
  });
}

export function fetchWhole(
  connection: Connection,
  path: string,
  mime: string,
  timeoutMs?: number,
): Promise<Uint8Array> {
  return exchange(connection, path, { timeoutMs }, async (response) => {
    if (!response.ok || response.headers.get('content-type') !== mime)
      throw failureOf(response.status, await response.json().catch(() => null));
    return new Uint8Array(await response.arrayBuffer());
  });
}

/** Bytes `start` to `end` of a file, both included. */
export function fetchRange(connection: Connection, url: string, start: number, end: number): Promise<Uint8Array> {
  return exchange(connection, url, { headers: { range: `bytes=${start}-${end}` } }, async (response) => {
    if (response.status !== 206) throw failureOf(response.status, await response.json().catch(() => null));
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (bytes.length !== end - start + 1) throw unreachable('The download was cut short.');
    return bytes;
  });
}
