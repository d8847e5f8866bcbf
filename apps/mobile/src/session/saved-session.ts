import type { Session } from '@field-service/domain';
import { OFFICE } from '../platform/office-session';
import { readPreference, writePreference } from '../platform/preferences';

/** A sign-out that has begun. Where the server ended the session, these are its refusal's code and epoch. */
export type Leaving = { cause?: string; epoch?: string };

/** `leaving` is saved before anything is erased, so that the next start finishes a sign-out that was cut short. */
export type SavedSession = Session & { leaving?: Leaving };

export const readSavedSession = async (): Promise<SavedSession | null> =>
  JSON.parse((await readPreference('session')) ?? 'null');

export const saveSession = (session: SavedSession | null): Promise<void> =>
  writePreference('session', session && JSON.stringify(session));

export const isSameAccount = (one: Session, other: Session | null | undefined): boolean =>
  one.serverId === other?.serverId && one.user.id === other.user.id;

/** In a browser, an operations user is signed in to the app only for as long as to the back office. */
export const hasLeftOffice = (session: Session): boolean =>
  OFFICE !== null && session.user.role === 'ops' && !isSameAccount(session, OFFICE.read());
