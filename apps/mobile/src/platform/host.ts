// How the app is housed: as an installed app here, as a page in `host.web.ts`.

import type { AppConfig } from '@field-service/domain';
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { type NetworkState, NetworkStateType } from 'expo-network';
import { Platform } from 'react-native';
import { writePreference } from './preferences';

type Host = {
  client: 'phone' | 'web';
  deviceName: string;
  serverUrl: string;
  mapsKey(config: AppConfig): string | null;
  isUnmetered(network: NetworkState): boolean;
  /** The device's languages, the most wanted first. */
  languageTags(): readonly string[];
  showLanguage(language: string): void;
  /** Has a start with no address of its own begin at this one, which spares the router a redirect. */
  preferStartAt(path: string): void;
};

export const HOST: Host = {
  client: 'phone',
  deviceName: Constants.deviceName?.slice(0, 100) ?? 'Phone',
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  // The server's key is for browsers. A phone's is in its manifest, where the native map reads it.
  mapsKey: () => (Constants.expoConfig?.extra?.hasMaps?.[Platform.OS] ? 'built-in' : null),
  isUnmetered: ({ type }) => type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET,
  languageTags: () => getLocales().map(({ languageTag }) => languageTag),
  showLanguage() {},
  preferStartAt() {},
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
