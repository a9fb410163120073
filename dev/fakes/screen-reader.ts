import { createStore } from 'zustand/vanilla';
import type { ScreenReader } from '@/services/screen-reader';

export type FakeScreenReader = ScreenReader & { setEnabled: (isEnabled: boolean) => void };

/** A browser cannot detect a screen reader, and react-native-web always reports one. */
export function createFakeScreenReader(isInitiallyEnabled = false): FakeScreenReader {
  const store = createStore(() => isInitiallyEnabled);
  return {
    isEnabled: store.getState,
    subscribe: store.subscribe,
    setEnabled: (isEnabled) => store.setState(isEnabled),
  };
}
