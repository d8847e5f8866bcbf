import { OFFICE_SESSION_KEY, type Session, StoredSession } from '@field-service/domain';
import { useSyncExternalStore } from 'react';
import * as v from 'valibot';

const listeners = new Set<() => void>();
let session: Session | null = null;

function reload(): void {
  session = v.parse(StoredSession, localStorage.getItem(OFFICE_SESSION_KEY));
  for (const listener of listeners) listener();
}
reload();
// Signing in or out in one tab holds for the others, and for the app's Messages.
addEventListener('storage', (event) => event.key === OFFICE_SESSION_KEY && reload());

export const getSession = (): Session | null => session;

export function setSession(next: Session | null): void {
  if (next) localStorage.setItem(OFFICE_SESSION_KEY, JSON.stringify(next));
  else localStorage.removeItem(OFFICE_SESSION_KEY);
  reload();
}

export function onSessionChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useSession = (): Session | null => useSyncExternalStore(onSessionChange, getSession);
