import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a third-party host. `configure` drops existing listeners, so it runs once.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  // An unknown state (null) counts as connected, so that requests are still attempted.
  return NetInfo.addEventListener(state => listener(state.isConnected ?? true));
}
