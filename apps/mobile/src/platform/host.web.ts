import { Failure } from '@field-service/client';
import type { HOST as NativeHost } from './host';

export const HOST: typeof NativeHost = {
  client: 'web',
  deviceName: 'Browser',
  serverUrl: location.origin,
  mapsKey: (config) => config.mapsKey,
  isUnmetered() {
    // Chrome on Android names the link. A browser that does not is taken for a desk's, unless it is worked by touch.
    const { type, saveData } = (navigator as { connection?: { type?: string; saveData?: boolean } }).connection ?? {};
    return !saveData && (type ? type === 'wifi' || type === 'ethernet' : matchMedia('(pointer: fine)').matches);
  },
  languageTags: () => navigator.languages,
  showLanguage(language) {
    document.documentElement.lang = language;
  },
  preferStartAt(path) {
    if (location.pathname === '/app/') history.replaceState(history.state, '', `/app${path}`);
  },
};

/** Lets the page start with no network, and asks the browser not to evict what it stores. */
export async function prepareHost(): Promise<void> {
  if (!isSecureContext) throw new Failure('needs_https', 'This page is not secure.');
  // Offline the registration fails, and the worker that is already installed carries on.
  if (!__DEV__) navigator.serviceWorker.register('/app/service-worker.js', { scope: '/app' }).catch(() => {});
  void navigator.storage.persist();
}

/** Long enough for a page that is being reloaded to let go. */
const CLAIM_WAIT_MS = 3000;

let claimed = false;

/** SQLite's files can be open in one tab only. The lock lasts as long as the page. */
export async function claimStorage(): Promise<void> {
  if (claimed) return;
  await new Promise<void>((resolve, reject) => {
    const hold = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request('field-service.storage', { signal: AbortSignal.timeout(CLAIM_WAIT_MS) }, hold)
      .catch(() => reject(new Failure('open_elsewhere', 'Open in another tab.')));
  });
  claimed = true;
}
