import { addEventListener, configure } from '@react-native-community/netinfo';

export interface NetworkStatus {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google host. Only the store's server matters here.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown; a request may still succeed then.
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
