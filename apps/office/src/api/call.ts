import { ApiError } from '@field-service/domain';
import * as v from 'valibot';
import { getSession, setSession } from './session.ts';

export class ApiFailure extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

export type Call = { method?: 'GET' | 'POST' | 'PUT' | 'DELETE'; body?: unknown; signal?: AbortSignal; token?: string };

/** Calls the API as the signed-in user: a POST if there is a body, unless `method` says otherwise. */
export async function call<Reply extends v.GenericSchema>(
  reply: Reply,
  path: string,
  { body, method = body === undefined ? 'GET' : 'POST', signal, token = getSession()?.token }: Call = {},
): Promise<v.InferOutput<Reply>> {
  const headers = new Headers();
  if (token) headers.set('authorization', `Bearer ${token}`);
  if (body !== undefined) headers.set('content-type', 'application/json');
  const response = await fetch(path, { method, headers, signal, body: JSON.stringify(body) }).catch(() => null);
  const json: unknown = await response?.json().catch(() => null);
  if (response?.ok && json !== null) return v.parse(reply, json);
  if (!v.is(ApiError, json))
    throw new ApiFailure('unreachable', 'The server did not answer. Check the connection and try again.');
  if (json.error === 'session_ended' && token === getSession()?.token) setSession(null);
  throw new ApiFailure(json.error, json.message);
}
