import { Failure } from '@field-service/client';
import { MINUTE } from '@field-service/domain';
import type { HOST as NativeHost } from './host';
import { hostNews } from './host-news';
import { readPreference } from './preferences';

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

const UPDATE_CHECK_MS = 60 * MINUTE;

/** A new version waits until every tab of the old one has closed, which on a phone may be never. */
function watchForUpdates(registration: ServiceWorkerRegistration): void {
  function update(): void {
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    // Another tab may have started it already.
    if (registration.waiting) registration.waiting.postMessage({ type: 'SKIP_WAITING' });
    else location.reload();
  }
  function offer(): void {
    if (registration.waiting && navigator.serviceWorker.controller) hostNews.update({ update });
  }
  const followInstall = (): void => registration.installing?.addEventListener('statechange', offer);
  registration.addEventListener('updatefound', followInstall);
  followInstall();
  offer();
  // By itself a browser looks only when the page is loaded.
  const check = (): unknown => document.hidden || registration.update().catch(() => {});
  document.addEventListener('visibilitychange', check);
  setInterval(check, UPDATE_CHECK_MS);
}

async function askForLastingStorage(): Promise<void> {
  const lasts = await navigator.storage.persist().catch(() => false);
  hostNews.update({ storageMayGo: !lasts, storageWarningRead: (await readPreference('storage-warning')) !== null });
}

let prepared = false;

/** Lets the page start with no network, and asks the browser not to evict what it stores. */
export async function prepareHost(): Promise<void> {
  if (!isSecureContext) throw new Failure('needs_https', 'This page is not secure.');
  if (prepared) return;
  prepared = true;
  // Offline the registration can fail, and the worker that is already installed carries on.
  if (!__DEV__)
    navigator.serviceWorker
      .register('/app/service-worker.js', { scope: '/app' })
      .then(watchForUpdates)
      .catch(() => {});
  void askForLastingStorage();
  addEventListener('appinstalled', askForLastingStorage);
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
