import { createSignal } from '@field-service/client';

/** What a browser finds out while the app runs. In an installed app it never changes. */
export type HostNews = {
  /** The browser has refused to promise that it will keep the app's storage. */
  storageMayGo: boolean;
  storageWarningRead: boolean;
  /** Set once a new version has been downloaded. It starts that version. */
  update: (() => void) | null;
};

export const hostNews = createSignal<HostNews>({ storageMayGo: false, storageWarningRead: false, update: null });
