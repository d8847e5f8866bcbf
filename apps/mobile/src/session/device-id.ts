import { randomUUID } from 'expo-crypto';
import { readPreference, writePreference } from '../platform/preferences';

/** Names this installation. It lies in secure storage, which neither a backup nor a transfer takes to another phone. */
export async function getDeviceId(): Promise<string> {
  const known = await readPreference('device');
  if (known) return known;
  const deviceId = randomUUID();
  await writePreference('device', deviceId);
  return deviceId;
}
