import { once } from 'node:events';
import { createServer } from 'node:http';
import { SECOND } from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';

/** Serves Prometheus metrics on a port of their own, which the public proxy does not lead to. */
export async function serveMetrics(app: FastifyInstance, { db, settings }: Services): Promise<void> {
  if (settings.METRICS_PORT === undefined) return;
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const requests = new Histogram({
    name: 'field_service_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  app.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    requests.observe(
      { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode },
      reply.elapsedTime / SECOND,
    );
  });

  const counted = {
    jobs_waiting: [
      'Submitted jobs that are not yet decided',
      db.selectFrom('jobs').where('status', '=', 'submitted').select(db.fn.countAll<number>().as('count')),
    ],
    photo_checks_waiting: [
      'Jobs that wait for the reused-photo check',
      db.selectFrom('photo_checks').select(db.fn.countAll<number>().as('count')),
    ],
  } as const;
  for (const [name, [help, query]] of Object.entries(counted)) {
    new Gauge({
      name: `field_service_${name}`,
      help,
      registers,
      async collect() {
        this.set((await query.execute())[0]?.count ?? 0);
      },
    });
  }

  const server = createServer((_request, response) => {
    register.metrics().then(
      (text) => response.setHeader('content-type', register.contentType).end(text),
      () => response.writeHead(500).end(),
    );
  });
  app.addHook('onClose', async () => void server.close());
  await once(server.listen(settings.METRICS_PORT, settings.METRICS_HOST), 'listening').catch((error: Error) => {
    throw new Refusal(400, 'bad_setting', `METRICS_PORT: ${error.message}`);
  });
}
