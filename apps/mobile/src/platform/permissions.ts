import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';

export type Sensor = 'camera' | 'microphone' | 'location';
type Query = () => Promise<{ status: string }>;

const SENSORS: Record<Sensor, { look: Query; ask: Query }> = {
  camera: { look: Camera.getCameraPermissionsAsync, ask: Camera.requestCameraPermissionsAsync },
  microphone: { look: getRecordingPermissionsAsync, ask: requestRecordingPermissionsAsync },
  location: { look: getForegroundPermissionsAsync, ask: requestForegroundPermissionsAsync },
};

/** Never asks the user. Some browsers cannot tell without asking. */
export const getPermission = (sensor: Sensor): Promise<string> =>
  SENSORS[sensor].look().then(
    ({ status }) => status,
    () => 'undetermined',
  );

/**
 * Asks only if it must: Expo hands even a granted permission to Android's question, which may pause the app.
 * It reads `status`, since a browser that is allowed but has no fix yet answers with `granted: false`.
 */
export async function ensurePermission(sensor: Sensor): Promise<boolean> {
  return (await getPermission(sensor)) === 'granted' || (await SENSORS[sensor].ask()).status === 'granted';
}

/** Both systems call location granted even when they blur it by kilometres. A browser does not tell. */
export const isLocationBlurred = (): Promise<boolean> =>
  getForegroundPermissionsAsync().then(
    ({ android, ios }) => android?.accuracy === 'coarse' || ios?.accuracy === 'reduced',
    () => false,
  );
