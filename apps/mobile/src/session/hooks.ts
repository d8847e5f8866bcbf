import type { Live, Phone, PhoneStatus } from '@field-service/client';
import type { User } from '@field-service/domain';
import { useIsFocused } from 'expo-router';
import { createContext, type DependencyList, use, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import type { Loadable } from '../ui';
import type { Account } from './account';
import { type AppSession, appSession } from './session';

export const useAppSession = (): AppSession => useSyncExternalStore(appSession.subscribe, appSession.get);

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('This screen belongs in the signed-in route group.');
  return account;
}

export const usePhone = (): Phone => useAccount().phone;

/** One part of the status, so that a screen is not drawn again for each byte of an upload. */
export function usePhoneStatus<Part>(pick: (status: PhoneStatus) => Part): Part {
  const { status } = usePhone();
  return useSyncExternalStore(status.subscribe, () => pick(status.get()));
}

export const useUser = (): User => usePhoneStatus((status) => status.user);

const LOADING = { state: 'loading' } as const;

/** Follows the phone's database. A screen that lies under another pauses, so that it does not slow typing there. */
export function useLive<Value>(observe: (phone: Phone) => Live<Value>, keys: DependencyList = []): Loadable<Value> {
  const phone = usePhone();
  const focused = useIsFocused();
  const [attempt, setAttempt] = useState(0);
  const live = useMemo(() => observe(phone), [phone, attempt, ...keys]);
  const [result, setResult] = useState<{ of: Live<Value>; loadable: Loadable<Value> }>();
  useEffect(() => {
    if (!focused) return;
    return live.subscribe(
      (value) => setResult({ of: live, loadable: { state: 'ready', value } }),
      (error) =>
        setResult({ of: live, loadable: { state: 'failed', error, retry: () => setAttempt((count) => count + 1) } }),
    );
  }, [live, focused]);
  return result?.of === live ? result.loadable : LOADING;
}
