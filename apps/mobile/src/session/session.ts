import {
  createSignal,
  endSession,
  getSignOutEpoch,
  getUnsentCount,
  signOut as signPhoneOut,
} from '@field-service/client';
import type { Role, Session, User } from '@field-service/domain';
import PQueue from 'p-queue';
import { restoreLanguage } from '../locales/language';
import { claimStorage, HOST, prepareHost } from '../platform/host';
import { OFFICE } from '../platform/office-session';
import { readPreference, writePreference } from '../platform/preferences';
import { type Account, network, openAccount, sessionOf } from './account';
import { keepAwakeWhileSending } from './keep-awake';
import { hasLeftOffice, isSameAccount, type Leaving, readSavedSession, saveSession } from './saved-session';
import { startSyncing } from './sync-triggers';
import { remindOf, tellOperations, watchUnsent } from './unsent-work';

export const HOMES: Record<Role, string> = { technician: '/jobs', supervisor: '/qc', ops: '/messages' };

/** Asked before one user takes another's place. */
export type SwitchQuestion = { from: User; to: User; unsent: number; answer(agreed: boolean): void };

export type AppSession = {
  /** While an account is being opened or closed, when no screen is shown. */
  starting: boolean;
  /** Why the saved account could not be opened or closed. */
  failure: unknown;
  serverUrl: string;
  account: Account | null;
  /** The code of the refusal with which the server last signed this device out. */
  signedOutBy: string | null;
  question: SwitchQuestion | null;
};

export const appSession = createSignal<AppSession>({
  starting: true,
  failure: null,
  serverUrl: HOST.serverUrl,
  account: null,
  signedOutBy: null,
  question: null,
});

/** The screens, the background task, the server and the back office may each ask for a change at any moment. */
const changes = new PQueue({ concurrency: 1 });

function change(work: () => Promise<unknown>): Promise<void> {
  return changes.add(async () => {
    await work().catch((failure: unknown) => appSession.update({ failure }));
    appSession.update({ starting: false });
  });
}

export const whenSessionSettles = (): Promise<void> => changes.onIdle();

/** If it fails, the session is left to expire; nobody holds its token any longer. */
const endOnServer = (serverUrl: string, { token }: Session): Promise<void> =>
  endSession({ ...network, serverUrl, token }).catch(() => {});

/** Keeps an account syncing and on screen until its phone is closed. */
function follow(account: Account): void {
  const { phone } = account;
  let { user } = phone.status.get();
  const stops = [keepAwakeWhileSending(phone), watchUnsent(phone), startSyncing(phone)];
  const unsubscribe = phone.status.subscribe(() => {
    const status = phone.status.get();
    if (status.closed) {
      for (const stop of [...stops, unsubscribe]) stop();
      return;
    }
    const epoch = getSignOutEpoch(status.failure);
    if (epoch) void leaveIfOpen(account, { epoch, cause: status.failure?.code });
    // Syncing finds out about a changed role or regions, which the next offline start must know too.
    if (status.user !== user) void changes.add(() => saveIfOpen(account)).catch(() => {});
    user = status.user;
  });
  appSession.update({ serverUrl: phone.connection.serverUrl, account, signedOutBy: null });
}

async function saveIfOpen(account: Account): Promise<void> {
  if (appSession.get().account === account) await saveSession(sessionOf(account));
}

/** The client decides what is erased. Unsent work stays in the account's own storage until its user returns. */
async function leave(account: Account, leaving: Leaving): Promise<void> {
  const { phone } = account;
  const session = sessionOf(account);
  appSession.update({ account: null, starting: true });
  if (isSameAccount(session, OFFICE?.read())) OFFICE?.write(null);
  await saveSession({ ...session, leaving }).catch(async (failure: unknown) => {
    await phone.close();
    throw failure;
  });
  const { unsent } = await signPhoneOut(phone, leaving.epoch);
  void tellOperations(phone.connection, unsent);
  void remindOf(0);
  await writePreference('signed-out-by', leaving.cause ?? null);
  await saveSession(null);
  appSession.update({ signedOutBy: leaving.cause ?? null });
}

const leaveIfOpen = (account: Account | null, leaving: Leaving): Promise<void> =>
  change(async () => account && appSession.get().account === account && leave(account, leaving));

export const signOut = (): Promise<void> => leaveIfOpen(appSession.get().account, {});

async function openSaved(serverUrl: string): Promise<void> {
  const saved = await readSavedSession();
  if (!saved) return;
  const office = OFFICE?.read();
  const session = office && isSameAccount(saved, office) && !saved.leaving ? office : saved;
  if (!saved.leaving && !hasLeftOffice(saved)) HOST.preferStartAt(HOMES[saved.user.role]);
  const account = await openAccount(serverUrl, { ...saved, token: session.token });
  if (saved.leaving || hasLeftOffice(saved)) return leave(account, saved.leaving ?? {});
  if (session.token !== saved.token) {
    await saveSession(sessionOf(account));
    void endOnServer(serverUrl, saved);
  }
  follow(account);
}

/** Opens the last user's work straight from the phone, without asking the server. The screens and the background task may both ask. */
export function resumeSession(): Promise<void> {
  return change(async () => {
    // Starting again would take down a sign-in that is under way.
    if (!appSession.get().starting && !appSession.get().failure) return;
    appSession.update({ starting: true, failure: null });
    await restoreLanguage();
    await prepareHost();
    const serverUrl = (await readPreference('server')) ?? HOST.serverUrl;
    appSession.update({ serverUrl, signedOutBy: await readPreference('signed-out-by') });
    await openSaved(serverUrl);
    const office = OFFICE?.openedThisPage && OFFICE.read();
    if (office && !isOpen(office) && (await agreeToSwitch(office))) await enter(serverUrl, office);
  });
}

function isOpen(session: Session): boolean {
  const { account } = appSession.get();
  return account !== null && isSameAccount(session, sessionOf(account));
}

async function agreeToSwitch(next: Session): Promise<boolean> {
  const { account } = appSession.get();
  const present = account ? sessionOf(account) : next.user.role === 'ops' && OFFICE?.read();
  if (!present || isSameAccount(present, next)) return true;
  const unsent = account ? await getUnsentCount(account.phone) : 0;
  const agreed = await new Promise<boolean>((answer) =>
    appSession.update({ question: { from: present.user, to: next.user, unsent, answer } }),
  );
  appSession.update({ question: null });
  return agreed;
}

async function enter(serverUrl: string, session: Session): Promise<void> {
  const { account } = appSession.get();
  if (account && !isOpen(session)) await leave(account, {});
  await writePreference('server', serverUrl);
  await writePreference('signed-out-by', null);
  await saveSession(session);
  if (OFFICE && session.user.role === 'ops') {
    const replaced = OFFICE.read();
    OFFICE.write(session);
    if (replaced && !isSameAccount(replaced, session)) await endOnServer(serverUrl, replaced);
  }
  if (!account || !isOpen(session)) return follow(await openAccount(serverUrl, session));
  Object.assign(account.phone.connection, { serverUrl, token: session.token });
  account.phone.status.update({ user: session.user, failure: null });
  account.phone.sync.request();
  appSession.update({ serverUrl });
}

/** Resolves with true if the user whose work is open has only signed in again, and carries on where they were. */
export async function beginSession(serverUrl: string, session: Session): Promise<boolean> {
  let carriedOn = false;
  await change(async () => {
    // Another tab may have signed someone in since this one started.
    await claimStorage();
    if (!appSession.get().account) await openSaved(appSession.get().serverUrl);
    carriedOn = isOpen(session);
    if (await agreeToSwitch(session)) await enter(serverUrl, session);
    else void endOnServer(serverUrl, session);
  });
  return carriedOn;
}

/** The account's data stays as it is, for when its user signs in again. */
export async function leaveUnopenedAccount(): Promise<void> {
  await saveSession(null);
  await resumeSession();
}

OFFICE?.watch(() =>
  change(async () => {
    const { account, serverUrl } = appSession.get();
    const office = OFFICE?.read();
    if (account && hasLeftOffice(sessionOf(account))) await leave(account, {});
    else if (office && isOpen(office)) await enter(serverUrl, office);
  }),
);
