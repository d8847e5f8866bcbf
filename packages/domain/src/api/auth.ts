import * as v from 'valibot';
import { toAsciiDigits } from '../forms/typed-number.ts';
import { Count, Email, Id, ROLES, Time, text } from '../records/basics.ts';

export const ApiError = v.object({ error: v.string(), message: v.string() });

export const Done = v.object({ ok: v.literal(true) });

export const CodeRequest = v.object({
  email: Email,
  /** Which page the link in the mail opens. */
  client: v.optional(v.picklist(['web', 'phone', 'office']), 'web'),
});

/** A code is long once many wrong ones have been tried for its address. */
export const CODE_DIGITS = { short: 6, long: 16 } as const;

/** `digits` is given only if the code is a long one. */
export const CodeSent = v.object({ ...Done.entries, digits: v.optional(Count) });

const device = { deviceId: v.optional(Id), deviceName: v.optional(text(100)) };

export const SignInCode = v.pipe(
  v.string(),
  v.transform((typed) => toAsciiDigits(typed).replace(/\s/g, '')),
  v.regex(/^(\d{6}|\d{16})$/, 'must be the digits from the e-mail'),
);

export const VerifyRequest = v.union(
  [v.object({ email: Email, code: SignInCode, ...device }), v.object({ linkToken: text(200), ...device })],
  'Send an e-mail address with its code, or a link token.',
);

export const Profile = v.object({
  id: Id,
  email: v.string(),
  name: v.string(),
  role: v.picklist(ROLES),
  regionIds: v.array(Id),
  locale: v.string(),
});

export const Session = v.object({ token: v.string(), user: Profile, serverId: Id });
export type Session = v.InferOutput<typeof Session>;

/** Where a browser keeps the back office's session, which the app's Messages shares. */
export const OFFICE_SESSION_KEY = 'field-service.office.session';
export const StoredSession = v.fallback(v.nullable(v.pipe(v.string(), v.parseJson(), Session)), null);

/** How many jobs, material submissions and conversations on a device the server has not confirmed. */
export const UnsentReport = v.object({ count: v.pipe(Count, v.maxValue(1_000_000)) });

/** A device that holds unsent work, by its own last report. */
export const UnsentHolder = v.object({
  sessionId: Id,
  userId: Id,
  name: v.string(),
  deviceName: v.string(),
  count: Count,
  reportedAt: Time,
  /** Whether the device can send it as things stand. */
  standing: v.picklist(['signed_in', 'signed_out', 'deactivated']),
});
export type UnsentHolder = v.InferOutput<typeof UnsentHolder>;
