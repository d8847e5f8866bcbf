import { CompanyZone, Installation } from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { audit } from '../audit/audit-log.ts';
import { lacksPublicUrl } from '../http/public-url.ts';
import { route } from '../http/route.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { TimeZoneName } from '../settings.ts';
import { storeZone } from './time-zone.ts';

export function installationRoutes(app: FastifyInstance, { write, settings, readZone }: Services): void {
  route(app, {
    method: 'GET',
    url: '/api/installation',
    summary: "The company's time zone, and whether the server needs to be told its address",
    access: ['ops'],
    reply: Installation,
    handle: async ({ request }) => ({ timeZone: await readZone(), needsPublicUrl: lacksPublicUrl(request, settings) }),
  });

  route(app, {
    method: 'PUT',
    url: '/api/installation/time-zone',
    summary: "Set the company's time zone; past approvals keep their day",
    access: ['ops'],
    body: v.object({ name: TimeZoneName }),
    reply: CompanyZone,
    async handle({ body: { name }, user }) {
      if (settings.TIME_ZONE)
        throw new Refusal(
          409,
          'time_zone_fixed',
          `The server's TIME_ZONE setting fixes the zone at ${settings.TIME_ZONE}. Remove it to choose one here.`,
        );
      await write(async (tx) => {
        await storeZone(tx, { timeZone: name, timeZoneSource: 'chosen' });
        const detail = { from: tx.timeZone, to: name };
        await audit(tx, [{ actorId: user.id, action: 'time_zone.set', targetId: 'time_zone', detail }]);
      });
      return readZone();
    },
  });
}
