import type { Phone } from '@field-service/client';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Syncs now, on reconnect and on coming to the foreground, until the returned function is called. */
export function startSyncing({ sync }: Phone): () => void {
  // Not `isInternetReachable`: the server may be on a local network with no way to the internet.
  const follow = ({ isConnected }: NetworkState): void => sync.setOnline(isConnected !== false);
  const network = addNetworkStateListener(follow);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    void getNetworkStateAsync().then(follow);
    sync.request();
  });
  void getNetworkStateAsync().then(follow);
  sync.start();
  return () => {
    network.remove();
    foreground.remove();
  };
}
