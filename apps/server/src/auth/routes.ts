import {
  CodeRequest,
  CodeSent,
  Done,
  Profile,
  ROLES,
  Session,
  UnsentReport,
  VerifyRequest,
} from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { linkOriginFor } from '../http/public-url.ts';
import { route } from '../http/route.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { describeLength, issueCode, redeemCode, redeemLink, withdrawCode } from './codes.ts';
import { endSessions, startSession } from './sessions.ts';
import { noteUnsent } from './unsent-reports.ts';

const LINK_PAGES = { web: '/app/sign-in?', phone: '/app/sign-in?open=phone&', office: '/office/sign-in?' };

/** Generous, since a whole team may share one address; the strict limit is per e-mail. */
const PER_IP = 600;

function writeMail(code: string, link: string | null): { subject: string; text: string } {
  const isLong = describeLength(code.length).digits !== undefined;
  const shown = isLong ? code.replace(/\d{4}(?!$)/g, '$& ') : code;
  const why = isLong ? ' It is longer than usual, because many wrong codes were tried for your address.' : '';
  const rest = link
    ? `Or open this link:\n${link}\n\nBoth work once, for 10 minutes. If you did not ask for them`
    : 'It works once, for 10 minutes. If you did not ask for it';
  return {
    subject: `${shown} is your Field Service code`,
    text: `Your sign-in code is ${shown}.${why}\n\n${rest}, ignore this mail.\n`,
  };
}

export function authRoutes(app: FastifyInstance, services: Services): void {
  route(app, {
    method: 'POST',
    url: '/auth/request',
    summary: 'Mail a one-time code and link',
    access: 'public',
    perMinute: PER_IP,
    body: CodeRequest,
    reply: CodeSent,
    async handle({ body, request }) {
      const { code, linkToken } = await issueCode(services, body.email);
      const origin = linkOriginFor(request, services.settings);
      const link = origin && `${origin}${LINK_PAGES[body.client]}linkToken=${linkToken}`;
      try {
        await services.mail.send({ to: body.email, ...writeMail(code, link) });
      } catch (error) {
        request.log.error({ err: error }, 'sign-in mail was not sent');
        await withdrawCode(services, linkToken);
        throw new Refusal(
          502,
          'mail_failed',
          'The server could not send the e-mail. Try again, or tell your operations team.',
        );
      }
      return { ok: true as const, ...describeLength(code.length) };
    },
  });

  route(app, {
    method: 'POST',
    url: '/auth/verify',
    summary: 'Exchange a code or link token for a session',
    access: 'public',
    perMinute: PER_IP,
    body: VerifyRequest,
    reply: Session,
    async handle({ body }) {
      const user = await ('linkToken' in body
        ? redeemLink(services, body.linkToken)
        : redeemCode(services, body.email, body.code));
      return { token: await startSession(services, user.id, body), user, serverId: services.install.serverId };
    },
  });

  route(app, {
    method: 'GET',
    url: '/auth/me',
    summary: 'The signed-in user',
    access: ROLES,
    reply: Profile,
    handle: async ({ user }) => user,
  });

  route(app, {
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'End this session',
    access: ROLES,
    reply: Done,
    async handle({ sessionId }) {
      await services.write((tx) => endSessions(tx, { id: sessionId }, 'user'));
      return { ok: true as const };
    },
  });

  route(app, {
    method: 'POST',
    url: '/auth/unsent',
    summary: "Report how much unsent work a device holds. Takes the device's token, even if its session has ended",
    access: 'public',
    perMinute: PER_IP,
    bodyLimit: 1024,
    body: UnsentReport,
    reply: Done,
    async handle({ body, request }) {
      const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
      await noteUnsent(services, token, body.count);
      return { ok: true as const };
    },
  });
}
