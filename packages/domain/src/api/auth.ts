import * as v from 'valibot';
import { toAsciiDigits } from '../forms/typed-number.ts';
import { Email, Id, ROLES, text } from '../records/basics.ts';

export const ApiError = v.object({ error: v.string(), message: v.string() });

export const Done = v.object({ ok: v.literal(true) });

export const CodeRequest = v.object({
  email: Email,
  /** Which page the link in the mail opens. */
  client: v.optional(v.picklist(['web', 'phone', 'office']), 'web'),
});

const device = { deviceId: v.optional(Id), deviceName: v.optional(text(100)) };

export const SignInCode = v.pipe(
  v.string(),
  v.transform((typed) => toAsciiDigits(typed).replace(/\s/g, '')),
  v.regex(/^\d{6}$/, 'must be six digits'),
);

export const VerifyRequest = v.union(
  [v.object({ email: Email, code: SignInCode, ...device }), v.object({ linkToken: text(200), ...device })],
  'Send an e-mail address with its six-digit code, or a link token.',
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
