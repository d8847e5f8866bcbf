import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Background sync must read the session while the phone is locked. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small values that belong to the device and not to one account, in its secure storage. */
export const readPreference = (key: string): Promise<string | null> => getItemAsync(`field-service.${key}`, OPTIONS);

export function writePreference(key: string, value: string | null): Promise<void> {
  return value === null
    ? deleteItemAsync(`field-service.${key}`, OPTIONS)
    : setItemAsync(`field-service.${key}`, value, OPTIONS);
}
