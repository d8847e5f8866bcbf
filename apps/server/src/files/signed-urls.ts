import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE } from '@field-service/domain';
import * as v from 'valibot';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';

const VALID_MS = 15 * MINUTE;

type Method = 'GET' | 'PUT';

export const Signed = v.object({ expires: v.optional(v.string(), ''), signature: v.optional(v.string(), '') });

function sign({ install }: Services, method: Method, key: string, expires: string): string {
  return createHmac('sha256', install.secret).update(`file ${method} ${expires} ${key}`).digest('base64url');
}

/** A path on the API's own host, good for one method on one file. */
export function signedUrl(services: Services, method: Method, key: string): string {
  const expires = String(services.now() + VALID_MS);
  return `/files/${key}?expires=${expires}&signature=${sign(services, method, key, expires)}`;
}

export function checkSignedUrl(
  services: Services,
  method: Method,
  key: string,
  { expires, signature }: v.InferOutput<typeof Signed>,
): void {
  const expected = Buffer.from(sign(services, method, key, expires));
  const given = Buffer.from(signature);
  if (given.length !== expected.length || !timingSafeEqual(given, expected))
    throw new Refusal(403, 'bad_signature', 'This URL is not signed for this file.');
  if (!(Number(expires) >= services.now()))
    throw new Refusal(403, 'url_expired', 'This URL has expired. Ask for a new one.');
}
