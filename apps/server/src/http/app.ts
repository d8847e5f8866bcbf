import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { authRoutes } from '../auth/routes.ts';
import { authenticate } from '../auth/sessions.ts';
import { dashboardRoutes } from '../dashboard/dashboard.ts';
import { documentRoutes } from '../documents/document-routes.ts';
import { exportRoutes } from '../exports/list-exports.ts';
import { fileRoutes } from '../files/routes.ts';
import { importRoutes } from '../imports/import-routes.ts';
import { installationRoutes } from '../installation/installation-routes.ts';
import { jobRoutes } from '../jobs/job-routes.ts';
import { lifecycleRoutes } from '../lifecycle/lifecycle-routes.ts';
import { socketRoutes } from '../live/socket-routes.ts';
import { materialRoutes } from '../materials/material-list.ts';
import { messageRoutes } from '../messages/message-routes.ts';
import { equipmentRoutes } from '../outlets/equipment-routes.ts';
import { outletRoutes } from '../outlets/outlet-routes.ts';
import { regionRoutes } from '../outlets/region-routes.ts';
import { Refusal } from '../refusal.ts';
import { reportRoutes } from '../reports/report-routes.ts';
import type { Services } from '../services.ts';
import { syncRoutes } from '../sync/routes.ts';
import { templateRoutes } from '../templates/template-routes.ts';
import { userRoutes } from '../users/user-routes.ts';
import { takeBodiesInTurn } from './bodies.ts';
import { answerErrors } from './errors.ts';
import { serveHealth } from './health.ts';
import { serveMetrics } from './metrics.ts';
import { describeApi } from './openapi.ts';
import { servePages } from './pages.ts';
import { sendSecurityHeaders } from './security-headers.ts';

const FEATURES: ((app: FastifyInstance, services: Services) => void | Promise<void>)[] = [
  authRoutes,
  fileRoutes,
  syncRoutes,
  messageRoutes,
  socketRoutes,
  regionRoutes,
  outletRoutes,
  equipmentRoutes,
  userRoutes,
  jobRoutes,
  materialRoutes,
  documentRoutes,
  templateRoutes,
  lifecycleRoutes,
  dashboardRoutes,
  importRoutes,
  exportRoutes,
  reportRoutes,
  installationRoutes,
];

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const app = Fastify({
    // The logger's own stream would end the process when its disk is full.
    logger: { level: services.settings.LOG_LEVEL, stream: process.stdout },
    // Fastify's own lines hold the query string, and with it link tokens and URL signatures.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: services.settings.TRUST_PROXY,
  });
  app.addHook('onResponse', ({ log, method, routeOptions, signedIn }, { statusCode: status, elapsedTime }, done) => {
    log[status < 400 ? 'debug' : 'info'](
      { method, route: routeOptions.url, status, ms: Math.round(elapsedTime), userId: signedIn?.user.id },
      'request',
    );
    done();
  });
  await serveMetrics(app, services);
  answerErrors(app);
  takeBodiesInTurn(app, services.settings.DATA_DIR);
  sendSecurityHeaders(app, services.settings);
  await app.register(compress, { globalDecompression: false, encodings: ['br', 'gzip'] });
  await app.register(rateLimit, {
    global: false,
    keyGenerator: (request) => request.signedIn?.sessionId ?? request.ip,
  });
  await describeApi(app);

  app.decorateRequest('signedIn', null);
  // Before the body is read, so that a stranger cannot make the server take in a large one.
  app.addHook('onRequest', async (request) => {
    const access = request.routeOptions.config.described?.access;
    if (typeof access !== 'object') return;
    request.signedIn = await authenticate(services, request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1]);
    if (!access.includes(request.signedIn.user.role))
      throw new Refusal(403, 'forbidden', `Only ${access.join(' or ')} users may do this.`);
  });

  serveHealth(app, services);
  for (const feature of FEATURES) await app.register(async (scope) => feature(scope, services));
  await servePages(app);
  return app;
}
