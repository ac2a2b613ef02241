import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { useNetworkStore } from '../stores/networkStore';
import { retryFailedListeners } from './listenWithRetry';
import { restartStream } from './restartStream';

/** Reconnects now. Left alone, the SDK can wait a minute before it reconnects. */
export async function reconnectListeners(): Promise<void> {
  await restartStream();
  retryFailedListeners();
}

/** Tracks connectivity, and reconnects when the network or the app comes back. */
export function startNetworkMonitor(): () => void {
  // By default NetInfo polls a Google address. Firestore's own stream reports reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => {
    const isConnected = state.isConnected !== false;
    if (isConnected && !useNetworkStore.getState().isConnected) void reconnectListeners();
    useNetworkStore.setState({ isConnected });
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') void reconnectListeners();
  });
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
