import { type CodeRequest, Done, Session, type VerifyRequest } from '@field-service/domain';
import type * as v from 'valibot';
import { type Connection, call } from './http.ts';

/** Fails with `no_account`, `too_many_codes`, `mail_failed` or `unreachable`. */
export async function requestCode(connection: Connection, request: v.InferInput<typeof CodeRequest>): Promise<void> {
  await call(connection, '/auth/request', Done, { json: request });
}

/** Fails with `wrong_code`, `link_expired`, `no_account` or `unreachable`. */
export function verifyCode(connection: Connection, request: v.InferInput<typeof VerifyRequest>): Promise<Session> {
  return call(connection, '/auth/verify', Session, { json: request });
}

export async function endSession(connection: Connection): Promise<void> {
  await call(connection, '/auth/sign-out', Done, { json: {} });
}
