import { CODE_DIGITS, type CodeRequest, CodeSent, Done, Session, type VerifyRequest } from '@field-service/domain';
import type * as v from 'valibot';
import type { Failure } from '../failure.ts';
import { type Connection, call } from './http.ts';

/** Resolves with the code's length. Fails with `no_account`, `account_off`, `too_many_codes`, `mail_failed` or `unreachable`. */
export async function requestCode(connection: Connection, request: v.InferInput<typeof CodeRequest>): Promise<number> {
  return (await call(connection, '/auth/request', CodeSent, { json: request })).digits ?? CODE_DIGITS.short;
}

/**
 * Fails with `wrong_code`, `code_expired`, `code_used`, `too_many_tries`, `link_expired`, `no_account`, `account_off`
 * or `unreachable`.
 */
export function verifyCode(connection: Connection, request: v.InferInput<typeof VerifyRequest>): Promise<Session> {
  return call(connection, '/auth/verify', Session, { json: request });
}

export async function endSession(connection: Connection): Promise<void> {
  await call(connection, '/auth/sign-out', Done, { json: {} });
}

/** Tells operations how much this device holds unsent. It works after the session has ended, too. */
export async function reportUnsent(connection: Connection, count: number): Promise<void> {
  await call(connection, '/auth/unsent', Done, { json: { count } });
}

/**
 * The epoch to sign out with, if a failure says that someone ended this device's session on purpose. Null for any other,
 * such as an expired session or a restored server, after which the user carries on and nothing is erased.
 */
export function getSignOutEpoch(failure: Failure | null): string | null {
  const epoch = failure?.status === 401 ? failure.detail.epoch : null;
  return typeof epoch === 'string' ? epoch : null;
}
