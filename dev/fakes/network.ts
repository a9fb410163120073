import { createStore } from 'zustand/vanilla';
import type { Network } from '@/services/network';

export type FakeNetwork = Network & { setOnline: (isOnline: boolean) => void };

export function createFakeNetwork(isInitiallyOnline = true): FakeNetwork {
  const store = createStore(() => isInitiallyOnline);
  return { isOnline: store.getState, subscribe: store.subscribe, setOnline: (isOnline) => store.setState(isOnline) };
}

/** Follows the browser's offline mode. A development build on a phone has no such events and stays online. */
export function createBrowserNetwork(): Network {
  const network = createFakeNetwork(navigator.onLine !== false);
  globalThis.addEventListener?.('online', () => network.setOnline(true));
  globalThis.addEventListener?.('offline', () => network.setOnline(false));
  return network;
}
