import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';

/** VoiceOver or TalkBack. */
export type ScreenReader = {
  isEnabled: () => boolean;
  /** Calls `listener` whenever `isEnabled` changes, and returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
};

export function createNativeScreenReader(): ScreenReader {
  const enabledStore = createStore(() => false);
  const setEnabled = (isEnabled: boolean): void => enabledStore.setState(isEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);
  void AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
  return { isEnabled: enabledStore.getState, subscribe: enabledStore.subscribe };
}
