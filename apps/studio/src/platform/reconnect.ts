import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls `listener` when the network or the app comes back. Returns the function that stops it. */
export function onReconnect(listener: () => void): () => void {
  // A studio's network may have no internet, so any connection counts.
  const network = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) listener();
  });
  const app = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => {
    network.remove();
    app.remove();
  };
}
