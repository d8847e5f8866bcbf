// How the app is housed: as an installed app here, as a page in `host.web.ts`.

import type { AppConfig } from '@field-service/domain';
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { type NetworkState, NetworkStateType } from 'expo-network';
import { Platform } from 'react-native';
import { writePreference } from './preferences';

type Host = {
  client: 'phone' | 'web';
  deviceName: string;
  serverUrl: string;
  mapsKey(config: AppConfig): string | null;
  isUnmetered(network: NetworkState): boolean;
  showLanguage(language: string): void;
};

export const HOST: Host = {
  client: 'phone',
  deviceName: Constants.deviceName?.slice(0, 100) ?? 'Phone',
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  // The server's key is for browsers. A phone's is in its manifest, where the native map reads it.
  mapsKey: () => (Constants.expoConfig?.extra?.hasMaps?.[Platform.OS] ? 'built-in' : null),
  isUnmetered: ({ type }) => type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET,
  showLanguage() {},
};

/** An iPhone's keychain outlives the app, so whoever installed it next would be signed in as its last user. */
export async function prepareHost(): Promise<void> {
  const installed = new File(Paths.document, 'installed');
  if (installed.exists) return;
  await writePreference('session', null);
  await installed.write('');
}

/** An installed app has its storage to itself. */
export async function claimStorage(): Promise<void> {}
