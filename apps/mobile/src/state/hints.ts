import { logFailure } from '@floodlit/client/log';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

const nameOf = ({ type, isConnected }: NetworkState) => `${type} ${isConnected}`;

/**
 * Reports the moments at which a socket may have died unnoticed: a return to the foreground, and any
 * change of network. They are reasons to try the server, never to stop trying.
 */
export function onLinkInDoubt(listener: () => void) {
  let network: string | undefined;
  getNetworkStateAsync().then(
    (state) => (network ??= nameOf(state)),
    logFailure('Reading the network state'),
  );

  const subscriptions = [
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
    // Phones also report the network that they are already on, as soon as anyone listens.
    addNetworkStateListener((state) => {
      const before = network;
      network = nameOf(state);
      if (before !== undefined && before !== network) listener();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
