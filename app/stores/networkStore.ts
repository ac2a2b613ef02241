import { create } from 'zustand';

/** A reconnect drops the stream for a moment, which must not flash the offline banner. */
const OFFLINE_DELAY_MS = 3000;

interface NetworkState {
  /** Whether the device has a network interface up. */
  isConnected: boolean;
  isServerReachable: boolean;
}

export const useNetworkStore = create<NetworkState>(() => ({
  isConnected: true,
  isServerReachable: true,
}));

let offlineTimer: ReturnType<typeof setTimeout> | undefined;

export function reportServerSync(isSynced: boolean): void {
  clearTimeout(offlineTimer);
  if (isSynced) useNetworkStore.setState({ isServerReachable: true });
  else
    offlineTimer = setTimeout(
      () => useNetworkStore.setState({ isServerReachable: false }),
      OFFLINE_DELAY_MS,
    );
}

export function useIsOnline(): boolean {
  return useNetworkStore((state) => state.isConnected && state.isServerReachable);
}
