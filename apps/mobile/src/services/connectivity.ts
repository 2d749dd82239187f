import { addNetworkStateListener } from 'expo-network';

export type Connectivity = {
  /** Calls `listener` whenever a network becomes available. Returns the unsubscribe function. */
  subscribeToReconnect: (listener: () => void) => () => void;
};

export function createConnectivity(): Connectivity {
  return {
    subscribeToReconnect: listener => {
      const subscription = addNetworkStateListener(({ isConnected }) => {
        if (isConnected) listener();
      });
      return () => subscription.remove();
    },
  };
}
