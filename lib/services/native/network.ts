import NetInfo from '@react-native-community/netinfo';

export function subscribeToNetwork(
  listener: (isConnected: boolean) => void
): () => void {
  // By default NetInfo probes a third-party host. The app's own requests show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) =>
    listener(state.isConnected !== false)
  );
}
