import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default NetInfo polls a third-party host. `configure` drops existing listeners, so it runs once.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  // An unknown state (null) counts as connected, so that requests are still attempted.
  const unsubscribe = NetInfo.addEventListener(state => listener(state.isConnected ?? true));
  // iOS sends no connectivity events to an app in the background.
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      void NetInfo.refresh();
    }
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
