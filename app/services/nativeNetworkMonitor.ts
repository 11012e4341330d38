import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from './services';

/** An unknown state counts as online: a failed request is reported, but a skipped one never recovers. */
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const nativeNetworkMonitor: NetworkMonitor = {
  checkIsOnline: () => getNetworkStateAsync().then(isOnline, () => true),

  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
