import { createStore } from 'zustand/vanilla';
import type { Lifecycle } from '@/services/lifecycle';

export type FakeLifecycle = Lifecycle & { setForeground: (isForeground: boolean) => void; emitFatalError: () => void };

export function createFakeLifecycle(): FakeLifecycle {
  const foregroundStore = createStore(() => true);
  const fatalErrorCountStore = createStore(() => 0);
  return {
    isForeground: foregroundStore.getState,
    subscribe: foregroundStore.subscribe,
    subscribeToFatalError: fatalErrorCountStore.subscribe,
    setForeground: (isForeground) => foregroundStore.setState(isForeground),
    emitFatalError: () => fatalErrorCountStore.setState((count) => count + 1),
  };
}
