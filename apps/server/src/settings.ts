import { resolve } from 'node:path';
import { type AppConfig, describeIssues } from '@field-service/domain';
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

export const TimeZoneName = v.pipe(v.string(), v.check(isTimeZone, 'must be a time zone such as Asia/Kolkata'));

const PORT_HINT = 'must be a number from 0 to 65535';

const Port = v.pipe(v.string(), v.digits(PORT_HINT), v.transform(Number), v.maxValue(65535, PORT_HINT));

const Environment = v.object({
  PORT: v.optional(Port, '8080'),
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
  /** Only overrides the company's own. Read `services.timeZone()` or `tx.timeZone`. */
  TIME_ZONE: v.optional(TimeZoneName),
  S3_BUCKET: v.optional(v.string()),
  S3_ENDPOINT: v.optional(url(/^https?:\/\//, 'must be an http(s) address')),
  S3_REGION: v.optional(v.string(), 'us-east-1'),
  S3_PREFIX: v.optional(v.string(), ''),
  S3_ACCESS_KEY_ID: v.optional(v.string(), ''),
  S3_SECRET_ACCESS_KEY: v.optional(v.string(), ''),
  METRICS_PORT: v.optional(Port),
  METRICS_HOST: v.optional(v.string(), '127.0.0.1'),
  TRUST_PROXY: v.optional(v.string(), 'loopback'),
  GOOGLE_MAPS_KEY: v.optional(v.string()),
  POSTHOG_KEY: v.optional(v.string()),
  POSTHOG_HOST: v.optional(url(/^https?:\/\//, 'must be an http(s) address'), 'https://us.i.posthog.com'),
  LOG_LEVEL: v.optional(v.picklist(['silent', 'error', 'warn', 'info', 'debug']), 'info'),
});
export type Settings = v.InferOutput<typeof Environment>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  // `NAME=` in a unit file or a shell means "not set".
  const parsed = v.safeParse(Environment, Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!parsed.success) throw new Refusal(400, 'bad_setting', describeIssues(parsed.issues));
  const { S3_BUCKET, S3_ENDPOINT, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = parsed.output;
  const s3 = [S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY];
  // Half an S3 set-up would otherwise leave the files in a local folder that nobody backs up.
  if ((S3_ENDPOINT || s3.some(Boolean)) && !s3.every(Boolean))
    throw new Refusal(400, 'bad_setting', 'S3 needs all of S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  return parsed.output;
}

export const configOf = ({ GOOGLE_MAPS_KEY, POSTHOG_KEY, POSTHOG_HOST }: Settings): AppConfig => ({
  mapsKey: GOOGLE_MAPS_KEY ?? null,
  posthog: POSTHOG_KEY ? { key: POSTHOG_KEY, host: POSTHOG_HOST } : null,
});
