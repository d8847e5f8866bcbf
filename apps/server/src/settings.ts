import { resolve } from 'node:path';
import { describeIssues } from '@field-service/domain';
import * as v from 'valibot';
import { Refusal } from './refusal.ts';

const url = (protocols: RegExp, hint: string) => v.pipe(v.string(), v.url(hint), v.regex(protocols, hint));

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const PORT_HINT = 'must be a number from 0 to 65535';

const Environment = v.object({
  PORT: v.optional(v.pipe(v.string(), v.digits(PORT_HINT), v.transform(Number), v.maxValue(65535, PORT_HINT)), '8080'),
  LISTEN_HOST: v.optional(v.string(), '127.0.0.1'),
  PUBLIC_URL: v.optional(
    v.pipe(
      url(/^https?:\/\/[^/]+\/?$/, 'must be an http(s) address without a path'),
      v.transform((address) => new URL(address).origin),
    ),
  ),
  DATA_DIR: v.optional(
    v.pipe(
      v.string(),
      v.transform((folder) => resolve(folder)),
    ),
    'data',
  ),
  DATABASE_URL: v.optional(
    v.pipe(v.string(), v.regex(/^(postgres(ql)?:\/\/|:memory:$)/, 'must be a postgres:// address')),
  ),
  SMTP_URL: v.optional(url(/^smtps?:\/\//, 'must be an smtp:// or smtps:// address')),
  MAIL_FROM: v.optional(v.string(), 'Field Service <no-reply@localhost>'),
  SESSION_SECRET: v.optional(v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters'))),
  TIME_ZONE: v.optional(
    v.pipe(v.string(), v.check(isTimeZone, 'must be a time zone such as Asia/Kolkata')),
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  ),
  GOOGLE_MAPS_KEY: v.optional(v.string()),
  POSTHOG_KEY: v.optional(v.string()),
  POSTHOG_HOST: v.optional(url(/^https?:\/\//, 'must be an http(s) address')),
  LOG_LEVEL: v.optional(v.picklist(['silent', 'error', 'warn', 'info', 'debug']), 'info'),
});
export type Settings = v.InferOutput<typeof Environment>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  // `NAME=` in a unit file or a shell means "not set".
  const parsed = v.safeParse(Environment, Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!parsed.success) throw new Refusal(400, 'bad_setting', describeIssues(parsed.issues));
  return parsed.output;
}
