import { ApiError } from '@field-service/domain';
import * as v from 'valibot';
import { getSession, setSession } from './session.ts';

export class ApiFailure extends Error {
  readonly code: string;
  /** The reply's other fields. */
  readonly detail: Record<string, unknown>;

  constructor(code: string, message: string, detail: Record<string, unknown> = {}) {
    super(message);
    this.code = code;
    this.detail = detail;
  }
}

export type Call = { method?: 'GET' | 'POST' | 'PUT' | 'DELETE'; body?: unknown; signal?: AbortSignal; token?: string };

const SESSION_OVER = ['session_ended', 'device_signed_out', 'account_off'];

const unreachable = (): never => {
  throw new ApiFailure('unreachable', 'The server did not answer. Check the connection and try again.');
};

/** Sends as the signed-in user: a POST if there is a body, unless `method` says otherwise. A Blob goes as it is. */
async function send(
  path: string,
  { body, method = body === undefined ? 'GET' : 'POST', signal, token = getSession()?.token }: Call = {},
): Promise<Response> {
  const isFile = body instanceof Blob;
  const headers = new Headers();
  if (token) headers.set('authorization', `Bearer ${token}`);
  if (body !== undefined) headers.set('content-type', isFile ? 'application/octet-stream' : 'application/json');
  const response = await fetch(path, { method, headers, signal, body: isFile ? body : JSON.stringify(body) }).catch(
    unreachable,
  );
  if (response.ok) return response;
  const json: unknown = await response.json().catch(unreachable);
  if (!v.is(ApiError, json)) return unreachable();
  if (SESSION_OVER.includes(json.error) && token === getSession()?.token) setSession(null);
  throw new ApiFailure(json.error, json.message, json);
}

export async function call<Reply extends v.GenericSchema>(
  reply: Reply,
  path: string,
  options?: Call,
): Promise<v.InferOutput<Reply>> {
  return v.parse(reply, await (await send(path, options)).json().catch(unreachable));
}

/** A file that the API makes, under the name that it gives it. */
export async function fetchFile(path: string): Promise<File> {
  const response = await send(path);
  const name = response.headers.get('content-disposition')?.match(/filename="(.+)"/)?.[1] ?? 'download';
  return new File([await response.blob().catch(unreachable)], name);
}
