import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';

export type Network = {
  isOnline: () => boolean;
  /** Calls `listener` whenever `isOnline` changes, and returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
};

export function createNativeNetwork(): Network {
  // An unknown state counts as online, because a failed request is handled anyway.
  const onlineStore = createStore(() => true);
  const updateOnlineState = (state: NetworkState): void =>
    onlineStore.setState(state.isConnected !== false && state.isInternetReachable !== false);
  addNetworkStateListener(updateOnlineState);
  void getNetworkStateAsync().then(updateOnlineState);
  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
