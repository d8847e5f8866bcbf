import type { Phone } from '@field-service/client';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';
import { HOST } from '../platform/host';

/** Syncs now, on reconnect and on coming to the foreground, until the returned function is called. */
export function startSyncing({ sync, status }: Phone): () => void {
  // Not `isInternetReachable`: the server may be on a local network with no way to the internet.
  function follow(state: NetworkState): void {
    const joinedWifi = HOST.isUnmetered(state) && !status.get().unmetered;
    status.update({ unmetered: HOST.isUnmetered(state) });
    // On Android a kind of link that Expo does not know counts as not connected.
    sync.setOnline(state.isConnected !== false || state.type === NetworkStateType.UNKNOWN);
    if (joinedWifi) sync.request();
  }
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
