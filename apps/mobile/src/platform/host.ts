// How the app is housed: as an installed app here, as a page in `host.web.ts`.

import type { AppConfig } from '@field-service/domain';
import Constants from 'expo-constants';
import type { NetworkState } from 'expo-network';
import { NetworkStateType } from 'expo-network';
import { Platform } from 'react-native';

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

/** An installed app always starts offline, and has its storage to itself. */
export async function prepareHost(): Promise<void> {}
export async function claimStorage(): Promise<void> {}
