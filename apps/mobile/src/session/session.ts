import { createSignal, endSession, getUnsentCount } from '@field-service/client';
import type { Role, Session } from '@field-service/domain';
import { restoreLanguage } from '../locales/language';
import { HOST, prepareHost } from '../platform/host';
import { readPreference, writePreference } from '../platform/preferences';
import { type Account, openAccount } from './account';
import { startSyncing } from './sync-triggers';

export const HOMES: Record<Role, string> = { technician: '/jobs', supervisor: '/qc', ops: '/messages' };

export type AppSession = {
  starting: boolean;
  /** Why the saved account could not be opened. */
  failure: unknown;
  serverUrl: string;
  account: Account | null;
};

export const appSession = createSignal<AppSession>({
  starting: true,
  failure: null,
  serverUrl: HOST.serverUrl,
  account: null,
});

let stopFollowing = (): void => {};

const save = (session: Session | null): Promise<void> => writePreference('session', session && JSON.stringify(session));

async function open(serverUrl: string, session: Session): Promise<void> {
  const account = await openAccount(serverUrl, session);
  const { status, connection } = account.phone;
  let saved = session.user;
  // Syncing finds out about a changed role or regions, which the next offline start must know too.
  const stopSaving = status.subscribe(() => {
    if (status.get().user === saved) return;
    saved = status.get().user;
    void save({ serverId: session.serverId, token: connection.token ?? session.token, user: saved });
  });
  const stopSyncing = startSyncing(account.phone);
  stopFollowing = () => {
    stopSaving();
    stopSyncing();
  };
  appSession.update({ serverUrl, account });
}

async function close({ phone }: Account): Promise<void> {
  stopFollowing();
  await phone.close();
}

let resuming: Promise<void> | null = null;

/** Opens the last user's work straight from the phone, without asking the server. The screens and the background task may both ask. */
export function resumeSession(): Promise<void> {
  resuming ??= resume().finally(() => {
    resuming = null;
  });
  return resuming;
}

async function resume(): Promise<void> {
  // Starting again would take down a sign-in that is under way.
  if (!appSession.get().starting && !appSession.get().failure) return;
  appSession.update({ starting: true, failure: null });
  try {
    await restoreLanguage();
    await prepareHost();
    const serverUrl = (await readPreference('server')) ?? HOST.serverUrl;
    appSession.update({ serverUrl });
    const saved: Session | null = JSON.parse((await readPreference('session')) ?? 'null');
    if (saved) {
      HOST.preferStartAt(HOMES[saved.user.role]);
      await open(serverUrl, saved);
    }
    appSession.update({ starting: false });
  } catch (failure) {
    appSession.update({ starting: false, failure });
  }
}

/**
 * Resolves with true if the user whose work is open has only signed in again, and carries on where they were.
 * Whatever another user left unsent stays in their own storage, until they return.
 */
export async function beginSession(serverUrl: string, session: Session): Promise<boolean> {
  const { account } = appSession.get();
  await writePreference('server', serverUrl);
  await save(session);
  if (account?.serverId === session.serverId && account.phone.status.get().user.id === session.user.id) {
    Object.assign(account.phone.connection, { serverUrl, token: session.token });
    account.phone.status.update({ user: session.user, failure: null });
    account.phone.sync.request();
    appSession.update({ serverUrl });
    return true;
  }
  if (account) {
    // Takes every screen down, so that nothing of the earlier user stays on one.
    appSession.update({ account: null, starting: true });
    await close(account);
  }
  await open(serverUrl, session).catch((failure: unknown) => appSession.update({ failure }));
  appSession.update({ starting: false });
  return false;
}

/** Wipes the user's data only if the server has confirmed all of it. */
export async function signOut(): Promise<void> {
  const { account } = appSession.get();
  if (!account) return;
  const unsent = await getUnsentCount(account.phone);
  await save(null);
  // Offline, the server's side of the session is left to expire; its token is gone from this phone either way.
  endSession(account.phone.connection).catch(() => {});
  await close(account);
  if (unsent === 0) await account.wipe();
  appSession.update({ account: null });
}

/** The account's data stays as it is, for when its user signs in again. */
export async function leaveUnopenedAccount(): Promise<void> {
  await save(null);
  await resumeSession();
}
