// How the app is housed: as an installed app here, as a page in `host.web.ts`.
import Constants from 'expo-constants';

export const HOST: { client: 'phone' | 'web'; deviceName: string; serverUrl: string } = {
  client: 'phone',
  deviceName: Constants.deviceName?.slice(0, 100) ?? 'Phone',
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
};

/** An installed app always starts offline, and has its storage to itself. */
export async function prepareHost(): Promise<void> {}
export async function claimStorage(): Promise<void> {}
