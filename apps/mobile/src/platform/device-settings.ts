import { Linking } from 'react-native';

/** Resolves to whether the settings opened. */
export function openDeviceSettings(): Promise<boolean> {
  return Linking.openSettings().then(
    () => true,
    () => false,
  );
}
