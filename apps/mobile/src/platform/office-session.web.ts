import { OFFICE_SESSION_KEY, StoredSession } from '@field-service/domain';
import * as v from 'valibot';
import type { OFFICE as NativeOffice } from './office-session';

export const OFFICE: typeof NativeOffice = {
  read: () => v.parse(StoredSession, localStorage.getItem(OFFICE_SESSION_KEY)),
  write(session) {
    if (session) localStorage.setItem(OFFICE_SESSION_KEY, JSON.stringify(session));
    else localStorage.removeItem(OFFICE_SESSION_KEY);
  },
  watch: (listener) => addEventListener('storage', ({ key }) => key === OFFICE_SESSION_KEY && listener()),
  // The referrer names only the origin, and no other page of this origin links to Messages.
  openedThisPage:
    location.pathname.startsWith('/app/messages') &&
    document.referrer.startsWith(`${location.origin}/`) &&
    (performance.getEntriesByType('navigation')[0] as PerformanceNavigationTiming | undefined)?.type === 'navigate',
};
