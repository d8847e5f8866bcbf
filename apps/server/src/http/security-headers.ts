import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { configOf, type Settings } from '../settings.ts';

/** The hosts that Google's documentation lists for its Maps JavaScript API. */
const GOOGLE = [
  'https://*.googleapis.com',
  'https://*.gstatic.com',
  'https://*.google.com',
  'https://*.ggpht.com',
  'https://*.googleusercontent.com',
];

/** Pages may reach other hosts only for the services that are set up. */
function contentPolicy(settings: Settings): Record<string, string[] | null> {
  const { mapsKey, posthog } = configOf(settings);
  const maps = mapsKey ? GOOGLE : [];
  const own = ["'self'", 'blob:', 'data:'];
  return {
    // The proxy that provides HTTPS decides this; on plain HTTP in a LAN it would break the pages.
    upgradeInsecureRequests: null,
    scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...maps],
    workerSrc: ["'self'", 'blob:'],
    connectSrc: [...own, ...maps, ...(posthog ? [new URL(posthog.host).origin] : [])],
    imgSrc: [...own, ...maps],
    fontSrc: [...own, ...maps],
    styleSrc: ["'self'", "'unsafe-inline'", ...maps],
    mediaSrc: own,
  };
}

export function sendSecurityHeaders(app: FastifyInstance, settings: Settings): void {
  const setForPages = helmet({
    // Whether a host is always to be reached by HTTPS is for the proxy that provides it to say.
    strictTransportSecurity: false,
    // A Google Maps key that is limited to this site is checked against the origin.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: { directives: contentPolicy(settings) },
  });
  app.addHook('onRequest', (request, reply, done) => {
    if (typeof request.routeOptions.config.described?.access !== 'object')
      return setForPages(request.raw, reply.raw, () => done());
    // A reply that needs a token can never be opened as a page, and a page's headers would double an idle sync.
    reply.headers({ 'x-content-type-options': 'nosniff', 'cache-control': 'no-store' });
    done();
  });
}
