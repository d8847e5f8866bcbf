import type { Phone } from '@field-service/client';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';
import { HOST } from '../platform/host';

// Not `isInternetReachable`: the server may be on a local network with no way to the internet.
function follow({ sync, status }: Phone, state: NetworkState): void {
  const joinedWifi = HOST.isUnmetered(state) && !status.get().unmetered;
  status.update({ unmetered: HOST.isUnmetered(state) });
  // On Android a kind of link that Expo does not know counts as not connected.
  sync.setOnline(state.isConnected !== false || state.type === NetworkStateType.UNKNOWN);
  if (joinedWifi) sync.request();
}

export const checkNetwork = async (phone: Phone): Promise<void> => follow(phone, await getNetworkStateAsync());

/** Syncs now, on reconnect and on coming to the foreground, until the returned function is called. */
export function startSyncing(phone: Phone): () => void {
  const network = addNetworkStateListener((state) => follow(phone, state));
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    void checkNetwork(phone);
    phone.sync.request();
  });
  void checkNetwork(phone);
  phone.sync.start();
  return () => {
    network.remove();
    foreground.remove();
  };
}
