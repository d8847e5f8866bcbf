import type { Settings } from '../settings.ts';
import { configOf } from '../settings.ts';

/** The hosts that Google's documentation lists for its Maps JavaScript API. */
const GOOGLE = [
  'https://*.googleapis.com',
  'https://*.gstatic.com',
  'https://*.google.com',
  'https://*.ggpht.com',
  'https://*.googleusercontent.com',
];

/** Pages may reach other hosts only for the services that are set up. */
export function contentPolicy(settings: Settings): Record<string, string[] | null> {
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
