import NetInfo from '@react-native-community/netinfo';

/** Calls `listener` with the current state and on every change. */
export function subscribeToNetwork(listener: (isConnected: boolean) => void): void {
  // NetInfo's own reachability check would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
