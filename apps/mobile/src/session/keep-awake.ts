import type { Phone } from '@field-service/client';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import PQueue from 'p-queue';
import { AppState } from 'react-native';

const TAG = 'sending';
const turns = new PQueue({ concurrency: 1 });

/** Not every browser allows it, and Android refuses while the app has no window. */
function setAwake(awake: boolean): void {
  turns.add(() => (awake ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG))).catch(() => {});
}

/** Keeps the screen on while files go up, since a lock suspends the app. It does so until the returned function is called. */
export function keepAwakeWhileSending({ status }: Phone): () => void {
  let awake = false;
  function want(wanted: boolean): void {
    if (wanted !== awake) setAwake(wanted);
    awake = wanted;
  }
  const unsubscribe = status.subscribe(() => want(status.get().upload !== null));
  // A browser drops the lock when its page is hidden.
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active' || !awake) return;
    setAwake(false);
    setAwake(true);
  });
  return () => {
    unsubscribe();
    foreground.remove();
    want(false);
  };
}
