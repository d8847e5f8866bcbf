import { Session } from '@field-service/domain';
import { useSyncExternalStore } from 'react';
import * as v from 'valibot';

const KEY = 'field-service.office.session';
const StoredSession = v.fallback(v.nullable(v.pipe(v.string(), v.parseJson(), Session)), null);
const listeners = new Set<() => void>();
let session: Session | null = null;

function reload(): void {
  session = v.parse(StoredSession, localStorage.getItem(KEY));
  for (const listener of listeners) listener();
}
reload();
// Signing in or out in one tab holds for the others.
addEventListener('storage', (event) => event.key === KEY && reload());

export const getSession = (): Session | null => session;

export function setSession(next: Session | null): void {
  if (next) localStorage.setItem(KEY, JSON.stringify(next));
  else localStorage.removeItem(KEY);
  reload();
}

export function onSessionChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useSession = (): Session | null => useSyncExternalStore(onSessionChange, getSession);
