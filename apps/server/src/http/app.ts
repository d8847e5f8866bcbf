import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { Done } from '@field-service/domain';
import Fastify, { type FastifyInstance } from 'fastify';
import { authRoutes } from '../auth/routes.ts';
import { authenticate } from '../auth/sessions.ts';
import { fileRoutes } from '../files/routes.ts';
import { jobRoutes } from '../jobs/job-routes.ts';
import { equipmentRoutes } from '../outlets/equipment-routes.ts';
import { outletRoutes } from '../outlets/outlet-routes.ts';
import { regionRoutes } from '../outlets/region-routes.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { syncRoutes } from '../sync/routes.ts';
import { userRoutes } from '../users/user-routes.ts';
import { answerErrors } from './errors.ts';
import { describeApi } from './openapi.ts';
import { servePages } from './pages.ts';
import { route } from './route.ts';

const FEATURES: ((app: FastifyInstance, services: Services) => void | Promise<void>)[] = [
  authRoutes,
  fileRoutes,
  syncRoutes,
  regionRoutes,
  outletRoutes,
  equipmentRoutes,
  userRoutes,
  jobRoutes,
];

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const app = Fastify({
    logger: {
      level: services.settings.LOG_LEVEL,
      // Query strings hold link tokens and URL signatures.
      serializers: { req: (request) => ({ method: request.method, url: request.url.split('?')[0] }) },
    },
  });
  answerErrors(app);
  await app.register(helmet, {
    // The proxy that provides HTTPS decides these two; on plain HTTP in a LAN they would break the pages.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:', 'data:'],
      },
    },
  });
  await app.register(compress, { globalDecompression: false });
  await app.register(rateLimit, { global: false });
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

  route(app, {
    method: 'GET',
    url: '/health',
    summary: 'Whether the server can reach its database',
    access: 'public',
    reply: Done,
    async handle() {
      await services.db.selectFrom('change_counter').select('value').execute();
      return { ok: true as const };
    },
  });
  for (const feature of FEATURES) await app.register(async (scope) => feature(scope, services));
  await servePages(app);
  return app;
}
