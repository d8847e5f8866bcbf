import { type GeoTag, MINUTE, type Point, SECOND } from '@field-service/domain';
import * as Location from 'expo-location';
import { ensurePermission, getPermission } from './permissions';

export type Fix = Omit<GeoTag, 'capturedAt'>;

const FIX_TIMEOUT_MS = 30 * SECOND;
const PLACE_MAX_AGE_MS = 2 * MINUTE;
/** Stands for an accuracy that the device does not state, so that the fix is flagged rather than trusted. */
const UNKNOWN_ACCURACY_M = 9999;
/** Browsers answer with their previous fix unless told not to. Phones ignore the option. */
const FRESH = { accuracy: Location.Accuracy.High, maximumAge: 0 };

function within<Value>(ms: number, work: Promise<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms, null);
    work.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

/** A new fix, or null if none comes in time: the device's own call may never answer. */
export async function takeFix({ mayShowUserSettingsDialog = true } = {}): Promise<Fix | null> {
  const position = await within(
    FIX_TIMEOUT_MS,
    Location.getCurrentPositionAsync({ ...FRESH, mayShowUserSettingsDialog }),
  );
  if (!position) return null;
  const { latitude, longitude, accuracy } = position.coords;
  return {
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy ?? UNKNOWN_ACCURACY_M,
    ...(position.mocked && { mocked: true }),
  };
}

async function findQuietly(mayAsk: boolean): Promise<Fix | null> {
  const permission = await getPermission('location');
  const allowed =
    permission === 'undetermined' ? mayAsk && (await ensurePermission('location')) : permission === 'granted';
  return allowed ? takeFix({ mayShowUserSettingsDialog: false }) : null;
}

/**
 * Starts looking for the place of a capture. The returned function gives the best that is known by then,
 * after a second at most, so evidence never waits for satellites.
 */
export function startFindingPlace({ mayAsk = true } = {}): () => Promise<Point | null> {
  const fresh = findQuietly(mayAsk).catch(() => null);
  return async () => {
    const [fix, recent] = await Promise.all([
      within(SECOND, fresh),
      within(SECOND, Location.getLastKnownPositionAsync({ maxAge: PLACE_MAX_AGE_MS })),
    ]);
    if (fix) return { lat: fix.lat, lng: fix.lng };
    return recent && { lat: recent.coords.latitude, lng: recent.coords.longitude };
  };
}
